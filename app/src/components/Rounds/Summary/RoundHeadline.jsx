import { formatStrokes, formatToPar } from '@golf-community/rules/common/format';
import { GAMES } from '@golf-community/rules/games/games';
import { indexPlayedOff } from '@golf-community/rules/handicap/handicap';
import { hasStopped, runningScore } from '@golf-community/rules/round/cardProgress';
import { formatDay } from '../../../helpers/Common/calendar.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import { formatOf } from '../../../helpers/Rounds/roundText.helper';
import { pickUpsText, pointsText, receivedText } from '../../../helpers/Scoring/cardText.helper';
import styles from '../../../styles/Rounds/roundReport.styles';
import { Row, Stack, Text } from '../../Common';

/** Net figures would only repeat the gross for a player with no handicap. */
function figuresOf(card, player) {
  if (GAMES[card.game].offLowest) return [];
  const hasHandicap = indexPlayedOff(player) !== null;
  const hasScored = player.thru > 0;
  const onPoints = pointsText(player, card.game);
  const net = player.net ?? (player.netToPar === null ? null : formatToPar(player.netToPar));
  const figures = {
    Gross: hasScored && onPoints ? player.gross : null,
    Net: hasScored && hasHandicap ? net : null,
    Points: hasScored && hasHandicap && !onPoints ? player.points : null,
    'Plays off': hasHandicap ? formatStrokes(player.playingHandicap) : null,
  };
  return Object.entries(figures).filter(([, figure]) => figure !== null);
}

function Total({ card, player }) {
  const { thru } = player;
  const { gross, toPar, pickUps } = hasStopped(player) ? player : runningScore(player);
  const onPoints = pointsText(player, card.game);
  const [figure, unit] = onPoints?.split(' ') ?? [gross, formatToPar(toPar)];
  const soFar = dotted([thru < card.order.length && `thru ${thru}`, !onPoints && pickUpsText(pickUps)]);
  if (thru === 0 || (gross === null && !onPoints)) {
    return (
      <Text variant="subheading" tone="onDarkSecond">
        {thru === 0 ? 'No holes scored yet' : 'Picked up, so no gross total'}
      </Text>
    );
  }
  return (
    <Row wrap gap="md" style={styles.headline}>
      <Text variant="display" tone="onDark">
        {figure}
      </Text>
      <Text variant="title" tone="sky">
        {unit}
      </Text>
      {soFar ? <Text tone="onDarkSecond">{soFar}</Text> : null}
    </Row>
  );
}

/** Where and when, and one player's result. For a charcoal ground. */
export default function RoundHeadline({ card, player }) {
  const figures = figuresOf(card, player);
  return (
    <>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="heading" tone="onDark">
          {card.courseName}
        </Text>
        <Text variant="small" tone="onDarkSecond">
          {dotted([formatDay(card.startedAt), formatOf(card), player.tee.name, `Par\u00a0${player.tee.par}`])}
        </Text>
      </Stack>
      <Stack gap="none">
        <Text variant="label" tone="onDark">
          {dotted([player.name, GAMES[card.game].offLowest && receivedText(player.playingHandicap)])}
        </Text>
        <Total card={card} player={player} />
      </Stack>
      {figures.length > 0 && (
        <Row>
          {figures.map(([label, figure]) => (
            <Stack key={label} accessible gap="none" style={styles.figure}>
              <Text variant="subheading" tone="onDark" centred>
                {figure}
              </Text>
              <Text variant="caption" tone="onDarkSecond" centred>
                {label}
              </Text>
            </Stack>
          ))}
        </Row>
      )}
    </>
  );
}
