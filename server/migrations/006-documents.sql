create table documents (
  id uuid primary key default gen_random_uuid(),
  patient_id uuid not null references patients,
  dependant_id uuid references dependants,
  appointment_id uuid references appointments,
  title text not null,
  type text not null check (type in ('lab', 'imaging', 'report', 'photo', 'other')),
  mime_type text not null,
  size_bytes integer not null,
  storage_path text not null,
  uploaded_by text not null check (uploaded_by in ('patient', 'doctor')),
  created_at timestamptz not null
);
create index documents_by_patient on documents (patient_id, created_at, id);
