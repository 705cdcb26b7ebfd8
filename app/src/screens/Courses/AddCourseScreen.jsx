import { courseDetailsSchema } from '@golf-community/rules/schemas/course';
import { Button, Notice, Page } from '../../components/Common';
import OwnCourseFields from '../../components/Courses/OwnCourseFields';
import TeeFields from '../../components/Courses/Scorecard/TeeFields';
import { ROUTES } from '../../constants/routes.constants';
import { showToast } from '../../helpers/Common/toast.helper';
import useSession from '../../hooks/Account/useSession';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useFormSave, useSchemaForm } from '../../hooks/Common/useSchemaForm';
import { useOwnScorecards } from '../../hooks/Courses/useOwnCourses';
import { useTeeForm } from '../../hooks/Courses/useTeeForm';

/** Opens the new course's page, or with `returnTo` goes back to that route with the new `courseId`. */
export default function AddCourseScreen({ navigation, route }) {
  const { name = '', returnTo } = route.params ?? {};
  const form = useSchemaForm(courseDetailsSchema, { name, town: '', country: useSession().user.country });
  const teeForm = useTeeForm();
  const allowLeaving = useDiscardWarning([form.formState.isDirty, teeForm.formState.isDirty].includes(true));
  const { addCourse } = useOwnScorecards();

  async function save(details, tee) {
    const courseId = await addCourse(details, tee);
    allowLeaving();
    showToast('Course saved');
    if (returnTo) navigation.popTo(returnTo, { courseId }, { merge: true });
    else navigation.replace(ROUTES.COURSE, { courseId });
  }

  const saving = useFormSave(form, (details) => teeForm.handleSubmit((tee) => save(details, tee))());

  return (
    <Page title="Add a course" closes footer={<Button label="Save course" {...saving} />}>
      <Notice
        icon="lock-outline"
        message="Only you and those who see your rounds there will see it. It needs no signal."
      />
      <OwnCourseFields form={form} />
      <TeeFields form={teeForm} />
    </Page>
  );
}
