import { useState } from 'react';
import { IconButton, Row, SearchBox, Stack, TabPage } from '../../components/Common';
import DirectoryFilters from '../../components/Courses/Directory/DirectoryFilters';
import DirectoryList from '../../components/Courses/Directory/DirectoryList';
import LazyMap from '../../components/Courses/Directory/LazyMap';
import { useDirectory } from '../../hooks/Courses/useDirectory';
import styles from '../../styles/Courses/directory.styles';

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
      {onMap ? <LazyMap kind="directory" directory={directory} /> : <DirectoryList directory={directory} />}
    </TabPage>
  );
}
