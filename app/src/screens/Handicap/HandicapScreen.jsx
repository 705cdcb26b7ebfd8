import { useNavigation } from '@react-navigation/native';
import { Button, ListRow, Notice, Page, QueryState, RowGroup } from '../../components/Common';
import IndexChoice from '../../components/Handicap/IndexChoice';
import IndexHero from '../../components/Handicap/IndexHero';
import IndexTrend from '../../components/Handicap/IndexTrend';
import OldCards from '../../components/Handicap/OldCards';
import RecordRounds from '../../components/Handicap/RecordRounds';
import UnsentNotice from '../../components/Scoring/UnsentNotice';
import { ROUTES } from '../../constants/routes.constants';
import { counted } from '../../helpers/Common/wording.helper';
import { INDEX_NAMES } from '../../helpers/Handicap/handicapText.helper';
import { playingIndexOf } from '../../helpers/Handicap/playingIndex.helper';
import useSession from '../../hooks/Account/useSession';
import { useHandicap } from '../../hooks/Handicap/useHandicap';
import { useOutbox } from '../../hooks/Scoring/useOutbox';

function QueuedSubmits() {
  const queued = useOutbox().waiting.filter((entry) => entry.type === 'submit').length;
  if (queued === 0) return null;
  return (
    <Notice
      icon="cloud-upload-outline"
      message={`${counted(queued, 'round')} queued on this phone. Your index updates once sent.`}
    />
  );
}

function Record({ record }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const figures = { club: user.clubIndex ?? null, app: record.index, whs: record.whs.index };
  const inUse = [user.chosenIndex, ...Object.keys(figures)].find((source) => figures[source] != null);
  const followsWhs = inUse === 'whs' || record.index === null;
  const trend = followsWhs ? record.whs.trend : record.trend;

  return (
    <>
      <IndexHero record={record} inUse={inUse} />
      <IndexChoice record={record} figures={figures} inUse={playingIndexOf(user) === null ? null : inUse} />
      {trend.length > 0 && <IndexTrend name={INDEX_NAMES[followsWhs ? 'whs' : 'app']} trend={trend} />}
      <RowGroup>
        {record.index !== null && (
          <ListRow
            icon="target"
            title="What do I need today?"
            subtitle="The score that lowers your app index"
            onPress={() => navigation.navigate(ROUTES.TARGET_SCORE)}
          />
        )}
        <ListRow
          icon="chart-line"
          title="Progress"
          subtitle="Stats, bests and achievements"
          onPress={() => navigation.navigate(ROUTES.PROGRESS)}
        />
      </RowGroup>
      <RecordRounds record={record} inUse={inUse} />
      <OldCards />
    </>
  );
}

export default function HandicapScreen({ navigation }) {
  const handicap = useHandicap();
  return (
    <Page
      title="Handicap"
      refresh={handicap}
      footer={<Button icon="plus" label="Add a past round" onPress={() => navigation.navigate(ROUTES.PAST_ROUND)} />}
    >
      <UnsentNotice />
      <QueuedSubmits />
      <QueryState query={handicap}>{(record) => <Record record={record} />}</QueryState>
    </Page>
  );
}
