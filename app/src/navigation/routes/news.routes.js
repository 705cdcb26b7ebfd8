export default [
  { name: 'NewsItem', path: 'news/:itemId', guests: true },
  { name: 'Forum', path: 'forum', guests: true },
  { name: 'Thread', path: 'forum/:threadId', guests: true },
];
