create table messages (
  id uuid primary key default gen_random_uuid(),
  appointment_id uuid not null references appointments,
  seq integer not null,
  sender_role text not null check (sender_role in ('patient', 'doctor')),
  client_temp_id text not null,
  body text,
  attachment_id uuid references documents,
  sent_at timestamptz not null,
  read_at timestamptz,
  unique (appointment_id, seq),
  unique (appointment_id, sender_role, client_temp_id)
);
