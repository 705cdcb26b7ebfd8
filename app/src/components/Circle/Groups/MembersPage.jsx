import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../../constants/routes.constants';
import { counted } from '../../../helpers/Common/wording.helper';
import { confirm } from '../../../helpers/Device/confirm.helper';
import useSession from '../../../hooks/Account/useSession';
import { useGroupActions, useGroupMembers, useTurnAway } from '../../../hooks/Circle/useGroups';
import {
  Badge,
  Button,
  Empty,
  IconButton,
  ListRow,
  Page,
  PagedList,
  Panel,
  Row,
  RowGroup,
  Segments,
} from '../../Common';
import GolferRow from '../Friends/GolferRow';
import MoreMenu from '../Moderation/MoreMenu';
import PostList from '../Posts/PostList';
import AdmissionsSheet from './AdmissionsSheet';
import MemberStandings from './MemberStandings';
import { GroupInvitationSheet, GroupSettingsSheet } from './OwnerSheets';

const VIEWS = ['Posts', 'Leaderboard', 'Members'].map((label) => ({ value: label, label }));
const SHEETS = { settings: GroupSettingsSheet, invite: GroupInvitationSheet, admissions: AdmissionsSheet };

function RemoveButton({ group, golfer }) {
  const removal = useTurnAway(group.id, golfer.id);
  const question = {
    title: `Remove ${golfer.displayName}?`,
    message: 'They can come back only if you approve. Their posts stay until you delete them.',
    confirmLabel: 'Remove',
    destructive: true,
  };
  return (
    <IconButton
      icon="account-minus-outline"
      tone="third"
      label={`Remove ${golfer.displayName}`}
      disabled={removal.isPending}
      onPress={async () => (await confirm(question)) && removal.mutate()}
    />
  );
}

function Roster({ group, canRemove, header }) {
  const members = useGroupMembers(group.id);
  const row = (golfer) => (
    <Panel flush>
      <GolferRow
        golfer={golfer}
        trailing={
          <Row gap="none">
            {golfer.id === group.ownerId ? (
              <Badge label="Owner" tint="accent" />
            ) : (
              canRemove && <RemoveButton group={group} golfer={golfer} />
            )}
            <MoreMenu kind="profile" author={golfer} />
          </Row>
        }
      />
    </Panel>
  );
  return <PagedList query={members} header={header} renderItem={row} />;
}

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

  const compose = () => navigation.navigate(ROUTES.COMPOSE, { groupId: group.id });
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
