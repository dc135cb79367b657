-- All that is kept of a call: when each side came and left.
create table call_stays (
  id uuid primary key default gen_random_uuid(),
  appointment_id uuid not null references appointments,
  role text not null check (role in ('patient', 'doctor')),
  started_at timestamptz not null,
  ended_at timestamptz
);
create index call_stays_by_appointment on call_stays (appointment_id);

-- Where to send the frames for someone who is in a call now. The row goes when they leave.
create table call_seats (
  appointment_id uuid not null references appointments,
  role text not null,
  stay_id uuid not null references call_stays on delete cascade,
  socket_id uuid not null,
  peer_id text not null,
  adapts boolean not null,
  -- When the process that holds the socket last answered for it.
  vouched_at timestamptz not null,
  primary key (appointment_id, role)
);
create index call_seats_by_socket on call_seats (socket_id);
