-- Each process searches the doctors in memory, and asks only for those that have changed.
alter table doctors drop column soonest_at;
create index doctors_by_hospital on doctors (hospital_id);

-- The transaction that wrote the row last.
alter table doctors add column changed_in xid8 not null default pg_current_xact_id();
create index doctors_by_change on doctors (changed_in);

create function note_doctor_change() returns trigger language plpgsql as $$
begin
  new.changed_in = pg_current_xact_id();
  return new;
end $$;
create trigger note_change before update on doctors
  for each row execute function note_doctor_change();

create function note_hospital_change() returns trigger language plpgsql as $$
begin
  update doctors set changed_in = pg_current_xact_id() where hospital_id = new.id;
  return new;
end $$;
create trigger note_change after update on hospitals
  for each row when (old is distinct from new) execute function note_hospital_change();
