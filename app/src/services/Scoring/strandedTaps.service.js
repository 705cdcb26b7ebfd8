import { takesPart } from '@golf-community/rules/round/roundRights';
import { showToast } from '../../helpers/Common/toast.helper';
import { isPending, playerOf, writeOf } from '../../helpers/Scoring/draft.helper';

/**
 * Runs before a flight's `card` gives way to the server's `round`, which is null if the flight has gone. Taps for a
 * player from whom the marker is being parted would have no Save button left, so they are saved now, to the old
 * flight. The server takes them to where that player is. So it is for a line that is merged into another.
 */
export async function saveStrandedTaps({ keeper, scoringState, userId }, card, round) {
  await scoringState.loading;
  const drafts = () => scoringState.notes.get()[card.id]?.drafts ?? [];
  const stays = ({ playerId }) => round && takesPart(round, userId) && playerOf(round, playerId);
  const isMerged = ({ playerId }) => round?.players.some((line) => line.formerIds?.includes(playerId));
  const isParted = (draft) => (card.tournamentId ? !stays(draft) : isMerged(draft));
  const stranded = drafts().filter((draft) => isParted(draft) && !draft.isUndone && isPending(draft, card));
  if (stranded.length === 0) return;

  const save = (draft) => keeper.act(card.id, { type: 'score', number: draft.number, scores: [writeOf(draft, card)] });
  const refusal = (await Promise.allSettled(stranded.map(save))).find(({ reason }) => reason)?.reason;
  await scoringState.write(card.id, { drafts: drafts().filter((draft) => !stranded.includes(draft)) });
  showToast(
    `The ${card.tournamentId ? 'flight' : 'card'} has changed. ${refusal ? `A score was not saved: ${refusal.message}` : 'What you had tapped is saved.'}`,
  );
}
