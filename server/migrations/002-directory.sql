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
  next_slot_at timestamptz
);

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
