import { createLog } from '@nogoya/server/platform/log.js';

const PRIVATE_COLUMNS = {
  patients: ['fullName', 'phone', 'signInEmail', 'birthDate', 'notes'],
  dependants: ['fullName', 'notes'],
  doctors: ['fullName'],
  appointments: ['reason'],
  messages: ['body'],
  documents: ['title'],
  prescriptions: ['verifyCode'],
};
// A token's signature, a sign-in code, a phone number, an e-mail address, French text.
const PRIVATE_SHAPES = /[\w-]{43}|\b\d{6}\b|\d{10}|\w@\w|[À-ÿ]/;

const stringsIn = value =>
  typeof value === 'object'
    ? Object.values(value ?? {}).flatMap(stringsIn)
    : typeof value === 'string'
      ? [value]
      : [];

/** The server's log at its most talkative, and a way to find anything private in it. */
export function watchLog() {
  const entries = [];
  const log = createLog('info', {
    write: line =>
      entries.push({ ...JSON.parse(line.replaceAll(process.cwd(), '')), hostname: null }),
  });

  async function findLeaks(db) {
    const secrets = [];
    for (const [table, columns] of Object.entries(PRIVATE_COLUMNS)) {
      secrets.push(
        ...stringsIn(await db.selectFrom(table).select(columns).distinct().execute()).filter(
          text => text.length > 5,
        ),
      );
    }
    return [...new Set(stringsIn(entries))].filter(
      text => PRIVATE_SHAPES.test(text) || secrets.some(secret => text.includes(secret)),
    );
  }

  return {
    log,
    findLeaks,
    faults: () => entries.filter(({ msg }) => ['unexpected error', 'job failed'].includes(msg)),
  };
}
