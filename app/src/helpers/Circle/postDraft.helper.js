const unsigned = (url) => url.split('?')[0];

const contentOf = ({ text, roundId, achievementKey, taggedUserIds, mediaUrls }) =>
  JSON.stringify([text.trim(), roundId, achievementKey, [...taggedUserIds].sort(), mediaUrls.map(unsigned)]);

export const isAsDrafted = (post, draft) => contentOf(post) === contentOf(draft);
