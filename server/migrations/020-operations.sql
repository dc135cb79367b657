-- The hospital as it was at the payment, so that a past day's ledger never changes.
alter table payments add column hospital_id uuid references hospitals, add column hospital_name text;
update payments set hospital_id = hospitals.id, hospital_name = hospitals.name
  from appointments join doctors on doctors.id = doctor_id join hospitals on hospitals.id = doctors.hospital_id
  where appointments.id = appointment_id;
alter table payments alter hospital_id set not null, alter hospital_name set not null;

drop index payments_to_poll;
create index payments_to_poll on payments (provider, next_poll_at) where next_poll_at is not null;
create index payments_by_reference on payments (upper(provider_ref));
create index refunds_by_reference on refunds (upper(replace(reference, ' ', '')));

-- Kept after deletion for as long as parting_contact, so that a refund by hand can still be paid.
alter table patients add column parting_phone text;
update patients set parting_phone = parting_contact where parting_contact not like '%@%';
drop index patients_parting;
create index patients_parting on patients (id) where coalesce(parting_contact, parting_phone) is not null;

alter table credentials add column expires_at timestamptz not null default now() + interval '90 days';
create index access_log_of_staff on access_log (at, id) where doctor_id is null;

-- Days on which weekly hours give no slot: a doctor's leave or, with no doctor, a public holiday.
create table days_off (
  id uuid primary key default gen_random_uuid(),
  doctor_id uuid references doctors,
  first_day date not null,
  last_day date not null check (first_day <= last_day),
  name text,
  cancels_bookings boolean not null,
  unique nulls not distinct (doctor_id, last_day, first_day)
);
