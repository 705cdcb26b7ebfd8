import { ROUTES } from '../../constants/routes.constants.js';

export default [
  { name: ROUTES.COMPOSE, screen: 'Circle/ComposeScreen', path: 'new-post', reason: 'to post' },
  {
    name: ROUTES.POST,
    screen: 'Circle/PostScreen',
    path: 'posts/:postId',
    reason: 'to read this post',
    getId: ({ params }) => params.postId,
  },
  { name: ROUTES.GROUPS, screen: 'Circle/GroupsScreen', path: 'groups', reason: 'to find a group' },
  { name: ROUTES.NEW_GROUP, screen: 'Circle/NewGroupScreen', path: 'new-group', reason: 'to start a group' },
  { name: ROUTES.GROUP, screen: 'Circle/GroupScreen', path: 'groups/:groupId', reason: 'to see this group' },
  { name: ROUTES.FRIENDS, screen: 'Circle/FriendsScreen', path: 'friends', reason: 'to find your friends' },
  { name: ROUTES.GOLFER, screen: 'Circle/GolferScreen', path: 'golfers/:golferId', reason: 'to see this golfer' },
  { name: ROUTES.BLOCKED, screen: 'Circle/BlockedScreen', path: 'blocked', reason: 'to see whom you have blocked' },
];
