import { holeOn, scoreOn } from '../../round/cardProgress.js';
import { awardedResult, holePointsGame, playerChoices } from '../holePoints.js';
import { clashesAmong } from '../sides.js';
import { PER_POINT } from '../stakes.js';

function dotsFor(player, { callsOn }, number) {
  const score = scoreOn(player, number);
  if (score?.strokes == null || score.strokes > score.par) return 0;
  const has = (kind) => callsOn(number, kind).some((call) => call[kind] === player.id);
  return Math.min(2, score.par - score.strokes) + Number(has('sandy')) + Number(score.par === 3 && has('greenie'));
}

const awarded = awardedResult((contest, number) => contest.sides.map(([player]) => dotsFor(player, contest, number)));

export default holePointsGame({
  name: 'Dots',
  rule: 'A dot for a birdie, for par from a bunker, and for par from nearest the pin on a par 3.',
  unit: 'dot',
  heading: 'Dots',
  alone: true,
  players: [2],
  isGross: () => true,
  calls: {
    greenie: {
      text: (who) => `${who} was nearest the pin`,
      offer: (hole) =>
        hole.here.some((player) => holeOn(player, hole.number).par === 3) && {
          prompt: 'Greenie: nearest the pin, then par',
          choices: playerChoices('greenie', hole),
        },
    },
    sandy: {
      each: true,
      text: (who) => `${who} was in a bunker`,
      offer: (hole) => ({ prompt: 'Sandy: par from a bunker', several: true, choices: playerChoices('sandy', hole) }),
    },
  },
  stakes: () => ({ ...PER_POINT, label: 'Stake a dot', rule: 'Everyone else pays it for each dot.' }),
  result: (contest) => ({ ...awarded(contest), disputedHoles: clashesAmong(contest.players, contest.order) }),
});
