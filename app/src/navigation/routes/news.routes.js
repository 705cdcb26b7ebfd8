export default [
  { name: 'NewsItem', path: 'news/:itemId', guests: true, load: () => import('../../screens/News/NewsItemScreen') },
  { name: 'Forum', path: 'forum', guests: true, load: () => import('../../screens/News/ForumScreen') },
  { name: 'Thread', path: 'forum/:threadId', guests: true, load: () => import('../../screens/News/ThreadScreen') },
];
