import { useQuery, useQueryClient } from '@tanstack/react-query';
import { INBOX_KEYS } from '../../constants/inbox.constants';
import { fetchNotificationSettings, saveNotificationTopic } from '../../services/Account/inbox.api';
import useAction from '../Common/useAction';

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
