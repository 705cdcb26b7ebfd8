export default [
  { name: 'Compose', path: 'new-post', reason: 'to post' },
  { name: 'Post', path: 'posts/:postId', reason: 'to read this post' },
  { name: 'Groups', path: 'groups', reason: 'to find a group' },
  { name: 'NewGroup', path: 'new-group', reason: 'to start a group' },
  { name: 'Group', path: 'groups/:groupId', reason: 'to see this group' },
  { name: 'Blocked', path: 'blocked', reason: 'to see whom you have blocked' },
];
