import { ROUTES } from '../../constants/routes.constants.js';

export default [
  { name: ROUTES.NEWS_ITEM, screen: 'News/NewsItemScreen', path: 'news/:itemId', guests: true },
  { name: ROUTES.FORUM, screen: 'News/ForumScreen', path: 'forum', guests: true },
  {
    name: ROUTES.THREAD,
    screen: 'News/ThreadScreen',
    path: 'forum/:threadId',
    guests: true,
    getId: ({ params }) => params.threadId,
  },
];
