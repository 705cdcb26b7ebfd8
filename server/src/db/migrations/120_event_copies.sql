-- Set while an event's players are being copied in. Until then it is listed for nobody.
alter table tournaments add copying_since timestamptz;
