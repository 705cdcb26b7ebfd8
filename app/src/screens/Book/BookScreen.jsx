import { TabPage } from '../../components/Common';

export default function BookScreen() {
  return <TabPage title="Book" />;
}
