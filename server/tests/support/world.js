import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { after } from 'node:test';
import { hash } from '@node-rs/argon2';
import { confirmationCodes } from '../../src/features/accounts/emailAddress.js';
import { issueResetCode } from '../../src/features/accounts/resetCodes.js';
import { nameIn } from '../../src/features/media/names.js';
import { checkpoint } from './checkpoint.js';
import { runDocsSql } from './docsSql.js';
import { startMailServer } from './mailServer.js';
import { addEntries, openImport } from '../../src/features/roundFiles/store.js';
import { startOpenIdProvider } from './openIdProvider.js';
import { befriend, startApi } from './testApi.js';
import { listCourse, plainTee } from './testCourses.js';
import { blankImage, clip, upload } from './testMedia.js';
import { claimsIn, openNewPass, visit } from './testPasses.js';
import { keepStrokes, overPar, playOut, saveHole, startTestRound } from './testRounds.js';
import { addSlot } from './testSlots.js';

async function addGolfers({ golfer, guest }) {
  const world = { guest };
  for (const role of ['Stranger', 'Pending', 'Removed', 'Disqualified', 'Friend', 'Blocked', 'Owner']) {
    world[role.toLowerCase()] = await golfer(`Sample ${role}`);
  }
  const { owner, friend, blocked, pending } = world;
  await befriend(blocked, owner);
  await befriend(blocked, friend);
  return {
    ...world,
    friendship: await befriend(friend, owner),
    friendRequest: await pending.post('/friendships', { toId: owner.id }),
    email: (await owner.get('/me')).email,
    avatar: nameIn((await owner.put('/me/avatar', { url: await upload(owner) })).avatarUrl),
  };
}

async function addSignInMethods({ db, provider, owner, pending, email }) {
  const [password, nonce] = ['a long sample phrase', randomUUID()];
  await db.run('update users set password_hash = $1', [await hash(password)]);
  await db.run(`insert into identities values ($1, 'owner-at-provider', $2)`, [provider.setting.issuer, owner.id]);
  await issueResetCode(db, email);
  const forgetful = (await pending.get('/me')).email;
  return {
    password,
    confirmationCode: await confirmationCodes.issue(db, email),
    resetCode: { email: forgetful, code: await issueResetCode(db, forgetful) },
    socialProof: { nonce, idToken: await provider.signToken({ sub: 'newcomer', nonce }) },
  };
}

async function addCourses({ db, owner, friend, blocked }) {
  const course = await owner.get(`/courses/${await listCourse(db, { bookable: true, lat: 56.3, lng: -2.8 })}`);
  const ownTeeId = randomUUID();
  await owner.put(`/courses/${course.id}/tees/${ownTeeId}`, plainTee({ name: 'Hidden tee' }));
  await owner.post(`/courses/${course.id}/tees/${course.teeSets[0].id}/confirm`);
  await db.run('insert into former_tee_ids values ($1, $2, $3)', [course.teeSets[0].id, owner.id, [randomUUID()]]);
  await owner.put(`/courses/${course.id}/holes/1/note`, { text: 'Hidden note' });
  await blocked.put(`/courses/${course.id}/review`, { stars: 1 });
  const tip = await owner.post(`/courses/${course.id}/holes/1/tips`, { text: 'Take one more club.' });
  await blocked.post(`/courses/${course.id}/holes/1/tips`, { text: 'Stay below the hole.' });
  const friendsTip = await friend.post(`/courses/${course.id}/holes/2/tips`, { text: 'Lay up.' });
  await owner.put(`/tips/${friendsTip.id}/helpful`);
  return {
    course,
    tip,
    teeSetId: course.teeSets[0].id,
    ownTeeId,
    ownCourse: await owner.post('/courses', { name: 'Hidden course', country: 'GB', teeSets: [plainTee()] }),
    review: await owner.put(`/courses/${course.id}/review`, { stars: 5, text: 'Lovely.' }),
  };
}

