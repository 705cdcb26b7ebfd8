import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { dayKey, formatClock, formatDay } from '../../../helpers/Common/calendar.helper';
import { colors } from '../../../theme';
import { Button, Sheet } from '../index';
import ChoiceField from './ChoiceField';

const MODES = {
  date: { icon: 'calendar-blank-outline', read: (day) => dayjs(day), write: dayKey, show: formatDay },
  time: { icon: 'clock-outline', read: (time) => dayjs(`${dayKey()}T${time}`), write: formatClock, show: String },
};

/** The phone's own picker: a dialog on Android, and a sheet on iOS. */
export default function MomentField({ mode, value, onChange, min, max, ...field }) {
  const { icon, read, write, show } = MODES[mode];
  const toDate = (text) => (text ? read(text).toDate() : undefined);
  const picker = {
    mode,
    value: toDate(value) ?? new Date(),
    minimumDate: toDate(min),
    maximumDate: toDate(max),
    onValueChange: (_event, date) => onChange(write(date)),
  };
  const shown = value ? show(value) : undefined;

  if (Platform.OS === 'android') {
    return <ChoiceField shown={shown} icon={icon} onPress={() => DateTimePickerAndroid.open(picker)} {...field} />;
  }

  function accept(close) {
    onChange(write(picker.value));
    close();
  }

  return (
    <ChoiceField shown={shown} icon={icon} {...field}>
      {(close) => (
        <Sheet title={field.label} onClose={close} footer={<Button label="Done" onPress={() => accept(close)} />}>
          <DateTimePicker
            {...picker}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant="light"
            accentColor={colors.accent}
          />
        </Sheet>
      )}
    </ChoiceField>
  );
}
