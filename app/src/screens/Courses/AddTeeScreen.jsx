import { useNavigation } from '@react-navigation/native';
import { Button, Page, WaitingPage } from '../../components/Common';
import TeeFields from '../../components/Courses/Scorecard/TeeFields';
import { showToast } from '../../helpers/Common/toast.helper';
import { savedText } from '../../helpers/Courses/teeSource.helper';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useFormSave } from '../../hooks/Common/useSchemaForm';
import { useChosenTee, useCourse } from '../../hooks/Courses/useCourse';
import { useOwnScorecards } from '../../hooks/Courses/useOwnCourses';
import { useNewTeeForm } from '../../hooks/Courses/useTeeForm';

function NewTeePage({ course, page }) {
  const navigation = useNavigation();
  const [, chooseTee] = useChosenTee(course);
  const form = useNewTeeForm(course);
  const allowLeaving = useDiscardWarning(form.formState.isDirty);
  const { saveTee } = useOwnScorecards();

  const saving = useFormSave(form, async (tee) => {
    chooseTee((await saveTee(course, tee)).id);
    allowLeaving();
    showToast(savedText(tee));
    navigation.goBack();
  });

  return (
    <Page {...page} footer={<Button label="Save tee" {...saving} />}>
      <TeeFields form={form} />
    </Page>
  );
}

export default function AddTeeScreen({ route }) {
  const query = useCourse(route.params.courseId);
  const page = { title: 'Add a tee', subtitle: query.data?.name, closes: true };

  if (query.data) return <NewTeePage course={query.data} page={page} />;
  return <WaitingPage {...page} query={query} />;
}
