import { teamDrawSchema, teamSchema, walkoverSchema } from '@golf-community/rules/schemas/tournament';
import { isMatchPlay } from '@golf-community/rules/tournaments/eventFormat';
import { invalid } from '../../http/refusals.js';
import { dropWalkovers, findFlight } from './flights.js';
import { answersTournament, organiserChange } from './organiserChange.js';
import { flightParams as params } from './shapes.js';
import { drawTeams, putTeam } from './teams.js';

/** The winner is kept as one of its entries, since a side's letter can change with its opponents. */
async function awardMatch(tx, event, { params: { flightId }, body: { winner } }) {
  if (!isMatchPlay(event)) throw invalid('Only a match can be a walkover.');
  const flight = await findFlight(tx, event, flightId);
  await tx.run(
    `update tournaments set walkovers = walkovers || jsonb_build_object($2::uuid, (
       select entry_id from round_players where round_id = $2 and side = $3 order by retired, position limit 1))
     where id = $1`,
    [event.id, flight.id, winner],
  );
}

async function takeAwardBack(tx, event, { params: { flightId } }) {
  const flight = await findFlight(tx, event, flightId);
  await dropWalkovers(tx, event, [flight.id]);
}

export default async function teamRoutes(app) {
  const { db } = app;

  app.post(
    '/tournaments/:id/teams',
    answersTournament({ summary: 'Make, rename or break up a team', body: teamSchema }),
    organiserChange(db, (tx, event, { body }) => putTeam(tx, event, body)),
  );

  app.post(
    '/tournaments/:id/teams/draw',
    answersTournament({ summary: 'Draw teams that balance the handicaps', body: teamDrawSchema }),
    organiserChange(db, (tx, event, { body }) => drawTeams(tx, event, body)),
  );

  app.put(
    '/tournaments/:id/flights/:flightId/walkover',
    answersTournament({ summary: 'Give a match to one side, or halve it', params, body: walkoverSchema }),
    organiserChange(db, awardMatch),
  );

  app.delete(
    '/tournaments/:id/flights/:flightId/walkover',
    answersTournament({ summary: 'Let the card decide a match again', params }),
    organiserChange(db, takeAwardBack),
  );
}
