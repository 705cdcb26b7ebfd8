import { RATING_TO_PAR } from '@golf-community/rules/schemas/course';

export default `
create or replace function rating_fits(rating jsonb, par bigint) returns boolean
language sql immutable parallel safe
return rating::numeric > par * ${RATING_TO_PAR.min} and rating::numeric < par * ${RATING_TO_PAR.max};`;
