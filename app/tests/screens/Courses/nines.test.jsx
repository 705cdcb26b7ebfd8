import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { queryClient } from '../../../src/services/Common/cache.service';
import { press, renderApp, setAirplaneMode } from '../../support/app';
import { withOwnServer } from '../../support/ownServer';

const club = withOwnServer(require.resolve('../../support/serveNines.mjs'));

const pick = async (group, name) => fireEvent.press(within(await screen.findByLabelText(group)).getByLabelText(name));

async function open(path) {
  await renderApp({ golfer: club.golfer, path });
  await screen.findByLabelText('First nine');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

test('a golfer who changes nines stays on the Yellow tee', async () => {
  await open(`new-round?courseId=${club.courseId}`);
  await press(/^Tee/);
  await press(/^Yellow/, 'radio');
  await pick('Second nine', 'Pines');
  expect(await screen.findByText('70.0 / 120')).toBeVisible();
  await pick('Second nine', 'None');
  expect(await screen.findByText('34.0 / 120')).toBeVisible();
});

test('with no signal, a pairing that was never opened has its guide', async () => {
  await open(`courses/${club.courseId}`);
  await setAirplaneMode(true);
  await pick('First nine', 'Pines');
  await screen.findByText('Sample Loops – Pines / Oaks');
  await press('Open guide');
  expect(await screen.findByText('Into the Pines')).toBeVisible();
});
