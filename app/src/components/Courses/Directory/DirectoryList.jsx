import { useNavigation } from '@react-navigation/native';
import styles from '../../../styles/Courses/directory.styles';
import { Button, Stack } from '../../Common';
import LocationNotice from '../LocationNotice';
import CourseCard from './CoursePanel';
import FoundCourses from './FoundCourses';
import NothingFound from './NothingFound';
import OwnCoursesLink from './OwnCoursesLink';

const ONE_SCREENFUL = 6;

function MissingCourse({ name }) {
  const navigation = useNavigation();
  return (
    <Button
      kind="quiet"
      icon="plus"
      label="Add a missing course"
      onPress={() => navigation.navigate('AddCourse', { name })}
    />
  );
}

export default function DirectoryList({ directory }) {
  const { courses, location, filters, order } = directory;
  const header = (
    <Stack gap="sm">
      <LocationNotice status={location.status} outcome="courses are sorted by name" />
      {!filters.q && <OwnCoursesLink />}
    </Stack>
  );
  return (
    <FoundCourses
      // A new search starts again from the top.
      key={[filters.q, filters.country, order].join()}
      query={courses}
      filters={filters}
      header={header}
      initialNumToRender={ONE_SCREENFUL}
      renderItem={(course) => <CourseCard course={course} />}
      whenEmpty={<NothingFound directory={directory} />}
      footer={<MissingCourse name={filters.q} />}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}
