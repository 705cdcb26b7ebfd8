import { teeAsPlayed } from '../courses/tees.js';
import { playOf } from '../games/games.js';
import { contestOf } from '../games/results.js';
import { idsOf, sidesAmong, sideTotals, sizeOf } from '../games/sides.js';
import { playingHandicap } from '../handicap/strokes.js';
import { eventSetup, hasTeams, isMatchPlay } from './eventFormat.js';
import { boardScore, boardView, earlierScore } from './leaderboard.js';
import { matchOn, matchScore } from './matches.js';
import { byTeam, meanIndex, teamName, teamStatus } from './teams.js';
import { divisionOf, eventTee } from './tournament.js';

function handicapBeforeStarting(event, entry) {
  const tee = teeAsPlayed(eventTee(event, entry.teeSetId), event.layout);
  return playingHandicap(entry.index, tee, event.allowance, tee.holes.length);
}

function playerRows(event, entries, { options }) {
  return entries.map((entry) => ({
    entryId: entry.id,
    userId: entry.userId,
    name: entry.name,
    roundId: entry.roundId,
    division: divisionOf(entry.index, event.divisionLimits),
    playingHandicap: entry.line?.playingHandicap ?? handicapBeforeStarting(event, entry),
    ...boardScore(entry.status, entry.line, event.format, options),
    earlier: earlierScore(entry.line, entry.card?.order, event.format, options),
    entries: [entry],
    line: entry.line,
  }));
}

/** A team goes by those who played for it, or are yet to. */
function membersOf(team) {
  const members = team.filter((entry) => entry.status !== 'withdrawn' || entry.started);
  return members.length > 0 ? members : team;
}

function teamRow(team) {
  const members = membersOf(team);
  return {
    entryId: members[0].id,
    userId: null,
    name: teamName(team),
    members: members.map(({ id, userId, name }) => ({ entryId: id, userId, name })),
    roundId: null,
    division: null,
    playingHandicap: null,
    entries: team,
  };
}

// By a side's first line. A Card never changes, so a new score costs only its own flight's sides.
const keptTotals = new WeakMap();

/** Answers `totalsOf(lines, card)`. The field's largest side says how many balls count, so that a short one gains nothing. */
function sideScorer(setup, cards) {
  const sides = cards.flatMap((card) => sidesAmong(card.players));
  const largest = sides.reduce((most, side) => (sizeOf(side) > sizeOf(most) ? side : most), []);
  const contest = contestOf({ ...setup, sides: [idsOf(largest)] }, largest, []);
  return function totalsOf(lines, { order }) {
    const [first] = lines;
    if (playOf(setup).oneBall) return first;
    const terms = JSON.stringify([setup, idsOf(lines), contest.ballsCounted(lines)]);
    if (keptTotals.get(first)?.terms !== terms) {
      keptTotals.set(first, { terms, totals: { tee: first.tee, ...sideTotals({ ...contest, order }, lines) } });
    }
    return keptTotals.get(first).totals;
  };
}

function teamRows(event, entries, setup, cards) {
  const totalsOf = sideScorer(setup, cards);
  return byTeam(entries).map((team) => {
    const { card } = team.find((entry) => entry.card) ?? {};
    const lines = team.flatMap((entry) => entry.line ?? []);
    const line = card && totalsOf(lines, card);
    return {
      ...teamRow(team),
      roundId: card?.id ?? null,
      division: divisionOf(meanIndex(membersOf(team)), event.divisionLimits),
      playingHandicap: line?.playingHandicap ?? null,
      ...boardScore(teamStatus(event, team), line, event.format, setup.options),
      earlier: earlierScore(line, card?.order, event.format, setup.options),
      line,
    };
  });
}

const byStart = (a, b) =>
  a.startedAt.localeCompare(b.startedAt) || a.startHole - b.startHole || a.id.localeCompare(b.id);

function matchesAmong(event, entries, cards) {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  // A card read a moment before the field may be from before a change to it.
  const current = cards.filter(
    (card) => card.game === event.format && card.players.every((line) => byId.has(line.entryId)),
  );
  return current.sort(byStart).map((card) => matchOn(event, card, (line) => byId.get(line.entryId)));
}

/**
 * An event as its Cards stand: its `entries`, each with its `line` and `card`; its ranked `rows`, each with its `entries`
 * and, as its `line`, the totals and holes that it is ranked on; and its `matches`, in match play.
 */
export function standingsOf(event, field, cards) {
  const places = new Map(cards.flatMap((card) => card.players.map((line) => [line.entryId, { line, card }])));
  const entries = field.map((entry) => {
    const place = places.get(entry.id);
    return Object.assign({}, entry, place, { started: place?.line.thru > 0 });
  });
  const matches = isMatchPlay(event) ? matchesAmong(event, entries, cards) : null;
  const rows = matches
    ? byTeam(entries).map((team) => ({ ...teamRow(team), ...matchScore(team, matches) }))
    : (hasTeams(event) ? teamRows : playerRows)(event, entries, eventSetup(event), cards);
  return { entries, matches, rows: boardView({ rows, status: event.status, format: event.format }) };
}
