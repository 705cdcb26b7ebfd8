import { useState } from 'react';
import FriendList from '../../components/Circle/Friends/FriendList';
import GolferResults from '../../components/Circle/Friends/GolferResults';
import InviteNotice from '../../components/Circle/Friends/InviteNotice';
import InviteNumbers from '../../components/Circle/Friends/InviteNumbers';
import { Button, Page, SearchBox, Stack } from '../../components/Common';
import useInvite from '../../hooks/Circle/useInvite';

export default function FriendsScreen() {
  const [text, setText] = useState('');
  const invite = useInvite();
  return (
    <Page
      title="Friends"
      scroll={false}
      pinned={<SearchBox label="Find golfers by name" maxLength={60} value={text} onChange={setText} />}
      footer={
        <Stack gap="sm">
          {invite.obstacle && <InviteNotice invite={invite} />}
          {invite.numbers && <InviteNumbers invite={invite} />}
          <Button kind="secondary" icon="contacts-outline" label="Invite from contacts" onPress={invite.start} />
        </Stack>
      }
    >
      {text.trim() ? <GolferResults text={text} /> : <FriendList />}
    </Page>
  );
}
