import { GAPS, SIZES } from '@theme';

export const WINDOW = { width: 128, height: 188 };
const MARGIN = GAPS.md;

/** The stretches from `top` to `bottom` that none of `blockers` crosses. */
function gapsBetween(top, bottom, blockers) {
  const gaps = [];
  let from = top;
  for (const { y, height } of [...blockers, { y: bottom, height: 0 }].sort((a, b) => a.y - b.y)) {
    gaps.push({ from: from + GAPS.sm, to: Math.min(y, bottom) - GAPS.sm });
    from = Math.max(from, y + height);
  }
  return gaps;
}

/**
 * Where the floating call goes in `area`, `{ width, top, bottom }`: on the side and as near to the
 * `y` that is `wanted` as it can, over none of `keptClear`. With too little room it gets shorter.
 */
export function placeWindow(area, keptClear, wanted) {
  const x = wanted.isLeft ? MARGIN : area.width - WINDOW.width - MARGIN;
  const blockers = keptClear.filter(
    box => box.height > 0 && box.x < x + WINDOW.width && box.x + box.width > x,
  );
  const places = gapsBetween(area.top, area.bottom, blockers).map(({ from, to }) => {
    const height = Math.min(WINDOW.height, to - from);
    return { x, y: Math.max(from, Math.min(wanted.y, to - height)), height };
  });
  const distance = ({ y }) => Math.abs(y - wanted.y);
  const [best] = places.sort((a, b) => b.height - a.height || distance(a) - distance(b));
  return { ...best, height: Math.max(best.height, SIZES.target) };
}
