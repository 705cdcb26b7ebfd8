import { buildCard } from '@golf-community/rules/round/card';
import { applyAction } from '@golf-community/rules/round/roundActions';
import { OWNER, PARS, play, roundOf, scoreHole, teeOf } from '../../../../rules/tests/support/rounds';
import { boardRows, standingSummary } from '../../../src/helpers/Games/standing.helper';

const NAMES = ['Ana', 'Ben', 'Cy', 'Dee'];
const named = (players) => players.map((player, i) => ({ name: NAMES[i], ...player }));
const group = (game, ...players) => roundOf(named(players), { mode: 'group', game });
const fourball = (game, count) => roundOf(named(Array(count).fill({})), { mode: 'fourball', game });
const act = (round, action, userId = OWNER) => applyAction(round, action, userId);
const finished = (round) => act(round, { type: 'finish' });
const over = (strokes, holes = 18) => PARS.slice(0, holes).map((par) => par + strokes);
const said = (round) => Object.values(standingSummary(buildCard(round)));

describe('a group’s board', () => {
  test('a birdie by someone who joins on 18 neither leads nor beats 36 points', () => {
    const player = { id: 'p1', guestName: 'Gus', tee: teeOf(), joinHole: 18 };
    const joined = act(play(group('stableford', {}), PARS), { type: 'addPlayer', player });
    const round = scoreHole(joined, 18, [undefined, 3]);
    expect([said(round)[0], said(finished(round))[0]]).toEqual(['Ana leads, 36 pts', 'Ana won, 36 pts']);
  });

  test('+15 for five holes leads +18 while it is in play, and does not beat it', () => {
    const round = play(group('stroke', {}, { card: 2 }), over(1), over(3, 5));
    expect([said(round)[0], said(finished(round))[0]]).toEqual(['Ben leads, +15', 'Ana won, +18']);
  });

  test('a round that everyone stops after nine has a winner', () => {
    expect(said(finished(play(group('stroke', {}, {}), over(1, 9), over(0, 9))))[0]).toBe('Ben won, E');
  });
});

describe('skins', () => {
  test('say whom they wait for', () => {
    const slow = { card: 2 };
    expect(said(play(group('skins', {}, slow), [4, 4, 3], [4]))[1]).toBe('Hole 2, worth 2 skins, waits for Ben');
    expect(said(play(group('skins', {}, slow, slow, slow), [4]))[1]).toBe('Hole 1, worth 1 skin, waits for card 2');
    expect(said(play(group('skins', {}, slow), [4], [4]))[1]).toBe('Next hole is worth 2 skins');
  });

  test('go on to a result without a golfer who leaves the round', () => {
    const round = play(group('skins', {}, {}, { userId: 'cy', card: 2 }), PARS, over(1), over(1, 2));
    expect(said(act(act(round, { type: 'leave' }, 'cy'), { type: 'finish', card: 1 }))[0]).toBe('Ana won, 18 skins');
  });
});

test('a golfer who plays every hole and then leaves the round keeps their place', () => {
  const round = play(group('stroke', {}, { userId: 'ben', card: 2 }), over(1), PARS);
  expect(said(act(act(round, { type: 'leave' }, 'ben'), { type: 'finish', card: 1 }))[0]).toBe('Guest won, E');
});

describe('a finished match', () => {
  const singles = (...cards) => play(fourball('match', 2), ...cards);

  test('gives a hole left blank to the side that played it', () => {
    const round = singles(PARS, PARS.with(0, 5).with(6, undefined));
    expect(said(round)).toEqual(['Ana 1 up, dormie', 'Hole 7 is open']);
    expect(said(finished(round))).toEqual(['Ana won 2&1', 'No score for Ben on hole 7']);
  });

  test('is lost by a leader who walks off while the other plays on', () => {
    const round = singles(PARS.with(0, 5), over(0, 9));
    const left = act(round, { type: 'changePlayer', playerId: 'p1', changes: { retired: true } });
    expect(said(finished(left))).toEqual(['Ana won 5&3', 'No score for Ben on 6 holes']);
  });

  test('stands as it is when both stop early', () => {
    expect(said(finished(singles(over(0, 9).with(0, 5), over(0, 9))))).toEqual(['Ben won 1 up', 'Ended after 9 holes']);
    expect(said(finished(singles(over(0, 10), over(1, 10))))).toEqual(['Ana won 10&8', 'Ana v Ben']);
    expect(said(finished(singles([])))[0]).toBe('No result');
  });
});

