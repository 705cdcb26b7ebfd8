import { formatToPar } from '@golf-community/rules/common/format';
import { pastScoreGap } from '@golf-community/rules/handicap/pastScores';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { dayKey, formatDay } from '../../helpers/Common/calendar.helper';
import { counted, dotted } from '../../helpers/Common/wording.helper';
import { isLongOver } from '../../helpers/Rounds/roundHistory.helper';
import { formatOf } from '../../helpers/Rounds/roundText.helper';
import { Badge, Panel, Row, Stack, Text } from '../Common';
import RoundResult from './RoundResult';
import RowTotal from './RowTotal';

const STATUS_BADGES = {
  upcoming: { label: 'Upcoming', tint: 'accent' },
  in_progress: { label: 'In play', tint: 'accent' },
  unfinished: { label: 'Not finished' },
  completed: { label: 'Finished' },
  submitted: { label: 'Submitted', tint: 'good', icon: 'check' },
};

const UNSENT_BADGE = { label: 'Not sent yet', tint: 'warning', icon: 'cloud-upload-outline' };

const GAP_BADGES = {
  unrated: { label: 'Needs a rating', tint: 'warning' },
  no_total: { label: 'No total', tint: 'warning' },
  not_for_handicap: { label: 'Not for handicap' },
};

function stageOf(round) {
  if (round.status !== 'in_progress') return round.status;
  if (dayKey(round.startedAt) > dayKey()) return 'upcoming';
  return isLongOver(round) ? 'unfinished' : 'in_progress';
}

function RowPanel({ courseName, facts, badges, onPress, children }) {
  return (
    <Panel onPress={onPress}>
      <Row gap="md">
        <Stack gap="xs" fill>
          <Text variant="strong" numberOfLines={2}>
            {courseName}
          </Text>
          <Text variant="small" tone="third">
            {dotted(facts)}
          </Text>
          <Row wrap>
            {badges.filter(Boolean).map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        </Stack>
        {children}
      </Row>
    </Panel>
  );
}

function PastScorePanel({ score }) {
  const navigation = useNavigation();
  const { id, courseName, date, holes, gross, par } = score;
  return (
    <RowPanel
      courseName={courseName}
      facts={[formatDay(date), holes < 18 && counted(holes, 'hole')]}
      badges={[{ label: 'Past score' }, GAP_BADGES[pastScoreGap(score)]]}
      onPress={() => navigation.navigate(ROUTES.PAST_SCORE, { scoreId: id })}
    >
      {gross !== null && <RowTotal figure={gross} note={par && formatToPar(gross - par)} />}
    </RowPanel>
  );
}

/** A row of the golfer's history: a round, or one that has only its `pastScore`. */
export default function HistoryPanel({ round }) {
  const navigation = useNavigation();
  if (round.pastScore) return <PastScorePanel score={round.pastScore} />;
  const thru = round.result?.thru;
  return (
    <RowPanel
      courseName={round.courseName}
      facts={[formatDay(round.startedAt), formatOf(round), thru < 18 && counted(thru, 'hole')]}
      badges={[STATUS_BADGES[stageOf(round)], round.isUnsent && UNSENT_BADGE]}
      onPress={() => navigation.navigate(ROUTES.ROUND_SUMMARY, { roundId: round.id })}
    >
      {thru > 0 && <RoundResult {...round} />}
    </RowPanel>
  );
}
