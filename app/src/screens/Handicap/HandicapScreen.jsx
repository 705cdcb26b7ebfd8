import { Button, ListRow, Page, QueryState, RowGroup } from '../../components/Common';
import IndexHero from '../../components/Handicap/IndexHero';
import IndexTrend from '../../components/Handicap/IndexTrend';
import OldCards from '../../components/Handicap/OldCards';
import QueuedSubmits from '../../components/Handicap/QueuedSubmits';
import RecordRounds from '../../components/Handicap/RecordRounds';
import UnofficialNote from '../../components/Handicap/UnofficialNote';
import UnsentNotice from '../../components/Scoring/UnsentNotice';
import useHandicap from '../../hooks/Handicap/useHandicap';

export default function HandicapScreen({ navigation }) {
  const handicap = useHandicap();
  const open = (route) => () => navigation.navigate(route);

  return (
    <Page
      title="Handicap"
      refresh={handicap}
      footer={<Button icon="plus" label="Add a past round" onPress={open('PastRound')} />}
    >
      <UnsentNotice />
      <QueuedSubmits />
      <QueryState query={handicap}>
        {(record) => (
          <>
            <IndexHero record={record} />
            {record.index !== null && <IndexTrend trend={record.trend} />}
            <RowGroup>
              {record.index !== null && (
                <ListRow
                  icon="target"
                  title="What do I need today?"
                  subtitle="The score that lowers your index"
                  onPress={open('TargetScore')}
                />
              )}
              <ListRow
                icon="chart-line"
                title="Progress"
                subtitle="Stats, bests and achievements"
                onPress={open('Progress')}
              />
            </RowGroup>
            <UnofficialNote record={record} />
            {record.rounds.length > 0 && <RecordRounds rounds={record.rounds} />}
            <OldCards />
          </>
        )}
      </QueryState>
    </Page>
  );
}
