import { MINUTE } from '@nogoya/rules';
import { AppState } from 'react-native';
import { closeSystemSheets } from '@device/native';
import { startGate } from '@services/lock/gate';
import { useLocked } from '@store/lock';
import { useSession } from '@store/session';

jest.mock('@device/native');
jest.useFakeTimers();

function stayAway(ms) {
  const become = state => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell(state));
  become('background');
  jest.advanceTimersByTime(ms);
  become('active');
}

it('closes a PDF that the system would show above the lock', () => {
  const stops = startGate();
  useSession.setState({ account: { lock: { pin: '1234' } } });

  stayAway(MINUTE);
  expect(closeSystemSheets).not.toHaveBeenCalled();

  stayAway(2 * MINUTE);
  expect(useLocked.getState()).toBe(true);
  expect(closeSystemSheets).toHaveBeenCalledTimes(1);
  stops.forEach(stop => stop());
});
