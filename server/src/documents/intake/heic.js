import { crc32, deflateSync } from 'node:zlib';
import { MINUTE } from '@nogoya/rules';
import sharp from 'sharp';
import { inWorker } from './inWorker.js';

const PATIENCE_MS = 2 * MINUTE;
const PNG_HEADER_BYTES = 33;
// A HEIC may name its colours by a number in place of a profile. 12 is Display P3.
const NAMES_P3 = Buffer.from('colrnclx\x00\x0c', 'latin1');

async function decode(bytes) {
  const job = { workerData: bytes, patienceMs: PATIENCE_MS };
  for await (const picture of inWorker('heicWorker.js', job)) return picture;
}

/** The collector would leave these pixels in memory while the next photo is decoded. */
function release({ buffer }) {
  const { port1: nowhere } = new MessageChannel();
  nowhere.close();
  nowhere.postMessage(null, [buffer]);
}

async function p3Profile() {
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } });
  return (await sharp(await dot.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

function withProfile(png, profile) {
  const content = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(profile)]);
  const chunk = Buffer.concat([Buffer.alloc(4), content, Buffer.alloc(4)]);
  chunk.writeUInt32BE(content.length - 4);
  chunk.writeUInt32BE(crc32(content), chunk.length - 4);
  return Buffer.concat([png.subarray(0, PNG_HEADER_BYTES), chunk, png.subarray(PNG_HEADER_BYTES)]);
}

/**
 * Gives a HEIC as an upright PNG of `size`. The decoder leaves the colours as they were stored, and
 * sharp converts them only from a profile inside a file.
 */
export async function heicToPng(bytes, { icc, size }) {
  const { data, width, height } = await decode(bytes);
  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize({ ...size, fit: 'fill' })
    .png({ compressionLevel: 0 })
    .toBuffer();
  release(data);
  const profile = icc ?? (bytes.includes(NAMES_P3) && (await p3Profile()));
  return profile ? withProfile(png, profile) : png;
}
