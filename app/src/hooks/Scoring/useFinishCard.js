import { hasHolesLeft, hasStopped, unscoredHoles } from '@golf-community/rules/round/cardProgress';
import { isOutOfEvent } from '@golf-community/rules/round/roundRights';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { showToast } from '../../helpers/Common/toast.helper';
import { namesText } from '../../helpers/Common/wording.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import { haptics } from '../../helpers/Device/touch.helper';
import { holesText, shortName } from '../../helpers/Scoring/cardText.helper';
import { playerOf } from '../../helpers/Scoring/draft.helper';
import useSession from '../Account/useSession';
import useHole from './useHole';
import { useRoundAction } from './useKeptRounds';
import useScorekeeper from './useScorekeeper';

const EVERYONE = 'Everyone';

/** `{ justMe }` once the golfer is sure, or null to keep playing. */
async function askToFinish(card, players, userId) {
  if (isOutOfEvent(card, userId)) {
    const question = { title: 'Finish your card?', message: 'The rest of your flight plays on.' };
    return (await confirm({ ...question, confirmLabel: 'Finish my card' })) ? { justMe: true } : null;
  }
  const playing = players.filter((player) => !hasStopped(player));
  const missing = unscoredHoles(card, playing);
  if (missing.length === 0) return { justMe: false };

  const others = playing.filter((player) => player.userId && player.userId !== userId && hasHolesLeft(card, player));
  const names = others.map((player) => shortName(player, card));
  const stillOut =
    others.length > 0 && `${namesText(names)} ${others.length === 1 ? 'has' : 'have'} holes left to play.`;
  const mayGoAlone = Boolean(stillOut) && players.some((player) => player.userId === userId);
  const answer = await confirm({
    message: `${stillOut || `A score is missing on ${holesText(missing)}.`} You can still add scores from the full card.`,
    cancelLabel: 'Keep playing',
    ...(mayGoAlone
      ? { title: 'Who is finishing?', confirmLabel: 'Just me', otherLabel: EVERYONE }
      : { title: 'Finish with scores missing?', confirmLabel: 'Finish' }),
  });
  return answer ? { justMe: mayGoAlone && answer !== EVERYONE } : null;
}

/** Finishes the card in view, or the golfer's own line, and opens the summary. A group's other cards play on. */
export default function useFinishCard(entry) {
  const { card, place } = useHole();
  const keeper = useScorekeeper();
  const attempt = useRoundAction(card.id);
  const navigation = useNavigation();
  const userId = useSession().user.id;

  return async function finish() {
    const { here, elsewhere } = entry.drafts();
    if (here.some((draft) => !draft.isUndone) && !(await entry.save())) return;
    const unsaved = elsewhere.find((draft) => playerOf(card, draft.playerId).card === place.cardNumber);
    if (unsaved) {
      showToast(`Save or undo hole ${unsaved.number} first.`);
      return navigation.setParams({ number: unsaved.number });
    }
    const latest = keeper.cardOf(card.id);
    const players = latest.players.filter((player) => player.card === place.cardNumber);
    const whose = await askToFinish(latest, players, userId);
    const action = { type: 'finish', card: card.mode === 'group' ? place.cardNumber : undefined };
    if (!whose || !(await attempt({ ...action, ...whose }))) return;
    haptics.succeed();
    navigation.popTo(ROUTES.ROUND_SUMMARY, { roundId: card.id });
  };
}
