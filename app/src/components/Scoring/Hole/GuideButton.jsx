import { useNavigation } from '@react-navigation/native';
import useHole from '../../../hooks/Scoring/useHole';
import useSteadyHandler from '../../../hooks/Scoring/useSteadyHandler';
import { IconButton } from '../../Common';

export default function GuideButton() {
  const navigation = useNavigation();
  const { card, place, lead } = useHole();
  const number = card.layout === 'twice' && place.number > 9 ? place.number - 9 : place.number;
  const open = useSteadyHandler(() =>
    navigation.navigate('HoleGuide', { courseId: card.courseId, number, teeSetId: lead.tee.id }),
  );
  return card.courseId ? <IconButton filled icon="golf" label="Hole guide and green distances" onPress={open} /> : null;
}
