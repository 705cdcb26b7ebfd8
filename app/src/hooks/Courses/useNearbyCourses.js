import { useQuery } from '@tanstack/react-query';
import { ROUND_KEYS } from '../../constants/rounds.constants';
import { searchDirectory } from '../../services/Courses/courses.api';
import useDeviceLocation from '../Common/useDeviceLocation';
import usePreference from '../Common/usePreference';

const NEAREST = 5;

/** Location is used only once the golfer has asked, and then every time until they say otherwise. */
export default function useNearbyCourses() {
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
