export const POST_KEYS = {
  all: ['posts'],
  lists: ['posts', 'list'],
  list: (groupId) => ['posts', 'list', groupId ?? 'feed'],
  one: (postId) => ['posts', 'one', postId],
  comments: (postId) => ['posts', 'comments', postId],
};

export const GROUP_KEYS = {
  all: ['groups'],
  mine: ['groups', 'mine'],
  search: (words) => ['groups', 'search', words],
  one: (groupId) => ['groups', 'one', groupId],
  members: (groupId) => ['groups', 'members', groupId],
  admissions: (groupId) => ['groups', 'admissions', groupId],
  board: (groupId, days) => ['groups', 'board', groupId, days],
};
