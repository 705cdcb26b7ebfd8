import { GAMES } from '@golf-community/rules/games/games';
import { isHeadToHead, standingSummary } from '../../helpers/Games/standing.helper';
import usePreference from '../Common/usePreference';

/**
 * A result's `summary`, and `setNet` where it has both boards. Gross or net is chosen once for a round, so that every
 * screen names the leader of its board. A watcher who lacks someone's handicap has only the gross one.
 */
export default function useStanding(card, result = card.games[0]) {
  const [netRoundId, setNetRoundId] = usePreference('netRound', null);
  const hasNetBoard =
    GAMES[result.game].grossAndNet && !isHeadToHead(result) && !card.players.some((player) => player.strokesOnly);
  // The headline of a game for a stake must name whoever is paid.
  const net = Boolean(hasNetBoard && (result.stake ? result.options.netPot : netRoundId === card.id));
  const setNet = hasNetBoard && !result.stake ? (isNet) => setNetRoundId(isNet ? card.id : null) : undefined;
  return { summary: standingSummary(card, { result, net }), net, setNet };
}
