import { isLongPicture, PDF } from '@nogoya/rules';
import { useShallow } from 'zustand/react/shallow';
import { findAppointment } from '@api/appointments';
import { deleteDocument, refreshDocuments, rememberDocument } from '@api/documents';
import { socket } from '@api/socket';
import { withAccessToken } from '@api/tokens';
import { createUploadCalls } from '@api/uploads';
import { SERVER_URL } from '@config';
import { copyFile, privatePath, removeFile, sweep } from '@device/files';
import { i18n } from '@i18n';
import { useSession } from '@store/session';
import { serverNow } from '@store/settings';
import { noteAttempt } from '../booking/attempts';
import { replyToIdOf, setReply } from '../chat/replies';
import { eraseDocument, keepAsDownloaded } from '../files/downloads';
import { discardPicked } from '../files/pick';
import { resumeUpload } from '../files/resumeUpload';
import { uploadPace } from '../files/uploadPace';
import { removeWorkFiles } from '../files/workFiles';
import { announceRefusal } from './announceRefusal';
import { openOutbox } from './openOutbox';
import { useOutbox } from './state';

const calls = createUploadCalls({
  serverUrl: SERVER_URL,
  withToken: withAccessToken,
  getLanguage: () => i18n.language,
});

let outbox;
let folder;

// An item holds no path, because iOS moves the app's folder at each update.
const pathOf = ({ id, file }) =>
  `${folder}/${id}.${file.pages ? 'jpeg' : file.mimeType.split('/')[1]}`;

/** The file of an item: its document once it has one, and until then the phone's own copy. */
export const fileOfUnsent = item =>
  item.attachment ?? (item.file && { ...item.file, title: item.details.title, path: pathOf(item) });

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

export const useUnsentItem = id => useOutbox(({ items }) => items.find(item => item.id === id));

/** Uploads to the record: `{ id, details: { title, type, dependantId }, file, sentBytes, refusal }`. */
export const usePendingUploads = () => useUnsent(null);

function add(fields, prepare) {
  noteAttempt(fields.appointmentId);
  return outbox.add({ ...fields, queuedAt: serverNow() }, prepare);
}

/** Whatever she sends next, text or file, answers the message that she chose to reply to. */
async function addMessage(fields, prepare) {
  await add({ ...fields, replyToId: replyToIdOf(fields.appointmentId) }, prepare);
  setReply(fields.appointmentId, undefined);
}

export const sendText = (appointmentId, body) => addMessage({ appointmentId, body });

export const withdrawMessage = ({ appointmentId, clientTempId }) =>
  add({ appointmentId, withdraws: clientTempId });

async function addFile({ path, ...file }, fields) {
  await addMessage({ ...fields, file, sentBytes: 0 }, item => copyFile(path, pathOf(item)));
  await discardPicked([{ path }]);
}

/** Sends a picked file, or a document of the record, with `body` as its caption. */
export function sendFile(appointmentId, file, body) {
  if (file.id) return addMessage({ appointmentId, body, attachment: file });
  const type = file.mimeType === PDF || isLongPicture(file) ? 'other' : 'photo';
  return addFile(file, { appointmentId, body, details: { title: file.title, type } });
}

/**
 * Adds a picked file to a thread, or to the record. `details` is `{ title, type, dependantId, taskId }`.
 * With a `refusal` it waits until it is put right.
 */
export const queueUpload = (file, { appointmentId = null, ...details }, refusal) =>
  addFile(file, { appointmentId, details, refusal });

export const retryUnsent = id => outbox.retry(id, { queuedAt: serverNow() });

/** Sends a refused file on, from where it stands, to the record of a dependant, or with null hers. */
export const redirectUpload = ({ id, details }, dependantId) =>
  outbox.retry(id, { appointmentId: null, body: null, details: { ...details, dependantId } });

/** For a file whose thread closed first. */
export const keepInRecord = item =>
  redirectUpload(item, findAppointment(item.appointmentId).dependantId);

/** Cancels what is on its way, or deletes what was refused. */
export async function discardUnsent(id) {
  const item = await outbox.discard(id);
  if (!item?.file || item.attachment) return;
  // What is left behind goes anyway: the file at the next launch, the upload within a week.
  await Promise.allSettled([
    removeFile(pathOf(item)),
    item.checkpoint && calls.giveUp(item.checkpoint.address),
  ]);
}

function upload(item, listeners) {
  const file = { ...item.file, path: pathOf(item) };
  const details = { ...item.details, appointmentId: item.appointmentId, clientTempId: item.id };
  return resumeUpload(
    { calls, pace: uploadPace },
    { file, details, checkpoint: item.checkpoint },
    listeners,
  );
}

async function onUploaded(item, document, markUploaded) {
  const path = pathOf(item);
  // With no room for the copy, the file is fetched when it is next opened.
  if (item.file.mimeType === document.mimeType && !item.file.pages)
    await keepAsDownloaded(path, document).catch(() => {});
  rememberDocument(document);
  refreshDocuments();
  await markUploaded();
  await discardPicked([{ path }]);
}

// If this fails, the document is in her record, where no doctor sees it and she can delete it.
const onUnwanted = ({ id }) =>
  deleteDocument(id)
    .then(() => eraseDocument(id))
    .catch(() => {});

export async function startOutbox({ vault }) {
  const ownFolder = (folder = privatePath(`unsent-${useSession.getState().account.patientId}`));
  const onChange = items => useOutbox.setState({ items });
  const listeners = { onChange, onUploaded, onUnwanted, onRefused: announceRefusal };
  await removeWorkFiles();
  outbox = await openOutbox({ vault, socket, upload, ...listeners });
  useOutbox.setState({ damagedCount: outbox.damagedCount });
  const { items } = useOutbox.getState();
  const wanted = items.filter(item => item.file).map(pathOf);
  await sweep(path => !wanted.includes(path), folder);
  return [outbox.stop, () => onChange([]), ({ asked }) => asked && removeFile(ownFolder)];
}
