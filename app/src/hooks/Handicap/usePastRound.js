import { lineOf } from '@golf-community/rules/round/roundRights';
import { FIRST_DAY } from '@golf-community/rules/schemas/round';
import dayjs from 'dayjs';
import { useRef, useState } from 'react';
import { dayKey, formatDate } from '../../helpers/Common/calendar.helper';
import { showFailure } from '../../helpers/Common/toast.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import { newId } from '../../helpers/Device/id.helper';
import { haptics } from '../../helpers/Device/touch.helper';
import { boxScore, boxTotal, PICKED_UP } from '../../helpers/Scoring/paperCard.helper';
import useSession from '../Account/useSession';
import useScorekeeper from '../Scoring/useScorekeeper';
import { useHandicap } from './useHandicap';

const EMPTY_CARD = Array(18).fill(null);

/** Taking today's clock time keeps cards from one day in the order that they were typed. */
const startOn = (date) => dayjs(`${date}T${dayjs().format('HH:mm:ss.SSS')}`);

const isPastDay = (date) => date?.length === FIRST_DAY.length && date >= FIRST_DAY && date <= dayKey();

function boxesProblem(boxes) {
  if (boxes.includes(null)) return `Hole ${boxes.indexOf(null) + 1} needs a score, or 0 for a pick-up.`;
  const lacksANine = [boxes.slice(0, 9), boxes.slice(9)].some((nine) => nine.every((box) => box === PICKED_UP));
  return lacksANine ? 'A card for your handicap needs all 18 holes played. 0 is only for a pick-up.' : null;
}

const problemsWith = (date, boxes) => ({
  date: isPastDay(date) ? null : 'Choose the day that you played, and check its year.',
  boxes: boxesProblem(boxes),
});

function confirmRepeat({ date, gross, courseName }, earlier) {
  const place = earlier.courseName === courseName ? 'here' : `at ${earlier.courseName}`;
  return confirm({
    title: 'Add this round again?',
    message: `You already have a round${gross ? ` of ${gross}` : ''} ${place} on ${formatDate(date)}. You would have both.`,
    confirmLabel: 'Add it again',
  });
}

/** One paper card after another, each played into the outbox and submitted, so that none needs a signal. */
export default function usePastRound({ course, tee, layout }) {
  const { user } = useSession();
  const keeper = useScorekeeper();
  const { trend = [], rounds = [], otherRounds = [] } = useHandicap().data ?? {};
  const [date, setDate] = useState(dayKey);
  const [boxes, setBoxes] = useState(EMPTY_CARD);
  const [status, setStatus] = useState('typing');
  const [lastSaved, setLastSaved] = useState();
  // A second tap, or a retry after a failure, goes on with the same round.
  const roundId = useRef(null);
  const problems = problemsWith(date, boxes);

  /** By day and total alone, since a course can be renamed, or spelt another way in an import. */
  function findEarlier(card) {
    // With no signal, the record does not have these yet.
    const onPhone = keeper.cards().flatMap((kept) => {
      const line = lineOf(kept, user.id);
      const isEarlier = line?.finished && kept.id !== roundId.current;
      return isEarlier ? { courseName: kept.courseName, playedAt: kept.startedAt, gross: line.gross } : [];
    });
    return [...onPhone, ...rounds, ...otherRounds].find(
      ({ playedAt, gross }) => gross === card.gross && dayKey(playedAt) === card.date,
    );
  }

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
    const earlier = findEarlier(card);
    if (earlier && !(await confirmRepeat(card, earlier))) return;
    setStatus('saving');
    try {
      setLastSaved({ ...card, roundId: await playCard() });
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
