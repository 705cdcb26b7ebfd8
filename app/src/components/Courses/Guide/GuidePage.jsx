import { measuredIn } from '@golf-community/rules/courses/lengths';
import { metresBetween } from '@golf-community/rules/geometry/projection';
import { planHole } from '@golf-community/rules/geometry/yardageBook';
import { useMemo } from 'react';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import { Failure, Panel, Skeleton, Stack, Text } from '../../Common';
import HoleActivity from '../Activity/HoleActivity';
import { AddScorecardRow } from '../Scorecard/NoScorecardYet';
import GreenCloseUp from './GreenCloseUp';
import GreenDistances from './GreenDistances';
import HazardTable from './HazardTable';
import HoleHeading from './HoleHeading';
import HoleMarks from './HoleMarks';
import HolePicture from './HolePicture';
import OwnHoleNotes from './OwnHoleNotes';
import TeeLengths from './TeeLengths';

function AwaitedGuide({ guide }) {
  return guide.isLoading ? <Skeleton count={2} /> : <Failure error={guide.error} onRetry={guide.refetch} />;
}

export default function GuidePage({ course, guide, tee, number }) {
  const [unit] = useLengthUnit();
  const page = guide.pageOf(number);
  const { shapes, guideNotes, teeCentre, greenCentre } = page;
  const betweenMarks = teeCentre && greenCentre && metresBetween(teeCentre, greenCentre);
  const scorecardLength = tee?.holes[number - 1]?.metres;
  const plan = useMemo(() => shapes && planHole(shapes, scorecardLength), [shapes, scorecardLength]);
  const measured = plan?.length ?? betweenMarks;

  return (
    <Stack>
      <HoleHeading
        number={number}
        name={page.name}
        tee={tee}
        unit={unit}
        mappedLength={measured && measuredIn(unit, measured)}
        isMapped={Boolean(plan)}
      />
      <GreenDistances page={page} unit={unit} />
      {!guide.data && <AwaitedGuide guide={guide} />}
      {(guide.data || !guide.isLoading) && (
        <>
          <HolePicture key={number} page={page} plan={plan} measured={measured} tee={tee} unit={unit} />
          {!plan && <HoleMarks course={course} page={page} />}
        </>
      )}
      {!tee && <AddScorecardRow courseId={course.id} />}
      {guideNotes ? (
        <Panel>
          <Text variant="eyebrow" tone="third">
            How to play it
          </Text>
          <Text>{guideNotes}</Text>
        </Panel>
      ) : null}
      {plan && <HazardTable plan={plan} unit={unit} />}
      {plan?.green && <GreenCloseUp plan={plan} unit={unit} />}
      <TeeLengths teeSets={course.teeSets} tee={tee} number={number} unit={unit} />
      {guide.data && <OwnHoleNotes course={course} page={page} />}
      <HoleActivity course={course} number={number} />
    </Stack>
  );
}
