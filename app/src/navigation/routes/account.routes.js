import { ROUTES } from '../../constants/routes.constants.js';

export default [
  // Not a modal: iOS drops a sheet that opens while one is closing, and a guest's action resumes just then.
  {
    name: ROUTES.SIGN_IN,
    path: 'sign-in',
    guests: true,
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
  { name: ROUTES.PROFILE, path: 'profile' },
  { name: ROUTES.EDIT_PROFILE, path: 'profile/edit' },
  { name: ROUTES.CHANGE_PASSWORD, path: 'profile/password' },
  { name: ROUTES.EMAIL_ADDRESS, path: 'profile/email' },
  { name: ROUTES.PROVE_AND_DELETE, path: 'profile/delete' },
  { name: ROUTES.NOTIFICATION_SETTINGS, path: 'profile/notifications' },
  { name: ROUTES.INBOX, path: 'inbox', reason: 'to see your inbox' },
];
