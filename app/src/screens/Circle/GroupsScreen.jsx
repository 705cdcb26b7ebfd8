import { useState } from 'react';
import GroupRow from '../../components/Circle/Groups/GroupRow';
import { Button, Empty, Page, PagedList, SearchBox, Segments, Stack } from '../../components/Common';
import useGroups from '../../hooks/Circle/useGroups';

const VIEWS = [
  { value: false, label: 'My groups' },
  { value: true, label: 'Find a group' },
];
const NONE_JOINED = { title: 'No groups yet', message: 'Find your club or society, or start a group of your own.' };
const NONE_FOUND = { title: 'No group found', message: 'Check the spelling, or start the group yourself.' };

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
      footer={<Button icon="plus" label="Start a group" onPress={() => navigation.navigate('NewGroup')} />}
    >
      <PagedList
        query={groups}
        renderItem={(group) => <GroupRow group={group} />}
        whenEmpty={<Empty icon="account-group-outline" {...(finding ? NONE_FOUND : NONE_JOINED)} />}
      />
    </Page>
  );
}
