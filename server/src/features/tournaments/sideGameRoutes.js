import { holeNumber } from '@golf-community/rules/schemas/course';
import { id } from '@golf-community/rules/schemas/fields';
import { awardSchema } from '@golf-community/rules/schemas/tournament';
import { claimedHoles } from '@golf-community/rules/tournaments/sideGames';
import { z } from 'zod';
import { found } from '../../http/refusals.js';
import { idParams } from '../../http/shapes.js';
import { findEntry } from './entries.js';
import { answersTournament, organiserChange } from './organiserChange.js';

const AWARD = '/tournaments/:id/games/:gameId/holes/:n';
const params = idParams.extend({ gameId: id, n: z.coerce.number('Give the hole as a number.').pipe(holeNumber) });

async function takeAwardBack(tx, event, { params: { gameId, n } }) {
  const terms = found(
    event.sideGames.find((each) => each.id === gameId),
    'game',
  );
  found(claimedHoles(event, terms).includes(n), 'hole');
  await tx.run('delete from side_game_awards where (tournament_id, game_id, number) = ($1, $2, $3)', [
    event.id,
    gameId,
    n,
  ]);
}

async function award(tx, event, request) {
  const { entryId, distance } = request.body;
  await takeAwardBack(tx, event, request);
  if (entryId) await findEntry(tx, event, entryId);
  await tx.run(
    'insert into side_game_awards (tournament_id, game_id, number, entry_id, distance) values ($1, $2, $3, $4, $5)',
    [event.id, request.params.gameId, request.params.n, entryId, entryId && distance],
  );
}

export default async function sideGameRoutes(app) {
  app.put(
    AWARD,
    answersTournament({
      summary: 'Say who won a hole of a side game, whatever was claimed',
      params,
      body: awardSchema,
    }),
    organiserChange(app.db, award),
  );
  app.delete(
    AWARD,
    answersTournament({ summary: 'Go by the claims on that hole again', params }),
    organiserChange(app.db, takeAwardBack),
  );
}
