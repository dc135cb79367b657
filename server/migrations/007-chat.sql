-- seq numbers a thread's messages from 1 with no gap, so a client can tell what it has missed.
create table messages (
  id uuid primary key default gen_random_uuid(),
  appointment_id uuid not null references appointments,
  seq integer not null,
  sender_role text not null check (sender_role in ('patient', 'doctor')),
  client_temp_id text not null,
  body text,
  attachment_id uuid references documents on delete set null,
  sent_at timestamptz not null,
  read_at timestamptz,
  unique (appointment_id, seq),
  unique (appointment_id, sender_role, client_temp_id)
);
create index messages_unread on messages (appointment_id, sender_role, seq) where read_at is null;
create index messages_by_attachment on messages (attachment_id) where attachment_id is not null;
