import { screen, waitFor } from '@testing-library/react-native';
import { STACK_ROUTES, TAB_ROUTES } from '../../../src/navigation/routes';
import RouteScreen from '../../../src/navigation/RouteScreen';
import { queryClient } from '../../../src/services/Common/cache.service';
import { renderApp } from '../../support/app';
import { withOwnServer } from '../../support/ownServer';
import { overgrownBoxes } from '../../support/phoneLayout';

const FAILURES = /^(Something went wrong|Couldn’t load this|Not available|No connection)$/;
const FLAGS = ['accessible', 'editable', 'focusable', 'multiline', 'secureTextEntry'];
const TEXT_HOSTS = ['Text', 'TextInput'];

const tour = withOwnServer(require.resolve('../../support/serveTour.mjs'));

/** What a browser forgives and a phone does not: text outside a Text, and a flag that is not a boolean. */
function nativeFaults({ type, props, children }) {
  const flags = [...FLAGS.map((name) => [name, props[name]]), ...Object.entries(props.accessibilityState ?? {})];
  const wrongFlags = flags.filter(([, value]) => value != null && typeof value !== 'boolean');
  const faultsOf = (child) => {
    if (typeof child !== 'string') return nativeFaults(child);
    return TEXT_HOSTS.includes(type) ? [] : `"${child}" is outside a Text`;
  };
  return [...wrongFlags.map(([name, value]) => `${name} is ${value}`), ...(children ?? []).flatMap(faultsOf)];
}

const hasLoaded = () => queryClient.isFetching() === 0 && screen.queryAllByLabelText('Loading').length === 0;

// The sign-in screen closes itself for a golfer who is signed in.
const NAMES = [...TAB_ROUTES, ...STACK_ROUTES].map(({ name }) => name).filter((name) => name !== 'SignIn');

test.each(NAMES)('%s opens from its link with native components, and nothing warns', async (name) => {
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')].map((spy) => spy.mockClear());
  const paths = tour.stops.filter(([stop]) => stop.split('-')[0] === name).map(([, path]) => path);
  expect(paths).not.toEqual([]);

  for (const path of paths) {
    await renderApp({ golfer: tour.golfer, path });
    await waitFor(() => expect(hasLoaded()).toBe(true));

    expect(screen.UNSAFE_getAllByType(RouteScreen).at(-1).props.row.name).toBe(name);
    expect(screen.queryAllByText(FAILURES)).toEqual([]);
    expect([screen.toJSON()].flat().flatMap(nativeFaults)).toEqual([]);
    expect(overgrownBoxes()).toEqual([]);
  }
  const warnings = complaints.flatMap((spy) => spy.mock.calls.map(([message]) => String(message)));
  expect(warnings.filter((message) => !message.includes('act('))).toEqual([]);
});
