import { useState } from 'react';
import { DAY_PARTS, TEE_TIME_KEYS } from '../../constants/teeTimes.constants';
import { addDays, dayKey } from '../../helpers/Common/calendar.helper';
import { searchTeeTimes } from '../../services/Booking/teeTimes.api';
import useDebounced from '../Common/useDebounced';
import useDeviceLocation from '../Common/useDeviceLocation';
import usePagedQuery from '../Common/usePagedQuery';
import usePreference from '../Common/usePreference';

/** The Book tab's search. The party's size and "Near me" are remembered, and the date starts at tomorrow. */
export default function useTeeTimeSearch() {
  const [text, setText] = useState('');
  const [chosenDate, setDate] = useState(null);
  const [dayPart, setDayPart] = useState(null);
  const [players, setPlayers] = usePreference('booking-players', 1);
  const [nearMe, setNearMe] = usePreference('booking-near-me', false);
  const location = useDeviceLocation(nearMe);

  const date = chosenDate ?? addDays(dayKey(), 1);
  const { from, before } = DAY_PARTS.find(({ value }) => value === dayPart) ?? {};
  const search = { q: useDebounced(text.trim()) || undefined, date, players, from, before, ...location.position };
  const courses = usePagedQuery({
    queryKey: TEE_TIME_KEYS.search(search),
    fetchPage: (cursor) => searchTeeTimes(search, cursor),
    meta: { persist: false },
  });

  return {
    text,
    setText,
    date,
    setDate,
    dayPart,
    setDayPart,
    players,
    setPlayers,
    nearMe,
    setNearMe,
    location,
    courses,
  };
}
