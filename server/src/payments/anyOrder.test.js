import { bookingsIn, checkoutIdOf } from '@nogoya/dev/testing/bookings.js';
import { chooserFrom } from '@nogoya/dev/testing/chooser.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { DAY, HOLD_MS, HOUR, MINUTE, PROVIDERS, SECOND } from '@nogoya/rules';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

const RUNS = Number(process.env.BOOKING_RUNS ?? 20);
const FIRST_SEED = Number(process.env.BOOKING_SEED ?? 1);
// Runs that share a clock go side by side, which on PostgreSQL also makes them race.
const SIDE_BY_SIDE = 20;
const STEPS = 10;
const FEE_XOF = 7_777;
const JUMPS = [0, 0, 0, 0, 0, 0, 31 * SECOND, 4 * MINUTE, 11 * MINUTE, 11 * MINUTE];

const world = serverUnderTest();
const { slot, promo, actionsOn, settle } = bookingsIn(world);

const rowsOf = async query => (await query.execute(world.db)).rows;

/** Pairs of ids: a hold that expired unpaid, and one that the same patient made after it. */
const sameNeeds = [];

/** Gives one patient's next step, which is whatever a person or a provider might do. */
async function actorOf(patient, { slots, codes, checkouts }, pick) {
  const mine = [];
  const opened = [];
  const mostlyLast = list => pick([list.at(-1), list.at(-1), list.at(-1), pick(list)]);
  const act = (name, body) => mostlyLast(mine).act(name, body);

  async function hold() {
    const answer = await patient.post('/appointments', { slotId: pick(slots).id, mode: 'chat' });
    if (answer.status !== 200) return answer;
    mine.push(actionsOn(patient, answer.body.id));
    const expired = sql`select id from appointments where patient_id = ${patient.id} and status = 'expired'`;
    for (const { id } of await rowsOf(sql`${expired} and id <> ${answer.body.id}`))
      sameNeeds.push([id, answer.body.id]);
    return answer;
  }
  async function pay() {
    const answer = await mostlyLast(mine).pay(pick(PROVIDERS));
    if (answer.body.checkoutUrl) {
      opened.push(checkoutIdOf(answer.body.checkoutUrl));
      checkouts.add(opened.at(-1));
    }
    return answer;
  }
  async function answer() {
    const id = mostlyLast(opened);
    const endings = [{}, {}, { callbacks: 2 }, { outcome: 'failed' }];
    // A provider that has said "expired" can take money only if it says so afterwards.
    if (!(await world.standIns.wallets.find(id)).isLapsed)
      endings.push({ callbacks: 0 }, { delayMs: 10.5 * MINUTE });
    await settle(id, pick(endings));
  }
  async function payForAnother() {
    await hold();
    await pay();
    for (const id of opened.slice(-2)) await settle(id);
  }
  const callAgain = async () => ({
    status: (await world.standIns.wallets.notify(pick(opened))) || 200,
  });
  const applyCode = () => act('promo', { code: pick(codes).code });
  const reschedule = () => act('reschedule', { slotId: pick(slots).id });
  const cancel = () => act(pick(['cancel', 'cancel', 'release']));

  // Some begin with a checkout that will outlive its hold.
  if (pick([true, false])) await hold().then(() => mine.length > 0 && pay());

  return () =>
    pick([
      hold,
      ...(mine.length > 0
        ? [hold, pay, pay, pay, pay, applyCode, applyCode, reschedule, cancel]
        : []),
      ...(opened.length > 0
        ? [
            answer,
            answer,
            answer,
            answer,
            answer,
            callAgain,
            reschedule,
            payForAnother,
            payForAnother,
          ]
        : []),
    ])();
}

async function startRun(seed, checkouts) {
  const doctor = await world.doctor({ feeXof: FEE_XOF });
  const slots = [await slot(doctor, 35 * MINUTE), await slot(doctor, 3 * HOUR)];
  slots.push(await slot(doctor, 5 * HOUR), await slot(doctor, 6 * HOUR));
  const percent = await promo({ value: 33, maxUses: 1 });
  const codes = [percent, percent, await promo({ kind: 'fixed', value: 9_000, maxUses: 1 })];
  return Promise.all(
    [0, 1].map(async index =>
      actorOf(await world.patient(), { slots, codes, checkouts }, chooserFrom(seed * 2 + index)),
    ),
  );
}

