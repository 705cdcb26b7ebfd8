export const NEWS_KEYS = {
  lists: ['news', 'list'],
  list: (category) => ['news', 'list', category],
  item: (itemId) => ['news', 'item', itemId],
};

export const FORUM_KEYS = {
  all: ['forum'],
  threads: ['forum', 'threads'],
  thread: (threadId) => ['forum', 'thread', threadId],
  replies: (threadId) => ['forum', 'replies', threadId],
};

export const NEWS_CATEGORIES = { breaking: 'Breaking', soft: 'Soft news', events: 'Events', pro_events: 'Pro events' };

export const NEWS_TYPES = {
  article: { label: 'Article', icon: 'text-box-outline' },
  album: { label: 'Album', icon: 'image-multiple-outline' },
  video: { label: 'Video', icon: 'play-circle-outline' },
  poll: { label: 'Poll', icon: 'poll' },
  quiz: { label: 'Quiz', icon: 'help-circle-outline' },
};
