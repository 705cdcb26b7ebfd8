import { FIRST_DAY } from '@golf-community/rules/schemas/round';
import dayjs from 'dayjs';
import { useRef, useState } from 'react';
import { dayKey, formatDate } from '../helpers/calendar.helper';
import { confirm } from '../helpers/confirm.helper';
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

const isPastDay = (date) => date?.length === FIRST_DAY.length && date >= FIRST_DAY && date <= dayKey();

function problemsWith(date, boxes) {
  const empty = boxes.flatMap((box, at) => (box === null ? [at + 1] : []));
  return {
    date: isPastDay(date) ? null : 'Choose the day that you played, and check its year.',
    boxes: empty.length > 0 ? `Hole ${empty[0]} needs a score, or 0 for a pick-up.` : null,
  };
}

const confirmRepeat = ({ date, gross }) =>
  confirm({
    title: 'Add this round again?',
    message: `You already have a round${gross ? ` of ${gross}` : ''} here on ${formatDate(date)}. Both would count.`,
    confirmLabel: 'Add it again',
  });

/** One paper card after another, each played into the outbox and submitted, so that none needs a signal. */
export default function usePastRound({ course, tee, layout }) {
  const { user } = useSession();
  const keeper = useScorekeeper();
  const { trend = [], rounds = [] } = useHandicap().data ?? {};
  const [date, setDate] = useState(dayKey);
  const [boxes, setBoxes] = useState(EMPTY_CARD);
  const [status, setStatus] = useState('typing');
  // With no signal, the record does not have these yet.
  const [saved, setSaved] = useState([]);
  // A second tap, or a retry after a failure, goes on with the same round.
  const roundId = useRef(null);
  const problems = problemsWith(date, boxes);

  const isRepeat = (card) =>
    [...saved, ...rounds.map((round) => ({ ...round, date: dayKey(round.playedAt) }))].some(
      (other) => other.date === card.date && other.gross === card.gross && other.courseName === card.courseName,
    );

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
    const card = { date, gross: boxTotal(boxes), courseName: course.name };
    if (isRepeat(card) && !(await confirmRepeat(card))) return;
    setStatus('saving');
    try {
      setSaved([...saved, { ...card, roundId: await playCard() }]);
      roundId.current = null;
      setBoxes(EMPTY_CARD);
      haptics.succeed();
    } catch (error) {
      showFailure(error);
    }
    setStatus('typing');
  }

  const errors = status === 'refused' ? problems : {};
  return { date, setDate, boxes, setBoxes, errors, lastSaved: saved.at(-1), submit, isSaving: status === 'saving' };
}
