import { useNavigation } from '@react-navigation/native';
import { useReducer, useState } from 'react';
import { ROUTES } from '../../constants/routes.constants';
import { showToast } from '../../helpers/Common/toast.helper';
import { newId } from '../../helpers/Device/id.helper';
import { haptics } from '../../helpers/Device/touch.helper';
import { plainTee, planRound } from '../../helpers/Rounds/roundPlan.helper';
import { draftPlayer, reviseDraft } from '../../reducers/roundDraft.reducer';
import useSession from '../Account/useSession';
import { useFriends } from '../Circle/useFriends';
import useDiscardWarning from '../Common/useDiscardWarning';
import { useChosenTee, useCourse } from '../Courses/useCourse';
import { useOwnScorecards } from '../Courses/useOwnCourses';
import { useKeptRounds, useStartRound } from '../Scoring/useKeptRounds';
import useScorekeeper from '../Scoring/useScorekeeper';
import { useTypedHandicaps } from './useTypedHandicaps';

const NO_COURSE = { id: null, teeSets: [] };

/**
 * A course `{ id, name, holes? }` with at least one tee to play from, whatever the signal: its own, else those of the
 * last round there on this phone, else a plain card. Null while there is no course to show.
 */
function useCourseToPlay(chosen) {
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
  const hasScorecard = known.length > 0;
  const teeSets = hasScorecard ? known : [plainTee(plainTeeId, query.data ?? chosen)];
  return { course: { ...chosen, ...query.data, teeSets, hasScorecard, isOnPhone: Boolean(query.data) }, isLoading };
}

/** Setting up a round, from `makeDraft()`. The route's `courseId` comes first, as other screens return with one. */
export function useRoundDraft(makeDraft, courseId) {
  const navigation = useNavigation();
  const { user } = useSession();
  const circle = useFriends();
  const startRound = useStartRound();
  const { saveTee } = useOwnScorecards();
  const handicaps = useTypedHandicaps();
  const [first] = useState(() => {
    const made = makeDraft();
    return { ...made, players: made.players.map(handicaps.recall) };
  });
  const [draft, dispatch] = useReducer(reviseDraft, first);
  const hasNewGuest = draft.players.some(
    ({ id, guestName }) => guestName && !first.players.some((old) => old.id === id),
  );
  const hasNewTerms = draft.sideGames !== first.sideGames || draft.stake !== first.stake;
  const allowLeaving = useDiscardWarning((hasNewGuest || hasNewTerms) && draft.mode !== 'tournament');

  const isOtherCourse = courseId && courseId !== draft.course?.id;
  const { course, isLoading } = useCourseToPlay(isOtherCourse ? { id: courseId } : draft.course);
  const [tee, chooseTee] = useChosenTee(course ?? NO_COURSE, draft.teeId);
  const isJoining = draft.mode === 'tournament';
  const plan =
    course && !isJoining && planRound({ draft, course, tee, user, friends: circle.data ? circle.friends : null });
  const mode = plan ? plan.request.mode : draft.mode;
  const set = (changes) => dispatch({ type: 'set', changes });

  async function start() {
    try {
      const { id } = await startRound(plan.request);
      handicaps.remember(plan.request.players);
      haptics.succeed();
      allowLeaving();
      navigation.replace(ROUTES.HOLE_ENTRY, { roundId: id });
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
    mode,
    course,
    isLoading,
    tee,
    plan,
    set,
    start,
    chooseCourse,
    chooseTee,
    correctTee,
    chooseMode: (chosen) => chosen !== mode && dispatch({ type: 'chooseMode', mode: chosen }),
    chooseGame: ({ game, play }) => dispatch({ type: 'chooseGame', game, play }),
    agreeGame: ({ id = newId(), ...terms }, currency) =>
      dispatch({ type: id === draft.id ? 'agreeMainGame' : 'agreeSideGame', terms: { ...terms, id }, currency }),
    dropGame: (id) => dispatch({ type: 'dropGame', id }),
    addPlayers: (players, cardNumber) =>
      dispatch({
        type: 'addPlayers',
        players: players.map((player) => draftPlayer({ ...handicaps.recall(player), card: cardNumber })),
      }),
    changePlayer: (id, changes) => dispatch({ type: 'changePlayer', id, changes }),
    movePlayer: (id, field, to) => dispatch({ type: 'movePlayer', id, field, to }),
    removePlayer: (id) => dispatch({ type: 'removePlayer', id }),
  };
}
