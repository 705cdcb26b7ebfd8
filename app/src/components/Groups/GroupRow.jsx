import { useNavigation } from '@react-navigation/native';
import { counted } from '../../helpers/cardText.helper';
import { dotted } from '../../helpers/courseText.helper';
import { Avatar, Card, ListRow } from '../Common';

export default function GroupRow({ group }) {
  const navigation = useNavigation();
  return (
    <Card flush>
      <ListRow
        leading={<Avatar name={group.name} />}
        title={group.name}
        subtitle={dotted([counted(group.memberCount, 'member'), group.joined && 'Joined'])}
        onPress={() => navigation.navigate('Group', { groupId: group.id })}
      />
    </Card>
  );
}
