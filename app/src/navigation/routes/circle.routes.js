export default [
  { name: 'Compose', path: 'new-post', reason: 'to post', load: () => import('../../screens/Circle/ComposeScreen') },
  {
    name: 'Post',
    path: 'posts/:postId',
    reason: 'to read this post',
    load: () => import('../../screens/Circle/PostScreen'),
  },
  {
    name: 'Groups',
    path: 'groups',
    reason: 'to find a group',
    load: () => import('../../screens/Circle/GroupsScreen'),
  },
  {
    name: 'NewGroup',
    path: 'new-group',
    reason: 'to start a group',
    load: () => import('../../screens/Circle/NewGroupScreen'),
  },
  {
    name: 'Group',
    path: 'groups/:groupId',
    reason: 'to see this group',
    load: () => import('../../screens/Circle/GroupScreen'),
  },
];
