import { indexPlayedOff } from '@golf-community/rules/handicap/handicap';
import { buildCard } from '@golf-community/rules/round/card';
import { scoreOn } from '@golf-community/rules/round/cardProgress';
import { savedScore } from '../../helpers/Scoring/draft.helper';

/**
 * Makes a private round of the golfer's own from a flight that the server no longer has for them, with their partners
 * as guests. Its refused entries go only once the new round is stored. Answers the new Card.
 */
export async function keepLostFlight(keeper, roundId, userId) {
  const flight = keeper.roundAsScored(roundId);
  const { courseId, courseName, teeSetId, game, play, options, allowance, layout, startHole } = flight;
  // Someone who withdrew before play may have had their place taken, and a card holds only four.
  const lines = buildCard(flight).players.filter((line) => !line.retired || line.thru > 0);
  const players = lines.map(({ userId: accountId, name, tee, index, declaredIndex, side }) => ({
    ...(accountId === userId ? { userId, name } : { guestName: name, formerUserId: accountId }),
    tee,
    side,
    index: null,
    declaredIndex: indexPlayedOff({ index, declaredIndex }),
  }));
  const startedAt = new Date(Math.min(Date.parse(flight.startedAt), Date.now())).toISOString();
  const facts = { courseId, courseName, teeSetId, game, play, options, allowance, layout, startHole, startedAt };
  const own = await keeper.startRound({
    ...facts,
    mode: play ? 'group' : 'individual',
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
