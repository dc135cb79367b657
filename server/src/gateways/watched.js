/** The same gateways, with each call counted by its outcome and the provider's own code. */
export function watchGateways({ mail, sms, storage, wallets, ...others }, { metrics, log }) {
  const count = (labels, outcome = 'fault', code = '') =>
    metrics.gatewayCalls.inc({ ...labels, outcome, provider_code: code });

  const watchCall =
    (labels, call) =>
    async (...given) => {
      try {
        const answer = await call(...given);
        const providerCode = answer?.providerCode;
        count(labels, 'ok', providerCode);
        if (providerCode) log.warn({ ...labels, providerCode }, 'a provider reports a problem');
        return answer;
      } catch (error) {
        // Its caller logs it, with what it was for.
        count(labels, error.code, error.providerCode);
        throw error;
      }
    };

  function watch(gateway, adapter, calls) {
    const watched = calls
      .filter(call => adapter[call])
      .map(call => [call, watchCall({ gateway, call }, adapter[call])]);
    return { ...adapter, ...Object.fromEntries(watched) };
  }

  async function* stream(path) {
    const labels = { gateway: 'storage', call: 'stream' };
    try {
      yield* storage.stream(path);
      count(labels, 'ok');
    } catch (error) {
      count(labels, error.code, error.providerCode);
      throw error;
    }
  }

  return {
    ...others,
    mail: watch('mail', mail, ['send']),
    sms: watch('sms', sms, ['send']),
    storage: { ...watch('storage', storage, ['put', 'get', 'remove']), stream },
    wallets: Object.fromEntries(
      Object.entries(wallets).map(([name, wallet]) => [
        name,
        watch(name, wallet, ['open', 'read', 'close', 'refund']),
      ]),
    ),
  };
}
