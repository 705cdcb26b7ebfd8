import { useState } from 'react';
import { Failure, IconButton, Row, SearchBox, Skeleton, Stack, TabPage } from '../../components/Common';
import DirectoryFilters from '../../components/Courses/Directory/DirectoryFilters';
import DirectoryList from '../../components/Courses/Directory/DirectoryList';
import useLazyImport from '../../hooks/Common/useLazyImport';
import { useDirectory } from '../../hooks/Courses/useDirectory';
import layout from '../../styles/Common/layout.styles';
import styles from '../../styles/Courses/directory.styles';

// The tiles are larger than the rest of the app, so they load only when the map is asked for.
const loadMap = () => import('../../components/Courses/Directory/DirectoryMap');

function LazyDirectoryMap({ directory }) {
  const { code: DirectoryMap, error } = useLazyImport(loadMap);
  if (DirectoryMap) return <DirectoryMap directory={directory} />;
  return (
    <Stack fill style={layout.gutter}>
      {error ? <Failure /> : <Skeleton />}
    </Stack>
  );
}

export default function CoursesScreen() {
  const directory = useDirectory();
  const [onMap, setOnMap] = useState(false);
  const toggle = onMap
    ? { icon: 'format-list-bulleted', label: 'Show list' }
    : { icon: 'map-outline', label: 'Show map' };

  const controls = (
    <Stack gap="xs">
      <Row>
        <Stack fill>
          <SearchBox
            label="Search courses"
            placeholder="Course or place"
            value={directory.text}
            onChange={directory.setText}
          />
        </Stack>
        <IconButton {...toggle} tone="onDark" onPress={() => setOnMap(!onMap)} style={styles.viewToggle} />
      </Row>
      <DirectoryFilters directory={directory} ordered={!onMap} />
    </Stack>
  );

  return (
    <TabPage title="Courses" scroll={false} pinned={controls}>
      {onMap ? <LazyDirectoryMap directory={directory} /> : <DirectoryList directory={directory} />}
    </TabPage>
  );
}
