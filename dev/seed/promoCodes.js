import { DAY, shift } from '@nogoya/rules';

export function seedPromoCodes({ db, now }) {
  const usual = {
    kind: 'percent',
    validFrom: shift(now, -90 * DAY),
    validTo: shift(now, 3650 * DAY),
    maxUses: 1_000_000,
    perPatientLimit: 100,
  };
  return db
    .insertInto('promoCodes')
    .values([
      { ...usual, code: 'SANTE20', value: 20 },
      { ...usual, code: 'GRATUIT', value: 100 },
      { ...usual, code: 'RENTREE', kind: 'fixed', value: 2000, validTo: shift(now, -30 * DAY) },
    ])
    .execute();
}
