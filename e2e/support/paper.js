import { tap } from './phone.js';

/** Holds a picture before the camera, for the next time that it opens. */
const holdUp = (app, jpeg) =>
  app.evaluate(
    address => void (window.beforeLens = address),
    `data:image/jpeg;base64,${jpeg.toString('base64')}`,
  );

/** Taps what opens the camera, then photographs a picture. */
export async function photograph(app, opener, jpeg, shutter = 'Take the photo') {
  await holdUp(app, jpeg);
  await tap(app, opener);
  await tap(app, shutter);
  await app.getByRole('button', { name: shutter }).waitFor({ state: 'hidden' });
}

export const whenPagesDrawn = app => app.locator('[aria-busy=true]').waitFor({ state: 'hidden' });

/** Drags the first and last corners of a crop inwards, by shares of the shot. */
export async function crop(app, { across, down }) {
  await whenPagesDrawn(app);
  const handles = app.getByRole('slider');
  const [first, last] = [await handles.first().boundingBox(), await handles.last().boundingBox()];
  for (const [from, to] of [
    [first, last],
    [last, first],
  ]) {
    const [x, y] = [from.x + from.width / 2, from.y + from.height / 2];
    await app.mouse.move(x, y);
    await app.mouse.down();
    await app.mouse.move(x + across * (to.x - from.x), y + down * (to.y - from.y));
    await app.mouse.up();
  }
}
