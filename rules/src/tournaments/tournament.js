import { BrokenRule } from '../common/brokenRule.js';
import { LIMITS } from '../common/limits.js';
import { formatHandicap } from '../common/format.js';
import { mayBeSamePlayer } from '../common/names.js';
import { hasStrokeIndexes, layoutsFor, teeAsPlayed } from '../courses/tees.js';
import { GAMES } from '../games/games.js';

export const MAX_ENTRIES = LIMITS.entrants.most;
export const MAX_DIVISIONS = 5;
export const FIELD_IS_FULL = LIMITS.entrants.message;

export const JOIN_CODE_LENGTH = 6;
/** Without 0 and O, or 1, I and L, which are taken for each other when read off a notice board. */
export const JOIN_CODE_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const ENTRY_STATUSES = {
  playing: { name: 'Playing', short: null },
  withdrawn: { name: 'Withdrawn', short: 'WD' },
  no_return: { name: 'No return', short: 'NR' },
  disqualified: { name: 'Disqualified', short: 'DQ' },
};

/** The event's copy of a tee, its usual one by default. Throws when the event cannot be played from it. */
export function eventTee({ tees, teeSetId, layout, format }, chosenId) {
  const tee = tees.find(({ id }) => id === (chosenId ?? teeSetId));
  if (!tee) throw new BrokenRule('invalid', 'Choose a tee of this course.');
  if (!layoutsFor(tee.holes.length).includes(layout)) {
    throw new BrokenRule('invalid', `That choice of holes does not fit a course of ${tee.holes.length}.`);
  }
  const { name, worksWithoutStrokeIndexes } = GAMES[format];
  if (!worksWithoutStrokeIndexes && !hasStrokeIndexes(teeAsPlayed(tee, layout))) {
    const message = `${name} needs stroke indexes, and the ${tee.name} tee has none. Add them, or choose stroke play.`;
    throw new BrokenRule('invalid', message, 'no_stroke_indexes');
  }
  return tee;
}

export const eventHoles = (event) => teeAsPlayed(eventTee(event), event.layout).holes;

const haveRivalHandicaps = (...entries) => new Set(entries.flatMap((entry) => entry.declaredIndex ?? [])).size > 1;

/**
 * The names on the organiser's list that an entrant with an account may take as their own. Taking one ends the entry
 * that they had, so a second name, or a choice between two of the organiser's handicaps, is the organiser's to link.
 */
export const claimableEntries = (entries, own) =>
  entries.filter(
    (listed) =>
      !listed.userId &&
      !own.linked &&
      own.status === 'playing' &&
      !haveRivalHandicaps(listed, own) &&
      !(listed.started && own.started) &&
      mayBeSamePlayer(listed.name, own.name),
  );

/** Anyone can change their name to a listed one, so a name with scores or a result is the organiser's to give. */
export const needsApproval = (event, listed) =>
  listed.started || listed.wasUnlinked || event.status === 'finished' || Boolean(listed.memberId);

const divisionLetter = (position) => String.fromCharCode('A'.charCodeAt(0) + position);

/** `limits` are the highest handicap of each division but the last. No handicap is scratch, as it is for strokes. */
export const divisionOf = (index, limits) =>
  limits.length === 0 ? null : divisionLetter(limits.filter((limit) => (index ?? 0) > limit).length);

/** Each division as `{ letter, band }`, where the band reads "9.1 to 18.0". */
export function divisionsOf(limits) {
  if (limits.length === 0) return [];
  return [...limits, null].map((highest, position) => {
    const lowest = position === 0 ? null : formatHandicap(Math.round(limits[position - 1] * 10 + 1) / 10);
    const band = highest === null ? `${lowest} and over` : `${lowest ?? 'up'} to ${formatHandicap(highest)}`;
    return { letter: divisionLetter(position), band };
  });
}
