import { isSameTee } from '@golf-community/rules/courses/ownTees';
import { playersOn, SIDES } from '@golf-community/rules/games/sides';
import { hasStopped, holeInPlay } from '@golf-community/rules/round/cardProgress';
import { lineOf } from '@golf-community/rules/round/roundRights';
import { PLAYERS_ON_A_CARD } from '@golf-community/rules/round/roundSetup';
import { useState } from 'react';
import { namesText } from '../../helpers/Common/wording.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import { withLastTyped } from '../../helpers/Handicap/playingIndex.helper';
import useSession from '../Account/useSession';
import usePreference from '../Common/usePreference';
import { useCourse } from '../Courses/useCourse';
import { useOwnScorecards } from '../Courses/useOwnCourses';
import { useTypedHandicaps } from '../Rounds/useTypedHandicaps';
import { useRoundAction } from './useKeptRounds';
import useScorekeeper from './useScorekeeper';

const teeIdsOf = (card) => [...new Set(card.players.map((player) => player.tee.id))];

/** Those who would be left on a card with no account playing, while other cards wait for their scores. */
function guestsLeftBy(card, leaver) {
  const others = card.players.filter((player) => player.id !== leaver.id && !hasStopped(player));
  const onCard = others.filter((player) => player.card === leaver.card);
  return leaver.userId && onCard.length < others.length && !onCard.some((player) => player.userId) ? onCard : [];
}

const askIfLeavingToo = (guests) =>
  confirm({
    title: `${guests.length === 1 ? 'Is' : 'Are'} ${namesText(guests.map((guest) => guest.name))} leaving too?`,
    message: 'Nobody else on this card has an account, and games will wait for their scores.',
    confirmLabel: 'Leaving too',
    cancelLabel: 'Playing on',
  });

/** Who is on one card, the `tees` open to them, and how someone joins or is changed mid-round. */
export function useCardPlayers(card, cardNumber) {
  const keeper = useScorekeeper();
  const attempt = useRoundAction(card.id);
  const handicaps = useTypedHandicaps();
  const courseTees = useCourse(card.courseId).data?.teeSets ?? [];
  const players = card.players.filter((player) => player.card === cardNumber);

  // The round's own copies come first, since they hold its corrections.
  const teeIds = teeIdsOf(card);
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
      await attempt({
        type: 'addPlayer',
        player: { ...withLastTyped(handicaps.recall(newcomer)), tee, side, joinHole, card: cardNumber },
      });
    }
  }

  async function change(player, changes) {
    const isStored = await attempt({ type: 'changePlayer', playerId: player.id, changes });
    if (isStored && 'declaredIndex' in changes) handicaps.remember([{ ...player, ...changes }]);
    const guests = isStored && changes.retired ? guestsLeftBy(card, player) : [];
    if (guests.length > 0 && (await askIfLeavingToo(guests)))
      await Promise.all(guests.map((guest) => change(guest, changes)));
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
  const own = lineOf(card, useSession().user.id);
  const [keeps, setKeeps] = useState(Boolean(card.courseId));

  async function correct({ shared, ...tee }) {
    await keeper.act(card.id, { type: 'changeTee', tee });
    if (!keeps) return;
    const earlierCopy = course.teeSets.find((other) => other.own && isSameTee(other, tee));
    const saved = await saveTee(course, { ...tee, shared, id: earlierCopy?.id ?? tee.id });
    if (!own || own.tee.id === tee.id) await chooseNextTime(saved.id);
  }

  const tees = teeIdsOf(card).map((id) => keeper.teeOf(card.id, id));
  return { tee: keeper.teeOf(card.id, teeSetId), tees, course, correct, keeps, setKeeps };
}
