import { useIsFocused } from '@react-navigation/native';
import { matchQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { INBOX_KEYS } from '../../constants/inbox.constants';
import { fetchInbox, markInboxRead } from '../../services/Account/inbox.api';
import usePagedQuery from '../Common/usePagedQuery';

const isBeyondTheList = (query) => !matchQuery({ queryKey: INBOX_KEYS.pages }, query);

/** Seeing the inbox clears the bell. Its rows keep their unread marks until it is next fetched. */
export default function useInbox() {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const inbox = usePagedQuery({ queryKey: INBOX_KEYS.pages, fetchPage: fetchInbox, staleTime: 0 });
  const { mutate: markRead } = useMutation({
    mutationFn: markInboxRead,
    // What was unread may have come while the app was closed, so whatever it leads to could be cached from before.
    onSuccess: () => queryClient.invalidateQueries({ predicate: isBeyondTheList }),
  });

  const upToId = isFocused && inbox.data?.pages[0].unread > 0 && inbox.items[0].id;
  useEffect(() => {
    if (upToId) markRead(upToId);
  }, [upToId, markRead, inbox.dataUpdatedAt]);

  return inbox;
}
