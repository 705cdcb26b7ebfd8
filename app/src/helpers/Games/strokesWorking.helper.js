import { formatHandicap, formatStrokes, namedHoles } from '@golf-community/rules/common/format';
import { isRated, isRatedForStrokes } from '@golf-community/rules/courses/tees';
import { playOf } from '@golf-community/rules/games/games';
import { givesStrokes, strokesIn } from '@golf-community/rules/games/setup';
import { indexPlayedOff } from '@golf-community/rules/handicap/handicap';
import { STANDARD_SLOPE, unroundedCourseHandicap } from '@golf-community/rules/handicap/strokes';

const exactly = (handicap) => formatHandicap(handicap, 2);

function courseHandicapSum({ tee }, index, holeCount) {
  if (index == null) return 'Plays off scratch without an index';
  const start = holeCount === 9 ? 'Half the index' : 'Index';
  if (!isRated(tee)) return `${start}, as this tee has no rating`;
  if (!isRatedForStrokes(tee)) return `${start}, as this tee had no rating when play started`;
  return `${start} × slope ${tee.slope} ÷ ${STANDARD_SLOPE} + rating ${tee.courseRating} − par ${tee.par}`;
}

function whereStrokesFall({ tee, playingHandicap }) {
  if (playingHandicap === 0) return 'None on any hole';
  if (tee.holes[0].received === null) return 'Off the total, as this tee has no stroke indexes';
  const most = Math.max(...tee.holes.map((hole) => Math.abs(hole.received)));
  const numbers = tee.holes.filter((hole) => Math.abs(hole.received) === most).map((hole) => hole.number);
  const isEverywhere = numbers.length === tee.holes.length;
  const holes = isEverywhere ? 'every hole' : namedHoles(numbers);
  const elsewhere = most > 1 && !isEverywhere ? `, and ${most - 1} on the rest` : '';
  return `${playingHandicap < 0 ? 'Gives back' : 'Gets'} ${most} on ${holes}${elsewhere}`;
}

function allowanceStep(card) {
  const { oneBall, handicapRule } = playOf(card);
  if (!oneBall) return { title: `At ${card.allowance}% allowance` };
  return {
    title: 'The side’s handicap',
    subtitle: handicapRule + (card.allowance < 100 ? `, at ${card.allowance}%` : ''),
  };
}

/** The steps from a player's index to their strokes, each `{ title, subtitle, value }`. */
export function strokesWorking(card, player) {
  const holeCount = card.order.length;
  const index = indexPlayedOff(player);
  const strokes = strokesIn(card.games[0], card.players);
  const strokesOf = ({ id }) => strokes[card.players.findIndex((line) => line.id === id)];
  const { allowed, lowest, unrounded } = strokesOf(player);

  const steps = [
    { title: 'Handicap index', value: formatHandicap(index) },
    {
      title: 'Course handicap',
      subtitle: courseHandicapSum(player, index, holeCount),
      value: exactly(unroundedCourseHandicap(index, player.tee, holeCount)),
    },
  ];
  if (!givesStrokes(card.games[0]))
    return [...steps, { title: 'Strokes', subtitle: 'This game is played gross', value: '0' }];
  steps.push({ ...allowanceStep(card), value: exactly(allowed) });
  if (lowest) {
    const pars = lowest.tee.par === player.tee.par ? '' : `, with par ${player.tee.par} against ${lowest.tee.par}`;
    steps.push({
      title: 'Off the lowest',
      subtitle:
        lowest === player
          ? 'The others play off this player'
          : `${lowest.name}’s ${exactly(strokesOf(lowest).allowed)}${pars}`,
      value: exactly(unrounded),
    });
  }
  return [
    ...steps,
    { title: 'Strokes', subtitle: whereStrokesFall(player), value: formatStrokes(player.playingHandicap) },
  ];
}
