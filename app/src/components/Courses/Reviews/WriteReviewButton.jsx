import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { Button } from '../../Common';

export default function WriteReviewButton({ courseId, mine, kind }) {
  const navigation = useNavigation();
  return (
    <Button
      kind={kind}
      icon="pencil-outline"
      label={mine ? 'Edit your review' : 'Write review'}
      onPress={() => navigation.navigate(ROUTES.WRITE_REVIEW, { courseId })}
    />
  );
}
