import { Card, Empty, ListRow, Page, PagedList } from '../../components/Common';
import { formatClock, formatDay } from '../../helpers/calendar.helper';
import { strokesEntered } from '../../helpers/cardText.helper';
import useCorrections from '../../hooks/useCorrections';

const correctionRow = ({ name, number, from, to, author, createdAt }) => (
  <Card flush>
    <ListRow
      title={`${name}, hole ${number}`}
      subtitle={`${author ?? 'A deleted account'}, ${formatDay(createdAt)} at ${formatClock(createdAt)}`}
      value={`${strokesEntered(from)} → ${strokesEntered(to)}`}
    />
  </Card>
);

export default function CorrectionsScreen({ route }) {
  const corrections = useCorrections(route.params.tournamentId);
  return (
    <Page title="Corrections" scroll={false}>
      <PagedList
        query={corrections}
        renderItem={correctionRow}
        whenEmpty={
          <Empty
            icon="history"
            title="No corrections"
            message="Every score that a player, a marker or the organiser changes is listed here."
          />
        }
      />
    </Page>
  );
}
