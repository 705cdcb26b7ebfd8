import { completedTee, refreshedTees } from '@golf-community/rules/tournaments/eventTees';
import { found } from '../../http/refusals.js';
import { findCourse } from '../courses/store.js';
import { teeCopy } from '../rounds/startRound.js';
import { changeLines } from './lines.js';
import { listEntries } from './store.js';

const copyWithListed = (tee) => ({ ...teeCopy(tee), ...(tee.listedTee && { listedTee: teeCopy(tee.listedTee) }) });

/** What an event that has not started would play from, were it made today. */
export async function currentTees(tx, event, entries) {
  const course = await findCourse(tx, event.courseId, event.organiserId);
  return course ? refreshedTees({ ...event, entries }, course.teeSets.map(copyWithListed)) : event.tees;
}

/** Adds the rating or stroke indexes that a card needs to be submitted, to the event's tee and every line on it. */
export async function completeTee(tx, event, teeSetId, given) {
  const before = found(
    event.tees.find(({ id }) => id === teeSetId),
    'tee',
  );
  const tee = completedTee(event, before, teeCopy(given));
  const tees = event.tees.map((other) => (other === before ? tee : other));
  await tx.run('update tournaments set tees = $2 where id = $1', [event.id, JSON.stringify(tees)]);
  await changeLines(tx, event, await listEntries(tx, event.id), (line) => line.tee.id === teeSetId && { tee });
}
