/** A doubling delay, with jitter so that phones cut off together do not come back together. */
export const backoffMs = (failures, { firstMs, mostMs }) =>
  Math.min(mostMs, firstMs * 2 ** failures) * (0.5 + Math.random() / 2);
