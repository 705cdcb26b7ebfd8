import { hasTeams, isMatchPlay } from '@golf-community/rules/tournaments/eventFormat';
import { sideGameName } from '@golf-community/rules/tournaments/sideGames';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { counted, dotted } from '../../helpers/Common/wording.helper';
import { teamsIn, withoutTeam } from '../../helpers/Tournaments/teams.helper';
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
  const lacking = ({ length }) => length > 0 && `${counted(length, 'player')} without one`;
  const sideGames = event.sideGames?.length > 0 && dotted(event.sideGames.map(sideGameName));
  const isFinished = event.status === 'finished';

  return (
    <RowGroup>
      {event.seriesId ? (
        <ListRow
          icon="calendar-star"
          tint="accent"
          title="Overall standings"
          subtitle="This round is part of a series"
          onPress={() => navigation.navigate(ROUTES.SERIES, { seriesId: event.seriesId }, { pop: true })}
        />
      ) : null}
      {isOrganiser && event.seriesId && isMatchPlay(event) && !isFinished
        ? link(ROUTES.PAIRINGS, 'flag-variant-outline', 'Pairings')
        : null}
      {isFinished && link(ROUTES.PRIZES, 'trophy-outline', 'Prizes', { tint: 'warning' })}
      {link(ROUTES.ENTRANTS, 'account-multiple-outline', 'Players', { value: event.entries.length })}
      {hasTeams(event) &&
        link(ROUTES.TEAMS, 'account-group-outline', 'Teams', {
          value: teamsIn(event).length,
          subtitle: lacking(withoutTeam(event)),
        })}
      {link(ROUTES.FLIGHTS, 'clock-outline', 'Flights', {
        value: event.flights.length,
        subtitle: lacking(withoutFlight(event)),
      })}
      {(isOrganiser || sideGames) && link(ROUTES.SIDE_GAMES, 'bullseye-arrow', 'Side games', { subtitle: sideGames })}
      {isOrganiser &&
        link(ROUTES.PRINT, 'printer-outline', 'Print', { subtitle: 'Scorecards, tee sheets, cart signs and results' })}
      {isOrganiser &&
        link(ROUTES.TOURNAMENT_LINK, 'qrcode', 'Share by link', {
          subtitle: 'For the group chat or a TV, with no account',
        })}
      {link(ROUTES.BIG_SCREEN, 'television', 'Clubhouse screen', { subtitle: 'For a laptop on the TV' })}
      {event.status !== 'open' && link(ROUTES.CORRECTIONS, 'history', 'Corrections')}
      {isOrganiser &&
        event.status !== 'open' &&
        link(
          ROUTES.CHECK_CARDS,
          'clipboard-check-outline',
          isFinished ? 'Late scores and reopening' : 'Check cards and finish',
        )}
      {isOrganiser && isFinished && !event.seriesId && (
        <ListRow
          icon="content-copy"
          title="Copy for next time"
          onPress={() => navigation.navigate(ROUTES.NEW_TOURNAMENT, { copyId: event.id })}
        />
      )}
    </RowGroup>
  );
}
