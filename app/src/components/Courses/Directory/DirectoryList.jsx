import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../../constants/routes.constants';
import { countryName } from '../../../helpers/Common/countries.helper';
import { useNearbyCourses, useSuggestions } from '../../../hooks/Courses/useDirectory';
import { useOwnCourses } from '../../../hooks/Courses/useOwnCourses';
import styles from '../../../styles/Courses/directory.styles';
import { Button, Empty, ListRow, RowGroup, Sheet, Skeleton, Stack, Text } from '../../Common';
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
      action={{
        label: 'Add a course',
        onPress: () => navigation.navigate(ROUTES.ADD_COURSE, { name: filters.q, country: filters.country }),
      }}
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

function MissingCourse({ filters: { q: name, country } }) {
  const navigation = useNavigation();
  return (
    <Button
      kind="quiet"
      icon="plus"
      label="Add a missing course"
      onPress={() => navigation.navigate(ROUTES.ADD_COURSE, { name, country })}
    />
  );
}

const Heading = ({ title }) => (
  <Text role="heading" aria-level={2} variant="eyebrow" tone="third" style={styles.heading}>
    {title}
  </Text>
);

function Results({ directory, children, ...list }) {
  const { courses, location, filters, order } = directory;
  const header = (
    <Stack gap="sm">
      <LocationNotice status={location.status} outcome="courses are sorted by name" />
      {children}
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
      renderItem={(row) => (row.heading ? <Heading title={row.heading} /> : <CoursePanel course={row} />)}
      whenEmpty={<NothingFound directory={directory} />}
      footer={<MissingCourse filters={filters} />}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      {...list}
    />
  );
}

/** Rows for `[heading, courses]` pairs. A course is listed only under the first that has it. */
const underHeadings = (sections) =>
  sections.reduce((rows, [heading, courses = []]) => {
    const fresh = courses.filter(({ id }) => !rows.some((row) => row.id === id));
    return fresh.length > 0 ? [...rows, { id: heading, heading }, ...fresh] : rows;
  }, []);

function ForYou({ directory }) {
  const { data, isLoading } = useSuggestions();
  const nearby = useNearbyCourses();
  const { mine, friends, around, aroundCourse, country } = data ?? {};
  const area = aroundCourse ? `Near ${aroundCourse}` : country && countryName(country);
  const sections = [
    ['Your courses', mine],
    ['Friends have played', friends],
    nearby.courses.length > 0 ? ['Near you', nearby.courses] : [area, around],
  ];
  // The whole directory waits for the sections, so that no course moves from under a thumb.
  const list = isLoading
    ? { arrange: () => [], whenEmpty: <Skeleton />, footer: null }
    : { arrange: (courses) => underHeadings([...sections, ['More courses', courses]]) };

  return (
    <Results directory={directory} {...list}>
      {!nearby.isWanted && (
        <Button
          compact
          kind="secondary"
          icon="near-me"
          label="Show courses near me"
          onPress={() => nearby.setWanted(true)}
        />
      )}
      <LocationNotice
        status={nearby.status}
        outcome="search by name instead"
        onDismiss={() => nearby.setWanted(false)}
      />
    </Results>
  );
}

export default function DirectoryList({ directory }) {
  const { filters, order } = directory;
  const List = order === 'suggested' && !filters.q && !filters.country ? ForYou : Results;
  return <List directory={directory} />;
}
