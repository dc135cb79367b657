import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@nogoya/rules';
import { createClient } from '../testing/client.js';
import { makePdf } from '../testing/files.js';
import { startCluster } from './cluster.js';
import { openHandset } from './handset.js';
import { openLink } from './link.js';
import { until } from './until.js';

const PATIENTS = 4;
const MOST_UNSENT = 25;
/** The chance of each, at each message. */
const CHANCES = { file: 0.02, cut: 0.02, lostAcks: 0.02, appRestart: 0.02 };

function seededRandom(seed) {
  let draws = 0;
  return () => createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
}

/** Each patient has a thread with each of two doctors. */
async function castPeople(world) {
  const doctors = [await world.doctor(), await world.doctor()];
  const patients = await Promise.all(Array.from({ length: PATIENTS }, () => world.patient()));
  const threads = await Promise.all(
    patients.flatMap((patient, index) =>
      doctors.map(doctor =>
        world.appointment({ patient, doctor, startsInMs: (index + 4) * 30 * MINUTE }),
      ),
    ),
  );
  return Promise.all(
    [...patients, ...doctors].map(async ({ id, token }) => ({
      token: await token(),
      threadIds: threads
        .filter(one => [one.patientId, one.doctorId].includes(id))
        .map(one => one.id),
    })),
  );
}

/** Writes "<writer> <number>" while things go wrong, until all writers together reach `count`. */
async function play({ writer, handset, link, threadIds, random }, count, tally) {
  for (let number = 0; tally.shown.length < count; number++) {
    await until(() => handset.unsent.length < MOST_UNSENT, 2 * MINUTE);
    const threadId = threadIds[Math.floor(random() * threadIds.length)];
    const body = `${writer} ${number}`;
    const happens = name => random() < CHANCES[name] && ++tally[name];
    const noteShown = () => tally.shown.push(body);
    // A text is not waited for, so that faults also meet writes that are under way.
    if (happens('file')) await handset.attach(threadId, makePdf(80_000), body).then(noteShown);
    else handset.write(threadId, body).then(noteShown);
    await sleep(random() * 20);

    if (happens('cut')) link.cut();
    if (happens('appRestart')) await handset.restart();
    if (happens('lostAcks')) {
      link.isDeaf = true;
      setTimeout(link.cut, 50 + random() * 200);
    }
  }
}

async function readThread(client, id, cursor = '') {
  const { body } = await client.get(`/appointments/${id}/messages?after=0&cursor=${cursor}`);
  const bodies = body.items.map(message => message.body);
  return body.nextCursor ? [...bodies, ...(await readThread(client, id, body.nextCursor))] : bodies;
}

function countReordered(bodies) {
  const lastOf = {};
  return bodies.filter(body => {
    const [writer, number] = body.split(' ').map(Number);
    const isLate = number < lastOf[writer];
    lastOf[writer] = number;
    return isLate;
  }).length;
}

async function judge(players, url, shown) {
  const stored = new Map();
  for (const { token, threadIds } of players.slice(0, PATIENTS)) {
    for (const id of threadIds)
      stored.set(
        id,
        await readThread(
          createClient(url, () => token),
          id,
        ),
      );
  }
  const countStale = () =>
    players.flatMap(({ handset, threadIds }) =>
      threadIds.filter(id => handset.bodies(id).join() !== stored.get(id).join()),
    ).length;
  // Each scrolls up to its threads' start. Whatever it missed after that, it has to find by itself.
  for (const { handset, threadIds } of players) {
    for (const id of threadIds) {
      await until(
        () =>
          !(handset.held.get(id)?.at(-1)?.seq > 1) ||
          handset.threads.loadOlder(id).then(
            () => false,
            () => false,
          ),
      );
    }
  }
  const listed = await Promise.all(
    players.slice(0, PATIENTS).map(({ token }) => createClient(url, () => token).get('/threads')),
  );
  const cardOf = thread => `${thread?.unreadCount} ${thread?.lastMessage?.body}`;
  const countStaleCards = () =>
    listed.flatMap(({ body }, index) =>
      body.items.filter(
        one => cardOf(one) !== cardOf(players[index].handset.inbox.findThread(one.id)),
      ),
    ).length;
  await until(() => countStale() + countStaleCards() === 0).catch(() => {});

  const all = [...stored.values()].flat();
  const distinct = new Set(all);
  return {
    stored: all.length,
    faults: {
      lost: shown.filter(body => !distinct.has(body)).length,
      doubled: all.length - distinct.size,
      reordered: [...stored.values()].reduce((sum, bodies) => sum + countReordered(bodies), 0),
      staleScreens: countStale() + countStaleCards(),
    },
  };
}

/**
 * Runs the app's outbox against the server until at least `messages` have shown on a screen. The
 * seed decides what is written and what goes wrong. Where each fault lands is up to real timing.
 */
export async function simulate({ seed, messages, serverRestarts }) {
  const cluster = await startCluster(castPeople);
  const balance = seededRandom(seed);
  const anyServer = () => cluster.servers[Math.floor(balance() * cluster.servers.length)];
  const tally = { shown: [], file: 0, cut: 0, lostAcks: 0, appRestart: 0 };

  const players = await Promise.all(
    cluster.prepared.map(async (person, writer) => {
      const link = await openLink(() => anyServer().url, { roundTripMs: 10 });
      // One thread is on screen. The others are kept up through the inbox.
      const threadIds = person.threadIds.slice(0, 1);
      const handset = await openHandset({
        ...person,
        threadIds,
        link,
        diskDelayMs: () => balance() * 2,
      });
      return { ...person, writer, link, handset, random: seededRandom(`${seed} ${writer}`) };
    }),
  );

  async function restartServers() {
    for (let done = 1; done <= serverRestarts; done++) {
      await until(() => tally.shown.length >= (messages * done) / (serverRestarts + 1), 5 * MINUTE);
      await cluster.withFramesLost(() => sleep(100));
      await cluster.restart(anyServer());
    }
  }

  async function writeLast(number) {
    for (const { writer, handset, threadIds } of players)
      await handset.write(threadIds[0], `${writer} ${number}`);
    await until(() => players.every(({ handset }) => handset.unsent.length === 0), 2 * MINUTE);
  }

  try {
    await Promise.all([restartServers(), ...players.map(player => play(player, messages, tally))]);
    // An outbox writes in order, so once a last message is sent all the others are.
    await writeLast(1e9);
    // These come after every cut, so only a resync can bring them.
    await until(() =>
      players.every(({ handset, link }) => handset.socket.isReady() && !link.isDeaf),
    );
    await cluster.withFramesLost(() => writeLast(2e9));
    const { shown, ...events } = tally;
    return { ...(await judge(players, anyServer().url, shown)), events, on: cluster.description };
  } finally {
    for (const { handset, link } of players) {
      handset.kill();
      link.close();
    }
    await cluster.close();
  }
}
