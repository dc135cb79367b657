-- One row for each checkout whose address was given out.
create table payments (
  id uuid primary key default gen_random_uuid(),
  attempt bigint generated always as identity,
  appointment_id uuid not null references appointments,
  provider text not null check (provider in ('wave', 'orange_money')),
  amount_xof integer not null check (amount_xof > 0),
  promo_code_id uuid references promo_codes,
  -- The checkout's name at the provider, then the transaction's once there is one.
  provider_ref text,
  status text not null check (status in ('initiated', 'pending', 'succeeded', 'failed', 'refunded')),
  order_ref text unique,
  checkout_id text,
  checkout_url text,
  callback_key text,
  -- The patient has moved on from this checkout, so it is closed if the provider allows it.
  unwanted boolean not null default false,
  -- Null once the provider has given its last word, or staff have taken over.
  next_poll_at timestamptz,
  confirming boolean not null default false,
  received_at timestamptz,
  doubt text check (doubt in ('mismatch', 'unanswered')),
  doubt_detail text,
  doubt_resolution text,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  unique (provider, callback_key)
);
create index payments_by_appointment on payments (appointment_id);
create unique index payments_one_confirms on payments (appointment_id) where confirming;
create index payments_to_poll on payments (next_poll_at) where next_poll_at is not null;
create index payments_by_day on payments (received_at) where received_at is not null;
create index payments_in_doubt on payments (attempt)
  where doubt is not null and doubt_resolution is null;

create table refunds (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null unique references payments,
  amount_xof integer not null,
  -- The event of the status table, or why a payment confirmed nothing.
  cause text,
  status text not null check (status in ('requested', 'paid')),
  reference text,
  requested_at timestamptz not null,
  -- Null while requested means that staff must pay it.
  next_try_at timestamptz,
  paid_at timestamptz
);
create index refunds_to_try on refunds (next_try_at) where next_try_at is not null;
create index refunds_requested on refunds (requested_at, id) where status = 'requested';
create index refunds_by_day on refunds (paid_at) where paid_at is not null;
