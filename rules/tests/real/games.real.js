import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from '../../src/common/arithmetic.js';
import { quotaOf } from '../../src/games/game/quota.js';
import { vegasNumber } from '../../src/games/game/vegas.js';
import { fewestPayments } from '../../src/games/settlement.js';
import { strokesIn } from '../../src/games/setup.js';
import { shareOut } from '../../src/games/stakes.js';
import { gameWorking } from '../../src/games/working.js';
import { buildCard } from '../../src/round/card.js';
import { balancesIn, callOn, gameOf, playHoleResults, resultOf, scoresIn } from '../support/games.js';
import { gameFiguresOfKind } from '../support/publishedFigures.js';
import { PARS, play, scoreHole, teeOf } from '../support/rounds.js';

const onSides = (sides, playerOf) =>
  sides.flatMap((side, i) => side.map((each, j) => ({ side: 'AB'[i], ...playerOf(each, i, j) })));
const byPlayer = (byHole) => byHole[0].map((_, i) => byHole.map((hole) => hole[i]));
const strokesBySide = (round) => resultOf(round).sides.map(([id]) => resultOf(round).strokes[id]);
const workingOf = (round) => gameWorking(buildCard(round), resultOf(round));

function playCards(game, { pars, strokeIndexes, sides }, setup) {
  const tee = teeOf({ pars, strokeIndexes, courseRating: sum(pars) });
  const round = gameOf(
    game,
    onSides(sides, ({ handicap }) => ({ index: handicap, tee })),
    setup,
  );
  return play(round, ...sides.flat().map(({ strokes }) => strokes));
}

/** The first side's lead over these holes, running on after a bet is decided. */
function leadOver({ holes, sides }, numbers) {
  const won = holes.filter(({ number, winnerIds }) => numbers.includes(number) && winnerIds.length > 0);
  return sum(won.map(({ winnerIds }) => (sides[0].includes(winnerIds[0]) ? 1 : -1)));
}

/** Eighteen gross scores worth this many quota points, or with this many holes at each score to par. */
function quotaCard({ points = 0, holesByGrossToPar }) {
  const counts = holesByGrossToPar ?? { 0: Math.max(0, points - 18), 1: 18 };
  const toPar = Object.entries(counts).flatMap(([score, count]) => Array(count).fill(Number(score)));
  return PARS.map((par, i) => par + toPar[i]);
}

