import { DAY, HOUR, shift } from '@nogoya/rules';
import { DataStore, Upload } from '@tus/server';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { wrongOffset } from '../refusals.js';

const PURPOSE = 'upload';
const UPLOAD_LIFE_MS = 7 * DAY;
const UNFINISHED_PER_PERSON = 20;
// The most that a client sends again when the process that held its request is killed.
const PART_BYTES = 32 * 1024;
// Decrypting more without a pause would hold up the sockets.
const PARTS_AT_ONCE = 4;

// Left to themselves, a few fast senders would take every connection to the database.
const inPartLine = pLimit(1);

/**
 * The caller's resumable uploads, encrypted in the database. A part is taken only at the byte
 * where the upload stands, so two requests on two processes need no lock between them.
 */
export class UploadStore extends DataStore {
  extensions = ['creation', 'creation-with-upload', 'termination'];
  #ctx;

  constructor(ctx) {
    super();
    this.#ctx = ctx;
  }

  async create(upload) {
    const { db, caller, now } = this.#ctx;
    // The oldest go, since a refusal would block a person until their abandoned uploads lapse.
    const oldest = db
      .selectFrom('uploads')
      .select('id')
      .where(`${caller.role}Id`, '=', caller.id)
      .orderBy('expiresAt', 'desc')
      .offset(UNFINISHED_PER_PERSON - 1);
    await db.deleteFrom('uploads').where('id', 'in', oldest).execute();
    await db
      .insertInto('uploads')
      .values({
        id: upload.id,
        [`${caller.role}Id`]: caller.id,
        sizeBytes: upload.size,
        expiresAt: shift(now, UPLOAD_LIFE_MS),
      })
      .execute();
    return upload;
  }

  async getUpload(id) {
    const { sizeBytes, receivedBytes } = await this.#ctx.findOwn('uploads', id);
    return new Upload({ id, size: sizeBytes, offset: receivedBytes });
  }

  async remove(id) {
    await this.#ctx.findOwn('uploads', id);
    await removeUpload(this.#ctx, id);
  }

  async write(stream, id, offset) {
    let reached = offset;
    let held = Buffer.alloc(0);
    for await (const chunk of stream) {
      held = Buffer.concat([held, chunk]);
      if (held.length < PART_BYTES) continue;
      reached = await this.#append(id, reached, held);
      held = Buffer.alloc(0);
    }
    return held.length > 0 ? this.#append(id, reached, held) : reached;
  }

  async #append(id, start, bytes) {
    const { db, keys } = this.#ctx;
    const end = start + bytes.length;
    const { rows } = await inPartLine(() =>
      sql`
      with moved as (
        update uploads set received_bytes = ${end}
        where id = ${id} and received_bytes = ${start} returning id
      )
      insert into upload_parts select id, ${start}, ${keys.seal(PURPOSE, bytes)} from moved
      returning start_byte`.execute(db),
    );
    if (rows.length === 0) throw wrongOffset();
    return end;
  }
}

/** The bytes of an upload, once all of them have come. */
export async function readUpload(ctx, { id, sizeBytes }) {
  const bytes = Buffer.alloc(sizeBytes);
  for (let reached = 0; reached < sizeBytes;) {
    const next = ctx.db
      .selectFrom('uploadParts')
      .select('sealed')
      .where('uploadId', '=', id)
      .where('startByte', '>=', reached)
      .orderBy('startByte')
      .limit(PARTS_AT_ONCE);
    const parts = await inPartLine(() => next.execute());
    if (parts.length === 0) throw wrongOffset();
    for (const { sealed } of parts) reached += ctx.keys.open(PURPOSE, sealed).copy(bytes, reached);
  }
  return bytes;
}

export const removeUpload = ({ db, caller }, id) =>
  db
    .deleteFrom('uploads')
    .where(eb => eb.and({ id, [`${caller.role}Id`]: caller.id }))
    .execute();

export const forgetLapsedUploads = {
  name: 'forget lapsed uploads',
  everyMs: HOUR,
  run: ({ db, now }) => db.deleteFrom('uploads').where('expiresAt', '<=', now).execute(),
};
