import { scoreOn } from '@golf-community/rules/round/cardProgress';
import { lineOf } from '@golf-community/rules/round/roundRights';
import { boardView } from '@golf-community/rules/tournaments/leaderboard';
import fc from 'fast-check';
import { apiAt } from '../../../../e2e/support/api';
import { holesFrom, SAMPLE_COURSE_ID } from '../../../../e2e/support/cards';
import { sortOutbox } from '../../../src/helpers/Scoring/outbox.helper';
import { entryOf, flightSetup, withoutFlight } from '../../../src/helpers/Tournaments/tournament.helper';
import { http } from '../../../src/services/Common/http.service';
import { openPhone } from '../../support/phones';

const { makeGolfer } = apiAt(process.env.EXPO_PUBLIC_API_URL);
const HOLES = holesFrom(1, 9);
const SMALLEST_FIELD = 5;
const pick = (items, at) => items[at % items.length];

let organiser, golfers;
beforeAll(async () => {
  const names = ['Sample Olga', 'Sample Ann', 'Sample Ben', 'Sample Cat'];
  [organiser, ...golfers] = await Promise.all(names.map((name) => makeGolfer(name)));
});

const asOrganiser = (request) => http.request({ ...request, headers: { Authorization: `Bearer ${organiser.token}` } });

/** Two drawn flights, and a late entrant and a listed name with none. Every phone then loses its signal. */
async function teeOff(format) {
  const { teeSets } = await organiser.get(`/courses/${SAMPLE_COURSE_ID}`);
  const course = { courseId: SAMPLE_COURSE_ID, teeSetId: teeSets[0].id, layout: 'front' };
  const details = { name: 'Sample Cup', date: '2020-06-05', format, divisionLimits: [3] };
  const { id, joinCode } = await organiser.post('/tournaments', { ...course, ...details });
  const url = `/tournaments/${id}`;
  const list = (...indexes) =>
    organiser.post(`${url}/entries`, { players: indexes.map((n) => ({ name: `Listed ${n}`, declaredIndex: n })) });
  const join = (golfer) => golfer.post('/tournaments/join', { joinCode });

  await join(golfers[0]);
  await list(1, 2, 4, 5);
  await join(golfers[1]);
  await organiser.post(`${url}/draw`, { start: 'interval', time: '08:00' });
  await join(golfers[2]);
  await list(6);

  const event = await organiser.get(url);
  const phones = [];
  for (const golfer of golfers) {
    const phone = await openPhone(golfer);
    const { roundId } = entryOf(event, golfer.user.id);
    await phone.reconnect(roundId);
    phone.hasSignal = false;
    const card = roundId ? { id: roundId } : await phone.keeper.startRound(flightSetup(event, withoutFlight(event), 1));
    phones.push(
      Object.assign(phone, { golfer, userId: golfer.user.id, roundId: card.id, toPlay: [...HOLES], saved: [] }),
    );
  }
  return { url, phones };
}

const PHONE_STEPS = {
  async score(phone, { first, second }) {
    const card = phone.keeper.cardOf(phone.roundId);
    if (!card || !lineOf(card, phone.userId) || phone.toPlay.length === 0) return;
    const number = phone.toPlay.shift();
    const scores = card.players.map(({ id }, at) => ({ playerId: id, strokes: 3 + ((first + at * second) % 3) }));
    await phone.keeper.act(card.id, { type: 'score', number, scores });
    const stored = phone.keeper.outbox.entries.get().at(-1);
    phone.saved.push(...stored.scores.map((score) => ({ ...score, number })));
  },
  signal: (phone) => (phone.hasSignal = !phone.hasSignal),
  fault: (phone, { first }) => phone.faults.push(pick(['lost reply', 'duplicate', 'delay'], first)),
  lateArrival: (phone) => Promise.allSettled([phone.delayed.pop()?.()]),
  async poll(phone, _step, { url }) {
    if (!phone.hasSignal) return;
    await phone.keeper.outbox.flush();
    phone.roundId = entryOf(await organiser.get(url), phone.userId)?.roundId ?? phone.roundId;
    await Promise.allSettled([phone.keeper.refresh(phone.roundId)]);
  },
};

/** Each as `[method, path, body]`. */
const ORGANISER_STEPS = {
  move: ({ entry, flight }) => ['post', `entries/${entry.id}/move`, { flightId: flight?.id }],
  newFlight: ({ entry }) => ['post', `entries/${entry.id}/move`, { time: '09:00', startHole: 1 }],
  swap: ({ entry, other }) => ['post', `entries/${entry.id}/swap`, { entryId: other.id }],
  link: ({ listed, joined }) => ['post', `entries/${listed?.id}/link`, { entryId: joined?.id }],
  withdraw: ({ entry }) => ['patch', `entries/${entry.id}`, { status: 'withdrawn' }],
  disqualify: ({ entry }) => ['patch', `entries/${entry.id}`, { status: 'disqualified' }],
  remove: ({ entry }) => ['delete', `entries/${entry.id}`],
  redraw: () => ['post', 'draw', { start: 'interval', time: '08:00', size: 2 }],
  finish: () => ['post', 'finish', {}],
  reopen: () => ['post', 'reopen', {}],
};

