import { bookingsIn } from '@nogoya/dev/testing/bookings.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { MINUTE, PROVIDERS, shift } from '@nogoya/rules';
import { expect, it, vi } from 'vitest';
import pollPayments from './pollPayments.js';

const world = serverUnderTest();
const { hold, settle } = bookingsIn(world);

it.each([PROVIDERS, PROVIDERS.toReversed()])(
  'finds a lost callback of %s’s while %s hangs on many checkouts',
  async (working, hung) => {
    const [paid, other] = [await hold(), await hold()];
    await settle(await paid.checkout(working), { callbacks: 0 });
    await world.db
      .updateTable('payments')
      .set({ nextPollAt: world.now() })
      .where('appointmentId', '=', paid.id)
      .execute();
    const earlier = shift(world.now(), -MINUTE);
    const open = {
      appointmentId: other.id,
      hospitalId: other.doctor.hospitalId,
      hospitalName: 'CHU',
      provider: hung,
      amountXof: 1,
      status: 'pending',
    };
    await world.db
      .insertInto('payments')
      .values(
        Array(60).fill({ ...open, nextPollAt: earlier, createdAt: earlier, updatedAt: earlier }),
      )
      .execute();

    let answer;
    const read = vi.spyOn(world.newContext().wallets[hung], 'read');
    read.mockReturnValue(new Promise(resolve => (answer = resolve)));
    const polls = Promise.all(pollPayments.map(job => job.run(world.newContext())));
    await expect.poll(paid.read).toMatchObject({ status: 'confirmed' });

    answer({ state: 'pending' });
    await polls;
    read.mockRestore();
  },
);
