import { createElement } from 'react';
import EndedPass from '../components/Account/Passes/EndedPass';
import RecentLinks from '../components/Account/Passes/RecentLinks';
import { Failure, Page, Skeleton, TabPage } from '../components/Common';
import SignInPrompt from '../components/Common/Shell/SignInPrompt';
import { ROUTES } from '../constants/routes.constants';
import useSession from '../hooks/Account/useSession';
import VisitorProvider from '../providers/VisitorProvider';
import useLaterScreens from './useLaterScreens';

function Frame({ row, children }) {
  return row.icon ? <TabPage title={row.name}>{children}</TabPage> : <Page>{children}</Page>;
}

function LaterScreen({ row, ...screen }) {
  const { componentOf, error } = useLaterScreens();
  if (componentOf) return createElement(componentOf(row.screen), screen);
  return <Frame row={row}>{error ? <Failure /> : <Skeleton />}</Frame>;
}

function RowsScreen({ row, ...screen }) {
  const OpeningScreen = row.upFront?.().default;
  return OpeningScreen ? <OpeningScreen {...screen} /> : <LaterScreen row={row} {...screen} />;
}

/** Draws one row of a route table. A guest gets the prompt in its place, so signing in resumes right there. */
export default function RouteScreen({ row, ...screen }) {
  const { user, visitor } = useSession();
  if (row.visitors && (user || visitor)) {
    const isShut = visitor?.hasEnded && !row.outlastsPass;
    return (
      <VisitorProvider>
        {isShut ? (
          <Page>
            <EndedPass />
          </Page>
        ) : (
          <RowsScreen row={row} {...screen} />
        )}
      </VisitorProvider>
    );
  }
  if (!user && !row.guests) {
    return (
      <Frame row={row}>
        {row.name === ROUTES.SCORE && !visitor?.hasEnded && <RecentLinks />}
        <SignInPrompt reason={row.reason} />
      </Frame>
    );
  }
  return <RowsScreen row={row} {...screen} />;
}
