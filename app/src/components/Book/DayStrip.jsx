import dayjs from 'dayjs';
import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { addDays, formatDay } from '../../helpers/calendar.helper';
import { haptics } from '../../helpers/touch.helper';
import controls from '../../styles/controls.styles';
import styles from '../../styles/teeTimes.styles';
import { Icon, Stack, Tappable, Text } from '../Common';
import DateField from '../Form/DateField';

const DAYS_SHOWN = 14;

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
  const [startedOn] = useState(value);
  const [wantsPicker, setWantsPicker] = useState(false);
  const days = Array.from({ length: DAYS_SHOWN }, (_, at) => addDays(today, at));

  function choose(day) {
    haptics.choose();
    setWantsPicker(false);
    onChange(day);
  }

  const bringIntoView = ({ nativeEvent: { layout } }) =>
    strip.current?.scrollTo({ x: Math.max(0, layout.x - 3 * layout.width), animated: false });

  return (
    <Stack gap="sm">
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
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
            onLayout={day === startedOn ? bringIntoView : undefined}
          />
        ))}
        <Tappable label="A later date" onPress={() => setWantsPicker(true)} style={styles.day}>
          <Icon name="calendar-blank-outline" />
          <Text variant="tag">Later</Text>
        </Tappable>
      </ScrollView>
      {(wantsPicker || !days.includes(value)) && (
        <DateField label="Date" value={value} min={today} onChange={onChange} />
      )}
    </Stack>
  );
}
