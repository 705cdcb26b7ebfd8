export default [
  {
    name: 'Friends',
    path: 'friends',
    reason: 'to find your friends',
    load: () => import('../../screens/Friends/FriendsScreen'),
  },
];
