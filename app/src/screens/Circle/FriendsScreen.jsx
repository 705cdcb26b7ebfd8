import { useState } from 'react';
import FriendList from '../../components/Circle/Friends/FriendList';
import FriendshipRow from '../../components/Circle/Friends/FriendshipRow';
import InviteNotice from '../../components/Circle/Friends/InviteNotice';
import { Button, Empty, Notice, Page, PagedList, Row, SearchBox, Stack } from '../../components/Common';
import { useFriends, useGolferSearch } from '../../hooks/Circle/useFriends';
import useInvite from '../../hooks/Circle/useInvite';

function GolferResults({ text }) {
  const search = useGolferSearch(text);
  const { everyone } = useFriends();
  const hasNamesake = (golfer) =>
    search.items.some(
      (other) => other !== golfer && other.displayName.toLowerCase() === golfer.displayName.toLowerCase(),
    );
  const golfers = search.items.map((found) => ({
    ...found,
    ...everyone.find(({ id }) => id === found.id),
    hasNamesake: hasNamesake(found),
  }));
  return (
    <PagedList
      flush
      query={search}
      items={golfers}
      renderItem={(golfer) => <FriendshipRow golfer={golfer} />}
      whenEmpty={
        <Empty
          icon="magnify"
          title="Nobody by that name"
          message="Try fewer letters. Someone without the app can still play on your card as a guest."
        />
      }
    />
  );
}

/** Shown even for one number, since iOS cannot open Messages while its contact picker is still closing. */
function InviteNumbers({ invite: { numbers, text, dismiss } }) {
  return (
    <Notice icon="message-text-outline" message="The invitation opens in your messages, for you to send.">
      <Row wrap>
        {numbers.map((number) => (
          <Button compact key={number} label={`Text ${number}`} onPress={() => text(number)} />
        ))}
        <Button compact kind="quiet" label="Not now" onPress={dismiss} />
      </Row>
    </Notice>
  );
}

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
