import { distance } from '@golf-community/rules/geometry/plane';
import { layUpFrom } from '@golf-community/rules/geometry/yardageBook';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { namesText } from '../../../helpers/Common/wording.helper';
import { UNIT_MARKS } from '../../../helpers/Courses/courseText.helper';
import { frameHole } from '../../../helpers/Courses/holeFrame.helper';
import { useGolferOn } from '../../../hooks/Courses/useLivePosition';
import { Text } from '../../Common';
import { discsOn } from './DrawingMarks';
import HoleDrawing, { DRAWING_MARGINS } from './HoleDrawing';
import LayUpTarget from './LayUpTarget';
import Zoomable from './Zoomable';

const SHOT_PLAYED_METRES = 40;

/** A lay-up, until the golfer picks a target of their own. That one lasts until they walk on. */
function useTarget(plan, frame, from) {
  const [chosen, setChosen] = useState(null);
  const standing = (choice) =>
    choice && distance(choice.from, from) < SHOT_PLAYED_METRES ? choice.target : layUpFrom(plan, from);
  const choiceAt = (spot) => ({ from, target: frame.pointAt(spot) });
  return {
    target: standing(chosen),
    putAt: (spot) => setChosen(choiceAt(spot)),
    moveBy: (step, zoom) =>
      setChosen((choice) => {
        const { x, y } = frame.place(standing(choice) ?? plan.middle);
        return choiceAt({ x: x + step.x / zoom, y: y + step.y / zoom });
      }),
  };
}

/** A mapped hole, measured from the golfer while they are on it, and otherwise from their tee. */
export default function HoleMap({ number, plan, unit, teeColour, width, height }) {
  const golfer = useGolferOn(plan);
  const frame = useMemo(() => frameHole(plan, { width, height, ...DRAWING_MARGINS }), [plan, width, height]);
  const from = golfer?.point ?? plan.line[0];
  const { target, putAt, moveBy } = useTarget(plan, frame, from);
  const discs = discsOn(plan, unit).map(({ toGreen }) => toGreen);
  return (
    <>
      <Zoomable width={width} height={height} onTap={putAt}>
        {(zoom) => (
          <>
            <View accessible role="img" aria-label={`Map of hole ${number}`}>
              <HoleDrawing plan={plan} frame={frame} golfer={golfer} unit={unit} teeColour={teeColour} />
            </View>
            {target && (
              <LayUpTarget
                from={from}
                target={target}
                to={plan.middle}
                frame={frame}
                unit={unit}
                onDrag={(step) => moveBy(step, zoom)}
              />
            )}
          </>
        )}
      </Zoomable>
      <Text variant="caption" tone="third">
        {target ? 'Drag the ring' : 'Tap the hole'} to plan a shot. Reach–carry is from{' '}
        {golfer ? 'where you stand' : 'the marked tee'}, with an arc every 50 {UNIT_MARKS[unit]}.
        {discs.length > 0 && ` Discs mark ${namesText(discs)} to the green.`}
        {plan.fairways.length === 0 && ' No fairway is mapped.'}
      </Text>
    </>
  );
}
