import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { frameRouting } from '../../helpers/Courses/holeFrame.helper';
import styles from '../../styles/Courses/directory.styles';
import { landscapes, terrain } from '../../theme';

const BOX = { width: styles.emblem.width, height: styles.emblem.height, margin: 7 };
const STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

const OwnShape = memo(function OwnShape({ routing }) {
  const { lines, pathOf } = frameRouting(routing, BOX);
  const greens = lines.map((line) => `${pathOf(line.slice(-1))}h0.1`);
  return (
    <View aria-hidden style={[styles.emblem, { backgroundColor: terrain.rough }]}>
      <Svg width={BOX.width} height={BOX.height}>
        <Path d={lines.map(pathOf).join('')} stroke={terrain.green} strokeWidth={2.2} {...STROKE} />
        <Path d={greens.join('')} stroke={terrain.greenEdge} strokeWidth={2.8} {...STROKE} />
      </Svg>
    </View>
  );
});

/** Decoration that stays the same for a course. It is no picture of the place. */
function Landscape({ courseId }) {
  const seed = parseInt(courseId.slice(-4), 16);
  const [sky, far, near] = landscapes[seed % landscapes.length];
  const pole = 20 + (seed % 5) * 4;
  return (
    <View aria-hidden style={[styles.emblem, { backgroundColor: sky }]}>
      <View style={[styles.farHill, { backgroundColor: far, left: seed % 3 ? -48 : 4 }]} />
      <View style={[styles.nearHill, { backgroundColor: near, left: pole - 68 }]} />
      <View style={[styles.emblemPole, { left: pole }]} />
      <View style={[styles.emblemFlag, { left: pole + 2 }]} />
    </View>
  );
}

export default function CourseEmblem({ course: { id, routing } }) {
  return routing ? <OwnShape routing={routing} /> : <Landscape courseId={id} />;
}
