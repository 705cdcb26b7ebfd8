import { SearchBox, TabPage } from '../../components/Common';
import DirectoryFilters from '../../components/Courses/DirectoryFilters';
import DirectoryList from '../../components/Courses/DirectoryList';
import useDirectory from '../../hooks/useDirectory';

export default function CoursesScreen() {
  const directory = useDirectory();
  const controls = (
    <>
      <SearchBox
        label="Search courses"
        placeholder="Course, town or region"
        value={directory.text}
        onChange={directory.setText}
      />
      <DirectoryFilters directory={directory} ordered />
    </>
  );
  return (
    <TabPage title="Courses" scroll={false} pinned={controls}>
      <DirectoryList directory={directory} />
    </TabPage>
  );
}
