import { useNavigation } from '@react-navigation/native';
import { Empty } from '../../Common';

export default function NoCardYet({ courseId }) {
  const navigation = useNavigation();
  return (
    <Empty
      icon="table-large"
      title="No scorecard yet"
      message="Copy the pars from the paper card, and it is yours from then on."
      action={{ label: 'Add the scorecard', onPress: () => navigation.navigate('AddTee', { courseId }) }}
    />
  );
}
