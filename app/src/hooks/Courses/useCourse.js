import { teeWithId } from '@golf-community/rules/courses/ownTees';
import { isRated } from '@golf-community/rules/courses/tees';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import {
  unsentCourses,
  withUnsentMarks,
  withUnsentNote,
  withUnsentTees,
} from '../../helpers/Courses/unsentCourses.helper';
import { COURSE_KEYS, fetchCourse, fetchGuide } from '../../services/Courses/courses.api';
import usePreference from '../Common/usePreference';
import { useOutbox } from '../Scoring/useOutbox';
import { useGuideFromNines } from './useNines';

/** A query for a course, with the golfer's unsent tees laid over it. A course that is itself unsent needs no server. */
export function useCourse(courseId, options) {
  const { entries } = useOutbox();
  const unsent = useMemo(() => unsentCourses(entries).find(({ id }) => id === courseId), [entries, courseId]);
  const query = useQuery({
    queryKey: COURSE_KEYS.course(courseId),
    queryFn: () => fetchCourse(courseId),
    enabled: Boolean(courseId) && !unsent,
    meta: { outlastsSignIn: true },
    ...options,
  });
  const course = unsent ?? query.data;
  const data = useMemo(() => course && withUnsentTees(course, entries), [course, entries]);
  return { ...query, data, error: unsent ? null : query.error };
}

/** A query for a course's guide. `pageOf(number)` always gives a page, blank until the guide has come. */
export function useGuide(courseId, options) {
  const { entries } = useOutbox();
  const isUnsent = unsentCourses(entries).some(({ id }) => id === courseId);
  const query = useQuery({
    queryKey: COURSE_KEYS.guide(courseId),
    queryFn: () => fetchGuide(courseId),
    enabled: Boolean(courseId) && !isUnsent,
    ...options,
  });
  const fromNines = useGuideFromNines(courseId);
  const guide = query.data ?? fromNines;
  const pages = guide?.holes ?? [];
  return {
    ...query,
    data: isUnsent ? { holes: [] } : guide,
    /** A course of which nothing is known is taken to have eighteen. */
    holeCountWith: (course, tee) => Math.max(pages.length, tee?.holes.length ?? course.holes ?? 18),
    pageOf: (number) =>
      withUnsentMarks(withUnsentNote(pages[number - 1] ?? { number }, courseId, entries), courseId, entries),
  };
}

/** `[tee, chooseTee]`: the tee asked for, else the one last chosen at this course, else its first, a rated one if any. */
export function useChosenTee(course, askedId) {
  const [lastId, remember] = usePreference(`tee:${course.id}`, null);
  const [chosenId, setChosenId] = useState(askedId);
  const withId = (teeId) => teeWithId(course.teeSets, teeId);

  function chooseTee(teeId) {
    // A golfer's copy goes once others agree with it, and the listed tee stays.
    const lastingId = withId(teeId)?.listedTee?.id ?? teeId;
    setChosenId(lastingId);
    remember(lastingId);
  }

  return [withId(chosenId) ?? withId(lastId) ?? course.teeSets.find(isRated) ?? course.teeSets[0], chooseTee];
}
