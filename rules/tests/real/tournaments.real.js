import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from '../../src/common/arithmetic.js';
import { rankBoard } from '../../src/games/ranking.js';
import { prizeList } from '../../src/tournaments/prizes.js';
import { figuresOfKind } from '../support/publishedFigures.js';
import { boardRow, teeOf } from '../support/rounds.js';

const byName = (rows) =>
  Object.fromEntries(rows.map(({ name, position, toPar, thru }) => [name, { position, toPar, thru }]));

for (const { input, expected } of figuresOfKind('liveBoard')) {
  test(`the board of the ${input.event} has the feed's positions, to-par and thru`, () => {
    const rows = input.players.map(({ name, strokes, earlierRoundsToPar }) => {
      const today = boardRow(name, strokes.filter(Boolean), 0, teeOf({ pars: input.pars }));
      return { ...today, toPar: today.toPar + sum(earlierRoundsToPar) };
    });
    assert.deepEqual(byName(rankBoard(rows)), byName(expected.leaderboard));
  });
}

const spread = (total, holes) => Array.from({ length: holes }, (_, i) => Math.floor((total + i) / holes));

test("a club's published countback has the same winner, on the same step", () => {
  for (const { input, expected } of figuresOfKind('countback')) {
    // The source gives only the closing holes, so the front nine is whatever makes each player net 72.
    const rows = input.players.map(({ handicap, last9, last6 }, i) =>
      boardRow(
        String(i),
        [...spread(72 + handicap - last9, 9), ...spread(last9 - last6, 3), ...spread(last6, 6)],
        handicap,
      ),
    );
    const [winner] = prizeList(rows, { net: true });
    assert.deepEqual([Number(winner.name), winner.decidedBy], [expected.winner, expected.decidedOn]);
  }
});
