alter table patients
  add column weight_kg double precision check (weight_kg between 0.5 and 300),
  add column weighed_on date,
  -- The PIN's hash, and its own random key sealed under SECRETS, so that a rotation can reseal it.
  add column pin_hash text,
  add column pin_key text,
  -- Rises at each change, which tells a phone that the PIN it holds is an old one.
  add column pin_version integer not null default 0,
  add column pin_reset_at timestamptz,
  add column pin_blocked_until timestamptz,
  -- When the last reset stopped being pending.
  add column pin_reset_ended_at timestamptz;
create index patients_pin_resets on patients (pin_reset_at) where pin_reset_at is not null;

update patients set consent_version = null, consented_at = null where consent_version = 'unknown';

-- Signs the number and the code of the session's last change of number, to know a repeat of it.
alter table sessions add column phone_proof text;
