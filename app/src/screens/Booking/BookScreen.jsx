import { useNavigation } from '@react-navigation/native';
import OfferPanel from '../../components/Booking/OfferPanel';
import SearchControls from '../../components/Booking/SearchControls';
import { Empty, ListRow, PagedList, RowGroup, Stack, TabPage } from '../../components/Common';
import { ROUTES } from '../../constants/routes.constants';
import { whenText } from '../../helpers/Booking/teeTimeText.helper';
import { formatDay } from '../../helpers/Common/calendar.helper';
import { useMyBookings } from '../../hooks/Booking/useMyBookings';
import { useTeeTimeSearch } from '../../hooks/Booking/useTeeTimes';
import { useRefreshOnReturn } from '../../hooks/Common/useRefresh';
import styles from '../../styles/Booking/teeTimes.styles';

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
  const nothingFree = (
    <Empty
      icon="calendar-search"
      title={`Nothing free on ${formatDay(date)}`}
      message="Try another day, time or place. Courses that book by phone are in the directory."
      action={{ label: 'Browse courses', kind: 'secondary', onPress: () => navigation.navigate(ROUTES.COURSES) }}
    />
  );

  return (
    <TabPage title="Book" scroll={false}>
      <PagedList
        query={search.courses}
        header={header}
        renderItem={(course) => <OfferPanel course={course} onPress={() => openSlots(course.id)} />}
        whenEmpty={nothingFree}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.searchList}
      />
    </TabPage>
  );
}
