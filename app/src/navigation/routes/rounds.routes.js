export default [
  {
    name: 'Friends',
    path: 'friends',
    reason: 'to find your friends',
    load: () => import('../../screens/Friends/FriendsScreen'),
  },
  { name: 'Inbox', path: 'inbox', reason: 'to see your inbox', load: () => import('../../screens/Inbox/InboxScreen') },
];
