import { awardedResult, holePointsGame, playerChoices } from '../holePoints.js';

const AWARDS = { bingo: 'First on the green', bango: 'Nearest once all are on', bongo: 'First in the hole' };

const callFor = (kind, prompt) => ({
  text: (who) => `${who} was ${prompt.toLowerCase()}`,
  offer: (hole) => ({ prompt, choices: playerChoices(kind, hole) }),
});

export default holePointsGame({
  name: 'Bingo bango bongo',
  rule: 'A point each for first on the green, nearest once all are on, and first in the hole.',
  alone: true,
  players: [2, 5],
  isGross: () => true,
  calls: Object.fromEntries(Object.entries(AWARDS).map(([kind, prompt]) => [kind, callFor(kind, prompt)])),
  result: awardedResult(({ sides, callsOn }, number) => {
    const winnerIds = Object.keys(AWARDS).flatMap((kind) => callsOn(number, kind).map((call) => call[kind]));
    return sides.map(([player]) => winnerIds.filter((id) => id === player.id).length);
  }),
});
