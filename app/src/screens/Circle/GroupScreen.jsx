import MembersPage from '../../components/Circle/Groups/MembersPage';
import SharingNotice from '../../components/Circle/Groups/SharingNotice';
import { Button, Empty, Page, WaitingPage } from '../../components/Common';
import { counted } from '../../helpers/Common/wording.helper';
import { useGroup, useGroupActions } from '../../hooks/Circle/useGroups';
import { useRefreshOnReturn } from '../../hooks/Common/useRefresh';

const WHY_JOIN = 'Join to read this group’s posts, meet its members and take your place on its leaderboard.';

const BY_ADMISSION = {
  open: { title: 'Open to all', message: WHY_JOIN, forward: 'Join group' },
  by_request: {
    title: 'For members',
    message: 'The owner decides who joins. Members share posts and a leaderboard.',
    forward: 'Ask to join',
  },
  asked: { title: 'Request sent', message: 'You will be told when the owner lets you in.', back: 'Cancel request' },
  invited: { title: 'You are invited', message: WHY_JOIN, forward: 'Accept invitation', back: 'Decline' },
};

function JoinPage({ group: { id, admission }, ...page }) {
  const { join, leave } = useGroupActions();
  const { title, message, forward, back } = BY_ADMISSION[admission ?? 'by_request'];
  return (
    <Page
      {...page}
      footer={forward && <Button label={forward} busy={join.isPending} onPress={() => join.mutate(id)} />}
    >
      <Empty
        icon="account-group-outline"
        title={title}
        message={message}
        action={back && { kind: 'secondary', label: back, busy: leave.isPending, onPress: () => leave.mutate(id) }}
      />
      <SharingNotice />
    </Page>
  );
}

export default function GroupScreen({ route }) {
  const query = useGroup(route.params.groupId);
  useRefreshOnReturn(query);
  const group = query.data;
  if (!group || query.error?.status === 404) return <WaitingPage title="Group" query={query} />;

  const GroupPage = group.joined ? MembersPage : JoinPage;
  return <GroupPage group={group} title={group.name} subtitle={counted(group.memberCount, 'member')} />;
}
