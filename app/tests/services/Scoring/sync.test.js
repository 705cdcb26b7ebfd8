import fc from 'fast-check';
import { apiAt } from '../../../../e2e/support/api';
import { reversalOf, writeOf } from '../../../src/helpers/Scoring/draft.helper';
import { sortOutbox } from '../../../src/helpers/Scoring/outbox.helper';
import { openPhone, roundFor } from '../../support/phones';

const { makeGolfer, makeFriends } = apiAt(process.env.EXPO_PUBLIC_API_URL);
const liveCard = (golfer, card) => golfer.get(`/rounds/${card.id}/live`);
const outboxOf = (phone) => sortOutbox(phone.keeper.outbox.entries.get());

let ann, ben, cat;
beforeAll(async () => {
  [ann, ben, cat] = await Promise.all(['Sample Ann', 'Sample Ben', 'Sample Cat'].map((name) => makeGolfer(name)));
  await Promise.all([makeFriends(ann, ben), makeFriends(ann, cat)]);
});

async function sharedRound(...golfers) {
  const phones = await Promise.all(golfers.map((golfer) => openPhone(golfer)));
  const card = await phones[0].keeper.startRound(roundFor(...golfers));
  for (const phone of phones) await phone.reconnect(card.id);
  return { phones, card };
}

test.each([[[0, 1]], [[1, 0]]])(
  'a 5 and a 6 entered offline are both kept when phones reconnect as %j',
  async (order) => {
    const { phones, card } = await sharedRound(ann, ben);
    phones.forEach((phone) => (phone.hasSignal = false));
    await phones[0].score(card, 7, 5);
    await phones[1].score(card, 7, 6);
    for (const i of [...order, ...order]) await phones[i].reconnect(card.id);

    const entered = [
      { strokes: 5, authorId: ann.user.id },
      { strokes: 6, authorId: ben.user.id },
    ];
    for (const phone of phones) {
      expect(phone.keeper.cardOf(card.id).players[0].holes[0].clash).toEqual(order.map((i) => entered[i]));
    }
  },
);

test('of two first stakes in different currencies, the second is handed back, and its game and calls stand', async () => {
  const { phones, card } = await sharedRound(ann, ben);
  const add = (phone, terms) => phone.keeper.act(card.id, { type: 'putGame', terms });
  phones.forEach((phone) => (phone.hasSignal = false));
  await add(phones[0], { game: 'skins', stake: 2.5, currency: 'GBP' });
  const { games } = await add(phones[1], { game: 'match', stake: 500, currency: 'JPY' });
  const call = { concede: card.players[1].id };
  await phones[1].keeper.act(card.id, { type: 'call', gameId: games[1].id, number: 1, call });
  for (const phone of phones) await phone.reconnect(card.id);

  expect(await liveCard(ann, card)).toMatchObject({
    currency: 'GBP',
    games: [{}, { stake: 2.5 }, { stake: null, calls: [{ call }] }],
  });
  expect(outboxOf(phones[1]).parked).toMatchObject([{ refusal: expect.stringContaining('stakes are in GBP') }]);
});

test('a payment that both phones mark with no signal counts once', async () => {
  const { phones, card } = await sharedRound(ann, ben);
  const [{ keeper }] = phones;
  const { games } = await keeper.act(card.id, { type: 'putGame', terms: { game: 'match', stake: 500 } });
  await keeper.act(card.id, {
    type: 'call',
    gameId: games[1].id,
    number: 1,
    call: { concedeMatch: card.players[1].id },
  });
  for (const phone of phones) {
    await phone.reconnect(card.id);
    phone.hasSignal = false;
    await phone.keeper.act(card.id, { type: 'pay', payment: phone.keeper.cardOf(card.id).settlement[0] });
  }
  for (const phone of [...phones, ...phones]) await phone.reconnect(card.id);

  for (const phone of phones) {
    expect(phone.keeper.cardOf(card.id)).toMatchObject({ payments: [{ amount: 500 }], settlement: [] });
  }
});

