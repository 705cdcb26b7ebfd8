import { GAMES, playOf } from '@golf-community/rules/games/games';
import { wholeOptions } from '@golf-community/rules/games/options';
import { gameProblem } from '@golf-community/rules/games/setup';
import { isAbsent, sidesAmong } from '@golf-community/rules/games/sides';
import { indexPlayedOff } from '@golf-community/rules/handicap/handicap';
import { buildCard } from '@golf-community/rules/round/card';
import { scoreOn } from '@golf-community/rules/round/cardProgress';
import { PLAYERS_ON_A_CARD } from '@golf-community/rules/round/roundSetup';
import { savedScore } from '../../helpers/Scoring/draft.helper';

/** Alternate strokes need two. Someone alone plays off what two of their handicap would, so this moves no result. */
function asPair(side) {
  const [first, second] = [...side].sort((a, b) => a.retired - b.retired);
  return [first, second ?? { ...first, userId: null, name: 'Absent partner' }];
}

/** A tournament allows short sides, and a round does not start with them. With a ball each, they play for themselves. */
function formatFor({ game, play, options }, lines) {
  if (!play || !gameProblem({ game, play, options, sides: sidesAmong(lines) })) return { game, play, options };
  const alone = { game: GAMES[game].twoSides ? 'stroke' : game, play: null };
  return { ...alone, options: wholeOptions({ ...alone, options }) };
}

/**
 * Makes a private round of the golfer's own from a flight that the server no longer has for them, with their partners
 * as guests. Its refused entries go only once the new round is stored. Answers the new Card.
 */
export async function keepLostFlight(keeper, roundId, userId) {
  const flight = keeper.roundAsScored(roundId);
  const { courseId, courseName, teeSetId, allowance, layout, startHole } = flight;
  const played = buildCard(flight).players.filter((line) => !isAbsent(line));
  const lines = playOf(flight).mostOnSide === 2 ? sidesAmong(played).flatMap(asPair) : played;
  const { game, play, options } = formatFor(flight, lines);
  const players = lines.map(({ userId: accountId, name, tee, index, declaredIndex, side }, at) => ({
    ...(accountId === userId ? { userId, name } : { guestName: name, formerUserId: accountId }),
    tee,
    side,
    card: 1 + Math.floor(at / PLAYERS_ON_A_CARD),
    index: null,
    declaredIndex: indexPlayedOff({ index, declaredIndex }),
  }));
  const startedAt = new Date(Math.min(Date.parse(flight.startedAt), Date.now())).toISOString();
  const facts = { courseId, courseName, teeSetId, game, play, options, allowance, layout, startHole, startedAt };
  const own = await keeper.startRound({
    ...facts,
    mode: play || lines.length > PLAYERS_ON_A_CARD ? 'group' : 'individual',
    visibility: 'private',
    players,
  });

  for (const number of own.order) {
    const scores = lines.flatMap((line, at) =>
      scoreOn(line, number) ? { playerId: own.players[at].id, ...savedScore(line, number) } : [],
    );
    if (scores.length > 0) await keeper.act(own.id, { type: 'score', number, scores });
  }
  await keeper.outbox.discardRound(roundId);
  return own;
}
