import { MAX_REVIEW_LENGTH, reviewSchema } from '@golf-community/rules/schemas/course';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Icon, Notice, Page, Row, Tappable, WaitingPage } from '../../components/Common';
import { Field, FormField } from '../../components/Common/Form';
import { STAR_WORDS } from '../../constants/courses.constants';
import { showToast } from '../../helpers/Common/toast.helper';
import { grouped } from '../../helpers/Common/wording.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import { haptics } from '../../helpers/Device/touch.helper';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import { useCourse } from '../../hooks/Courses/useCourse';
import { useReviewActions, useReviews } from '../../hooks/Courses/useReviews';
import styles from '../../styles/Courses/reviews.styles';

const DELETE_QUESTION = {
  title: 'Delete your review?',
  message: 'Your stars will no longer count towards the rating.',
  confirmLabel: 'Delete',
  destructive: true,
};

function StarsField({ label, value, onChange, error }) {
  function choose(stars) {
    haptics.choose();
    onChange(stars);
  }

  return (
    <Field label={label} hint={STAR_WORDS[value - 1] ?? 'Tap a star.'} error={error}>
      <Row gap="xs" role="radiogroup" aria-label={label}>
        {STAR_WORDS.map((word, place) => (
          <Tappable
            key={word}
            role="radio"
            label={`${place + 1} ${place ? 'stars' : 'star'}`}
            aria-checked={value === place + 1}
            onPress={() => choose(place + 1)}
            style={styles.starTarget}
          >
            <Icon name={place < value ? 'star' : 'star-outline'} size={44} tone={place < value ? 'star' : 'edge'} />
          </Tappable>
        ))}
      </Row>
    </Field>
  );
}

function ReviewEditor({ courseId, mine, page }) {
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