test('a payment marked with no signal is handed back if the currency has changed meanwhile', async () => {
  const { phones, card } = await sharedRound(ann, ben);
  const [fromId, toId] = card.players.map(({ id }) => id);
  const agree = (currency, gameId) =>
    phones[0].keeper.act(card.id, { type: 'putGame', gameId, terms: { game: 'match', stake: 5, currency } });
  const { games } = await agree('GBP');
  for (const phone of phones) await phone.reconnect(card.id);
  phones[1].hasSignal = false;
  await phones[1].keeper.act(card.id, { type: 'pay', payment: { fromId, toId, amount: 5 } });
  await agree('EUR', games[1].id);
  for (const phone of phones) await phone.reconnect(card.id);

  expect(await liveCard(ann, card)).toMatchObject({ currency: 'EUR', payments: [] });
  expect(outboxOf(phones[1]).parked).toMatchObject([{ refusal: expect.stringContaining('was in GBP') }]);
});

test("leaving a friend's round parks nothing when the reply is lost", async () => {
  const { phones, card } = await sharedRound(ann, ben);
  phones[1].faults = ['lost reply'];
  await phones[1].keeper.act(card.id, { type: 'leave' });
  await phones[1].keeper.outbox.flush();
  await phones[1].reconnect();
  expect(outboxOf(phones[1])).toEqual({ parked: [], waiting: [] });
  expect((await liveCard(ann, card)).players[1].userId).toBeNull();
});

test('the server has 3 holes and the phone 12: after the app is killed, both have 12', async () => {
  const {
    phones: [phone],
    card,
  } = await sharedRound(ann);
  for (let hole = 1; hole <= 12; hole++) {
    await phone.score(card, hole, 4);
    if (hole === 3) await phone.reconnect().then(() => (phone.hasSignal = false));
  }
  await phone.restart();
  expect([phone.keeper.cardOf(card.id).players[0].thru, (await liveCard(ann, card)).players[0].thru]).toEqual([12, 3]);

  await phone.reconnect(card.id);
  expect([phone.keeper.cardOf(card.id).players[0].thru, (await liveCard(ann, card)).players[0].thru]).toEqual([12, 12]);
});

test("a round started and finished twice with no signal is one round in each player's history", async () => {
  const phone = await openPhone(ann);
  phone.hasSignal = false;
  const card = await phone.keeper.startRound(roundFor(ann, ben));
  await phone.score(card, 1, 4);
  await Promise.all([1, 2].map(() => phone.keeper.act(card.id, { type: 'finish' })));
  await phone.restart();
  Object.assign(phone, { hasSignal: true, faults: ['lost reply'] });
  await phone.keeper.outbox.flush();
  await phone.reconnect();

  for (const golfer of [ann, ben]) {
    const { items } = await golfer.get('/rounds');
    expect(items.filter((round) => round.id === card.id).map((round) => round.status)).toEqual(['completed']);
  }
});

test('a write for a deleted round is parked with its reason, and the three behind it arrive', async () => {
  const {
    phones: [phone],
    card: deleted,
  } = await sharedRound(ann);
  const card = await phone.keeper.startRound(roundFor(ann));
  phone.hasSignal = false;
  await phone.score(deleted, 1, 4);
  for (const hole of [1, 2, 3]) await phone.score(card, hole, 4);
  await ann.delete(`/rounds/${deleted.id}`);
  await phone.reconnect();
  await phone.restart();

  expect((await liveCard(ann, card)).players[0].thru).toBe(3);
  expect(outboxOf(phone)).toMatchObject({
    waiting: [],
    parked: [{ roundId: deleted.id, refusal: 'We could not find that round.' }],
  });
});

test('a round refused whole stays playable, with its holes parked behind it until it is discarded', async () => {
  const phone = await openPhone(ann);
  const card = await phone.keeper.startRound({ ...roundFor(ann), courseName: 'x'.repeat(201) });
  await phone.reconnect();
  expect((await phone.score(card, 1, 5)).players[0].gross).toBe(5);
  expect(outboxOf(phone).parked.map((entry) => entry.type)).toEqual(['start', 'score']);

  await phone.keeper.outbox.discard(outboxOf(phone).parked[0]);
  expect([phone.keeper.cards(), [...phone.disk.keys()]]).toEqual([[], []]);
});

