import { SAMPLE_COURSES } from '../../server/src/samples/kinds/1-courses.js';
import { signUp } from '../support/httpCaller.js';
import { play, playAndSubmit } from './sampleRounds.js';
import { addSampleSeries } from './sampleSeries.js';

const GOLFERS = [
  { name: 'Ana', form: 13, rounds: 12 },
  { name: 'Ben', form: 8, rounds: 3 },
  { name: 'Cleo', form: 18, rounds: 3 },
  { name: 'Dev', form: 22, rounds: 3 },
];
// The fifth golfer that a hole needs before it shows how it plays.
const NEWCOMER = { name: 'Mara', form: 15, rounds: 1 };
const VISITORS = ['Elin', 'Farid', 'Grace', 'Hugo', 'Iris', 'Jun', 'Kofi', 'Lena'];

/** Signs a golfer up and submits a round a week, in which they slowly improve. */
async function addGolfer(address, { name, form, rounds }, courseIds) {
  const email = `${name.toLowerCase()}@example.com`;
  const golfer = await signUp(address, `${name} Sample`, { email, profile: { homeCourseId: courseIds[0] } });
  const courses = await Promise.all(courseIds.map((id) => golfer.get(`/courses/${id}`)));
  let lastRound;
  for (let weeksAgo = rounds; weeksAgo > 0; weeksAgo--) {
    const course = courses[weeksAgo % 4 === 0 ? 1 : 0];
    lastRound = await playAndSubmit(golfer, course, { forms: [form + weeksAgo / 2], daysAgo: 7 * weeksAgo });
  }
  return { ...golfer, form, lastRound, homeCourse: courses[0] };
}

async function addCircle([ana, ben, cleo, dev]) {
  const group = await ana.post('/groups', { name: 'Sample Saturday Four' });
  for (const friend of [ben, cleo, dev]) {
    const { id } = await ana.post('/friendships', { toId: friend.id });
    await friend.post(`/friendships/${id}/accept`, {});
    await ana.put(`/groups/${group.id}/members/${friend.id}`, {});
    await friend.post(`/groups/${group.id}/join`, {});
  }

  await cleo.post('/posts', { groupId: group.id, text: 'Who is in for Saturday? The loser buys the bacon rolls.' });
  await ana.post('/posts', { text: 'The winter lessons are starting to show.', roundId: ana.lastRound.id });
  const post = await ben.post('/posts', {
    text: 'Into the wind all the way home, and I still carried the burn twice.',
    roundId: ben.lastRound.id,
    taggedUserIds: [ana.id],
  });
  await ana.put(`/posts/${post.id}/like`, {});
  await ana.post(`/posts/${post.id}/comments`, { text: 'Rematch on Saturday.' });

  const review = `/courses/${ana.homeCourse.id}/review`;
  await ben.put(review, {
    stars: 5,
    condition: 5,
    pace: 4,
    value: 4,
    text: 'True greens all winter. Keep it low and stay out of the pot bunkers.',
  });
  await cleo.put(review, {
    stars: 4,
    condition: 4,
    pace: 3,
    value: 5,
    text: 'A fair test from the forward tees, and a warm welcome.',
  });
}

async function addTips([ana, ben, cleo, dev, mara]) {
  const tips = [
    [
      ben,
      1,
      'Leave the driver in the bag. Anything on the short grass gives you a look at the green.',
      [cleo, dev, mara],
    ],
    [mara, 1, 'The first green is quicker than the practice green.', [dev]],
    [cleo, 1, 'Land it short and let it run. Long is a hard up and down.', []],
    [dev, 7, 'You cannot feel the wind from the tee, so watch the flag.', [ana]],
    [ana, 18, 'One more club than you think, every time.', [ben, cleo]],
  ];
  for (const [author, number, text, voters] of tips) {
    const { id } = await author.post(`/courses/${ana.homeCourse.id}/holes/${number}/tips`, { text });
    for (const voter of voters) await voter.put(`/tips/${id}/helpful`, {});
  }
}

async function addGames([ana, ben, cleo, dev]) {
  const course = ana.homeCourse;
  const fourball = [ana, dev, ben, cleo];
  await playAndSubmit(ana, course, {
    mode: 'fourball',
    daysAgo: 3,
    players: fourball.map(({ id }, at) => ({ userId: id, side: at < 2 ? 'A' : 'B' })),
    forms: fourball.map(({ form }) => form),
  });
  await play(ben, course, { forms: [ben.form], holes: 11 });
}

/** An event in play, in which two flights of visitors are out on the course. */
async function addTournament(organiser) {
  const course = organiser.homeCourse;
  const { id: tournamentId } = await organiser.post('/tournaments', {
    name: 'Sample Club Stableford',
    courseId: course.id,
    teeSetId: course.teeSets[1].id,
    date: new Date().toISOString().slice(0, 10),
    format: 'stableford',
  });
  const players = VISITORS.map((name, at) => ({ name: `${name} Sample`, declaredIndex: 5 + ((at * 7) % 20) }));
  const { items: entries } = await organiser.post(`/tournaments/${tournamentId}/entries`, { players });
  for (const [first, holes] of [
    [0, 14],
    [4, 12],
  ]) {
    await play(organiser, course, {
      mode: 'tournament',
      tournamentId,
      holes,
      players: entries.slice(first, first + 4).map(({ id }) => ({ entryId: id })),
      forms: players.slice(first, first + 4).map(({ declaredIndex }) => declaredIndex),
    });
  }
}

async function addBookings([ana, ben, cleo]) {
  const course = `/courses/${ana.homeCourse.id}`;
  const { days } = await ana.get(`${course}/open-days`);
  async function book(golfer, day, time, party) {
    const { items } = await golfer.get(`${course}/slots?date=${days[day]}`);
    await golfer.post('/bookings', { slotId: items.find((slot) => slot.time === time).id, ...party });
  }
  await book(ana, 3, '09:30', { players: 4, carts: 2 });
  await book(ana, 9, '14:30', { players: 2, caddie: true });
  await book(ben, 1, '09:00', { players: 4 });
  await book(cleo, 1, '10:00', { players: 3 });
}

/** Fills the demo through its own API, and answers the golfer to sign in as. */
export async function addSampleClub(address) {
  const courseIds = [SAMPLE_COURSES.gannetPoint.id, SAMPLE_COURSES.lotusTerrace.id];
  const golfers = [];
  for (const golfer of GOLFERS) golfers.push(await addGolfer(address, golfer, courseIds));
  await addCircle(golfers);
  await addGames(golfers);
  await addTournament(golfers[0]);
  await addSampleSeries(
    golfers[0],
    VISITORS.slice(0, 4).map((name, at) => ({ name: `${name} Sample`, declaredIndex: 6 + 4 * at })),
  );
  await addBookings(golfers);
  await addTips([...golfers, await addGolfer(address, NEWCOMER, courseIds)]);
  return golfers[0];
}
