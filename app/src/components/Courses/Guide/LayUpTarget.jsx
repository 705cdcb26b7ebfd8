import { measuredIn } from '@golf-community/rules/courses/lengths';
import { distance, lineBeyond } from '@golf-community/rules/geometry/plane';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import styles from '../../../styles/Courses/guide.styles';
import { colors } from '../../../theme';
import { Figure } from './DrawingMarks';
import TouchSurface from './TouchSurface';

const PILL = { width: 42, height: 22 };
const ROOM_FOR_PILL = 76;

/** A leg too short to hold its figure has it to one `side`. */
function LegFigure({ leg, side, frame, unit }) {
  const metres = distance(...leg);
  const { x, y } = frame.place(lineBeyond(leg, metres / 2)[0]);
  const centre = metres * frame.scale < ROOM_FOR_PILL ? x + side * PILL.width : x;
  return (
    <G>
      <Rect x={centre - PILL.width / 2} y={y - PILL.height / 2} {...PILL} rx={PILL.height / 2} fill={colors.charcoal} />
      <Figure x={centre} y={y + 5} textAnchor="middle" fontSize={14} fill={colors.onDark}>
        {measuredIn(unit, metres)}
      </Figure>
    </G>
  );
}

/** A ring to drag, with the shot to it and what that leaves. `from`, `target` and `to` are points of the plan. */
export default function LayUpTarget({ from, target, to, frame, unit, onDrag }) {
  const { x, y } = frame.place(target);
  const [shot, left] = [from, to].map((end) => measuredIn(unit, distance(end, target)));
  return (
    <>
      <View aria-hidden style={styles.overlay}>
        <Svg width={frame.width} height={frame.height}>
          <Path d={frame.pathOf([from, target, to])} fill="none" stroke={colors.ink} strokeWidth={1.5} />
          <Circle cx={x} cy={y} r={14} fill={colors.panel} fillOpacity={0.55} stroke={colors.ink} strokeWidth={2} />
          <Circle cx={x} cy={y} r={2.5} fill={colors.ink} />
          <LegFigure leg={[from, target]} side={-1} frame={frame} unit={unit} />
          <LegFigure leg={[target, to]} side={1} frame={frame} unit={unit} />
        </Svg>
      </View>
      <TouchSurface
        name="target"
        accessible
        role="img"
        aria-label={`Target: ${shot} ${unit}, leaving ${left}`}
        onDrag={onDrag}
        style={[styles.targetGrip, { left: x, top: y }]}
      />
    </>
  );
}
