import { formatStrokes, formatToPar } from '@golf-community/rules/format';
import { isOffLowest } from '@golf-community/rules/games';
import { formatDay } from '../../helpers/calendar.helper';
import { dotted } from '../../helpers/courseText.helper';
import { formatOf } from '../../helpers/roundText.helper';
import styles from '../../styles/roundReport.styles';
import { Row, Stack, Text } from '../Common';

function figuresOf(card, player) {
  const net = player.net ?? (player.netToPar === null ? null : formatToPar(player.netToPar));
  const figures = {
    Thru: player.thru < card.order.length ? player.thru : null,
    Net: player.thru > 0 && !isOffLowest(card.game) ? net : null,
    Points: player.thru > 0 ? player.points : null,
    [isOffLowest(card.game) ? 'Strokes' : 'Plays off']: formatStrokes(player.playingHandicap),
  };
  return Object.entries(figures).filter(([, figure]) => figure !== null);
}

function Total({ player }) {
  if (player.thru === 0 || player.gross === null) {
    return (
      <Text variant="subheading" tone="onDarkSecond">
        {player.thru === 0 ? 'No holes scored yet' : 'Picked up, so no gross total'}
      </Text>
    );
  }
  return (
    <Row gap="md" style={styles.headline}>
      <Text variant="display" tone="onDark" figures>
        {player.gross}
      </Text>
      <Text variant="title" tone="sky" figures>
        {formatToPar(player.toPar)}
      </Text>
    </Row>
  );
}

/** Where and when, and one player's result. For a charcoal ground. */
export default function RoundHeadline({ card, player }) {
  return (
    <>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="heading" tone="onDark">
          {card.courseName}
        </Text>
        <Text variant="small" tone="onDarkSecond">
          {dotted([formatDay(card.startedAt), formatOf(card), player.tee.name, `Par ${player.tee.par}`])}
        </Text>
      </Stack>
      <Stack gap="none">
        <Text variant="label" tone="onDark">
          {player.name}
        </Text>
        <Total player={player} />
      </Stack>
      <Row>
        {figuresOf(card, player).map(([label, figure]) => (
          <Stack key={label} accessible gap="none" style={styles.figure}>
            <Text variant="subheading" tone="onDark" centred figures>
              {figure}
            </Text>
            <Text variant="caption" tone="onDarkSecond" centred>
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
    </>
  );
}
