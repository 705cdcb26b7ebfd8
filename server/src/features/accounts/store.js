/** What one golfer may know of another, as a JSON value for the `users` row with this alias. Never the email. */
export const golferJson = (alias) =>
  `jsonb_build_object('id', ${alias}.id, 'displayName', coalesce(${alias}.display_name, 'Golfer'),
     'country', ${alias}.country, 'avatarUrl', media_link(${alias}.avatar))`;

/** True unless the golfer in this column and the caller, who must be `$1`, are hidden from each other by a block. */
export const notHidden = (column) => `${column} <> all (array(select hidden_id from hidden_users where user_id = $1))`;

/** True unless a block stands between these two golfers. What one wrote under the other's words then shows to nobody. */
export const noBlockBetween = (one, other) =>
  `not exists (select from hidden_users pair where pair.user_id = ${one} and pair.hidden_id = ${other})`;

export const findUser = (db, userId) =>
  db.one(
    `select id, email, email_confirmed, display_name, country, home_course_id, media_link(avatar) as avatar_url,
       handicap_index, club_index, club_index_at, chosen_index, playing_index, created_at, shows_rounds
     from users where id = $1`,
    [userId],
  );

export const updateProfile = (db, userId, { displayName, country, homeCourseId, showsRounds }) =>
  db.run(
    `update users set display_name = coalesce($2, display_name), country = coalesce($3, country),
       home_course_id = case when $4 then $5 else home_course_id end, shows_home_course = shows_home_course or $4,
       shows_rounds = coalesce($6, shows_rounds)
     where id = $1`,
    [userId, displayName, country, homeCourseId !== undefined, homeCourseId, showsRounds],
  );
