import { apiAt } from '../../../../e2e/support/api';
import { SAMPLE_COURSE_ID } from '../../../../e2e/support/cards';
import { keepLostFlight } from '../../../src/services/Scoring/lostFlight.service';
import { openPhone } from '../../support/phones';

const { makeGolfer } = apiAt(process.env.EXPO_PUBLIC_API_URL);
const figuresOn = ({ players }) => players.map(({ name, gross, playingHandicap }) => [name, gross, playingHandicap]);

test.each([
  ['foursomes', 'foursomes'],
  ['aggregate', null],
])('a deleted %s flight with a side of one is kept with its scores and strokes', async (play, keptPlay) => {
  const golfer = await makeGolfer('Sample Olga');
  const { teeSets } = await golfer.get(`/courses/${SAMPLE_COURSE_ID}`);
  const venue = { courseId: SAMPLE_COURSE_ID, teeSetId: teeSets[0].id, date: '2020-06-05' };
  const { id } = await golfer.post('/tournaments', { ...venue, name: 'Sample Pairs', format: 'stableford', play });
  const players = [
    { userId: golfer.user.id, declaredIndex: 10, team: 'Owls' },
    { name: 'Bob', declaredIndex: 20, team: 'Owls' },
    { name: 'Cat', declaredIndex: 30, team: 'Larks' },
  ];
  await golfer.post(`/tournaments/${id}/entries`, { players });
  const [flight] = (await golfer.post(`/tournaments/${id}/draw`, { start: 'interval', time: '08:00' })).flights;
  const phone = await openPhone(golfer);
  await phone.reconnect(flight.id);
  phone.hasSignal = false;
  await phone.score(phone.keeper.cardOf(flight.id), 1, 5, 0);
  const scored = await phone.score(phone.keeper.cardOf(flight.id), 1, 6, 2);
  await golfer.delete(`/tournaments/${id}`);

  const own = await keepLostFlight(phone.keeper, flight.id, golfer.user.id);
  await phone.reconnect(own.id);
  const kept = await golfer.get(`/rounds/${own.id}/live`);
  expect(kept.play).toBe(keptPlay);
  expect(figuresOn(kept)).toEqual(expect.arrayContaining(figuresOn(scored)));
});
