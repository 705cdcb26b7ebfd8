import { useNavigation } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import useScorekeeper from './useScorekeeper';
import usePencil from './useScoringState';

// Expo Go always starts the app with its bare address.
const leadsSomewhere = (link) => Boolean(link) && link !== createURL('');

/** Reopens hole entry if the app was closed on it, unless a link opened the app. A browser keeps its own address. */
export default function useBackToTheHole() {
  const navigation = useNavigation();
  const keeper = useScorekeeper();
  const pencil = usePencil();

  useEffect(() => {
    Promise.all([Linking.getInitialURL(), keeper.loading, pencil.loading]).then(([link]) => {
      const notes = Object.values(pencil.notes.get());
      const isInPlay = (note) => keeper.cardOf(note.roundId)?.status === 'in_progress';
      const isSpent = (note) => !isInPlay(note) && !note.isOpen && note.drafts.length === 0;
      pencil.erase(notes.filter(isSpent).map((note) => note.roundId));

      const open = notes.find((note) => note.isOpen && isInPlay(note));
      if (open && !leadsSomewhere(link)) navigation.navigate('HoleEntry', { roundId: open.roundId });
    });
  }, [navigation, keeper, pencil]);
}
