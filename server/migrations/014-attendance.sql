alter table appointments
  add column chose_chat_at timestamptz,
  -- When the doctor has announced a delay.
  add column expected_at timestamptz,
  -- Until Pay, a null dependant_id does not mean the account holder.
  add column is_person_known boolean not null default false,
  -- The booking whose late payment released this hold.
  add column replaced_by_id uuid references appointments;
update appointments set is_person_known = true
  where status = 'pending_payment' and id in (select appointment_id from payments);

-- When sound reached the patient, by her phone's word.
create table call_sounds (
  stay_id uuid not null references call_stays on delete cascade,
  started_at timestamptz not null,
  -- Where it ends unless the phone says again that it goes on.
  lapses_at timestamptz,
  ended_at timestamptz
);
create index call_sounds_by_stay on call_sounds (stay_id);
create unique index call_sounds_one_open on call_sounds (stay_id) where ended_at is null;

-- One row: when a server process last ran. Before the first one, none is known to have.
create table heartbeat (at timestamptz not null);
insert into heartbeat values ('epoch');

create table outages (
  started_at timestamptz not null,
  ended_at timestamptz primary key
);
