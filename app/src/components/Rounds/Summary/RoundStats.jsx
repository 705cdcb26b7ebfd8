import { View } from 'react-native';
import { describeStats, SPREAD_LABELS } from '../../../helpers/Rounds/roundStats.helper';
import styles from '../../../styles/Rounds/roundReport.styles';
import { Notice, Panel, Row, Section, StatTiles, Text } from '../../Common';

const STROKES_ONLY =
  'You see only this player’s strokes. A golfer’s name, handicap and stats are for the friends they choose.';

function ScoreSpread({ spread }) {
  const most = Math.max(1, ...Object.values(spread));
  return (
    <Panel>
      {Object.entries(spread).map(([name, count]) => (
        <Row key={name} accessible>
          <Text variant="small" tone="second" style={styles.spreadLabel}>
            {SPREAD_LABELS[name]}
          </Text>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * count) / most}%` }]} />
          </View>
          <Text variant="label" figures style={styles.spreadCount}>
            {count}
          </Text>
        </Row>
      ))}
    </Panel>
  );
}

export default function RoundStats({ player, title }) {
  if (player.strokesOnly) return <Notice icon="eye-off-outline" tint="neutral" message={STROKES_ONLY} />;
  if (player.thru === 0 || player.sharedPlay) return null;
  const { play, byPar, spread } = describeStats(player);
  return (
    <Section title={title}>
      {play.some(({ value }) => value !== null) ? (
        <StatTiles stats={play} />
      ) : (
        <Text variant="small" tone="third">
          Putts, fairways, greens and penalties were not recorded.
        </Text>
      )}
      <StatTiles stats={byPar} />
      <ScoreSpread spread={spread} />
    </Section>
  );
}
