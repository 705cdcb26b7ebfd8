import { useNavigation } from '@react-navigation/native';
import useUnreadCount from '../../../hooks/Account/useUnreadCount';
import IconButton from '../IconButton';

export default function InboxBell() {
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      label={unread ? `Inbox, ${unread} unread` : 'Inbox'}
      count={unread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
