import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { newId } from '../../../src/helpers/Device/id.helper';
import {
  allowLocation,
  answerDialog,
  fillIn,
  guest,
  makeGolfer,
  press,
  renderApp,
  setAirplaneMode,
} from '../../support/app';
import { isLocationWatched } from '../../support/device/location';

const GANNET_POINT = 'courses/5a3b1e00-0000-4000-8000-000000000001';

const nineHoles = (gender, indexAt) => ({
  name: 'Red',
  gender,
  holes: Array.from({ length: 9 }, (_, at) => ({ number: at + 1, par: 4, strokeIndex: indexAt?.(at) })),
});
const BACK_FIELD = { name: 'Back Field', country: 'IE', teeSets: [nineHoles()] };

const mockTileFiles = new Set();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: function (parent, name) {
    return { uri: `${parent}/${name}/`, create() {} };
  },
  File: function (folder, name) {
    return { create() {}, write: () => mockTileFiles.add(folder.uri + name) };
  },
}));
jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class MapView extends Component {
    animateToRegion() {}
    render = () => createElement('MapView', { testID: 'map', ...this.props });
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', UrlTile: 'UrlTile' };
});
// What Android's Leaflet page would be given, and would call back.
jest.mock('expo/dom/internal', () => ({
  WebView: (props) => require('react').createElement('WebView', { testID: 'map', ...props }),
}));

test("a course's buttons hand its number to the phone and its coordinates to the maps app", async () => {
  await renderApp({ path: GANNET_POINT });
  await press('Call');
  await press('Map');
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:+441632960101',
    Platform.select({
      ios: 'maps://?ll=56.262,-2.652&q=Gannet%20Point%20Links',
      android: 'geo:56.262,-2.652?q=56.262,-2.652(Gannet%20Point%20Links)',
    }),
  ]);
});

test('the map finds a course on the bundled tiles', async () => {
  await renderApp({ path: 'courses' });
  await fillIn('Search courses', 'gannet');
  await press('Show map');
  await screen.findByTestId('map');
  const map = () => screen.getByTestId('map');

  if (Platform.OS === 'ios') {
    const { urlTemplate, shouldReplaceMapContent } = screen.UNSAFE_getByType('UrlTile').props;
    expect(shouldReplaceMapContent).toBe(true);
    expect(mockTileFiles).toContain(urlTemplate.replace('{z}', 5).replace('{x}', 15).replace('{y}', 9));
    fireEvent(map(), 'regionChangeComplete', { latitude: 56, longitude: -3, latitudeDelta: 4, longitudeDelta: 4 });
    expect(screen.getByText('Edinburgh', { includeHiddenElements: true })).toBeTruthy();
    await press('Gannet Point Links');
  } else {
    fireEvent(map(), 'view', { south: 54, north: 58, west: -5, east: -1, zoom: 7 });
    await waitFor(() => expect(map().props.markers).toHaveLength(1));
    fireEvent(map(), 'press', map().props.markers[0]);
  }
  expect(await screen.findByText('Port Gannet, United Kingdom')).toBeOnTheScreen();

  allowLocation({ latitude: 56, longitude: -3 });
  await press('Show where I am');
  if (Platform.OS === 'ios') await screen.findByLabelText('You are here');
  else await waitFor(() => expect(map().props.position).toEqual({ lat: 56, lng: -3 }));
});

test('a search that finds nothing among samples says how to get real courses', async () => {
  await renderApp({ path: 'courses' });
  await fillIn('Search courses', 'birkdale');
  expect(await screen.findByText(/npm run courses/)).toBeOnTheScreen();
});

test('the guide swipes to the next hole, and measures to the green only until asked to stop', async () => {
  const { holes } = await guest.get(`/${GANNET_POINT}/guide`);
  const [tee] = holes[2].shapes.line;
  allowLocation({ latitude: tee.lat, longitude: tee.lng, accuracy: 4.6 });
  await renderApp({ path: `${GANNET_POINT}/guide/2` });
  await screen.findByLabelText('Map of hole 2');

  act(() =>
    fireGestureHandler(getByGestureTestId('hole-swipe'), [
      { state: State.ACTIVE },
      { state: State.END, translationX: -150 },
    ]),
  );
  await screen.findByLabelText('Map of hole 3');
  expect(isLocationWatched()).toBe(false);

  await press('Measure to the green');
  expect(await screen.findByLabelText('Middle 148 yards')).toBeOnTheScreen();
  expect(screen.getByText(/GPS ±5 yd/)).toBeOnTheScreen();
  await press('Stop measuring');
  await waitFor(() => expect(isLocationWatched()).toBe(false));
});