describe('two phones add the same fourth player, and the one with no signal scores three holes', () => {
  async function refusedGus() {
    const { phones, card } = await sharedRound(ann, ben, cat);
    const [hers, his] = phones;
    his.hasSignal = false;
    const player = { guestName: 'Gus', name: 'Gus', tee: roundFor(ann).players[0].tee, joinHole: 2 };
    for (const phone of [hers, his]) await phone.keeper.act(card.id, { type: 'addPlayer', player });
    const scores = his.keeper.cardOf(card.id).players.map(({ id }) => ({ playerId: id, strokes: 4 }));
    for (const number of [2, 3, 4]) await his.keeper.act(card.id, { type: 'score', number, scores });

    const shownForAnn = new Set();
    his.keeper.subscribe(() => shownForAnn.add(his.keeper.cardOf(card.id).players[0].thru));
    for (const phone of [hers, his]) await phone.reconnect(card.id);
    await his.restart();
    const served = async () => (await liveCard(ann, card)).players.map(({ thru }) => thru);
    return { his, served, shownForAnn, joining: outboxOf(his).parked[0], gus: his.keeper.cardOf(card.id).players[3] };
  }

  test('the other three never leave the card, and outlast discarding him', async () => {
    const { his, served, shownForAnn, joining } = await refusedGus();
    expect([...shownForAnn]).toEqual([3]);
    await his.keeper.outbox.discard(joining);
    expect([await served(), outboxOf(his)]).toEqual([[3, 3, 3, 0], { parked: [], waiting: [] }]);
  });

  test('his scores can go to the line that the other phone made', async () => {
    const { his, served, joining, gus } = await refusedGus();
    await his.keeper.outbox.handOver(joining, gus.id);
    expect([await served(), outboxOf(his)]).toEqual([[3, 3, 3, 3], { parked: [], waiting: [] }]);
  });
});

test('a player who was moved to another card meanwhile costs nobody else their hole', async () => {
  const card = await ann.post('/rounds', { ...roundFor(ann, ben, cat), mode: 'group' });
  const phone = await openPhone(ben);
  await phone.reconnect(card.id);
  await ann.patch(`/rounds/${card.id}/players/${card.players[2].id}`, { card: 2 });
  const scores = card.players.map(({ id }) => ({ playerId: id, strokes: 4 }));
  await phone.keeper.act(card.id, { type: 'score', number: 1, scores });
  await phone.reconnect();

  expect((await liveCard(ann, card)).players.map(({ thru }) => thru)).toEqual([1, 1, 0]);
  expect(outboxOf(phone).parked).toMatchObject([{ scores: [scores[2]], refusal: 'You can score only your own card.' }]);
});

test('a fairway hit on a hole since corrected to a par 3 keeps its strokes', async () => {
  const { phones, card } = await sharedRound(ann, ben);
  phones[1].hasSignal = false;
  const scores = card.players.map(({ id }) => ({ playerId: id, strokes: 4, fairway: 'hit' }));
  await phones[1].keeper.act(card.id, { type: 'score', number: 1, scores });
  const { tee } = roundFor(ann).players[0];
  await ann.put(`/rounds/${card.id}/tees/${tee.id}`, { ...tee, holes: tee.holes.with(0, { ...tee.holes[0], par: 3 }) });
  await phones[1].reconnect();

  const kept = { holes: [{ strokes: 4, fairway: 'na' }] };
  expect((await liveCard(ann, card)).players).toMatchObject([kept, kept]);
});

