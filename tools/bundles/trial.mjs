// This runs beside the bundle, on Node and on Hermes, so it imports nothing.

const PATIENCE_MS = 60_000;

export async function until(isDone, { errors }, what) {
  const deadline = Date.now() + PATIENCE_MS;
  do {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
    await new Promise(resolve => setTimeout(resolve, 20));
    if (errors.length > 0) throw new Error(errors.join('\n'));
  } while (!isDone());
}

function thrownBy(work) {
  try {
    work();
  } catch (error) {
    return error;
  }
}

/** Draws Welcome, loads `modules`, and gives what depends on the engine or on a library's build. */
export async function runTrial(phone, native, modules) {
  phone.RN$AppRegistry.runApplication('Nogoya', { rootTag: 1, initialProps: {}, fabric: true });
  await until(
    () => native.texts.some(text => /mon numéro|my (phone )?number/.test(text)),
    native,
    'Welcome',
  );

  const ours = modules
    .map(({ id, isOurs }) => [phone.__r(id), isOurs])
    .filter(([, isOurs]) => isOurs);
  const exported = (name, sibling = name) => ours.find(([exports]) => name in exports)[0][sibling];

  async function inLanguage(language) {
    await exported('LANGUAGE_NAMES', 'i18n').changeLanguage(language);
    const days = [1, 2].map(count => exported('formatSpan')(count * exported('DAY')));
    return [exported('formatDate')('2027-08-09'), ...days].join(', ').replace(/\u00a0/g, ' ');
  }
  const vault = await exported('openVault')('patient');
  await vault.set('notes', 'Fièvre 🤒');
  const refusal = thrownBy(() => exported('readFullName')('Awa 2'));

  const results = {
    serverUrl: exported('SERVER_URL'),
    dates: [await inLanguage('en'), await inLanguage('fr')],
    name: exported('readFullName')('Nɔgɔya Koné'),
    isRefused: refusal instanceof exported('Refusal'),
    characters: exported('countCharacters')('👩🏾‍⚕️é'),
    qr: exported('drawQr')(exported('SERVER_URL')).viewBox,
    notes: await vault.get('notes'),
  };
  await until(() => true, native);
  return { results, stack: refusal.stack };
}
