import { useNavigation } from '@react-navigation/native';
import IconButton from '../Common/IconButton';

export default function InboxBell() {
  const navigation = useNavigation();
  return <IconButton icon="bell-outline" label="Inbox" onPress={() => navigation.navigate('Inbox')} />;
}
