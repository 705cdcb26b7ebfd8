import PageFrame from './PageFrame';
import PushedHeader from './Shell/PushedHeader';

/** The frame of every screen that is pushed over the tabs. */
export default function Page({ title, subtitle, action, closes, onBack, ...frame }) {
  const header = <PushedHeader {...{ title, subtitle, action, closes, onBack }} dark={frame.dark} wide={frame.wide} />;
  return <PageFrame header={header} {...frame} />;
}
