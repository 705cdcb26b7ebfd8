import { api } from '../Common/http.service';

export const INBOX_KEYS = {
  latest: ['inbox', 'latest'],
  pages: ['inbox', 'pages'],
  settings: ['notification-settings'],
};

export const fetchInbox = (cursor) => api.get('/notifications', { cursor });
export const markInboxRead = (upToId) => api.post('/notifications/read', { upToId });
export const fetchNotificationSettings = () => api.get('/me/notifications');
export const saveNotificationTopic = (topic, enabled) => api.put('/me/notifications', { topic, enabled });

/** The first page and the unread count, which the bell shows and the Notifier polls. */
export const latestInboxQuery = { queryKey: INBOX_KEYS.latest, queryFn: () => fetchInbox(), meta: { persist: false } };
