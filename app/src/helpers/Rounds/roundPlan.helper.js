import { BrokenRule } from '@golf-community/rules/common/brokenRule';
import { teeWithId } from '@golf-community/rules/courses/ownTees';
import { layoutsFor, teeAsPlayed } from '@golf-community/rules/courses/tees';
import { usualAllowance } from '@golf-community/rules/games/setup';
import { buildCard } from '@golf-community/rules/round/card';
import { ANONYMOUS_NAME } from '@golf-community/rules/round/roundActions';
import { newRound, PLACES_IN } from '@golf-community/rules/round/roundSetup';
import { mainGameOf, modeOf, onSides, sideGamesOf } from '../Games/draftGames.helper';
import { playingIndexOf, withLastTyped } from '../Handicap/playingIndex.helper';

/** Stands in where a course has no card: what is known of it, and par 4 elsewhere. It is corrected in play. */
export const plainTee = (id, { holes, knownHoles = [] }) => ({
  id,
  name: 'Plain card',
  holes: Array.from({ length: holes ?? 18 }, (_, at) => ({
    number: at + 1,
    par: knownHoles[at]?.par ?? 4,
    strokeIndex: knownHoles[at]?.strokeIndex,
  })),
});

/** Who plays when a round is repeated: not the nameless or blocked, nor anyone who left and had their place taken. */
export function playersToRepeat(card) {
  const named = card.players.filter((player) => player.guestName !== ANONYMOUS_NAME && !player.blockedIds?.length);
  const isOverfull = (player, field) =>
    player[field] !== null && named.filter((other) => other[field] === player[field]).length > PLACES_IN[field];
  return named.filter((player) => !(player.retired && (isOverfull(player, 'card') || isOverfull(player, 'side'))));
}

/** Today's name and index. `friends` is null while unknown; once known, someone outside it plays as a guest. */
function asOfToday(player, user, friends) {
  if (!player.userId) return player;
  const account = [user, ...(friends ?? [])].find(({ id }) => id === player.userId);
  if (account) return { ...player, name: account.displayName, index: playingIndexOf(account) };
  return friends ? { ...player, userId: null, formerUserId: player.userId, guestName: player.name } : player;
}

function preview(request, userId) {
  try {
    return { card: buildCard(newRound(request, userId)), problem: null };
  } catch (error) {
    if (error instanceof BrokenRule) return { card: null, problem: error.message };
    throw error;
  }
}

/**
 * What a draft comes to on a course: the `request` that starts it, and either its `card` or the `problem` that stops
 * it. A choice that does not fit the tee, such as the back nine of a nine-hole course, gives way to the usual one.
 */
export function planRound({ draft, course, tee, user, friends }) {
  const { id, currency, visibility } = draft;
  const main = mainGameOf(draft);
  const sideGames = sideGamesOf(draft, main);
  const { game, play, options, stake } = main;
  const layouts = layoutsFor(tee.holes.length);
  const layout = layouts.includes(draft.layout) ? draft.layout : layouts[0];
  const holeNumbers = teeAsPlayed(tee, layout).holes.map((hole) => hole.number);

  const players = onSides(draft.players, main).map(({ teeId, ...player }) => ({
    ...withLastTyped(asOfToday(player, user, friends)),
    tee: teeWithId(course.teeSets, teeId) ?? tee,
    card: draft.mode === 'group' ? player.card : 1,
  }));
  const request = {
    id,
    mode: modeOf(draft, main),
    game,
    play,
    options,
    stake,
    currency,
    sideGames,
    visibility,
    layout,
    courseId: course.id,
    courseName: course.name,
    teeSetId: tee.id,
    allowance: draft.allowance ?? undefined,
    startHole: holeNumbers.includes(draft.startHole) ? draft.startHole : holeNumbers[0],
    players,
  };
  const round = { main, sideGames, players, currency, holeNumbers };
  return { request, round, layouts, holeNumbers, usualAllowance: usualAllowance(main), ...preview(request, user.id) };
}
