import { projectionAround } from '@golf-community/rules/geometry/projection';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { holesFrom, SAMPLE_COURSE_ID, teeOff } from '../../../../e2e/support/cards';
import { askToFollow, livePosition } from '../../../src/services/Courses/livePosition.service';
import { allowLocation, guest, makeGolfer, press, renderApp, setAirplaneMode } from '../../support/app';
import { isLocationWatched, watchIntervals } from '../../support/device/location';

const standAt = ({ lat, lng }, accuracy = 5) => act(() => allowLocation({ latitude: lat, longitude: lng, accuracy }));
const north = (y) => projectionAround({ lat: 56, lng: -3 }).toPlace({ x: 0, y });
const samplePage = async (number) => (await guest.get(`/courses/${SAMPLE_COURSE_ID}/guide`)).holes[number - 1];

test('distances show above the scores once allowed, give way to the card, and stop out of sight', async () => {
  const golfer = await makeGolfer();
  const { teeCentre } = await samplePage(3);
  standAt(teeCentre);
  await renderApp({ golfer, path: `${(await teeOff(golfer)).path}?number=3` });
  await press('Show distances');
  await screen.findByLabelText('Middle 148 yards');

  standAt(teeCentre, 60);
  await screen.findByText('Par 3 · 148 yd · SI 17');
  expect(screen.queryByLabelText(/^Middle/)).toBeNull();
  standAt(teeCentre);

  act(() => focusManager.setFocused(false));
  await waitFor(() => expect(isLocationWatched()).toBe(false));
  act(() => focusManager.setFocused(true));
  await screen.findByLabelText('Middle 148 yards');
  await press('Full card');
  await waitFor(() => expect(isLocationWatched()).toBe(false));
});

test('a green marked with no signal gives its distance at once, and a slip can be taken back', async () => {
  const golfer = await makeGolfer();
  const tee = { name: 'White', holes: holesFrom(1, 9).map((number) => ({ number, par: 4 })) };
  const { id: courseId, teeSets } = await golfer.post('/courses', {
    name: 'Home Field',
    country: 'GB',
    teeSets: [tee],
  });
  standAt(north(0));
  await renderApp({ golfer, path: (await teeOff(golfer, { courseId, teeSetId: teeSets[0].id })).path });
  await press('Show distances');
  await screen.findByText('On the green?');
  await setAirplaneMode(true);
  await press(/On the green/);
  await press('Unmark green');
  await screen.findByText('On the green?');
  standAt(north(300));
  await press(/On the green/);
  await screen.findByText('Unmark green');
  standAt(north(300 - 91.44));
  await screen.findByLabelText('Middle 100 yards. Marked by 1 golfer');

  await press('Next hole');
  await screen.findByText('Mark hole 2 for all');
  standAt(north(305));
  await waitFor(() => expect(screen.queryByText('On the green?')).toBeNull());

  await setAirplaneMode(false);
  const served = async () => (await golfer.get(`/courses/${courseId}/guide`)).holes[0].greenCentre;
  await waitFor(async () => expect(await served()).toEqual(north(300)));
});

test('dragging the target up the hole lengthens the lay-up and shortens what is left', async () => {
  await renderApp({ path: `courses/${SAMPLE_COURSE_ID}/guide/1` });
  const figures = async () => (await screen.findByLabelText(/^Target/)).props['aria-label'].match(/\d+/g).map(Number);
  const [shot, left] = await figures();
  const path = [0, -10, -30].map((translationY) => ({ translationX: 0, translationY }));
  await act(async () => fireGestureHandler(getByGestureTestId('target-drag'), path));
  const [longer, shorter] = await figures();
  expect(longer).toBeGreaterThan(shot + 5);
  expect(shorter).toBeLessThan(left - 5);
});

test('location eases off while the golfer stands still, and picks up as they walk', async () => {
  jest.useFakeTimers();
  const stop = livePosition.subscribe(() => {});
  try {
    standAt(north(0));
    await askToFollow();
    await jest.advanceTimersByTimeAsync(20_000);
    standAt(north(2));
    expect(watchIntervals()).toEqual([1000]);
    await jest.advanceTimersByTimeAsync(11_000);
    expect(watchIntervals()).toEqual([5000]);
    standAt(north(8));
    await jest.advanceTimersByTimeAsync(1);
    expect(watchIntervals()).toEqual([1000]);
  } finally {
    stop();
    jest.useRealTimers();
  }
});
