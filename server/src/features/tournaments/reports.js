import { onSameBall } from '@golf-community/rules/games/setup';
import { scoreOn } from '@golf-community/rules/round/cardProgress';
import { loweredHoles } from '@golf-community/rules/round/scoreLog';
import { ranksTeams } from '@golf-community/rules/tournaments/eventFormat';
import { prizeLists } from '@golf-community/rules/tournaments/prizes';
import { sideGameResults } from '@golf-community/rules/tournaments/sideGames';
import { eventHoles } from '@golf-community/rules/tournaments/tournament';

const sideGamesOf = (standings) => standings.event.sideGames.length > 0 && { sideGames: sideGameResults(standings) };

export function leaderboardOf(standings) {
  const { event, rows, matches } = standings;
  const { name, courseName, format, play, options, teamSize, status, divisionLimits } = event;
  const holeCount = eventHoles(event).length;
  const shown = ({ entries, line, prize, countback, netCountback, ...row }) =>
    status === 'finished' ? { ...row, countback, netCountback } : row;
  const facts = { name, courseName, format, play, options, teamSize, status, divisionLimits, holeCount };
  return { ...facts, rows: rows.map(shown), ...(matches && { matches }), ...sideGamesOf(standings) };
}

/** Worked out from the cards as they stand, so the prizes follow a correction made after the finish. */
export function prizesOf(standings) {
  const { event, rows } = standings;
  const lists = event.status === 'finished' ? prizeLists(rows, event) : [];
  return { prizes: lists[0]?.prizes ?? [], lists, ...sideGamesOf(standings) };
}

const NO_SCORE = { strokes: null, cleared: true };

/** One entry for each ball. A side that plays one goes by its own name, and has what is held for any of its players. */
function ballsIn(event, entries) {
  return entries.flatMap(({ id: entryId, team, card, line }) => {
    const ball = line ? onSameBall(card, line) : [];
    if (!line || ball[0] !== line) return [];
    const name = ball.length > 1 && ranksTeams(event) ? team : ball.map((each) => each.name).join(' & ');
    return { entryId, name, roundId: card.id, line: { ...line, held: ball.flatMap((each) => each.held) } };
  });
}

function unfinishedIn({ event, rows, matches }) {
  if (matches) {
    return matches
      .filter(({ status }) => status !== 'finished')
      .map(({ sides: [a, b], thru }) => ({ entryId: a.entryIds[0], name: `${a.name} v ${b.name}`, thru }));
  }
  const holeCount = eventHoles(event).length;
  return rows
    .filter((row) => row.status === 'playing' && row.thru < holeCount)
    .map(({ entryId, name, thru }) => ({ entryId, name, thru }));
}

/**
 * The entry still knows its player after they have deleted the round, when the line does not. Whoever said by link that
 * the line is theirs counts as its player too.
 */
function loweredBy({ userId, line, card }, markerLines) {
  if (!line) return [];
  const signed = (write) => (markerLines.get(write.authorId) === line.id ? { ...write, authorId: userId } : write);
  return loweredHoles({ ...line, userId }, (playerId, number) => card.rewritesOn(playerId, number).map(signed));
}

/** What the organiser should look at before the prize-giving. */
export function reviewOf(standings, strayScores, markerLines) {
  const { event, cards, rows } = standings;
  const entries = rows.flatMap((row) => row.entries);
  const authors = Object.assign({}, ...cards.map((card) => card.authors));
  const value = ({ strokes, cleared = false, authorId, author = authors[authorId] ?? null }) => ({
    strokes,
    cleared,
    author,
  });

  const disputes = ballsIn(event, entries).flatMap(({ entryId, name, roundId, line }) => {
    const clashing = line.holes.filter((hole) => hole.clash);
    const numbers = new Set([...clashing, ...line.held].map((hole) => hole.number));
    return [...numbers].map((number) => {
      const score = scoreOn(line, number);
      const counted = score?.clash ?? [score ?? NO_SCORE];
      const held = line.held.filter((write) => write.number === number);
      return { entryId, name, roundId, playerId: line.id, number, counted: counted.map(value), held: held.map(value) };
    });
  });
  const strays = strayScores.map((hole) => ({ ...hole, counted: [value(NO_SCORE)], held: hole.held.map(value) }));
  const lowered = entries.flatMap((entry) =>
    loweredBy(entry, markerLines).map((hole) => ({
      entryId: entry.id,
      name: entry.name,
      ...hole,
      marked: value(hole.marked),
    })),
  );
  return { unfinished: unfinishedIn(standings), disputes: [...disputes, ...strays], lowered };
}
