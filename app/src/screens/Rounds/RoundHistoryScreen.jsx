import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Empty, IconButton, PagedList, Segments } from '../../components/Common';
import FriendsRoundRow from '../../components/Rounds/FriendsRoundRow';
import HistoryPanel from '../../components/Rounds/HistoryPanel';
import RoundPage from '../../components/Scoring/RoundPage';
import { ROUTES } from '../../constants/routes.constants';
import { useWithPastScores } from '../../hooks/Handicap/usePastScores';
import { useCircleRounds, useRoundHistory } from '../../hooks/Rounds/useRounds';

const WHOSE = [
  { value: 'own', label: 'Yours' },
  { value: 'friends', label: 'Friends’' },
];

function OwnRounds() {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useWithPastScores(useRoundHistory())}
      renderItem={(round) => <HistoryPanel round={round} />}
      whenEmpty={
        <Empty
          title="Start your first round"
          message="Every card that you keep, or are put on, is listed here."
          action={{ label: 'New round', onPress: () => navigation.navigate(ROUTES.NEW_ROUND) }}
        />
      }
    />
  );
}

function FriendsRounds() {
  const navigation = useNavigation();
  return (
    <PagedList
      flush
      query={useCircleRounds()}
      renderItem={(round) => <FriendsRoundRow dated round={round} />}
      whenEmpty={
        <Empty
          icon="account-multiple-outline"
          title="Nothing from your friends yet"
          message="The rounds that they let friends see are listed here, to read or compare."
          action={{ label: 'Find friends', onPress: () => navigation.navigate(ROUTES.FRIENDS) }}
        />
      }
    />
  );
}

export default function RoundHistoryScreen({ navigation }) {
  const [whose, setWhose] = useState('own');
  return (
    <RoundPage
      title="Rounds"
      scroll={false}
      pinned={<Segments label="Whose rounds" options={WHOSE} value={whose} onChange={setWhose} />}
      action={
        <IconButton icon="plus" label="Add a past round" onPress={() => navigation.navigate(ROUTES.PAST_ROUND)} />
      }
    >
      {whose === 'own' ? <OwnRounds /> : <FriendsRounds />}
    </RoundPage>
  );
}
