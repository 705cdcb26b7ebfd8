import { lengthOf, lineBeyond } from '@golf-community/rules/geometry/plane';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { frameRouting, pictureWidth, spreadNumbers } from '../../../helpers/Courses/holeFrame.helper';
import styles from '../../../styles/Courses/guide.styles';
import { colors, terrain } from '../../../theme';
import { Figure } from './DrawingMarks';

const FAIRWAY_METRES = 32;
const GREEN_METRES = 14;
const NUMBER_RADIUS = 10;
// Where along its hole a number may sit, best first.
const NUMBER_SPOTS = [0.5, 0.35, 0.65, 0.2, 0.8, 0];

/** Every hole that has a `line`, where it lies on the ground. Each has its `number`, and may have `shapes`. */
export default function CourseRouting({ holes }) {
  const width = pictureWidth(useWindowDimensions());
  const frame = frameRouting(
    holes.map(({ line }) => line),
    { width, height: Math.min(320, width * 0.7), margin: 22 },
  );
  const areas = (kind) =>
    holes
      .flatMap(({ shapes }) => shapes?.[kind] ?? [])
      .map((outline) => `${frame.pathOf(outline.map(frame.toPoint))}Z`)
      .join('');
  const numbers = spreadNumbers(
    frame.lines.map((line) => NUMBER_SPOTS.map((share) => frame.place(lineBeyond(line, share * lengthOf(line))[0]))),
    2 * NUMBER_RADIUS + 2,
  );

  return (
    <View accessible role="img" aria-label="Map of the course" style={styles.picture}>
      <Svg width={frame.width} height={frame.height}>
        <Path d={areas('water')} fill={terrain.water} />
        <Path
          d={frame.lines.map(frame.pathOf).join('')}
          fill="none"
          stroke={terrain.fairway}
          strokeWidth={FAIRWAY_METRES * frame.scale}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={areas('fairways')} fill={terrain.fairway} />
        {frame.lines.map((line, at) => {
          const { x, y } = frame.place(line.at(-1));
          return (
            <Circle
              key={at}
              cx={x}
              cy={y}
              r={GREEN_METRES * frame.scale}
              fill={terrain.green}
              stroke={terrain.greenEdge}
            />
          );
        })}
        {numbers.map(({ x, y }, at) => (
          <G key={at}>
            <Circle cx={x} cy={y} r={NUMBER_RADIUS} fill={colors.panel} fillOpacity={0.9} />
            <Figure x={x} y={y + 4} textAnchor="middle">
              {holes[at].number}
            </Figure>
          </G>
        ))}
      </Svg>
    </View>
  );
}
