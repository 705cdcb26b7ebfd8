import { ROUTES } from '../../constants/routes.constants.js';

export default [
  // Not a modal: iOS drops a sheet that opens while one is closing, and a guest's action resumes just then.
  {
    name: ROUTES.SIGN_IN,
    screen: 'Account/SignInScreen',
    path: 'sign-in',
    guests: true,
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
  { name: ROUTES.PASS, upFront: () => require('../../screens/Account/PassScreen'), path: 'pass', guests: true },
  { name: ROUTES.PROFILE, screen: 'Account/ProfileScreen', path: 'profile' },
  { name: ROUTES.EDIT_PROFILE, screen: 'Account/EditProfileScreen', path: 'profile/edit' },
  { name: ROUTES.CHANGE_PASSWORD, screen: 'Account/ChangePasswordScreen', path: 'profile/password' },
  { name: ROUTES.EMAIL_ADDRESS, screen: 'Account/EmailAddressScreen', path: 'profile/email' },
  {
    name: ROUTES.PROVE_AND_DELETE,
    screen: 'Account/ProveAndDeleteScreen',
    path: 'profile/delete',
    reason: 'to delete your account',
  },
  { name: ROUTES.NOTIFICATION_SETTINGS, screen: 'Account/NotificationSettingsScreen', path: 'profile/notifications' },
  { name: ROUTES.INBOX, screen: 'Account/InboxScreen', path: 'inbox', reason: 'to see your inbox' },
];
