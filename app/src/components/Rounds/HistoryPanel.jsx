import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { dayKey, formatDay } from '../../helpers/Common/calendar.helper';
import { counted, dotted } from '../../helpers/Common/wording.helper';
import { isLongOver } from '../../helpers/Rounds/roundHistory.helper';
import { formatOf } from '../../helpers/Rounds/roundText.helper';
import { Badge, Panel, Row, Stack, Text } from '../Common';
import RoundResult from './RoundResult';

const STATUS_BADGES = {
  upcoming: { label: 'Upcoming', tint: 'accent' },
  in_progress: { label: 'In play', tint: 'accent' },
  unfinished: { label: 'Not finished' },
  completed: { label: 'Finished' },
  submitted: { label: 'Submitted', tint: 'good', icon: 'check' },
};

function stageOf(round) {
  if (round.status !== 'in_progress') return round.status;
  if (dayKey(round.startedAt) > dayKey()) return 'upcoming';
  return isLongOver(round) ? 'unfinished' : 'in_progress';
}

export default function HistoryPanel({ round }) {
  const navigation = useNavigation();
  const thru = round.result?.thru;
  return (
    <Panel onPress={() => navigation.navigate(ROUTES.ROUND_SUMMARY, { roundId: round.id })}>
      <Row gap="md">
        <Stack gap="xs" fill>
          <Text variant="strong" numberOfLines={2}>
            {round.courseName}
          </Text>
          <Text variant="small" tone="third">
            {dotted([formatDay(round.startedAt), formatOf(round), thru < 18 && counted(thru, 'hole')])}
          </Text>
          <Row wrap>
            <Badge {...STATUS_BADGES[stageOf(round)]} />
            {round.isUnsent ? <Badge label="Not sent yet" tint="warning" icon="cloud-upload-outline" /> : null}
          </Row>
        </Stack>
        {thru > 0 && <RoundResult {...round} />}
      </Row>
    </Panel>
  );
}