async function addBookings({ db, owner, course }) {
  const slotId = await addSlot(db, course.id);
  const booking = await owner.post('/bookings', { slotId, players: 2, caddie: true, carts: 1 });
  return { slot: await owner.get(`/slots/${slotId}`), booking, teeDate: booking.startAt.slice(0, 10) };
}

async function addRounds({ db, owner, friend, blocked, course }) {
  const withGuest = (guestName, setup) =>
    startTestRound(owner, course.id, { mode: 'fourball', players: [{ userId: owner.id }, { guestName }], ...setup });
  const round = await withGuest('Partner in play', { sideGames: [{ game: 'skins', stake: 100 }] });
  await saveHole(owner, round, 1, 4, 5);
  await owner.post(`/rounds/${round.id}/share`, { taggedUserIds: [blocked.id] });
  const privateRound = await withGuest('Sam', { visibility: 'private' });
  const players = [friend, owner].map(({ id, displayName }) => ({ userId: id, name: displayName }));
  const mutualRound = await startTestRound(friend, course.id, { mode: 'fourball', players });

  const submitted = await playOut(owner, await startTestRound(owner, course.id), overPar(9));
  await owner.post(`/rounds/${submitted.id}/submit`);
  await owner.post(`/rounds/${submitted.id}/share`, { taggedUserIds: [friend.id] });
  await db.run('update users set handicap_index = 31.7 where id = $1', [owner.id]);
  const pastScore = await keepStrokes(db, owner, overPar(20), {
    courseId: course.id,
    courseName: 'Hidden score',
    courseRating: 72,
    slope: 113,
  });
  const pastImport = { id: randomUUID() };
  await openImport(db, { importId: pastImport.id, userId: owner.id, fileName: 'Hidden file' });
  await addEntries(db, [{ ...pastScore, importId: pastImport.id }]);
  return { round, privateRound, mutualRound, submitted, pastScore, pastImport };
}

async function addFormerPartner({ golfer, owner, course }) {
  const formerPartner = await golfer('Sample Former Partner');
  await befriend(formerPartner, owner);
  const players = [{ userId: owner.id }, { userId: formerPartner.id }];
  const started = await startTestRound(owner, course.id, { mode: 'group', players });
  const partnerRound = await playOut(owner, started, [4, 4], [5, 5]);
  await owner.put(`/blocks/${formerPartner.id}`);
  await formerPartner.post(`/rounds/${partnerRound.id}/players`, { guestName: 'Unwanted message' });
  return { formerPartner, partnerRound };
}

async function addTournaments({ owner, friend, removed, disqualified, course, teeSetId }) {
  async function drawn(title, format = 'stroke') {
    const details = {
      name: title,
      courseId: course.id,
      teeSetId,
      date: '2026-06-05',
      format,
      sideGames: [{ game: 'nearestPin' }],
    };
    const { id, joinCode } = await owner.post('/tournaments', details);
    for (const entrant of [friend, removed, disqualified]) await entrant.post('/tournaments/join', { joinCode });
    const players = [{ userId: owner.id }, ...['Entrant A', 'Entrant B', 'S. Friend'].map((name) => ({ name }))];
    await owner.post(`/tournaments/${id}/entries`, { players });
    const draw = { start: 'interval', time: '09:00', order: 'listed' };
    const { entries } = await owner.post(`/tournaments/${id}/draw`, draw);
    await owner.delete(`/tournaments/${id}/entries/${entries[1].id}`);
    await owner.patch(`/tournaments/${id}/entries/${entries[2].id}`, { status: 'disqualified' });
    return { ...(await owner.get(`/tournaments/${id}`)), removedEntry: entries[1] };
  }
  const [event, finishedEvent] = [await drawn('Sample Cup'), await drawn('Sample Plate')];
  const movedEntry = finishedEvent.entries.find(({ userId }) => userId === owner.id);
  await owner.post(`/tournaments/${finishedEvent.id}/entries/${movedEntry.id}/move`, { time: '12:00', startHole: 1 });
  const [scored] = finishedEvent.entries;
  for (const { roundId, playerId } of [scored, finishedEvent.removedEntry]) {
    await owner.put(`/rounds/${roundId}/holes/1`, { scores: [{ playerId, strokes: 5 }] });
  }
  await owner.patch(`/tournaments/${finishedEvent.id}/entries/${scored.id}`, { declaredIndex: 12 });
  await owner.post(`/tournaments/${finishedEvent.id}/finish`);
  return {
    event,
    finishedEvent,
    matchEvent: await drawn('Sample Matches', 'match'),
    flight: event.flights[0],
    formerFlight: { id: movedEntry.roundId },
    joinedEntryId: event.entries[0].id,
    listedEntryId: event.entries.at(-1).id,
  };
}

