import { startKannel } from '@nogoya/dev/stand-ins/kannel.js';
import { expect, it } from 'vitest';
import { createKannel } from './kannel.js';

it('tells a refusal, with Kannel’s own reason, from an SMS that may have gone', async () => {
  const standIn = await startKannel(() => {});
  const { KANNEL_URL: url, KANNEL_USERNAME: username, KANNEL_PASSWORD: password } = standIn.env;
  const failureWith = settings =>
    createKannel({ url, username, password, from: 'Nogoya', ...settings })
      .send({ to: '+2250700000001', text: 'Bonjour', validMinutes: 5 })
      .catch(({ final, mayHaveGone, providerCode }) => [final, mayHaveGone, providerCode]);

  const failures = [await failureWith({ password: 'wrong' })];
  for (standIn.outage of ['refuse', 'cut']) failures.push(await failureWith());
  await standIn.close();
  failures.push(await failureWith());

  expect(failures).toEqual([
    [true, false, 'authorization-failed-for-sendsms'],
    [false, false, 'temporal-failure'],
    [false, true, undefined],
    [false, false, undefined],
  ]);
});
