import { courseDetailsSchema } from '@golf-community/rules/schemas/course';
import { useEffect, useRef } from 'react';
import { Button, Page } from '../../components/Common';
import OwnCourseFields from '../../components/Courses/OwnCourseFields';
import TeeFields from '../../components/Courses/Scorecard/TeeFields';
import { ROUTES } from '../../constants/routes.constants';
import { showToast } from '../../helpers/Common/toast.helper';
import { savedText } from '../../helpers/Courses/teeSource.helper';
import useSession from '../../hooks/Account/useSession';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useFormSave, useSchemaForm } from '../../hooks/Common/useSchemaForm';
import { useOwnScorecards } from '../../hooks/Courses/useOwnCourses';
import { useTeeForm } from '../../hooks/Courses/useTeeForm';

/** Opens the course's page, or with `returnTo` goes back to that route with its `courseId`. */
export default function AddCourseScreen({ navigation, route }) {
  const { user } = useSession();
  const { name = '', country = user.country, returnTo } = route.params ?? {};
  const form = useSchemaForm(courseDetailsSchema, { name, town: '', country, lat: null, lng: null, shared: true });
  const teeForm = useTeeForm();
  const allowLeaving = useDiscardWarning([form.formState.isDirty, teeForm.formState.isDirty].includes(true));
  const { addCourse } = useOwnScorecards();

  // The place takes no focus, so nothing else would bring its refusal into view from the foot of the card.
  const scroller = useRef(null);
  const { errors, submitCount } = form.formState;
  const isUnplaced = Boolean(errors.lat);
  useEffect(() => {
    if (isUnplaced) scroller.current?.scrollTo({ y: 0 });
  }, [isUnplaced, submitCount]);

  function open(courseId) {
    if (returnTo) navigation.popTo(returnTo, { courseId }, { merge: true });
    else navigation.replace(ROUTES.COURSE, { courseId });
  }

  function openDuplicate(courseId) {
    if (!teeForm.formState.isDirty) allowLeaving();
    open(courseId);
  }

  async function save(details, tee) {
    const courseId = await addCourse(details, tee);
    allowLeaving();
    showToast(savedText(details));
    open(courseId);
  }

  const saving = useFormSave(form, (details) => teeForm.handleSubmit((tee) => save(details, tee))());

  return (
    <Page title="Add a course" closes scrollRef={scroller} footer={<Button label="Save course" {...saving} />}>
      <OwnCourseFields form={form} onDuplicate={openDuplicate} />
      <TeeFields form={teeForm} />
    </Page>
  );
}
