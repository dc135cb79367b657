import { fileTooLarge } from '@nogoya/rules';
import { takingFile } from '../platform/http/openApi.js';
import { compileShape, shapeRefusal } from '../platform/input/validation.js';
import { unreadable, wrongContentType } from '../platform/refusals.js';
import { asForm, UPLOAD_SILENCE_MS } from './capacity.js';
import { DOCUMENT } from './document.js';
import { MAX_INCOMING_BYTES } from './intake/identify.js';
import { mapInTurns } from './inTurns.js';
import { DETAILS, receiveDocument, uploadLimit } from './receive.js';
import { fileMissing } from './refusals.js';
import { checkStorageIsUp } from './sealedFiles.js';
import { withSpool } from './spool.js';

const LIMITS = { fileSize: MAX_INCOMING_BYTES, files: 1, fields: 20, fieldSize: 16 * 1024 };
const FORM_REFUSALS = { FST_REQ_FILE_TOO_LARGE: fileTooLarge, FST_FILES_LIMIT: fileMissing };

const checkDetails = compileShape(DETAILS);

async function readForm(request, spool) {
  const details = {};
  let file;
  request.socket.setTimeout(UPLOAD_SILENCE_MS);
  for await (const part of request.parts({ limits: LIMITS })) {
    if (part.type === 'file') await spool.fill((file = part.file));
    else if (part.value !== '') details[part.fieldname] = part.value;
  }
  request.socket.setTimeout(0);
  return { details, file };
}

async function receiveForm(ctx, request, spool) {
  checkStorageIsUp(ctx);
  await uploadLimit.spend(ctx, ctx.caller.id);
  const { details, file } = await readForm(request, spool).catch(error => {
    const isOwnDisk = error.syscall === 'write';
    throw isOwnDisk ? error : (FORM_REFUSALS[error.code] ?? unreadable)();
  });
  if (!file) throw fileMissing();
  if (file.truncated) throw fileTooLarge();
  if (!checkDetails(details)) throw shapeRefusal(checkDetails.errors);
  return receiveDocument(ctx.with({ now: ctx.clock.now() }), details, () => spool);
}

export default {
  method: 'POST',
  url: '/documents',
  summary: 'Adds a document in one request',
  description: 'A JPEG, PNG, HEIC or PDF of up to 10 MB. On a weak link, use /uploads.',
  openApi: takingFile(DETAILS),
  access: ['patient', 'doctor'],
  response: DOCUMENT,

  async handle(ctx, request, reply) {
    if (!request.isMultipart()) throw wrongContentType();
    try {
      return await asForm(ctx, { personId: ctx.caller.id, reply }, () =>
        withSpool(spool => receiveForm(ctx, request, spool)),
      );
    } finally {
      // Node would read a refused body at full speed, megabytes to each turn of the event loop.
      if (!request.raw.readableDidRead) mapInTurns(request.raw, () => {}).catch(() => {});
    }
  },
};
