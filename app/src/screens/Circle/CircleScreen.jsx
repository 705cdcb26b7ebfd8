import { TabPage } from '../../components/Common';

export default function CircleScreen() {
  return <TabPage title="Circle" />;
}
