import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ROUTES } from '../../../constants/routes.constants';
import useSession from '../../../hooks/Account/useSession';
import { useTournamentView } from '../../../hooks/Tournaments/useTournaments';
import { Panel, QueryState, Section, Skeleton } from '../../Common';
import BoardRow, { BoardHeadings } from '../../Games/BoardRow';

const LEADERS = 3;

/** The top of the board, and the golfer's own row wherever it is. */
export default function Leaders({ tournamentId }) {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  const board = useTournamentView('leaderboard', tournamentId);
  const open = ({ entryId }) => navigation.navigate(ROUTES.ENTRANT, { tournamentId, entryId });

  return (
    <Section
      title="Leaderboard"
      action={{ label: 'See all', onPress: () => navigation.navigate(ROUTES.LEADERBOARD, { tournamentId }) }}
    >
      <QueryState query={board} skeleton={<Skeleton count={1} />}>
        {({ rows, format, holeCount }) => (
          <Panel flush>
            <View>
              <BoardHeadings format={format} />
              {rows
                .filter((row, position) => position < LEADERS || row.userId === userId)
                .map((row) => (
                  <BoardRow
                    key={row.entryId}
                    {...{ row, format, holeCount }}
                    isOwn={row.userId === userId}
                    onPress={open}
                  />
                ))}
            </View>
          </Panel>
        )}
      </QueryState>
    </Section>
  );
}
