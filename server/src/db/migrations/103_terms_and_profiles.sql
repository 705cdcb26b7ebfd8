alter table users
  add column terms_accepted_at timestamptz,
  -- A home course that was chosen while nobody else could see it stays unseen until the profile is next saved.
  add column shows_home_course boolean not null default false;
