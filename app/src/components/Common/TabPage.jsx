import PageFrame from './PageFrame';
import TabHeader from './Shell/TabHeader';

/** The frame of a tab's first screen. */
export default function TabPage({ title, ...frame }) {
  return <PageFrame inTab header={<TabHeader title={title} />} {...frame} />;
}
