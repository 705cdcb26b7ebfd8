import { useNavigation } from '@react-navigation/native';
import { confirmIfEarly } from '../helpers/earlyStart.helper';
import useSession from './useSession';

/** Answers `scoreFlight(event, roundId, number?)`, which opens hole entry. */
export default function useScoreFlight() {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  return async function scoreFlight(event, roundId, number) {
    if (await confirmIfEarly(event, userId)) navigation.navigate('HoleEntry', { roundId, ...(number && { number }) });
  };
}
