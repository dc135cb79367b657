import { randomUUID } from 'node:crypto';
import { checkFileSize, fileTooLarge } from '@nogoya/rules';
import { ERRORS, Server } from '@tus/server';
import { byId } from '../../platform/input/shapes.js';
import { UPLOAD_SILENCE_MS } from '../capacity.js';
import { MAX_INCOMING_BYTES } from '../intake/identify.js';
import { uploadLimit } from '../receive.js';
import { badUploadRequest, wrongOffset } from '../refusals.js';
import { UploadStore } from './store.js';
import { TUS_CONTENT_TYPE, TUS_OPEN_API } from './tusOpenApi.js';

const PATH = '/uploads';

/** A request's body, which ends quietly when the link is cut, so that what did come is kept. */
async function* bytesUntilCut(incoming) {
  incoming.setTimeout(UPLOAD_SILENCE_MS);
  try {
    yield* incoming.iterator({ destroyOnReturn: false });
  } catch {
    // The client asks where the upload stands, and resumes from there.
  }
}

async function admit(ctx, { size, metadata }) {
  const mayShrink = size > 0 && metadata?.filetype?.startsWith('image/');
  if (!mayShrink) checkFileSize(size);
  await uploadLimit.spend(ctx, ctx.caller.id);
  return {};
}

function inOurWords(error) {
  if (error === ERRORS.INVALID_OFFSET) return wrongOffset();
  if (error === ERRORS.ERR_MAX_SIZE_EXCEEDED) return fileTooLarge();
  return error.status_code ? badUploadRequest({ cause: error.body.trim() }) : error;
}

async function handle(ctx, { method, url, headers, raw }) {
  let failure;
  const tus = new Server({
    path: PATH,
    datastore: new UploadStore(ctx),
    maxSize: MAX_INCOMING_BYTES,
    relativeLocation: true,
    allowedOrigins: ctx.settings.corsOrigins,
    exposedHeaders: ['Nogoya-Time'],
    namingFunction: () => randomUUID(),
    onUploadCreate: (request, upload) => admit(ctx, upload),
    onResponseError: (request, error) => void (failure = inOurWords(error)),
  });
  const body = headers['content-type'] === TUS_CONTENT_TYPE && method !== 'HEAD';
  const response = await tus.handleWeb(
    new Request(ctx.settings.publicUrl + url.split('?')[0], {
      method,
      headers,
      ...(body && { body: bytesUntilCut(raw), duplex: 'half' }),
    }),
  );
  if (response.ok) return response;
  throw failure ?? badUploadRequest({ cause: (await response.text()).trim() });
}

const route = (method, url, summary) => ({
  method,
  url,
  summary: `${summary} (tus 1.0)`,
  access: ['patient', 'doctor'],
  params: url === PATH ? undefined : byId,
  openApi: TUS_OPEN_API[method],
  handle,
});

export default [
  route('POST', PATH, 'Opens a resumable upload'),
  route('HEAD', `${PATH}/:id`, 'Gives the byte that an upload has reached'),
  route('PATCH', `${PATH}/:id`, 'Takes an upload’s next bytes'),
  route('DELETE', `${PATH}/:id`, 'Gives up an upload'),
];
