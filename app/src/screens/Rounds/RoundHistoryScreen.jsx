import { Empty, IconButton, Page, PagedList } from '../../components/Common';
import HistoryCard from '../../components/Rounds/HistoryCard';
import useOfflineNote from '../../hooks/useOfflineNote';
import useRoundHistory from '../../hooks/useRoundHistory';

export default function RoundHistoryScreen({ navigation }) {
  return (
    <Page
      title="Your rounds"
      scroll={false}
      offlineNote={useOfflineNote()}
      action={<IconButton icon="plus" label="Add a past round" onPress={() => navigation.navigate('PastRound')} />}
    >
      <PagedList
        query={useRoundHistory()}
        renderItem={(round) => <HistoryCard round={round} />}
        whenEmpty={
          <Empty
            title="Start your first round"
            message="Every card that you keep, or are put on, is listed here."
            action={{ label: 'New round', onPress: () => navigation.navigate('NewRound') }}
          />
        }
      />
    </Page>
  );
}
