import { formatHandicap } from '@golf-community/rules/common/format';
import { hasTeams } from '@golf-community/rules/tournaments/eventFormat';
import { ENTRY_STATUSES } from '@golf-community/rules/tournaments/tournament';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { entriesOn, startText } from '../../../helpers/Tournaments/tournament.helper';
import { useScoreFlight } from '../../../hooks/Tournaments/useFlights';
import styles from '../../../styles/Tournaments/leaderboard.styles';
import { Button, IconButton, ListRow, Row, RowGroup, Text } from '../../Common';

/** `onEdit` is given for the organiser, who can also score the flight from here, or share its scoring link. */
export default function FlightPanel({ event, flight, ownId, onEdit }) {
  const navigation = useNavigation();
  const scoreFlight = useScoreFlight();
  const start = startText(flight);
  return (
    <RowGroup>
      <Row gap="none" style={styles.flightStart}>
        <Text variant="subheading" tone="accent" figures fill>
          {start}
        </Text>
        {onEdit ? (
          <>
            <IconButton icon="clock-edit-outline" label={`Change the start of ${start}`} onPress={onEdit} />
            <IconButton
              icon="qrcode"
              label={`Scoring link for ${start}`}
              onPress={() =>
                navigation.navigate(ROUTES.TOURNAMENT_LINK, { tournamentId: event.id, flightId: flight.id })
              }
            />
            <Button
              compact
              kind="quiet"
              label="Score"
              aria-label={`Score ${start}`}
              onPress={() => scoreFlight(event, flight.id)}
            />
          </>
        ) : null}
      </Row>
      {entriesOn(event, flight).map((entry) => (
        <ListRow
          key={entry.id}
          title={entry.name}
          subtitle={hasTeams(event) && entry.team}
          value={ENTRY_STATUSES[entry.status].short ?? formatHandicap(entry.index)}
          style={entry.userId === ownId && styles.ownRow}
          onPress={() => navigation.navigate(ROUTES.ENTRANT, { tournamentId: event.id, entryId: entry.id })}
        />
      ))}
    </RowGroup>
  );
}
