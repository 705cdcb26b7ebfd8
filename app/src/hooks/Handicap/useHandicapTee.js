import { hasStrokeIndexes, isRated, teeAsPlayed } from '@golf-community/rules/courses/tees';
import { useEffect, useEffectEvent } from 'react';
import { layoutOn } from '../../helpers/Handicap/pastRound.helper';
import useSession from '../Account/useSession';
import usePreference from '../Common/usePreference';
import { useChosenTee, useCourse } from '../Courses/useCourse';
import { useRoundHistory } from '../Rounds/useRounds';

const NO_COURSE = { id: null, teeSets: [] };

/** `[courseId, chooseCourse]`: the course chosen last time, else the home or last played course. */
export function useHandicapCourse() {
  const { user } = useSession();
  const [lastPlayed] = useRoundHistory().courses;
  return usePreference('handicapCourse', user.homeCourseId ?? lastPlayed?.id);
}

/** A course and tee. `played` is that tee over 18 holes or a `part`, once it has its rating and stroke indexes. */
export function useHandicapTee(askedCourseId, part = 'all') {
  const [courseId, chooseCourse] = useHandicapCourse();
  const query = useCourse(courseId);
  const [tee, chooseTee] = useChosenTee(query.data ?? NO_COURSE);

  const adopt = useEffectEvent(chooseCourse);
  useEffect(() => {
    if (askedCourseId) adopt(askedCourseId);
  }, [askedCourseId]);

  const layout = tee && layoutOn(tee, part);
  const played = tee && teeAsPlayed(tee, layout);
  const isReady = played && isRated(played) && hasStrokeIndexes(played);
  return { courseId, query, course: query.data, chooseCourse, tee, chooseTee, layout, played: isReady ? played : null };
}
