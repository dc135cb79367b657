import { launch } from '@services/app/launch';
import { useCurrentCall } from '@store/call';

jest.mock('@services/session', () => ({ resumeSession() {} }));
jest.mock('@services/app/connection', () => ({ watchConnection: () => () => {} }));
jest.mock('@services/navigation/deepLinks', () => ({ followLinks: () => () => {} }));

it('hangs up when the app is swiped away', () => {
  const call = { hangUp: jest.fn() };
  const close = launch();
  useCurrentCall.setState({ call });

  close();
  expect(call.hangUp).toHaveBeenCalledTimes(1);
  expect(useCurrentCall.getState().call).toBeNull();
});
