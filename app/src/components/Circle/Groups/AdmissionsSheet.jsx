import { View } from 'react-native';
import { useAdmissions, useAdmit, useTurnAway } from '../../../hooks/Circle/useGroups';
import styles from '../../../styles/Circle/friends.styles';
import { Button, Empty, PagedList, Panel, Row, Sheet } from '../../Common';
import GolferRow from '../Friends/GolferRow';

function WaitingGolfer({ groupId, golfer }) {
  const admit = useAdmit(groupId);
  const turnAway = useTurnAway(groupId, golfer.id);
  const hasAsked = golfer.admission === 'asked';
  return (
    <Panel flush>
      <GolferRow golfer={golfer} />
      <View style={styles.answers}>
        <Row wrap>
          {hasAsked && (
            <Button
              compact
              label="Approve"
              aria-label={`Approve ${golfer.displayName}`}
              busy={admit.isPending}
              onPress={() => admit.mutate([golfer.id])}
            />
          )}
          <Button
            compact
            kind="secondary"
            label={hasAsked ? 'Decline' : 'Cancel invitation'}
            aria-label={`${hasAsked ? 'Decline' : 'Cancel invitation to'} ${golfer.displayName}`}
            busy={turnAway.isPending}
            onPress={turnAway.mutate}
          />
        </Row>
      </View>
    </Panel>
  );
}

export default function AdmissionsSheet({ group, onClose }) {
  return (
    <Sheet title="Requests and invitations" scroll={false} onClose={onClose}>
      <PagedList
        query={useAdmissions(group.id)}
        renderItem={(golfer) => <WaitingGolfer groupId={group.id} golfer={golfer} />}
        whenEmpty={
          <Empty
            icon="account-group-outline"
            title="Nobody is waiting"
            message="You are told when a golfer asks to join."
          />
        }
      />
    </Sheet>
  );
}
