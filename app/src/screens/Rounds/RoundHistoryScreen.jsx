import { Empty, IconButton, PagedList } from '../../components/Common';
import RoundPage from '../../components/Play/RoundPage';
import HistoryCard from '../../components/Rounds/HistoryCard';
import useRoundHistory from '../../hooks/useRoundHistory';

export default function RoundHistoryScreen({ navigation }) {
  return (
    <RoundPage
      title="Your rounds"
      scroll={false}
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
    </RoundPage>
  );
}
