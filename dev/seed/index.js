import { dayOf, MINUTE } from '@nogoya/rules';
import { aloneAmongProcesses } from '../server/devStore.js';
import { seedDirectory, topUpSlots } from './directory.js';
import { loginRoutes } from './logins.js';
import { seedPromoCodes } from './promoCodes.js';
import { seedRegularPatient } from './regularPatient.js';

let toppedUp;

async function keepSlotsComing(ctx) {
  const today = `${ctx.settings.publicUrl} ${dayOf(ctx.now)}`;
  if (toppedUp === today) return;
  await topUpSlots(ctx);
  toppedUp = today;
}

/** Fills an empty database with made-up people, and never lets their slots run out. */
export const seedArea = {
  routes: loginRoutes,
  jobs: [{ name: 'top up seeded slots', everyMs: MINUTE, run: keepSlotsComing }],

  async prepare(ctx) {
    await aloneAmongProcesses(ctx.db, async db => {
      if (await db.selectFrom('hospitals').select('id').limit(1).executeTakeFirst()) return;
      const tx = ctx.with({ db, committed: [] });
      await seedDirectory(tx);
      await seedPromoCodes(tx);
      await seedRegularPatient(tx);
    });
    await keepSlotsComing(ctx);
  },
};
