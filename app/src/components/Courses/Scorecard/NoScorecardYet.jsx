import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { Empty } from '../../Common';

export default function NoScorecardYet({ courseId }) {
  const navigation = useNavigation();
  return (
    <Empty
      icon="table-large"
      title="No scorecard yet"
      message="Copy the pars from the paper card, for yourself and the next golfer."
      action={{ label: 'Add the scorecard', onPress: () => navigation.navigate(ROUTES.ADD_TEE, { courseId }) }}
    />
  );
}