test('a correction made with no signal becomes the golfer’s own tee, and nobody else sees it', async () => {
  const golfer = await makeGolfer();
  await renderApp({ golfer, path: `${GANNET_POINT}/scorecard` });
  await press('Correct this card');
  setAirplaneMode(true);
  await fillIn('Hole 1 stroke index', '5');
  await press('Save card');
  await screen.findByText("Hole 2 repeats hole 1's stroke index, 5.");

  await press('Close');
  await answerDialog('Keep editing');
  await fillIn('Hole 2 stroke index', '11');
  await press('Save card');
  await screen.findByLabelText('Hole 1, 372 yd, par 4, stroke index 5');

  setAirplaneMode(false);
  const firstIndexFor = async (viewer) => (await viewer.get(`/${GANNET_POINT}`)).teeSets[0].holes[0].strokeIndex;
  await waitFor(async () => expect(await firstIndexFor(golfer)).toBe(5));
  expect(await firstIndexFor(guest)).toBe(11);
});

test('a tee corrected on another phone stands in for the listed one, which its removal brings back with no signal', async () => {
  const golfer = await makeGolfer();
  const [listed] = (await guest.get(`/${GANNET_POINT}`)).teeSets;
  await golfer.put(`/${GANNET_POINT}/tees/${newId()}`, { ...listed, slope: 151 });
  await renderApp({ golfer, path: `${GANNET_POINT}/scorecard` });
  await screen.findByText('151');
  expect(screen.getAllByRole('radio', { name: listed.name })).toHaveLength(1);

  setAirplaneMode(true);
  await press('Remove this tee');
  await answerDialog('Remove');
  await waitFor(() => expect(screen.queryByText('Remove this tee')).toBeNull());
  expect(screen.getByRole('radio', { name: listed.name })).toBeChecked();
});

test('a new tee takes the stroke indexes of those it is rated for, and keeps a column that was typed in', async () => {
  const golfer = await makeGolfer();
  const { id } = await golfer.post('/courses', {
    ...BACK_FIELD,
    teeSets: [nineHoles('men', (at) => at + 1), nineHoles('women', (at) => 9 - at)],
  });
  await renderApp({ golfer, path: `courses/${id}` });
  await press('Add a tee');
  await fillIn('Tee name', 'Gold');
  await fillIn('Hole 1 par', '5');
  await press('Women', 'radio');
  await press('Save tee');
  await waitFor(async () =>
    expect((await golfer.get(`/courses/${id}`)).teeSets[2].holes[0]).toMatchObject({ par: 5, strokeIndex: 9 }),
  );
});

test('search finds a course that the golfer added', async () => {
  const golfer = await makeGolfer();
  await golfer.post('/courses', { ...BACK_FIELD, name: 'O’Néill’s Meadow', town: 'Kilmoor' });
  await golfer.post('/courses', BACK_FIELD);
  await renderApp({ golfer, path: 'courses' });
  await fillIn('Search courses', 'kilm oneills golf club');
  await screen.findByText('O’Néill’s Meadow');
  expect(screen.queryByText(/Back Field|No courses found/)).toBeNull();
});

test('a renamed course is offered for the next round under its new name', async () => {
  const golfer = await makeGolfer();
  const { id, teeSets } = await golfer.post('/courses', BACK_FIELD);
  await golfer.post('/rounds', {
    courseId: id,
    teeSetId: teeSets[0].id,
    mode: 'individual',
    players: [{ userId: golfer.id }],
  });
  await golfer.patch(`/courses/${id}`, { name: 'Top Field' });
  await renderApp({ golfer, path: 'new-round' });
  await press(/Change course/);
  await waitFor(() => expect(screen.getByRole('button', { name: /Played recently/ })).toHaveTextContent(/Top Field/));
});

test('changing a typed card’s unit converts its lengths, and changing back moves none', async () => {
  const ana = await makeGolfer('Ana');
  await renderApp({ golfer: ana, path: `courses/${(await ana.post('/courses', BACK_FIELD)).id}` });
  await press('Add a tee');
  await fillIn('Hole 1 yards', '403');
  await press('Metres', 'radio');
  expect(screen.getByLabelText('Hole 1 metres')).toHaveProp('placeholder', '369');
  await press('Yards', 'radio');
  expect(screen.getByLabelText('Hole 1 yards')).toHaveProp('placeholder', '403');

  await press('Metres', 'radio');
  await press('Keep as typed');
  expect(screen.getByLabelText('Hole 1 metres')).toHaveProp('placeholder', '403');
});
