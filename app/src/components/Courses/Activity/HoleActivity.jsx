import { formatToPar } from '@golf-community/rules/common/format';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { useActivity } from '../../../hooks/Courses/useActivity';
import styles, { scoreColors } from '../../../styles/Courses/activity.styles';
import { Badge, Panel, Row, Stack, Text } from '../../Common';
import HoleTips from './HoleTips';

function rankText({ rank }, holes) {
  if (rank === 1) return 'Hardest hole';
  return rank === holes.at(-1).rank ? 'Easiest hole' : `No. ${rank} for difficulty`;
}

function HoleFigures({ hole, holes }) {
  const { average, toPar, played, scores } = hole;
  const shares = [
    { label: 'Birdie', count: scores.eagle + scores.birdie, backgroundColor: scoreColors.birdie },
    { label: 'Par', count: scores.par, backgroundColor: scoreColors.par },
    { label: 'Bogey', count: scores.bogey, backgroundColor: scoreColors.bogey },
    { label: 'Double+', count: scores.double, backgroundColor: scoreColors.double },
  ];
  return (
    <Panel>
      <Row wrap spread>
        <Text variant="eyebrow" tone="third">
          How it plays
        </Text>
        {holes.at(-1).rank > 1 && <Badge label={rankText(hole, holes)} tint="neutral" />}
      </Row>
      <Row gap="md" accessible>
        <Text variant="title">{average.toFixed(2)}</Text>
        <Stack gap="none" fill>
          <Text variant="label">{formatToPar(toPar, 2)} to par</Text>
          <Text variant="caption" tone="third">
            Everyone’s average, from {played} scores
          </Text>
        </Stack>
      </Row>
      <Row aria-hidden style={styles.spread}>
        {shares.map(
          ({ label, count, backgroundColor }) =>
            count > 0 && <View key={label} style={{ flex: count, height: '100%', backgroundColor }} />,
        )}
      </Row>
      <Row wrap spread>
        {shares.map(({ label, count, backgroundColor }) => (
          <Stack key={label} gap="none" accessible>
            <Text variant="strong" figures>
              {Math.round((100 * count) / played)}%
            </Text>
            <Row gap="xs">
              <View style={[styles.key, { backgroundColor }]} />
              <Text variant="caption" tone="third">
                {label}
              </Text>
            </Row>
          </Stack>
        ))}
      </Row>
    </Panel>
  );
}

function Sections({ course, number }) {
  const activity = useActivity(course.id);
  const holes = activity.data?.holes ?? [];
  const hole = holes.find((each) => each.number === number);
  return (
    <>
      {hole && <HoleFigures hole={hole} holes={holes} />}
      {course.listed && <HoleTips key={number} courseId={course.id} number={number} activity={activity} />}
    </>
  );
}

/** How a hole plays for everyone, and their tips. Both lie below the picture, so the guide opens before they are drawn. */
export default function HoleActivity(props) {
  return useDeferredValue(true, false) && <Sections {...props} />;
}
