create table reminders (
  id uuid primary key default gen_random_uuid(),
  appointment_id uuid not null references appointments,
  kind text not null check (kind in ('h24', 'min15')),
  send_at timestamptz not null,
  sent boolean not null default false
);
