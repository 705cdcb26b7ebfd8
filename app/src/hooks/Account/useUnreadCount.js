import { useQuery } from '@tanstack/react-query';
import { latestInboxQuery } from '../../services/Account/inbox.api';
import useSession from './useSession';

export default function useUnreadCount() {
  const { user } = useSession();
  return useQuery({ ...latestInboxQuery, select: (inbox) => inbox.unread, enabled: Boolean(user) }).data ?? 0;
}
