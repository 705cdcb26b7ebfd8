import { test } from 'node:test';
import { divideRounded, sum, toTenths } from '../../src/common/arithmetic.js';
import { rankStrokeIndexes } from '../../src/courses/tees.js';
import { skinsFrom } from '../../src/games/game/skins.js';
import { isDormie, matchFrom } from '../../src/games/matchPlay.js';
import { adjustCard, countingPositions, holeCap, indexFrom, scoreDifferential } from '../../src/handicap/handicap.js';
import * as strokes from '../../src/handicap/strokes.js';
import { exceptionalReduction, limitedRise, whsAverage } from '../../src/handicap/whsEstimate.js';
import { buildCard } from '../../src/round/card.js';
import { assertAgrees, figuresOfKind } from '../support/publishedFigures.js';
import { firstLine, handicapsIn, play, roundOf, scoreHole, teeOf } from '../support/rounds.js';

const ratedTee = ({ rating, slope, par }) => ({ courseRating: rating, slope, par });
const unrated = { courseRating: null, slope: null };

const ALLOWANCE_FORMATS = {
  'singles-match': { game: 'match', allowance: undefined },
  'fourball-match': { game: 'match', allowance: 90 },
  'fourball-stroke': { game: 'stroke', allowance: undefined },
};

const WORKINGS = {
  round: ({ value, places }) => ({
    rounded: divideRounded(Math.round(value * 1e4), 10 ** (4 - places)) / 10 ** places,
  }),

  courseHandicap: ({ index, allowancePct = 100, holes, ...tee }) => ({
    unrounded: strokes.unroundedCourseHandicap(index, ratedTee(tee), holes),
    courseHandicap: strokes.courseHandicap(index, ratedTee(tee), holes),
    playingHandicap: strokes.playingHandicap(index, ratedTee(tee), allowancePct, holes),
  }),

  allowance({ format, courseHandicaps, indexes = courseHandicaps, rating = 72, slope = 113 }) {
    const players = indexes.map((index) => ({ index, tee: teeOf({ courseRating: rating, slope }) }));
    return { strokes: handicapsIn(roundOf(players, { mode: 'fourball', ...ALLOWANCE_FORMATS[format] })) };
  },

  allocation: ({ handicap, strokeIndexes }) => ({
    strokes: rankStrokeIndexes(strokeIndexes).map((rank) =>
      strokes.strokesReceived(handicap, rank, strokeIndexes.length),
    ),
  }),

  holeCap: ({ courseHandicap, par, strokeIndex }) => ({ max: holeCap(courseHandicap, par, strokeIndex) }),

  card: (card) => adjustCard({ ...card, ...ratedTee(card), ranks: card.strokeIndexes }, card.courseHandicap),

  differential: (card) => ({ differential: scoreDifferential(card.adjustedGross, ratedTee(card)) }),

  index: ({ differentials }) => ({ average: indexFrom(differentials), whsIndex: whsAverage(differentials) }),

  cap: ({ average, lowIndex }) => ({ index: limitedRise(average, lowIndex) }),

  esr: ({ index, differential }) => ({ reduction: exceptionalReduction(index, differential) }),

  record20({ differentials }) {
    const counting = countingPositions(differentials).map((position) => differentials[position]);
    return {
      counting,
      best8Total: sum(counting.map(toTenths)) / 10,
      average: indexFrom(differentials),
      whsIndex: whsAverage(differentials),
    };
  },

  stablefordHole: (hole) => ({
    points: strokes.stablefordPoints(
      hole.strokes - hole.par - strokes.strokesReceived(hole.handicap, hole.strokeIndex),
    ),
  }),

  stablefordTable: ({ netToPar }) => ({ points: strokes.stablefordPoints(netToPar) }),

  stablefordCard({ handicap, index, rating, slope, allowancePct = 100, pars, strokeIndexes, strokes: taken }) {
    const player =
      index === undefined
        ? { index: handicap * (18 / pars.length), tee: teeOf({ pars, strokeIndexes, ...unrated }) }
        : { index, tee: teeOf({ pars, strokeIndexes, courseRating: rating, slope }) };
    return firstLine(play(roundOf([player], { game: 'stableford', allowance: allowancePct }), taken));
  },

  matchCard({ holes, a, b }) {
    const round = roundOf([{}, {}], { mode: 'fourball', layout: 'front' });
    const states = a.map((_, i) => buildCard(play(round, a.slice(0, i + 1), b)).match);
    return {
      leadAfterEachHole: states.map(({ leader, up }) => (leader === 'B' ? -up : up)),
      dormieAfterHole: states.find((match) => isDormie(match, holes)).thru,
      result: states.at(-1).result,
    };
  },

  matchState({ holes, up, played }) {
    const match = matchFrom([...Array(played - up).fill(null), ...Array(up).fill('A')], holes);
    return { state: isDormie(match, holes) ? 'dormie' : match.result };
  },

  fourballHole({ gross, strokesReceived }) {
    const side = strokesReceived.map((index) => ({ index, side: 'A' }));
    const round = scoreHole(roundOf(side, { mode: 'fourball', game: 'stroke' }), 1, gross);
    return { sideNet: buildCard(round).sides[0].net };
  },

  skins({ holeWinners }) {
    const { won, nextHoleWorth } = skinsFrom(holeWinners);
    return { skins: won, nextHoleWorth };
  },
};

for (const [kind, workOut] of Object.entries(WORKINGS)) {
  const figures = figuresOfKind(kind);
  test(`all ${figures.length} published ${kind} figures agree`, () => {
    for (const { id, input, expected } of figures) assertAgrees(workOut(input), expected, id);
  });
}
