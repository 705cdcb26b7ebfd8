import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ROUTES } from '../../../constants/routes.constants';
import { isOwnRow, pageOfRow } from '../../../helpers/Tournaments/teams.helper';
import useSession from '../../../hooks/Account/useSession';
import { useTournamentView } from '../../../hooks/Tournaments/useTournaments';
import { Panel, QueryState, Section, Skeleton } from '../../Common';
import BoardRow, { BoardHeadings } from '../../Games/BoardRow';
import SideGameResults from '../SideGames/SideGameResults';
import MatchBoard from './MatchBoard';

const LEADERS = 3;

/** The top of the board, and the golfer's own row wherever it is, above any side games. */
export default function Leaders({ tournamentId, count = LEADERS }) {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  const board = useTournamentView('leaderboard', tournamentId);
  const open = (row) => navigation.navigate(...pageOfRow(tournamentId, row));

  return (
    <>
      <Section
        title="Leaderboard"
        action={{ label: 'See all', onPress: () => navigation.navigate(ROUTES.LEADERBOARD, { tournamentId }) }}
      >
        <QueryState query={board} skeleton={<Skeleton count={1} />}>
          {({ rows, matches, format, play, holeCount }) =>
            matches ? (
              <MatchBoard tournamentId={tournamentId} board={board.data} matches={matches.slice(0, count)} />
            ) : (
              <Panel flush>
                <View>
                  <BoardHeadings format={format} play={play} />
                  {rows
                    .filter((row, position) => position < count || isOwnRow(row, userId))
                    .map((row) => (
                      <BoardRow
                        key={row.entryId}
                        {...{ row, format, holeCount }}
                        isOwn={isOwnRow(row, userId)}
                        onPress={open}
                      />
                    ))}
                </View>
              </Panel>
            )
          }
        </QueryState>
      </Section>
      <SideGameResults results={board.data?.sideGames} isFinal={board.data?.status === 'finished'} />
    </>
  );
}
