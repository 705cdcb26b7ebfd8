import { measuredIn } from '@golf-community/rules/courses/lengths';
import { isSharp } from '@golf-community/rules/geometry/marks';
import { distancesFrom } from '@golf-community/rules/geometry/yardageBook';
import { formatLength } from '../../../helpers/Courses/courseText.helper';
import { useDistancesSwitch, useLivePosition } from '../../../hooks/Courses/useLivePosition';
import styles from '../../../styles/Courses/guide.styles';
import { Button, IconButton, Panel, Row, Text } from '../../Common';
import GreenFigures from './GreenFigures';

function whyNone({ status, fix }) {
  if (status === 'unavailable') return 'Your location could not be found.';
  if (!fix) return 'Finding where you are…';
  return isSharp(fix) ? 'Distances show once you are on the hole.' : 'Waiting for a precise location…';
}

/** Front, middle and back from where the golfer stands. Draws nothing for a green that is neither mapped nor marked. */
export default function GreenDistances({ page, unit }) {
  const [, setOn] = useDistancesSwitch();
  const { status, fix } = useLivePosition();
  if (!page.shapes && !page.greenCentre) return null;
  if (status === 'off')
    return (
      <Button compact kind="secondary" icon="crosshairs-gps" label="Measure to the green" onPress={() => setOn(true)} />
    );

  const distances = distancesFrom(fix, page);
  const accuracy = distances && formatLength(Math.max(1, measuredIn(unit, fix.accuracy)), unit);
  return (
    <Panel dark style={styles.readout}>
      {distances && <GreenFigures large distances={distances} markedBy={page.greenMarks} unit={unit} />}
      <Row>
        <Text variant="small" tone="onDarkSecond" fill>
          {distances ? `To the green, in ${unit} · GPS ±${accuracy}` : whyNone({ status, fix })}
        </Text>
        <IconButton
          icon="close"
          tone="onDarkSecond"
          label="Stop measuring"
          onPress={() => setOn(false)}
          style={styles.stopMeasuring}
        />
      </Row>
    </Panel>
  );
}
