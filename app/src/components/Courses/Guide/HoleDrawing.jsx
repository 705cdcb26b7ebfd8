import { measuredIn, metresIn } from '@golf-community/rules/courses/lengths';
import { pointShortOfGreen } from '@golf-community/rules/geometry/yardageBook';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { frameHole, spreadLabels } from '../../../helpers/Courses/holeFrame.helper';
import { colors, fonts, teePaints, terrain } from '../../../theme';
import HoleGround from './HoleGround';

const LABEL = { width: 58, inset: 10, gap: 20 };
const MARGINS = { marginX: LABEL.width + LABEL.inset + 8, marginY: 34 };
const ARC_STEP = 50;
// The colours of the discs that courses set in their fairways.
const DISCS = [
  { toGreen: 100, paint: teePaints.red },
  { toGreen: 150, paint: teePaints.white },
  { toGreen: 200, paint: teePaints.blue },
];
const CLEAR_OF_TEE_METRES = 125;

export const discsOn = (plan, unit) =>
  DISCS.filter(({ toGreen }) => toGreen * metresIn(unit) < plan.length - CLEAR_OF_TEE_METRES);

const Figure = (props) => <Text fontFamily={fonts.semibold} fontSize={12} fill={colors.ink} {...props} />;

function TeeArcs({ plan, frame, unit }) {
  const tee = frame.place(plan.line[0]);
  const count = Math.floor(plan.length / metresIn(unit) / ARC_STEP);
  return Array.from({ length: count }, (_, at) => (
    <Circle
      key={at}
      cx={tee.x}
      cy={tee.y}
      r={(at + 1) * ARC_STEP * metresIn(unit) * frame.scale}
      fill="none"
      stroke={terrain.roughLine}
    />
  ));
}

/** A disc's figure goes on whichever side has no hazard to cover. */
function Disc({ plan, frame, unit, toGreen, paint }) {
  const { x, y } = frame.place(pointShortOfGreen(plan, toGreen * metresIn(unit)));
  const covers = (way) => (corner) => Math.abs(corner.y - y) < 7 && Math.abs(corner.x - x - way * 19) < 13;
  const corners = [...plan.bunkers, ...plan.water].flat().map(frame.place);
  const way = [1, -1].find((each) => !corners.some(covers(each)));
  return (
    <G>
      <Circle cx={x} cy={y} r={3.5} fill={paint.ground} stroke={colors.ink} />
      {way && (
        <Figure x={x + way * 19} y={y + 4} textAnchor="middle" fontFamily={fonts.regular} fill={colors.second}>
          {toGreen}
        </Figure>
      )}
    </G>
  );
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

/** A page of a yardage book, with the tee at the bottom. */
export default function HoleDrawing({ plan, unit, teeColour, width, height }) {
  const frame = frameHole(plan, { width, height, ...MARGINS });
  const drawing = { plan, frame, unit };
  const [tee, pin] = [plan.line[0], plan.line.at(-1)].map(frame.place);
  const onSide = (onLeft) => plan.hazards.filter(({ side }) => (side === 'left') === onLeft);
  return (
    <Svg width={width} height={height}>
      <TeeArcs {...drawing} />
      <HoleGround plan={plan} frame={frame} />
      {discsOn(plan, unit).map((disc) => (
        <Disc key={disc.toGreen} {...drawing} {...disc} />
      ))}
      <HazardLabels {...drawing} hazards={onSide(true)} onLeft />
      <HazardLabels {...drawing} hazards={onSide(false)} />
      <Circle cx={tee.x} cy={tee.y} r={5} fill={teeColour} stroke={colors.ink} strokeWidth={1.5} />
      <Path d={`M${pin.x} ${pin.y - 24}l13 5-13 5Z`} fill={terrain.flag} />
      <Path d={`M${pin.x} ${pin.y}v-24`} stroke={colors.ink} strokeWidth={1.5} strokeLinecap="round" />
    </Svg>
  );
}
