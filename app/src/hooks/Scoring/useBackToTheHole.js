import { useNavigation } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { ROUTES } from '../../constants/routes.constants';
import useScorekeeper from './useScorekeeper';
import { useScoringState } from './useScoringState';

// Expo Go always starts the app with its bare address.
const leadsSomewhere = (link) => Boolean(link) && link !== createURL('');

/** Reopens hole entry if the app was closed on it, unless a link opened the app. A browser keeps its own address. */
export default function useBackToTheHole() {
  const navigation = useNavigation();
  const keeper = useScorekeeper();
  const scoringState = useScoringState();

  useEffect(() => {
    Promise.all([Linking.getInitialURL(), keeper.loading, scoringState.loading]).then(([link]) => {
      const notes = Object.values(scoringState.notes.get());
      const isInPlay = (note) => keeper.cardOf(note.roundId)?.status === 'in_progress';
      const isSpent = (note) => !isInPlay(note) && !note.isOpen && note.drafts.length === 0;
      scoringState.erase(notes.filter(isSpent).map((note) => note.roundId));

      const open = notes.find((note) => note.isOpen && isInPlay(note));
      if (open && !leadsSomewhere(link)) navigation.navigate(ROUTES.HOLE_ENTRY, { roundId: open.roundId });
    });
  }, [navigation, keeper, scoringState]);
}
