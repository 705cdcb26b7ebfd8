import { standingSummary } from '../../helpers/Games/standing.helper';
import usePreference from '../Common/usePreference';

/** A game's `summary`. Gross or net is chosen once for a round, so that every screen names the leader of its board. */
export default function useStanding(card) {
  const [netRoundId, setNetRoundId] = usePreference('netRound', null);
  if (card.mode === 'group' && card.players.some((player) => player.strokesOnly)) {
    // A watcher who lacks someone's handicap cannot rank the field on nets or points.
    return { summary: card.game === 'stableford' ? null : standingSummary(card), net: false };
  }
  const net = netRoundId === card.id;
  return { summary: standingSummary(card, { net }), net, setNet: (isNet) => setNetRoundId(isNet ? card.id : null) };
}
