import { GAMES } from '../games/games.js';
import { onNet, rankBoard } from '../games/ranking.js';
import { eventSetup } from '../tournaments/eventFormat.js';
import { boardToPar } from '../tournaments/leaderboard.js';
import { ninesOf } from '../tournaments/matches.js';
import { eventHoles } from '../tournaments/tournament.js';

/** A card as it counts once its round has closed. Holes not played end a stroke total, and are pick-ups in a points game. */
function closedShort(event, line) {
  const { field, points } = GAMES[event.format];
  if (!points) return null;
  const { options } = eventSetup(event);
  const missed = line.tee.holes.filter(({ number }) => !line.holes.some((hole) => hole.number === number));
  const totals = field.withHolesMissed(line, missed, options);
  return { toPar: boardToPar(totals, event.format, { options }), points: totals.points };
}

/** The holes that a golfer finished with their own ball, as `{ number, score, toPar }`. */
function ownHoles({ line, status }, net) {
  if (!line || line.sharedPlay || status === 'disqualified') return [];
  return line.holes
    .filter(({ strokes }) => strokes !== null)
    .map((hole) => {
      const score = net ? hole.net : hole.strokes;
      return { number: hole.number, score, toPar: score - hole.par };
    });
}

/** Each of a team has the team's result. Only whole cards take a `position`, and level ones share it. */
function resultsByMember({ event, rows }, { scoring, options: { net } }) {
  const scored = rows.map((row) => {
    const { status, thru, toPar, points, countback, line, entries, members } = net ? onNet(row) : row;
    return { status, thru, toPar, points, countback, line, entries, members, position: null };
  });
  const ranked = rankBoard(scored, (row) => (row.countback ? row.toPar : null));
  const levelOn = new Map();
  for (const { position } of ranked) levelOn.set(position, (levelOn.get(position) ?? 0) + 1);
  const results = new Map();
  for (const row of ranked) {
    const { status, thru, toPar, points, countback, line, position } = row;
    const level = levelOn.get(position);
    const isClosedShort = !countback && thru > 0 && event.status === 'finished';
    const score = isClosedShort ? closedShort(event, line) : { toPar, points };
    for (const entry of row.entries) {
      const playedForIt = !row.members || row.members.some(({ entryId }) => entryId === entry.id);
      if (!entry.memberId || !playedForIt || results.get(entry.memberId)?.thru > 0) continue;
      const holes = scoring === 'eclectic' ? ownHoles(entry, net) : undefined;
      results.set(entry.memberId, { status, thru, score, position, level, countback, holes });
    }
  }
  return results;
}

function cupMatches({ matches, entries, cards }, { options: { nassau } }) {
  const memberIds = new Map(entries.map(({ id, memberId }) => [id, memberId]));
  const sideOf = (side) => ({ ...side, memberIds: side.entryIds.flatMap((id) => memberIds.get(id) ?? []) });
  const cardOf = ({ flightId }) => cards.find(({ id }) => id === flightId);
  return matches.map((match) => ({
    ...match,
    sides: match.sides.map(sideOf),
    nines: nassau ? ninesOf(match, cardOf(match), entries) : [],
  }));
}

/**
 * All that a series needs of one event's standings: its `matches`, or its `results` by member with the score of someone
 * who `missed` it.
 */
export function roundResults(standings, series) {
  const { event, matches } = standings;
  const { id, name, date, courseId, courseName, teeSetId, format, play, options, teamSize, status } = event;
  const holes = eventHoles(event);
  const round = {
    summary: {
      id,
      name,
      date,
      courseId,
      courseName,
      teeSetId,
      format,
      play,
      options,
      teamSize,
      status,
      holeCount: holes.length,
    },
    numbers: holes.map(({ number }) => number),
  };
  if (matches) return { ...round, matches: cupMatches(standings, series) };
  const emptyCard = { thru: 0, points: 0, playingHandicap: 0, holes: [], tee: { holes } };
  const { ballsCounted } = standings.rows.find((row) => row.line)?.line ?? {};
  return {
    ...round,
    results: resultsByMember(standings, series),
    missed: closedShort(event, { ...emptyCard, ballsCounted }),
  };
}

export const isClosed = (round) => round.summary.status === 'finished';

/** Sums of thirds and hundredths that are level on paper are level here too. */
export const evened = (figure) => Math.round(figure * 1e6) / 1e6 + 0;
