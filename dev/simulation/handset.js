import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { PDF } from '@nogoya/rules';
import { QueryClient } from '@tanstack/react-query';
import axios from 'axios';
import pLimit from 'p-limit';
import { runnerImport } from 'vite';
import WebSocket from 'ws';
import previewConfig from '../preview/vite.config.js';
import { until } from './until.js';

globalThis.WebSocket = WebSocket;

const here = name => fileURLToPath(new URL(name, import.meta.url));
const { alias } = previewConfig({ mode: 'production' }).resolve;
const { module: app } = await runnerImport(here('engines.js'), {
  resolve: { alias: [{ find: /^react-native$/, replacement: here('reactNative.js') }, ...alias] },
});

const never = () => new Promise(() => {});

/**
 * The app's own socket, vault, inbox, outbox, uploads and catch-up, with no screen, on one `link`.
 * Its `threadIds` count as open. `diskDelayMs()` slows each write, and `aroundFetch` wraps each fetch.
 */
export async function openHandset({
  link,
  token,
  threadIds,
  diskDelayMs,
  retry,
  aroundFetch = fetchPage => fetchPage(),
}) {
  const vault = await app.openVault(randomUUID());
  const headers = { Authorization: `Bearer ${token}` };
  const http = axios.create({ baseURL: link.url, headers, timeout: 10_000 });
  const calls = app.createUploadCalls({
    serverUrl: link.url,
    withToken: call => call(token),
    getLanguage: () => 'en',
  });
  const pace = app.createUploadPace();
  const upload = ({ id, appointmentId, file, checkpoint }, listeners) => {
    const details = { title: 'Analyse', type: 'lab', appointmentId, clientTempId: id };
    return app.resumeUpload({ calls, pace }, { file, details, checkpoint }, listeners);
  };

  const folder = `/files/${randomUUID()}`;
  const inTurn = pLimit(1);

  const handset = {
    pace,
    held: new Map(),
    unsent: [],
    /** The bodies in a thread, oldest first. */
    bodies: id => (handset.held.get(id) ?? []).map(({ body }) => body).reverse(),
    refusals: [],
    write: (appointmentId, body, replyToId) =>
      handset.outbox.add({ appointmentId, body, replyToId }),
    withdraw: ({ appointmentId, clientTempId }) =>
      handset.outbox.add({ appointmentId, withdraws: clientTempId }),

    /** Sends a file, or a list of photographed pages. */
    async attach(appointmentId, content, body) {
      const bytes = Buffer.concat([content].flat());
      const pages = Array.isArray(content)
        ? content.map(page => ({ sizeBytes: page.length }))
        : undefined;
      const path = app.pathOfUri(await app.saveInCache('file', bytes));
      const file = { path, pages, sizeBytes: bytes.length, mimeType: PDF };
      await handset.outbox.add({ appointmentId, body, file });
    },

    /** One try at a document's bytes, from where the last one stopped. */
    download: ({ id }) =>
      inTurn(async () => {
        const { pathname, search } = new URL(
          (await http.post(`/documents/${id}/link`, {})).data.url,
        );
        const path = `${folder}/${id}/file`;
        await app.resumeDownload({ url: link.url + pathname + search, path });
        return Buffer.from(await app.fileSystem.read(path));
      }),
    /** The ids of the documents of which it holds any part. */
    downloadedIds: () => inTurn(() => app.listFolder(folder)),

    async launch() {
      let isKilled = false;
      // A kill stops a write on either side of the disk: it is lost, or kept and never confirmed.
      const pause = () => sleep(diskDelayMs()).then(() => isKilled && never());
      const slowly =
        write =>
        (...given) =>
          pause()
            .then(() => write(...given))
            .then(pause);
      const disk = diskDelayMs
        ? { ...vault, set: slowly(vault.set), remove: slowly(vault.remove) }
        : vault;

      const held = (handset.held = new Map(handset.held));
      const url = `${link.url.replace('http', 'ws')}/socket`;
      const socket = app.createSocket({ url, getToken: async () => token });
      const catchUp = app.createCatchUp(socket);
      const inbox = app.createInbox(new QueryClient(), {
        queryKey: ['threads'],
        queryFn: async () => (await http.get('/threads')).data,
        getNextPageParam: () => null,
      });
      const threads = app.followThreads({
        socket,
        onCatchUp: catchUp.onCatchUp,
        now: Date.now,
        onFileDeleted: id => inTurn(() => app.removeFile(`${folder}/${id}`)),
        inbox,
        cache: {
          get: id => held.get(id),
          set: (id, all) => held.set(id, all),
          mountedIds: () => threadIds,
        },
        fetchMessages: (id, params) =>
          aroundFetch(
            async () => (await http.get(`/appointments/${id}/messages`, { params })).data,
          ),
      });
      const outbox = await app.openOutbox({
        socket,
        upload,
        vault: disk,
        retry,
        onRefused: (item, refusal) => handset.refusals.push(refusal.code),
        onUnwanted: ({ id }) => http.delete(`/documents/${id}`).catch(() => {}),
        onChange: items => (handset.unsent = items),
        onUploaded: (item, document, markUploaded) => markUploaded(),
      });
      function kill() {
        isKilled = true;
        [outbox.stop, catchUp.stop, ...threads.stops, socket.stop].forEach(stop => stop());
        link.cut();
      }
      socket.start();
      return Object.assign(handset, { socket, inbox, threads, outbox, kill });
    },

    whenSent: () => until(() => handset.unsent.length === 0),

    goOffline() {
      link.isDown = true;
      link.cut();
      return until(() => !handset.socket.isReady());
    },

    comeBack() {
      link.isDown = false;
      handset.socket.reconnect();
    },

    restart() {
      handset.kill();
      return handset.launch();
    },
  };
  await handset.launch();
  await until(() => threadIds.every(id => handset.held.has(id)));
  return handset;
}
