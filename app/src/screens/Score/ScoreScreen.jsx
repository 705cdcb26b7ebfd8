import { TabPage } from '../../components/Common';

export default function ScoreScreen() {
  return <TabPage title="Score" />;
}
