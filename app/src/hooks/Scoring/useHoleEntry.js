import { holeEntrySchema } from '@golf-community/rules/schemas/round';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createHoleEntry } from '../../services/Scoring/holeEntry.service';
import useSession from '../Account/useSession';
import useSchemaForm from '../Common/useSchemaForm';
import useScorekeeper from './useScorekeeper';
import usePencil from './useScoringState';

/** What the buttons of one round's hole entry do. Leaving the screen saves, as leaving a hole does. */
export default function useHoleEntry(roundId) {
  const navigation = useNavigation();
  const keeper = useScorekeeper();
  const userId = useSession().user.id;
  const pencil = usePencil();
  const form = useSchemaForm(holeEntrySchema, { scores: {} });
  const [entry] = useState(() => createHoleEntry({ roundId, userId, keeper, pencil, form }));
  useEffect(() => navigation.addListener('beforeRemove', () => entry.moveTo({})), [navigation, entry]);
  return entry;
}
