export default [
  // Not a modal: iOS drops a sheet that opens while one is closing, and a guest's action resumes just then.
  { name: 'SignIn', path: 'sign-in', guests: true, options: { animation: 'slide_from_bottom', gestureEnabled: false } },
  { name: 'Profile', path: 'profile' },
  { name: 'EditProfile', path: 'profile/edit' },
  { name: 'ChangePassword', path: 'profile/password' },
  { name: 'EmailAddress', path: 'profile/email' },
  { name: 'ProveAndDelete', path: 'profile/delete' },
  { name: 'NotificationSettings', path: 'profile/notifications' },
];
