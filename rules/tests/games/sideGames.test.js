import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gameWorking } from '../../src/games/working.js';
import { buildCard } from '../../src/round/card.js';
import { applyAction } from '../../src/round/roundActions.js';
import {
  balancesIn,
  callOn,
  gameOf,
  offersOn,
  playHoleResults,
  resultOf,
  scoresIn,
  scratch,
} from '../support/games.js';
import { OWNER, PARS, play, roundOf, scoreHole, teeOf } from '../support/rounds.js';

const act = (round, type, action, userId = OWNER) => applyAction(round, { type, ...action }, userId);
const betNames = (round) => resultOf(round).bets.map(({ name }) => name);
const askedOn = (round, number) => offersOn(round, number).flatMap(({ asked, prompt }) => (asked ? prompt : []));
const halves = (count) => Array(count).fill(0);

test('winning the first four holes opens automatic presses on 3 and 5, and wins three stakes', () => {
  const nassau = gameOf('nassau', 2, { stake: 5, options: { autoPress: true } });
  const round = playHoleResults(nassau, [1, 1, 1, 1, ...halves(14)]);
  assert.deepEqual(betNames(round), ['Front 9', 'Press from 3', 'Press from 5', 'Back 9', 'All 18']);
  assert.deepEqual(balancesIn(round), [15, -15]);
});

test('a side is asked to press at two down, may at one down, and cannot when ahead', () => {
  const oneDown = playHoleResults(gameOf('nassau', 2), [-1]);
  const twoDown = playHoleResults(gameOf('nassau', 2), [-1, -1]);
  assert.deepEqual([askedOn(oneDown, 2), offersOn(oneDown, 2)[0].choices[0].call], [[], { press: 'p0' }]);
  assert.deepEqual([askedOn(twoDown, 3), askedOn(twoDown, 4)], [['p0 2 down. Press?'], []]);
  assert.ok(betNames(callOn(twoDown, 3, { press: 'p0' })).includes('Press from 3'));
  assert.equal(betNames(callOn(twoDown, 3, { press: 'p1' })).length, 3);
});

test('a press lapses when a correction shows that its side was not behind, and presses wait at a blank', () => {
  const pressed = callOn(playHoleResults(gameOf('nassau', 2), [-1]), 2, { press: 'p0' });
  assert.equal(betNames(scoreHole(pressed, 1, [4])).length, 3);
  const auto = gameOf('nassau', 2, { options: { autoPress: true } });
  const withBlank = play(auto, [undefined, 3, 3, 4], [4, 4, 4, 4]);
  assert.equal(betNames(withBlank).length, 3);
  assert.ok(betNames(scoreHole(withBlank, 1, [4])).includes('Press from 4'));
});

test('from the 10th the front is 10–18, each bet can have its own stake, and a nine has one bet', () => {
  const nassau = gameOf('nassau', 2, { startHole: 10, stake: 1, options: { backStake: 10, overallStake: 100 } });
  const round = playHoleResults(nassau, [1, 1, ...halves(15), -1]);
  assert.deepEqual([resultOf(round).bets[0].numbers[0], balancesIn(round)], [10, [91, -91]]);
  assert.deepEqual(betNames(gameOf('nassau', 2, { layout: 'front' })), ['Match']);
});

test('in a round ended early a decided bet is paid, and the rest are void', () => {
  const round = act(playHoleResults(gameOf('nassau', 2, { stake: 5 }), [1, ...halves(8), 1, 1]), 'finish');
  assert.deepEqual([resultOf(round).bets[2].result, balancesIn(round)], ['3 up', [5, -5]]);
});

test('a conceded hole is lost whatever is on the card, in that match alone', () => {
  const round = play(gameOf('match', 2, { sideGames: [{ game: 'skins' }] }), [3], [4]);
  const conceded = callOn(callOn(round, 1, { concede: 'p0' }), 2, { concede: 'p0' });
  assert.deepEqual(buildCard(conceded).match, { leader: 'B', up: 2, thru: 2, result: null });
  assert.deepEqual(resultOf(conceded, 1), resultOf(round, 1));
  assert.equal(resultOf(scoreHole(conceded, 3, [3, 3])).provisional, false);
  assert.equal(buildCard(callOn(conceded, 1, { concede: 'p0' }, { cleared: true })).match.up, 0);
});

