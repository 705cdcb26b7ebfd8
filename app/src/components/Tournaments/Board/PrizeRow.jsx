import { GAMES } from '@golf-community/rules/games/games';
import { isMatchPlay } from '@golf-community/rules/tournaments/eventFormat';
import { halvesText } from '@golf-community/rules/tournaments/matches';
import { prizeReason } from '@golf-community/rules/tournaments/prizes';
import { namesOf } from '../../../helpers/Tournaments/tournament.helper';
import styles from '../../../styles/Tournaments/leaderboard.styles';
import { Row, Stack, Text } from '../../Common';

export default function PrizeRow({ prize, format, dark, style }) {
  const [main, second, accent] = dark ? ['onDark', 'onDarkSecond', 'sky'] : ['ink', 'third', 'second'];
  const variant = prize.place === 1 ? 'heading' : 'strong';
  const isOnMatches = isMatchPlay({ format });
  const notes = [prize.members?.length > 1 && namesOf(prize.members), !isOnMatches && prizeReason(prize)].filter(
    Boolean,
  );
  return (
    <Row accessible style={style}>
      <Text variant={variant} tone={accent} figures style={styles.place}>
        {prize.place}
      </Text>
      <Stack gap="none" fill>
        <Text variant={variant} tone={main}>
          {prize.name}
        </Text>
        {notes.map((note) => (
          <Text key={note} variant="caption" tone={second}>
            {note}
          </Text>
        ))}
      </Stack>
      <Text variant={variant} tone={dark ? accent : main} figures>
        {isOnMatches ? halvesText(prize.points) : GAMES[format].scoreText(prize)}
      </Text>
    </Row>
  );
}
