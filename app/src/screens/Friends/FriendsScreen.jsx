import { useState } from 'react';
import { Page, SearchBox } from '../../components/Common';
import FriendList from '../../components/Friends/FriendList';
import GolferResults from '../../components/Friends/GolferResults';

export default function FriendsScreen() {
  const [text, setText] = useState('');
  return (
    <Page
      title="Friends"
      scroll={false}
      pinned={<SearchBox label="Find golfers by name" maxLength={60} value={text} onChange={setText} />}
    >
      {text.trim() ? <GolferResults text={text} /> : <FriendList />}
    </Page>
  );
}
