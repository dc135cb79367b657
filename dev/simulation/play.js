import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@nogoya/rules';
import { makeJpeg, makePdf } from '../testing/files.js';
import { until } from './until.js';

const MOST_UNSENT = 25;
const RECENT = 12;
/** The chance of each, at each message. */
const CHANCES = {
  file: 0.02,
  pages: 0.02,
  reply: 0.2,
  withdrawal: 0.06,
  cancel: 0.02,
  cut: 0.02,
  lostAcks: 0.02,
  appRestart: 0.02,
};

export const PAGES = await Promise.all([400, 600, 800].map(width => makeJpeg({ width })));

/** The bodies that were `shown` on a screen, those that were `takenBack`, and what went wrong. */
export const createTally = () => ({
  shown: [],
  takenBack: new Set(),
  events: Object.fromEntries(Object.keys(CHANCES).map(name => [name, 0])),
});

/** Taps Retry on whatever gave up while a server was down. Gives the length of the outbox. */
export function retryStalled({ unsent, outbox }) {
  for (const { id, refusal } of unsent) if (refusal?.code === 'stalled') outbox.retry(id);
  return unsent.length;
}

/** Writes "<writer> <number>" while things go wrong, until all writers together reach `count`. */
export async function play({ writer, role, handset, link, threadIds, random }, count, tally) {
  const happens = name => random() < CHANCES[name] && ++tally.events[name];
  const anyOf = list => list[Math.floor(random() * list.length)];
  const recentOf = id => (handset.held.get(id) ?? []).slice(0, RECENT);
  const opened = new Set();

  for (let number = 0; tally.shown.length < count; number++) {
    await until(() => retryStalled(handset) < MOST_UNSENT, 2 * MINUTE);
    const threadId = anyOf(threadIds);
    const kind = (happens('pages') && 'pages') || (happens('file') && 'file') || 'text';
    const body = `${writer} ${number} ${kind}`;
    const noteShown = () => tally.shown.push(body);
    const replyToId = happens('reply') ? anyOf(recentOf(threadId))?.id : undefined;
    // A text is not waited for, so that faults also meet writes that are under way.
    if (kind === 'text') handset.write(threadId, body, replyToId).then(noteShown);
    else
      await handset
        .attach(threadId, kind === 'pages' ? PAGES : makePdf(80_000), body)
        .then(noteShown);
    await sleep(random() * 20);

    const recent = threadIds.flatMap(recentOf).filter(message => message.body);
    for (const { attachment } of recent) {
      if (!attachment || opened.has(attachment.id)) continue;
      opened.add(attachment.id);
      handset.download(attachment).catch(() => opened.delete(attachment.id));
    }

    const own = recent.filter(message => message.senderRole === role);
    const regretted =
      happens('withdrawal') && [anyOf(own), ...own.filter(one => one.attachment)].at(-1);
    if (regretted)
      await handset.withdraw(regretted).then(() => tally.takenBack.add(regretted.body));
    const cancelled = happens('cancel') && anyOf(handset.unsent.filter(item => item.body));
    if (cancelled)
      await handset.outbox.discard(cancelled.id).then(() => tally.takenBack.add(cancelled.body));

    if (happens('cut')) link.cut();
    if (happens('appRestart')) await handset.restart();
    if (happens('lostAcks')) {
      link.isDeaf = true;
      setTimeout(link.cut, 50 + random() * 200);
    }
  }
}

/** Both sides of each thread download its latest file. Gives the function that withdraws them all. */
export async function shareLatestFiles(players) {
  const latest = players.flatMap(({ handset, role, threadIds }) =>
    threadIds.flatMap(id => {
      const message = handset.held.get(id)?.find(one => one.attachment);
      return message ? { handset, message, isOwn: message.senderRole === role } : [];
    }),
  );
  // One that a late frame has yet to show as withdrawn is not found.
  await Promise.allSettled(
    latest.map(({ handset, message }) => handset.download(message.attachment)),
  );
  return async ({ takenBack }) => {
    for (const { handset, message } of latest.filter(({ isOwn }) => isOwn)) {
      await handset.withdraw(message);
      takenBack.add(message.body);
    }
  };
}
