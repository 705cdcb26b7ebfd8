import { isSameTee } from '@golf-community/rules/courses/ownTees';
import { useState } from 'react';
import usePreference from '../Common/usePreference';
import useCourse from '../Courses/useCourse';
import useOwnCards from '../Courses/useOwnCards';
import useScorekeeper from './useScorekeeper';

/** A round's own copy of a tee. `correct` rescores this round and, while `keeps`, saves the golfer's own for the next. */
export default function useRoundTee(card, teeSetId) {
  const keeper = useScorekeeper();
  const { saveTee } = useOwnCards();
  const course = useCourse(card.courseId).data ?? { id: card.courseId, name: card.courseName, teeSets: [] };
  const [, chooseNextTime] = usePreference(`tee:${card.courseId}`, null);
  const [keeps, setKeeps] = useState(Boolean(card.courseId));

  async function correct(tee) {
    await keeper.act(card.id, { type: 'changeTee', tee });
    if (!keeps) return;
    const earlierCopy = course.teeSets.find((other) => other.own && isSameTee(other, tee));
    const saved = await saveTee(course, { ...tee, id: earlierCopy?.id ?? tee.id });
    await chooseNextTime(saved.id);
  }

  return { tee: keeper.teeOf(card.id, teeSetId), correct, keeps, setKeeps };
}
