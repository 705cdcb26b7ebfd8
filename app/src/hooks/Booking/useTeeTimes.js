import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { DAY_PARTS } from '../../constants/teeTimes.constants';
import { addDays, dayKey } from '../../helpers/Common/calendar.helper';
import { fetchDaySlots, fetchOpenDays, fetchSlot, searchTeeTimes } from '../../services/Booking/teeTimes.api';
import useDebounced from '../Common/useDebounced';
import { useDeviceLocation } from '../Common/useDeviceLocation';
import { usePagedQuery } from '../Common/usePagedQuery';
import usePreference from '../Common/usePreference';

export const TEE_TIME_KEYS = {
  all: ['tee-times'],
  search: (search) => ['tee-times', 'search', search],
  openDays: (courseId) => ['tee-times', 'open-days', courseId],
  day: (courseId, date) => ['tee-times', 'day', courseId, date],
  slot: (slotId) => ['tee-times', 'slot', slotId],
};

/** The Book tab's search. The party's size and "Near me" are remembered, and the date starts at tomorrow. */
export function useTeeTimeSearch() {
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
    words: search.q,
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

// Places kept from an earlier day would pass for what is free now.
const meta = { persist: false };

export const useOpenDays = (courseId) =>
  useQuery({ queryKey: TEE_TIME_KEYS.openDays(courseId), queryFn: () => fetchOpenDays(courseId), meta });

export const useDaySlots = (courseId, date) =>
  useQuery({ queryKey: TEE_TIME_KEYS.day(courseId, date), queryFn: () => fetchDaySlots(courseId, date), meta });

export const useSlot = (slotId) =>
  useQuery({ queryKey: TEE_TIME_KEYS.slot(slotId), queryFn: () => fetchSlot(slotId), meta });
