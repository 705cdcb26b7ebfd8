import useGroupMembers from '../../hooks/useGroupMembers';
import { Badge, Card, PagedList } from '../Common';
import GolferRow from '../Friends/GolferRow';

export default function Roster({ group }) {
  const members = useGroupMembers(group.id);
  const row = (golfer) => (
    <Card flush>
      <GolferRow golfer={golfer} trailing={golfer.id === group.ownerId && <Badge label="Owner" tint="accent" />} />
    </Card>
  );
  return <PagedList query={members} renderItem={row} />;
}
