import { View } from 'react-native';
import useCourseMap from '../../../hooks/Courses/useCourseMap';
import { useCourseSearch } from '../../../hooks/Courses/useDirectory';
import styles from '../../../styles/Courses/map.styles';
import { Button, IconButton, Notice, PagedList, QueryState, Sheet } from '../../Common';
import LocationNotice from '../LocationNotice';
import CoursePanel from './CoursePanel';
import DirectoryList from './DirectoryList';
import TiledMap from './TiledMap';

function CoursesAround({ marker: { lat, lng }, filters, onClose }) {
  const courses = useCourseSearch({ ...filters, lat, lng, sort: 'distance' });
  return (
    <Sheet title="Courses around here" scroll={false} onClose={onClose}>
      <PagedList
        query={courses}
        renderItem={(course) => <CoursePanel course={{ ...course, distanceKm: null }} onOpen={onClose} />}
      />
    </Sheet>
  );
}

export default function DirectoryMap({ directory }) {
  const { filters, location, setOrder } = directory;
  const { everywhere, inView, markers, frame, chosen, press, centre, setView } = useCourseMap(
    filters,
    location.position,
  );
  // A match may have no place on the map, as a golfer's own course has none.
  if (!frame) return <QueryState query={everywhere}>{() => <DirectoryList directory={directory} />}</QueryState>;

  function locate() {
    setOrder('distance');
    centre();
  }

  return (
    <View style={styles.frame}>
      <TiledMap
        markers={markers}
        frame={frame}
        position={location.position}
        chosenId={chosen?.course?.id ?? null}
        onView={setView}
        onPress={press}
        dom={{ scrollEnabled: false }}
      />
      <IconButton icon="crosshairs-gps" label="Show where I am" onPress={locate} style={styles.locate} />
      <View style={styles.overlay}>
        <LocationNotice
          status={location.status}
          outcome="you are not on the map"
          onDismiss={() => setOrder('suggested')}
        />
        {chosen?.course && <CoursePanel course={chosen.course} />}
        {inView.isError && (
          <Notice tint="warning" message="The courses here could not be loaded.">
            <Button compact kind="secondary" label="Try again" onPress={inView.refetch} />
          </Notice>
        )}
      </View>
      {chosen && !chosen.course && <CoursesAround marker={chosen} filters={filters} onClose={() => press(null)} />}
    </View>
  );
}
