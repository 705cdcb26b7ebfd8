import { unscoredHoles } from '@golf-community/rules/cardProgress';
import { useNavigation } from '@react-navigation/native';
import { holesText } from '../helpers/cardText.helper';
import { confirm } from '../helpers/confirm.helper';
import { playerOf } from '../helpers/draft.helper';
import { showToast } from '../helpers/toast.helper';
import { haptics } from '../helpers/touch.helper';
import useHole from './useHole';
import useRoundAction from './useRoundAction';
import useScorekeeper from './useScorekeeper';

/** Finishes the card in view and opens the summary. In a group round the other cards play on. */
export default function useFinishCard(entry) {
  const { card, place } = useHole();
  const keeper = useScorekeeper();
  const attempt = useRoundAction(card.id);
  const navigation = useNavigation();

  function isSure() {
    const latest = keeper.cardOf(card.id);
    const players = place.players.map((player) => playerOf(latest, player.id));
    const missing = unscoredHoles(latest, players);
    if (missing.length === 0) return true;
    return confirm({
      title: 'Finish with scores missing?',
      message: `A score is missing on ${holesText(missing)}. You can still add scores from the full card.`,
      confirmLabel: 'Finish',
      cancelLabel: 'Keep playing',
    });
  }

  return async function finish() {
    const { here, elsewhere } = entry.drafts();
    if (here.length > 0 && !(await entry.save())) return;
    const unsaved = elsewhere.find((draft) => playerOf(card, draft.playerId).card === place.cardNumber);
    if (unsaved) {
      showToast(`Save or undo hole ${unsaved.number} first.`);
      return navigation.setParams({ number: unsaved.number });
    }
    const action = { type: 'finish', card: card.mode === 'group' ? place.cardNumber : undefined };
    if (!(await isSure()) || !(await attempt(action))) return;
    haptics.succeed();
    navigation.popTo('RoundSummary', { roundId: card.id });
  };
}
