-- Three decimals hold every currency's smallest coin exactly.
create domain price as numeric(12, 3) check (value between 0 and 100000000);

create table tee_slots (
  id uuid primary key default gen_random_uuid(),
  course_id uuid not null references courses on delete cascade,
  start_at timestamptz not null check (isfinite(start_at)),
  capacity int not null default 4 check (capacity between 0 and 4),
  -- The trigger on bookings counts up and down, so an editor may add golfers who booked by phone.
  booked int not null default 0 check (booked >= 0),
  list_price price not null,
  discount_price price not null,
  currency text not null check (currency ~ '^[A-Z]{3}$'),
  caddie_fee price not null default 0,
  cart_fee price not null default 0,
  unique (course_id, start_at),
  unique (id, start_at),
  constraint booked_fits_capacity check (booked <= capacity),
  constraint discount_is_not_above_list_price check (discount_price <= list_price)
);

create index on courses (sort_name, id) where listed and bookable;
create index on courses using gist (point) where listed and bookable;

-- A booking keeps the prices that it was made at. A confirmed one reads as completed once its time has come.
create table bookings (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  slot_id uuid not null,
  -- Follows the slot's, so that a golfer's bookings page on one index.
  start_at timestamptz not null,
  players int not null check (players between 1 and 4),
  caddie boolean not null,
  carts int not null check (carts between 0 and 4),
  discount_price price not null,
  caddie_fee price not null,
  cart_fee price not null,
  total numeric(15, 3) not null check (total >= 0),
  currency text not null check (currency ~ '^[A-Z]{3}$'),
  status text not null default 'confirmed' check (status in ('confirmed', 'cancelled', 'no_show')),
  created_at timestamptz not null default now(),
  constraint booked_slot_must_stay foreign key (slot_id, start_at) references tee_slots (id, start_at) on update cascade
);
create index on bookings (user_id, start_at, id);
create index on bookings (slot_id);

-- The one place where places are taken and given back, whether by the API, the editor or a deleted account. Racing
-- bookings queue on the slot's row, and booked_fits_capacity turns away those that no longer fit.
create function count_booked_places() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' and old.status <> 'cancelled' then
    update tee_slots set booked = greatest(0, booked - old.players) where id = old.slot_id;
  end if;
  if tg_op <> 'DELETE' and new.status <> 'cancelled' then
    update tee_slots set booked = booked + new.players where id = new.slot_id;
  end if;
  return null;
end $$;
create trigger count_booked_places after insert or delete or update of status, players, slot_id on bookings
  for each row execute function count_booked_places();
