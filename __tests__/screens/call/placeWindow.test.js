import { placeWindow, WINDOW } from '@screens/call/placeWindow';

const band = (y, height) => ({ x: 0, width: 320, y, height });

test('with the keyboard open on a small phone, the window shortens to clear the field', () => {
  const aboveKeyboard = { width: 320, top: 24, bottom: 568 - 260 };
  const { y, height } = placeWindow(aboveKeyboard, [band(24, 56), band(236, 72)], { y: 568 });
  expect([y, y + height]).toEqual([88, 228]);
});

test('dropped on a button, the window takes the nearest place that holds it whole', () => {
  const placeFor = y =>
    placeWindow({ width: 320, top: 0, bottom: 760 }, [band(100, 50), band(400, 50)], {
      isLeft: true,
      y,
    });
  expect(placeFor(0)).toEqual({ x: 12, y: 158, height: WINDOW.height });
  expect(placeFor(390).y).toBe(458);
});
