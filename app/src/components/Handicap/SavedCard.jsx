import { formatHandicap } from '@golf-community/rules/common/format';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { formatDate } from '../../helpers/Common/calendar.helper';
import { roundsToGo } from '../../helpers/Handicap/handicapText.helper';
import { useHandicap } from '../../hooks/Handicap/useHandicap';
import { useOutbox } from '../../hooks/Scoring/useOutbox';
import { Button, Notice, Row } from '../Common';

/** What became of the last card, shown above the next. */
export default function SavedCard({ roundId, date, gross }) {
  const navigation = useNavigation();
  const { data: record, isFetching } = useHandicap();
  const isQueued = useOutbox().entries.some((entry) => entry.roundId === roundId);

  function outcome() {
    if (isQueued) return 'It is queued, and counts once sent.';
    if (isFetching || !record) return '';
    return record.index === null
      ? `${roundsToGo(record.rounds.length)}.`
      : `Your index is ${formatHandicap(record.index)}.`;
  }

  return (
    <Notice tint="good" message={`Saved your ${gross ?? 'round'} of ${formatDate(date)}. ${outcome()}`}>
      <Row wrap>
        <Button compact kind="secondary" label="My handicap" onPress={() => navigation.popTo(ROUTES.HANDICAP)} />
        <Button
          compact
          kind="quiet"
          label="Open it"
          onPress={() => navigation.navigate(ROUTES.ROUND_SUMMARY, { roundId })}
        />
      </Row>
    </Notice>
  );
}
