import { hasReached, hasStopped, holeInPlay, isHolePlayed } from '@golf-community/rules/round/cardProgress';
import { lineOf } from '@golf-community/rules/round/roundRights';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { finishLabel } from '../../../helpers/Scoring/cardText.helper';
import { isAt, isPending, playerOf } from '../../../helpers/Scoring/draft.helper';
import useSession from '../../../hooks/Account/useSession';
import useFinishCard from '../../../hooks/Scoring/useFinishCard';
import useHole from '../../../hooks/Scoring/useHole';
import { useDrafts } from '../../../hooks/Scoring/useScoringState';
import { Button, IconButton } from '../../Common';

/** The one dark button says what comes next: save, go on to the hole in play, or finish. */
function useNextStep(entry, hasDrafts) {
  const { card, place } = useHole();
  const navigation = useNavigation();
  const finish = useFinishCard(entry);
  const userId = useSession().user.id;
  const { number, players } = place;
  const isFinished = lineOf(place, userId)?.finished ?? players.every(hasStopped);
  const toSummary = () => navigation.popTo(ROUTES.ROUND_SUMMARY, { roundId: card.id });
  const label = `Save hole ${number}`;

  /** A correction to a finished card goes back to its summary. Playing on does not. */
  async function save() {
    const isNewGround = ({ playerId }) => !hasReached(card.order, playerOf(card, playerId), number);
    const isDone = isFinished && !(place.next && entry.drafts().here.some(isNewGround));
    if ((await entry.save()) && isDone) toSummary();
  }

  if (hasDrafts) return { label, onPress: save };
  if (isFinished) return { label: 'Round summary', onPress: toSummary };
  const goTo = (to) => ({ label: `Go to hole ${to}`, onPress: () => entry.moveTo({ number: to }) });
  const finishing = { label: finishLabel(card), onPress: finish };
  if (players.every(hasStopped)) return finishing;
  if (!isHolePlayed(card, players, number, userId)) {
    const isConceded = card.games[0].holes.some((hole) => hole.number === number && hole.conceded);
    if (!isConceded) return { label, disabled: true };
    return place.next ? goTo(place.next) : finishing;
  }
  const inPlay = holeInPlay(card, players, userId);
  return number === inPlay ? finishing : goTo(inPlay);
}

export default function HoleActions({ entry }) {
  const { card, place, lastSave } = useHole();
  const hasDrafts = useDrafts((drafts) => drafts.some((draft) => isAt(draft, card, place) && isPending(draft, card)));
  const undoes = hasDrafts ? `changes to hole ${place.number}` : lastSave && `saving hole ${lastSave.number}`;
  const nextStep = useNextStep(entry, hasDrafts);
  return (
    <>
      <IconButton
        filled
        icon="undo-variant"
        label={undoes ? `Undo ${undoes}` : 'Undo'}
        disabled={!undoes}
        onPress={entry.undo}
      />
      <Button fill {...nextStep} />
    </>
  );
}