async function expectSlotsAndCodesAgree() {
  const live = sql`select count(*) from appointments where status not in ('cancelled', 'expired')`;
  const spent = sql`select count(*) from appointments where status_event = 'doctor_absent'`;
  expect(
    await rowsOf(sql`select to_json(slots) as wrong from slots where
        (${live} and slot_id = slots.id) + (${spent} and slot_id = slots.id) <> (status <> 'free')::int
      union all select to_json(promo_codes) from promo_codes
      where used_count <> (${live} and confirmed_at is not null and promo_code_id = promo_codes.id)`),
  ).toEqual([]);
}

async function expectOneAppointmentForEachNeed() {
  const rows = await rowsOf(sql`select id from appointments where confirmed_at is not null`);
  const confirmed = new Set(rows.map(({ id }) => id));
  expect(sameNeeds.filter(pair => pair.every(id => confirmed.has(id)))).toEqual([]);
}

/** The providers' own books are the reference, not the server's. */
async function expectEveryFrancPlaced(checkouts, seen) {
  const payments =
    await rowsOf(sql`select checkout_id, cause, status_event, refunds.status as refund,
      coalesce(refunds.amount_xof, 0) as refunded_xof,
      case when confirming and appointments.status not in ('cancelled', 'expired')
        then total_xof else 0 end as kept_xof
    from payments join appointments on appointments.id = appointment_id
    left join refunds on payment_id = payments.id`);
  const stored = new Set(payments.map(payment => payment.checkoutId));
  expect([...checkouts].filter(givenOut => !stored.has(givenOut))).toEqual([]);

  for (const { checkoutId, keptXof, refundedXof, refund, cause, statusEvent } of payments) {
    const { state, amount, refunded = false } = await world.standIns.wallets.find(checkoutId);
    expect(keptXof + refundedXof).toBe(state === 'succeeded' ? amount : 0);
    expect(Math.min(keptXof, refundedXof)).toBe(0);
    expect(refunded).toBe(refund === 'paid');
    if (state === 'succeeded') seen[cause ?? statusEvent] = (seen[cause ?? statusEvent] ?? 0) + 1;
  }
  expect(
    await rowsOf(sql`select id from appointments where confirmed_at is not null and total_xof > 0
      and not exists(select from payments where appointment_id = appointments.id and confirming)`),
  ).toEqual([]);
}

it(
  'in any order of events, a slot has one live appointment and each franc one place',
  { timeout: 2 * MINUTE + RUNS * SECOND },
  async ({ annotate, onTestFailed }) => {
    const seen = {};
    let seed = FIRST_SEED;
    onTestFailed(() => console.error(`Repeat with BOOKING_SEED=${seed}`));

    for (; seed < FIRST_SEED + RUNS; seed += SIDE_BY_SIDE) {
      const checkouts = new Set();
      const pick = chooserFrom(-seed);
      const runs = Array.from({ length: SIDE_BY_SIDE }, (_, index) =>
        startRun(seed + index, checkouts),
      );
      const actors = (await Promise.all(runs)).flat();
      await world.advance(HOLD_MS);

      for (let step = 0; step < STEPS; step++) {
        const jumpMs = pick(JUMPS);
        const [answers] = await Promise.all([
          Promise.all(actors.map(actor => actor())),
          jumpMs && world.advance(jumpMs),
        ]);
        expect(answers.filter(answer => answer?.status >= 500)).toEqual([]);
        await expectSlotsAndCodesAgree();
        await expectOneAppointmentForEachNeed();
      }

      await world.advance(HOUR + MINUTE);
      await expectEveryFrancPlaced(checkouts, seen);
      await expectSlotsAndCodesAgree();
      await rowsOf(sql`truncate hospitals, patients, promo_codes, dev.entries cascade`);
      sameNeeds.length = 0;
      await world.advance(DAY);
    }

    await annotate(`${RUNS} runs. What became of each payment: ${JSON.stringify(seen)}`);
    expect(Object.keys(seen).length).toBeGreaterThanOrEqual(3);
  },
);
