import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { openSubject } from '../../helpers/Account/notification.helper';
import { showToast } from '../../helpers/Common/toast.helper';
import { createInboxNotifier } from '../../services/Account/notifier.service';

export default function useNotificationToasts() {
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
