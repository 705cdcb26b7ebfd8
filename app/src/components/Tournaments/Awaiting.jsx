import { Page, QueryState } from '../Common';

/** Draws the page that `children(data)` makes once the query has data, and until then its state under `title`. */
export default function Awaiting({ title, query, children }) {
  const isGone = [403, 404].includes(query.error?.status);
  if (query.data !== undefined && !isGone) return children(query.data);
  return (
    <Page title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Page>
  );
}
