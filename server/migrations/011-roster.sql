-- Minutes count from midnight in Abidjan, and weekday 0 is Sunday.
create table weekly_hours (
  doctor_id uuid not null references doctors,
  weekday integer not null check (weekday between 0 and 6),
  from_min integer not null,
  until_min integer not null check (from_min < until_min and until_min <= 1440),
  duration_min integer not null check (duration_min in (15, 30)),
  primary key (doctor_id, weekday, from_min)
);

alter table doctors add column slots_filled_until timestamptz;
alter table slots add column from_hours boolean not null default false;
create index slots_withdrawn_from_hours on slots (doctor_id, starts_at) where withdrawn and from_hours;
