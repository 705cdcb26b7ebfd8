import { isSameSpot } from '@golf-community/rules/geometry/marks';
import { distancesFrom } from '@golf-community/rules/geometry/yardageBook';
import { guideNumberOf } from '../../../helpers/Scoring/cardText.helper';
import { useCourse, useGuide } from '../../../hooks/Courses/useCourse';
import useHoleMarks from '../../../hooks/Courses/useHoleMarks';
import { useDistancesSwitch, useLivePosition } from '../../../hooks/Courses/useLivePosition';
import useHole from '../../../hooks/Scoring/useHole';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { Icon, Stack, Tappable, Text } from '../../Common';
import GreenFigures from '../../Courses/Guide/GreenFigures';
import { MarkButtons } from '../../Courses/Guide/HoleMarks';

// The phone comes out of a pocket on every hole, and a guide is large.
const ONCE_A_VISIT = { refetchOnWindowFocus: false, refetchOnReconnect: false };
const ON_THE_GREEN_METRES = 12;
const MOST_HOLES = 18;
const SMALL_TEXT = { centred: true, maxFontSizeMultiplier: 1.2 };

/** The guide's `page` for the hole in view, the golfer's `distances` on it if they have any, and its `marks`. */
export function useGround() {
  const { card, place } = useHole();
  const guide = useGuide(card.courseId, ONCE_A_VISIT);
  const course = useCourse(card.courseId, ONCE_A_VISIT).data ?? { id: card.courseId, name: card.courseName };
  const page = guide.pageOf(guideNumberOf(card, place.number));
  const { status, fix } = useLivePosition();
  const marks = useHoleMarks(course, page);
  const greens = Array.from({ length: MOST_HOLES }, (_, at) => guide.pageOf(at + 1).greenCentre).filter(Boolean);
  return {
    page,
    marks,
    distances: distancesFrom(fix, page),
    isByKnownGreen: Boolean(fix) && greens.some((green) => isSameSpot(fix, green)),
    isOff: Boolean(card.courseId) && status === 'off',
    // With no signal the guide may never come, and the hole can be marked all the same.
    isMarkable: Boolean(card.courseId) && marks.isOffered && !guide.isLoading,
  };
}

/** The right of the banner: distances, or else the one tap that leads to them. */
export function HoleDistances({ ground: { page, marks, distances, isByKnownGreen, isOff, isMarkable }, unit }) {
  const [, setOn] = useDistancesSwitch();
  // Saving a hole turns to the next while the golfer still stands on the last green.
  const mayBeOnGreen = page.greenCentre ? distances?.middle < ON_THE_GREEN_METRES : !isByKnownGreen;

  if (isMarkable && marks.canMark && mayBeOnGreen && !marks.hasMarked('green')) {
    return (
      <Tappable onPress={() => marks.mark('green')} style={[styles.bannerAction, styles.markGreen]}>
        <Text variant="label" tone="onDark" {...SMALL_TEXT}>
          On the green?
        </Text>
        <Text variant="caption" tone="onDarkSecond" {...SMALL_TEXT}>
          Mark hole {page.number} for all
        </Text>
      </Tappable>
    );
  }
  if (distances) return <GreenFigures distances={distances} markedBy={page.greenMarks} unit={unit} />;
  if (!isOff) return null;
  return (
    <Tappable label="Show distances" onPress={() => setOn(true)} style={styles.bannerAction}>
      <Icon name="crosshairs-gps" tone="onDark" />
      <Text variant="caption" tone="onDarkSecond" {...SMALL_TEXT}>
        Distances
      </Text>
    </Tappable>
  );
}

/** Sits below the players, so that it never moves a score's key. */
export function HoleMarking() {
  const { marks, isMarkable } = useGround();
  if (!isMarkable) return null;
  return (
    <Stack gap="sm" style={styles.aside}>
      <MarkButtons marks={marks} />
    </Stack>
  );
}
