import LinkPage from '../../components/Account/Passes/LinkPage';
import Awaiting from '../../components/Tournaments/Awaiting';
import { sharedEvent, televisionLink } from '../../helpers/Account/pass.helper';
import { entriesOn, namesOf, startText } from '../../helpers/Tournaments/tournament.helper';
import { useTournament } from '../../hooks/Tournaments/useTournaments';

const WATCH = { role: 'watch' };

const watchingLinks = ({ name }) => [
  {
    label: 'Group chat',
    job: WATCH,
    heading: 'Scan to follow the day',
    about:
      'It shows the tee sheet, then the live leaderboard, then the results. Anyone who has it sees names, handicaps and cards, with no account.',
    invitation: `${name}: tee times, live scores and results.`,
  },
  televisionLink({ name }),
];

const scoringLink = (event, flight) => ({
  job: { role: 'score', flightId: flight.id },
  heading: `Scan to score ${startText(flight)}`,
  about: `For ${namesOf(entriesOn(event, flight))}. Anyone with this link can score their card until you finish the tournament, with no account.`,
  invitation: `Keep score for your flight in ${event.name}, ${startText(flight)}:`,
});

/** The event's watching link, or with a `flightId` that flight's scoring link. */
export default function TournamentLinkScreen({ route }) {
  const { tournamentId, flightId } = route.params;
  const title = flightId ? 'Scoring link' : 'Share by link';
  return (
    <Awaiting title={title} query={useTournament(tournamentId)}>
      {(event) => {
        const flight = event.flights.find(({ id }) => id === flightId);
        const links = flight ? [scoringLink(event, flight)] : watchingLinks(event);
        return <LinkPage title={title} subtitle={event.name} shared={sharedEvent(tournamentId)} links={links} />;
      }}
    </Awaiting>
  );
}
