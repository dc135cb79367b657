import { fileTooLarge } from '@nogoya/rules';
import { compileShape, shapeRefusal } from '../platform/input/validation.js';
import { unreadable, wrongContentType } from '../platform/refusals.js';
import { DOCUMENT } from './document.js';
import { MAX_INCOMING_BYTES } from './intake/identify.js';
import { joinInTurns, mapInTurns } from './inTurns.js';
import { DETAILS, receiveDocument, uploadLimit } from './receive.js';
import { fileMissing } from './refusals.js';

const LIMITS = { fileSize: MAX_INCOMING_BYTES, files: 1, fields: 20, fieldSize: 16 * 1024 };
const FORM_REFUSALS = { FST_REQ_FILE_TOO_LARGE: fileTooLarge, FST_FILES_LIMIT: fileMissing };

const checkDetails = compileShape(DETAILS);

// Read at full speed, a fast sender would get megabytes into each turn of the event loop.
const readInTurns = stream => mapInTurns(stream).then(joinInTurns);

async function readForm(request) {
  const details = {};
  let file;
  for await (const part of request.parts({ limits: LIMITS })) {
    if (part.type === 'file')
      file = { bytes: await readInTurns(part.file), isCut: part.file.truncated };
    else if (part.value !== '') details[part.fieldname] = part.value;
  }
  return { details, file };
}

export default {
  method: 'POST',
  url: '/documents',
  summary: 'Adds a document in one request',
  description:
    'multipart/form-data with `title`, `type`, `file`, and optionally `appointmentId`, `dependantId` and `clientTempId`. On a weak link, use /uploads.',
  access: ['patient', 'doctor'],
  response: DOCUMENT,

  async handle(ctx, request) {
    if (!request.isMultipart()) throw wrongContentType();
    await uploadLimit.spend(ctx, ctx.caller.id);
    const { details, file } = await readForm(request).catch(error => {
      throw (FORM_REFUSALS[error.code] ?? unreadable)();
    });
    if (!file) throw fileMissing();
    if (file.isCut) throw fileTooLarge();
    if (!checkDetails(details)) throw shapeRefusal(checkDetails.errors);
    return receiveDocument(ctx.with({ now: ctx.clock.now() }), details, () => file.bytes);
  },
};
