import { openBrowserAsync } from 'expo-web-browser';
import { API_URL } from '../../config';
import { showToast } from '../Common/toast.helper';

/** Shows the operator's `terms`, `privacy` or `support` page over the app, so that a form keeps what was typed. */
export const openPage = (name) =>
  openBrowserAsync(`${API_URL}/${name}`).catch(() => showToast('That page could not be opened.'));
