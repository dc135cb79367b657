create table hospitals (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  city text not null,
  region text not null,
  accredited boolean not null
);

create table doctors (
  id uuid primary key default gen_random_uuid(),
  hospital_id uuid not null references hospitals,
  full_name text not null,
  specialty text not null,
  licence_no text not null unique,
  bio text not null default '',
  languages text[] not null,
  modes text[] not null check (modes <@ array['video', 'chat']),
  fee_xof integer not null check (fee_xof >= 0),
  active boolean not null default true,
  search_text text not null default '',
  specialty_key text generated always as (split_part(search_text, ' ', 2)) stored,
  city_key text generated always as (split_part(search_text, ' ', 4)) stored,
  next_slot_at timestamptz,
  -- The order of the search: a doctor with no free slot comes last.
  soonest_at timestamptz generated always as (coalesce(next_slot_at, '9999-01-01T00:00:00Z')) stored
);
create index doctors_soonest on doctors (soonest_at, id) where active;
create index doctors_by_specialty on doctors (specialty_key, soonest_at, id) where active;
create index doctors_by_city on doctors (city_key, soonest_at, id) where active;
create index doctors_by_hospital on doctors (hospital_id, soonest_at, id);

create table slots (
  id uuid primary key default gen_random_uuid(),
  doctor_id uuid not null references doctors,
  starts_at timestamptz not null,
  duration_min integer not null check (duration_min in (15, 30)),
  status text not null default 'free' check (status in ('free', 'held', 'booked')),
  held_until timestamptz,
  withdrawn boolean not null default false
);
create unique index slots_by_doctor on slots (doctor_id, starts_at) where not withdrawn;
