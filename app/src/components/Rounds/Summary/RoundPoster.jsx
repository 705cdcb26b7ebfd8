import { GAMES } from '@golf-community/rules/games/games';
import { ownGames } from '@golf-community/rules/games/setup';
import { View } from 'react-native';
import { dotted } from '../../../helpers/Common/wording.helper';
import { paymentText } from '../../../helpers/Games/stakes.helper';
import { ballOf, cardMatesOf } from '../../../helpers/Rounds/featuredLine.helper';
import { describeStats } from '../../../helpers/Rounds/roundStats.helper';
import useStanding from '../../../hooks/Games/useStanding';
import styles from '../../../styles/Rounds/roundReport.styles';
import { Icon, Row, Stack, Text } from '../../Common';
import ClassicCard from '../../Scoring/Card/ClassicCard';
import RoundHeadline from './RoundHeadline';

function SideGameLine({ card, result }) {
  const { summary } = useStanding(card, result);
  if (!summary) return null;
  return <Text variant="small" tone="onDark">{`${GAMES[result.game].name}: ${summary.headline}`}</Text>;
}

function Payments({ card }) {
  const lines = [
    ...card.settlement.map((payment) => paymentText(card, payment)),
    ...card.payments.map((payment) => paymentText(card, payment, 'paid')),
  ];
  return (
    <Stack gap="none">
      <Text variant="eyebrow" tone="sky">
        Settling up
      </Text>
      <Text variant="small" tone="onDark">
        {lines.join('\n') || 'Nobody owes anything'}
      </Text>
    </Stack>
  );
}

/** The picture that is shared. `ref` is the view to capture. */
export default function RoundPoster({ ref, card, player, showsPayments }) {
  const standing = useStanding(card).summary?.headline;
  const stats = player.sharedPlay ? [] : describeStats(player).play.filter(({ value }) => value !== null);
  return (
    <View style={styles.posterFrame}>
      <View ref={ref} collapsable={false} style={styles.poster}>
        <RoundHeadline card={card} player={ballOf(card, player)} />
        {standing ? (
          <Text variant="subheading" tone="onDark">
            {standing}
          </Text>
        ) : null}
        {ownGames(card).length > 1 && (
          <Stack gap="none">
            {ownGames(card)
              .slice(1)
              .map((result) => (
                <SideGameLine key={result.id} card={card} result={result} />
              ))}
          </Stack>
        )}
        {showsPayments && <Payments card={card} />}
        <ClassicCard card={card} players={cardMatesOf(card, player)} style={styles.posterGrid} />
        {stats.length > 0 && (
          <Text variant="small" tone="onDarkSecond">
            {dotted(stats.map(({ label, value, scope }) => `${label}\u00a0${value}${scope ? ` ${scope}` : ''}`))}
          </Text>
        )}
        <Row gap="xs">
          <Icon name="flag-variant" size={18} tone="sky" />
          <Text variant="eyebrow" tone="onDarkSecond">
            Golf Community
          </Text>
        </Row>
      </View>
    </View>
  );
}
