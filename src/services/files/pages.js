import { PAGE_QUALITY, sizeWithin } from '@nogoya/rules';
import { removeFile } from '@device/files';
import { redraw } from '@device/pictures';

// 150 dots to the inch on A4. Its shot has more, since the crop takes some.
const PAGE_LONG_SIDE = 1750;
const SHOT = { sizeFor: size => sizeWithin(size, 1.5 * PAGE_LONG_SIDE), quality: 92 };
const SMALLEST_CROP = 0.15;

export const WHOLE_SHOT = { left: 0, top: 0, right: 1, bottom: 1 };

/** Makes of a camera's picture the shot that a page is cut from, and removes the original. */
export const prepareShot = ({ path }) => redraw(path, SHOT).finally(() => removeFile(path));

/** Draws the page that is sent: the shot at `path`, turned by quarters and then cropped. */
export const drawPage = (path, { turns, crop }) =>
  redraw(path, {
    turns,
    crop,
    sizeFor: size => sizeWithin(size, PAGE_LONG_SIDE),
    quality: PAGE_QUALITY,
  });

/** A quarter turn clockwise, which the crop follows. */
export const turned = ({ turns, crop: { left, top, right, bottom } }) => ({
  turns: (turns + 1) % 4,
  crop: { left: 1 - bottom, top: left, right: 1 - top, bottom: right },
});

const OPPOSITE = { left: 'right', right: 'left', top: 'bottom', bottom: 'top' };

/** Moves some sides of a crop, each by a share of the shot, within it and never onto each other. */
export function withSidesMoved(crop, moves) {
  const moved = Object.entries(moves).map(([side, by]) => {
    const other = crop[OPPOSITE[side]];
    const [lowest, highest] =
      WHOLE_SHOT[side] === 0 ? [0, other - SMALLEST_CROP] : [other + SMALLEST_CROP, 1];
    return [side, Math.max(lowest, Math.min(highest, crop[side] + by))];
  });
  return { ...crop, ...Object.fromEntries(moved) };
}
