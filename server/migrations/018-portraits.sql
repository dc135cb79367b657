alter table doctors add column sex text check (sex in ('F', 'M'));

-- A new photo gets a new id, so a phone never has to ask whether its copy is current.
create table portraits (
  id uuid primary key default gen_random_uuid(),
  small bytea not null,
  large bytea not null
);
alter table doctors add column portrait_id uuid references portraits on delete set null;
create index doctors_by_portrait on doctors (portrait_id);

-- Each process now works out a doctor's search words as it reads the row.
alter table doctors drop column specialty_key, drop column city_key, drop column search_text;