test('a conceded match is over, and pays', () => {
  const round = callOn(playHoleResults(gameOf('match', 2, { stake: 5 }), [1, 1, 1]), 3, { concedeMatch: 'p0' });
  assert.deepEqual(buildCard(round).match, { leader: 'B', up: 1, thru: 2, result: 'by concession' });
  assert.deepEqual(balancesIn(round), [-5, 5]);
});

test('partners who each concede for their side agree', () => {
  const round = gameOf('match', [{}, { userId: 'partner' }, {}, {}]);
  const twice = callOn(callOn(round, 1, { concede: 'p0' }), 1, { concede: 'p1' }, { authorId: 'partner' });
  assert.deepEqual([resultOf(twice).calls[0].writeIds.length, resultOf(twice).calls[0].clash], [2, null]);
});

test('a call against a day-old line is held until its player takes it', () => {
  const round = gameOf('match', [{}, { userId: 'rival' }]);
  const sealed = { ...round, players: round.players.map((line) => ({ ...line, finished: true, sealed: true })) };
  const proposed = callOn(sealed, 1, { concede: 'p1' }, { writeId: 'late' });
  assert.deepEqual([resultOf(proposed).holes, resultOf(proposed).calls[0].held.length], [[], 1]);
  const taken = resultOf(callOn(proposed, 1, { concede: 'p1' }, { authorId: 'rival', replaces: ['late'] }));
  assert.deepEqual([taken.holes[0].winnerIds, taken.calls[0].held], [['p0'], []]);
  assert.throws(() => act(sealed, 'putGame', { gameId: 'new', terms: { game: 'skins', stake: 5 } }), /no longer/);
});

test('a Wolf’s hole waits for the pick, and the last holes go to whoever is last', () => {
  let round = play(gameOf('wolf', 4), PARS.with(0, 5), PARS.with(0, 5), PARS.with(0, 5), PARS);
  assert.deepEqual(resultOf(round).waitingFor, { number: 1, playerIds: ['p0'], call: 'the Wolf’s pick' });
  assert.deepEqual(askedOn(round, 6), ['p1 is the Wolf']);
  round = callOn(round, 1, { wolf: 'p0', partner: 'p3' });
  assert.deepEqual([scoresIn(round), askedOn(round, 17)], [[2, -2, -2, 2], ['p1 is the Wolf']]);
  round = scoreHole(callOn(round, 17, { wolf: 'p1', partner: null }), 1, [5, 3]);
  assert.deepEqual([askedOn(round, 17), askedOn(round, 18)], [['p1 is the Wolf'], ['p0 is the Wolf']]);
});

test('a tied Wolf hole can carry its rate', () => {
  const round = play(gameOf('wolf', 3, { options: { carry: true } }), [4, 4], [4, 3], [4, 4]);
  const called = callOn(callOn(round, 1, { wolf: 'p0', blind: true }), 2, { wolf: 'p1' });
  assert.deepEqual(scoresIn(called), [-5, 10, -5]);
});

test('split sixes shares the points of a tie, and a pick-up is level with another', () => {
  const round = play(gameOf('splitSixes', 3), [3, 4, 3, 4], [4, 4, null, 4], [5, 5, null, 4]);
  const points = resultOf(round).holes.map((hole) => hole.points.join('-'));
  assert.deepEqual(points, ['4-2-0', '3-3-0', '4-1-1', '2-2-2']);
});

test('Vegas counts a pick-up as 10, waits for a blank, and shows its numbers in the working', () => {
  const card = buildCard(play(gameOf('vegas', 4), [4, 4, 3], [null, undefined, 3], [5, 4, 3], [5, 4, 3]));
  const [first, second] = gameWorking(card, card.games[0]).map(({ cells }) => cells.map(({ figure }) => figure));
  assert.deepEqual([first, second, card.openHoles], [['104', '55'], [null, null], [{ number: 2, playerIds: ['p1'] }]]);
});

test('a substitute in Vegas leaves the holes before them as they were', () => {
  const played = play(gameOf('vegas', 4), [4], [12], [5], [5]);
  const left = applyAction(played, { type: 'changePlayer', playerId: 'p1', changes: { retired: true } }, OWNER);
  const player = { id: 'p4', name: 'Sample 4', userId: null, tee: teeOf(), side: 'A', joinHole: 2 };
  assert.deepEqual(scoresIn(applyAction(left, { type: 'addPlayer', player }, OWNER)), [0, 69]);
});

