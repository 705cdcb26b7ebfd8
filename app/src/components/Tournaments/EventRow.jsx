import { useNavigation } from '@react-navigation/native';
import { EVENT_BADGES } from '../../constants/tournaments.constants';
import { dotted } from '../../helpers/Courses/courseText.helper';
import { counted } from '../../helpers/Scoring/cardText.helper';
import { eventFacts } from '../../helpers/Tournaments/tournament.helper';
import { Badge, Card, Row, Text } from '../Common';

export default function EventRow({ event }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Tournament', { tournamentId: event.id })}>
      <Row>
        <Text variant="subheading" fill>
          {event.name}
        </Text>
        <Badge {...EVENT_BADGES[event.status]} />
      </Row>
      <Text variant="small" tone="second">
        {`${event.courseName}\n${dotted([eventFacts(event), counted(event.entryCount, 'player')])}`}
      </Text>
    </Card>
  );
}
