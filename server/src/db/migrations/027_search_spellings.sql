-- The other ways that names write a word, as a query, or null. "MT" is also the state of every course in Montana.
create function other_spellings(word text) returns text
language sql immutable strict parallel safe
return jsonb '{
  "st": "saint", "saint": "st", "ste": "sainte", "sainte": "ste", "ft": "fort", "fort": "ft",
  "mt": "mount | mountain", "mount": "mt:A | mt & !montana", "mtn": "mountain", "mountain": "mtn",
  "pt": "point | port", "point": "pt", "port": "pt"
}' ->> word;

-- "pebblebeach" as a query for up to four of the directory's words in a row, the last perhaps unfinished, or null.
create function parted_words(joined text) returns text language plpgsql stable as $$
begin
  return (
    with recursive partings (phrase, rest, parts) as (
      select '', joined, 1 where length(joined) between 5 and 40
      union all
      select format('%s(%s) <-> ', phrase, concat_ws(' | ', quote_literal(word), other_spellings(word))),
        substr(rest, length(word) + 1), parts + 1
      from partings, unnest(array(
        select word from course_words where word = any (array(select left(rest, n) from generate_series(2, length(rest) - 2) n))
      )) word
      where parts < 4
    )
    select string_agg(format('%s%L:*', phrase, rest), ' | ') from partings where parts > 1
  );
end $$;

-- Every word must start a word of the name or place, in any order. Words that most names share are optional.
create or replace function words_query(words text, forgives_typos boolean) returns tsquery language plpgsql stable as $$
declare
  all_words text[] := tsvector_to_array(to_tsvector('simple', words));
  telling text[] := coalesce(nullif(array(
    select word from unnest(all_words) word
    where word !~ '^(the|and|at|of|gc|cc|golf?|golfclub|club?|cou(rs?e?|nt?r?y?)?|links)$'
  ), '{}'), all_words);
begin
  if not forgives_typos then
    return (select string_agg(format('(%L:*%s)', word, ' | ' || other_spellings(word)), ' & ') from unnest(telling) word);
  end if;
  return (
    select string_agg(format('(%s)', concat_ws(' | ', format('%L:*', asked), other_spellings(asked), parted_words(asked), (
      select string_agg(quote_literal(word), ' | ') from course_words
      where length(asked) > 2 and less_one_letter(word) && less_one_letter(asked)
    ))), ' & ')
    from unnest(telling) asked
  )::tsquery || plainto_tsquery('simple', replace(words, ' ', ''));
end $$;
