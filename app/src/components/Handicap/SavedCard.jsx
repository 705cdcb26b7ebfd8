import { formatHandicap } from '@golf-community/rules/common/format';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { formatDate } from '../../helpers/Common/calendar.helper';
import { holesToGo, roundsToGo } from '../../helpers/Handicap/handicapText.helper';
import { useHandicap } from '../../hooks/Handicap/useHandicap';
import { useOutbox } from '../../hooks/Scoring/useOutbox';
import { Button, Notice, Row } from '../Common';

/** What became of the last card or total, shown above the next. It counts `towards` the index, whs or progress. */
export default function SavedCard({ roundId, date, gross, towards }) {
  const navigation = useNavigation();
  const { data: record, isFetching } = useHandicap();
  const isQueued = useOutbox().entries.some((entry) => roundId && entry.roundId === roundId);

  function outcome() {
    if (isQueued) return 'It is queued, and counts once sent.';
    if (towards === 'progress') return 'With no rating, it counts for Progress alone.';
    if (isFetching || !record) return '';
    if (towards === 'whs') {
      const { index } = record.whs;
      return index === null
        ? `${holesToGo(record.whs)} for a WHS estimate.`
        : `Your WHS estimate is ${formatHandicap(index)}.`;
    }
    return record.index === null
      ? `${roundsToGo(record.rounds.length)}.`
      : `Your index is ${formatHandicap(record.index)}.`;
  }

  return (
    <Notice tint="good" message={`Saved your ${gross ?? 'round'} of ${formatDate(date)}. ${outcome()}`}>
      <Row wrap>
        <Button compact kind="secondary" label="My handicap" onPress={() => navigation.popTo(ROUTES.HANDICAP)} />
        {roundId && (
          <Button
            compact
            kind="quiet"
            label="Open it"
            onPress={() => navigation.navigate(ROUTES.ROUND_SUMMARY, { roundId })}
          />
        )}
      </Row>
    </Notice>
  );
}
