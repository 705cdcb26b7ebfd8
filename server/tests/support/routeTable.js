import { OWN_CARD, roundsCsv } from './roundFiles.js';
import { plainTee } from './testCourses.js';
import { uploadForm } from './testMedia.js';
import { PARS } from './testRounds.js';

/** Each caller in the world, and whose status they get in a row that does not name them: the first that it does name. */
const TREATED_AS = {
  guest: [],
  endedPass: [],
  watchingPass: ['pass', 'visitor'],
  otherFlightsPass: ['pass', 'visitor'],
  scoringPass: ['pass', 'visitor'],
  stranger: ['golfer'],
  pending: ['golfer'],
  removed: ['golfer'],
  disqualified: ['entrant', 'golfer'],
  formerPartner: ['blocked', 'golfer'],
  friend: ['entrant', 'golfer'],
  blocked: ['golfer'],
  owner: ['golfer'],
};
export const CALLERS = Object.keys(TREATED_AS);

// Away from play these are one more stranger or blocked golfer, and every write that succeeds has to be undone.
const PLAYERS_ONLY = ['removed', 'disqualified', 'formerPartner'];
// Likewise, where anyone may write, a visitor is one more guest.
const isVisitor = (caller) => caller.endsWith('Pass');
const isAsked = (caller, method, path, named) =>
  method === 'GET' ||
  /^\/(rounds|tournaments)/.test(path) ||
  (isVisitor(caller) ? named !== ANYONE : !PLAYERS_ONLY.includes(caller));

const NEW_ID = '00000000-0000-4000-8000-0000000000aa';

// 404 is for what is not theirs to know of; 403 for what they only see.
const ANYONE = { anyone: 200 };
const GOLFERS = { anyone: 401, visitor: 403, golfer: 200 };
const UNBLOCKED = { ...GOLFERS, blocked: 404 };
const ownerElse = (golfer) => ({ ...GOLFERS, golfer, owner: 200 });
const OWNER_ALONE = ownerElse(404);
const CIRCLE = { ...OWNER_ALONE, friend: 200 };
const OWNER_IN_CIRCLE = { ...OWNER_ALONE, friend: 403 };
const OWNER_IN_PUBLIC = { ...ownerElse(403), blocked: 404 };
const MEMBERS = { ...OWNER_IN_PUBLIC, friend: 200 };
const PARTNERS = { ...OWNER_IN_CIRCLE, formerPartner: 200 };
const FIELD = { ...OWNER_ALONE, entrant: 200 };
const FOLLOWERS = { ...FIELD, pass: 200 };
const MARKERS = { ...FIELD, scoringPass: 200 };
// On a route that takes passes, for a round that they are not for.
const UNWATCHED = { pass: 404 };
const UNSCORED = { pass: 404, watchingPass: 403 };
const ORGANISER = { ...OWNER_ALONE, entrant: 403 };
const ID_TAKEN = ownerElse(409);
const ANSWERER = { ...OWNER_ALONE, pending: 403 };
const HIDDEN = { anyone: 404, owner: 200 };
const REDIRECT = { anyone: 302 };

const ROUNDS_FILE = Buffer.from(roundsCsv([['2026-05-20', 'Sample Heath', 'White', 72, 113, PARS, OWN_CARD]]));
const TOTAL = { date: '2026-05-02', courseName: 'Sample Dunes', holes: 18, gross: 88, courseRating: 71.2, slope: 125 };

/** The web build's files, which hold no data and may not have been built. */
export const STATIC_ROUTES = ['GET /app/*', 'GET /samples/*'];

