import { lineOf } from '@golf-community/rules/roundRights';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { entryOf } from '../../helpers/tournament.helper';
import useKeptRounds from '../../hooks/useKeptRounds';
import useSession from '../../hooks/useSession';
import { Button } from '../Common';
import NewFlightSheet from './NewFlightSheet';

/** The one thing that this golfer most likely came to do. */
export default function NextStep({ event, isOrganiser }) {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  const [isChoosing, setChoosing] = useState(false);
  const entry = entryOf(event, userId);
  const card = useKeptRounds().cards.find(({ id }) => id === entry?.roundId);
  const step = (label, screen, params = { tournamentId: event.id }) => (
    <Button label={label} onPress={() => navigation.navigate(screen, params)} />
  );
  const line = card && lineOf(card, userId);

  function button() {
    if (line?.finished && line.thru > 0) return step('My card', 'RoundSummary', { roundId: card.id });
    if (event.status === 'finished') return step('See the prizes', 'Prizes');
    if (entry?.roundId) return step('Score my flight', 'HoleEntry', { roundId: entry.roundId });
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
          onMade={(roundId) => navigation.navigate('HoleEntry', { roundId })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
