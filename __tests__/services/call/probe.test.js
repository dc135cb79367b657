import { createProbe } from '@services/call/engine/probe';

beforeEach(() => jest.useFakeTimers());

/** Probes across a link that delivers each pair of frames with the next of these gaps. */
function roomAcross(gapsMs) {
  const far = createProbe(({ probe }) => near.receive(probe));
  const near = createProbe(({ probe }) =>
    setTimeout(() => far.receive(probe), 100 + (probe.part === 2 ? gapsMs.shift() : 0)),
  );
  near.start();
  jest.runAllTimers();
  return near.room().kbps;
}

test('the gap between two frames gives the rate of the link', () => {
  expect([roomAcross([125]), roomAcross([25, 25])]).toEqual([80, 400]);
});

test('two frames that once arrive together are not taken for a wide link', () => {
  expect(roomAcross([0, 125])).toBe(80);
});
