import {
  LOOSE_IN_SEARCH,
  OFTEN_MISSPELT,
  OPTIONAL_IN_SEARCH,
  OTHER_SPELLINGS,
} from '@golf-community/rules/courses/courseNames';

const wordList = (name, words) => `
create or replace function ${name}() returns text[]
language sql immutable parallel safe
return '{${words}}'::text[];`;

const spellings = {
  ...Object.fromEntries([...OTHER_SPELLINGS].map(([word, others]) => [word, others.join(' | ')])),
  // "MT" is also the state of every course in Montana.
  mount: 'mt:A | mt & !montana',
};

export default `
${wordList('optional_in_search', OPTIONAL_IN_SEARCH)}
${wordList('loose_in_search', LOOSE_IN_SEARCH)}
${wordList('often_misspelt', OFTEN_MISSPELT)}

-- The other ways that names write a word, as a query, or null.
create or replace function other_spellings(word text) returns text
language sql immutable strict parallel safe
return jsonb '${JSON.stringify(spellings)}' ->> word;`;
