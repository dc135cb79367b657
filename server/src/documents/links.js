import { fileNameOf, MINUTE, PDF, shift } from '@nogoya/rules';
import { byId, fields, instant, record, text } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { openDocument } from './document.js';
import { readDocumentBytes } from './files.js';
import { linkExpired } from './refusals.js';

const PURPOSE = 'document link';
const LINK_LIFE_MS = 5 * MINUTE;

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
    const expires = expiresAt.getTime();
    const signature = ctx.keys.sign(PURPOSE, `${id} ${expires}`);
    const query = new URLSearchParams({ expires, signature });
    return { url: `${ctx.settings.publicUrl}/files/${id}?${query}`, expiresAt };
  },
};

export const followLink = {
  method: 'GET',
  url: '/files/:id',
  summary: 'The bytes behind a signed link',
  access: ['public'],
  params: byId,
  query: fields({}, { expires: text, signature: text }),

  async handle(ctx, { params: { id }, query: { expires, signature = '' } }, reply) {
    const isSigned = ctx.keys.verify(PURPOSE, `${id} ${expires}`, signature);
    if (!isSigned || Number(expires) <= ctx.now) throw linkExpired();
    const document = await ctx.db
      .selectFrom('documents')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound());
    const bytes = await readDocumentBytes(ctx, document);

    // A PDF is kept as it came and may hold scripts, so a browser never shows it on this origin.
    const disposition = document.mimeType === PDF ? 'attachment' : 'inline';
    reply
      .type(document.mimeType)
      .header('Content-Disposition', `${disposition}; filename="${fileNameOf(document)}"`);
    return bytes;
  },
};
