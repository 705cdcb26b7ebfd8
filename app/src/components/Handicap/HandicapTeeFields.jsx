import { isRated, teeTitle } from '@golf-community/rules/courses/tees';
import { useState } from 'react';
import { dotted } from '../../helpers/Common/wording.helper';
import { ratingText } from '../../helpers/Courses/courseText.helper';
import { useOwnScorecards } from '../../hooks/Courses/useOwnCourses';
import { Button, Notice, QueryState } from '../Common';
import { ChoiceField } from '../Common/Form';
import NoScorecardYet from '../Courses/Scorecard/NoScorecardYet';
import RatingSheet from '../Courses/Scorecard/RatingSheet';
import ScorecardSheet from '../Courses/Scorecard/ScorecardSheet';
import TeeChoice from '../Courses/Scorecard/TeeChoice';
import CourseChooser from '../Rounds/Setup/CourseChooser';

/** Chooses `useHandicapTee`'s course and tee, and asks for whatever that tee lacks. */
export default function HandicapTeeFields({ choice }) {
  const { courseId, query, course, tee, layout, played } = choice;
  const facts =
    played &&
    dotted([teeTitle(tee), ratingText(played), `par ${played.par}`, layout === 'twice' && 'nine holes twice']);
  return (
    <>
      <ChoiceField label="Course" shown={course?.name} placeholder="Choose a course" icon="magnify" hint={facts}>
        {(close) => <CourseChooser onPick={({ id }) => choice.chooseCourse(id)} onClose={close} />}
      </ChoiceField>
      {courseId ? (
        <QueryState query={query}>
          {() => (tee ? <Tees {...choice} /> : <NoScorecardYet courseId={courseId} />)}
        </QueryState>
      ) : null}
    </>
  );
}

function Tees({ course, tee, chooseTee, played }) {
  const { saveTee } = useOwnScorecards();
  const [isMending, setMending] = useState(false);
  const [lacking, MendSheet] = isRated(tee) ? ['stroke indexes', ScorecardSheet] : ['rating and slope', RatingSheet];
  const save = async (mended) => chooseTee((await saveTee(course, mended)).id);

  return (
    <>
      <TeeChoice tees={course.teeSets} tee={tee} onChange={chooseTee} />
      {!played && (
        <Notice tint="warning" message={`A handicap needs this tee’s ${lacking}, from the paper card.`}>
          <Button compact label={`Add ${lacking}`} onPress={() => setMending(true)} />
        </Notice>
      )}
      {isMending && <MendSheet course={course} tee={tee} onSave={save} onClose={() => setMending(false)} />}
    </>
  );
}
