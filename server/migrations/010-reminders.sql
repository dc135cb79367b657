-- Everything that the server tells a patient unasked. Reminders are the kinds h24 and min15.
create table notices (
  id uuid primary key default gen_random_uuid(),
  patient_id uuid not null references patients,
  appointment_id uuid references appointments,
  kind text not null,
  details jsonb not null,
  send_at timestamptz not null,
  expires_at timestamptz not null,
  -- When the job took it. At or after expires_at, it was too late to send.
  taken_at timestamptz,
  shown_at timestamptz,
  -- The fallback is an SMS, or an e-mail for an account with no proven number.
  fallback_at timestamptz,
  fallback_tries integer not null default 0,
  fallback_waits_for_day boolean not null default false,
  fallback_to text,
  fallback_sent_by text check (fallback_sent_by in ('sms', 'email'))
);
create index notices_due on notices (send_at) where taken_at is null;
create index notices_fallback_due on notices (fallback_waits_for_day, fallback_at)
  where fallback_at is not null;
create index notices_by_patient on notices (patient_id);
create unique index notices_one_nudge on notices (appointment_id, kind)
  where kind in ('message', 'doctor_waiting');

-- Notices taken but not yet accepted by the push gateway. A row outlives a killed process.
create table push_batches (
  id bigint generated always as identity primary key,
  notice_ids uuid[] not null,
  tries integer not null default 0,
  retry_at timestamptz not null
);
