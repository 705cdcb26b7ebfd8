import { submitProblem } from '@golf-community/rules/handicap/submission';
import { lineOf } from '@golf-community/rules/round/roundRights';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import useSession from '../../../hooks/Account/useSession';
import useSummaryActions from '../../../hooks/Rounds/useSummaryActions';
import { Button, IconButton, Row } from '../../Common';

/** The round's next step: keep scoring, then submit, then share. */
export default function SummaryButtons({ card }) {
  const navigation = useNavigation();
  const { submit } = useSummaryActions(card);
  const line = lineOf(card, useSession().user.id);
  const open = (screen) => () => navigation.navigate(screen, { roundId: card.id });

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
