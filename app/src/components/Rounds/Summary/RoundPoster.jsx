import { View } from 'react-native';
import { dotted } from '../../../helpers/Common/wording.helper';
import { cardMatesOf } from '../../../helpers/Rounds/featuredLine.helper';
import { describeStats } from '../../../helpers/Rounds/roundStats.helper';
import useStanding from '../../../hooks/Games/useStanding';
import styles from '../../../styles/Rounds/roundReport.styles';
import { Icon, Row, Text } from '../../Common';
import ClassicCard from '../../Scoring/Card/ClassicCard';
import RoundHeadline from './RoundHeadline';

/** The picture that is shared. `ref` is the view to capture. */
export default function RoundPoster({ ref, card, player }) {
  const standing = useStanding(card).summary?.headline;
  const stats = describeStats(player).play.filter(({ value }) => value !== null);
  return (
    <View style={styles.posterFrame}>
      <View ref={ref} collapsable={false} style={styles.poster}>
        <RoundHeadline card={card} player={player} />
        {standing ? (
          <Text variant="subheading" tone="onDark">
            {standing}
          </Text>
        ) : null}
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
