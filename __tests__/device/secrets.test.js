import { AppState } from 'react-native';
import EncryptedStorage from 'react-native-encrypted-storage';
import { secrets } from '@device/secrets';

const locked = () => Promise.reject(Object.assign(new Error('locked'), { code: '-25308' }));

function lockPhone() {
  jest.spyOn(EncryptedStorage, 'getItem').mockImplementation(locked);
  jest
    .spyOn(EncryptedStorage, 'setItem')
    .mockImplementation(name => EncryptedStorage.removeItem(name).then(locked));
}

function unlockPhone() {
  EncryptedStorage.getItem.mockRestore();
  EncryptedStorage.setItem.mockRestore();
}

function comeToFront() {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  return new Promise(setImmediate);
}

beforeEach(async () => {
  await secrets.set('session', 'old');
  lockPhone();
  await secrets.set('session', 'renewed');
  unlockPhone();
});

it('keeps a session that is renewed while an iPhone is locked', async () => {
  expect(await EncryptedStorage.getItem('session')).toBe('"old"');
  expect(await secrets.get('session')).toBe('renewed');

  await comeToFront();
  expect(await EncryptedStorage.getItem('session')).toBe('"renewed"');
});

it('does not bring back a session that has ended since', async () => {
  await secrets.remove('session');
  await comeToFront();
  expect(await secrets.get('session')).toBeNull();
});
