import useGroupMembers from '../../hooks/useGroupMembers';
import { Badge, Card, PagedList, Row } from '../Common';
import GolferRow from '../Friends/GolferRow';
import MoreMenu from '../Moderation/MoreMenu';

export default function Roster({ group }) {
  const members = useGroupMembers(group.id);
  const row = (golfer) => (
    <Card flush>
      <GolferRow
        golfer={golfer}
        trailing={
          <Row gap="none">
            {golfer.id === group.ownerId && <Badge label="Owner" tint="accent" />}
            <MoreMenu kind="profile" author={golfer} />
          </Row>
        }
      />
    </Card>
  );
  return <PagedList query={members} renderItem={row} />;
}
