import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { awaitsItsDay, confirmIfEarly } from '../../helpers/Tournaments/earlyStart.helper';
import useOwnFlight from '../../hooks/Tournaments/useOwnFlight';
import useScoreFlight from '../../hooks/Tournaments/useScoreFlight';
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
    if (line?.finished && line.thru > 0) return step('My card', 'RoundSummary', { roundId });
    if (event.status === 'finished') return step('See the prizes', 'Prizes');
    if (!isOrganiser && awaitsItsDay(event))
      return roundId ? step('See the flights', 'Flights') : step('See who is playing', 'Entrants');
    if (roundId) return <Button label="Score my flight" onPress={() => scoreFlight(event, roundId)} />;
    if (isOrganiser && event.status === 'open' && event.flights.length === 0) {
      return event.entries.length < 2 ? step('Add players', 'Entrants') : step('Make the flights', 'Flights');
    }
    if (entry?.status === 'playing')
      return <Button label="Start my flight" onPress={() => confirmIfEarly(event, entry.userId).then(setChoosing)} />;
    return step('Open the leaderboard', 'Leaderboard');
  }

  return (
    <>
      {button()}
      {isChoosing && (
        <NewFlightSheet
          event={event}
          ownEntry={entry}
          onStarted={(id) => navigation.navigate('HoleEntry', { roundId: id })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
