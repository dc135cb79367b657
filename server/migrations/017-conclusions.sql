-- Every version that the doctor wrote. The patient sees the highest.
create table conclusions (
  appointment_id uuid not null references appointments,
  version integer not null,
  patient_id uuid not null references patients,
  -- The person seen and the doctor, as they were then.
  person jsonb not null,
  doctor jsonb not null,
  advice text not null,
  warning_signs text,
  tests jsonb not null,
  referral text,
  follow_up_on date,
  written_at timestamptz not null,
  primary key (appointment_id, version)
);
create index conclusions_by_patient on conclusions (patient_id, written_at, appointment_id);

-- What a consultation leaves the patient to do.
create table tasks (
  id uuid primary key default gen_random_uuid(),
  patient_id uuid not null references patients,
  dependant_id uuid references dependants,
  doctor_id uuid not null references doctors,
  appointment_id uuid not null references appointments,
  kind text not null check (kind in ('result', 'follow_up', 'renewal')),
  test text,
  prescription_id uuid references prescriptions,
  due_on date,
  shows_at timestamptz not null,
  lapses_at timestamptz not null,
  -- When its notice goes, or went. Null while none is planned.
  remind_at timestamptz,
  closed_as text check (closed_as in ('done', 'dismissed'))
);
create index tasks_by_patient on tasks (patient_id);

alter table notices
  -- Its reason has gone. The row stays for the phones to be told so.
  add column is_withdrawn boolean not null default false,
  add column pushed_at timestamptz,
  -- The place of its SMS in the queue, 0 being the first.
  add column urgency smallint not null default 3,
  -- The tries that the gateway accepted, or may have.
  add column fallback_sends smallint not null default 0;
update notices set fallback_sends = 1 where fallback_sent_by is not null and kind = 'doctor_waiting';
update notices
  set urgency = case
    when fallback_waits_for_day then 4
    when kind in ('doctor_waiting', 'message') then 0
    when kind = 'min15' then 1
    else 2
  end
  where fallback_at is not null and kind <> 'h24';
alter table notices alter column urgency set default 2, drop column fallback_waits_for_day;
create index notices_fallback_due on notices (urgency, fallback_at) where fallback_at is not null;
drop index notices_one_nudge;

insert into notices (patient_id, appointment_id, kind, details, send_at, expires_at, taken_at)
  select patient_id, id, 'starting',
    jsonb_build_object('mode', mode,
      'startsAt', to_char(starts_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')),
    starts_at, starts_at + interval '30 minutes', confirmed_at
  from appointments where status = 'confirmed' and join_attempted_at is null;

-- The treatments that are under way get their task, and their notice unless it is already met.
insert into tasks (patient_id, dependant_id, doctor_id, appointment_id, kind, prescription_id, due_on, shows_at, lapses_at)
  select patient_id, dependant_id, doctor_id, appointment_id, 'renewal', id, due_on,
    (due_on - 7 + time '09:00') at time zone 'UTC', (due_on + 30)::timestamp at time zone 'UTC'
  from prescriptions, lateral (
    select (issued_at at time zone 'UTC')::date + min(days::integer) as due_on
    from jsonb_path_query(items, '$[*].durationDays ? (@ >= 28)') as days
  ) as shortest
  where revoked_at is null and due_on >= (now() at time zone 'UTC')::date;

with planned as (
  update tasks
  set remind_at = greatest(shows_at, date_bin('1 day', now(), '2000-01-01 09:00Z') + interval '24 hours')
  where not exists (
    select from tasks newer join prescriptions on prescriptions.id = newer.prescription_id
    where newer.patient_id = tasks.patient_id and newer.doctor_id = tasks.doctor_id
      and newer.dependant_id is not distinct from tasks.dependant_id
      and issued_at > (select issued_at from prescriptions where id = tasks.prescription_id)
  ) and not exists (
    select from appointments visit
    where visit.patient_id = tasks.patient_id and visit.doctor_id = tasks.doctor_id
      and visit.dependant_id is not distinct from tasks.dependant_id
      and status in ('confirmed', 'in_progress', 'completed')
      and (starts_at at time zone 'UTC')::date between due_on - 7 and due_on
  )
  returning *
)
insert into notices (patient_id, appointment_id, kind, details, send_at, expires_at, fallback_at, urgency)
  select patient_id, appointment_id, kind,
    jsonb_build_object('taskId', id, 'dueOn', due_on, 'doctorId', doctor_id, 'dependantId', dependant_id),
    remind_at, (due_on + 2)::timestamp at time zone 'UTC', remind_at + interval '30 minutes', 4
  from planned;
