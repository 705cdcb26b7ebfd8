import { SPOTS } from '@golf-community/rules/geometry/marks';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import useHoleMarks from '../../../hooks/Courses/useHoleMarks';
import { useDistancesSwitch, useLivePosition } from '../../../hooks/Courses/useLivePosition';
import { Button, Panel, Text, Tiles } from '../../Common';

const ICONS = { tee: 'golf-tee', green: 'flag-variant' };

function howToMark({ isOffered, canMark }) {
  if (canMark) return 'Stand in its middle. The spot is shared, but not your name.';
  return isOffered ? 'Waiting for a precise location…' : 'These work once your phone finds you at the course.';
}

export function MarkButtons({ marks }) {
  return (
    <>
      <Tiles gap="sm">
        {SPOTS.map((spot) => {
          const action = marks.hasMarked(spot)
            ? { label: `Unmark ${spot}`, icon: 'undo-variant', onPress: () => marks.unmark(spot) }
            : { label: `Mark ${spot}`, icon: ICONS[spot], disabled: !marks.canMark, onPress: () => marks.mark(spot) };
          return <Button key={spot} compact kind="secondary" {...action} />;
        })}
      </Tiles>
      <Text variant="caption" tone="third">
        {howToMark(marks)}
      </Text>
    </>
  );
}

function WayToMark({ marks }) {
  const navigation = useNavigation();
  const [, setOn] = useDistancesSwitch();
  const { status } = useLivePosition();
  if (!marks.hasAccount)
    return (
      <Button compact kind="secondary" label="Sign in to mark it" onPress={() => navigation.navigate(ROUTES.SIGN_IN)} />
    );
  if (status === 'off')
    return (
      <Button compact kind="secondary" icon="crosshairs-gps" label="Use my location" onPress={() => setOn(true)} />
    );
  return <MarkButtons marks={marks} />;
}

/** On a hole with no map: what golfers have marked, and how to join in. */
export default function HoleMarks({ course, page }) {
  const marks = useHoleMarks(course, page);
  const soFar = dotted([
    page.greenMarks > 0 && `Green marked by ${counted(page.greenMarks, 'golfer')}`,
    page.teeMarks > 0 && `Tee marked by ${page.teeMarks}`,
  ]);
  return (
    <Panel>
      <Text variant="eyebrow" tone="third">
        Map this hole
      </Text>
      <Text variant="small">{soFar || 'Mark the green as you play, and everyone gets the distance to it.'}</Text>
      <WayToMark marks={marks} />
    </Panel>
  );
}
