import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { Empty, ListRow, RowGroup } from '../../Common';

const HOW = 'Copy the pars from the paper card, for yourself and the next golfer.';

function useAdding(courseId) {
  const navigation = useNavigation();
  return { label: 'Add the scorecard', onPress: () => navigation.navigate(ROUTES.ADD_TEE, { courseId }) };
}

export function AddScorecardRow({ courseId }) {
  const { label, onPress } = useAdding(courseId);
  return (
    <RowGroup>
      <ListRow icon="table-large" title={label} subtitle={HOW} onPress={onPress} />
    </RowGroup>
  );
}

export default function NoScorecardYet({ courseId }) {
  return <Empty icon="table-large" title="No scorecard yet" message={HOW} action={useAdding(courseId)} />;
}
