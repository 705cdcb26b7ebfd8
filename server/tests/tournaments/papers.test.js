import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAPERS } from '@golf-community/rules/tournaments/papers';
import fc from 'fast-check';
import { paperContent } from '../../src/features/tournaments/paper/content.js';
import { startingFlights } from '../../src/features/tournaments/paper/starts.js';
import { listFlights } from '../../src/features/tournaments/store.js';
import { piecesOf, printable } from '../../src/pdf/lettering.js';
import { newPaper } from '../../src/pdf/paper.js';
import { HARD_NAMES, startBigDay } from '../support/bigDay.js';
import { assertRefused, startApi } from '../support/testApi.js';
import { playOut, saveHole } from '../support/testRounds.js';
import { parsBut, startTestEvent, teamsOf } from '../support/testTournaments.js';

const api = await startApi();
const DRAW = { start: 'interval', time: '09:00' };

async function drawn(players, setup) {
  const day = await startTestEvent(api, players, setup);
  await day.organiser.post(`${day.url}/draw`, DRAW);
  return day;
}

async function contentOf({ event }, kind, unit = 'yards') {
  const standings = await api.app.readStandings(event.id);
  const flights = startingFlights(standings, await listFlights(api.db, event.id));
  return paperContent({ ...standings, flights }, { kind, unit });
}

const print = (day, body) => day.organiser.send('POST', `${day.url}/papers`, body);
const passesOf = async ({ event }) =>
  (await api.db.one('select count(*) from passes where subject_id = $1', [event.id])).count;
const labels = ({ rows }, kind) => rows.filter((row) => row.kind === kind).map(({ label }) => label);

test('a card dots each stroke where it falls, marks those that a plus player gives back, and leaves out who withdrew', async () => {
  const day = await drawn([{ name: 'Ann', declaredIndex: 20 }, { name: 'Bob', declaredIndex: -2 }, 'Gone']);
  await day.organiser.patch(`${day.url}/entries/${day.entries[2].id}`, { status: 'withdrawn' });
  const [card] = (await contentOf(day, 'scorecards')).cards;
  const onHoles = ({ strokes }) => strokes.filter((_, at) => card.columns[at].kind === 'hole');
  assert.deepEqual(card.rows.slice(-2).map(onHoles), [
    [2, 2, ...Array(16).fill(1)],
    [...Array(16).fill(0), -1, -1],
  ]);
  assert.deepEqual(
    card.rows.slice(-2).map(({ cells }) => cells.at(-1)),
    ['20', '+2'],
  );
  assert.deepEqual([card.time, card.hole, card.signers], ['09:00', 1, ['Ann', 'Bob', 'Marker’s signature']]);
});

test('mixed tees each have their lengths, and share a row of pars or indexes only where those agree', async () => {
  const [card] = (await contentOf(await startBigDay(api, 4), 'scorecards', 'metres')).cards;
  assert.deepEqual(labels(card, 'fact'), [
    'White · metres',
    'Yellow · metres',
    'Red · metres',
    'Par · White, Yellow',
    'Par · Red',
    'Stroke index · White, Yellow',
    'Stroke index · Red',
  ]);
});

test('a card for the back nine is numbered from 10', async () => {
  const [card] = (await contentOf(await drawn(['Ann'], { layout: 'back', format: 'stroke' }), 'scorecards')).cards;
  assert.equal(card.columns.map(({ label }) => label).join(' '), '10 11 12 13 14 15 16 17 18 Total Hcp Net');
});

test('each team has a card of its own, with the team’s handicap where it plays one ball, and rides together', async () => {
  const day = await drawn(teamsOf({ A: [10, 20], B: [0, 4] }), { play: 'foursomes', allowance: undefined });
  const { cards } = await contentOf(day, 'scorecards');
  const teamHandicap = ({ rows }) => rows.find(({ kind }) => kind === 'score').cells.at(-1);
  assert.deepEqual(
    cards.map((card) => [card.title, teamHandicap(card)]),
    [
      ['A', '15'],
      ['B', '2'],
    ],
  );
  const { signs } = await contentOf(day, 'cartSigns');
  assert.deepEqual(
    signs.map(({ riders }) => riders.map(({ name }) => name).join()),
    ['A1,A2', 'B1,B2'],
  );
});

