import { formatHandicap } from '@golf-community/rules/common/format';
import { Empty, ListRow, Page, PagedList, Panel } from '../../components/Common';
import { formatClock, formatDay } from '../../helpers/Common/calendar.helper';
import { strokesEntered } from '../../helpers/Scoring/cardText.helper';
import { useCorrections } from '../../hooks/Tournaments/useTournaments';

function changeText({ name, number, from, to }) {
  const change = (text) => `${text(from)} → ${text(to)}`;
  if (number) return { title: `${name}, hole ${number}`, value: change(strokesEntered) };
  if (from.index === to.index) return { title: `${name}, tee`, value: change(({ tee }) => tee) };
  const title = `${name}, handicap${from.tee === to.tee ? '' : ` and tee (now ${to.tee})`}`;
  return { title, value: change(({ index }) => (index === null ? 'None' : formatHandicap(index))) };
}

const correctionRow = ({ author, createdAt, ...change }) => (
  <Panel flush>
    <ListRow
      {...changeText(change)}
      subtitle={`${author ?? 'A deleted account'}, ${formatDay(createdAt)} at ${formatClock(createdAt)}`}
    />
  </Panel>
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
            message="Every score, handicap or tee that is changed in play is listed here."
          />
        }
      />
    </Page>
  );
}
