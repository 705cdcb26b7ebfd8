import { useNavigation } from '@react-navigation/native';
import OfferPanel from '../../components/Booking/OfferPanel';
import SearchControls from '../../components/Booking/SearchControls';
import { Empty, ListRow, Notice, PagedList, QueryState, RowGroup, Stack, TabPage } from '../../components/Common';
import CoursePanel from '../../components/Courses/Directory/CoursePanel';
import { ROUTES } from '../../constants/routes.constants';
import { whenText } from '../../helpers/Booking/teeTimeText.helper';
import { formatDay } from '../../helpers/Common/calendar.helper';
import { useMyBookings } from '../../hooks/Booking/useMyBookings';
import { useTeeTimeSearch } from '../../hooks/Booking/useTeeTimes';
import { useRefreshOnReturn } from '../../hooks/Common/useRefresh';
import { useCourseSearch } from '../../hooks/Courses/useDirectory';
import styles from '../../styles/Booking/teeTimes.styles';

const MATCHES_SHOWN = 5;

function MyBookingsLink() {
  const navigation = useNavigation();
  const upcoming = useMyBookings('upcoming');
  useRefreshOnReturn(upcoming);
  const next = upcoming.items.find(({ status }) => status === 'confirmed');
  return (
    <RowGroup>
      <ListRow
        icon="ticket-confirmation-outline"
        title="My bookings"
        subtitle={next ? `Next: ${whenText(next)}` : 'Upcoming and past'}
        onPress={() => navigation.navigate(ROUTES.MY_BOOKINGS)}
      />
    </RowGroup>
  );
}

function NothingFree({ date }) {
  const navigation = useNavigation();
  return (
    <Empty
      icon="calendar-search"
      title={`Nothing free on ${formatDay(date)}`}
      message="Try another day, time or place. Courses that book by phone are in the directory."
      action={{ label: 'Browse courses', kind: 'secondary', onPress: () => navigation.navigate(ROUTES.COURSES) }}
    />
  );
}

/** Another day helps only at a course that is booked through the app. */
function NoOffersFor({ words, date }) {
  const matches = useCourseSearch({ q: words });
  const direct = matches.items.filter((course) => !course.bookable);
  if (matches.items.length === 0) {
    const noMatch = <Empty icon="magnify" title="No such course or area" message="Try fewer words." />;
    return <QueryState query={matches}>{() => noMatch}</QueryState>;
  }
  return (
    <Stack>
      {direct.length < matches.items.length && <NothingFree date={date} />}
      {direct.length > 0 && (
        <Notice icon="phone-outline" message="No online tee times here. Open a course for its contact details." />
      )}
      {direct.slice(0, MATCHES_SHOWN).map((course) => (
        <CoursePanel key={course.id} course={course} />
      ))}
    </Stack>
  );
}

export default function BookScreen({ navigation }) {
  const search = useTeeTimeSearch();
  const { date, players, dayPart } = search;
  const openSlots = (courseId) =>
    navigation.navigate(ROUTES.SLOTS, { courseId, date, players, ...(dayPart && { dayPart }) });

  const header = (
    <Stack gap="md">
      <MyBookingsLink />
      <SearchControls search={search} />
    </Stack>
  );

  return (
    <TabPage title="Book" scroll={false}>
      <PagedList
        query={search.courses}
        header={header}
        renderItem={(course) => <OfferPanel course={course} onPress={() => openSlots(course.id)} />}
        whenEmpty={search.words ? <NoOffersFor words={search.words} date={date} /> : <NothingFree date={date} />}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.searchList}
      />
    </TabPage>
  );
}
