import { getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { API_URL, WEB_BASE_PATH } from '../config';
import { ROUTES } from '../constants/routes.constants';
import { withoutFragment } from '../helpers/Device/linkFragment.helper';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path, parse }) => [name, { path, parse }]));

export default {
  prefixes: [createURL('/'), `${API_URL}/${WEB_BASE_PATH}`],
  getStateFromPath: (path, config) => getStateFromPath(withoutFragment(path), config),
  config: {
    path: Platform.OS === 'web' ? WEB_BASE_PATH : undefined,
    // A screen opened by a link has the tabs beneath it to go back to.
    initialRouteName: ROUTES.TABS,
    screens: { Tabs: { screens: pathsOf(TAB_ROUTES) }, ...pathsOf(STACK_ROUTES) },
  },
};
