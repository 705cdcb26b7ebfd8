import { OPTIONAL_IN_SEARCH } from '@golf-community/rules/courses/courseNames';

export default `
create or replace function optional_in_search() returns text[]
language sql immutable parallel safe
return '{${OPTIONAL_IN_SEARCH}}'::text[];`;
