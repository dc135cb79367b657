import { NativeModules, Platform } from 'react-native';

jest.mock('react-native-image-picker', () => jest.requireActual('react-native-image-picker/src'));
jest.mock('react-native-share', () => jest.requireActual('react-native-share/src'));
jest.mock('@react-native-documents/picker', () =>
  jest.requireActual('../../node_modules/@react-native-documents/picker/src'),
);

Object.assign(Platform, { OS: 'android', select: choices => choices.android ?? choices.default });
const { ImagePicker, RNDocumentPicker, RNShare } = Object.assign(NativeModules, {
  ImagePicker: { launchImageLibrary: jest.fn() },
  RNDocumentPicker: { pick: jest.fn(), keepLocalCopy: jest.fn() },
  RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() },
});
const { choosePdf, copyChosen } = require('@device/pdfPicker');
const { chooseFromLibrary } = require('@device/photoLibrary');
const { shareFile } = require('@device/share');

function chooseWith(response) {
  ImagePicker.launchImageLibrary.mockImplementation((options, answer) => answer(response));
  return chooseFromLibrary(6);
}

test('the photo library is asked for untouched copies, and may be closed or fail', async () => {
  const size = { width: 1080, height: 18_000 };
  const assets = [{ uri: 'file:///cache/a%20b.png', ...size }];
  expect(await chooseWith({ assets })).toEqual([{ path: '/cache/a b.png', ...size }]);
  expect(ImagePicker.launchImageLibrary.mock.lastCall[0]).toMatchObject({
    selectionLimit: 6,
    quality: 1,
    maxWidth: 0,
  });
  expect(await chooseWith({ didCancel: true })).toEqual([]);
  await expect(chooseWith({ errorCode: 'others' })).rejects.toThrow('others');
});

test('the file picker is asked for one PDF, and may be closed or fail to copy it', async () => {
  const chosen = { uri: 'content://1', name: null, size: null, type: null };
  RNDocumentPicker.pick
    .mockResolvedValueOnce([chosen])
    .mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect([await choosePdf(), await choosePdf()]).toEqual([chosen, undefined]);
  expect(RNDocumentPicker.pick.mock.lastCall[0]).toMatchObject({
    type: ['application/pdf'],
    allowMultiSelection: false,
  });

  RNDocumentPicker.keepLocalCopy
    .mockResolvedValueOnce([{ status: 'success', localUri: 'file:///cache/1/chosen.pdf' }])
    .mockResolvedValueOnce([{ status: 'error', copyError: 'No space left' }]);
  expect(await copyChosen(chosen)).toBe('/cache/1/chosen.pdf');
  await expect(copyChosen(chosen)).rejects.toThrow();
});

test('a file is shared by its address, and closing the sheet is no failure', async () => {
  RNShare.open.mockResolvedValue({ success: false });
  expect(await shareFile({ path: '/cache/a.pdf', type: 'application/pdf' })).toMatchObject({
    dismissedAction: true,
  });
  expect(RNShare.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/a.pdf',
    type: 'application/pdf',
  });
});
