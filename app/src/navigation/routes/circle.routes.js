import { ROUTES } from '../../constants/routes.constants.js';

export default [
  { name: ROUTES.COMPOSE, path: 'new-post', reason: 'to post' },
  { name: ROUTES.POST, path: 'posts/:postId', reason: 'to read this post' },
  { name: ROUTES.GROUPS, path: 'groups', reason: 'to find a group' },
  { name: ROUTES.NEW_GROUP, path: 'new-group', reason: 'to start a group' },
  { name: ROUTES.GROUP, path: 'groups/:groupId', reason: 'to see this group' },
  { name: ROUTES.FRIENDS, path: 'friends', reason: 'to find your friends' },
  { name: ROUTES.BLOCKED, path: 'blocked', reason: 'to see whom you have blocked' },
];
