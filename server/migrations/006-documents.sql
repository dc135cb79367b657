create table documents (
  id uuid primary key default gen_random_uuid(),
  patient_id uuid not null references patients,
  dependant_id uuid references dependants,
  appointment_id uuid references appointments,
  title text not null,
  type text not null check (type in ('lab', 'imaging', 'report', 'photo', 'other')),
  mime_type text not null,
  size_bytes integer not null,
  width integer,
  height integer,
  storage_path text not null,
  thumbnail_path text,
  uploaded_by text not null check (uploaded_by in ('patient', 'doctor')),
  -- Names the attempt that brought the file, so that repeating it adds no second copy.
  upload_key text unique,
  created_at timestamptz not null
);
create index documents_by_patient on documents (patient_id, created_at, id);
create index documents_by_appointment on documents (appointment_id) where appointment_id is not null;

-- Stored files that no document points to, each removed once its time has come.
create table loose_files (
  path text primary key,
  remove_at timestamptz not null
);
create index loose_files_due on loose_files (remove_at);

-- A resumable upload lives here until it is whole, so that any process can take its next bytes.
create table uploads (
  id uuid primary key,
  patient_id uuid references patients,
  doctor_id uuid references doctors,
  size_bytes integer not null,
  received_bytes integer not null default 0 check (received_bytes <= size_bytes),
  expires_at timestamptz not null,
  check (num_nonnulls(patient_id, doctor_id) = 1)
);
create index uploads_by_patient on uploads (patient_id);
create index uploads_lapsed on uploads (expires_at);

create table upload_parts (
  upload_id uuid not null references uploads on delete cascade,
  start_byte integer not null,
  sealed bytea not null,
  primary key (upload_id, start_byte)
);
-- Encrypted bytes do not compress.
alter table upload_parts alter column sealed set storage external;
