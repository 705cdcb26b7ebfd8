import { formatHandicap } from '../common/format.js';
import { scoringRecord } from './handicap.js';
import { isFullLengthRound, whereAndWhen } from './progress.js';

const onAHole = (isEarned) => (line) => {
  const at = line.strokes.findIndex((strokes, i) => strokes && line.pars[i] && isEarned(strokes, line.pars[i]));
  return at >= 0 && `A ${line.strokes[at]} on hole ${line.numbers[at]}, par ${line.pars[at]}`;
};

const breaking = (barrier) => ({
  key: `broke-${barrier}`,
  title: `Broke ${barrier}`,
  goal: `Break ${barrier}`,
  detailIn: (line) => isFullLengthRound(line) && line.gross < barrier && `Round in ${line.gross}`,
});

/** Each is earned once, by the first line for which `detailIn` has something to say. */
export const MILESTONES = [
  {
    key: 'first-birdie',
    title: 'First birdie',
    goal: 'Make a birdie',
    detailIn: onAHole((strokes, par) => strokes === par - 1),
  },
  breaking(100),
  breaking(90),
  breaking(80),
  {
    key: 'first-eagle',
    title: 'First eagle',
    goal: 'Make an eagle',
    detailIn: onAHole((strokes, par) => strokes <= par - 2),
  },
  { key: 'first-ace', title: 'Hole in one', goal: 'Make a hole in one', detailIn: onAHole((strokes) => strokes === 1) },
];

/** A golfer's first index is not a new low. The key names the round, so that a later low is another achievement. */
function newLowIndex(rounds) {
  const [first, ...later] = rounds.filter((round) => round.indexAfter !== null);
  const low = later.reduce((lowest, round) => (round.indexAfter < lowest.indexAfter ? round : lowest), first);
  if (low === first) return [];
  const detail = `Down to ${formatHandicap(low.indexAfter)}`;
  return [{ key: `low-index-${low.roundId}`, title: 'New low index', detail, ...whereAndWhen(low) }];
}

/** From finished lines, oldest first, each `{ key, title, detail, roundId, courseName, playedAt }`, newest first. */
export function achievementsFrom(lines) {
  const milestones = MILESTONES.flatMap(({ key, title, detailIn }) => {
    const line = lines.find(detailIn);
    return line ? [{ key, title, detail: detailIn(line), ...whereAndWhen(line) }] : [];
  });
  const { rounds } = scoringRecord(lines.filter((line) => line.submitted));
  return [...milestones, ...newLowIndex(rounds)].sort((a, b) => b.playedAt - a.playedAt);
}
