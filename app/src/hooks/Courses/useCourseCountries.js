import { useQuery } from '@tanstack/react-query';
import { COURSE_KEYS } from '../../constants/courses.constants';
import { COUNTRY_OPTIONS } from '../../helpers/Common/countries.helper';
import { fetchCourseCountries } from '../../services/Courses/courses.api';

/** Picker options for the countries that have courses; every country until that is known. */
export default function useCourseCountries() {
  const { data } = useQuery({ queryKey: COURSE_KEYS.countries, queryFn: fetchCourseCountries });
  return COUNTRY_OPTIONS.filter(({ value }) => data?.items.some(({ country }) => country === value) ?? true);
}
