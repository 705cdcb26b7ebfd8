import { GAMES } from '@golf-community/rules/games/games';
import { prizeReason } from '@golf-community/rules/tournaments/prizes';
import styles from '../../../styles/Tournaments/leaderboard.styles';
import { Row, Stack, Text } from '../../Common';

export default function PrizeRow({ prize, format, dark, style }) {
  const [main, second, accent] = dark ? ['onDark', 'onDarkSecond', 'sky'] : ['ink', 'third', 'second'];
  const variant = prize.place === 1 ? 'heading' : 'strong';
  const reason = prizeReason(prize);
  return (
    <Row accessible style={style}>
      <Text variant={variant} tone={accent} figures style={styles.place}>
        {prize.place}
      </Text>
      <Stack gap="none" fill>
        <Text variant={variant} tone={main}>
          {prize.name}
        </Text>
        {reason ? (
          <Text variant="caption" tone={second}>
            {reason}
          </Text>
        ) : null}
      </Stack>
      <Text variant={variant} tone={dark ? accent : main} figures>
        {GAMES[format].scoreText(prize)}
      </Text>
    </Row>
  );
}
