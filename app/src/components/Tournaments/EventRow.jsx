import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { EVENT_BADGES } from '../../constants/tournaments.constants';
import { counted, dotted } from '../../helpers/Common/wording.helper';
import { eventFacts } from '../../helpers/Tournaments/tournament.helper';
import { Badge, Panel, Row, Text } from '../Common';

export default function EventRow({ event }) {
  const navigation = useNavigation();
  return (
    <Panel onPress={() => navigation.navigate(ROUTES.TOURNAMENT, { tournamentId: event.id })}>
      <Row>
        <Text variant="subheading" fill>
          {event.name}
        </Text>
        <Badge {...EVENT_BADGES[event.status]} />
      </Row>
      <Text variant="small" tone="second">
        {`${event.courseName}\n${dotted([eventFacts(event), counted(event.entryCount, 'player')])}`}
      </Text>
    </Panel>
  );
}
