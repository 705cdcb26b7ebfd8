create or replace function media_signature(name text, expires bigint) returns text language plpgsql stable strict as $$
begin
  return (
    select encode(sha256(outer_key || sha256(inner_key || convert_to(name || ' ' || expires, 'UTF8'))), 'hex')
    from media_keys);
end $$;

-- Good for one to two hours, and the same all through each hour so that image caches work.
create or replace function media_link(name text) returns text language plpgsql stable strict as $$
declare
  expires bigint = extract(epoch from date_trunc('hour', now(), 'UTC') + interval '2 hours');
begin
  return format('/media/%s?expires=%s&signature=%s', name, expires, media_signature(name, expires));
end $$;