describe('all square on 18, with one ball still out', () => {
  const level = play(fourball('match', 4), ...Array(4).fill(over(0, 17)));

  test('the match waits for a ball that could change it, until it is in or the round is finished', () => {
    const round = scoreHole(level, 18, [4, 4, undefined, 6]);
    expect(said(round)).toEqual(['All square', 'Hole 18 waits for Cy']);
    expect(said(scoreHole(round, 18, [undefined, undefined, 3]))[0]).toBe('Cy & Dee won 1 up');
    expect(said(finished(round))[0]).toBe('Ana & Ben won 1 up');
  });

  test('it does not wait for the winner’s partner', () => {
    expect(said(scoreHole(level, 18, [4, undefined, 5, 6]))[0]).toBe('Ana & Ben won 1 up');
  });
});

test('a finished better-ball round names its winner, who has played as many holes as the other side', () => {
  const result = (game, a, b) => said(finished(play(fourball(game, 4), a, [], b, [])));
  expect(result('stroke', over(1), PARS)).toEqual(['Cy & Dee won, E', 'Net better ball · Ana & Ben +18']);
  expect(result('stroke', over(1), over(0, 5))).toEqual(['Ana & Ben won, +18', 'Net better ball · Cy & Dee E thru 5']);
  expect(result('stableford', PARS, PARS)).toEqual(['Tied, 36 pts', 'Better ball · Ana & Ben v Cy & Dee']);
});

describe('a blank that play has moved past', () => {
  test('is an open hole all through a match, and not a hole to play', () => {
    const after = (holes) => play(fourball('match', 2), over(0, holes), PARS.with(1, undefined).with(4, 3));
    expect(said(after(2))).toEqual(['All square', '17 to play']);
    expect(said(after(3))).toEqual(['All square', 'Hole 2 is open · 15 to play']);
    expect(said(after(17))).toEqual(['Ben 1 up', 'Hole 2 is open · 1 to play']);
    expect(said(scoreHole(after(17), 2, [undefined, null]))).toEqual(['All square', '1 to play']);
    expect(said(finished(after(18)))).toEqual(['Match halved', 'No score for Ben on hole 2']);
  });

  test('leaves a win provisional, unless it comes after the match was won', () => {
    const withBlank = (at) => play(fourball('match', 2), over(0, 13), over(1).with(at, undefined));
    expect(said(withBlank(1))[0]).toBe('Ana won 10&8 (provisional)');
    expect(said(withBlank(11))).toEqual(['Ana won 10&8', 'Ana v Ben']);
  });

  test('holds up skins until the line is finished', () => {
    const round = play(group('skins', {}, {}), [4, 6, 3], [4, undefined, 3]);
    expect(said(round)).toEqual(['No leader yet', 'Hole 2, worth 2 skins, waits for Ben']);
    expect(said(finished(round))[0]).toBe('Ana won, 2 skins');
  });

  test('is open in a better-ball round only when neither partner has a score', () => {
    const round = play(fourball('stroke', 4), [4, 4, 3], [], [4, undefined, 3], [4]);
    expect(buildCard(round).openHoles).toEqual([{ number: 2, playerIds: ['p2', 'p3'] }]);
  });
});

describe('two phones that disagree', () => {
  const players = named([{}, { userId: 'ben' }]);
  const disputed = (setup, strokes) =>
    scoreHole(play(roundOf(players, setup), PARS, PARS.with(17, 5)), 18, [undefined, strokes], 'ben');

  test('on the deciding hole leave a match provisional', () => {
    const round = finished(disputed({ mode: 'fourball' }, 3));
    expect(said(round)).toEqual(['Ana won 1 up (provisional)', 'Scores differ on hole 18 · Ana v Ben']);
  });

  test('leave it final when the hole is lost either way', () => {
    expect(said(disputed({ mode: 'fourball' }, 6))).toEqual(['Ana won 1 up', 'Ana v Ben']);
  });

  test.each(['stroke', 'stableford', 'skins'])('leave a group’s %s provisional', (game) => {
    expect(said(finished(disputed({ mode: 'group', game }, 3)))[0]).toMatch(/^Ana won, .* \(provisional\)$/);
  });
});

test('a Stableford board shows why 12 points are ahead of 16', () => {
  const round = play(group('stableford', {}, { card: 2 }), over(0, 8), [3, 3, 3, 5, 4]);
  expect(boardRows(buildCard(round)).map((row) => row.figure)).toEqual(['12 pts (−2)', '16 pts (E)']);
  expect(said(round)[0]).toBe('Ben leads, 12 pts (−2)');
});

test('after the last hole of skins there is no next one', () => {
  const halved = play(group('skins', {}, {}), PARS, over(1, 10).concat(PARS.slice(10)));
  expect(said(halved)[1]).toBe('8 skins not won');
  expect(said(scoreHole(halved, 18, [3]))[1]).toBe('Every hole is played');
});
