import { useNavigation } from '@react-navigation/native';
import styles from '../../styles/directory.styles';
import { Button, PagedList, Stack } from '../Common';
import CourseCard from './CourseCard';
import LocationNotice from './LocationNotice';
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
  const isWholeList = courses.items.length > 0 && !courses.hasNextPage;
  const header = (
    <Stack gap="sm">
      <LocationNotice status={location.status} outcome="courses are sorted by name" />
      {!filters.q && <OwnCoursesLink />}
    </Stack>
  );
  return (
    <PagedList
      // A new search starts again from the top.
      key={[filters.q, filters.country, order].join()}
      query={courses}
      header={header}
      initialNumToRender={ONE_SCREENFUL}
      renderItem={(course) => <CourseCard course={course} />}
      whenEmpty={<NothingFound directory={directory} />}
      {...(isWholeList && { ListFooterComponent: <MissingCourse name={filters.q} /> })}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}
