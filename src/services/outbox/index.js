import { PDF } from '@nogoya/rules';
import { useShallow } from 'zustand/react/shallow';
import { explain } from '@api/ApiError';
import { refreshDocuments, rememberDocument } from '@api/documents';
import { socket } from '@api/socket';
import { withAccessToken } from '@api/tokens';
import { createUploadCalls } from '@api/uploads';
import { SERVER_URL } from '@config';
import { copyFile, listFolder, privatePath, removeFile } from '@device/files';
import { i18n } from '@i18n';
import { useSession } from '@store/session';
import { serverNow } from '@store/settings';
import { noteAttempt } from '../booking/attempts';
import { keepAsDownloaded } from '../files/downloads';
import { discardPicked } from '../files/pick';
import { resumeUpload } from '../files/resumeUpload';
import { uploadPace } from '../files/uploadPace';
import { openOutbox } from './openOutbox';
import { useOutbox } from './state';

const calls = createUploadCalls({
  serverUrl: SERVER_URL,
  withToken: withAccessToken,
  getLanguage: () => i18n.language,
});

let outbox;
let folder;

/** An item holds no path, because iOS moves the app's folder at each update. */
export const unsentFilePath = ({ id, file }) => `${folder}/${id}.${file.mimeType.split('/')[1]}`;

export const useUnsentCount = () => useOutbox(({ items }) => items.length);

/** How many unsent items the phone's storage has damaged. */
export const useDamagedCount = () => useOutbox(({ damagedCount }) => damagedCount);

export function forgetDamaged() {
  useOutbox.setState({ damagedCount: 0 });
  return outbox.forgetDamaged();
}

/** A thread's unsent items, in order. */
export const useUnsent = appointmentId =>
  useOutbox(useShallow(({ items }) => items.filter(item => item.appointmentId === appointmentId)));

/** Uploads to the record: `{ id, details: { title, type, dependantId }, file, sentBytes, refusal }`. */
export const usePendingUploads = () => useUnsent(null);

function add(fields, prepare) {
  noteAttempt(fields.appointmentId);
  return outbox.add({ ...fields, queuedAt: serverNow() }, prepare);
}

export const sendText = (appointmentId, body) => add({ appointmentId, body });

async function addFile({ path, ...file }, fields) {
  await add({ ...fields, file, sentBytes: 0 }, item => copyFile(path, unsentFilePath(item)));
  await discardPicked([{ path }]);
}

/** Sends a picked file, or a document of the record, with `body` as its caption. */
export function sendFile(appointmentId, file, body) {
  if (file.id) return add({ appointmentId, body, attachment: file });
  const details = { title: file.title, type: file.mimeType === PDF ? 'other' : 'photo' };
  return addFile(file, { appointmentId, body, details });
}

/** Adds a picked file to a thread, or to the record. `details` is `{ title, type, dependantId, taskId }`. */
export const queueUpload = (file, { appointmentId = null, ...details }) =>
  addFile(file, { appointmentId, details });

export const retryUnsent = id => outbox.retry(id);

/** Cancels an upload, or deletes what was refused. */
export function discardUnsent(id) {
  const item = outbox.discard(id);
  if (!item?.file) return;
  // What is left behind goes anyway: the file at the next launch, the upload within a week.
  Promise.allSettled([
    removeFile(unsentFilePath(item)),
    item.checkpoint && calls.giveUp(item.checkpoint.address),
  ]);
}

function upload(item, listeners) {
  const file = { ...item.file, path: unsentFilePath(item) };
  const details = { ...item.details, appointmentId: item.appointmentId, clientTempId: item.id };
  return resumeUpload(
    { calls, pace: uploadPace },
    { file, details, checkpoint: item.checkpoint },
    listeners,
  );
}

async function onUploaded(item, document, markUploaded) {
  const path = unsentFilePath(item);
  // With no room for the copy, the file is fetched when it is next opened.
  if (item.file.mimeType === document.mimeType)
    await keepAsDownloaded(path, document).catch(() => {});
  rememberDocument(document);
  refreshDocuments();
  await markUploaded();
  await discardPicked([{ path }]);
}

async function removeStrayFiles() {
  const { items } = useOutbox.getState();
  const wanted = items.filter(item => item.file).map(unsentFilePath);
  const paths = (await listFolder(folder)).map(name => `${folder}/${name}`);
  await Promise.allSettled(paths.filter(path => !wanted.includes(path)).map(removeFile));
}

export async function startOutbox({ vault }) {
  const ownFolder = (folder = privatePath(`unsent-${useSession.getState().account.patientId}`));
  const onChange = items => useOutbox.setState({ items });
  outbox = await openOutbox({ vault, socket, upload, explain, onChange, onUploaded });
  useOutbox.setState({ damagedCount: outbox.damagedCount });
  await removeStrayFiles();
  return [outbox.stop, () => onChange([]), ({ asked }) => asked && removeFile(ownFolder)];
}
