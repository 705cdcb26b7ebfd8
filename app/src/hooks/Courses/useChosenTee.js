import { isRated } from '@golf-community/rules/courses/tees';
import { useState } from 'react';
import usePreference from '../Common/usePreference';

/** `[tee, chooseTee]`: the tee asked for, else the one last chosen at this course, else its first, a rated one if any. */
export default function useChosenTee(course, askedId) {
  const [lastId, remember] = usePreference(`tee:${course.id}`, null);
  const [chosenId, setChosenId] = useState(askedId);
  const withId = (teeId) =>
    course.teeSets.find(({ id, listedTee }) => id === teeId || (listedTee && listedTee.id === teeId));

  function chooseTee(teeId) {
    setChosenId(teeId);
    remember(teeId);
  }

  return [withId(chosenId) ?? withId(lastId) ?? course.teeSets.find(isRated) ?? course.teeSets[0], chooseTee];
}