const ANSWERS = {
  sideHandicap({ format, courseHandicaps, indexes = courseHandicaps, slope = 113, rating = 72 }) {
    const players = onSides(indexes, (index) => ({ index, tee: teeOf({ slope, courseRating: rating }) }));
    const way = format === 'ambrose' ? { play: 'scramble', options: { ambrose: true } } : { play: format };
    const roundAs = (game) => gameOf(game, players, { ...way, allowance: null });
    const card = buildCard(roundAs('stroke'));
    const allowed = strokesIn(card.games[0], card.players).filter((_, i) => i % indexes[0].length === 0);
    return {
      unrounded: allowed.map(({ unrounded }) => Math.trunc(1000 * unrounded) / 1000),
      handicaps: strokesBySide(roundAs('stroke')),
      matchStrokes: indexes.length === 2 && strokesBySide(roundAs('match')),
    };
  },

  mixedTees({ format, allowancePct, courseHandicaps, pars }) {
    const teeOfPar = (par) =>
      teeOf({ id: `par ${par}`, courseRating: par, pars: par === 72 ? PARS : [5, 5, ...PARS.slice(2)] });
    const players = onSides(courseHandicaps, (index, i, j) => ({ index, tee: teeOfPar(pars[i][j]) }));
    const setup = { play: format === 'singles' ? null : format, allowance: allowancePct };
    return { matchStrokes: strokesBySide(gameOf('match', players, setup)) };
  },

  nassau({ stake, autoPressAt, holeResults }) {
    const round = playHoleResults(
      gameOf('nassau', 2, { stake, options: { autoPress: autoPressAt === 2 } }),
      holeResults,
    );
    const result = resultOf(round);
    const bets = result.bets.map(({ numbers }) => ({
      from: numbers[0],
      to: numbers.at(-1),
      lead: leadOver(result, numbers),
    }));
    return { bets, balances: balancesIn(round) };
  },

  wolf({ stake, holes }) {
    const called = (round, { wolf, call, partner }, i) =>
      callOn(round, i + 1, {
        wolf: `p${wolf}`,
        partner: call === 'partner' ? `p${partner}` : null,
        blind: call === 'blind',
      });
    const round = holes.reduce(called, play(gameOf('wolf', 4, { stake }), ...byPlayer(holes.map(({ net }) => net))));
    return { points: scoresIn(round), balances: balancesIn(round) };
  },

  vegas({ flip, holes }) {
    const tee = teeOf({ pars: PARS.map((par, i) => holes[i]?.par ?? par) });
    const round = play(
      gameOf('vegas', Array(4).fill({ tee }), { stake: 1, options: { flip } }),
      ...byPlayer(holes.map(({ a, b }) => [...a, ...b])),
    );
    return {
      numbers: workingOf(round).map(({ cells }) => cells.map(({ figure }) => Number(figure))),
      pointsToA: resultOf(round).holes.map(({ points: [a, b] }) => a - b),
      totalToA: balancesIn(round)[0],
    };
  },

  vegasNumber: ({ pairs }) => ({ numbers: pairs.map((pair) => vegasNumber(pair)) }),

  splitPoints({ table, stake, net }) {
    const round = play(gameOf(sum(table) === 9 ? 'ninePoint' : 'splitSixes', 3, { stake }), ...byPlayer(net));
    return {
      holePoints: resultOf(round).holes.map(({ points }) => points),
      points: scoresIn(round),
      balances: balancesIn(round),
    };
  },

  quota({ base: given, holes = 18, players }) {
    const base = holes === 9 ? { 19: 39, 18: 36 }[given] : given;
    const lines = onSides([players], ({ courseHandicap }) => ({ index: courseHandicap }));
    const roundAs = (way) => play(gameOf('quota', lines, { play: way, options: { base } }), ...players.map(quotaCard));
    return {
      quotas: players.map(({ courseHandicap }) => quotaOf(courseHandicap, holes, base)),
      points: buildCard(roundAs(null)).players.map(({ points }) => points),
      results: scoresIn(roundAs(null)),
      team: scoresIn(roundAs('aggregate'))[0],
    };
  },

  modifiedTotal({ table, holesByToPar }) {
    const round = gameOf('modifiedStableford', 1, { options: { table } });
    return { points: scoresIn(play(round, quotaCard({ holesByGrossToPar: holesByToPar })))[0] };
  },

  modifiedCard({ table, ...cards }) {
    const round = playCards('modifiedStableford', cards, { play: 'aggregate', options: { table } });
    const points = buildCard(round).players.map(({ holes }) => holes.map((hole) => hole.points));
    return { holePoints: [points.slice(0, 2), points.slice(2)], sidePoints: scoresIn(round) };
  },

  sixes({ holesWon }) {
    const firstPlayers = holesWon.flatMap(([won, lost]) => [...Array(won).fill(3), ...Array(lost).fill(5)]);
    const asPartnerIn = (match) => PARS.map((_, i) => (Math.floor(i / 6) === match ? 5 : 4));
    return { points: scoresIn(play(gameOf('sixes', 4), firstPlayers, ...[0, 1, 2].map(asPartnerIn))) };
  },

  snake({ threePutts }) {
    const putted = (round, { hole, player }) =>
      scoreHole(round, hole, [{ playerId: `p${player}`, strokes: 5, putts: 3 }]);
    return { holder: scoresIn(threePutts.reduce(putted, gameOf('snake', 4))).indexOf(-1) };
  },

  settle: ({ balances }) => ({ paymentCount: fewestPayments(balances.map((amount, id) => ({ id, amount }))).length }),

  split: ({ amount, ways }) => ({ shares: shareOut(amount, Array(ways).fill(1)) }),

  // The sources give the strokes that each ball received, so a side with one ball is played here as one golfer.
  matchSegments(cards) {
    const result = resultOf(playCards('nassau', cards));
    const [front, back, all] = result.bets.map(({ numbers }) => numbers);
    return {
      leadAfterEachHole: all.map((_, i) => leadOver(result, all.slice(0, i + 1))),
      front: leadOver(result, front),
      back: leadOver(result, back),
    };
  },

  highLow(cards) {
    const working = workingOf(playCards('highLow', cards));
    const results = working.map(({ cells }) => {
      const [a, b] = cells.map(({ figure }) => figure.split(', '));
      const signs = a.map((net, ball) => Math.sign(b[ball] - net));
      const points = [1, -1].map((sign) => signs.filter((each) => each === sign).length);
      assert.deepEqual([cells[0].points, cells[1].points], points);
      return signs;
    });
    const [low, high] = byPlayer(results);
    return { low, high };
  },
};

for (const [kind, answer] of Object.entries(ANSWERS)) {
  for (const { id, input, expected } of gameFiguresOfKind(kind)) {
    test(`${kind} ${id} has its source's figures`, () => {
      const actual = answer(input);
      for (const [key, value] of Object.entries(expected)) assert.deepEqual(actual[key], value, key);
    });
  }
}
