// Run by `npm run test:native`, since a release bundle leaves out the warnings of React and its libraries.
import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../../src/services/Common/cache.service';
import { renderApp } from '../../support/app';
import { withOwnServer } from '../../support/ownServer';

const tour = withOwnServer(require.resolve('../../support/serveTour.mjs'));

const hasLoaded = () => queryClient.isFetching() === 0 && screen.queryAllByLabelText('Loading').length === 0;

test('no screen warns in a debug build', async () => {
  const spies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  const warnings = [];
  expect(tour.stops).not.toEqual([]);

  for (const [name, path] of tour.stops) {
    await renderApp({ golfer: tour.golfer, path });
    await waitFor(() => expect(hasLoaded()).toBe(true));
    warnings.push(...spies.flatMap((spy) => spy.mock.calls.splice(0).map(([message]) => `${name}: ${message}`)));
  }
  expect(warnings.filter((message) => !message.includes('act('))).toEqual([]);
}, 600_000);
