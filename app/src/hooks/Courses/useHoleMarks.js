import { isAtCourse, isSharp } from '@golf-community/rules/geometry/marks';
import { showFailure } from '../../helpers/Common/toast.helper';
import { haptics } from '../../helpers/Device/touch.helper';
import useSession from '../Account/useSession';
import useScorekeeper from '../Scoring/useScorekeeper';
import { useLivePosition } from './useLivePosition';

/** Marks a guide page's `tee` or `green` where the golfer stands, through the outbox. */
export default function useHoleMarks(course, { number, shapes, ownMarks = [] }) {
  const keeper = useScorekeeper();
  const { user } = useSession();
  const { fix } = useLivePosition();
  const hasAccount = Boolean(user) && !user.isVisitor;
  const isOffered = hasAccount && !shapes && Boolean(fix) && isAtCourse(fix, course);
  const save = (spot, mark) => keeper.markHole(course, { number, spot, mark }).then(() => haptics.save(), showFailure);
  return {
    hasAccount,
    isOffered,
    canMark: isOffered && isSharp(fix),
    hasMarked: (spot) => ownMarks.includes(spot),
    mark: (spot) => save(spot, fix),
    unmark: (spot) => save(spot, null),
  };
}
