import { teesFor } from '@golf-community/rules/courses/scorecard';
import { View } from 'react-native';
import { formatLength, teePaint } from '../../../helpers/Courses/courseText.helper';
import styles from '../../../styles/Courses/guide.styles';
import { Panel, Row, Text } from '../../Common';

export default function TeeLengths({ teeSets, tee, number, unit }) {
  const lengthFrom = ({ holes }) => holes[number - 1]?.[unit];
  // A tee rated for men and for women is one place on the ground.
  const byName = new Map(
    [...teeSets, ...teesFor(teeSets, tee?.gender)].filter(lengthFrom).map((each) => [each.name, each]),
  );
  const tees = [...byName.values()].sort((a, b) => lengthFrom(b) - lengthFrom(a));
  if (tees.length === 0) return null;

  return (
    <Panel>
      <Text variant="eyebrow" tone="third">
        From each tee
      </Text>
      {tees.map((each) => {
        const variant = each.name === tee?.name ? 'strong' : 'body';
        const bar = {
          width: `${(100 * lengthFrom(each)) / lengthFrom(tees[0])}%`,
          backgroundColor: teePaint(each.name).ground,
        };
        return (
          <Row key={each.id} gap="md" accessible>
            <Text variant={variant} numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.lengthName}>
              {each.name}
            </Text>
            <View style={styles.lengthTrack}>
              <View style={[styles.lengthBar, bar]} />
            </View>
            <Text variant={variant} figures>
              {formatLength(lengthFrom(each), unit)}
            </Text>
          </Row>
        );
      })}
    </Panel>
  );
}
