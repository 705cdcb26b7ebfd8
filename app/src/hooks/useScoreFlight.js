import { useNavigation } from '@react-navigation/native';
import { confirmIfEarly } from '../helpers/earlyStart.helper';

/** Answers `scoreFlight(event, roundId, number?)`, which opens hole entry. */
export default function useScoreFlight() {
  const navigation = useNavigation();
  return async function scoreFlight(event, roundId, number) {
    if (await confirmIfEarly(event, roundId)) navigation.navigate('HoleEntry', { roundId, ...(number && { number }) });
  };
}
