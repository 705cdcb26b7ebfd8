-- The functions and views that db/functions last made, and the hash of its files.
create table installed_functions (names text[] not null, hash text);

-- The folder takes over those that earlier migrations made, with their triggers.
insert into installed_functions (names) values ('{
  can_see_post, can_see_round, can_see_tournament, clear_after_admission, clear_after_comment, clear_after_post,
  close_report, copy_board_scores, copy_golfers_board_scores, count_booked_places, count_course_matches,
  count_indexed_matches, count_stars, count_votes, country_names, course_query, date_line, end_sessions_on_suspension,
  folded, follow_entrant_index, friends, globe_point, hand_group_on, has_no_repeats, has_score, hidden_users,
  keep_booked_places, keep_to_wanted_capacity, learn_course_words, leave_groups, less_one_letter, media_link,
  media_signature, open_reports, orphaned_comment_notifications, other_spellings, parted_words, redate_lines,
  refuse_star_counts, refuse_zone_abbreviation, remember_deleted_sessions, renew_round_versions,
  renew_tournament_version, reportable, round_audience, search_words, shared_totals, shrink_to_wanted_capacity,
  sort_words, tell_of_booking_change, touch_rounds, touch_shared_rounds, touch_tournaments, us_state_name, words_query
}');
