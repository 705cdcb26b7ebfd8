import TabHeader from '../Shell/TabHeader';
import PageFrame from './PageFrame';

/** The frame of a tab's first screen. */
export default function TabPage({ title, ...frame }) {
  return <PageFrame inTab header={<TabHeader title={title} />} {...frame} />;
}
