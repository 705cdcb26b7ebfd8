import { useQuery } from '@tanstack/react-query';
import { TEE_TIME_KEYS } from '../../constants/teeTimes.constants';
import { fetchDaySlots, fetchOpenDays, fetchSlot } from '../../services/Booking/teeTimes.api';

// Places kept from an earlier day would pass for what is free now.
const meta = { persist: false };

export const useOpenDays = (courseId) =>
  useQuery({ queryKey: TEE_TIME_KEYS.openDays(courseId), queryFn: () => fetchOpenDays(courseId), meta });

export const useDaySlots = (courseId, date) =>
  useQuery({ queryKey: TEE_TIME_KEYS.day(courseId, date), queryFn: () => fetchDaySlots(courseId, date), meta });

export const useSlot = (slotId) =>
  useQuery({ queryKey: TEE_TIME_KEYS.slot(slotId), queryFn: () => fetchSlot(slotId), meta });
