import { SECOND } from '@nogoya/rules';
import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { followChange } from '@api/appointments';
import { api } from '@api/client';
import { queryClient } from '@api/queryClient';
import { socket } from '@api/socket';
import CallBar from '@screens/call/CallBar';
import Show from '@screens/call/Show';
import { startCalls } from '@services/call';
import { openCall } from '@services/call/current';
import { answerRing } from '@services/call/ring';
import { useLocked } from '@store/lock';

jest.mock('@api/client', () => ({ api: { post: async () => ({}), get: jest.fn() } }));
jest.mock('@api/socket', () => ({ socket: require('../../services/call/fakes').fakeSocket() }));
jest.mock('@api/messages', () => ({
  useMessages: () => ({ messages: [{ id: 'm', seq: 1, senderRole: 'doctor', body: 'Plus près' }] }),
}));
jest.mock('@device/webrtc', () => ({
  rtc: require('../../services/call/fakes').fakeRtc(),
  VideoView: () => null,
}));
jest.mock('@device/ringer', () => ({ startRinger: () => () => {} }));
jest.mock('@hooks/useIsSeen', () => ({ useIsSeen: () => true }));
jest.mock('@screens/call/SharpPhoto', () => () => null);
jest.mock('@services/call/phone', () => ({ takeOverPhone: () => () => {} }));
jest.mock('@services/chat', () => ({}));

const id = 'appointment';
const appointment = { id, doctor: { id: 'doctor', fullName: 'Aminata Koné' } };
const INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>
    <SafeAreaInsetsContext value={INSETS}>
      <NavigationContext value={{}}>{children}</NavigationContext>
    </SafeAreaInsetsContext>
  </QueryClientProvider>
);
const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const doctorComes = () =>
  socket.emit('call.peer', { appointmentId: id, event: 'present', peerId: 'far' });

let call;
let stops;
beforeEach(async () => {
  jest.useFakeTimers();
  useLocked.setState(false, true);
  stops = startCalls();
  call = openCall(id);
  await call.join();
});
afterEach(() => {
  act(() => stops.forEach(stop => stop()));
  jest.clearAllTimers();
});

it('sends no picture after "Answer without picture", even if Show was left open', () => {
  call.choose({ showing: true, inBackground: true });
  doctorComes();
  call.choose({ inBackground: false });
  answerRing(id, { cameraOff: true });

  const { phase, stream } = call.store.getState();
  expect([phase, stream.getVideoTracks()[0].enabled]).toEqual(['connecting', false]);
});

it('shows what the doctor writes during Show, unless the app is locked', () => {
  render(<Show call={call} appointment={appointment} />, { wrapper });
  expect(screen.getByText('Plus près')).toBeOnTheScreen();
  act(() => useLocked.setState(true, true));
  expect(screen.queryByText('Plus près')).toBeNull();
});

it('says during Show that the call is reconnecting', () => {
  call.store.setState({ phase: 'reconnecting' });
  render(<Show call={call} appointment={appointment} />, { wrapper });
  expect(screen.getByText(/^Reconnexion/)).toBeOnTheScreen();
});

it('ends a lost call over the PIN pad when its consultation ends', async () => {
  api.get.mockResolvedValue({ id, status: 'in_progress' });
  doctorComes();
  render(<CallBar call={call} />, { wrapper });
  await pass(31 * SECOND);
  expect(call.store.getState().phase).toBe('lost');

  api.get.mockResolvedValue({ id, status: 'completed' });
  followChange({ appointmentId: id, status: 'completed' });
  await pass(SECOND);
  expect(call.store.getState().phase).toBe('ended');
});
