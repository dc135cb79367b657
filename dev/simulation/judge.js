import { createClient } from '../testing/client.js';
import { PAGES } from './play.js';
import { until } from './until.js';

async function readThread(client, id, cursor = '') {
  const { body } = await client.get(`/appointments/${id}/messages?after=0&cursor=${cursor}`);
  const rest = body.nextCursor ? await readThread(client, id, body.nextCursor) : [];
  return [...body.items, ...rest];
}

function countReordered(messages) {
  const lastOf = {};
  return messages.filter(({ body }) => {
    if (!body) return false;
    const [writer, number] = body.split(' ').map(Number);
    const isLate = number < lastOf[writer];
    lastOf[writer] = number;
    return isLate;
  }).length;
}

const lookOf = messages =>
  messages
    .map(({ seq, body, attachment, replyTo, withdrawnAt, readAt }) => [
      [seq, body, attachment?.id, attachment?.pageCount],
      [replyTo?.seq, replyTo?.body, replyTo?.attachment?.id],
      withdrawnAt && [withdrawnAt, readAt],
    ])
    .join();

const cardOf = thread => `${thread?.unreadCount} ${thread?.lastMessage?.body}`;

async function scrollToStart({ handset, threadIds }) {
  for (const id of threadIds) {
    const hasOlder = () => handset.held.get(id)?.at(-1)?.seq > 1;
    await until(
      () =>
        !hasOlder() ||
        handset.threads.loadOlder(id).then(
          () => false,
          () => false,
        ),
    );
  }
}

/** Compares what the players hold with what the server has, and both with what was written. */
export async function judge(players, url, { shown, takenBack }) {
  const patients = players.filter(({ role }) => role === 'patient');
  const stored = new Map();
  const cards = [];
  for (const { token, threadIds, handset } of patients) {
    const client = createClient(url, () => token);
    for (const id of threadIds) stored.set(id, await readThread(client, id));
    cards.push(...(await client.get('/threads')).body.items.map(card => ({ card, handset })));
  }
  const all = [...stored.values()].flat();
  const deletedIds = new Set(all.flatMap(message => message.deletedDocumentId ?? []));

  const countStale = () =>
    players.flatMap(({ handset, threadIds }) =>
      threadIds.filter(
        id => lookOf((handset.held.get(id) ?? []).toReversed()) !== lookOf(stored.get(id)),
      ),
    ).length +
    cards.filter(({ card, handset }) => cardOf(card) !== cardOf(handset.inbox.findThread(card.id)))
      .length;
  // Whatever a player missed after its oldest message, it has to find by itself.
  for (const player of players) await scrollToStart(player);
  await until(() => countStale() === 0).catch(() => {});

  const everywhere = [all, ...players.flatMap(({ handset }) => [...handset.held.values()])].flat();
  const texts = everywhere.flatMap(({ body, replyTo }) => [body, replyTo?.body]);
  const files = await Promise.all(players.map(({ handset }) => handset.downloadedIds()));
  const bodies = all.flatMap(message => message.body ?? []);
  const distinct = new Set(bodies);
  return {
    stored: all.length,
    withdrawn: all.length - bodies.length,
    deletedFiles: deletedIds.size,
    faults: {
      lost: shown.filter(body => !distinct.has(body) && !takenBack.has(body)).length,
      lostPages: all.filter(
        one => one.body?.endsWith('pages') && one.attachment.pageCount !== PAGES.length,
      ).length,
      doubled: bodies.length - distinct.size,
      reordered: [...stored.values()].reduce((sum, thread) => sum + countReordered(thread), 0),
      staleScreens: countStale(),
      withdrawnTextsLeft: texts.filter(text => takenBack.has(text)).length,
      withdrawnFilesLeft: files.flat().filter(id => deletedIds.has(id)).length,
    },
  };
}
