import { MAX_REVIEW_LENGTH, REVIEW_ASPECTS, reviewDraftSchema } from '@golf-community/rules/schemas/course';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import MediaField from '../../components/Circle/Posts/MediaField';
import { Button, Notice, Page, Row, Text, WaitingPage } from '../../components/Common';
import { Field, FormField } from '../../components/Common/Form';
import UploadProgress from '../../components/Common/Media/UploadProgress';
import StarChoice from '../../components/Courses/Reviews/StarChoice';
import { STAR_WORDS } from '../../constants/courses.constants';
import { showToast } from '../../helpers/Common/toast.helper';
import { grouped } from '../../helpers/Common/wording.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import { useCourse } from '../../hooks/Courses/useCourse';
import { useReviewActions, useReviews } from '../../hooks/Courses/useReviews';

const DELETE_QUESTION = {
  title: 'Delete your review?',
  message: 'Your stars will no longer count towards the rating.',
  confirmLabel: 'Delete',
  destructive: true,
};

function StarsField({ error, ...choice }) {
  return (
    <Field label={choice.label} hint={STAR_WORDS[choice.value - 1] ?? 'Tap a star.'} error={error}>
      <StarChoice {...choice} />
    </Field>
  );
}

function AspectField({ label, value, onChange }) {
  return (
    <Row wrap spread gap="none">
      <Text tone="second">{label}</Text>
      <StarChoice optional label={label} value={value} onChange={onChange} size={28} />
    </Row>
  );
}

const draftOf = ({ stars = 0, text = '', condition = null, pace = null, value = null, mediaUrls = [] }) => ({
  stars,
  text,
  condition,
  pace,
  value,
  photos: mediaUrls.map((uri) => ({ uri, isStored: true })),
});

function ReviewEditor({ courseId, mine, page }) {
  const navigation = useNavigation();
  const form = useSchemaForm(reviewDraftSchema, draftOf(mine ?? {}));
  const { length } = useWatch({ control: form.control, name: 'text' });
  const { save, remove, progress } = useReviewActions(courseId, form);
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
      <Field label="In detail, if you like">
        {Object.entries(REVIEW_ASPECTS).map(([aspect, label]) => (
          <FormField key={aspect} form={form} name={aspect} as={AspectField} label={label} />
        ))}
      </Field>
      <FormField form={form} name="photos" as={MediaField} photosOnly />
      <UploadProgress progress={progress} />
      {mine && <Button kind="danger" label="Delete review" busy={remove.isPending} onPress={askToDelete} />}
    </Page>
  );
}

export default function WriteReviewScreen({ route }) {
  const { courseId } = route.params;
  const reviews = useReviews(courseId, 'newest', { refetchOnMount: 'always' });
  // The form takes its text once, so it waits for the server's answer: the stored one may be of an older review.
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && reviews.summary && !reviews.isFetching) setOpen(true);
  const page = { title: 'Your review', subtitle: useCourse(courseId).data?.name, closes: true };

  if (isOpen) return <ReviewEditor courseId={courseId} mine={reviews.summary?.mine} page={page} />;
  return <WaitingPage {...page} query={{ ...reviews, data: undefined }} />;
}
