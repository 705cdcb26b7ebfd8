import { formatHandicap, formatStrokes } from '@golf-community/rules/common/format';
import { strokesFromTee, teesFor } from '@golf-community/rules/courses/scorecard';
import { isRated } from '@golf-community/rules/courses/tees';
import { GENDERS } from '../../../constants/courses.constants';
import { playingIndexOf } from '../../../helpers/Handicap/playingIndex.helper';
import useSession from '../../../hooks/Account/useSession';
import { useChosenTee } from '../../../hooks/Courses/useCourse';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import { Row, Segments, Stack, StatTiles, Text } from '../../Common';
import UnitSwitch from '../UnitSwitch';
import ScorecardTable from './ScorecardTable';
import TeeActions from './TeeActions';
import TeeChoice from './TeeChoice';

function strokesNote(user, { handicap, byHole }) {
  if (!user) return 'Sign in to see your course handicap, and the holes where you get strokes.';
  if (handicap === null) return 'Submit 3 rounds to see your course handicap, and the holes where you get strokes.';
  const from = `Worked out from your index of ${formatHandicap(playingIndexOf(user))}.`;
  if (!byHole) return `${from} Add the stroke indexes to see where your strokes fall.`;
  return `${from} ${handicap < 0 ? 'A hollow dot is a stroke that you give back.' : 'Each dot is a stroke that you get.'}`;
}

export default function CourseScorecard({ course, teeSetId }) {
  const { user } = useSession();
  const [unit] = useLengthUnit();
  const [tee, chooseTee] = useChosenTee(course, teeSetId);
  const tees = teesFor(course.teeSets, tee.gender);
  const strokes = strokesFromTee(playingIndexOf(user), tee);
  const ratedFor = (gender) => course.teeSets.filter((each) => each.gender === gender);
  const offersBoth = GENDERS.every(({ value }) => ratedFor(value).length > 0);

  function chooseGender(gender) {
    const offered = ratedFor(gender);
    chooseTee((offered.find(({ name }) => name === tee.name) ?? offered[0]).id);
  }

  const figures = [
    isRated(tee) && { label: 'Rating', value: tee.courseRating.toFixed(1) },
    isRated(tee) && { label: 'Slope', value: tee.slope },
    strokes.handicap !== null && { label: 'Course handicap', value: formatStrokes(strokes.handicap) },
  ].filter(Boolean);

  return (
    <>
      <Stack gap="xs">
        <Row>
          {offersBoth && (
            <Stack fill>
              <Segments label="Card for" options={GENDERS} value={tee.gender} onChange={chooseGender} />
            </Stack>
          )}
          <Stack fill>
            <UnitSwitch />
          </Stack>
        </Row>
        <TeeChoice
          tees={offersBoth ? tees : course.teeSets}
          tee={tee}
          onChange={chooseTee}
          titleOf={offersBoth && tee.gender ? ({ name }) => name : undefined}
        />
      </Stack>
      {figures.length > 0 && <StatTiles stats={figures} />}
      <TeeActions course={course} tee={tee} onSaved={chooseTee}>
        <ScorecardTable tee={tee} tees={tees} unit={unit} strokes={strokes.byHole} />
        <Text variant="small" tone="third">
          {strokesNote(user, strokes)}
        </Text>
      </TeeActions>
    </>
  );
}
