import { TabPage } from '../../components/Common';

export default function NewsScreen() {
  return <TabPage title="News" />;
}
