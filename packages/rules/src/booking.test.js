import { describe, expect, it } from 'vitest';
import { formatMoney, priceOf } from './money.js';
import { STATUSES, transitionFor } from './status.js';
import { DAY, HOUR, MINUTE, shift } from './time.js';
import {
  canChange,
  canReportProblem,
  isOverlapping,
  joinState,
  refundDueAt,
  threadState,
} from './windows.js';

describe('the price', () => {
  it.each([
    [10_000, { kind: 'percent', value: 20 }, 2_000],
    [7_777, { kind: 'percent', value: 33 }, 2_566],
    [100, { kind: 'percent', value: 29 }, 29],
    [5_000, { kind: 'fixed', value: 1_500 }, 1_500],
    [5_000, { kind: 'fixed', value: 9_000 }, 5_000],
    [5_000, null, 0],
  ])('of %i with %j has a discount of %i', (priceXof, promo, discountXof) => {
    expect(priceOf(priceXof, promo)).toEqual({
      priceXof,
      discountXof,
      totalXof: priceXof - discountXof,
    });
  });

  it('is written with ordinary spaces', () => {
    expect([0, 500, 8_000, 1_250_000].map(formatMoney)).toEqual([
      '0 FCFA',
      '500 FCFA',
      '8 000 FCFA',
      '1 250 000 FCFA',
    ]);
  });
});

describe('the windows', () => {
  const startsAt = '2027-03-05T10:00:00Z';
  const confirmed = { status: 'confirmed', mode: 'video', startsAt, confirmedAt: startsAt };
  const completed = { ...confirmed, status: 'completed', completedAt: startsAt };
  const at = ms => shift(startsAt, ms);

  it('allow a change until exactly 2 hours before', () => {
    expect([-2 * HOUR, -2 * HOUR + 1].map(ms => canChange(confirmed, at(ms)))).toEqual([
      true,
      false,
    ]);
  });

  it('include both ends of the join window', () => {
    expect(
      [-5 * MINUTE - 1, -5 * MINUTE, 30 * MINUTE, 30 * MINUTE + 1].map(ms =>
        joinState(confirmed, at(ms)),
      ),
    ).toEqual(['early', 'open', 'open', 'closed']);
  });

  it('give 7 days to write and to report a problem', () => {
    expect([7 * DAY - 1, 7 * DAY].map(ms => threadState(completed, at(ms)))).toEqual([
      'open',
      'read_only',
    ]);
    expect([7 * DAY, 7 * DAY + 1].map(ms => canReportProblem(completed, at(ms)))).toEqual([
      true,
      false,
    ]);
  });

  it('let slots stand back to back', () => {
    const overlapsAt = minutes =>
      isOverlapping(
        { startsAt, durationMin: 30 },
        { startsAt: at(minutes * MINUTE), durationMin: 15 },
      );
    expect([-15, -14, 29, 30].map(overlapsAt)).toEqual([false, true, true, false]);
  });

  it('leave the weekend out of a refund’s delay', () => {
    expect(refundDueAt({ requestedAt: startsAt })).toEqual(at(7 * DAY));
  });
});

describe('the status table', () => {
  it('takes a repeated event as no change', () => {
    expect(
      transitionFor({ status: 'completed', statusEvent: 'completed' }, 'completed'),
    ).toBeNull();
  });

  it.each(STATUSES.filter(status => status !== 'in_progress'))(
    'refuses to complete from %s',
    status => {
      expect(() => transitionFor({ status }, 'completed')).toThrow('wrong_status');
    },
  );
});
