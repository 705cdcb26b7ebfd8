import { isSameTee } from '@golf-community/rules/courses/ownTees';
import { playersOn, SIDES } from '@golf-community/rules/games/sides';
import { holeInPlay } from '@golf-community/rules/round/cardProgress';
import { PLAYERS_ON_A_CARD } from '@golf-community/rules/round/roundSetup';
import { useState } from 'react';
import usePreference from '../Common/usePreference';
import { useCourse } from '../Courses/useCourse';
import { useOwnScorecards } from '../Courses/useOwnCourses';
import { useTypedHandicaps } from '../Rounds/useTypedHandicaps';
import { useRoundAction } from './useKeptRounds';
import useScorekeeper from './useScorekeeper';

/** Who is on one card, the `tees` open to them, and how someone joins or is changed mid-round. */
export function useCardPlayers(card, cardNumber) {
  const keeper = useScorekeeper();
  const attempt = useRoundAction(card.id);
  const handicaps = useTypedHandicaps();
  const courseTees = useCourse(card.courseId).data?.teeSets ?? [];
  const players = card.players.filter((player) => player.card === cardNumber);

  // The round's own copies come first, since they hold its corrections.
  const teeIds = [...new Set(card.players.map((player) => player.tee.id))];
  const roundTees = teeIds.map((id) => keeper.teeOf(card.id, id));
  const fits = (tee) => !teeIds.includes(tee.id) && tee.holes.length === roundTees[0].holes.length;

  const hasBegun = card.players.some((player) => player.thru > 0);
  const joinHole = hasBegun ? holeInPlay(card, players) : null;

  function smallerSide() {
    const playing = keeper.cardOf(card.id).players.filter((player) => !player.retired);
    const sides = card.mode === 'fourball' ? SIDES : players.map((player) => player.side);
    return sides.reduce((a, b) => (playersOn(b, playing).length < playersOn(a, playing).length ? b : a));
  }

  async function add(newcomers) {
    const tee = keeper.teeOf(card.id, players[0].tee.id);
    for (const newcomer of newcomers) {
      const side = card.play ? smallerSide() : null;
      const declaredIndex = handicaps.recall(newcomer);
      await attempt({
        type: 'addPlayer',
        player: { ...newcomer, declaredIndex, tee, side, joinHole, card: cardNumber },
      });
    }
  }

  async function change(player, changes) {
    const isStored = await attempt({ type: 'changePlayer', playerId: player.id, changes });
    if (isStored && 'declaredIndex' in changes) handicaps.remember([{ ...player, ...changes }]);
    return isStored;
  }

  return {
    players,
    tees: [...roundTees, ...courseTees.filter(fits)],
    freePlaces: PLAYERS_ON_A_CARD - players.filter((player) => !player.retired).length,
    joinHole,
    add,
    change,
  };
}

/** A round's own copy of a tee. `correct` rescores this round and, while `keeps`, saves it to the course for the next. */
export function useRoundTee(card, teeSetId) {
  const keeper = useScorekeeper();
  const { saveTee } = useOwnScorecards();
  const course = useCourse(card.courseId).data ?? { id: card.courseId, name: card.courseName, teeSets: [] };
  const [, chooseNextTime] = usePreference(`tee:${card.courseId}`, null);
  const [keeps, setKeeps] = useState(Boolean(card.courseId));

  async function correct({ shared, ...tee }) {
    await keeper.act(card.id, { type: 'changeTee', tee });
    if (!keeps) return;
    const earlierCopy = course.teeSets.find((other) => other.own && isSameTee(other, tee));
    const saved = await saveTee(course, { ...tee, shared, id: earlierCopy?.id ?? tee.id });
    await chooseNextTime(saved.id);
  }

  return { tee: keeper.teeOf(card.id, teeSetId), course, correct, keeps, setKeeps };
}
