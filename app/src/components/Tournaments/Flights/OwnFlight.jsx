import { ENTRY_STATUSES } from '@golf-community/rules/tournaments/tournament';
import { useNavigation } from '@react-navigation/native';
import { entriesOn, flightOf, handicapText, namesOf, startText } from '../../../helpers/Tournaments/tournament.helper';
import { ListRow, RowGroup } from '../../Common';

export default function OwnFlight({ event, entry }) {
  const navigation = useNavigation();
  const flight = flightOf(event, entry);
  const partners = flight
    ? entriesOn(event, flight).filter(({ id, status }) => id !== entry.id && status !== 'withdrawn')
    : [];
  return (
    <RowGroup>
      <ListRow
        icon="golf-tee"
        tint="accent"
        title={entry.status === 'playing' ? startText(flight) : ENTRY_STATUSES[entry.status].name}
        subtitle={[handicapText(entry), partners.length > 0 && `You play with ${namesOf(partners)}`]
          .filter(Boolean)
          .join('\n')}
        onPress={() => navigation.navigate('Entrant', { tournamentId: event.id, entryId: entry.id })}
      />
    </RowGroup>
  );
}
