import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newId } from '../../../src/helpers/Device/id.helper';
import { allowLocation, fillIn, guest, makeGolfer, press, renderApp, setAirplaneMode } from '../../support/app';

const holes = Array.from({ length: 9 }, (_, at) => ({ number: at + 1, par: 4, strokeIndex: at + 1, metres: 301 }));
const WHITE = { name: 'White', courseRating: 35.5, slope: 120, holes };

async function sharedCourse() {
  const author = await makeGolfer();
  const course = { name: 'Yonder Fell', country: 'IS', lat: 65, lng: -18, shared: true, teeSets: [WHITE] };
  const { id } = await author.post('/courses', course);
  return { id, path: `courses/${id}`, tees: async (viewer = guest) => (await viewer.get(`/courses/${id}`)).teeSets };
}

test('a golfer’s card is confirmed with one tap in New round, with no signal', async () => {
  const course = await sharedCourse();
  await renderApp({ golfer: await makeGolfer(), path: `new-round?courseId=${course.id}` });
  await screen.findByText('A golfer typed the White tee. Does it match your card?');
  await setAirplaneMode(true);
  await press('It matches');
  await waitFor(() => expect(screen.queryByText('It matches')).toBeNull());
  await setAirplaneMode(false);
  await waitFor(async () => expect((await course.tees())[0].confirmations).toBe(1));
});

test('the next golfer is asked which figure is right, and their answer settles it', async () => {
  const [course, proposer] = [await sharedCourse(), await makeGolfer()];
  await proposer.put(`/${course.path}/tees/${newId()}`, { ...WHITE, slope: 125, shared: true });
  await renderApp({ golfer: await makeGolfer(), path: course.path });
  await screen.findByText('Slope 120');
  await press('Slope 125');
  await screen.findByText(/35\.5 \/ 125/);
  expect((await course.tees())[0].slope).toBe(125);
});

test('a tee’s name is not added twice, and one kept private stays so when it is corrected', async () => {
  const [course, golfer] = [await sharedCourse(), await makeGolfer()];
  await renderApp({ golfer, path: course.path });
  await press('Add a tee');
  await fillIn('Tee name', 'white');
  await press('Save tee');
  await screen.findByText(/already has that tee/);
  await fillIn('Tee name', 'Gold');
  fireEvent(screen.getByLabelText('Share with other golfers'), 'valueChange', false);
  await press('Save tee');

  await press(/^Gold/);
  await press('Add rating and slope');
  await fillIn('Course rating', '34');
  await fillIn('Slope', '110');
  await press('Save rating');
  await waitFor(async () => expect((await course.tees(golfer))[1]?.slope).toBe(110));
  expect(await course.tees()).toHaveLength(1);
});

test('a missing course is placed where the golfer says that they are', async () => {
  const golfer = await makeGolfer();
  allowLocation({ latitude: 62.01234, longitude: -6.77 });
  await renderApp({ golfer, path: 'new-course?name=Zealous%20Point&country=FO' });
  await fillIn('Tee name', 'Red');
  await fillIn('Hole 1 par', '4'.repeat(18));
  await press('Save course');
  await screen.findByText(/^Show where the course is/);
  await press('I am at the course');
  await screen.findByText('Placed at 62.012, -6.770.');
  await press('Save course');
  await waitFor(async () =>
    expect((await guest.get('/courses?country=FO')).items[0]).toMatchObject({ name: 'Zealous Point', lat: 62.012 }),
  );
});

test('editing a review opens the version written since on another phone', async () => {
  const [course, golfer] = [await sharedCourse(), await makeGolfer()];
  await golfer.put(`/${course.path}/review`, { stars: 2, text: 'Wet.' });
  await renderApp({ golfer, path: `${course.path}/reviews` });
  await screen.findByText('Wet.');
  await golfer.put(`/${course.path}/review`, { stars: 4, text: 'Drained since.' });
  await press('Edit your review');
  expect(await screen.findByDisplayValue('Drained since.')).toBeOnTheScreen();
});
