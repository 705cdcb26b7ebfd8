import { useState } from 'react';
import { newId } from '../../helpers/Device/id.helper';
import { plainTee } from '../../helpers/Rounds/roundPlan.helper';
import useCourse from '../Courses/useCourse';
import useKeptRounds from '../Scoring/useKeptRounds';
import useScorekeeper from '../Scoring/useScorekeeper';

/**
 * A course `{ id, name, holes? }` with at least one tee to play from, whatever the signal: its own, else those of the
 * last round there on this phone, else a plain card. Null while there is no course to show.
 */
export default function useCourseToPlay(chosen) {
  const query = useCourse(chosen?.id);
  const { teeOf } = useScorekeeper();
  const [plainTeeId] = useState(newId);
  // A course that has left the directory lives on in its rounds by name.
  const isThere = (card) => (card.courseId ?? card.courseName) === (chosen?.id ?? chosen?.name);
  const lastCard = useKeptRounds().cards.find(isThere);

  const name = query.data?.name ?? chosen?.name;
  const isLoading = query.isLoading && !lastCard;
  if (!name || isLoading) return { course: null, isLoading };

  const lastTees = [...new Set(lastCard?.players.map((player) => player.tee.id))].map((id) => teeOf(lastCard.id, id));
  const known = query.data?.teeSets.length ? query.data.teeSets : lastTees;
  const hasCard = known.length > 0;
  const teeSets = hasCard ? known : [plainTee(plainTeeId, query.data ?? chosen)];
  return { course: { ...chosen, ...query.data, teeSets, hasCard, isOnPhone: Boolean(query.data) }, isLoading };
}
