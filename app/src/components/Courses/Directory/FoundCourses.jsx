import { useFoundCourses } from '../../../hooks/Courses/useDirectory';
import { Notice, PagedList, QueryState } from '../../Common';

const SAMPLES_ONLY =
  'This server has no course directory yet. Whoever runs it can add 20,000 courses with “npm run courses”.';

/**
 * A search's results, with those on the phone, as `arrange(courses)` lists them. `footer` follows the last that can be had.
 * Other props are a PagedList's.
 */
export default function FoundCourses({ query, filters, footer, arrange, whenEmpty, ...list }) {
  const { items, isUnanswered } = useFoundCourses(query, filters);
  const end = (
    <>
      {items.length > 0 && <QueryState query={query}>{() => footer}</QueryState>}
      {isUnanswered && footer}
    </>
  );
  const nothing = (
    <>
      {query.data?.pages[0].samplesOnly && <Notice message={SAMPLES_ONLY} />}
      {whenEmpty}
    </>
  );
  return (
    <PagedList
      query={query}
      items={arrange?.(items) ?? items}
      whenEmpty={nothing}
      {...(!query.hasNextPage && { ListFooterComponent: end })}
      {...list}
    />
  );
}
