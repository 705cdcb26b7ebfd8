export default [
  {
    name: 'SignIn',
    path: 'sign-in',
    load: () => import('../../screens/Account/SignInScreen'),
    guests: true,
    options: { presentation: 'fullScreenModal' },
  },
  { name: 'Profile', path: 'profile', load: () => import('../../screens/Account/ProfileScreen') },
  { name: 'EditProfile', path: 'profile/edit', load: () => import('../../screens/Account/EditProfileScreen') },
];
