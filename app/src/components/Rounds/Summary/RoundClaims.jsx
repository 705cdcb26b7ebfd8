import { belongsTo, markerOf } from '@golf-community/rules/round/roundRights';
import { guestLinesOf, sharedRound } from '../../../helpers/Account/pass.helper';
import { useHeldPasses } from '../../../hooks/Account/usePasses';
import useSession from '../../../hooks/Account/useSession';
import ClaimPanel from '../../Account/Passes/ClaimPanel';
import ClaimRequests from '../../Account/Passes/ClaimRequests';

/** Asks the owner about claims for guests' lines, and offers those lines to someone who came by link. */
export default function RoundClaims({ card }) {
  const userId = useSession().user.id;
  const isWatchedByLink = useHeldPasses().some((pass) => pass.subjectId === card.id);
  const [shared, lines] = [sharedRound(card), guestLinesOf(card.players)];
  const marker = markerOf(card, userId);

  if (belongsTo(card, userId)) {
    const isAsked = card.ownerId === userId && !card.tournamentId && lines.length > 0;
    return isAsked && <ClaimRequests shared={shared} lines={lines} />;
  }
  if (!marker && !isWatchedByLink) return null;
  const [own] = guestLinesOf(card.players.filter(({ id }) => id === marker?.playerId));
  return <ClaimPanel {...{ shared, lines, own }} />;
}
