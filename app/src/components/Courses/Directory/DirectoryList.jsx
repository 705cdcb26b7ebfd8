import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../../constants/routes.constants';
import { countryName } from '../../../helpers/Common/countries.helper';
import { useOwnCourses } from '../../../hooks/Courses/useOwnCourses';
import styles from '../../../styles/Courses/directory.styles';
import { Button, Empty, ListRow, RowGroup, Sheet, Stack } from '../../Common';
import LocationNotice from '../LocationNotice';
import CoursePanel from './CoursePanel';
import FoundCourses from './FoundCourses';

const ONE_SCREENFUL = 6;

function NothingFound({ directory: { country, setCountry, filters } }) {
  const navigation = useNavigation();
  return (
    <Empty
      icon="magnify"
      title={country ? `No courses found in ${countryName(country)}` : 'No courses found'}
      message="Try the town, or fewer words. If the course is missing, add it and play today."
      action={{ label: 'Add a course', onPress: () => navigation.navigate(ROUTES.ADD_COURSE, { name: filters.q }) }}
    >
      {country && <Button kind="quiet" label="Search all countries" onPress={() => setCountry(null)} />}
    </Empty>
  );
}

function OwnCoursesLink() {
  const courses = useOwnCourses();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  if (courses.length === 0) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="account-edit-outline"
          title="Courses you added"
          value={courses.length}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      <Sheet open={open} title="Courses you added" onClose={close}>
        {courses.map((course) => (
          <CoursePanel key={course.id} course={course} onOpen={close} />
        ))}
      </Sheet>
    </>
  );
}

function MissingCourse({ name }) {
  const navigation = useNavigation();
  return (
    <Button
      kind="quiet"
      icon="plus"
      label="Add a missing course"
      onPress={() => navigation.navigate(ROUTES.ADD_COURSE, { name })}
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
      renderItem={(course) => <CoursePanel course={course} />}
      whenEmpty={<NothingFound directory={directory} />}
      footer={<MissingCourse name={filters.q} />}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}
