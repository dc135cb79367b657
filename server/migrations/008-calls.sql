-- All that is kept of a call: when each side came and left.
create table call_stays (
  id uuid primary key default gen_random_uuid(),
  appointment_id uuid not null references appointments,
  role text not null check (role in ('patient', 'doctor')),
  started_at timestamptz not null,
  ended_at timestamptz
);
create index call_stays_by_appointment on call_stays (appointment_id);
