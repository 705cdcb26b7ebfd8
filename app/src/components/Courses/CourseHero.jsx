import { totalOf } from '@golf-community/rules/courses/scorecard';
import { memo } from 'react';
import { View } from 'react-native';
import { grouped } from '../../helpers/Common/wording.helper';
import { placeOf } from '../../helpers/Courses/courseText.helper';
import useLengthUnit from '../../hooks/Courses/useLengthUnit';
import styles from '../../styles/Courses/coursePage.styles';
import { Badge, Panel, Row, SampleBadge, Stack, Text } from '../Common';
import AverageRating from './Reviews/AverageRating';

const TALLEST_BAR = 56;

/** A bar a hole, as tall as the hole is long, or by par where the card has no lengths. */
function HoleLengthBars({ holes }) {
  const measured = totalOf(holes, 'yards') !== null;
  const sizes = holes.map((hole) => (measured ? hole.yards : hole.par - 2));
  const barOf = (size) => ({ height: (TALLEST_BAR * size) / Math.max(...sizes) });
  return (
    <Row aria-hidden gap="xs" style={styles.profile}>
      {holes.map(({ number, par }, at) => (
        <Stack key={number} gap="xs" fill style={number === 10 && styles.profileTurn}>
          <View style={[styles.profileHole, barOf(sizes[at])]} />
          <Text variant="caption" tone="onDarkSecond" centred allowFontScaling={false}>
            {par}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

export default memo(function CourseHero({ course }) {
  const [unit] = useLengthUnit();
  const [longest] = [...course.teeSets].sort((a, b) => totalOf(b.holes, unit) - totalOf(a.holes, unit));
  const facts = [
    ['Holes', course.holes ?? longest?.holes.length],
    ['Par', course.par ?? longest?.par],
    [unit, longest && totalOf(longest.holes, unit)],
  ].filter(([, figure]) => figure);

  return (
    <Panel dark style={styles.hero}>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title" tone="onDark">
          {course.club ? course.name.replace(' – ', ' –\n') : course.name}
        </Text>
        <Row wrap>
          <Text tone="onDarkSecond">{placeOf(course)}</Text>
          <AverageRating dark course={course} />
          {course.sample && <SampleBadge />}
          {course.own && <Badge label="Added by you" tint="accent" />}
          {course.unconfirmed && !course.own && <Badge label="From a golfer" tint="accent" />}
        </Row>
      </Stack>
      {longest && <HoleLengthBars holes={longest.holes} />}
      {facts.length > 0 && (
        <Row wrap gap="xxl" style={styles.heroFacts}>
          {facts.map(([label, figure]) => (
            <View key={label} accessible>
              <Text variant="heading" tone="onDark">
                {grouped(figure)}
              </Text>
              <Text variant="eyebrow" tone="onDarkSecond">
                {label}
              </Text>
            </View>
          ))}
        </Row>
      )}
    </Panel>
  );
});
