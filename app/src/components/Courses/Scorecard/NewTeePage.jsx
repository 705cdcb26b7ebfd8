import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../../helpers/Common/toast.helper';
import useDiscardWarning from '../../../hooks/Common/useDiscardWarning';
import useFormSave from '../../../hooks/Common/useFormSave';
import useChosenTee from '../../../hooks/Courses/useChosenTee';
import useNewTeeForm from '../../../hooks/Courses/useNewTeeForm';
import useOwnCards from '../../../hooks/Courses/useOwnCards';
import { Button, Page } from '../../Common';
import TeeFields from './TeeFields';

export default function NewTeePage({ course, page }) {
  const navigation = useNavigation();
  const [, chooseTee] = useChosenTee(course);
  const form = useNewTeeForm(course);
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