test('a submit refused for a clash gives way to the one made after it is settled', async () => {
  const { phones, card } = await sharedRound(ann, ben);
  const [hers, his] = phones;
  for (const hole of card.order) await hers.score(card, hole, 4);
  await hers.keeper.act(card.id, { type: 'finish' });
  await his.score(card, 7, 6);
  for (const phone of phones) await phone.reconnect();
  await hers.keeper.act(card.id, { type: 'submit' });
  await hers.reconnect(card.id);
  expect(outboxOf(hers).parked).toMatchObject([{ refusal: 'Settle the clash on hole 7 first.' }]);

  await hers.score(card, 7, 4);
  await hers.keeper.act(card.id, { type: 'submit' });
  await hers.reconnect();
  expect(outboxOf(hers)).toEqual({ parked: [], waiting: [] });
  expect((await liveCard(ann, card)).players[0].submitted).toBe(true);
});

test('a refused tee or mark gives way to a later one of the same, and to no other', async () => {
  const { keeper } = await openPhone(ann);
  const holes = Array.from({ length: 9 }, (_, at) => ({ number: at + 1, par: 4 }));
  const teeSets = ['White', 'Red', 'Blue'].map((name) => ({ name, holes }));
  const course = await ann.post('/courses', { name: 'Sample Park', country: 'GB', lat: 56, lng: -3, teeSets });
  const [, red, blue] = course.teeSets;
  const markGreen = (number, lat) =>
    keeper.markHole(course, { number, spot: 'green', mark: { lat, lng: -3, accuracy: 5 } });
  for (const tee of [red, blue]) await keeper.addTee(course, { ...tee, name: 'White' });
  for (const number of [1, 2]) await markGreen(number, 57);
  await keeper.outbox.flush();
  expect(outboxOf({ keeper }).parked).toHaveLength(4);

  await keeper.addTee(course, { ...red, name: 'Gold' });
  await markGreen(1, 56);
  await keeper.noteHole(course, 2, 'Aim left');
  await keeper.outbox.flush();
  expect(outboxOf({ keeper }).parked.map(({ tee, number }) => tee?.id ?? number)).toEqual([blue.id, 2]);
});

test('a submit that waited behind a refused correction is not sent once the golfer has withdrawn', async () => {
  const {
    phones: [phone],
    card,
  } = await sharedRound(ann);
  const act = (action) => phone.keeper.act(card.id, action);
  const { tee } = roundFor(ann).players[0];
  for (const hole of card.order) await phone.score(card, hole, 4);
  await act({ type: 'changeTee', tee: { ...tee, slope: 1300 } });
  for (const type of ['finish', 'submit', 'withdraw']) await act({ type });
  await act({ type: 'changeTee', tee: { ...tee, slope: 130 } });
  await phone.reconnect();
  expect(outboxOf(phone)).toEqual({ parked: [], waiting: [] });
  expect((await liveCard(ann, card)).players[0]).toMatchObject({ submitted: false, tee: { slope: 130 } });
});

test('undoing a held change to a partner’s score takes it back', async () => {
  const phone = await openPhone(ann);
  const card = await phone.keeper.startRound({ ...roundFor(ann, ben), startedAt: '2026-05-01T09:00:00Z' });
  await phone.score(card, 1, 4, 1);
  await phone.keeper.act(card.id, { type: 'finish' });
  await phone.reconnect(card.id);
  const [before, after] = [phone.keeper.cardOf(card.id), await phone.score(card, 1, 6, 1)];
  expect(after.players[1]).toMatchObject({ gross: 4, held: [{ strokes: 6 }] });

  const [undoing] = reversalOf([{ playerId: card.players[1].id, number: 1 }], before, after);
  await phone.keeper.act(card.id, { type: 'score', number: 1, scores: [writeOf(undoing, after)] });
  await phone.reconnect();
  expect((await liveCard(ben, card)).players[1]).toMatchObject({ gross: 4, held: [] });
});