test('both tee sheets list a player who has no flight yet', async () => {
  const day = await drawn(['Zoe', 'Bob']);
  await day.organiser.post(`${day.url}/entries`, { players: [{ name: 'Ann' }] });
  const [byName] = (await contentOf(day, 'teeSheetByName')).tables;
  assert.deepEqual(
    byName.rows.map((row) => row.slice(0, 2).join(' ')),
    ['Ann –', 'Bob 09:00', 'Zoe 09:00'],
  );
  const [, waiting] = (await contentOf(day, 'teeSheetByTime')).tables;
  assert.equal(waiting.rows[0][0].text, 'Ann');
});

test('results say that they are not final until they are in prize order', async () => {
  const day = await drawn(['Ann', 'Bob']);
  await playOut(day.organiser, await day.startFlight(day.entries), parsBut({ 18: 1 }), parsBut({ 1: 1 }));
  assert.equal((await contentOf(day, 'results')).title, 'Results · Not final');
  await day.organiser.post(`${day.url}/finish`);
  const { title, tables } = await contentOf(day, 'results');
  const [position, { text }, ...rest] = tables[0].rows[0];
  assert.deepEqual(
    [title, position, text, ...rest],
    ['Results', '1', 'Bob', 'Countback on the last 9 holes', '0', 73, '35', '+1'],
  );
});

test('every paper is a PDF of the size asked for, and only scorecards with codes make passes', async () => {
  const day = await drawn(HARD_NAMES.slice(0, 5));
  await saveHole(day.organiser, await day.startFlight([day.entries[0]]), 1, 4);
  for (const kind of Object.keys(PAPERS)) {
    const { headers, body } = await print(day, { kind, size: 'Letter', codes: kind !== 'scorecards' });
    assert.equal(headers['content-type'], 'application/pdf');
    assert.match(body.toString('latin1'), /^%PDF-.*MediaBox \[0 0 612 792\]/s);
  }
  assert.equal(await passesOf(day), 0);
  assert.match((await print(day, { kind: 'scorecards' })).body.toString('latin1'), /MediaBox \[0 0 595.28 841.89\]/);
  assert.equal(await passesOf(day), 2);
});

test('there is nothing to print before the draw, and no results before a score', async () => {
  const day = await startTestEvent(api, ['Ann']);
  await assertRefused(print(day, { kind: 'scorecards' }), 409, /Make the flights first/);
  await assertRefused(print(day, { kind: 'results' }), 409, /no scores yet/);
});

test('prints beyond the queue are refused, and make no passes', async () => {
  const day = await drawn(['Ann']);
  const answers = await Promise.all(Array.from({ length: 30 }, () => print(day, { kind: 'scorecards' })));
  assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set([200, 429]));
  assert.equal(await passesOf(day), answers.filter(({ status }) => status === 200).length);
});

test('a name prints as it is written, or has a stand-in in square brackets', () => {
  assert.deepEqual(
    HARD_NAMES.map((name) => printable(name).text),
    [...HARD_NAMES.slice(0, -2), '[matiri] Kumar', 'Sample [?] Lee'],
  );
  assert.deepEqual(printable('Ann\n\u202eLee'), { text: 'Ann Lee', hasStandIn: false });
  assert.deepEqual(printable('\u200b'), { text: '[?]', hasStandIn: true });
});

test('the words of a right-to-left name run from the right', () => {
  const words = (text) =>
    piecesOf(text, 'regular')
      .map((piece) => piece.text)
      .join('')
      .split(' ');
  assert.deepEqual(words('דוד דוגמה (12)'), ['(12)', 'דוגמה', 'דוד']);
  assert.deepEqual(words('Ann & דוד דוגמה'), ['Ann', '&', 'דוגמה', 'דוד']);
});

test('any text at all can be written, with no character that its font lacks', async () => {
  const paper = newPaper({ size: 'A4', title: 'Names' });
  paper.addPage();
  const text = fc.oneof(...['grapheme', 'binary'].map((unit) => fc.string({ unit, minLength: 1, maxLength: 30 })));
  for (const name of fc.sample(text, { seed: 1, numRuns: 40 })) {
    paper.write(name, { x: 0, y: 0, width: 100, height: 20 });
    for (const { text: piece, font } of piecesOf(printable(name).text, 'bold')) {
      assert.ok(
        [...piece].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0))),
        name,
      );
    }
  }
  assert.match((await paper.finish()).toString('latin1'), /%%EOF\s*$/);
});
