import { useNavigation } from '@react-navigation/native';
import { counted } from '../../helpers/Scoring/cardText.helper';
import { withoutFlight } from '../../helpers/Tournaments/tournament.helper';
import { ListRow, RowGroup } from '../Common';

export default function EventLinks({ event, isOrganiser }) {
  const navigation = useNavigation();
  const link = (screen, icon, title, more) => (
    <ListRow
      icon={icon}
      title={title}
      onPress={() => navigation.navigate(screen, { tournamentId: event.id })}
      {...more}
    />
  );
  const waiting = withoutFlight(event).length;
  const isFinished = event.status === 'finished';

  return (
    <RowGroup>
      {isFinished && link('Prizes', 'trophy-outline', 'Prizes', { tint: 'warning' })}
      {link('Entrants', 'account-multiple-outline', 'Players', { value: event.entries.length })}
      {link('Flights', 'clock-outline', 'Flights', {
        value: event.flights.length,
        subtitle: waiting > 0 && `${counted(waiting, 'player')} without one`,
      })}
      {link('BigScreen', 'television', 'Clubhouse screen', { subtitle: 'For a laptop on the TV' })}
      {event.status !== 'open' && link('Corrections', 'history', 'Corrections')}
      {isOrganiser &&
        event.status !== 'open' &&
        link(
          'CheckCards',
          'clipboard-check-outline',
          isFinished ? 'Late scores and reopening' : 'Check cards and finish',
        )}
    </RowGroup>
  );
}
