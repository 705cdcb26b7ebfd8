import dayjs from 'dayjs';
import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { addDays, formatDay } from '../../helpers/Common/calendar.helper';
import { haptics } from '../../helpers/Device/touch.helper';
import styles from '../../styles/Booking/teeTimes.styles';
import controls from '../../styles/Common/controls.styles';
import { Icon, Stack, Tappable, Text } from '../Common';
import DateField from '../Common/Form/DateField';

const DAYS_SHOWN = 14;
const DAYS_BEFORE_CHOSEN = 2;

function DayCell({ day, isToday, isChosen, isEmpty, ...props }) {
  const date = dayjs(day);
  const quiet = isChosen ? 'onDarkSecond' : 'third';
  return (
    <Tappable
      role="radio"
      label={`${formatDay(day)}${isEmpty ? ', nothing free' : ''}`}
      aria-checked={isChosen}
      style={[styles.day, isEmpty && styles.emptyDay, isChosen && styles.chosen]}
      {...props}
    >
      <Text variant="tag" tone={quiet}>
        {isToday ? 'Today' : date.format('ddd')}
      </Text>
      <Text variant="subheading" tone={isChosen ? 'onDark' : 'ink'} figures style={isEmpty && styles.struck}>
        {date.date()}
      </Text>
      <Text variant="caption" tone={quiet}>
        {date.format('MMM')}
      </Text>
    </Tappable>
  );
}

/** A fortnight from `today`, then a picker for any later date. Days that `openDays` leaves out are struck through. */
export default function DayStrip({ today, value, onChange, openDays }) {
  const strip = useRef(null);
  const [cellWidth, setCellWidth] = useState(0);
  const [wantsPicker, setWantsPicker] = useState(false);
  const days = Array.from({ length: DAYS_SHOWN }, (_, at) => addDays(today, at));
  const position = days.indexOf(value);

  useEffect(() => {
    if (position >= 0) strip.current.scrollTo({ x: Math.max(0, position - DAYS_BEFORE_CHOSEN) * cellWidth });
  }, [position, cellWidth]);

  function choose(day) {
    haptics.choose();
    setWantsPicker(false);
    onChange(day);
  }

  return (
    <Stack gap="sm">
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(width) => setCellWidth(width / (DAYS_SHOWN + 1))}
        style={controls.chipStrip}
        contentContainerStyle={styles.days}
      >
        {days.map((day) => (
          <DayCell
            key={day}
            day={day}
            isToday={day === today}
            isChosen={day === value}
            isEmpty={openDays?.includes(day) === false}
            onPress={() => choose(day)}
          />
        ))}
        <Tappable label="A later date" onPress={() => setWantsPicker(true)} style={styles.day}>
          <Icon name="calendar-blank-outline" />
          <Text variant="tag">Later</Text>
        </Tappable>
      </ScrollView>
      {(wantsPicker || position < 0) && <DateField label="Date" value={value} min={today} onChange={onChange} />}
    </Stack>
  );
}
