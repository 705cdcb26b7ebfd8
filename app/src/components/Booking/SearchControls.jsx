import { MAX_PARTY } from '@golf-community/rules/booking/booking';
import { useState } from 'react';
import { DAY_PARTS } from '../../constants/teeTimes.constants';
import { dayKey } from '../../helpers/Common/calendar.helper';
import { counted } from '../../helpers/Common/wording.helper';
import { Chip, ChipRow, PickerSheet, SearchBox, Stack } from '../Common';
import LocationNotice from '../Courses/LocationNotice';
import DayStrip from './DayStrip';

const PARTIES = Array.from({ length: MAX_PARTY }, (_, at) => ({ value: at + 1, label: counted(at + 1, 'player') }));
const TIMES = [{ value: null, label: 'Any time' }, ...DAY_PARTS];

/** Shows the chosen one of `options`, and opens a sheet of them. */
function PickerChip({ title, options, value, onChange }) {
  const [open, setOpen] = useState(false);
  const { label } = options.find((option) => option.value === value);
  return (
    <>
      <Chip opens label={label} onPress={() => setOpen(true)} />
      <PickerSheet {...{ open, title, options, value, onChange }} onClose={() => setOpen(false)} />
    </>
  );
}

export const PartyChip = (choice) => <PickerChip title="Players" options={PARTIES} {...choice} />;

export default function SearchControls({ search }) {
  const { nearMe, setNearMe } = search;
  return (
    <Stack gap="md">
      <SearchBox label="Course or area" value={search.text} onChange={search.setText} />
      <Stack gap="xs">
        <DayStrip today={dayKey()} value={search.date} onChange={search.setDate} />
        <ChipRow scroll>
          <PartyChip value={search.players} onChange={search.setPlayers} />
          <PickerChip title="Time of day" options={TIMES} value={search.dayPart} onChange={search.setDayPart} />
          <Chip icon="crosshairs-gps" label="Near me" selected={nearMe} onPress={() => setNearMe(!nearMe)} />
        </ChipRow>
        <LocationNotice
          status={search.location.status}
          outcome="courses are sorted by name"
          onDismiss={() => setNearMe(false)}
        />
      </Stack>
    </Stack>
  );
}
