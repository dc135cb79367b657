import sharp from 'sharp';
import { expect, test } from 'vitest';
import { redraw } from './pictures.js';

const raw = { width: 640, height: 480, channels: 3 };
const grain = Buffer.alloc(640 * 480 * 3).map((_, at) => (at * at) % 251);
const read = bytes => redraw({ bytes, kind: 'jpeg' }, ({ height }) => height);

test.each([{ progressive: false }, { progressive: true }])(
  'a JPEG may lose its end marker, but not its last rows (%o)',
  async options => {
    const whole = await sharp(grain, { raw })
      .jpeg({ ...options, chromaSubsampling: '4:4:4' })
      .toBuffer();
    expect(await read(whole.subarray(0, -1))).toBe(480);
    expect(await read(whole.subarray(0, -2))).toBe(480);
    await expect(read(whole.subarray(0, -300))).rejects.toMatchObject({ code: 'file_damaged' });
  },
);
