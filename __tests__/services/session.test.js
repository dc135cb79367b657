import { resumeSession } from '@services/session';
import { ENGINES } from '@services/session/engines';
import { useSession } from '@store/session';

jest.mock('@api/socket');
jest.mock('@services/session/pendingSignOuts');
jest.mock('@services/session/account', () => ({ wakeAccount: async () => ({}) }));
jest.mock('@services/session/engines', () => ({ ENGINES: [jest.fn(() => []), jest.fn(() => [])] }));

it('starts no engine twice when she retries after a store that could not be read', async () => {
  ENGINES[1].mockRejectedValueOnce(new Error('disk I/O error'));
  await resumeSession();
  expect(useSession.getState().status).toBe('unreadable');

  await resumeSession();
  expect(useSession.getState().status).toBe('signedIn');
  expect(ENGINES.map(({ mock }) => mock.calls.length)).toEqual([1, 2]);
});
