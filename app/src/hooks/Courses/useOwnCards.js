import { newId } from '../../helpers/Device/id.helper';
import useScorekeeper from '../Scoring/useScorekeeper';

/** Writes to the golfer's own courses, tees and notes. Each resolves once it is stored on the phone, signal or none. */
export default function useOwnCards() {
  const keeper = useScorekeeper();
  return {
    /** Resolves to the new course's id. */
    async addCourse(details, tee) {
      const course = { ...details, id: newId(), teeSets: [{ ...tee, id: newId() }] };
      await keeper.addCourse(course);
      return course.id;
    },

    /** Resolves to the tee as saved. A listed tee is everyone's, so a change to one is saved as the golfer's own copy. */
    async saveTee(course, tee) {
      const isOwn = course.teeSets.some(({ id, own }) => own && id === tee.id);
      const saved = { ...tee, id: isOwn ? tee.id : newId() };
      await keeper.addTee(course, saved);
      return saved;
    },

    removeTee: keeper.removeTee,
    noteHole: keeper.noteHole,
  };
}
