import { randomInt, randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { teeWithId, withListedTee } from '@golf-community/rules/courses/ownTees';
import { largestOf } from '@golf-community/rules/games/sides';
import { isOrganiser } from '@golf-community/rules/round/roundRights';
import { changesSides, eventSetup, withAgreedFormat, withChanges } from '@golf-community/rules/tournaments/eventFormat';
import { lineFacts, withEventTerms } from '@golf-community/rules/tournaments/flights';
import { agreedSideGame } from '@golf-community/rules/tournaments/sideGames';
import { isPlaying, namedTeams, teamName, teamsTooLarge } from '@golf-community/rules/tournaments/teams';
import { eventTee, JOIN_CODE_CHARACTERS, JOIN_CODE_LENGTH } from '@golf-community/rules/tournaments/tournament';
import { idFrom } from '../../db/idFrom.js';
import { conflict, found, notAllowed } from '../../http/refusals.js';
import { findCourse } from '../courses/store.js';
import { teeCopy } from '../rounds/startRound.js';
import { regroup } from './flights.js';
import { changeFlights, changeLines, recalculateSubmitted } from './lines.js';
import { tellField, tellNewDate } from './notices.js';
import { findEvent, listEntries, refuseWhenFinished } from './store.js';
import { listStrayScores } from './strayScores.js';
import { currentTees } from './tees.js';

const newJoinCode = () =>
  Array.from({ length: JOIN_CODE_LENGTH }, () => JOIN_CODE_CHARACTERS[randomInt(JOIN_CODE_CHARACTERS.length)]).join('');

const knownTimeZone = async (tx, name) => (await tx.one('select time_zone_or_utc($1) as name', [name])).name;

const USUAL_TERMS = { play: null, options: {}, teamSizeFollows: true, allowanceFollows: true, divisionLimits: [] };

const agreed = (event, entries = []) => withAgreedFormat(event, largestOf(namedTeams(entries.filter(isPlaying))));

const formatColumns = (event) => [
  event.play,
  JSON.stringify(event.options),
  event.teamSize,
  event.teamSizeFollows,
  event.allowanceFollows,
];

/** A game has the same id whenever it is switched on, so its claims outlast its being dropped. One left alone stays. */
const sideGamesFor = (event, asked, current = []) =>
  asked.map(
    ({ game, options }) =>
      current.find((terms) => terms.game === game && isDeepStrictEqual(terms.options, options)) ?? {
        id: idFrom(`${event.id} ${game}`),
        ...agreedSideGame(event, { game, options }),
      },
  );

/** Answers the event's id. Sending the same id again changes nothing. */
export async function createEvent(tx, request, userId) {
  const { id = randomUUID(), name, date, format, layout = 'all' } = request;
  const earlier = await findEvent(tx, id);
  if (earlier && !isOrganiser(earlier, userId)) throw conflict('id_taken', 'That id belongs to another tournament.');
  if (earlier) return id;

  const course = found(await findCourse(tx, request.courseId, userId), 'course');
  const teeSets = withListedTee(course.teeSets, request.teeSetId);
  const teeSetId = teeWithId(teeSets, request.teeSetId)?.id;
  const usual = eventTee({ tees: teeSets, teeSetId, layout, format });
  const tees = teeSets.filter((tee) => tee.holes.length === usual.holes.length).map(teeCopy);
  const terms = agreed(withChanges(USUAL_TERMS, request));
  const sideGames = sideGamesFor({ id, tees, teeSetId, layout, format, entries: [] }, request.sideGames ?? []);
  const created = await tx.run(
    `insert into tournaments (id, name, course_id, course_name, time_zone, tees, tee_set_id, layout, date, format,
       allowance, division_limits, join_code, organiser_id, play, options, team_size, team_size_follows,
       allowance_follows, side_games)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20)
     on conflict do nothing`,
    [
      id,
      name,
      course.id,
      course.name,
      course.timeZone ?? (await knownTimeZone(tx, request.timeZone)),
      JSON.stringify(tees),
      teeSetId,
      layout,
      date,
      format,
      terms.allowance,
      JSON.stringify(terms.divisionLimits),
      newJoinCode(),
      userId,
      ...formatColumns(terms),
      JSON.stringify(sideGames),
    ],
  );
  return created ? id : createEvent(tx, { ...request, id }, userId);
}

/** Flights take the event's new terms, and keep their times on the course's clock when its date moves. */
async function bringFlightsAlong(tx, before, event) {
  const rows = await tx.all(
    `select id, (started_at at time zone $2 + make_interval(days => $3::date - $4::date)) at time zone $2 as started_at
     from rounds where tournament_id = $1`,
    [event.id, event.timeZone, event.date, before.date],
  );
  const starts = new Map(rows.map(({ id, startedAt }) => [id, startedAt.toISOString()]));
  const follow = (flight) => ({ ...withEventTerms(flight, event), startedAt: starts.get(flight.id) });
  await changeFlights(tx, event, [...starts.keys()], follow);
}

/** A new kind of side undoes the draw, and teams too large for it are broken up. Answers the entries afterwards. */
async function refitField(tx, before, event) {
  const entries = await listEntries(tx, event.id);
  const tooLarge = teamsTooLarge(event, entries);
  if (tooLarge.length === 0 && !changesSides(before, event)) return entries;
  const everyoneOff = entries.map((entry) => ({ entry }));
  await regroup(tx, before, everyoneOff);
  await tx.run('update tournament_entries set team = null where tournament_id = $1 and team = any($2)', [
    event.id,
    tooLarge.map(teamName),
  ]);
  return listEntries(tx, event.id);
}

const strokeTerms = (event) => [event.teeSetId, event.allowance, eventSetup(event)];

/** In play, a size or an allowance that is left to follow stays as it is. */
function changedInPlay(before, changed) {
  const { teamSizeFollows, allowanceFollows } = before;
  const [teamSize, allowance] = ['teamSize', 'allowance'].map((field) => changed[field] ?? before[field]);
  return { ...changed, teamSize, allowance, teamSizeFollows, allowanceFollows };
}

/** Until play starts, every save takes the course's tees afresh. */
export async function changeEvent(tx, before, changes) {
  const isOpen = before.status === 'open';
  const changed = withChanges(before, changes);
  const entries = isOpen ? await refitField(tx, before, changed) : [];
  const event = isOpen
    ? { ...agreed(changed, entries), tees: await currentTees(tx, changed, entries) }
    : changedInPlay(before, changed);
  event.sideGames = sideGamesFor({ ...event, entries }, event.sideGames, before.sideGames);
  const changesStrokes = !isDeepStrictEqual(strokeTerms(event), strokeTerms(before));
  if (changesStrokes && !isOpen) {
    throw conflict('started', 'The tee, format and allowance are fixed once play has started.');
  }
  await tx.run(
    `update tournaments set name = $2, date = $3, tee_set_id = $4, format = $5, allowance = $6, division_limits = $7,
       tees = $8, play = $9, options = $10, team_size = $11, team_size_follows = $12, allowance_follows = $13,
       side_games = $14
     where id = $1`,
    [
      event.id,
      event.name,
      event.date,
      event.teeSetId,
      event.format,
      event.allowance,
      JSON.stringify(event.divisionLimits),
      JSON.stringify(event.tees),
      ...formatColumns(event),
      JSON.stringify(event.sideGames),
    ],
  );
  const movesFlights = ['date', 'allowanceFollows', 'sideGames'].some(
    (field) => !isDeepStrictEqual(event[field], before[field]),
  );
  if (changesStrokes || movesFlights) await bringFlightsAlong(tx, before, event);
  if (event.date !== before.date) {
    await recalculateSubmitted(tx, event.id);
    await tellNewDate(tx, event);
  }
  if (!isOpen) return;

  for (const teeSetId of new Set([null, ...entries.map((entry) => entry.teeSetId)])) eventTee(event, teeSetId);
  await changeLines(tx, event, entries, (_line, entry) => lineFacts(event, entry));
}

/** Until play starts, a size and an allowance that nobody chose follow the teams. */
export async function followTeams(tx, event, entries) {
  if (event.status === 'open' && agreed(event, entries).teamSize !== event.teamSize) await changeEvent(tx, event, {});
}

/** The old code, and links that hold it, let nobody else in. */
export async function renewJoinCode(tx, event) {
  const renewed = await tx.run(
    'update tournaments set join_code = $2 where id = $1 and not exists (select from tournaments where join_code = $2)',
    [event.id, newJoinCode()],
  );
  if (!renewed) await renewJoinCode(tx, event);
}

export async function deleteEvent(tx, event) {
  const hasStarted = (await listEntries(tx, event.id)).some((entry) => entry.started);
  if (hasStarted || (await listStrayScores(tx, event.id)).length > 0) {
    throw conflict('started', 'A tournament with scores cannot be deleted. Finish it instead.');
  }
  await tellField(tx, event, 'tournament_deleted');
  await tx.run('delete from tournaments where id = $1', [event.id]);
}

/** An event whose organiser has deleted their account goes to the first entrant who offers to run it. */
export async function takeOverEvent(tx, event, userId) {
  if (isOrganiser(event, userId)) return;
  if (event.organiserId || event.secondOrganiserId)
    throw conflict('has_organiser', 'This tournament already has an organiser.');
  refuseWhenFinished(event);
  const own = (await listEntries(tx, event.id)).find((entry) => entry.userId === userId);
  if (own?.status === 'disqualified') throw notAllowed('A disqualified player cannot run the tournament.');
  await tx.run('update tournaments set organiser_id = $2 where id = $1', [event.id, userId]);
  await tellField(tx, { ...event, organiserId: userId }, 'tournament_taken_over');
}
