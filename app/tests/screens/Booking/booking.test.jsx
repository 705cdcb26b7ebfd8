import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { addDays, dayKey, formatDay } from '../../../src/helpers/Common/calendar.helper';
import { api } from '../../../src/services/Common/http.service';
import {
  allowLocation,
  answerDialog,
  fillIn,
  guest,
  loseNextAnswer,
  makeGolfer,
  press,
  renderApp,
  setAirplaneMode,
} from '../../support/app';

const GANNET_POINT = '/courses/5a3b1e00-0000-4000-8000-000000000001';

/** A sample tee time at 50 on a day of this preset's own, since the iOS and Android runs share one server. */
async function freeSlot(golfer, day, position = 0) {
  const { days } = await golfer.get(`${GANNET_POINT}/open-days`);
  const { items } = await golfer.get(`${GANNET_POINT}/slots?date=${days[day + (Platform.OS === 'ios' ? 1 : 0)]}`);
  return items[position];
}

const coursesListed = () => screen.getAllByText(/(Links|Golf Club|Nine)$/).map((name) => name.props.children);

test('courses are listed by name, each in its own currency, and nearest first once location is allowed', async () => {
  allowLocation({ latitude: -37.8, longitude: 145 });
  await renderApp({ golfer: await makeGolfer(), path: 'book' });
  // Tomorrow on this phone may be nearly over in Australia.
  await press(formatDay(addDays(dayKey(), 3)), 'radio');
  await screen.findByText('A$24.50');
  expect(screen.getByText('£39.00')).toBeOnTheScreen();
  expect(coursesListed()[0]).toBe('Gannet Point Links');

  await press('Near me', 'checkbox');
  await waitFor(() => expect(coursesListed()[0]).toBe('Wattlebird Creek Nine'));
});

test('with no signal a booking is kept for Retry, and once made it can be cancelled', async () => {
  const golfer = await makeGolfer();
  const slot = await freeSlot(golfer, 4);
  await renderApp({ golfer, path: `tee-times/${slot.id}?players=2` });
  await press('Increase Carts');
  fireEvent(screen.getByLabelText('Caddie'), 'valueChange', true);

  await setAirplaneMode(true);
  await press('Confirm · £135.00');
  await screen.findByText(/^This is not booked/);
  expect(screen.queryByText('Pending')).toBeNull();
  await setAirplaneMode(false);
  await press('Retry');
  await screen.findByText('You’re booked');
  expect((await golfer.get(`/slots/${slot.id}`)).booked).toBe(2);

  await press('Cancel booking');
  await answerDialog('Yes, cancel');
  await screen.findByText('Cancelled');
  expect((await golfer.get(`/slots/${slot.id}`)).booked).toBe(0);
});

async function confirmUnanswered(day) {
  const golfer = await makeGolfer();
  const path = `tee-times/${(await freeSlot(golfer, day)).id}`;
  await renderApp({ golfer, path });
  loseNextAnswer('/bookings');
  await press('Confirm · £50.00');
  await screen.findByText(/^This may or may not be booked/);

  async function reopenAndConfirm() {
    await renderApp({ golfer, path });
    await press('Confirm · £50.00');
    await screen.findByText('You’re booked');
    return (await golfer.get('/bookings')).items.map(({ status }) => status).sort();
  }
  return { golfer, reopenAndConfirm };
}

test('a confirm whose answer was lost makes one booking after a restart, and the next makes another', async () => {
  const { reopenAndConfirm } = await confirmUnanswered(6);
  expect(await reopenAndConfirm()).toEqual(['confirmed']);
  expect(await reopenAndConfirm()).toEqual(['confirmed', 'confirmed']);
});

test('a booking whose answer was lost can be cancelled and made afresh', async () => {
  const { golfer, reopenAndConfirm } = await confirmUnanswered(8);
  await golfer.post(`/bookings/${(await golfer.get('/bookings')).items[0].id}/cancel`);
  expect(await reopenAndConfirm()).toEqual(['cancelled', 'confirmed']);
});

async function confirmAnotherTime(golfer, day) {
  const slot = await freeSlot(golfer, day, 1);
  await renderApp({ golfer, path: `tee-times/${slot.id}` });
  await press(/^Confirm · /);
  return slot;
}

test.each([
  ['Keep only that', 1],
  ['Book both', 2],
])('after a lost answer, another time finds the first booking and asks: %s', async (answer, count) => {
  const { golfer } = await confirmUnanswered(10);
  const [first] = (await golfer.get('/bookings')).items;
  await confirmAnotherTime(golfer, 10);
  expect((await answerDialog(answer)).message).toContain(`at ${first.time}`);
  await screen.findByText('You’re booked');
  expect((await golfer.get('/bookings')).items).toHaveLength(count);
});

test('a confirm that reaches the server only after another time was booked makes no second booking', async () => {
  const golfer = await makeGolfer();
  await renderApp({ golfer, path: `tee-times/${(await freeSlot(golfer, 2)).id}` });
  const post = jest.spyOn(api, 'post').mockRejectedValue(new Error('The server is taking too long to answer.'));
  await press(/^Confirm · /);
  await screen.findByRole('button', { name: 'Retry' });
  const delayed = post.mock.calls.find(([url]) => url === '/bookings');
  post.mockRestore();

  const slot = await confirmAnotherTime(golfer, 2);
  await screen.findByText('You’re booked');
  await golfer.post(...delayed);
  expect((await golfer.get('/bookings')).items).toMatchObject([{ slotId: slot.id }]);
});

test('a golfer with no bookings is led to the search', async () => {
  await renderApp({ golfer: await makeGolfer(), path: 'bookings' });
  await screen.findByText('No upcoming bookings');
  await press('Find a tee time');
  expect(await screen.findByLabelText('Course or area')).toBeOnTheScreen();
});

test('a time too small for the party cannot be chosen until the party shrinks', async () => {
  const golfer = await makeGolfer();
  const slot = await freeSlot(golfer, 14);
  await (await makeGolfer()).post('/bookings', { slotId: slot.id, players: 3 });
  await renderApp({ golfer, path: `${GANNET_POINT}/tee-times?date=${slot.date}&players=2` });
  expect(await screen.findByRole('radio', { name: /1 place left/ })).toBeDisabled();

  await press('2 players');
  await press('1 player', 'radio');
  await press(/1 place left/, 'radio');
  await press(/^Continue with/);
  await press('Increase Players');
  await press(/^Confirm · /);
  await screen.findByText('Slot just filled');
});

test('a course with no online times says so, rather than that the day is full', async () => {
  const course = (await guest.get('/courses?q=Juniper Bench')).items.find(({ bookable }) => !bookable);
  await renderApp({ golfer: await makeGolfer(), path: 'book' });
  await fillIn('Course or area', course.name);
  await screen.findByText(/^No online tee times/);
  expect(screen.getByText(course.name)).toBeOnTheScreen();
  expect(screen.queryByText(/^Nothing free/)).toBeNull();
});