async function take(step, day) {
  if (step.kind in PHONE_STEPS) return PHONE_STEPS[step.kind](day.phones[step.phone], step, day);
  const { entries, flights } = await organiser.get(day.url);
  if (step.kind === 'remove' && entries.length <= SMALLEST_FIELD) return;
  const [listed, joined] = [false, true].map((has) => entries.filter(({ userId }) => Boolean(userId) === has));
  const [method, path, data] = ORGANISER_STEPS[step.kind]({
    entry: pick(entries, step.first),
    other: pick(entries, step.second),
    flight: pick(flights, step.second),
    listed: pick(listed, step.first),
    joined: pick(joined, step.second),
  });
  // The organiser may ask for what the rules refuse, such as a fifth player in a flight.
  const validateStatus = (status) => [200, 400, 409].includes(status);
  return asOrganiser({ method, url: `${day.url}/${path}`, data, validateStatus });
}

async function readFlights({ url }, view = '') {
  const { flights } = await organiser.get(url);
  return Promise.all(flights.map(({ id }) => organiser.get(`/rounds/${id}${view}`)));
}

/** Fills the blank holes of all but the very first line, so that there are whole cards to place and one that is not. */
async function enterPaperCards(day) {
  const cards = await readFlights(day, '/live');
  for (const card of cards) {
    for (const number of HOLES) {
      const isBlank = (line) => ![...line.holes, ...line.held].some((hole) => hole.number === number);
      const scores = card.players
        .filter((line) => line !== cards[0].players[0] && isBlank(line))
        .map(({ id }) => ({ playerId: id, strokes: 5, correction: true }));
      if (scores.length > 0) await organiser.put(`/rounds/${card.id}/holes/${number}`, { scores });
    }
  }
}

async function expectNoScoreLost(day) {
  const log = (await readFlights(day)).flatMap((round) => round.writes);
  const lines = (await readFlights(day, '/live')).flatMap((card) => card.players);
  const [event, { disputes }] = [await organiser.get(day.url), await organiser.get(`${day.url}/review`)];

  function isOnServer({ writeId, number, strokes, playerId }) {
    const lineId = log.find((write) => write.writeId === writeId)?.playerId;
    const counts = lines.some((line) => line.id === lineId && scoreOn(line, number)?.strokes === strokes);
    const dispute = disputes.find((hole) => hole.playerId === (lineId ?? playerId) && hole.number === number);
    const isListed = dispute && [...dispute.counted, ...dispute.held].some((value) => value.strokes === strokes);
    return counts || isListed || log.some((write) => write.replaces?.includes(writeId));
  }

  for (const phone of day.phones) {
    const { waiting, parked } = sortOutbox(phone.keeper.outbox.entries.get());
    const isParked = ({ writeId }) => parked.some(({ scores }) => scores?.some((score) => score.writeId === writeId));
    expect(phone.saved.filter((score) => !isOnServer(score) && !isParked(score))).toEqual([]);
    // Only the phone of someone who was removed is left holding anything.
    expect(entryOf(event, phone.userId) ? [...waiting, ...parked] : waiting).toEqual([]);
  }
}

async function expectViewsToAgree(day) {
  const [board, { prizes, lists }, csv] = await Promise.all(
    ['leaderboard', 'prizes', 'results.csv'].map(
      async (view) => (await asOrganiser({ url: `${day.url}/${view}` })).data,
    ),
  );
  const placed = (rows) => rows.filter((row) => row.position).map((row) => [row.position, row.name]);
  const awarded = (list) => list.map(({ place, shared, name }) => [`${shared ? 'T' : ''}${place}`, name]);
  expect(placed(board.rows)).toEqual(awarded(prizes));
  for (const list of lists) expect(placed(boardView(board, list))).toEqual(awarded(list.prizes));
  const exported = csv
    .split('\r\n')
    .slice(1)
    .map((line) => line.split(',').slice(1, 3));
  expect(exported).toEqual(board.rows.map((row) => [row.position ?? '', row.name]));

  for (const card of await readFlights(day, '/live')) {
    for (const { entryId, thru, points } of card.players) {
      expect(board.rows.find((row) => row.entryId === entryId)).toMatchObject({ thru, points, roundId: card.id });
    }
    for (const phone of day.phones.filter(({ userId }) => lineOf(card, userId))) {
      await phone.reconnect(card.id);
      expect(phone.keeper.cardOf(card.id)).toEqual(await phone.golfer.get(`/rounds/${card.id}/live`));
    }
  }
}

const stepsOf = (phoneKinds, organiserKinds, count) =>
  fc.array(
    fc.record({
      kind: fc.oneof({ weight: 3, arbitrary: fc.constantFrom(...phoneKinds) }, fc.constantFrom(...organiserKinds)),
      phone: fc.nat(2),
      first: fc.nat(23),
      second: fc.nat(23),
    }),
    { minLength: count, maxLength: count },
  );

test('with faulty phones and a meddling organiser, no saved score vanishes and every view agrees', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom('stroke', 'stableford'),
    // Players can be removed or drawn again only while the server has seen no score.
    stepsOf(['score', 'score', 'fault'], ['remove', 'remove', 'link', 'withdraw', 'redraw'], 14),
    stepsOf(['score', 'score', 'poll', ...Object.keys(PHONE_STEPS)], Object.keys(ORGANISER_STEPS), 40),
    async (format, unseen, inPlay) => {
      const day = await teeOff(format);
      for (const step of [...unseen, ...inPlay]) await take(step, day);
      for (const phone of day.phones) await phone.reconnect();
      await Promise.allSettled(day.phones.flatMap((phone) => phone.delayed.map((send) => send())));
      await expectNoScoreLost(day);

      await enterPaperCards(day);
      await organiser.post(`${day.url}/finish`);
      await expectViewsToAgree(day);
    },
  );
  await fc.assert(property, { seed: 12, numRuns: 6, unbiased: true, endOnFailure: true });
}, 180_000);
