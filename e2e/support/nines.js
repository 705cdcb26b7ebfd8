/**
 * Lists Sample Loops, with an Academy course and three nines, and answers its first pairing. Lakes, Oaks and Pines open with
 * a par 3, 4 and 5, and are rated 35, 36 and 37 from the White tee, and one less from the Yellow.
 */
export async function listClubOfNines({ sql }) {
  const [{ id }] = await sql(`insert into courses (name, country) values ('Sample Loops', 'GB') returning id`);
  await sql(`select set_up_nines($1, '{Lakes, Oaks, Pines}'), add_club_course($1, 'Sample Loops – Academy')`, [id]);
  await sql(`insert into tee_sets (course_id, name, position, course_rating, slope, pars, stroke_indexes)
    select id, tee, n, 35 + club_position - n, 120, (2 + club_position) || '{4, 3, 5, 4, 4, 3, 5, 4}'::int[],
      '{1, 2, 3, 4, 5, 6, 7, 8, 9}'
    from courses, unnest('{White, Yellow}'::text[]) with ordinality as tees (tee, n) where nine_name is not null`);
  await sql(`insert into holes (course_id, number, name)
    select id, 1, 'Into the ' || nine_name from courses where nine_name is not null`);
  return id;
}
