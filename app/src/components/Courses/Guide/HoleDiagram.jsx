import { measuredIn, metresIn } from '@golf-community/rules/courses/lengths';
import { distancesFrom } from '@golf-community/rules/geometry/yardageBook';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { formatLength } from '../../../helpers/Courses/courseText.helper';
import { useLivePosition } from '../../../hooks/Courses/useLivePosition';
import styles from '../../../styles/Courses/guide.styles';
import { colors, fonts, terrain } from '../../../theme';
import { Text } from '../../Common';
import { discsOn, Figure, Flag, GolferDot, TeeMarker } from './DrawingMarks';

const HEIGHT = 172;
const GROUND = 122;
const FIGURE_WIDTH = 26;
const MARGINS = { tee: 30, green: 44 };
// Each full shot of a par, and how far along the hole it ends.
const SHOTS = {
  3: { 'Tee shot': 1 },
  4: { Drive: 0.6, Approach: 1 },
  5: { Drive: 0.44, 'Lay-up': 0.76, Approach: 1 },
};

function Shots({ par, xAt }) {
  const shots = Object.entries(SHOTS[par] ?? { 'Tee to green': 1 });
  return shots.map(([name, share], at) => {
    const [from, to] = [xAt(shots[at - 1]?.[1] ?? 0), xAt(share)];
    const [middle, rise] = [(from + to) / 2, 24 + Math.min(56, (to - from) * 0.3)];
    return (
      <G key={name}>
        <Path
          d={`M${from} ${GROUND}Q${middle} ${GROUND - 2 * rise} ${to} ${GROUND}`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeDasharray="1 5"
          strokeLinecap="round"
        />
        <Figure x={middle} y={GROUND - rise - 9} textAnchor="middle" fill={colors.accent}>
          {name}
        </Figure>
      </G>
    );
  });
}

/** A hole from the side, going by its par and its `length` in metres alone, so that nobody takes it for a map. */
export default function HoleDiagram({ page, par, length, unit, teeColour, width }) {
  const toGreen = distancesFrom(useLivePosition().fix, page)?.middle;
  const xAt = (share) => MARGINS.tee + share * (width - MARGINS.tee - MARGINS.green);
  const shortOfGreen = (metres) => ({ x: xAt(Math.max(0, 1 - metres / length)), y: GROUND });
  const lengthText = length ? formatLength(measuredIn(unit, length), unit) : null;
  const label = [`Diagram of hole ${page.number}`, par && `par ${par}`, lengthText].filter(Boolean).join(', ');
  const discs = discsOn({ length }, unit).map((disc) => ({ ...disc, ...shortOfGreen(disc.toGreen * metresIn(unit)) }));
  const isCrowded = discs[0]?.x - discs[1]?.x < FIGURE_WIDTH;
  const below = { y: GROUND + 33, textAnchor: 'middle' };

  return (
    <>
      <View accessible role="img" aria-label={label} style={styles.picture}>
        <Svg width={width} height={HEIGHT}>
          <Rect width={width} height={GROUND - 14} fill={colors.accentTint} />
          <Rect x={xAt(0) - 16} y={GROUND - 7} width={32} height={14} rx={4} fill={terrain.tee} />
          {par !== 3 && (
            <Rect x={xAt(0.2)} y={GROUND - 8} width={xAt(1) - xAt(0.2)} height={16} rx={8} fill={terrain.fairway} />
          )}
          <Ellipse cx={xAt(1)} cy={GROUND} rx={28} ry={10} fill={terrain.green} stroke={terrain.greenEdge} />
          <Shots par={par} xAt={xAt} />
          {discs
            .filter((_, at) => !isCrowded || at !== 1)
            .map(({ toGreen: figure, paint, x }) => (
              <G key={figure}>
                <Circle cx={x} cy={GROUND} r={3.5} fill={paint.ground} stroke={colors.ink} />
                <Figure x={x} {...below} fontFamily={fonts.regular} fill={colors.second}>
                  {figure}
                </Figure>
              </G>
            ))}
          <Figure x={xAt(0) - 16} {...below} textAnchor="start">
            {lengthText ?? 'Tee'}
          </Figure>
          <Figure x={xAt(1)} {...below}>
            {par ? '2 putts' : 'Green'}
          </Figure>
          <TeeMarker x={xAt(0)} y={GROUND} colour={teeColour} />
          <Flag x={xAt(1)} y={GROUND} />
          {length && toGreen !== undefined ? <GolferDot {...shortOfGreen(toGreen)} /> : null}
        </Svg>
      </View>
      <Text variant="caption" tone="third">
        A diagram, not a map: it shows no bends or hazards.
      </Text>
    </>
  );
}
