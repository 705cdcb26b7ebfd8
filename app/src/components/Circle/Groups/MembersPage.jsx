import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { confirm } from '../../../helpers/Device/confirm.helper';
import { counted } from '../../../helpers/Scoring/cardText.helper';
import useSession from '../../../hooks/Account/useSession';
import useGroupActions from '../../../hooks/Circle/useGroupActions';
import { Button, Empty, IconButton, ListRow, Page, Row, RowGroup, Segments } from '../../Common';
import PostList from '../Posts/PostList';
import AdmissionsSheet from './AdmissionsSheet';
import MemberStandings from './MemberStandings';
import { GroupInvitationSheet, GroupSettingsSheet } from './OwnerSheets';
import Roster from './Roster';

const VIEWS = ['Posts', 'Leaderboard', 'Members'].map((label) => ({ value: label, label }));
const SHEETS = { settings: GroupSettingsSheet, invite: GroupInvitationSheet, admissions: AdmissionsSheet };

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
  const [sheet, setSheet] = useState(null);
  const isOwner = group.ownerId === user.id;
  const OwnerSheet = SHEETS[sheet];

  async function askToLeave() {
    const message = whatLeavingDoes(group, user.id);
    if (await confirm({ title: `Leave ${group.name}?`, message, confirmLabel: 'Leave', destructive: true })) {
      leave.mutate(group.id, { onSuccess: () => navigation.goBack() });
    }
  }

  const compose = () => navigation.navigate('Compose', { groupId: group.id });
  const footers = {
    Posts: <Button icon="pencil-outline" label="Post to the group" onPress={compose} />,
    Members: isOwner && (
      <Button icon="account-plus-outline" label="Invite friends" onPress={() => setSheet('invite')} />
    ),
  };
  const actions = (
    <Row gap="none">
      {isOwner && <IconButton icon="cog-outline" label="Group settings" onPress={() => setSheet('settings')} />}
      <IconButton icon="exit-to-app" label="Leave group" onPress={askToLeave} />
    </Row>
  );
  const hasRequests = group.requestCount > 0;
  const admissions = (
    <RowGroup>
      <ListRow
        icon="account-plus-outline"
        tint="accent"
        title={hasRequests ? `${counted(group.requestCount, 'request')} to join` : 'Requests and invitations'}
        onPress={() => setSheet('admissions')}
      />
    </RowGroup>
  );

  return (
    <Page
      {...page}
      scroll={false}
      action={actions}
      pinned={<Segments label="Show" options={VIEWS} value={view} onChange={setView} />}
      footer={footers[view]}
    >
      {view === 'Posts' && (
        <PostList
          groupId={group.id}
          header={hasRequests ? admissions : null}
          whenEmpty={<Empty icon="forum-outline" title="No posts yet" message="Say hello, or fix up the next game." />}
        />
      )}
      {view === 'Leaderboard' && <MemberStandings group={group} />}
      {view === 'Members' && <Roster group={group} canRemove={isOwner} header={isOwner ? admissions : null} />}
      {OwnerSheet && <OwnerSheet group={group} onClose={() => setSheet(null)} />}
    </Page>
  );
}