test("a second account on the phone neither sees nor sends the first one's holes", async () => {
  const {
    phones: [phone],
    card,
  } = await sharedRound(ann);
  phone.hasSignal = false;
  for (const hole of [1, 2, 3]) await phone.score(card, hole, 4);
  await phone.keeper.forgetSent();

  const borrowed = await openPhone(ben, phone.disk);
  await borrowed.reconnect();
  expect([borrowed.keeper.cards(), (await liveCard(ann, card)).players[0].thru]).toEqual([[], 0]);

  await (await openPhone(ann, phone.disk)).reconnect();
  expect((await liveCard(ann, card)).players[0].thru).toBe(3);
});

test('neither a lapsed session nor a Wi-Fi login page costs a hole', async () => {
  const {
    phones: [phone],
    card,
  } = await sharedRound(ann);
  Object.assign(phone, { token: 'lapsed', faults: ['login page'] });
  await phone.score(card, 1, 4);
  await phone.reconnect();
  expect(outboxOf(phone)).toMatchObject({ waiting: [{ type: 'score' }], parked: [] });

  phone.token = ann.token;
  await phone.reconnect();
  expect((await liveCard(ann, card)).players[0].thru).toBe(1);
});

test('a hole that the disk refuses is not shown as saved', async () => {
  const {
    phones: [phone],
    card,
  } = await sharedRound(ann);
  jest.spyOn(phone.disk, 'set').mockImplementationOnce(() => {
    throw new Error('The disk is full');
  });
  await expect(phone.score(card, 1, 4)).rejects.toThrow('disk is full');
  expect(phone.keeper.cardOf(card.id).players[0].thru).toBe(0);
  expect((await phone.score(card, 1, 4)).players[0].thru).toBe(1);
});

describe('three phones through random edits, lost replies, duplicates and restarts', () => {
  const step = fc.record({
    phone: fc.nat(2),
    event: fc.constantFrom(
      'score',
      'score',
      'score',
      'clear',
      'call',
      'call',
      'uncall',
      'signal',
      'lost reply',
      'duplicate',
      'restart',
      'poll',
    ),
    player: fc.nat(1),
    number: fc.integer({ min: 1, max: 2 }),
    strokes: fc.integer({ min: 3, max: 7 }),
  });

  const holeOn = (card, { player, number }) => card.players[player].holes.find((hole) => hole.number === number);
  const strokesShown = (hole) => (hole ? (hole.clash ?? [hole]).map((value) => value.strokes) : []);

  function partnersShown({ games: [, { calls }] }, { number }) {
    const made = calls.find((settled) => settled.number === number && settled.call);
    return made ? (made.clash ?? [made]).map(({ call }) => call.partner) : [];
  }

  async function pickPartner(phone, card, { number, strokes, cleared }) {
    const [wolf, ...others] = card.players.map(({ id }) => id);
    const call = { wolf, partner: others[strokes % 3] ?? null };
    await phone.keeper.act(card.id, { type: 'call', gameId: card.games[1].id, number, call, cleared });
    return { number, cleared, partner: call.partner, overwrote: partnersShown(card, { number }) };
  }

  /** Answers each edit and pick that a phone acknowledged, with what it was showing on that hole at the time. */
  async function live(steps, phones, { id }) {
    const [edits, picks] = [[], []];
    for (const { event, ...at } of steps) {
      const phone = phones[at.phone];
      if (event === 'signal') phone.hasSignal = !phone.hasSignal;
      else if (event === 'restart') await phone.restart();
      else if (event === 'poll') await Promise.allSettled([phone.keeper.refresh(id), phone.keeper.outbox.flush()]);
      else if (event.endsWith('call')) {
        picks.push(await pickPartner(phone, phone.keeper.cardOf(id), { ...at, cleared: event === 'uncall' }));
      } else if (event !== 'score' && event !== 'clear') phone.faults.push(event);
      else {
        const card = phone.keeper.cardOf(id);
        const score = event === 'clear' ? { cleared: true } : { strokes: at.strokes };
        const scores = [{ playerId: card.players[at.player].id, ...score }];
        await phone.keeper.act(id, { type: 'score', number: at.number, scores });
        edits.push({ ...at, strokes: score.strokes, overwrote: strokesShown(holeOn(card, at)) });
      }
    }
    return { edits, picks };
  }

  test('no acknowledged score or call vanishes unseen, and all end with the same card', async () => {
    const reconnections = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 25, maxLength: 40 }),
      reconnections,
      async (steps, order) => {
        const { phones, card } = await sharedRound(ann, ben, cat);
        await phones[1].keeper.act(card.id, { type: 'putGame', terms: { game: 'wolf', stake: 100 } });
        for (const i of [1, 0, 2]) await phones[i].reconnect(card.id);
        const { edits, picks } = await live(steps, phones, card);
        await Promise.allSettled(phones.flatMap((phone) => [...phone.requests]));
        for (const i of [...order, ...order]) await phones[i].reconnect(card.id);

        const final = await liveCard(ann, card);
        for (const phone of phones)
          expect([phone.keeper.cardOf(card.id), outboxOf(phone).waiting]).toEqual([final, []]);
        const { writes, calls } = await ann.get(`/rounds/${card.id}`);
        expect([writes.length, calls.length]).toEqual([edits.length, picks.length]);

        picks.forEach((pick, i) => {
          const overwritten = picks
            .slice(i + 1)
            .flatMap((later) => (later.number === pick.number ? later.overwrote : []));
          if (!pick.cleared) expect([...partnersShown(final, pick), ...overwritten]).toContain(pick.partner);
        });

        edits.forEach((edit, i) => {
          if (edit.strokes === undefined) return;
          const sameHole = edits
            .slice(i + 1)
            .filter((later) => later.player === edit.player && later.number === edit.number);
          expect([...strokesShown(holeOn(final, edit)), ...sameHole.flatMap((later) => later.overwrote)]).toContain(
            edit.strokes,
          );
        });
      },
    );
    await fc.assert(property, { seed: 18, numRuns: 20, endOnFailure: true });
  });
});

