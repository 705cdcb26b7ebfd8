import { holdTo, LIMITS } from '@golf-community/rules/common/limits';
import { roundProblem } from '@golf-community/rules/series/series';
import { countingRounds } from '@golf-community/rules/series/standings';
import { isMatchPlay } from '@golf-community/rules/tournaments/eventFormat';
import { conflict, found, invalid } from '../../http/refusals.js';
import { enter } from '../tournaments/entries.js';
import { createEvent } from '../tournaments/events.js';
import { tell } from '../tournaments/notices.js';
import { asOrganiser, findEvent, listEntries } from '../tournaments/store.js';
import { listMembers, listRounds } from './store.js';

export async function withoutBlocked(tx, members, organiserId) {
  const hidden = await tx.all('select hidden_id from hidden_users where user_id = $1', [organiserId]);
  return members.filter(({ userId }) => !hidden.some(({ hiddenId }) => hiddenId === userId));
}

export async function enterMembers(tx, series, event, members, userId) {
  const enteredIds = (await listEntries(tx, event.id)).map((entry) => entry.memberId);
  const players = (await withoutBlocked(tx, members, userId))
    .filter(({ id, hasLeft }) => !hasLeft && !enteredIds.includes(id))
    .map(({ id, team, ...member }) => ({
      ...member,
      memberId: id,
      team: isMatchPlay(event) ? team : null,
    }));
  await tell(tx, asOrganiser(event, userId), await enter(tx, event, players), 'entered_in_tournament');
}

/** Makes a tournament as a round of the series, for `memberIds` or else all but `outIds`. Answers its id. */
export async function addRound(tx, series, { memberIds, outIds, ...request }, userId) {
  const rounds = await listRounds(tx, series.id);
  if (rounds.some(({ id }) => id === request.id)) return request.id;
  if (request.id && (await findEvent(tx, request.id)))
    throw conflict('id_taken', 'That id belongs to another tournament.');
  if (series.finished) throw conflict('finished', 'This series has finished. Reopen it to add a round.');
  holdTo(LIMITS.seriesRounds, rounds.length + 1);
  const problem = roundProblem(series.scoring, request, countingRounds(series.scoring, rounds)[0]);
  if (problem) throw invalid(problem);
  const roster = await listMembers(tx, series.id);
  if (memberIds?.some((id) => !roster.some((member) => member.id === id)))
    throw invalid('Choose players from this series.');

  const id = await createEvent(tx, request, userId);
  await tx.run(
    `update tournaments t set series_id = s.id, organiser_id = s.organiser_id, second_organiser_id = s.second_organiser_id,
       series_position = (select coalesce(max(series_position), 0) + 1 from tournaments where series_id = s.id)
     from series s where t.id = $1 and s.id = $2`,
    [id, series.id],
  );
  const members = roster.filter((member) => memberIds?.includes(member.id) ?? !outIds.includes(member.id));
  await enterMembers(tx, series, await findEvent(tx, id), members, userId);
  return id;
}

export async function weighRound(tx, series, roundId, weight) {
  if (series.scoring === 'cup' && weight % 1) throw invalid('A match is worth a whole number of points.');
  if (['total', 'eclectic'].includes(series.scoring) && weight !== 0 && weight !== 1) {
    throw invalid('In this series a round counts once, or not at all.');
  }
  const values = [series.id, roundId, weight];
  found(await tx.run('update tournaments set series_weight = $3 where series_id = $1 and id = $2', values), 'round');
}
