import { onlineManager } from '@tanstack/react-query';
import { cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { apiAt } from '../../../e2e/support/api';
import App from '../../App';
import { hideToast } from '../../src/helpers/Common/toast.helper';
import { saveSession } from '../../src/services/Account/session.service';
import { queryClient } from '../../src/services/Common/cache.service';
import { authorise } from '../../src/services/Common/http.service';

export { answerDialog } from './device/dialogs';
export { allowLocation } from './device/location';
export { loseNextAnswer, setAirplaneMode } from './device/network';
export { chooseFromLibrary, denyPhotos } from './device/photos';

export const { guest, makeGolfer, makeFriends } = apiAt(process.env.EXPO_PUBLIC_API_URL);

async function closeApp() {
  await cleanupAsync();
  hideToast();
  authorise(null);
  queryClient.clear();
  onlineManager.setOnline(true);
}

afterEach(closeApp);

/** Opens the whole app, as `golfer` if given, at the link `path`. Calling it again reopens it on the same storage. */
export async function renderApp({ golfer, path } = {}) {
  await closeApp();
  if (golfer) await saveSession(golfer);
  Linking.getInitialURL.mockResolvedValue(path ? `golfcommunity://${path.replace(/^\//, '')}` : null);
  render(<App />);
  await screen.findAllByText('Score', { includeHiddenElements: true });
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillIn(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
