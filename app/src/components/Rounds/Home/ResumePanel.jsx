import { runningScore, scoreOn } from '@golf-community/rules/round/cardProgress';
import { lineOf } from '@golf-community/rules/round/roundRights';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ROUTES } from '../../../constants/routes.constants';
import { formatDay } from '../../../helpers/Common/calendar.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import { formatOf } from '../../../helpers/Rounds/roundText.helper';
import { pickUpsText, totalText } from '../../../helpers/Scoring/cardText.helper';
import useSession from '../../../hooks/Account/useSession';
import useStanding from '../../../hooks/Games/useStanding';
import styles from '../../../styles/Rounds/scoreHome.styles';
import { Button, IconButton, Panel, Row, Stack, Text } from '../../Common';

function SoFar({ card }) {
  const line = lineOf(card, useSession().user.id) ?? card.players[0];
  const { summary } = useStanding(card);
  const running = { ...line, ...runningScore(line) };
  const total = dotted([totalText(running, card.game), pickUpsText(running.pickUps)]);
  return (
    <Stack gap="sm">
      <Row aria-hidden style={styles.ticks}>
        {card.order.map((number) => (
          <View key={number} style={[styles.tick, scoreOn(line, number) && styles.playedTick]} />
        ))}
      </Row>
      <Text variant="label" tone="onDark" figures>
        {line.thru === 0
          ? `Starting on hole ${card.order[0]}`
          : dotted([`Thru ${line.thru}`, total, summary?.headline])}
      </Text>
    </Stack>
  );
}

/** Holds the place, so that Resume does not move from under a thumb when the card arrives. */
const SoFarToCome = () => (
  <Stack gap="sm">
    <Row aria-hidden style={styles.ticks}>
      <View style={styles.tick} />
    </Row>
    <Text variant="label" tone="onDarkSecond">
      Scores not on this phone yet
    </Text>
  </Stack>
);

export default function ResumePanel({ round }) {
  const navigation = useNavigation();
  const open = (screen) => () => navigation.navigate(screen, { roundId: round.id });
  return (
    <Panel dark style={styles.hero}>
      <Stack gap="xs">
        <Text variant="eyebrow" tone="sky">
          In play
        </Text>
        <Text role="heading" aria-level={2} variant="heading" tone="onDark">
          {round.courseName}
        </Text>
        <Text variant="small" tone="onDarkSecond">
          {dotted([formatDay(round.startedAt), formatOf(round)])}
        </Text>
      </Stack>
      {round.card ? <SoFar card={round.card} /> : <SoFarToCome />}
      <Row>
        <Button fill kind="sky" label="Resume round" onPress={open(ROUTES.HOLE_ENTRY)} />
        <IconButton icon="dots-horizontal" tone="onDark" label="Round summary" onPress={open(ROUTES.ROUND_SUMMARY)} />
      </Row>
    </Panel>
  );
}
