import { createElement } from 'react';
import { Failure, Page, Skeleton, TabPage } from '../components/Common';
import SignInPrompt from '../components/Common/Shell/SignInPrompt';
import useSession from '../hooks/Account/useSession';
import useLaterScreens from './useLaterScreens';

function Frame({ row, children }) {
  return row.icon ? <TabPage title={row.name}>{children}</TabPage> : <Page>{children}</Page>;
}

function LaterScreen({ row, ...screen }) {
  const { componentOf, error } = useLaterScreens();
  if (componentOf) return createElement(componentOf(row.screen), screen);
  return <Frame row={row}>{error ? <Failure /> : <Skeleton />}</Frame>;
}

/** Draws one row of a route table. A guest gets the prompt in its place, so signing in resumes right there. */
export default function RouteScreen({ row, ...screen }) {
  const { user } = useSession();
  if (!user && !row.guests) {
    return (
      <Frame row={row}>
        <SignInPrompt reason={row.reason} />
      </Frame>
    );
  }
  const OpeningScreen = row.upFront?.().default;
  return OpeningScreen ? <OpeningScreen {...screen} /> : <LaterScreen row={row} {...screen} />;
}
