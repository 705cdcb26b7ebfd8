import { useNavigation } from '@react-navigation/native';
import { useReducer, useState } from 'react';
import { showToast } from '../../helpers/Common/toast.helper';
import { haptics } from '../../helpers/Device/touch.helper';
import { planRound } from '../../helpers/Rounds/roundPlan.helper';
import { draftPlayer, reviseDraft } from '../../reducers/roundDraft.reducer';
import useSession from '../Account/useSession';
import useFriends from '../Circle/useFriends';
import useDiscardWarning from '../Common/useDiscardWarning';
import useChosenTee from '../Courses/useChosenTee';
import useOwnCards from '../Courses/useOwnCards';
import useStartRound from '../Scoring/useStartRound';
import useCourseToPlay from './useCourseToPlay';
import useTypedHandicaps from './useTypedHandicaps';

const NO_COURSE = { id: null, teeSets: [] };

/** Setting up a round, from `makeDraft()`. The route's `courseId` comes first, as other screens return with one. */
export default function useRoundDraft(makeDraft, courseId) {
  const navigation = useNavigation();
  const { user } = useSession();
  const circle = useFriends();
  const startRound = useStartRound();
  const { saveTee } = useOwnCards();
  const handicaps = useTypedHandicaps();
  const withHandicap = (player) => ({ ...player, declaredIndex: handicaps.recall(player) });
  const [first] = useState(() => {
    const made = makeDraft();
    return { ...made, players: made.players.map(withHandicap) };
  });
  const [draft, dispatch] = useReducer(reviseDraft, first);
  const hasNewGuest = draft.players.some(
    ({ id, guestName }) => guestName && !first.players.some((old) => old.id === id),
  );
  const allowLeaving = useDiscardWarning(hasNewGuest && draft.mode !== 'tournament');

  const isOtherCourse = courseId && courseId !== draft.course?.id;
  const { course, isLoading } = useCourseToPlay(isOtherCourse ? { id: courseId } : draft.course);
  const [tee, chooseTee] = useChosenTee(course ?? NO_COURSE, draft.teeId);
  const plan = course && planRound({ draft, course, tee, user, friends: circle.data ? circle.friends : null });
  const set = (changes) => dispatch({ type: 'set', changes });

  async function start() {
    try {
      const { id } = await startRound(plan.request);
      handicaps.remember(plan.request.players);
      haptics.succeed();
      allowLeaving();
      navigation.replace('HoleEntry', { roundId: id });
    } catch (error) {
      showToast(error.message);
    }
  }

  function chooseCourse({ id, name, holes }) {
    set({ course: { id, name, holes } });
    navigation.setParams({ courseId: id });
  }

  async function correctTee(corrected) {
    const saved = await saveTee(course, corrected);
    if (corrected.id === tee.id) chooseTee(saved.id);
    dispatch({ type: 'replaceTee', fromId: corrected.id, toId: saved.id });
  }

  return {
    draft,
    course,
    isLoading,
    tee,
    plan,
    set,
    start,
    chooseCourse,
    chooseTee,
    correctTee,
    chooseMode: (mode) => dispatch({ type: 'chooseMode', mode }),
    addPlayers: (players, card) =>
      dispatch({
        type: 'addPlayers',
        players: players.map((player) => draftPlayer({ ...withHandicap(player), card })),
      }),
    changePlayer: (id, changes) => dispatch({ type: 'changePlayer', id, changes }),
    movePlayer: (id, field, to) => dispatch({ type: 'movePlayer', id, field, to }),
    removePlayer: (id) => dispatch({ type: 'removePlayer', id }),
  };
}
