import { pendingDrafts } from '../helpers/draft.helper';
import { usePencilled } from './usePencil';

/** Scores tapped and not yet saved: `here`, at `place`, and `elsewhere` in the round. */
export default function useDrafts(card, place) {
  return pendingDrafts(card, usePencilled(card.id, 'drafts') ?? [], place);
}
