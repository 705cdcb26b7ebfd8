import { hash } from 'node:crypto';
import { withoutStake } from '@golf-community/rules/games/options';
import { resultShown } from '@golf-community/rules/games/results';
import { buildCard } from '@golf-community/rules/round/card';
import { ANONYMOUS_NAME } from '@golf-community/rules/round/roundActions';

// No Round or Card leaves the server but through here. An audience is what the database's `round_audience` answers:
//   { role: 'player' | 'entrant', blocks? }  every line, less the words of anyone blocked
//   { role: 'watcher', friendIds }           those friends' lines, and the strokes alone of the rest
// Only a player, which includes the holder of a scoring pass, is told of stakes.

const STRANGER = { role: 'watcher', friendIds: [] };
const NO_STATS = { putts: null, fairway: null, fairwaySide: null, gir: null, girFollows: null, penalties: null };
const NO_HANDICAP = { courseHandicap: null, playingHandicap: null, net: null, netToPar: null, points: null };

/** Differs whenever what this audience is sent could differ, though the round itself may not have changed. */
export const versionFor = (version, audience) => `${version}.${hash('sha1', JSON.stringify(audience), 'base64url')}`;

/** The Card as an audience may see it. Results are worked out from the whole round first, so all audiences agree. */
export function cardFor(round, audience) {
  const sight = sightOf(round, audience);
  const card = buildCard(withStakesSeen(round, sight));
  const players = card.players.map((line, at) => cardLine(line, at, sight));
  const isShownSide = ({ side }) => card.players.some((line) => line.side === side && sight.shows(line));
  const seen = { hiddenIds: hiddenIdsOf(card, sight), isPlaying: sight.isPlaying };
  return {
    ...card,
    ...(!sight.isPlaying && { balances: {} }),
    games: card.games.map((result) => resultShown({ ...result, calls: signedCalls(result, sight) }, seen)),
    ...people(card, sight),
    ...(card.sides && { sides: card.sides.filter(isShownSide) }),
    status: card.status === 'submitted' && !sight.idOf(card.ownerId) ? 'completed' : card.status,
    players,
  };
}

/** The Round and its log likewise. Where a handicap is withheld no result follows from the log, so the Card comes too. */
export function roundFor(round, audience) {
  const sight = sightOf(round, audience);
  const hiddenIds = hiddenIdsOf(round, sight);
  const writes = round.writes.flatMap((write) => {
    if (!hiddenIds.includes(write.playerId)) return signed(write, sight);
    return write.held ? [] : bareWrite(signed(write, sight));
  });
  const card = hiddenIds.length > 0 && cardFor(round, audience);
  const calls = card ? [] : round.calls.filter((write) => sight.isPlaying || !write.held);
  return {
    ...withStakesSeen(round, sight),
    ...people(round, sight),
    players: round.players.map((line, at) => (sight.shows(line) ? wholeLine(line, at, sight) : bareLine(line, at))),
    writes,
    calls: calls.map((write) => signed(write, sight)),
    ...(card && { card }),
  };
}

/** The Card that answers a golfer's own request. */
export async function cardSeenBy(db, round, userId) {
  const { audience } = await db.one('select round_audience($1, $2) as audience', [round.id, userId]);
  return cardFor(round, audience ?? STRANGER);
}

function sightOf({ ownerId, tournamentId }, { role, friendIds, blocks }) {
  const knows = (userId) => role !== 'watcher' || friendIds.includes(userId);
  const showsGuest = (line) => role !== 'watcher' || (line.shown && !tournamentId && knows(ownerId));
  return {
    blocks,
    isPlaying: role === 'player',
    idOf: (userId) => (knows(userId) ? userId : null),
    shows: (line) => (line.userId ? knows(line.userId) : showsGuest(line)),
  };
}

const hiddenIdsOf = ({ players }, { shows }) => players.filter((line) => !shows(line)).map((line) => line.id);

function people({ ownerId, organiserId, secondOrganiserId, authors, markers }, { idOf, blocks, isPlaying }) {
  const named = Object.entries(authors).filter(([id]) => idOf(id) && !blocks?.userIds.includes(id));
  return {
    ownerId: idOf(ownerId),
    organiserId: idOf(organiserId),
    secondOrganiserId: idOf(secondOrganiserId),
    authors: Object.fromEntries(named),
    markers: isPlaying ? markers : [],
  };
}

const signed = (score, { idOf }) => ({ ...score, authorId: idOf(score.authorId) });

const signedCalls = ({ calls }, sight) =>
  calls.map(({ clash, held, ...call }) => ({
    ...call,
    clash: clash && clash.map((rival) => signed(rival, sight)),
    held: sight.isPlaying ? held : [],
  }));

const withStakesSeen = (round, { isPlaying }) =>
  isPlaying
    ? round
    : { ...withoutStake(round), currency: null, sideGames: round.sideGames.map(withoutStake), payments: [] };

// An unbreakable space keeps the number where only first names show, and brackets keep it apart from a match's "5 up".
const standInName = (at) => `Player\u00a0(${at + 1})`;

/** Only the two golfers in a block learn of it. */
function wholeLine(line, at, { blocks }) {
  const seen = { ...line, blockedIds: line.blockedIds.filter((id) => id === blocks?.viewerId) };
  if (blocks?.userIds.includes(line.userId)) seen.name = standInName(at);
  if (blocks?.guestLineIds.includes(line.id)) Object.assign(seen, { name: standInName(at), guestName: ANONYMOUS_NAME });
  if (blocks?.teeLineIds.includes(line.id)) seen.tee = { ...line.tee, name: 'Tee' };
  return seen;
}

/** Lists what is kept, not what goes, so that a field added to a line later is withheld until it is named here. */
function bareLine({ id, tee, side, card, joinHole, retired, finished, sealed }, at) {
  const nobody = { name: standInName(at), userId: null, guestName: null, entryId: null, team: null, blockedIds: [] };
  const withheld = { strokesOnly: true, shown: false, index: null, declaredIndex: null, submitted: false };
  return { id, tee, side, card, joinHole, retired, finished, sealed, ...nobody, ...withheld };
}

function bareWrite({ writeId, playerId, number, strokes, pickedUp, cleared, replaces, authorId, correction, held }) {
  return { writeId, playerId, number, strokes, pickedUp, cleared, replaces, authorId, correction, held, ...NO_STATS };
}

function bareScore({ number, par, strokes, pickedUp, writeIds, clash, rivals, corrected }) {
  const withheld = { ...NO_STATS, net: null, points: null };
  const bareRivals = rivals && rivals.map((rival) => ({ ...rival, ...NO_STATS }));
  return { number, par, strokes, pickedUp, writeIds, clash, rivals: bareRivals, corrected, ...withheld };
}

function cardLine(line, at, sight) {
  const allSigned = (scores) => scores.map((score) => signed(score, sight));
  const holes = line.holes.map((hole) =>
    hole.clash ? { ...hole, clash: allSigned(hole.clash), rivals: allSigned(hole.rivals) } : hole,
  );
  if (sight.shows(line)) return { ...wholeLine(line, at, sight), holes, held: allSigned(line.held) };

  const { thru, gross, toPar, parDifference } = line;
  const tee = { ...line.tee, holes: line.tee.holes.map((hole) => ({ ...hole, received: null })) };
  const strokes = { thru, gross, toPar, holes: holes.map(bareScore), held: [] };
  return { ...bareLine(line, at), ...NO_HANDICAP, tee, parDifference, ...strokes };
}
