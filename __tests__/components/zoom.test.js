import { moveView, WHOLE_PHOTO } from '@components/zoom';

const SIZES = { photo: { width: 2000, height: 1000 }, frame: { width: 400, height: 800 } };
const grip = (x, y, spread = 100) => ({ x, y, spread });

test('a pinch keeps what is between the fingers in place', () => {
  const view = moveView(WHOLE_PHOTO, { from: grip(100, 0), to: grip(100, 0, 300) }, SIZES);
  expect(view).toMatchObject({ scale: 3, x: -200 });
});

test('a drag stops at the photo’s edge, and a side that fits stays centred', () => {
  const view = moveView({ scale: 2, x: 0, y: 0 }, { from: grip(0, 0), to: grip(900, 900) }, SIZES);
  expect(view).toEqual({ scale: 2, x: 200, y: 0 });
});