test('dots stack, and a sandy or a greenie needs its par', () => {
  let round = play(gameOf('dots', 2, { stake: 1 }), [2, 5, 2], [4, 4, 3]);
  round = callOn(callOn(round, 2, { sandy: 'p0' }), 2, { sandy: 'p1' });
  round = callOn(round, 3, { greenie: 'p0' });
  assert.deepEqual(
    [scoresIn(round), balancesIn(round)],
    [
      [4, 1],
      [3, -3],
    ],
  );
});

test('the last to three-putt pays for the snake, once the round is played out', () => {
  const threePutts = { strokes: 5, putts: 3 };
  const early = play(gameOf('snake', 3, { stake: 2 }), [4, threePutts], [4, threePutts], [threePutts, 4]);
  assert.deepEqual(
    [scoresIn(early), balancesIn(early)],
    [
      [0, -1, 0],
      [0, 0, 0],
    ],
  );
  const rest = [undefined, undefined, ...PARS.slice(2)];
  assert.deepEqual(balancesIn(play(callOn(early, 2, { holedLast: 'p0' }), rest, rest, rest)), [-4, 2, 2]);
});

test('nearest the pin goes to the best measurement, or else the latest claim, once every card is through', () => {
  const players = [{}, {}, { card: 2 }];
  const claims = (game, number) => {
    const round = scoreHole(gameOf(game, players, { stake: 1 }), number, [3, 3]);
    return callOn(callOn(round, number, { claim: 'p0', distance: 1.5, turn: 1 }), number, {
      claim: 'p1',
      distance: 4,
      turn: 2,
    });
  };
  const through = (round, number) => scoreHole(round, number, [3, 3, 3]);
  assert.deepEqual(balancesIn(claims('nearestPin', 3)), [0, 0, 0]);
  const measured = through(claims('nearestPin', 3), 3);
  assert.deepEqual(balancesIn(measured), [2, -1, -1]);
  assert.deepEqual(balancesIn(callOn(measured, 3, offersOn(measured, 3)[0].choices[2].call)), [-1, -1, 2]);
  assert.deepEqual(balancesIn(through(claims('longestDrive', 4), 4)), [-1, 2, -1]);
});

test('a singles in a group of four has its own strokes, 13 to play after five, and keeps its players', () => {
  const players = [2, 10, 11, 20].map((index) => ({ index }));
  const plain = play(roundOf(players, { mode: 'group' }), ...Array(4).fill(PARS.slice(0, 5)));
  const round = act(plain, 'putGame', { gameId: 'singles', terms: { game: 'match', sides: [['p1'], ['p2']] } });
  const { strokes, bets } = resultOf(act(round, 'changePlayer', { playerId: 'p2', changes: { card: 2 } }), 1);
  assert.deepEqual(buildCard(round).players, buildCard(plain).players);
  assert.deepEqual([strokes, bets[0].leader, bets[0].numbers.length - bets[0].thru], [{ p1: 0, p2: 1 }, 'B', 13]);
});

test('a game or a call that makes no sense is refused with its reason', () => {
  const round = gameOf('wolf', [...scratch(3), { userId: 'other', card: 2 }]);
  const put = (terms, userId) => () => act(round, 'putGame', { gameId: 'side', terms }, userId);
  assert.throws(put({ game: 'ninePoint' }), /is for 3 players/);
  assert.throws(put({ game: 'nassau' }), /between two sides/);
  assert.throws(put({ game: 'match', sides: [['p0'], ['p0']] }), /once each/);
  assert.throws(put({ game: 'skins', options: { autoPress: true } }), /no option “autoPress”/);
  assert.throws(put({ game: 'skins', options: { carry: 1 } }), /true or false/);
  assert.throws(put({ game: 'match', sides: [['p0'], ['p1']] }, 'other'), /your own card/);
  assert.throws(() => callOn(round, 1, { press: 'p0' }), /Wolf has no call/);
  assert.throws(() => callOn(round, 1, { wolf: 'p0', partner: 'p0' }), /another player/);
  assert.throws(() => callOn(round, 1, { wolf: 'p0', partner: 'p9' }), /not in this game/);
});
