import { submitProblem } from '@golf-community/rules/handicap/submission';
import { hasStopped } from '@golf-community/rules/round/cardProgress';
import { lineOf, mayScoreFor, onlyMarks } from '@golf-community/rules/round/roundRights';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import useSession from '../../../hooks/Account/useSession';
import useSummaryActions from '../../../hooks/Rounds/useSummaryActions';
import { Button, IconButton, Row } from '../../Common';

/** Someone who came by link keeps score, and then follows the others. */
function MarkersButton({ card, userId }) {
  const navigation = useNavigation();
  const { id: roundId, tournamentId } = card;
  const step = (label, screen, params) => <Button label={label} onPress={() => navigation.navigate(screen, params)} />;
  const isInPlay = card.players.some((player) => mayScoreFor(card, player, userId) && !hasStopped(player));
  if (isInPlay) return step('Keep score', ROUTES.HOLE_ENTRY, { roundId });
  return tournamentId
    ? step('Follow the tournament', ROUTES.TOURNAMENT, { tournamentId })
    : step('See the full card', ROUTES.FULL_CARD, { roundId });
}

/** The round's next step: keep scoring, then submit, then share. */
export default function SummaryButtons({ card }) {
  const navigation = useNavigation();
  const { submit } = useSummaryActions(card);
  const userId = useSession().user.id;
  const line = lineOf(card, userId);
  const open = (screen) => () => navigation.navigate(screen, { roundId: card.id });
  if (onlyMarks(card, userId)) return <MarkersButton card={card} userId={userId} />;

  const isInPlay = line ? !line.finished : card.status === 'in_progress';
  const canSubmit = line && !line.submitted && !submitProblem(line);
  if (!isInPlay && !canSubmit) return <Button icon="export-variant" label="Share" onPress={open(ROUTES.SHARE_ROUND)} />;
  return (
    <Row>
      {isInPlay ? (
        <Button fill label="Keep score" onPress={open(ROUTES.HOLE_ENTRY)} />
      ) : (
        <Button fill label="Submit for handicap" onPress={submit} />
      )}
      <IconButton filled icon="export-variant" label="Share" onPress={open(ROUTES.SHARE_ROUND)} />
    </Row>
  );
}
