import { matchesSearch } from '@golf-community/rules/courses/courseSearch';
import { onlineManager, usePrefetchInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { COUNTRY_OPTIONS } from '../../helpers/Common/countries.helper';
import { placeOf } from '../../helpers/Courses/courseText.helper';
import { readOpenedCourses } from '../../services/Common/cache.service';
import {
  COURSE_KEYS,
  fetchCourseCountries,
  fetchSuggestions,
  searchDirectory,
} from '../../services/Courses/courses.api';
import useDebounced from '../Common/useDebounced';
import { useDeviceLocation } from '../Common/useDeviceLocation';
import { pagedOptions, usePagedQuery } from '../Common/usePagedQuery';
import usePreference from '../Common/usePreference';
import { ROUND_KEYS } from '../Rounds/useRounds';
import { useOwnCourses } from './useOwnCourses';

const NEAREST = 5;
// A pin on a map with no roads can be a few kilometres out.
const ALIKE = { withinKm: 8, most: 3 };

const matchingCourses = (courses, { q = '', country }) =>
  courses.filter(
    (course) =>
      (!country || course.country === country) &&
      matchesSearch([course.name, placeOf(course), course.postcode].join(' '), q),
  );

export function useCourseSearch(filters) {
  const search = {
    queryKey: COURSE_KEYS.search(filters),
    fetchPage: (cursor) => searchDirectory(filters, cursor),
    // With no signal the last results would pass for the answer to a new search.
    placeholderData: (previous) => (onlineManager.isOnline() ? previous : undefined),
    // A search is asked once, and would crowd out answers that are wanted again.
    meta: { persist: !filters.q },
  };
  // The app opens on this list, so it is asked for while the screen is drawn rather than afterwards.
  usePrefetchInfiniteQuery(pagedOptions(search));
  return usePagedQuery(search);
}

/**
 * A `useCourseSearch`'s `items` after the golfer's own matches, which the directory never lists. While it `isUnanswered`,
 * the courses stored on the phone are searched instead.
 */
export function useFoundCourses(search, filters) {
  const isUnanswered = search.data === undefined && (search.isPaused || search.isError);
  const own = useOwnCourses();
  const { data: opened = [] } = useQuery({
    queryKey: COURSE_KEYS.onPhone,
    queryFn: readOpenedCourses,
    enabled: isUnanswered,
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false },
  });
  if (!filters.q && !isUnanswered) return { items: search.items, isUnanswered };

  const stored = isUnanswered ? opened : [];
  const found = [...matchingCourses([...own, ...stored], filters), ...search.items];
  return { items: [...new Map(found.map((course) => [course.id, course])).values()], isUnanswered };
}

/** Picker options for the countries that have courses; every country until that is known. */
export function useCourseCountries() {
  const { data } = useQuery({ queryKey: COURSE_KEYS.countries, queryFn: fetchCourseCountries });
  return COUNTRY_OPTIONS.filter(({ value }) => data?.items.some(({ country }) => country === value) ?? true);
}

/** The directory's search, filter and order. Location is asked for only once the golfer wants the nearest first. */
export function useDirectory() {
  const [text, setText] = useState('');
  const [country, setCountry] = usePreference('directory-country', null);
  const [order, setOrder] = usePreference('directory-order', 'suggested');
  const location = useDeviceLocation(order === 'distance');

  const filters = { q: useDebounced(text.trim()) || undefined, country: country ?? undefined };
  const byName = ['suggested', 'name'].includes(order) || (order === 'distance' && !location.position);
  const plainOrder = filters.q ? 'match' : 'name';
  const courses = useCourseSearch({ ...filters, ...location.position, sort: byName ? plainOrder : order });

  return { text, setText, country, setCountry, order, setOrder, location, filters, courses };
}

/** Location is used only once the golfer has asked, and then every time until they say otherwise. */
export function useNearbyCourses() {
  const [isWanted, setWanted] = usePreference('nearby-courses', false);
  const { position, status } = useDeviceLocation(isWanted);
  const { data } = useQuery({
    queryKey: ROUND_KEYS.nearbyCourses(position),
    queryFn: () => searchDirectory({ ...position, sort: 'distance' }),
    enabled: Boolean(position),
    meta: { persist: false },
  });
  return { courses: data?.items.slice(0, NEAREST) ?? [], status, isWanted, setWanted };
}

export const useSuggestions = () =>
  useQuery({
    queryKey: COURSE_KEYS.suggested,
    queryFn: () => fetchSuggestions(new Intl.DateTimeFormat().resolvedOptions().timeZone),
  });

function useFirstFound(filters, enabled) {
  const { data } = useQuery({
    queryKey: COURSE_KEYS.alike(filters),
    queryFn: () => searchDirectory(filters),
    enabled,
    meta: { persist: false },
  });
  return data?.items.slice(0, ALIKE.most) ?? [];
}

/** Listed courses that one being added may be: those by its place, then those of its name in its country. */
export function useLikelyDuplicates({ name, country, place }) {
  const q = useDebounced(name.trim());
  const near = useFirstFound({ ...place }, Boolean(place));
  const named = useFirstFound({ q, country }, q.length > 2);
  const close = near.filter(({ distanceKm }) => distanceKm !== null && distanceKm <= ALIKE.withinKm);
  return [...close, ...named.filter(({ id }) => !close.some((other) => other.id === id))];
}
