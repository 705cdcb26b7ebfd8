import assert from 'node:assert/strict';
import { test } from 'node:test';
import { halvesText } from '../../src/tournaments/matches.js';
import { balancedTeams, freeTeamNames, meanIndex, teamStatus } from '../../src/tournaments/teams.js';

test('drawn teams take everyone once, differ by at most a player, and have like handicaps', () => {
  for (const playerCount of [22, 23, 24, 69, 72, 288]) {
    const entries = Array.from({ length: playerCount }, (_, id) => ({ id, index: ((id * 137) % 360) / 10 }));
    const teams = balancedTeams(entries, Math.ceil(playerCount / 4));
    const range = (figures) => Math.max(...figures) - Math.min(...figures);
    assert.deepEqual(
      teams.flat().sort((a, b) => a.id - b.id),
      entries,
    );
    assert.ok(range(teams.map((team) => team.length)) <= 1);
    assert.ok(range(teams.map(meanIndex)) < 2.5, `${playerCount} players: ${teams.map(meanIndex)}`);
  }
});

test('a team outlasts a withdrawal, but not a disqualification or its one ball’s no-return', () => {
  const statusOf = (play, ...statuses) =>
    teamStatus(
      { play },
      statuses.map((status) => ({ status })),
    );
  assert.equal(statusOf('scramble', 'withdrawn', 'playing'), 'playing');
  assert.equal(statusOf('scramble', 'withdrawn', 'withdrawn'), 'withdrawn');
  assert.equal(statusOf('scramble', 'no_return', 'playing'), 'no_return');
  assert.equal(statusOf('betterBall', 'no_return', 'playing'), 'playing');
  assert.equal(statusOf('betterBall', 'disqualified', 'playing'), 'disqualified');
});

test('new teams pass over the names in use, and halves are written as golfers write them', () => {
  assert.deepEqual(freeTeamNames([{ team: 'team 2' }, { team: null }], 2), ['Team 1', 'Team 3']);
  assert.deepEqual([0, 0.5, 2, 14.5].map(halvesText), ['0', '½', '2', '14½']);
});
