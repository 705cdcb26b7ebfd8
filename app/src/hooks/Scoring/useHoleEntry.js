import { holeEntrySchema } from '@golf-community/rules/schemas/round';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createHoleEntry } from '../../services/Scoring/holeEntry.service';
import useSession from '../Account/useSession';
import usePreference from '../Common/usePreference';
import { useSchemaForm } from '../Common/useSchemaForm';
import useScorekeeper from './useScorekeeper';
import { useScoringState } from './useScoringState';
import useSteadyHandler from './useSteadyHandler';

/** What the buttons of one round's hole entry do. Leaving the screen saves, as leaving a hole does. */
export function useHoleEntry(roundId) {
  const navigation = useNavigation();
  const keeper = useScorekeeper();
  const userId = useSession().user.id;
  const scoringState = useScoringState();
  const form = useSchemaForm(holeEntrySchema, { scores: {} });
  const [entry] = useState(() => createHoleEntry({ roundId, userId, keeper, scoringState, form }));
  useEffect(() => navigation.addListener('beforeRemove', () => entry.moveTo({})), [navigation, entry]);
  return entry;
}

const keyOf = (player) => player.userId ?? `guest:${player.name}`;

/** Whose putts, fairways, greens and penalties are open, remembered between rounds. */
export function useStatKeepers() {
  const [choices, setChoices] = usePreference('keeps-stats', {});
  const choose = useSteadyHandler((player, keeps) => setChoices({ ...choices, [keyOf(player)]: keeps }));
  return { choiceOf: (player) => choices[keyOf(player)], choose };
}
