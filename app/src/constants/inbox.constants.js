export const INBOX_KEYS = {
  latest: ['inbox', 'latest'],
  pages: ['inbox', 'pages'],
  settings: ['notification-settings'],
};
