import { hasStrokeIndexes, isRated, teeAsPlayed } from '@golf-community/rules/courses/tees';
import { useEffect, useEffectEvent } from 'react';
import useSession from '../Account/useSession';
import usePreference from '../Common/usePreference';
import { useChosenTee, useCourse } from '../Courses/useCourse';
import { useRoundHistory } from '../Rounds/useRounds';

const NO_COURSE = { id: null, teeSets: [] };

/**
 * A course and tee, remembered from last time, else the home or last played course. `played` is that tee over 18 holes
 * (a nine goes round twice), once it has the rating and stroke indexes that a handicap needs.
 */
export default function useHandicapTee(askedCourseId) {
  const { user } = useSession();
  const [lastPlayed] = useRoundHistory().courses;
  const [courseId, chooseCourse] = usePreference('handicapCourse', user.homeCourseId ?? lastPlayed?.id);
  const query = useCourse(courseId);
  const [tee, chooseTee] = useChosenTee(query.data ?? NO_COURSE);

  const adopt = useEffectEvent(chooseCourse);
  useEffect(() => {
    if (askedCourseId) adopt(askedCourseId);
  }, [askedCourseId]);

  const layout = tee?.holes.length === 9 ? 'twice' : 'all';
  const played = tee && teeAsPlayed(tee, layout);
  const isReady = played && isRated(played) && hasStrokeIndexes(played);
  return { courseId, query, course: query.data, chooseCourse, tee, chooseTee, layout, played: isReady ? played : null };
}
