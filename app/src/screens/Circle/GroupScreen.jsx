import JoinPage from '../../components/Circle/Groups/JoinPage';
import MembersPage from '../../components/Circle/Groups/MembersPage';
import WaitingPage from '../../components/Common/WaitingPage';
import { counted } from '../../helpers/Scoring/cardText.helper';
import useGroup from '../../hooks/Circle/useGroup';
import useRefreshOnReturn from '../../hooks/Common/useRefreshOnReturn';

export default function GroupScreen({ route }) {
  const query = useGroup(route.params.groupId);
  useRefreshOnReturn(query);
  const group = query.data;
  if (!group || query.error?.status === 404) return <WaitingPage title="Group" query={query} />;

  const GroupPage = group.joined ? MembersPage : JoinPage;
  return <GroupPage group={group} title={group.name} subtitle={counted(group.memberCount, 'member')} />;
}
