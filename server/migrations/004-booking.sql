create table promo_codes (
  id uuid primary key default gen_random_uuid(),
  code text not null unique,
  kind text not null check (kind in ('percent', 'fixed')),
  value integer not null check (value > 0),
  valid_from timestamptz not null,
  valid_to timestamptz not null,
  max_uses integer not null,
  used_count integer not null default 0,
  per_patient_limit integer not null
);

create table appointments (
  id uuid primary key default gen_random_uuid(),
  patient_id uuid not null references patients,
  dependant_id uuid references dependants,
  doctor_id uuid not null references doctors,
  slot_id uuid not null references slots,
  starts_at timestamptz not null,
  duration_min integer not null,
  mode text not null check (mode in ('video', 'chat')),
  reason text,
  status text not null check (
    status in ('pending_payment', 'confirmed', 'in_progress', 'completed', 'cancelled', 'no_show', 'expired')
  ),
  -- The transition that led to the status, and who caused it.
  status_event text,
  status_by text,
  promo_code_id uuid references promo_codes,
  price_xof integer not null,
  discount_xof integer not null default 0,
  total_xof integer not null check (total_xof = price_xof - discount_xof and total_xof >= 0),
  created_at timestamptz not null,
  held_until timestamptz not null,
  confirmed_at timestamptz,
  join_attempted_at timestamptz,
  started_at timestamptz,
  completed_at timestamptz,
  receipt_no bigint
);
create sequence receipt_numbers;
create unique index appointments_one_per_slot on appointments (slot_id)
  where status not in ('cancelled', 'expired');
create unique index appointments_one_hold_per_account on appointments (patient_id)
  where status = 'pending_payment';
create index appointments_by_patient on appointments (patient_id, starts_at, id);
create index appointments_by_doctor on appointments (doctor_id, starts_at, id);
create index appointments_holds on appointments (held_until) where status = 'pending_payment';
create index appointments_booked on appointments (starts_at)
  where status in ('confirmed', 'in_progress');
create index appointments_upcoming_by_doctor on appointments (doctor_id)
  where status in ('pending_payment', 'confirmed', 'in_progress');

-- A use is reserved at Pay, and counted once the appointment is confirmed.
create table promo_uses (
  appointment_id uuid not null references appointments,
  promo_code_id uuid not null references promo_codes,
  patient_id uuid not null references patients,
  counted boolean not null,
  primary key (appointment_id, promo_code_id)
);
create index promo_uses_reserved on promo_uses (promo_code_id) where not counted;
create index promo_uses_by_patient on promo_uses (patient_id, promo_code_id);

-- Staff read these, so the patient picks a kind and writes no free text.
create table problem_reports (
  appointment_id uuid primary key references appointments,
  kind text not null,
  status text not null check (status in ('open', 'upheld', 'rejected')),
  reported_at timestamptz not null,
  decided_at timestamptz,
  answer text
);
create index problem_reports_open on problem_reports (reported_at, appointment_id)
  where status = 'open';
