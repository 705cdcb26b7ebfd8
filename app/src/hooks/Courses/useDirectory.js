import { useState } from 'react';
import useDebounced from '../Common/useDebounced';
import useDeviceLocation from '../Common/useDeviceLocation';
import usePreference from '../Common/usePreference';
import useCourseSearch from './useCourseSearch';

/** The directory's search, filter and order. Location is asked for only once the golfer wants the nearest first. */
export default function useDirectory() {
  const [text, setText] = useState('');
  const [country, setCountry] = usePreference('directory-country', null);
  const [order, setOrder] = usePreference('directory-order', 'name');
  const location = useDeviceLocation(order === 'distance');

  const filters = { q: useDebounced(text.trim()) || undefined, country: country ?? undefined };
  const byName = order === 'name' || (order === 'distance' && !location.position);
  const plainOrder = filters.q ? 'match' : 'name';
  const courses = useCourseSearch({ ...filters, ...location.position, sort: byName ? plainOrder : order });

  return { text, setText, country, setCountry, order, setOrder, location, filters, courses };
}
