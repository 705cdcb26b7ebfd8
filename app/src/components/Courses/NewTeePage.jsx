import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../helpers/toast.helper';
import useChosenTee from '../../hooks/useChosenTee';
import useDiscardWarning from '../../hooks/useDiscardWarning';
import useFormSave from '../../hooks/useFormSave';
import useOwnCards from '../../hooks/useOwnCards';
import useTeeForm from '../../hooks/useTeeForm';
import { Button, Page } from '../Common';
import TeeFields from './TeeFields';

export default function NewTeePage({ course, page }) {
  const navigation = useNavigation();
  const [, chooseTee] = useChosenTee(course);
  // A course's tees mostly share their pars and stroke indexes.
  const holes = course.teeSets[0]?.holes.map(({ par, strokeIndex }) => ({ par, strokeIndex }));
  const form = useTeeForm({ holes, holeCount: course.holes === 9 ? 9 : 18 });
  const allowLeaving = useDiscardWarning(form.formState.isDirty);
  const { saveTee } = useOwnCards();

  const saving = useFormSave(form, async (tee) => {
    chooseTee((await saveTee(course, tee)).id);
    allowLeaving();
    showToast('Tee saved. Only you see it.');
    navigation.goBack();
  });

  return (
    <Page {...page} footer={<Button label="Save tee" {...saving} />}>
      <TeeFields form={form} />
    </Page>
  );
}
