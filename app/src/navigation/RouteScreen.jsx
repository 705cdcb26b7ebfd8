import { Failure, Page, Skeleton, TabPage } from '../components/Common';
import SignInPrompt from '../components/Shell/SignInPrompt';
import useSession from '../hooks/useSession';
import useLazyComponent from './useLazyComponent';

function Frame({ row, children }) {
  return row.icon ? <TabPage title={row.name}>{children}</TabPage> : <Page>{children}</Page>;
}

function LazyScreen({ row, ...screen }) {
  const { Component, error } = useLazyComponent(row);
  if (Component) return <Component {...screen} />;
  return <Frame row={row}>{error ? <Failure /> : <Skeleton />}</Frame>;
}

/** Draws one row of a route table. A guest gets the prompt in its place, so signing in resumes right there. */
export default function RouteScreen({ row, ...screen }) {
  const { user } = useSession();
  if (user || row.guests) return <LazyScreen row={row} {...screen} />;
  return (
    <Frame row={row}>
      <SignInPrompt reason={row.reason} />
    </Frame>
  );
}
