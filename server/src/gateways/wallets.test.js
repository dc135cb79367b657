import Fastify from 'fastify';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createWallets } from './wallets.js';

const PAYMENT = { orderRef: 'NGY1', amountXof: 8000, checkoutId: 'one' };

const provider = Fastify();
let url, answers, asked, now, wave, orange;

beforeAll(async () => {
  provider.addContentTypeParser('*', (request, body, done) => done());
  provider.all('/*', (request, reply) => {
    asked.push(`${request.url.split('/').at(-1)} ${request.headers.authorization}`);
    const [status, body] = answers.length > 1 ? answers.shift() : answers[0];
    reply.code(status).send(body);
  });
  url = await provider.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => provider.close());

beforeEach(() => {
  [asked, now] = [[], 0];
  const settings = {
    wave: { url, apiKey: 'key' },
    orange: { url, environment: 'ci', clientId: 'a', clientSecret: 'b' },
  };
  ({ wave, orange_money: orange } = createWallets(settings, { now: () => new Date(now) }));
});

describe('Wave', () => {
  const SESSION = { id: 'one', amount: '8000', currency: 'XOF', client_reference: 'NGY1' };
  function read(fields) {
    answers = [[200, { ...SESSION, ...fields }]];
    return wave.read(PAYMENT);
  }

  it.each([
    ['open', 'processing', 'pending', false],
    ['open', 'cancelled', 'failed', false],
    ['open', 'unheard-of', 'pending', false],
    ['open', undefined, 'pending', false],
    ['complete', 'succeeded', 'succeeded', true],
    ['complete', 'processing', 'pending', false],
    ['expired', 'cancelled', 'failed', true],
    ['expired', 'processing', 'pending', false],
    ['expired', 'succeeded', 'succeeded', true],
  ])(
    'reads a checkout that is %s with a payment %s as %s',
    async (checkout, payment, state, isFinal) => {
      const report = await read({ checkout_status: checkout, payment_status: payment });
      expect(report).toMatchObject({ state, isFinal, mismatch: null });
    },
  );

  it.each([
    'insufficient-funds',
    'blocked-account',
    'payer-mobile-mismatch',
    'cross-border-payment-not-allowed',
    'customer-age-restricted',
    'kyb-limits-exceeded',
    'payment-failure',
  ])('reads %s as a failure that a success may still follow', async code => {
    const failure = { checkout_status: 'open', last_payment_error: { code } };
    expect(await read(failure)).toMatchObject({ state: 'failed', isFinal: false });
    expect((await read({ ...failure, payment_status: 'succeeded' })).state).toBe('succeeded');
  });

  it.each([{ amount: '800' }, { currency: 'GMD' }, { client_reference: 'NGY2' }])(
    'reports a mismatch for %o',
    async other => {
      expect((await read(other)).mismatch).toContain(Object.values(other)[0]);
    },
  );

  const ERRORS = {
    400: ['request-validation-error', 'checkout-refund-failed'],
    401: [
      'missing-auth-header',
      'invalid-auth',
      'api-key-not-provided',
      'no-matching-api-key',
      'api-key-revoked',
      'missing-signature',
      'invalid-signature',
      'invalid-signature-format',
      'invalid-signature-timestamp',
      'expired-signature-timestamp',
    ],
    403: ['invalid-wallet', 'disabled-wallet', 'ip-not-allowed', 'unauthorized-wallet'],
    404: ['checkout-session-not-found'],
    409: ['checkout-refund-failed'],
  };
  it.each(
    Object.entries(ERRORS).flatMap(([status, codes]) => codes.map(code => [Number(status), code])),
  )('takes %i %s as final, in both of its shapes', async (status, code) => {
    for (const body of [{ code }, { error: { code, httpcode: status } }]) {
      answers = [[status, body]];
      for (const call of [wave.open, wave.read, wave.refund])
        await expect(call(PAYMENT)).rejects.toMatchObject({ final: true, providerCode: code });
    }
    expect(asked).toHaveLength(6);
  });

  it.each([429, 500, 503, 200])('may ask again after a %i that is not its JSON', async status => {
    answers = [[status, '<h1>Bad gateway</h1>']];
    await expect(wave.read(PAYMENT)).rejects.toMatchObject({ name: 'GatewayError', final: false });
  });

  it('looks for a checkout whose answer was lost, and never opens a second', async () => {
    answers = [[500], [200, { result: [SESSION] }]];
    expect((await wave.open(PAYMENT)).checkoutId).toBe('one');
    answers = [[500], [200, { result: [] }]];
    await expect(wave.open(PAYMENT)).rejects.toMatchObject({ code: 'wave_500' });
    expect(asked).toHaveLength(4);
  });

  it('takes an empty answer as done, and a checkout that had ended as closed', async () => {
    answers = [[200], [200], [409], [404]];
    for (const call of [wave.refund, wave.close, wave.close]) await call(PAYMENT);
    await expect(wave.close(PAYMENT)).rejects.toMatchObject({ code: 'wave_404' });
  });
});

describe('Orange Money', () => {
  const token = (value, life = 3600) => [200, { access_token: value, expires_in: life }];
  const status = (value, order = 'NGY1') => [201, { status: value, order_id: order, txnid: 'MP1' }];

  it.each([
    ['INITIATED', 'pending', false],
    ['PENDING', 'pending', false],
    ['SUCCESS', 'succeeded', true],
    ['FAILED', 'failed', false],
    ['EXPIRED', 'failed', true],
  ])('reads %s as %s', async (value, state, isFinal) => {
    answers = [token('t'), status(value)];
    expect(await orange.read(PAYMENT)).toEqual({
      state,
      isFinal,
      mismatch: null,
      transactionId: 'MP1',
    });
  });

  it('reports a mismatch for another order', async () => {
    answers = [token('t'), status('SUCCESS', 'NGY2')];
    expect((await orange.read(PAYMENT)).mismatch).toContain('NGY2');
  });

  it.each([
    [400, 22, true],
    [401, 40, true],
    [401, 41, true],
    [401, 42, true],
    [403, 50, true],
    [404, 60, true],
    [500, 1, false],
    [503, 5, false],
  ])('takes %i with code %i as final: %s', async (httpStatus, code, final) => {
    const refusal = [httpStatus, { code }];
    answers = [token('t'), refusal, token('u'), refusal];
    await expect(orange.open(PAYMENT)).rejects.toMatchObject({ final, providerCode: String(code) });
  });

  it('renews a refused token once, and asks again', async () => {
    answers = [token('old'), [401, { code: 42 }], token('new'), status('SUCCESS')];
    expect((await orange.read(PAYMENT)).state).toBe('succeeded');
    expect(asked.at(-1)).toBe('transactionstatus Bearer new');
  });

  it.each([3600, '3600'])('keeps a token whose life is %j until it nearly ends', async life => {
    answers = [
      token('t', life),
      status('PENDING'),
      status('PENDING'),
      token('u'),
      status('PENDING'),
    ];
    for (now of [0, 3_000_000, 3_590_000]) await orange.read(PAYMENT);
    expect(asked.filter(line => line.includes('Bearer')).map(line => line.at(-1))).toEqual([
      ...'ttu',
    ]);
  });

  it('may ask again after too many token calls', async () => {
    answers = [[429], token('t'), status('PENDING')];
    await expect(orange.read(PAYMENT)).rejects.toMatchObject({ final: false });
    expect((await orange.read(PAYMENT)).state).toBe('pending');
  });
});
