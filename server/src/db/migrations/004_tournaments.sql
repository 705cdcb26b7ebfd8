create table tournaments (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  course_id uuid references courses on delete set null,
  organiser_id uuid references users on delete set null,
  finished_at timestamptz
);
create index on tournaments (course_id);
create index on tournaments (organiser_id);

create table tournament_entries (
  id uuid primary key default gen_random_uuid(),
  tournament_id uuid not null references tournaments on delete cascade,
  user_id uuid references users on delete set null,
  name text,
  unique (tournament_id, user_id)
);
create index on tournament_entries (user_id);

create function can_see_tournament(event uuid, viewer uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from tournament_entries where tournament_id = event and user_id = viewer)
    or exists (select from tournaments where id = event and organiser_id = viewer);
end $$;
