import { ROUTES } from '../../constants/routes.constants.js';

export default [
  { name: ROUTES.NEWS_ITEM, path: 'news/:itemId', guests: true },
  { name: ROUTES.FORUM, path: 'forum', guests: true },
  { name: ROUTES.THREAD, path: 'forum/:threadId', guests: true },
];
