import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@nogoya/rules';
import { startCluster } from './cluster.js';
import { openHandset } from './handset.js';
import { judge } from './judge.js';
import { openLink } from './link.js';
import { createTally, play, retryStalled, shareLatestFiles } from './play.js';
import { until } from './until.js';

const PATIENTS = 4;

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
      role: doctors.some(doctor => doctor.id === id) ? 'doctor' : 'patient',
      threadIds: threads
        .filter(one => [one.patientId, one.doctorId].includes(id))
        .map(one => one.id),
    })),
  );
}

/**
 * Runs the app's outbox against the server until at least `messages` have shown on a screen. The
 * seed decides what is written and what goes wrong. Where each fault lands is up to real timing.
 */
export async function simulate({ seed, messages, serverRestarts }) {
  const cluster = await startCluster(castPeople);
  const balance = seededRandom(seed);
  const anyServer = () => cluster.servers[Math.floor(balance() * cluster.servers.length)];
  const tally = createTally();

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
    await until(() => players.every(({ handset }) => retryStalled(handset) === 0), 2 * MINUTE);
  }

  try {
    await Promise.all([restartServers(), ...players.map(player => play(player, messages, tally))]);
    // An outbox writes in order, so once a last message is sent all the others are.
    await writeLast(1e9);
    // These come after every cut, so only a resync can bring them.
    await until(() =>
      players.every(({ handset, link }) => handset.socket.isReady() && !link.isDeaf),
    );
    const withdrawFiles = await shareLatestFiles(players);
    await cluster.withFramesLost(() => withdrawFiles(tally).then(() => writeLast(2e9)));
    const { events } = tally;
    return { ...(await judge(players, anyServer().url, tally)), events, on: cluster.description };
  } finally {
    for (const { handset, link } of players) {
      handset.kill();
      link.close();
    }
    await cluster.close();
  }
}
