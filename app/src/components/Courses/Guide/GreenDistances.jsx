import { measuredIn } from '@golf-community/rules/courses/lengths';
import { greenDistances } from '@golf-community/rules/geometry/yardageBook';
import { dotted } from '../../../helpers/Common/wording.helper';
import { formatLength } from '../../../helpers/Courses/courseText.helper';
import { useLivePosition } from '../../../hooks/Common/useDeviceLocation';
import usePreference from '../../../hooks/Common/usePreference';
import { useGuide } from '../../../hooks/Courses/useCourse';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import styles from '../../../styles/Courses/guide.styles';
import { Button, IconButton, Panel, Row, Stack, Text } from '../../Common';
import LocationNotice from '../LocationNotice';

const ON_THE_HOLE_METRES = 900;
const WEAK_FIX_METRES = 15;
const PARTS = { front: 'Front', middle: 'Middle', back: 'Back' };

function Readout({ distances, accuracy, onStop }) {
  const [unit] = useLengthUnit();
  const isNear = distances.middle <= ON_THE_HOLE_METRES;
  const note = dotted([
    `To the green, in ${unit}`,
    accuracy != null && `GPS ±${formatLength(Math.max(1, measuredIn(unit, accuracy)), unit)}`,
    accuracy > WEAK_FIX_METRES && 'weak',
  ]);
  return (
    <Panel dark style={styles.readout}>
      {isNear && (
        <Row style={styles.greenFigures}>
          {Object.entries(PARTS).map(([part, label]) => {
            const figure = distances[part] === null ? '—' : measuredIn(unit, distances[part]);
            return (
              <Stack key={part} gap="none" fill accessible role="img" aria-label={`${label} ${figure} ${unit}`}>
                <Text
                  variant={part === 'middle' ? 'display' : 'title'}
                  tone={part === 'middle' ? 'sky' : 'onDark'}
                  centred
                  figures
                  maxFontSizeMultiplier={1.3}
                >
                  {figure}
                </Text>
                <Text variant="eyebrow" tone="onDarkSecond" centred>
                  {label}
                </Text>
              </Stack>
            );
          })}
        </Row>
      )}
      <Row>
        <Text variant="small" tone="onDarkSecond" fill>
          {isNear ? note : 'Distances to the green will show once you are on the hole.'}
        </Text>
        <IconButton
          icon="close"
          tone="onDarkSecond"
          label="Stop measuring"
          onPress={onStop}
          style={styles.stopMeasuring}
        />
      </Row>
    </Panel>
  );
}

/** Front, middle and back from where the golfer stands, once they ask for it. Draws nothing for an unmapped green. */
export default function GreenDistances({ courseId, number }) {
  const green = useGuide(courseId).pageOf(number).shapes?.green;
  const [measuring, setMeasuring] = usePreference('measure-to-green', false);
  const { status, position, accuracy } = useLivePosition(measuring && Boolean(green));
  const stop = () => setMeasuring(false);

  if (!green) return null;
  if (!measuring)
    return (
      <Button
        compact
        kind="secondary"
        icon="crosshairs-gps"
        label="Measure to the green"
        onPress={() => setMeasuring(true)}
      />
    );
  if (!position)
    return <LocationNotice status={status} outcome="there are no distances from where you stand" onDismiss={stop} />;
  return <Readout distances={greenDistances(position, green)} accuracy={accuracy} onStop={stop} />;
}
