import { useIsFocused, useNavigation } from '@react-navigation/native';
import { matchQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { openSubject } from '../../helpers/Account/notification.helper';
import { showToast } from '../../helpers/Common/toast.helper';
import {
  fetchInbox,
  fetchNotificationSettings,
  INBOX_KEYS,
  latestInboxQuery,
  markInboxRead,
  saveNotificationTopic,
} from '../../services/Account/inbox.api';
import { createInboxNotifier } from '../../services/Account/notifier.service';
import useAction from '../Common/useAction';
import { usePagedQuery } from '../Common/usePagedQuery';
import useSession from './useSession';

const isBeyondTheList = (query) => !matchQuery({ queryKey: INBOX_KEYS.pages }, query);

/** Seeing the inbox clears the bell. Its rows keep their unread marks until it is next fetched. */
export function useInbox() {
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

export function useUnreadCount() {
  const { user } = useSession();
  return useQuery({ ...latestInboxQuery, select: (inbox) => inbox.unread, enabled: Boolean(user) }).data ?? 0;
}

export function useNotificationToasts() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(() => {
    const notifier = createInboxNotifier(queryClient);
    notifier.onNotification((note) => {
      // A notification means that someone else has changed a booking, friendship, round, event or post.
      queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      showToast(note.text, { label: 'Open', onPress: () => openSubject(navigation, note) });
    });
    return notifier.register();
  }, [navigation, queryClient]);
}

export function useNotificationSettings() {
  return useQuery({ queryKey: INBOX_KEYS.settings, queryFn: fetchNotificationSettings });
}

/** A switch that moves at once, and moves back if the server does not get the change. */
export function useNotificationTopic(topic, muted) {
  const queryClient = useQueryClient();
  const save = useAction({
    mutationFn: (enabled) => saveNotificationTopic(topic, enabled),
    // In turn, so that the last answer holds every change.
    scope: { id: 'notification settings' },
    async onSuccess(settings) {
      await queryClient.cancelQueries({ queryKey: INBOX_KEYS.settings });
      queryClient.setQueryData(INBOX_KEYS.settings, settings);
    },
  });
  return { value: save.isPending ? save.variables : !muted.includes(topic), onChange: save.mutate };
}
