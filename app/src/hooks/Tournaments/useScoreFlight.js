import { useNavigation } from '@react-navigation/native';
import { confirmIfEarly } from '../../helpers/Tournaments/earlyStart.helper';
import useSession from '../Account/useSession';

/** Answers `scoreFlight(event, roundId, number?)`, which opens hole entry. */
export default function useScoreFlight() {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  return async function scoreFlight(event, roundId, number) {
    if (await confirmIfEarly(event, userId)) navigation.navigate('HoleEntry', { roundId, ...(number && { number }) });
  };
}