/** One row a line: the route, its statuses, and a valid request in the world: `{ query, body, ...pathParams }`. */
// prettier-ignore
const rowsFor = (w, at = (thing, body) => ({ id: thing.id, body })) => [
  ['GET /', REDIRECT],
  ['GET /app', REDIRECT],
  ['GET /health', ANYONE],
  ['GET /openapi.json', ANYONE],
  ['GET /privacy', ANYONE],
  ['GET /terms', ANYONE],
  ['GET /support', ANYONE],
  ['GET /delete-account', ANYONE],
  ['GET /.well-known/apple-app-site-association', ANYONE],
  ['GET /.well-known/assetlinks.json', ANYONE],

  ['POST /auth/email', ANYONE, { body: { email: 'newcomer@example.com', password: w.password, create: true } }],
  ['POST /auth/pass', { anyone: 200 }, { body: { secret: w.sparePass.secret } }],
  ['DELETE /passes/:id', ORGANISER, at(w.sparePass)],
  ['GET /auth/methods', ANYONE],
  ['POST /auth/social', ANYONE, { body: w.socialProof }],
  ['POST /auth/reset-code', ANYONE, { body: { email: 'newcomer@example.com' } }],
  ['POST /auth/reset', ANYONE, { body: { ...w.resetCode, password: 'another sample phrase' } }],
  ['PUT /me/password', GOLFERS, { body: { currentPassword: w.password, password: 'another sample phrase' } }],
  ['PUT /me/email', GOLFERS, { body: { email: 'corrected@example.com', password: w.password } }],
  ['POST /me/email/code', GOLFERS],
  ['POST /me/email/confirm', ownerElse(403), { body: { code: w.confirmationCode } }],
  ['GET /me/notifications', GOLFERS],
  ['PUT /me/notifications', GOLFERS, { body: { topic: 'tags', enabled: false } }],
  ['POST /auth/sign-out', GOLFERS],
  ['GET /me', GOLFERS],
  ['PATCH /me', GOLFERS, { body: { displayName: 'Sample Renamed', country: 'IE', homeCourseId: w.course.id } }],
  ['DELETE /me', GOLFERS],
  ['GET /notifications', GOLFERS],
  ['POST /notifications/read', GOLFERS, { body: { upToId: '1000' } }],

  ['GET /golfers', GOLFERS, { query: { q: 'sample' } }],
  ['GET /golfers/:id', UNBLOCKED, at(w.owner)],
  ['GET /friendships', GOLFERS],
  ['POST /friendships', { ...UNBLOCKED, owner: 400 }, { body: { toId: w.owner.id } }],
  ['POST /friendships/:id/accept', ANSWERER, at(w.friendRequest)],
  ['POST /friendships/:id/decline', ANSWERER, at(w.friendRequest)],
  ['DELETE /friendships/:id', CIRCLE, at(w.friendship)],
  ['POST /reports', { ...CIRCLE, owner: 400 }, { body: { kind: 'comment', subjectId: w.comment.id, reason: 'spam' } }],
  ['GET /blocks', GOLFERS],
  ['PUT /blocks/:id', { ...GOLFERS, owner: 400 }, at(w.owner)],
  ['DELETE /blocks/:id', GOLFERS, at(w.blocked)],

  ['GET /courses', ANYONE, { query: { lat: 56, lng: -3 } }],
  ['GET /courses', ANYONE, { query: { q: 'hidden' } }],
  ['GET /courses/countries', ANYONE],
  ['GET /courses/suggestions', ANYONE, { query: { timeZone: 'Europe/London' } }],
  ['GET /courses/markers', ANYONE, { query: { south: -80, north: 80, west: -180, east: 180, zoom: 2 } }],
  ['GET /courses/:id', ANYONE, at(w.course)],
  ['GET /courses/:id', HIDDEN, at(w.ownCourse)],
  ['GET /courses/:id/guide', ANYONE, at(w.course)],
  ['GET /courses/:id/guide', HIDDEN, at(w.ownCourse)],
  ['GET /me/courses', GOLFERS],
  ['POST /courses', GOLFERS, { body: { name: 'Sample Park', country: 'GB', teeSets: [plainTee()] } }],
  ['POST /courses', ID_TAKEN, { body: { id: w.ownCourse.id, name: 'Sample Park', country: 'GB', teeSets: [plainTee()] } }],
  ['PATCH /courses/:id', OWNER_ALONE, at(w.ownCourse, { town: 'Saltby' })],
  ['DELETE /courses/:id', OWNER_ALONE, at(w.ownCourse)],
  ['PUT /courses/:id/tees/:teeSetId', ownerElse(403), { ...at(w.course, plainTee()), teeSetId: w.ownTeeId }],
  ['DELETE /courses/:id/tees/:teeSetId', GOLFERS, { ...at(w.course), teeSetId: w.ownTeeId }],
  ['PUT /courses/:id/tees/:teeSetId', GOLFERS, { ...at(w.course, plainTee({ slope: 120, shared: true })), teeSetId: w.teeSetId }],
  ['POST /courses/:id/tees/:teeSetId/confirm', GOLFERS, { ...at(w.course, { seen: plainTee() }), teeSetId: w.teeSetId }],
  ['PUT /courses/:id/tees/:teeSetId/proposals/:proposalId', GOLFERS, { ...at(w.course, { agrees: true }), teeSetId: w.teeSetId, proposalId: w.ownTeeId }],
  ['PUT /courses/:id/holes/:number/note', GOLFERS, { ...at(w.course, { text: 'Aim left' }), number: 1 }],
  ['PUT /courses/:id/holes/:number/tee', GOLFERS, { ...at(w.course, { lat: 56.3, lng: -2.8, accuracy: 5 }), number: 1 }],
  ['DELETE /courses/:id/holes/:number/tee', GOLFERS, { ...at(w.course), number: 1 }],
  ['PUT /courses/:id/holes/:number/green', GOLFERS, { ...at(w.course, { lat: 56.3, lng: -2.8, accuracy: 5 }), number: 1 }],
  ['DELETE /courses/:id/holes/:number/green', GOLFERS, { ...at(w.course), number: 1 }],
  ['PUT /courses/:id/holes/:number/green', OWNER_ALONE, { ...at(w.ownCourse, { lat: 56.3, lng: -2.8, accuracy: 5 }), number: 1 }],
  ['GET /courses/:id/reviews', ANYONE, at(w.course)],
  ['PUT /courses/:id/review', GOLFERS, at(w.course, { stars: 4, text: 'Good greens' })],
  ['PATCH /courses/:id/review', GOLFERS, at(w.course, { stars: 4 })],
  ['DELETE /courses/:id/review', GOLFERS, at(w.course)],
  ['GET /courses/:id/activity', ANYONE, at(w.course)],
  ['GET /courses/:id/holes/:number/tips', ANYONE, { ...at(w.course), number: 1 }],
  ['POST /courses/:id/holes/:number/tips', GOLFERS, { ...at(w.course, { text: 'Aim left' }), number: 1 }],
  ['DELETE /tips/:id', OWNER_IN_PUBLIC, at(w.tip)],
  ['PUT /tips/:id/helpful', { ...UNBLOCKED, owner: 403 }, at(w.tip)],
  ['DELETE /tips/:id/helpful', { ...UNBLOCKED, owner: 403 }, at(w.tip)],

  ['GET /tee-times', GOLFERS, { query: { date: w.teeDate, players: 2, from: '06:00' } }],
  ['GET /courses/:id/slots', GOLFERS, { ...at(w.course), query: { date: w.teeDate } }],
  ['GET /courses/:id/open-days', GOLFERS, at(w.course)],
  ['GET /slots/:id', GOLFERS, at(w.slot)],
  ['POST /bookings', GOLFERS, { body: { slotId: w.slot.id, players: 2, caddie: true, carts: 1 } }],
  ['POST /bookings', OWNER_ALONE, { body: { id: w.booking.id, slotId: w.slot.id, players: 2, caddie: true, carts: 1 } }],
  ['GET /bookings', GOLFERS],
  ['GET /bookings/:id', OWNER_ALONE, at(w.booking)],
  ['POST /bookings/:id/cancel', OWNER_ALONE, at(w.booking)],

  ['GET /rounds', GOLFERS],
  ['GET /circle-rounds', GOLFERS],
  ['GET /rounds/:id/new-flight', CIRCLE, at(w.formerFlight)],
  ['GET /playing-now', GOLFERS],
  ['POST /rounds', GOLFERS, { body: { courseId: w.course.id, teeSetId: w.teeSetId, mode: 'fourball', players: [{ userId: w.owner.id }, { guestName: 'Sam' }] } }],
  ['POST /rounds', ID_TAKEN, { body: { id: w.round.id, courseId: w.course.id, teeSetId: w.teeSetId, mode: 'individual', players: [{ userId: w.owner.id }] } }],
  ['GET /rounds/:id', { ...CIRCLE, ...UNWATCHED }, at(w.round)],
  ['GET /rounds/:id/live', { ...CIRCLE, ...UNWATCHED }, at(w.round)],
  ['GET /rounds/:id/live', { ...OWNER_ALONE, ...UNWATCHED }, at(w.privateRound)],
  ['GET /rounds/:id/live', { ...CIRCLE, ...UNWATCHED }, at(w.mutualRound)],
  ['PATCH /rounds/:id', OWNER_IN_CIRCLE, at(w.round, { visibility: 'private' })],
  ['PUT /rounds/:id/shown', OWNER_IN_CIRCLE, at(w.round, { shown: false })],
  ['PUT /rounds/:id/nine', OWNER_IN_CIRCLE, at(w.round, { counts: false })],
  ['DELETE /rounds/:id', OWNER_IN_CIRCLE, at(w.round)],
  ['POST /rounds/:id/players', OWNER_IN_CIRCLE, at(w.round, { guestName: 'Sam', side: 'B' })],
  ['PATCH /rounds/:id/players/:playerId', OWNER_IN_CIRCLE, { ...at(w.round, { declaredIndex: 12 }), playerId: w.round.players[1].id }],
  ['POST /rounds/:id/players/merge', OWNER_IN_CIRCLE, at(w.round, { playerIds: [w.round.players[1].id, w.round.players[1].id] })],
  ['PUT /rounds/:id/tees/:teeSetId', OWNER_IN_CIRCLE, { ...at(w.round, plainTee({ slope: 120 })), teeSetId: w.teeSetId }],
  ['PUT /rounds/:id/holes/:n', { ...OWNER_IN_CIRCLE, ...UNSCORED }, { ...at(w.round, { scores: [{ playerId: w.round.players[0].id, strokes: 5, putts: 2 }] }), n: 2 }],
  ['PUT /rounds/:id/games/:gameId', OWNER_IN_CIRCLE, { ...at(w.round, { game: 'nassau', stake: 500, options: { autoPress: true }, sides: w.round.games[0].sides }), gameId: NEW_ID }],
  ['DELETE /rounds/:id/games/:gameId', OWNER_IN_CIRCLE, { ...at(w.round), gameId: w.round.games[1].id }],
  ['PUT /rounds/:id/games/:gameId/holes/:n', { ...OWNER_IN_CIRCLE, ...UNSCORED }, { ...at(w.round, { call: { concede: w.round.players[1].id } }), gameId: w.round.id, n: 2 }],
  ['PUT /rounds/:id/payments/:paymentId', OWNER_IN_CIRCLE, { ...at(w.round, { fromId: w.round.players[1].id, toId: w.round.players[0].id, amount: 100 }), paymentId: NEW_ID }],
  ['DELETE /rounds/:id/payments/:paymentId', OWNER_IN_CIRCLE, { ...at(w.round), paymentId: NEW_ID }],
  ['POST /rounds/:id/finish', { ...OWNER_IN_CIRCLE, ...UNSCORED }, at(w.round)],
  ['POST /rounds/:id/submit', OWNER_IN_CIRCLE, at(w.submitted)],
  ['POST /rounds/:id/withdraw', OWNER_IN_CIRCLE, at(w.submitted)],
  ['POST /rounds/:id/share', OWNER_IN_CIRCLE, at(w.round, { taggedUserIds: [w.friend.id] })],

  ['GET /rounds/:id/live', { ...PARTNERS, ...UNWATCHED, friend: 200 }, at(w.partnerRound)],
  ['PUT /rounds/:id/holes/:n', { ...PARTNERS, ...UNSCORED }, { ...at(w.partnerRound, { scores: [{ playerId: w.partnerRound.players[0].id, strokes: 9 }] }), n: 1 }],
  ['GET /rounds/:id', { ...PARTNERS, ...UNWATCHED, friend: 200 }, at(w.partnerRound)],
  ['PATCH /rounds/:id/players/:playerId', { ...PARTNERS, formerPartner: 403 }, { ...at(w.partnerRound, { retired: true }), playerId: w.partnerRound.players[0].id }],
  ['PUT /rounds/:id/tees/:teeSetId', PARTNERS, { ...at(w.partnerRound, plainTee({ slope: 120 })), teeSetId: w.partnerRound.teeSetId }],
  ['PUT /rounds/:id/shown', PARTNERS, at(w.partnerRound, { shown: false })],
  ['PUT /rounds/:id/nine', PARTNERS, at(w.partnerRound, { counts: false })],
  ['POST /rounds/:id/finish', { ...PARTNERS, ...UNSCORED }, at(w.partnerRound)],
  ['DELETE /rounds/:id', PARTNERS, at(w.partnerRound)],
  ['POST /rounds/:id/players', PARTNERS, at(w.partnerRound, { guestName: 'Sam' })],

  ['GET /rounds/:id/live', FOLLOWERS, at(w.flight)],
  ['PUT /rounds/:id/holes/:n', MARKERS, { ...at(w.flight, { scores: [{ playerId: w.event.entries[0].playerId, strokes: 5 }] }), n: 1 }],
  ['POST /rounds/:id/finish', MARKERS, at(w.flight)],
  ['PUT /rounds/:id/marker', { ...ORGANISER, owner: 403, scoringPass: 200 }, at(w.flight, { playerId: w.event.entries[0].playerId })],

  ['POST /rounds/:id/passes', OWNER_IN_CIRCLE, at(w.round, { role: 'score', card: 1 })],
  ['DELETE /rounds/:id/passes', OWNER_IN_CIRCLE, { ...at(w.round), query: { role: 'score', card: 1 } }],
  ['POST /rounds/:id/players/:playerId/claim', { ...CIRCLE, owner: 403 }, { ...at(w.round), playerId: w.roundClaim.playerId }],
  ['GET /rounds/:id/claims', CIRCLE, at(w.round)],
  ['POST /rounds/:id/claims/:claimId/approve', OWNER_IN_CIRCLE, { ...at(w.round), claimId: w.roundClaim.id }],
  ['POST /rounds/:id/claims/:claimId/decline', OWNER_IN_CIRCLE, { ...at(w.round), claimId: w.roundClaim.id }],

  ['GET /me/handicap', GOLFERS],
  ['GET /me/handicap/rounds/:id', OWNER_ALONE, at(w.submitted)],
  ['GET /me/handicap/whs/:id', OWNER_ALONE, at(w.pastScore)],
  ['GET /me/scores', GOLFERS],
  ['POST /me/scores', ID_TAKEN, { body: { ...TOTAL, id: w.pastScore.id } }],
  ['GET /me/scores/:id', OWNER_ALONE, at(w.pastScore)],
  ['PUT /me/scores/:id', OWNER_ALONE, at(w.pastScore, TOTAL)],
  ['POST /me/scores/:id/card', OWNER_ALONE, at(w.pastScore, { teeSetId: w.teeSetId })],
  ['DELETE /me/scores/:id', OWNER_ALONE, at(w.pastScore)],
  ['GET /me/partners', GOLFERS],
  ['GET /me/progress', GOLFERS],
  ['GET /me/progress/peers', GOLFERS],
  ['GET /me/achievements', GOLFERS],
  ['GET /me/rounds.csv', GOLFERS],
  ['POST /me/rounds/import', GOLFERS, { body: ROUNDS_FILE }],
  ['GET /me/imports', GOLFERS],
  ['PUT /me/imports/:id', ID_TAKEN, at(w.pastImport, { file: ROUNDS_FILE.toString('base64'), fileName: 'rounds.csv' })],
  ['DELETE /me/imports/:id', OWNER_ALONE, at(w.pastImport)],

  ['GET /series', GOLFERS],
  ['POST /series', GOLFERS, { body: { name: 'Sample Trip', scoring: 'total', options: { best: 3, cut: { afterRound: 2, top: 10 } } } }],
  ['GET /series/:id', { ...CIRCLE, ...UNWATCHED, watchingPass: 200 }, at(w.series)],
  ['GET /series/:id/standings', { ...CIRCLE, ...UNWATCHED, watchingPass: 200 }, at(w.series)],
  ['GET /tournaments/:id', { ...CIRCLE, ...UNWATCHED, watchingPass: 200 }, at(w.seriesRound)],
  ['POST /series/:id/passes', OWNER_IN_CIRCLE, at(w.series, { role: 'watch' })],
  ['DELETE /series/:id/passes', OWNER_IN_CIRCLE, at(w.series)],
  ['GET /series/:id/standings.csv', CIRCLE, at(w.series)],
  ['PATCH /series/:id', OWNER_IN_CIRCLE, at(w.series, { name: 'Sample Tour', secondOrganiserId: w.friend.id })],
  ['DELETE /series/:id', OWNER_IN_CIRCLE, at(w.series)],
  ['POST /series/:id/take-over', { ...OWNER_ALONE, friend: 409 }, at(w.series)],
  ['PATCH /series/:id/rounds/:tournamentId', OWNER_IN_CIRCLE, { ...at(w.series, { weight: 2 }), tournamentId: w.seriesRound.id }],
  ['POST /series/:id/members', OWNER_IN_CIRCLE, at(w.series, { players: [{ name: 'Sam', declaredIndex: 9 }] })],
  ['POST /series/:id/members/preview', OWNER_IN_CIRCLE, at(w.series, { text: 'Sam, 9' })],
  ['PATCH /series/:id/members/:memberId', OWNER_IN_CIRCLE, { ...at(w.series, { declaredIndex: 7 }), memberId: w.member.id }],
  ['DELETE /series/:id/members/:memberId', OWNER_IN_CIRCLE, { ...at(w.series), memberId: w.member.id }],

  ['GET /tournaments', GOLFERS],
  ['POST /tournaments', GOLFERS, { body: { name: 'Sample Bowl', courseId: w.course.id, teeSetId: w.teeSetId, date: '2027-07-01', format: 'stableford' } }],
  ['POST /tournaments/join', { ...UNBLOCKED, removed: 403 }, { body: { joinCode: w.event.joinCode } }],
  ['GET /tournaments/:id', FOLLOWERS, at(w.event)],
  ['GET /tournaments/:id/leaderboard', FOLLOWERS, at(w.event)],
  ['GET /tournaments/:id/prizes', FOLLOWERS, at(w.event)],
  ['GET /tournaments/:id/review', FIELD, at(w.event)],
  ['GET /tournaments/:id/corrections', FIELD, at(w.event)],
  ['GET /tournaments/:id/prizes', { ...FIELD, ...UNWATCHED }, at(w.finishedEvent)],
  ['GET /tournaments/:id/results.csv', FIELD, at(w.finishedEvent)],
  ['PATCH /tournaments/:id', ORGANISER, at(w.event, { name: 'Sample Vase' })],
  ['PUT /tournaments/:id/tees/:teeSetId', ORGANISER, { ...at(w.event, w.event.tees[0]), teeSetId: w.event.tees[0].id }],
  ['DELETE /tournaments/:id', ORGANISER, at(w.event)],
  ['POST /tournaments/:id/finish', ORGANISER, at(w.event)],
  ['POST /tournaments/:id/take-over', { ...ORGANISER, entrant: 409 }, at(w.event)],
  ['POST /tournaments/:id/reopen', ORGANISER, at(w.finishedEvent)],
  ['POST /tournaments/:id/new-code', ORGANISER, at(w.event)],
  ['GET /tournaments/:id/removed', ORGANISER, at(w.event)],
  ['POST /tournaments/:id/entries/:entryId/restore', ORGANISER, { ...at(w.event), entryId: w.event.removedEntry.id }],
  ['DELETE /tournaments/:id/entries/:entryId/held-scores', ORGANISER, { ...at(w.finishedEvent), entryId: w.finishedEvent.removedEntry.id }],
  ['POST /tournaments/:id/entries/:entryId/claim', { ...ORGANISER, owner: 403, friend: 200 }, { ...at(w.event), entryId: w.listedEntryId }],
  ['POST /tournaments/:id/entries/:entryId/unlink', ORGANISER, { ...at(w.finishedEvent), entryId: w.linkedEntryId }],
  ['GET /tournaments/:id/claims', FIELD, at(w.finishedEvent)],
  ['POST /tournaments/:id/claims/:claimId/approve', ORGANISER, { ...at(w.finishedEvent), claimId: w.eventClaim.id }],
  ['POST /tournaments/:id/claims/:claimId/decline', ORGANISER, { ...at(w.finishedEvent), claimId: w.eventClaim.id }],
  ['POST /tournaments/:id/passes', ORGANISER, at(w.event, { role: 'score', flightId: w.flight.id })],
  ['DELETE /tournaments/:id/passes', ORGANISER, { ...at(w.event), query: { flightId: w.flight.id } }],
  ['POST /tournaments/:id/draw', ORGANISER, at(w.event, { start: 'shotgun', time: '10:00' })],
  ['PATCH /tournaments/:id/flights/:flightId', ORGANISER, { ...at(w.event, { time: '11:00', startHole: 10 }), flightId: w.event.flights[0].id }],
  ['DELETE /tournaments/:id/flights/:flightId', ORGANISER, { ...at(w.event), flightId: w.event.flights[0].id }],
  ['PUT /tournaments/:id/flights/:flightId/walkover', ORGANISER, { ...at(w.matchEvent, { winner: 'A' }), flightId: w.matchEvent.flights[0].id }],
  ['DELETE /tournaments/:id/flights/:flightId/walkover', ORGANISER, { ...at(w.matchEvent), flightId: w.matchEvent.flights[0].id }],
  ['POST /tournaments/:id/teams', ORGANISER, at(w.matchEvent, { name: 'Sample Owls', entryIds: [w.matchEvent.entries[0].id] })],
  ['POST /tournaments/:id/teams/draw', ORGANISER, at(w.matchEvent, { everyone: true })],
  ['PUT /tournaments/:id/games/:gameId/holes/:n', ORGANISER, { ...at(w.event, { entryId: w.listedEntryId, distance: 2 }), gameId: w.event.sideGames[0].id, n: 3 }],
  ['DELETE /tournaments/:id/games/:gameId/holes/:n', ORGANISER, { ...at(w.event), gameId: w.event.sideGames[0].id, n: 3 }],
  ['POST /tournaments/:id/papers', ORGANISER, at(w.event, { kind: 'scorecards' })],
  ['GET /tournaments/:id/groups/:groupId/players', ORGANISER, { ...at(w.event), groupId: w.group.id }],
  ['POST /tournaments/:id/entries', ORGANISER, at(w.event, { players: [{ name: 'Sam', declaredIndex: 9 }] })],
  ['POST /tournaments/:id/entries/preview', ORGANISER, at(w.event, { text: 'Sam, 9' })],
  ['PATCH /tournaments/:id/entries/:entryId', ORGANISER, { ...at(w.event, { status: 'withdrawn' }), entryId: w.listedEntryId }],
  ['DELETE /tournaments/:id/entries/:entryId', ORGANISER, { ...at(w.event), entryId: w.listedEntryId }],
  ['POST /tournaments/:id/entries/:entryId/link', ORGANISER, { ...at(w.event, { entryId: w.joinedEntryId }), entryId: w.listedEntryId }],
  ['POST /tournaments/:id/entries/:entryId/swap', ORGANISER, { ...at(w.event, { entryId: w.joinedEntryId }), entryId: w.listedEntryId }],
  ['POST /tournaments/:id/entries/:entryId/move', ORGANISER, { ...at(w.event, { time: '12:00', startHole: 1 }), entryId: w.listedEntryId }],

  ['POST /media', GOLFERS, { body: uploadForm(w.jpeg) }],
  ['GET /media/:name', { ...HIDDEN, friend: 200 }, { name: w.photo }],
  ['GET /media/:name', { ...UNBLOCKED, anyone: 404, visitor: 404 }, { name: w.avatar }],
  ['PUT /me/avatar', ownerElse(400), { body: { url: w.waitingUpload } }],

  ['GET /feed', GOLFERS],
  ['POST /posts', ownerElse(400), { body: { text: 'Look', mediaUrls: [w.waitingUpload], roundId: w.submitted.id, taggedUserIds: [w.friend.id] } }],
  ['POST /posts', MEMBERS, { body: { text: 'Saturday?', groupId: w.group.id } }],
  ['POST /posts', ID_TAKEN, { body: { id: w.post.id, text: 'Again' } }],
  ['GET /posts/:id', CIRCLE, at(w.post)],
  ['DELETE /posts/:id', OWNER_IN_CIRCLE, at(w.post)],
  ['PUT /posts/:id/like', CIRCLE, at(w.post)],
  ['DELETE /posts/:id/like', CIRCLE, at(w.post)],
  ['GET /posts/:id/comments', CIRCLE, at(w.post)],
  ['GET /posts/:id/comments', { ...CIRCLE, blocked: 200, formerPartner: 404 }, at(w.mutualPost)],
  ['POST /posts/:id/comments', CIRCLE, at(w.post, { text: 'Nice' })],
  ['DELETE /comments/:id', OWNER_IN_CIRCLE, at(w.comment)],

  ['GET /groups', GOLFERS, { query: { q: 'society' } }],
  ['GET /me/groups', GOLFERS],
  ['POST /groups', GOLFERS, { body: { name: 'Sample Swindle' } }],
  ['GET /groups/:id', UNBLOCKED, at(w.group)],
  ['PATCH /groups/:id', OWNER_IN_PUBLIC, at(w.group, { name: 'Sample Swindle', open: true })],
  ['GET /groups/:id/admissions', OWNER_IN_PUBLIC, at(w.group)],
  ['PUT /groups/:id/members/:userId', OWNER_IN_PUBLIC, { ...at(w.group), userId: w.pending.id }],
  ['DELETE /groups/:id/members/:userId', OWNER_IN_PUBLIC, { ...at(w.group), userId: w.friend.id }],
  ['POST /groups/:id/join', UNBLOCKED, at(w.group)],
  ['POST /groups/:id/leave', GOLFERS, at(w.group)],
  ['GET /groups/:id/members', MEMBERS, at(w.group)],
  ['GET /groups/:id/posts', MEMBERS, at(w.group)],
  ['GET /groups/:id/leaderboard', MEMBERS, { ...at(w.group), query: { days: 90 } }],

  ['GET /news', ANYONE, { query: { category: 'soft' } }],
  ['GET /news/:id', ANYONE, at(w.poll)],
  ['GET /news/:id', ANYONE, at(w.quiz)],
  ['POST /polls/:id/vote', { ...GOLFERS, owner: 409 }, at(w.poll, { choice: 1 })],
  ['POST /quizzes/:id/attempts', GOLFERS, at(w.quiz, { answers: [0, 1] })],
  ['GET /forum/threads', ANYONE],
  ['POST /forum/threads', GOLFERS, { body: { title: 'Slow play' } }],
  ['GET /forum/threads/:id', { ...ANYONE, blocked: 404 }, at(w.thread)],
  ['DELETE /forum/threads/:id', OWNER_IN_PUBLIC, at(w.thread)],
  ['GET /forum/threads/:id/replies', ANYONE, at(w.mutualThread)],
  ['POST /forum/threads/:id/replies', UNBLOCKED, at(w.thread, { text: 'Preferred lies' })],
  ['DELETE /forum/replies/:id', OWNER_IN_PUBLIC, at(w.reply)],
];

const statusFor = (caller, named) => named[[caller, ...TREATED_AS[caller], 'anyone'].find((name) => name in named)];

/** Each row as `{ route, method, path, params, query, body, statuses }`, with `statuses` for each caller to ask. */
export const routeTable = (world) =>
  rowsFor(world).map(([route, named, { query, body, ...params } = {}]) => {
    const [method, path] = route.split(' ');
    const asked = CALLERS.filter((caller) => isAsked(caller, method, path, named));
    const statuses = Object.fromEntries(asked.map((caller) => [caller, statusFor(caller, named)]));
    return { route, method, path, params, query, body, statuses };
  });

export function sendRow(caller, { method, path, params, query, body }) {
  const url = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  return caller.send(method, query ? `${url}?${new URLSearchParams(query)}` : url, body);
}
