export default [
  { name: 'SignIn', path: 'sign-in', guests: true, options: { presentation: 'fullScreenModal' } },
  { name: 'Profile', path: 'profile' },
  { name: 'EditProfile', path: 'profile/edit' },
  { name: 'ChangePassword', path: 'profile/password' },
  { name: 'NotificationSettings', path: 'profile/notifications' },
];
