import { MAX_PARTY, placesLeft } from '@golf-community/rules/booking/booking';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import DaySlots from '../../components/Booking/DaySlots';
import DayStrip from '../../components/Booking/DayStrip';
import { PartyChip } from '../../components/Booking/SearchControls';
import StepDots from '../../components/Booking/StepDots';
import { Button, Empty, Page, Row, Text, WaitingPage } from '../../components/Common';
import { ROUTES } from '../../constants/routes.constants';
import { whenText } from '../../helpers/Booking/teeTimeText.helper';
import { formatDay } from '../../helpers/Common/calendar.helper';
import { useDaySlots, useOpenDays } from '../../hooks/Booking/useTeeTimes';
import { useRefreshOnReturn } from '../../hooks/Common/useRefresh';
import { useCourse } from '../../hooks/Courses/useCourse';

function NothingOn({ date, nextDay, onShow }) {
  return (
    <Empty
      icon="calendar-remove-outline"
      title={`No tee times on ${formatDay(date)}`}
      message={nextDay ? 'There is room on another day.' : 'The course has nothing free here. Try contacting it.'}
      action={nextDay && { label: `Show ${formatDay(nextDay)}`, kind: 'secondary', onPress: () => onShow(nextDay) }}
    />
  );
}

function SlotsPage({ heading, courseId, calendar: { today, days }, search }) {
  const navigation = useNavigation();
  const { caddie = false, carts = 0 } = search;
  const players = Math.min(MAX_PARTY, Math.max(1, Math.round(search.players) || 1));
  const [date, setDate] = useState(search.date ?? days[0] ?? today);
  const [chosenId, setChosenId] = useState(null);
  const slots = useDaySlots(courseId, date);
  const chosen = slots.data?.items.find((slot) => slot.id === chosenId && placesLeft(slot) >= players);

  const pinned = (
    <>
      <StepDots step="time" />
      <DayStrip today={today} openDays={days} value={date} onChange={setDate} />
    </>
  );
  const footer = (
    <Button
      label={chosen ? `Continue with ${whenText(chosen)}` : 'Choose a time'}
      disabled={!chosen}
      onPress={() => navigation.navigate(ROUTES.CONFIRM_SLOT, { slotId: chosen.id, players, caddie, carts })}
    />
  );

  return (
    <Page {...heading} pinned={pinned} footer={footer} refresh={slots}>
      <Row wrap spread>
        <PartyChip value={players} onChange={(size) => navigation.setParams({ players: size })} />
        <Text variant="small" tone="third">
          Price per player · Local time at the course
        </Text>
      </Row>
      <DaySlots
        query={slots}
        dayPart={search.dayPart}
        players={players}
        chosenId={chosen?.id}
        onChoose={setChosenId}
        whenEmpty={<NothingOn date={date} nextDay={days.find((day) => day > date) ?? days[0]} onShow={setDate} />}
      />
    </Page>
  );
}

export default function SlotsScreen({ navigation, route }) {
  const { courseId, ...search } = route.params;
  const course = useCourse(courseId).data;
  const heading = { title: 'Tee times', subtitle: course?.name };
  const calendar = useOpenDays(courseId);
  useRefreshOnReturn(calendar);

  if (!calendar.data) return <WaitingPage {...heading} query={calendar} />;
  if (course?.bookable === false && calendar.data.days.length === 0) {
    const action = { label: 'Contact details', onPress: () => navigation.popTo(ROUTES.COURSE, { courseId }) };
    return (
      <Page {...heading}>
        <Empty
          icon="phone-outline"
          title="No online tee times"
          message="This course is not booked through the app."
          action={action}
        />
      </Page>
    );
  }
  return <SlotsPage key={courseId} heading={heading} courseId={courseId} calendar={calendar.data} search={search} />;
}