async function addPasses(world) {
  const { owner, event } = world;
  const url = `/tournaments/${event.id}`;
  const [scoring, othersScoring] = event.flights.map(({ id }) => ({ role: 'score', flightId: id }));
  const endedPass = await visit(world, owner, url, scoring);
  await owner.delete(`/passes/${endedPass.pass.id}`);
  return {
    endedPass,
    watchingPass: await visit(world, owner, url),
    scoringPass: await visit(world, owner, url, scoring),
    otherFlightsPass: await visit(world, owner, url, othersScoring),
    sparePass: await owner.post(`${url}/passes`, { role: 'watch' }),
  };
}

async function addClaims({ golfer, owner, friend, course, round, finishedEvent }) {
  async function claimGuest(claimer, host, { id, players }) {
    await openNewPass(claimer, host, `/rounds/${id}`);
    return claimer.post(`/rounds/${id}/players/${players.at(-1).id}/claim`);
  }
  const players = [{ userId: friend.id }, { guestName: 'Sam' }];
  await claimGuest(owner, friend, await startTestRound(friend, course.id, { players, visibility: 'private' }));

  const url = `/tournaments/${finishedEvent.id}`;
  const [[joined], [claimed, linked]] = [finishedEvent.entries, finishedEvent.entries.slice(-2)];
  await owner.post(`${url}/entries/${linked.id}/link`, { entryId: joined.id });
  const claimer = await golfer('Sample Claimer');
  await openNewPass(claimer, owner, url);
  await claimer.post(`${url}/entries/${claimed.id}/claim`);
  const [eventClaim] = await claimsIn(owner, url);
  return { roundClaim: await claimGuest(friend, owner, round), eventClaim, linkedEntryId: linked.id };
}

async function addSeries({ owner, friend, course, teeSetId, group, watchingPass }) {
  const series = await owner.post('/series', { name: 'Sample League', scoring: 'merit', groupId: group.id });
  const players = [{ name: 'Member A' }, { userId: friend.id }, { userId: owner.id }];
  const [member] = (await owner.post(`/series/${series.id}/members`, { players })).items;
  await openNewPass(watchingPass, owner, `/series/${series.id}`);
  const details = { name: 'Sample Opener', courseId: course.id, teeSetId, date: '2026-06-06', format: 'stroke' };
  return { series, member, seriesRound: await owner.post('/tournaments', { ...details, seriesId: series.id }) };
}

