import { useNavigation } from '@react-navigation/native';
import { Button } from '../../Common';

export default function WriteReviewButton({ courseId, mine, kind }) {
  const navigation = useNavigation();
  return (
    <Button
      kind={kind}
      icon="pencil-outline"
      label={mine ? 'Edit your review' : 'Write review'}
      onPress={() => navigation.navigate('WriteReview', { courseId })}
    />
  );
}
