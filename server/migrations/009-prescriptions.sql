create table prescriptions (
  id uuid primary key default gen_random_uuid(),
  appointment_id uuid not null references appointments,
  patient_id uuid not null references patients,
  dependant_id uuid references dependants,
  doctor_id uuid not null references doctors,
  verify_code text not null unique,
  -- The person seen and the doctor, as they were at issue.
  person jsonb not null,
  doctor jsonb not null,
  items jsonb not null,
  issued_at timestamptz not null,
  valid_until date not null,
  revoked_at timestamptz
);
create index prescriptions_by_patient on prescriptions (patient_id, issued_at, id);
create index prescriptions_by_appointment on prescriptions (appointment_id);
