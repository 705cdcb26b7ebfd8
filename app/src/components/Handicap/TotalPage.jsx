import { isRated } from '@golf-community/rules/courses/tees';
import { newTotalSchema } from '@golf-community/rules/schemas/pastScore';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { dayKey } from '../../helpers/Common/calendar.helper';
import { haptics } from '../../helpers/Device/touch.helper';
import { confirmIfRepeated } from '../../helpers/Handicap/pastRound.helper';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useHandicap } from '../../hooks/Handicap/useHandicap';
import { useHandicapCourse } from '../../hooks/Handicap/useHandicapTee';
import { useAddTotal } from '../../hooks/Handicap/usePastScores';
import useTotalForm from '../../hooks/Handicap/useTotalForm';
import { Button, Page } from '../Common';
import SavedCard from './SavedCard';
import TotalFields from './TotalFields';

/** One total after another. The course, rating and date stay for the next. */
export default function TotalPage({ title, courseId: askedCourseId, wayChoice }) {
  const scrollRef = useRef();
  const [usualCourseId, rememberCourse] = useHandicapCourse();
  const total = useTotalForm(newTotalSchema, { date: dayKey(), courseId: askedCourseId ?? usualCourseId });
  const { form } = total;
  const hasUnsaved = Boolean(useWatch({ control: form.control, name: 'gross' }));
  const { rounds = [], otherRounds = [] } = useHandicap().data ?? {};
  const add = useAddTotal();
  const [saved, setSaved] = useState();
  useDiscardWarning(hasUnsaved);

  function onSuccess(score) {
    setSaved(score);
    if (score.courseId) rememberCourse(score.courseId);
    form.reset({ ...form.getValues(), gross: '' });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    haptics.succeed();
  }

  async function save(typed) {
    const score = { ...typed, courseName: total.course?.name ?? typed.courseName };
    if (await confirmIfRepeated(score, [...rounds, ...otherRounds])) add.mutate(score, { onSuccess });
  }

  return (
    <Page
      title={title}
      scrollRef={scrollRef}
      offlineNote="A total needs a connection."
      footer={
        <Button label="Save total" busy={add.isPending} onPress={() => form.handleSubmit(save, haptics.refuse)()} />
      }
    >
      {saved && <SavedCard date={saved.date} gross={saved.gross} towards={isRated(saved) ? 'whs' : 'progress'} />}
      {wayChoice(hasUnsaved)}
      <TotalFields total={total} />
    </Page>
  );
}
