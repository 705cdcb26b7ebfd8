import { isSameTee } from '@golf-community/rules/courses/ownTees';
import { teeTitle } from '@golf-community/rules/courses/tees';
import { dotted } from '../../../helpers/Common/wording.helper';
import { ratingText } from '../../../helpers/Courses/courseText.helper';
import { useGuide } from '../../../hooks/Courses/useCourse';
import { ListRow, RowGroup, SampleBadge, Skeleton } from '../../Common';
import CourseEmblem from '../../Courses/CourseEmblem';
import NinesChoice from '../../Courses/NinesChoice';
import TeeSwatch from '../../Courses/Scorecard/TeeSwatch';
import OptionPickerRow from '../OptionPickerRow';
import TeeNotice from './TeeNotice';

export const teeOptions = (course) =>
  course.teeSets.map((tee) => ({
    value: tee.id,
    label: teeTitle(tee),
    hint: dotted([ratingText(tee), tee.own && 'Your own']),
  }));

/** Everyone stays on the tee of the same name. */
function changeNines({ course, tee, draft, chooseCourse, chooseTee, changePlayer }, pairing) {
  function twinOf(teeId) {
    const played = course.teeSets.find(({ id }) => id === teeId);
    return played && pairing.teeSets.find((other) => isSameTee(other, played));
  }
  chooseCourse(pairing);
  if (twinOf(tee.id)) chooseTee(twinOf(tee.id).id);
  for (const { id, teeId } of draft.players) if (twinOf(teeId)) changePlayer(id, { teeId: twinOf(teeId).id });
}

export default function CourseAndTee({ setup, onChangeCourse }) {
  const { course, tee } = setup;
  // Fetched now, so that the round has distances if the signal goes before the first tee.
  useGuide(course?.id);
  if (setup.isLoading) return <Skeleton count={1} />;
  if (!course) {
    return (
      <RowGroup>
        <ListRow icon="magnify" tint="accent" title="Where are you playing?" onPress={onChangeCourse} />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow
          leading={course.id && <CourseEmblem course={course} />}
          title={course.name}
          subtitle="Change course"
          trailing={course.sample ? <SampleBadge /> : undefined}
          onPress={onChangeCourse}
        />
        {course.hasScorecard && (
          <OptionPickerRow
            title="Tee"
            subtitle={ratingText(tee)}
            leading={<TeeSwatch name={tee.name} />}
            options={teeOptions(course)}
            value={tee.id}
            onChange={setup.chooseTee}
          />
        )}
      </RowGroup>
      <NinesChoice course={course} onChange={(pairing) => changeNines(setup, pairing)} />
      <TeeNotice setup={setup} />
    </>
  );
}
