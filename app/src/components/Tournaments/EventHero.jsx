import { teeTitle } from '@golf-community/rules/courses/tees';
import { eventTee } from '@golf-community/rules/tournaments/tournament';
import { EVENT_BADGES } from '../../constants/tournaments.constants';
import { dotted } from '../../helpers/Common/wording.helper';
import { shareText } from '../../helpers/Device/shareText.helper';
import { eventFacts, invitation } from '../../helpers/Tournaments/tournament.helper';
import styles from '../../styles/Tournaments/leaderboard.styles';
import { Badge, Button, Panel, Row, Stack, Text } from '../Common';

export default function EventHero({ event }) {
  return (
    <Panel dark>
      <Badge {...EVENT_BADGES[event.status]} />
      <Text role="heading" aria-level={2} variant="title" tone="onDark">
        {event.name}
      </Text>
      <Text variant="small" tone="onDarkSecond">
        {`${dotted([event.courseName, teeTitle(eventTee(event))])}\n${dotted([eventFacts(event), `${event.allowance}% allowance`])}`}
      </Text>
      {event.status !== 'finished' && event.joinCode !== null && (
        <Row wrap spread>
          <Stack gap="none">
            <Text variant="eyebrow" tone="onDarkSecond">
              Join code
            </Text>
            <Text variant="heading" tone="sky" selectable style={styles.code}>
              {event.joinCode}
            </Text>
          </Stack>
          <Button
            compact
            kind="onDark"
            icon="share-variant-outline"
            label="Invite"
            onPress={() => shareText(invitation(event))}
          />
        </Row>
      )}
    </Panel>
  );
}
