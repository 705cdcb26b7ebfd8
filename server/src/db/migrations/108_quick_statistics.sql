-- No query filters on these, and sorting them is most of the time for which ANALYZE holds the embedded database.
alter table round_players alter tee set statistics 0, alter result set statistics 0, alter result_text set statistics 0;
alter table rounds alter options set statistics 0, alter side_games set statistics 0, alter payments set statistics 0;
alter table holes alter shapes set statistics 0;
alter table course_sources alter facts set statistics 0;
alter table tee_sets alter pars set statistics 0, alter stroke_indexes set statistics 0, alter lengths set statistics 0;

-- The log is searched only by line and author, and grows fast enough to be analysed often. A small sample does.
do $$ begin
  execute (
    select 'alter table score_writes '
      || string_agg(format('alter %I set statistics %s', attname, 10 * (attname in ('player_id', 'author_id'))::int), ', ')
    from pg_attribute where attrelid = 'score_writes'::regclass and attnum > 0 and not attisdropped);
end $$;
