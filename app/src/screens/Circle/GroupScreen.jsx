import WaitingPage from '../../components/Courses/WaitingPage';
import JoinPage from '../../components/Groups/JoinPage';
import MembersPage from '../../components/Groups/MembersPage';
import { counted } from '../../helpers/cardText.helper';
import useGroup from '../../hooks/useGroup';
import useRefreshOnReturn from '../../hooks/useRefreshOnReturn';

export default function GroupScreen({ route }) {
  const query = useGroup(route.params.groupId);
  useRefreshOnReturn(query);
  const group = query.data;
  if (!group || query.error?.status === 404) return <WaitingPage title="Group" query={query} />;

  const GroupPage = group.joined ? MembersPage : JoinPage;
  return <GroupPage group={group} title={group.name} subtitle={counted(group.memberCount, 'member')} />;
}
