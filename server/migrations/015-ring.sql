-- A patient's seat in a waiting room that nobody is watching. It is not in the call.
alter table call_seats add column standby boolean not null default false;

alter table appointments
  add column is_doctor_waiting boolean not null default false,
  add column rings_until timestamptz;
