import { isToldByCall, useCurrentCall } from '@store/call';

const FULL = { call: { appointmentId: 'this' }, isFull: true, ringingFor: null };

test.each([
  [{ ringingFor: 'this', call: null }, 'doctor_waiting', true],
  [{ phase: 'waiting' }, 'doctor_late', true],
  [{ phase: 'waiting', isFull: false }, 'doctor_late', false],
  [{ phase: 'live' }, 'prescription', false],
  [{ phase: 'ended' }, 'prescription', true],
  [{ phase: 'ended' }, 'prescription_revoked', false],
])('a call in the state %o stands in for a notice of %s: %s', (state, kind, isTold) => {
  useCurrentCall.setState({ ...FULL, ...state });
  expect(isToldByCall({ kind, appointmentId: 'this' })).toBe(isTold);
  expect(isToldByCall({ kind, appointmentId: 'another' })).toBe(false);
});
