import { teeWithId } from '@golf-community/rules/courses/ownTees';
import { hasStrokeIndexes, layoutsFor, teeAsPlayed } from '@golf-community/rules/courses/tees';
import { GAMES } from '@golf-community/rules/games/games';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { ROUTES } from '../../constants/routes.constants';
import { layoutOptions } from '../../helpers/Courses/courseText.helper';
import { Button, Failure, Notice } from '../Common';
import { CourseField, FormField, PickerField } from '../Common/Form';
import { FamiliarCoursesSheet } from '../Rounds/Setup/CourseChooser';

/** The course and its holes. Choosing a course chooses its first tee. `course` is the query for the chosen one. */
export default function VenueFields({ form, course }) {
  const navigation = useNavigation();
  const [teeSetId, layout, format] = useWatch({ control: form.control, name: ['teeSetId', 'layout', 'format'] });
  const tee = course.data?.teeSets.find(({ id }) => id === teeSetId);
  const firstTeeId = course.data?.teeSets[0]?.id ?? '';
  const nextTeeId = teeWithId(course.data?.teeSets ?? [], teeSetId)?.id ?? firstTeeId;
  const layouts = tee ? layoutsFor(tee.holes.length) : [];
  const fitsLayout = layouts.includes(layout);

  const isLoaded = Boolean(course.data);

  useEffect(() => {
    if (!isLoaded) return;
    if (!tee) form.setValue('teeSetId', nextTeeId);
    if (!fitsLayout) form.setValue('layout', 'all');
  }, [form, isLoaded, tee, nextTeeId, fitsLayout]);

  const lacksScorecard = course.data && !firstTeeId;
  const { name, worksWithoutStrokeIndexes } = GAMES[format];
  const lacksIndexes = tee && !worksWithoutStrokeIndexes && !hasStrokeIndexes(teeAsPlayed(tee));
  return (
    <>
      <FormField form={form} name="courseId" as={CourseField} picker={FamiliarCoursesSheet} label="Course" />
      {!course.data && (course.isError || course.isPaused) ? (
        <Failure error={course.error} onRetry={course.refetch} />
      ) : null}
      {lacksScorecard || lacksIndexes ? (
        <Notice
          tint="warning"
          message={lacksScorecard ? 'This course has no scorecard yet.' : `${name} needs a tee with stroke indexes.`}
        >
          <Button
            compact
            kind="secondary"
            label="Add a tee"
            onPress={() => navigation.navigate(ROUTES.ADD_TEE, { courseId: course.data.id })}
          />
        </Notice>
      ) : null}
      {tee ? (
        <FormField form={form} name="layout" as={PickerField} label="Holes" options={layoutOptions(layouts, tee)} />
      ) : null}
    </>
  );
}
