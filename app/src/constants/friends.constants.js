export const FRIEND_KEYS = {
  all: ['friendships'],
  search: (name) => ['golfers', name],
};
