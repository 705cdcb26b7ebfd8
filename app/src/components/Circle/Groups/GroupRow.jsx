import { useNavigation } from '@react-navigation/native';
import { dotted } from '../../../helpers/Courses/courseText.helper';
import { counted } from '../../../helpers/Scoring/cardText.helper';
import { Avatar, Card, ListRow } from '../../Common';

const ADMISSIONS = { open: 'Open to all', asked: 'You asked to join', invited: 'You are invited' };

function standingIn({ joined, admission, requestCount }) {
  if (requestCount > 0) return `${counted(requestCount, 'request')} to join`;
  return joined ? 'Joined' : ADMISSIONS[admission];
}

export default function GroupRow({ group }) {
  const navigation = useNavigation();
  return (
    <Card flush>
      <ListRow
        leading={<Avatar name={group.name} />}
        title={group.name}
        subtitle={dotted([counted(group.memberCount, 'member'), standingIn(group)])}
        onPress={() => navigation.navigate('Group', { groupId: group.id })}
      />
    </Card>
  );
}
