import { measuredIn } from '@golf-community/rules/courses/lengths';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { formatLength } from '../../../helpers/Courses/courseText.helper';
import { frameGreen } from '../../../helpers/Courses/holeFrame.helper';
import styles from '../../../styles/Courses/guide.styles';
import { Panel, Row, Stack, Text } from '../../Common';
import HoleGround from './HoleGround';

const SIDE = 148;

export default function GreenCloseUp({ plan, unit }) {
  const sizes = { Deep: plan.greenSize.depth, Wide: plan.greenSize.width };
  return (
    <Panel>
      <Row gap="lg">
        <View aria-hidden style={styles.closeUp}>
          <Svg width={SIDE} height={SIDE}>
            <HoleGround plan={plan} frame={frameGreen(plan, SIDE)} />
          </Svg>
        </View>
        <Stack gap="sm" fill>
          <Text variant="eyebrow" tone="third">
            The green
          </Text>
          {Object.entries(sizes).map(([label, metres]) => (
            <View key={label} accessible>
              <Text variant="heading">{formatLength(measuredIn(unit, metres), unit)}</Text>
              <Text variant="small" tone="third">
                {label}
              </Text>
            </View>
          ))}
        </Stack>
      </Row>
    </Panel>
  );
}
