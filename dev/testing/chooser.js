/** Gives `pick(choices)`, whose picks follow from the seed alone. */
export function chooserFrom(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  return choices => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return choices[Math.floor((state / 2 ** 32) * choices.length)];
  };
}
