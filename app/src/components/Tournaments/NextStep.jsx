import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../constants/routes.constants';
import { awaitsItsDay, confirmIfEarly } from '../../helpers/Tournaments/earlyStart.helper';
import { withoutTeam } from '../../helpers/Tournaments/teams.helper';
import { useOwnFlight, useScoreFlight } from '../../hooks/Tournaments/useFlights';
import { Button } from '../Common';
import NewFlightSheet from './Flights/NewFlightSheet';

/** The one thing that this golfer most likely came to do. */
export default function NextStep({ event, isOrganiser }) {
  const navigation = useNavigation();
  const ownFlightIn = useOwnFlight();
  const scoreFlight = useScoreFlight();
  const [isChoosing, setChoosing] = useState(false);
  const { entry, roundId, line } = ownFlightIn(event);
  const step = (label, screen, params = { tournamentId: event.id }) => (
    <Button label={label} onPress={() => navigation.navigate(screen, params)} />
  );

  function button() {
    if (line?.finished && line.thru > 0) return step('My card', ROUTES.ROUND_SUMMARY, { roundId });
    if (event.status === 'finished') return step('See the prizes', ROUTES.PRIZES);
    if (!isOrganiser && awaitsItsDay(event))
      return roundId ? step('See the flights', ROUTES.FLIGHTS) : step('See who is playing', ROUTES.ENTRANTS);
    if (roundId) return <Button label="Score my flight" onPress={() => scoreFlight(event, roundId)} />;
    if (isOrganiser && event.status === 'open' && event.flights.length === 0) {
      if (event.entries.length < 2) return step('Add players', ROUTES.ENTRANTS);
      const needsTeams = event.play && withoutTeam(event).length > 0;
      return needsTeams ? step('Make the teams', ROUTES.TEAMS) : step('Make the flights', ROUTES.FLIGHTS);
    }
    if (entry && event.play && !entry.team) return step('See the teams', ROUTES.TEAMS);
    if (entry?.status === 'playing')
      return <Button label="Start my flight" onPress={() => confirmIfEarly(event, entry.userId).then(setChoosing)} />;
    return step('Open the leaderboard', ROUTES.LEADERBOARD);
  }

  return (
    <>
      {button()}
      {isChoosing && (
        <NewFlightSheet
          event={event}
          ownEntry={entry}
          onStarted={(id) => navigation.navigate(ROUTES.HOLE_ENTRY, { roundId: id })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
