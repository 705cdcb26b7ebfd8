import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { confirm } from '../../helpers/confirm.helper';
import useGroupActions from '../../hooks/useGroupActions';
import useSession from '../../hooks/useSession';
import { Button, Empty, IconButton, Page, Segments } from '../Common';
import PostList from '../Feed/PostList';
import Roster from './Roster';
import MemberStandings from './MemberStandings';

const VIEWS = ['Posts', 'Leaderboard', 'Members'].map((label) => ({ value: label, label }));

function whatLeavingDoes({ memberCount, ownerId }, userId) {
  if (memberCount === 1) return 'If nobody else is left, the group closes and its posts are deleted.';
  const handOver = ownerId === userId ? ' The longest-standing member takes over the group.' : '';
  return `You come off the leaderboard, and your posts stay.${handOver}`;
}

/** A group as its members see it. */
export default function MembersPage({ group, ...page }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { leave } = useGroupActions();
  const [view, setView] = useState('Posts');

  async function askToLeave() {
    const message = whatLeavingDoes(group, user.id);
    if (await confirm({ title: `Leave ${group.name}?`, message, confirmLabel: 'Leave', destructive: true })) {
      leave.mutate(group.id, { onSuccess: () => navigation.goBack() });
    }
  }

  const compose = () => navigation.navigate('Compose', { groupId: group.id });
  return (
    <Page
      {...page}
      scroll={false}
      action={<IconButton icon="exit-to-app" label="Leave group" onPress={askToLeave} />}
      pinned={<Segments label="Show" options={VIEWS} value={view} onChange={setView} />}
      footer={view === 'Posts' && <Button icon="pencil-outline" label="Post to the group" onPress={compose} />}
    >
      {view === 'Posts' && (
        <PostList
          groupId={group.id}
          whenEmpty={<Empty icon="forum-outline" title="No posts yet" message="Say hello, or fix up the next game." />}
        />
      )}
      {view === 'Leaderboard' && <MemberStandings group={group} />}
      {view === 'Members' && <Roster group={group} />}
    </Page>
  );
}
