-- A golfer's file with no uploader is waste: it is never served, and the next sweep erases it.
create table media (
  name text primary key,
  kind text not null check (kind in ('image', 'video')),
  width int not null,
  height int not null,
  audience text not null check (audience in ('public', 'avatar', 'private')),
  uploader_id uuid references users on delete set null,
  created_at timestamptz not null default now()
);
create index on media (uploader_id);
create index on media (name) where uploader_id is null and audience <> 'public';

alter table users add column avatar text unique references media on delete set null;

-- Links are signed in the database, so that every API process shares the keys and any query can hand out a link.
create table media_keys (
  only_row boolean primary key default true check (only_row),
  inner_key bytea not null default uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid()),
  outer_key bytea not null default uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid())
);
insert into media_keys default values;

create function media_signature(name text, expires bigint) returns text language plpgsql stable strict as $$
begin
  return (
    select encode(sha256(outer_key || sha256(inner_key || convert_to(name || ' ' || expires, 'UTF8'))), 'hex')
    from media_keys);
end $$;

-- Good for one to two hours, and the same all through each hour so that image caches work.
create function media_link(name text) returns text language plpgsql stable strict as $$
declare
  expires bigint = extract(epoch from date_trunc('hour', now(), 'UTC') + interval '2 hours');
begin
  return format('/media/%s?expires=%s&signature=%s', name, expires, media_signature(name, expires));
end $$;
