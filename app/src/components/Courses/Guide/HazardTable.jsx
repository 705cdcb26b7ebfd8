import { measuredIn } from '@golf-community/rules/courses/lengths';
import { View } from 'react-native';
import { useGolferOn } from '../../../hooks/Courses/useLivePosition';
import styles from '../../../styles/Courses/guide.styles';
import { terrain } from '../../../theme';
import { Panel, Row, Text } from '../../Common';

const MARKS = {
  bunker: { backgroundColor: terrain.sand, borderColor: terrain.sandEdge },
  water: { backgroundColor: terrain.water, borderColor: terrain.waterEdge },
};
const SIDES = { left: 'left', right: 'right', across: 'on the line', behind: 'behind' };

function nameOf({ kind, side, isGreenside }) {
  const bunker = isGreenside ? 'Greenside bunker' : 'Bunker';
  return `${kind === 'water' ? 'Water' : bunker} ${SIDES[side]}`;
}

export default function HazardTable({ plan, unit }) {
  const golfer = useGolferOn(plan);
  const { hazards } = golfer ?? plan;
  if (hazards.length === 0) return null;
  return (
    <Panel>
      <Row aria-hidden>
        {[golfer ? 'From you' : 'From the tee', 'Reach', 'Carry'].map((heading, column) => (
          <Text
            key={heading}
            variant="eyebrow"
            tone="third"
            fill={column === 0}
            style={column > 0 && styles.hazardFigure}
          >
            {heading}
          </Text>
        ))}
      </Row>
      {hazards.map((hazard, at) => {
        const [reach, carry] = [hazard.reach, hazard.carry].map((metres) => measuredIn(unit, metres));
        return (
          <Row key={at} accessible role="img" aria-label={`${nameOf(hazard)}: reach ${reach}, carry ${carry} ${unit}`}>
            <View style={[styles.hazardMark, MARKS[hazard.kind]]} />
            <Text variant="small" fill maxFontSizeMultiplier={1.7}>
              {nameOf(hazard)}
            </Text>
            {[reach, carry].map((figure, column) => (
              <Text key={column} variant="strong" figures style={styles.hazardFigure}>
                {figure}
              </Text>
            ))}
          </Row>
        );
      })}
    </Panel>
  );
}
