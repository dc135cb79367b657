const MAX_ZOOM = 6;
export const WHOLE_PHOTO = { scale: 1, x: 0, y: 0 };

const within = (value, lowest, highest) => Math.min(highest, Math.max(lowest, value));

/** The middle of the fingers, from the centre of the `frame`, and how far apart they are. */
export function gripOf(touches, frame) {
  const [a, b = a] = touches;
  return {
    fingers: touches.length,
    x: (a.pageX + b.pageX) / 2 - frame.left - frame.width / 2,
    y: (a.pageY + b.pageY) / 2 - frame.top - frame.height / 2,
    spread: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) || 1,
  };
}

/** The largest size of the `picture`'s shape that the `frame` holds. */
export function fitInto(frame, { width, height }) {
  const scale = Math.min(frame.width / width, frame.height / height);
  return { width: width * scale, height: height * scale };
}

/** The view in which what was under grip `from` is under grip `to`, the photo staying in its frame. */
export function moveView(view, { from, to }, { photo, frame }) {
  const fitted = fitInto(frame, photo);
  // A long picture needs more to fill the frame.
  const most = Math.max(MAX_ZOOM, frame.width / fitted.width, frame.height / fitted.height);
  const scale = within((view.scale * to.spread) / from.spread, 1, most);
  const along = (axis, side) => {
    const slack = Math.max(0, (fitted[side] * scale - frame[side]) / 2);
    return within(to[axis] - ((from[axis] - view[axis]) * scale) / view.scale, -slack, slack);
  };
  return { scale, x: along('x', 'width'), y: along('y', 'height') };
}
