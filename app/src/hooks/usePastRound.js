import dayjs from 'dayjs';
import { useRef, useState } from 'react';
import { dayKey } from '../helpers/calendar.helper';
import { newId } from '../helpers/id.helper';
import { boxScore, boxTotal } from '../helpers/paperCard.helper';
import { showFailure } from '../helpers/toast.helper';
import { haptics } from '../helpers/touch.helper';
import useHandicap from './useHandicap';
import useScorekeeper from './useScorekeeper';
import useSession from './useSession';

const EMPTY_CARD = Array(18).fill(null);

/** Taking today's clock time keeps cards from one day in the order that they were typed. */
const startOn = (date) => dayjs(`${date}T${dayjs().format('HH:mm:ss.SSS')}`);

function problemsWith(date, boxes) {
  const empty = boxes.flatMap((box, at) => (box === null ? [at + 1] : []));
  return {
    date: !date || date > dayKey() ? 'Choose the day that you played.' : null,
    boxes: empty.length > 0 ? `Hole ${empty[0]} needs a score, or 0 for a pick-up.` : null,
  };
}

/** One paper card after another, each played into the outbox and submitted, so that none needs a signal. */
export default function usePastRound({ course, tee, layout }) {
  const { user } = useSession();
  const keeper = useScorekeeper();
  const trend = useHandicap().data?.trend ?? [];
  const [date, setDate] = useState(dayKey);
  const [boxes, setBoxes] = useState(EMPTY_CARD);
  const [status, setStatus] = useState('typing');
  const [lastSaved, setLastSaved] = useState(null);
  // A second tap, or a retry after a failure, goes on with the same round.
  const roundId = useRef(null);
  const problems = problemsWith(date, boxes);

  async function playCard() {
    const startedAt = startOn(date);
    const index = trend.findLast((point) => startedAt.isAfter(point.playedAt))?.index ?? null;
    const { id, players } = await keeper.startRound({
      id: (roundId.current ??= newId()),
      courseId: course.id,
      courseName: course.name,
      teeSetId: tee.id,
      mode: 'individual',
      layout,
      startedAt: startedAt.toISOString(),
      players: [{ userId: user.id, name: user.displayName, tee, index }],
    });
    for (const [at, box] of boxes.entries()) {
      await keeper.act(id, { type: 'score', number: at + 1, scores: [{ playerId: players[0].id, ...boxScore(box) }] });
    }
    await keeper.act(id, { type: 'finish' });
    await keeper.act(id, { type: 'submit' });
    return id;
  }

  async function submit() {
    if (problems.date || problems.boxes) {
      haptics.refuse();
      return setStatus('refused');
    }
    setStatus('saving');
    try {
      setLastSaved({ roundId: await playCard(), date, gross: boxTotal(boxes) });
      roundId.current = null;
      setBoxes(EMPTY_CARD);
      haptics.succeed();
    } catch (error) {
      showFailure(error);
    }
    setStatus('typing');
  }

  const errors = status === 'refused' ? problems : {};
  return { date, setDate, boxes, setBoxes, errors, lastSaved, submit, isSaving: status === 'saving' };
}
