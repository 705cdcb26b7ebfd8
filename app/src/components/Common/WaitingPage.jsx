import Page from './Page';
import QueryState from './QueryState';

/** Stands in for a page whose header or footer needs a query's answer, until there is one. */
export default function WaitingPage({ query, ...page }) {
  return (
    <Page {...page}>
      <QueryState query={query}>{() => null}</QueryState>
    </Page>
  );
}
