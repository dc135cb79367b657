import { FIRST_SLICE, sliceAfter } from '@services/call/engine/slicePolicy';

const HEADER_BYTES = 600;

/** How long each of 80 slices takes to cross a link, when every tenth loses a packet. */
function crossings(kbpsAt, { roundTripMs = 300, isTalking = true } = {}) {
  let slice = FIRST_SLICE;
  return Array.from({ length: 80 }, (_, index) => {
    const crossingMs = ((slice.bytes + HEADER_BYTES) * 8) / kbpsAt(index);
    const tookMs = crossingMs + roundTripMs * (index % 10 === 9 ? 3 : 1);
    slice = sliceAfter(slice, tookMs, { isTalking });
    return crossingMs;
  });
}

test.each([80, 150, 400, 2000])(
  'at %i kbit/s, slices use the link and hold speech up briefly',
  kbps => {
    const all = crossings(() => kbps);
    expect(Math.max(...all)).toBeLessThan(350);
    expect(Math.min(...all.slice(-20))).toBeGreaterThan(90);
  },
);

test('slices shrink within a few when the link slows', () => {
  const all = crossings(index => (index < 40 ? 400 : 100));
  expect(Math.max(...all.slice(45))).toBeLessThan(350);
});

test('before the doctor comes, slices are large, and still over in two seconds', () => {
  const last = crossings(() => 100, { isTalking: false }).at(-1);
  expect(last).toBeGreaterThan(1000);
  expect(last).toBeLessThan(2000);
});
