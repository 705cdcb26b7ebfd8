import { isOrganiser, mayScoreFor } from '@golf-community/rules/round/roundRights';
import { ENTRY_STATUSES } from '@golf-community/rules/tournaments/tournament';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { ballLines } from '../../../helpers/Scoring/cardText.helper';
import { handicapText } from '../../../helpers/Tournaments/tournament.helper';
import useSession from '../../../hooks/Account/useSession';
import { useRound } from '../../../hooks/Scoring/useKeptRounds';
import { useScoreFlight } from '../../../hooks/Tournaments/useFlights';
import { ListRow, QueryState, RowGroup, Section } from '../../Common';
import ClassicCard from '../../Scoring/Card/ClassicCard';
import UnsentNotice from '../../Scoring/UnsentNotice';

function Scores({ event, entries, roundId }) {
  const navigation = useNavigation();
  const scoreFlight = useScoreFlight();
  const userId = useSession().user.id;
  const round = useRound(roundId);
  const paperCard = ({ id: playerId, name }) => (
    <ListRow
      key={playerId}
      icon="table-edit"
      title="Enter a paper card"
      subtitle={name}
      onPress={() => navigation.navigate(ROUTES.ENTRANT_PAPER_CARD, { roundId, playerId })}
    />
  );

  function scores(card) {
    const players = ballLines(card).filter((line) => entries.some(({ id }) => id === line.entryId));
    if (players.length === 0) return null;
    const mayScore = players.some((player) => mayScoreFor(card, player, userId));
    const openHole = (number) => scoreFlight(event, roundId, number);
    return (
      <>
        <UnsentNotice roundId={roundId} />
        <ClassicCard card={card} players={players} onPressHole={mayScore ? openHole : undefined} />
        {isOrganiser(event, userId) && <RowGroup>{players.map(paperCard)}</RowGroup>}
      </>
    );
  }
  return <QueryState query={round}>{scores}</QueryState>;
}

/** The card of a team or a match, and its players. */
export default function SharedCard({ event, entries, roundId }) {
  const navigation = useNavigation();
  return (
    <>
      {roundId ? <Scores key={roundId} {...{ event, entries, roundId }} /> : null}
      <Section title="Players">
        <RowGroup>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              title={entry.name}
              subtitle={handicapText(entry)}
              value={ENTRY_STATUSES[entry.status].short}
              onPress={() => navigation.navigate(ROUTES.ENTRANT, { tournamentId: event.id, entryId: entry.id })}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
