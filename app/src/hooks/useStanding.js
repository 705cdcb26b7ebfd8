import { standingSummary } from '../helpers/standing.helper';
import usePreference from './usePreference';

/** A game's `summary`. Gross or net is chosen once for a round, so that every screen names the leader of its board. */
export default function useStanding(card) {
  const [netRoundId, setNetRoundId] = usePreference('netRound', null);
  const net = netRoundId === card.id;
  return { summary: standingSummary(card, { net }), net, setNet: (isNet) => setNetRoundId(isNet ? card.id : null) };
}
