import { lineOf } from '@golf-community/rules/round/roundRights';
import { FIRST_DAY } from '@golf-community/rules/schemas/round';
import dayjs from 'dayjs';
import { useRef, useState } from 'react';
import { dayKey } from '../../helpers/Common/calendar.helper';
import { showFailure } from '../../helpers/Common/toast.helper';
import { newId } from '../../helpers/Device/id.helper';
import { haptics } from '../../helpers/Device/touch.helper';
import { confirmIfRepeated } from '../../helpers/Handicap/pastRound.helper';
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
  const lacksANine = [boxes.slice(0, 9), boxes.slice(9)].some(
    (nine) => nine.length > 0 && nine.every((box) => box === PICKED_UP),
  );
  return lacksANine
    ? `A card for your handicap needs all ${boxes.length} holes played. 0 is only for a pick-up.`
    : null;
}

const problemsWith = (date, boxes) => ({
  date: isPastDay(date) ? null : 'Choose the day that you played, and check its year.',
  boxes: boxesProblem(boxes),
});

/** One paper card after another, each played into the outbox and submitted, so that none needs a signal. */
export default function usePastRound({ course, tee, layout }, part) {
  const { user } = useSession();
  const keeper = useScorekeeper();
  const { trend = [], rounds = [], otherRounds = [] } = useHandicap().data ?? {};
  const [date, setDate] = useState(dayKey);
  // All eighteen are kept, so that choosing a nine by mistake loses nothing.
  const [typed, setTyped] = useState(EMPTY_CARD);
  const isEighteen = part === 'all';
  const boxes = isEighteen ? typed : typed.slice(0, 9);
  const setBoxes = (next) => setTyped([...next, ...typed.slice(next.length)]);
  const [status, setStatus] = useState('typing');
  const [lastSaved, setLastSaved] = useState();
  // A second tap, or a retry after a failure, goes on with the same round.
  const roundId = useRef(null);
  const problems = problemsWith(date, boxes);

  /** With no signal, the record does not have these yet. */
  const roundsOnPhone = () =>
    keeper.cards().flatMap((kept) => {
      const line = lineOf(kept, user.id);
      const isEarlier = line?.finished && kept.id !== roundId.current;
      return isEarlier ? { courseName: kept.courseName, playedAt: kept.startedAt, gross: line.gross } : [];
    });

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
    for (const [at, { number }] of players[0].tee.holes.entries()) {
      await keeper.act(id, { type: 'score', number, scores: [{ playerId: players[0].id, ...boxScore(boxes[at]) }] });
    }
    await keeper.act(id, { type: 'finish' });
    if (isEighteen) await keeper.act(id, { type: 'submit' });
    return id;
  }

  async function submit() {
    if (problems.date || problems.boxes) {
      haptics.refuse();
      return setStatus('refused');
    }
    const card = { date, gross: boxTotal(boxes), courseName: course.name };
    if (!(await confirmIfRepeated(card, [...roundsOnPhone(), ...rounds, ...otherRounds]))) return;
    setStatus('saving');
    try {
      setLastSaved({ ...card, towards: isEighteen ? 'index' : 'whs', roundId: await playCard() });
      roundId.current = null;
      setTyped(EMPTY_CARD);
      haptics.succeed();
    } catch (error) {
      showFailure(error);
    }
    setStatus('typing');
  }

  const errors = status === 'refused' ? problems : {};
  return { date, setDate, boxes, setBoxes, errors, lastSaved, submit, isSaving: status === 'saving' };
}
