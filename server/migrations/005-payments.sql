create table payments (
  id uuid primary key default gen_random_uuid(),
  appointment_id uuid not null references appointments,
  provider text not null check (provider in ('wave', 'orange_money')),
  amount_xof integer not null,
  provider_ref text,
  status text not null check (status in ('initiated', 'pending', 'succeeded', 'failed', 'refunded')),
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index payments_by_appointment on payments (appointment_id);

create table refunds (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null unique references payments,
  amount_xof integer not null,
  status text not null check (status in ('requested', 'paid')),
  reference text,
  requested_at timestamptz not null,
  paid_at timestamptz
);
