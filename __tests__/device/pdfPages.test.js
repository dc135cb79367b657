import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { PdfPages } from '@device/pdfPages';

jest.mock('react-native-pdf', () => jest.requireActual('react-native-pdf/index'));

test('the reader gets a bare path and the password, and tells of pages, a lock and a failure', async () => {
  Image.resolveAssetSource = source => source;
  const listeners = { onOpened: jest.fn(), onPage: jest.fn(), onFailure: jest.fn() };
  render(<PdfPages path="/files/100% à moi.pdf" password="secret" zoom={2} {...listeners} />);
  const { props } = screen.UNSAFE_getByType('RNPDFPdfView');
  expect(props).toMatchObject({ path: '/files/100% à moi.pdf', password: 'secret', scale: 2 });

  for (const message of [
    'loadComplete|3|595|842|[]',
    'pageChanged|2|3',
    'error|Password required or incorrect password.',
    'error|cannot create document: File not in PDF format or corrupted.',
  ])
    await act(async () => props.onChange({ nativeEvent: { message } }));
  expect(Object.values(listeners).map(({ mock }) => mock.calls)).toEqual([
    [[3]],
    [[2]],
    [[true], [false]],
  ]);
});
