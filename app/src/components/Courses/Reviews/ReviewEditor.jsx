import { MAX_REVIEW_LENGTH, reviewSchema } from '@golf-community/rules/schemas/course';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { showToast } from '../../../helpers/Common/toast.helper';
import { grouped } from '../../../helpers/Courses/courseText.helper';
import { confirm } from '../../../helpers/Device/confirm.helper';
import useDiscardWarning from '../../../hooks/Common/useDiscardWarning';
import useSchemaForm from '../../../hooks/Common/useSchemaForm';
import useReviewActions from '../../../hooks/Courses/useReviewActions';
import { Button, Notice, Page } from '../../Common';
import { FormField } from '../../Common/Form';
import StarsField from './StarsField';

const DELETE_QUESTION = {
  title: 'Delete your review?',
  message: 'Your stars will no longer count towards the rating.',
  confirmLabel: 'Delete',
  destructive: true,
};

export default function ReviewEditor({ courseId, mine, page }) {
  const navigation = useNavigation();
  const form = useSchemaForm(reviewSchema, { stars: mine?.stars ?? 0, text: mine?.text ?? '' });
  const { length } = useWatch({ control: form.control, name: 'text' });
  const { save, remove } = useReviewActions(courseId);
  const allowLeaving = useDiscardWarning(form.formState.isDirty);

  const thenLeave = (message) => ({
    onSuccess() {
      allowLeaving();
      showToast(message);
      navigation.goBack();
    },
  });
  const submit = form.handleSubmit((review) => save.mutate(review, thenLeave('Review saved')));
  const askToDelete = async () => (await confirm(DELETE_QUESTION)) && remove.mutate(null, thenLeave('Review deleted'));

  return (
    <Page
      {...page}
      footer={<Button label={mine ? 'Save review' : 'Post review'} busy={save.isPending} onPress={submit} />}
    >
      {save.refusal && <Notice tint="bad" message={save.refusal.message} />}
      <FormField form={form} name="stars" as={StarsField} label="Your rating" />
      <FormField
        form={form}
        name="text"
        label="What should others know?"
        placeholder="The greens, the pace of play, the hole you will remember…"
        hint={`Optional, and seen by everyone. ${grouped(length)} of ${grouped(MAX_REVIEW_LENGTH)} characters.`}
        multiline
      />
      {mine && <Button kind="danger" label="Delete review" busy={remove.isPending} onPress={askToDelete} />}
    </Page>
  );
}
