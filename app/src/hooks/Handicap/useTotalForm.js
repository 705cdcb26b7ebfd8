import { figureIn } from '@golf-community/rules/courses/teeDraft';
import { isRated, teeAsPlayed } from '@golf-community/rules/courses/tees';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { layoutOn } from '../../helpers/Handicap/pastRound.helper';
import usePreference from '../Common/usePreference';
import { useCourse } from '../Courses/useCourse';
import { usePastScores } from './usePastScores';

const asText = (figure) => String(figure ?? '');
const holeCountOf = (part) => (part === 'all' ? 18 : 9);

const scoreOf = ({ part, teeId, courseName, gross, courseRating, slope, ...draft }) => ({
  ...draft,
  courseName: courseName.trim() || null,
  holes: holeCountOf(part),
  gross: figureIn(gross),
  courseRating: figureIn(courseRating),
  slope: figureIn(slope),
});

/**
 * The form of a score with no full card, from any part of one. Choosing its course, tee or holes fills in the rating:
 * the tee's, or else that of the golfer's last score there.
 */
export default function useTotalForm(schema, score) {
  const form = useForm({
    defaultValues: {
      date: score.date,
      courseId: score.courseId ?? null,
      courseName: score.courseName ?? '',
      teeId: null,
      teeName: score.teeName ?? null,
      par: score.par ?? null,
      part: score.holes === 9 ? (score.holeScores?.[0]?.number > 9 ? 'back' : 'front') : 'all',
      gross: asText(score.gross),
      courseRating: asText(score.courseRating),
      slope: asText(score.slope),
      forHandicap: score.forHandicap ?? true,
      alsoAlike: !isRated(score),
    },
    resolver: (draft, ...rest) => zodResolver(schema)(scoreOf(draft), ...rest),
  });
  const [courseId, teeId, part] = useWatch({ control: form.control, name: ['courseId', 'teeId', 'part'] });
  const course = useCourse(courseId).data;
  const [lastTeeId] = usePreference(`tee:${courseId}`, null);
  const earlier = usePastScores().items;

  const tees = course?.teeSets ?? [];
  const withId = (wanted) => tees.find(({ id }) => id === wanted);
  const tee =
    withId(teeId) ??
    tees.find(({ name }) => name === score.teeName) ??
    withId(lastTeeId) ??
    tees.find(isRated) ??
    tees[0];
  const layout = tee && layoutOn(tee, part);

  const choice = `${courseId} ${teeId} ${part}`;
  const [storedChoice, setStoredChoice] = useState(isRated(score) ? choice : null);
  if (storedChoice && storedChoice !== choice) setStoredChoice(null);

  const fillRating = useEffectEvent(() => {
    if (storedChoice || !course) return;
    const played = tee && teeAsPlayed(tee, layout);
    const teeName = tee?.name ?? null;
    const isAlike = (other) =>
      other.courseId === courseId && other.holes === holeCountOf(part) && (!tee || other.teeName === teeName);
    const rated = [played ?? {}, ...earlier.filter(isAlike)].find(isRated);
    const shouldValidate = form.formState.isSubmitted;
    form.setValue('teeName', teeName ?? score.teeName ?? null);
    form.setValue('par', played?.par ?? null);
    form.setValue('slope', asText(rated?.slope));
    form.setValue('courseRating', asText(rated?.courseRating), { shouldValidate });
  });
  useEffect(() => fillRating(), [choice, course?.id, tee?.id]);

  return { form, course, courseId, tees, tee, layout, part };
}
