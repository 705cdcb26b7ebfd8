-- Null where the tee sheet does not say, which counts as the first.
alter table tee_slots
  add column start_hole int check (start_hole between 1 and 36),
  drop constraint tee_slots_course_id_start_at_key;
create unique index one_slot_for_each_start on tee_slots (course_id, start_at, coalesce(start_hole, 1));
