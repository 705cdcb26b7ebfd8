import { TabPage } from '../../components/Common';

export default function CoursesScreen() {
  return <TabPage title="Courses" />;
}
