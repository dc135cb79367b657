-- A row is made at the first sign-in and gets its profile afterwards. Deletion empties it and
-- leaves the row, which the kept appointments, payments and prescriptions point to.
create table patients (
  id uuid primary key default gen_random_uuid(),
  auth_user_id text not null unique default gen_random_uuid(),
  sign_in_phone text unique,
  sign_in_email text unique,
  full_name text,
  birth_date date,
  sex text check (sex in ('F', 'M', 'other')),
  phone text,
  notes text,
  language text not null check (language in ('fr', 'en')),
  consent_version text,
  consented_at timestamptz,
  sms_reminders boolean not null default true,
  message_notices boolean not null default true,
  -- Kept after deletion only until an open refund has been announced.
  parting_contact text,
  created_at timestamptz not null,
  deleted_at timestamptz
);

create table dependants (
  id uuid primary key default gen_random_uuid(),
  patient_id uuid not null references patients,
  full_name text,
  birth_date date,
  sex text check (sex in ('F', 'M', 'other')),
  weight_kg double precision check (weight_kg between 0.5 and 300),
  weighed_on date,
  notes text,
  created_at timestamptz not null,
  deleted_at timestamptz
);
create index dependants_by_patient on dependants (patient_id);

create table sign_in_codes (
  address text primary key,
  sealed_code text not null,
  tries integer not null default 0,
  sent_at timestamptz,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  patient_id uuid not null references patients,
  salt text not null,
  generation integer not null default 0,
  device_name text,
  push_token text unique,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index sessions_by_patient on sessions (patient_id);
create index sessions_lapsed on sessions (expires_at);

create table credentials (
  id uuid primary key default gen_random_uuid(),
  role text not null check (role in ('doctor', 'staff')),
  doctor_id uuid references doctors,
  holder text not null,
  token_hash text not null unique,
  created_at timestamptz not null,
  revoked_at timestamptz,
  check ((role = 'doctor') = (doctor_id is not null))
);

create table access_log (
  id bigint generated always as identity primary key,
  credential_id uuid not null references credentials,
  doctor_id uuid references doctors,
  patient_id uuid references patients,
  action text not null,
  subject_id uuid,
  at timestamptz not null
);
create index access_log_by_patient on access_log (patient_id, at desc);
create index patients_by_phone on patients (phone);
create index patients_parting on patients (id) where parting_contact is not null;
