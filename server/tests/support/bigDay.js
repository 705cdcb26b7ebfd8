import { plainTee } from './testCourses.js';
import { startTestEvent } from './testTournaments.js';

/** Sample names that are hard to print. The last two are in no font that the server has. */
export const HARD_NAMES = [
  'Maximiliana Featherstonehaugh-Cholmondeley de la Sample III',
  'Łukasz Żółć-Şahin',
  'Nguyễn Thị Mẫu',
  'Γιώργος Δείγμα',
  'Анна Образцова',
  '見本 さくら',
  '张样本',
  '김견본',
  'สมชาย ตัวอย่าง',
  'नमूना श्रीवास्तव',
  'محمد عبد النموذج (2)',
  'דוד דוגמה',
  'மாதிரி Kumar',
  'Sample 🧑🏽‍🦰 Lee',
];

const teeOf = (name, shorter, holeChanges, changes) =>
  plainTee({
    name,
    holes: plainTee().holes.map((hole) => ({ ...hole, yards: hole.yards - shorter, ...holeChanges(hole) })),
    ...changes,
  });
const oddOut = ({ number }) => ({ strokeIndex: ((number * 7) % 18) + 1 });
const TEES = [
  teeOf('White', 0, oddOut, { courseRating: 72.4, slope: 131 }),
  teeOf('Yellow', 22, oddOut, { courseRating: 70.1, slope: 125 }),
  teeOf('Red', 60, ({ number, par }) => ({ par: number === 2 ? 5 : par }), {
    gender: 'women',
    courseRating: 73.5,
    slope: 138,
  }),
];

/** A drawn shotgun on three tees, with handicaps from +4 to 54 and a hard name for every other player. */
export async function startBigDay(api, playerCount, setup = {}) {
  const players = Array.from({ length: playerCount }, (_, at) => ({
    name: at % 2 === 0 ? HARD_NAMES[(at / 2) % HARD_NAMES.length] : `Sample Golfer ${at}`,
    declaredIndex: (((at * 173) % 581) - 40) / 10,
  }));
  const day = await startTestEvent(api, players, { teeSets: TEES, ...setup });
  for (const [at, { id }] of day.entries.entries()) {
    const tee = day.course.teeSets[at % 5];
    if (tee && at % 5 > 0) await day.organiser.patch(`${day.url}/entries/${id}`, { teeSetId: tee.id });
  }
  if (setup.play) await day.organiser.post(`${day.url}/teams/draw`, {});
  return { ...day, event: await day.organiser.post(`${day.url}/draw`, { start: 'shotgun', time: '09:00' }) };
}
