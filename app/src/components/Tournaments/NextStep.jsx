import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import useOwnFlight from '../../hooks/useOwnFlight';
import { Button } from '../Common';
import NewFlightSheet from './NewFlightSheet';

/** The one thing that this golfer most likely came to do. */
export default function NextStep({ event, isOrganiser }) {
  const navigation = useNavigation();
  const ownFlightIn = useOwnFlight();
  const [isChoosing, setChoosing] = useState(false);
  const { entry, roundId, line } = ownFlightIn(event);
  const step = (label, screen, params = { tournamentId: event.id }) => (
    <Button label={label} onPress={() => navigation.navigate(screen, params)} />
  );

  function button() {
    if (line?.finished && line.thru > 0) return step('My card', 'RoundSummary', { roundId });
    if (event.status === 'finished') return step('See the prizes', 'Prizes');
    if (roundId) return step('Score my flight', 'HoleEntry', { roundId });
    if (isOrganiser && event.status === 'open' && event.flights.length === 0) {
      return event.entries.length < 2 ? step('Add players', 'Entrants') : step('Make the flights', 'Flights');
    }
    if (entry?.status === 'playing') return <Button label="Start my flight" onPress={() => setChoosing(true)} />;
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
