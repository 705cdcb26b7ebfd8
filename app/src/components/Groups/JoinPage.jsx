import useGroupActions from '../../hooks/useGroupActions';
import { Button, Empty, Page } from '../Common';
import SharingNotice from './SharingNotice';

export default function JoinPage({ group, ...page }) {
  const { join } = useGroupActions();
  return (
    <Page {...page} footer={<Button label="Join group" busy={join.isPending} onPress={() => join.mutate(group.id)} />}>
      <Empty
        icon="account-group-outline"
        title="For members"
        message="Join to read this group’s posts, meet its members and take your place on its leaderboard."
      />
      <SharingNotice />
    </Page>
  );
}
