import MyBookingsLink from '../../components/Booking/MyBookingsLink';
import OfferCard from '../../components/Booking/OfferPanel';
import SearchControls from '../../components/Booking/SearchControls';
import { Empty, PagedList, Stack, TabPage } from '../../components/Common';
import { formatDay } from '../../helpers/Common/calendar.helper';
import useTeeTimeSearch from '../../hooks/Booking/useTeeTimeSearch';
import styles from '../../styles/Booking/teeTimes.styles';

export default function BookScreen({ navigation }) {
  const search = useTeeTimeSearch();
  const { date, players, dayPart } = search;
  const openSlots = (courseId) =>
    navigation.navigate('Slots', { courseId, date, players, ...(dayPart && { dayPart }) });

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
      action={{ label: 'Browse courses', kind: 'secondary', onPress: () => navigation.navigate('Courses') }}
    />
  );

  return (
    <TabPage title="Book" scroll={false}>
      <PagedList
        query={search.courses}
        header={header}
        renderItem={(course) => <OfferCard course={course} onPress={() => openSlots(course.id)} />}
        whenEmpty={nothingFree}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.searchList}
      />
    </TabPage>
  );
}
