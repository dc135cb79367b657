import { Readable } from 'node:stream';
import { fileNameOf, MINUTE, PDF, shift } from '@nogoya/rules';
import parseRange from 'range-parser';
import { refusalsWith } from '../platform/http/openApi.js';
import { byId, fields, instant, record, text } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { asDownload, whenTurnToRead } from './capacity.js';
import { findDocument, openDocument } from './document.js';
import { linkExpired, wrongRange } from './refusals.js';
import { openStoredFile } from './sealedFiles.js';

const PURPOSE = 'document link';
const LINK_LIFE_MS = 5 * MINUTE;

const signedPart = (id, { expires, doctor }) => [id, expires, doctor].join();

/** A doctor's link ends with their access, as when the message that shared the file is withdrawn. */
const findLinked = (ctx, id, doctor) =>
  doctor
    ? findDocument(ctx.with({ caller: { role: 'doctor', id: doctor } }), id)
    : ctx.db
        .selectFrom('documents')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound());

/** The one range of bytes that is asked for. Anything else gets the whole file, as HTTP allows. */
function rangeOf({ range, 'if-range': version }, { sizeBytes }, reply) {
  if (!range || (version && version !== reply.getHeader('ETag'))) return undefined;
  // HTTP reads a tail longer than the file as all of it, where the parser would refuse it.
  const asked = range.replace(/(?<==-)\d+$/, tail => Math.min(tail, sizeBytes));
  const ranges = parseRange(sizeBytes, asked, { combine: true });
  if (ranges === -1) {
    reply.header('Content-Range', `bytes */${sizeBytes}`);
    throw wrongRange();
  }
  return ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

export const makeLink = {
  method: 'POST',
  url: '/documents/:id/link',
  summary: 'A signed address for a document’s bytes, good for 5 minutes',
  access: ['patient', 'doctor'],
  params: byId,
  response: record({ url: text, expiresAt: instant }),

  async handle(ctx, { params }) {
    const { id } = await openDocument(ctx, params.id);
    const expiresAt = shift(ctx.now, LINK_LIFE_MS);
    const { role, id: doctor } = ctx.caller;
    const terms = { expires: expiresAt.getTime(), ...(role === 'doctor' && { doctor }) };
    const signature = ctx.keys.sign(PURPOSE, signedPart(id, terms));
    const query = new URLSearchParams({ ...terms, signature });
    return { url: `${ctx.settings.publicUrl}/files/${id}?${query}`, expiresAt };
  },
};

export const followLink = {
  method: 'GET',
  url: '/files/:id',
  summary: 'The bytes behind a signed link, or one `Range` of them',
  access: ['public'],
  params: byId,
  query: fields({}, { expires: text, doctor: text, signature: text }),
  answers: [PDF, 'image/jpeg', 'image/png'],
  openApi: {
    parameters: [{ name: 'Range', in: 'header', schema: text }],
    responses: { 206: { description: 'That range' }, ...refusalsWith([403, 410, 416, 503]) },
  },

  async handle(ctx, { params: { id }, query, headers }, reply) {
    const isSigned = ctx.keys.verify(PURPOSE, signedPart(id, query), query.signature ?? '');
    if (!isSigned || Number(query.expires) <= ctx.now) throw linkExpired();
    const document = await findLinked(ctx, id, query.doctor);
    // A document's bytes never change.
    reply.headers({ 'Accept-Ranges': 'bytes', ETag: `"${document.id}"` });
    const range = rangeOf(headers, document, reply);
    const { patientId: personId, sizeBytes } = document;
    const read = await asDownload(ctx, { personId, reply }, () =>
      whenTurnToRead(ctx, { sizeBytes, reply }, () => openStoredFile(ctx, document.storagePath)),
    );

    // A PDF is kept as it came and may hold scripts, so a browser never shows it on this origin.
    const disposition = document.mimeType === PDF ? 'attachment' : 'inline';
    reply
      .type(document.mimeType)
      .header('Content-Disposition', `${disposition}; filename="${fileNameOf(document)}"`);
    const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };
    if (range) reply.code(206).header('Content-Range', `bytes ${start}-${end}/${sizeBytes}`);
    reply.header('Content-Length', end + 1 - start);
    return Readable.from(read({ start, end }), { objectMode: false });
  },
};
