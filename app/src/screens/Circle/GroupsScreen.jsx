import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Avatar,
  Button,
  Empty,
  ListRow,
  Page,
  PagedList,
  Panel,
  SearchBox,
  Segments,
  Stack,
} from '../../components/Common';
import { ROUTES } from '../../constants/routes.constants';
import { counted, dotted } from '../../helpers/Common/wording.helper';
import { useGroups } from '../../hooks/Circle/useGroups';

const ADMISSIONS = { open: 'Open to all', asked: 'You asked to join', invited: 'You are invited' };

const VIEWS = [
  { value: false, label: 'My groups' },
  { value: true, label: 'Find a group' },
];
const NONE_JOINED = { title: 'No groups yet', message: 'Find your club or society, or start a group of your own.' };
const NONE_FOUND = { title: 'No group found', message: 'Check the spelling, or start the group yourself.' };

function standingIn({ joined, admission, requestCount }) {
  if (requestCount > 0) return `${counted(requestCount, 'request')} to join`;
  return joined ? 'Joined' : ADMISSIONS[admission];
}

function GroupRow({ group }) {
  const navigation = useNavigation();
  return (
    <Panel flush>
      <ListRow
        leading={<Avatar name={group.name} />}
        title={group.name}
        subtitle={dotted([counted(group.memberCount, 'member'), standingIn(group)])}
        onPress={() => navigation.navigate(ROUTES.GROUP, { groupId: group.id })}
      />
    </Panel>
  );
}

export default function GroupsScreen({ navigation }) {
  const [finding, setFinding] = useState(false);
  const [text, setText] = useState('');
  const groups = useGroups(finding, text);

  const pinned = (
    <Stack gap="sm">
      <Segments label="Show" options={VIEWS} value={finding} onChange={setFinding} />
      {finding && <SearchBox label="Search groups by name" maxLength={60} value={text} onChange={setText} />}
    </Stack>
  );
  return (
    <Page
      title="Groups"
      scroll={false}
      pinned={pinned}
      footer={<Button icon="plus" label="Start a group" onPress={() => navigation.navigate(ROUTES.NEW_GROUP)} />}
    >
      <PagedList
        query={groups}
        renderItem={(group) => <GroupRow group={group} />}
        whenEmpty={<Empty icon="account-group-outline" {...(finding ? NONE_FOUND : NONE_JOINED)} />}
      />
    </Page>
  );
}
