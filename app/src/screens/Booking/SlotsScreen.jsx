import { placesLeft } from '@golf-community/rules/booking/booking';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import DaySlots from '../../components/Booking/DaySlots';
import DayStrip from '../../components/Booking/DayStrip';
import StepDots from '../../components/Booking/StepDots';
import { Button, Empty, Page, Text, WaitingPage } from '../../components/Common';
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
  const { players = 1, caddie = false, carts = 0 } = search;
  const [date, setDate] = useState(search.date ?? days[0] ?? today);
  const [chosenId, setChosenId] = useState(null);
  const slots = useDaySlots(courseId, date);
  const chosen = slots.data?.items.find((slot) => slot.id === chosenId && placesLeft(slot) > 0);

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
      <Text variant="small" tone="third">
        Price per player · Local time at the course
      </Text>
      <DaySlots
        query={slots}
        dayPart={search.dayPart}
        chosenId={chosen?.id}
        onChoose={setChosenId}
        whenEmpty={<NothingOn date={date} nextDay={days.find((day) => day > date) ?? days[0]} onShow={setDate} />}
      />
    </Page>
  );
}

export default function SlotsScreen({ route }) {
  const { courseId, ...search } = route.params;
  const heading = { title: 'Tee times', subtitle: useCourse(courseId).data?.name };
  const calendar = useOpenDays(courseId);
  useRefreshOnReturn(calendar);

  if (!calendar.data) return <WaitingPage {...heading} query={calendar} />;
  return <SlotsPage key={courseId} heading={heading} courseId={courseId} calendar={calendar.data} search={search} />;
}
