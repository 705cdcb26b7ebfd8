import { halvesText } from '@golf-community/rules/tournaments/matches';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { rivalRows } from '../../../helpers/Tournaments/teams.helper';
import { Empty, RowGroup, StatTiles } from '../../Common';
import MatchRow from './MatchRow';

/** A match-play leaderboard: the points, where two teams meet, and its `matches`, all by default. */
export default function MatchBoard({ tournamentId, board, matches = board.matches }) {
  const navigation = useNavigation();
  if (matches.length === 0) {
    return <Empty icon="trophy-outline" title="No matches yet" message="Each flight that is drawn is a match." />;
  }
  const isInPlay = board.matches.some(({ status }) => status === 'live');
  const points = rivalRows(board)?.map((row) => ({
    label: row.name,
    value: halvesText(row.points),
    hint: isInPlay ? `Projected ${halvesText(row.projected)}` : null,
  }));
  const open = ({ sides }) => navigation.navigate(ROUTES.EVENT_MATCH, { tournamentId, entryId: sides[0].entryIds[0] });

  return (
    <>
      {points ? <StatTiles stats={points} /> : null}
      <RowGroup>
        {matches.map((pairing) => (
          <MatchRow
            key={pairing.flightId}
            pairing={pairing}
            holeCount={board.holeCount}
            onPress={() => open(pairing)}
          />
        ))}
      </RowGroup>
    </>
  );
}
