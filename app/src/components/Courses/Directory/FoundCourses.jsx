import { useFoundCourses } from '../../../hooks/Courses/useDirectory';
import { PagedList, QueryState } from '../../Common';

/**
 * A search's results, with those on the phone, as `arrange(courses)` lists them. `footer` follows the last that can be had.
 * Other props are a PagedList's.
 */
export default function FoundCourses({ query, filters, footer, arrange, ...list }) {
  const { items, isUnanswered } = useFoundCourses(query, filters);
  const end = (
    <>
      {items.length > 0 && <QueryState query={query}>{() => footer}</QueryState>}
      {isUnanswered && footer}
    </>
  );
  return (
    <PagedList
      query={query}
      items={arrange?.(items) ?? items}
      {...(!query.hasNextPage && { ListFooterComponent: end })}
      {...list}
    />
  );
}
