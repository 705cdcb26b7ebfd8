import { confirm } from '../../../helpers/Device/confirm.helper';
import { useTurnAway } from '../../../hooks/Circle/useGroupActions';
import useGroupMembers from '../../../hooks/Circle/useGroupMembers';
import { Badge, Card, IconButton, PagedList, Row } from '../../Common';
import GolferRow from '../Friends/GolferRow';
import MoreMenu from '../Moderation/MoreMenu';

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

export default function Roster({ group, canRemove, header }) {
  const members = useGroupMembers(group.id);
  const row = (golfer) => (
    <Card flush>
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
    </Card>
  );
  return <PagedList query={members} header={header} renderItem={row} />;
}
