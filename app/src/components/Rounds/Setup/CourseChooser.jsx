import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { ROUTES } from '../../../constants/routes.constants';
import { formatJourney } from '../../../helpers/Courses/courseText.helper';
import useSession from '../../../hooks/Account/useSession';
import { useCourse } from '../../../hooks/Courses/useCourse';
import { useNearbyCourses, useSuggestions } from '../../../hooks/Courses/useDirectory';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import { useOwnCourses } from '../../../hooks/Courses/useOwnCourses';
import { useRoundHistory } from '../../../hooks/Rounds/useRounds';
import styles from '../../../styles/Rounds/newRound.styles';
import ListHeading from '../../Circle/Friends/ListHeading';
import { Button, ListRow, SampleBadge, SwitchRow } from '../../Common';
import { CoursePickerSheet } from '../../Common/Form';
import LocationNotice from '../../Courses/LocationNotice';

function Suggestions({ onPick }) {
  const [unit] = useLengthUnit();
  const home = useCourse(useSession().user.homeCourseId).data;
  const nearby = useNearbyCourses();
  const as = (icon, reason) => (course) => ({ course, icon, reason });

  const own = useOwnCourses();
  // A round keeps the name that its course had on the day.
  const current = [...own, ...(useSuggestions().data?.mine ?? [])];
  const asNamedNow = (course) => current.find(({ id }) => id === course.id) ?? course;

  const familiar = [
    ...useRoundHistory().courses.map(asNamedNow).map(as('history', 'Played recently')),
    ...own.map(as('pencil-outline', 'Added by you')),
  ];
  const suggestions = [...(home ? [as('home-outline', 'Home course')(home)] : []), ...familiar].filter(
    ({ course }, at, all) => all.findIndex((other) => other.course.id === course.id) === at,
  );
  const row = ({ course, icon, reason }) => (
    <ListRow
      key={course.id}
      icon={icon}
      tint="accent"
      title={course.name}
      subtitle={reason}
      trailing={course.sample ? <SampleBadge /> : null}
      onPress={() => onPick(course)}
    />
  );

  return (
    <>
      {suggestions.map(row)}
      <View style={styles.listNotice}>
        <SwitchRow label="Courses near me" value={nearby.isWanted} onChange={nearby.setWanted} />
        <LocationNotice status={nearby.status} outcome="search by name instead" />
      </View>
      {nearby.courses.map((course) => row({ course, icon: 'near-me', reason: formatJourney(course.distanceKm, unit) }))}
      <ListHeading title="All courses" />
    </>
  );
}

/** The course picker, headed by the golfer's home, recent, own and nearby courses. */
export function FamiliarCoursesSheet(sheet) {
  function pickSuggested(course) {
    sheet.onClose();
    sheet.onPick(course);
  }
  return <CoursePickerSheet header={<Suggestions onPick={pickSuggested} />} {...sheet} />;
}

export default function CourseChooser({ onPick, onClose }) {
  const navigation = useNavigation();
  const returnTo = useRoute().name;

  function addCourse() {
    onClose();
    navigation.navigate(ROUTES.ADD_COURSE, { returnTo });
  }

  return (
    <FamiliarCoursesSheet
      footer={<Button kind="secondary" icon="plus" label="Add a course" onPress={addCourse} />}
      onPick={onPick}
      onClose={onClose}
    />
  );
}
