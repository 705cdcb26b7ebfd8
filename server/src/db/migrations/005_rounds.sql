-- One sequence for all rounds, so that no two ever share a version, even a round deleted and made again.
create sequence round_versions;

create table rounds (
  id uuid primary key,
  owner_id uuid references users on delete set null,
  course_id uuid references courses on delete set null,
  course_name text not null,
  tee_set_id uuid,
  mode text not null check (mode in ('individual', 'fourball', 'group', 'tournament')),
  game text not null check (game in ('stroke', 'stableford', 'match', 'skins')),
  allowance int not null check (allowance between 0 and 100),
  layout text not null check (layout in ('all', 'front', 'back', 'twice')),
  start_hole int not null check (start_hole between 1 and 18),
  started_at timestamptz not null,
  visibility text not null check (visibility in ('circle', 'private')),
  tournament_id uuid references tournaments on delete cascade,
  -- `version` moves on every change; `setup_version` on every change but a routine score.
  version bigint not null default nextval('round_versions'),
  setup_version bigint not null default nextval('round_versions')
) with (fillfactor = 70);
create index on rounds (owner_id, started_at desc);
create index on rounds (course_id);
create index on rounds (tournament_id) where tournament_id is not null;

create table round_players (
  id uuid primary key,
  round_id uuid not null references rounds on delete cascade,
  position int not null,
  user_id uuid references users on delete set null,
  guest_name text,
  entry_id uuid unique references tournament_entries on delete cascade,
  tee jsonb not null,
  index numeric(4, 1),
  declared_index numeric(4, 1),
  side text check (side in ('A', 'B')),
  card int not null check (card >= 1),
  join_hole int,
  retired boolean not null default false,
  finished boolean not null default false,
  submitted boolean not null default false,
  -- The rules' `lineResult`, kept up to date from the moment that the line is finished.
  result jsonb,
  -- A handicap reads every result of a golfer at once, and printing jsonb would be most of that time.
  result_text json generated always as (result::json) stored,
  unique (round_id, user_id),
  check (finished = (result is not null)),
  check (finished or not submitted)
);
create index on round_players (user_id) where user_id is not null;

-- Append-only. `seq` is the order of arrival, and a null `replaces` means the author's own earlier writes.
create table score_writes (
  player_id uuid not null references round_players on delete cascade,
  write_id uuid not null,
  seq bigint generated always as identity,
  number int not null check (number between 1 and 18),
  strokes int check (strokes between 1 and 15),
  picked_up boolean not null,
  cleared boolean not null,
  putts int check (putts between 0 and 10 and putts <= strokes),
  fairway text check (fairway in ('hit', 'miss', 'na')),
  gir boolean,
  penalties int check (penalties between 0 and 5),
  replaces uuid[],
  author_id uuid references users on delete set null,
  correction boolean not null,
  held boolean not null,
  created_at timestamptz not null default now(),
  primary key (player_id, write_id),
  check ((strokes is null) = (picked_up or cleared))
);
create index on score_writes (author_id);

create table round_tags (
  round_id uuid not null references rounds on delete cascade,
  user_id uuid not null references users on delete cascade,
  tagger_id uuid not null references users on delete cascade,
  primary key (round_id, user_id, tagger_id)
);
create index on round_tags (user_id);
create index on round_tags (tagger_id);

create function can_see_round(round uuid, viewer uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from rounds r where r.id = round and (
      r.owner_id = viewer
      or exists (select from round_players where round_id = round and user_id = viewer)
      or case when r.tournament_id is not null then can_see_tournament(r.tournament_id, viewer)
         else r.visibility = 'circle' and exists (select from friends where user_id = r.owner_id and friend_id = viewer)
         end
      or exists (
        select from round_tags t join friends f on f.user_id = t.tagger_id and f.friend_id = t.user_id
        where t.round_id = round and t.user_id = viewer)));
end $$;

-- These triggers move a round's versions whoever makes the change, the editor's console included.
create function renew_round_versions() returns trigger language plpgsql as $$
begin
  new.version = nextval('round_versions');
  new.setup_version = new.version;
  return new;
end $$;
create trigger renew_versions before update on rounds
  for each row when (new.version = old.version) execute function renew_round_versions();

create function touch_rounds() returns trigger language plpgsql as $$
declare
  touched uuid[];
begin
  case tg_table_name
    when 'round_players' then touched = array[old.round_id, new.round_id];
    when 'score_writes' then touched = array(select round_id from round_players where id = old.player_id);
    when 'tournament_entries' then touched = array(select round_id from round_players where entry_id = old.id);
    when 'tournaments' then touched = array(select id from rounds where tournament_id = old.id);
    when 'users' then touched = array(
      select round_id from round_players where user_id = old.id
      union select id from rounds where owner_id = old.id
      union select p.round_id from tournament_entries e join round_players p on p.entry_id = e.id where e.user_id = old.id
      union select r.id from tournaments t join rounds r on r.tournament_id = t.id where t.organiser_id = old.id);
  end case;
  update rounds set version = version where id = any(touched);
  return null;
end $$;
create trigger touch_rounds after insert or update or delete on round_players
  for each row execute function touch_rounds();
create trigger touch_rounds after update or delete on score_writes
  for each row execute function touch_rounds();
create trigger touch_rounds after update of name, user_id on tournament_entries
  for each row execute function touch_rounds();
create trigger touch_rounds after update of organiser_id, finished_at on tournaments
  for each row execute function touch_rounds();
create trigger touch_rounds after update of display_name on users
  for each row when (old.display_name is distinct from new.display_name) execute function touch_rounds();

-- A flight can be drawn days ahead, so an entrant's line follows their index until their first score.
create function follow_entrant_index() returns trigger language plpgsql as $$
begin
  update round_players p set index = new.handicap_index from tournament_entries e
  where e.user_id = new.id and p.entry_id = e.id and e.declared_index is null and not p.finished
    and not exists (select from score_writes where player_id = p.id);
  return null;
end $$;
create trigger follow_entrant_index after update of handicap_index on users
  for each row when (old.handicap_index is distinct from new.handicap_index) execute function follow_entrant_index();