async function addCircle({ owner, friend, pending, blocked, submitted }) {
  const group = await owner.post('/groups', { name: 'Sample Society' });
  for (const asker of [friend, blocked, pending]) await asker.post(`/groups/${group.id}/join`);
  for (const { id } of [friend, blocked]) await owner.put(`/groups/${group.id}/members/${id}`);
  await owner.post(`/groups/${(await friend.post('/groups', { name: 'Sample Seniors' })).id}/join`);
  const post = await owner.post('/posts', {
    text: 'For friends',
    mediaUrls: [await upload(owner)],
    roundId: submitted.id,
    taggedUserIds: [friend.id, blocked.id],
  });
  const jpeg = await blankImage().jpeg().toBuffer();
  const video = await upload(owner, clip('portrait-with-location.mov'), jpeg);
  await owner.post('/posts', { text: 'For members', groupId: group.id, mediaUrls: [video] });
  await blocked.post('/posts', { text: 'Good morning', groupId: group.id });

  const mutualPost = await friend.post('/posts', { text: 'Fine day', taggedUserIds: [owner.id, blocked.id] });
  for (const reader of [owner, blocked]) {
    await reader.put(`/posts/${mutualPost.id}/like`);
    await reader.post(`/posts/${mutualPost.id}/comments`, { text: 'Well played' });
  }
  await blocked.post(`/posts/${post.id}/comments`, { text: 'Lucky' });
  return {
    group,
    post,
    mutualPost,
    comment: await owner.post(`/posts/${post.id}/comments`, { text: 'Thank you' }),
    photo: nameIn(post.mediaUrls[0]),
    waitingUpload: await upload(owner),
    jpeg,
  };
}

async function addNews({ db, guest, owner, friend, blocked }) {
  await runDocsSql(db, 'news.md');
  const first = async (type) => (await guest.get(`/news?type=${type}`)).items[0];
  const [poll, quiz] = [await first('poll'), await first('quiz')];
  await owner.post(`/polls/${poll.id}/vote`, { choice: 0 });
  await owner.post(`/quizzes/${quiz.id}/attempts`, { answers: [0, 0] });
  await db.run(`insert into news_items (type, category, title, published_at)
                values ('article', 'soft', 'Embargoed', now() + interval '1 day')`);

  const mutualThread = await friend.post('/forum/threads', { title: 'Best ball?' });
  await blocked.post('/forum/threads', { title: 'Worst ball?' });
  await blocked.post(`/forum/threads/${mutualThread.id}/replies`, { text: 'Any' });
  return {
    poll,
    quiz,
    mutualThread,
    thread: await owner.post('/forum/threads', { title: 'Winter rules' }),
    reply: await owner.post(`/forum/threads/${mutualThread.id}/replies`, { text: 'A yellow one' }),
  };
}

async function addModeration({ owner, friend, blocked, post }) {
  await owner.post('/reports', { kind: 'profile', subjectId: blocked.id, reason: 'abuse' });
  await friend.post('/reports', { kind: 'post', subjectId: post.id, reason: 'spam' });
  await owner.put(`/blocks/${blocked.id}`);
}

const STEPS = [
  addGolfers,
  addSignInMethods,
  addCourses,
  addBookings,
  addFormerPartner,
  addRounds,
  addTournaments,
  addPasses,
  addClaims,
  addCircle,
  addSeries,
  addNews,
  addModeration,
];

/**
 * An API in which `owner` has used every feature, watched by a `guest`, a `stranger`, a `pending` friend, a `friend`,
 * and `blocked`, who was a friend until the owner blocked them. `formerPartner` was blocked after finishing
 * `partnerRound` with the owner. `removed` and `disqualified` were drawn in the friend's `flight` of the owner's events.
 * Visitors hold a `watchingPass` for that `event`, a `scoringPass` for that flight, an `otherFlightsPass` and an `endedPass`.
 * `routes` names every route that the server registered, and `reset()` undoes whatever was written since.
 */
export async function startWorld(env) {
  const routes = [];
  subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      for (const verb of [method].flat()) if (verb !== 'HEAD') routes.push(`${verb} ${url}`);
    }),
  );
  const [provider, mail] = [await startOpenIdProvider(), await startMailServer()];
  after(provider.stop);
  const api = await startApi({
    OPENID_PROVIDERS: JSON.stringify([provider.setting]),
    IOS_APP_ID: 'ABCDE12345.org.example.golf',
    ANDROID_CERT_SHA256: Array(32).fill('6D').join(':'),
    ...mail.settings,
    ...env,
  });
  const world = { ...api, provider };
  for (const step of STEPS) Object.assign(world, await step(world));
  return { ...world, routes, reset: await checkpoint(world.app) };
}
