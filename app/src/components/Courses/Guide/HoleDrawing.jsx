import { measuredIn, metresIn } from '@golf-community/rules/courses/lengths';
import { pointShortOfGreen } from '@golf-community/rules/geometry/yardageBook';
import { memo } from 'react';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { spreadLabels } from '../../../helpers/Courses/holeFrame.helper';
import { colors, terrain } from '../../../theme';
import { discsOn, Figure, Flag, GolferDot, TeeMarker } from './DrawingMarks';
import HoleGround from './HoleGround';

const LABEL = { width: 58, inset: 10, gap: 20 };
export const DRAWING_MARGINS = { marginX: LABEL.width + LABEL.inset + 8, marginY: 34 };
const ARC_STEP = 50;

function Arcs({ plan, frame, unit, centre }) {
  const count = Math.floor(plan.length / metresIn(unit) / ARC_STEP);
  return Array.from({ length: count }, (_, at) => (
    <Circle
      key={at}
      cx={centre.x}
      cy={centre.y}
      r={(at + 1) * ARC_STEP * metresIn(unit) * frame.scale}
      fill="none"
      stroke={terrain.roughLine}
    />
  ));
}

function Disc({ plan, frame, unit, toGreen, paint }) {
  const { x, y } = frame.place(pointShortOfGreen(plan, toGreen * metresIn(unit)));
  return <Circle cx={x} cy={y} r={3.5} fill={paint.ground} stroke={colors.ink} />;
}

/** Reach and carry down one margin, each with a line to its hazard. */
function HazardLabels({ hazards, frame, unit, onLeft }) {
  const marks = hazards.map((hazard) => ({ ...hazard, ...frame.place(hazard.centre) })).sort((a, b) => b.y - a.y);
  const heights = spreadLabels(
    marks.map(({ y }) => y),
    LABEL.gap,
    LABEL.gap,
  );
  const fromEdge = (inset) => (onLeft ? inset : frame.width - inset);
  return marks.map(({ x, y, kind, reach, carry }, at) => (
    <G key={at}>
      <Line
        x1={fromEdge(LABEL.inset + LABEL.width)}
        y1={heights[at]}
        x2={x}
        y2={y}
        stroke={colors.edge}
        strokeWidth={0.6}
      />
      <Figure
        x={fromEdge(LABEL.inset)}
        y={heights[at] + 4}
        textAnchor={onLeft ? 'start' : 'end'}
        fill={kind === 'water' ? colors.accent : colors.ink}
      >
        {`${measuredIn(unit, reach)}–${measuredIn(unit, carry)}`}
      </Figure>
    </G>
  ));
}

/** A page of a yardage book, with the tee at the bottom. Arcs and hazards are measured from the `golfer`, if any. */
export default memo(function HoleDrawing({ plan, frame, golfer, unit, teeColour }) {
  const drawing = { plan, frame, unit };
  const onSide = (onLeft) => (golfer ?? plan).hazards.filter(({ side }) => (side === 'left') === onLeft);
  return (
    <Svg width={frame.width} height={frame.height}>
      <Arcs {...drawing} centre={frame.place(golfer?.point ?? plan.line[0])} />
      <HoleGround plan={plan} frame={frame} />
      {discsOn(plan, unit).map((disc) => (
        <Disc key={disc.toGreen} {...drawing} {...disc} />
      ))}
      <HazardLabels {...drawing} hazards={onSide(true)} onLeft />
      <HazardLabels {...drawing} hazards={onSide(false)} />
      <TeeMarker {...frame.place(plan.line[0])} colour={teeColour} />
      <Flag {...frame.place(plan.middle)} />
      {golfer && <GolferDot {...frame.place(golfer.point)} />}
    </Svg>
  );
});