test('a guest whom two phones added is merged with every score and call, even those sent afterwards', async () => {
  const { phones, card } = await sharedRound(ann, ben);
  const [anns, bens] = phones;
  const cardOn = (phone) => phone.keeper.cardOf(card.id);
  const player = { guestName: 'Sam', name: 'Sam', tee: anns.keeper.teeOf(card.id, card.players[0].tee.id) };
  for (const [phone, scores] of [
    [anns, [5, 6]],
    [bens, [5, 7, 3]],
  ]) {
    phone.hasSignal = false;
    await phone.keeper.act(card.id, { type: 'addPlayer', player });
    for (const [at, strokes] of scores.entries()) await phone.score(cardOn(phone), at + 1, strokes, 2);
  }
  const [sam, double] = phones.map((phone) => cardOn(phone).players[2].id);
  const { games } = await bens.keeper.act(card.id, {
    type: 'putGame',
    terms: { game: 'match', sides: [[card.players[1].id], [double]] },
  });
  await bens.keeper.act(card.id, { type: 'call', gameId: games[1].id, number: 1, call: { concedeMatch: double } });
  for (const phone of [anns, bens, anns]) await phone.reconnect(card.id);

  bens.hasSignal = false;
  await bens.score(cardOn(bens), 4, 8, 3);
  const scores = [sam, double].map((playerId, at) => ({ playerId, strokes: 4 + at }));
  await bens.keeper.act(card.id, { type: 'score', number: 5, scores });
  await anns.keeper.mergeGuests(card.id, [double, sam]);
  for (const phone of [anns, bens, anns]) await phone.reconnect(card.id);

  for (const { players, games } of [await liveCard(ann, card), ...phones.map(cardOn)]) {
    const entered = players[2].holes.map((hole) => (hole.clash ?? [hole]).map(({ strokes }) => strokes).join(' or '));
    expect([players.length, entered]).toEqual([3, ['5', '6 or 7', '3', '8', '4 or 5']]);
    expect(games[1].calls[0].call).toEqual({ concedeMatch: sam });
  }
  expect(outboxOf(bens)).toEqual({ parked: [], waiting: [] });
});
