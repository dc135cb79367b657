import { fireEvent, render, screen } from '@testing-library/react-native';
import CrashBoundary from '@components/CrashBoundary';
import { Text } from '@components/ui';
import { closeCall } from '@services/call';
import { reportCrash } from '@services/app/crashReports';

jest.mock('@services/call', () => ({ closeCall: jest.fn() }));
jest.mock('@services/app/crashReports');

it('replaces a screen that crashes with the emergency number and a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new TypeError('broken');
    return <Text>Accueil</Text>;
  }

  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  expect(await screen.findByRole('button', { name: 'Appeler le SAMU au 185' })).toBeOnTheScreen();
  expect(reportCrash.mock.calls).toEqual([[new TypeError('broken')]]);
  expect(closeCall).toHaveBeenCalledTimes(1);

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Réessayer' }));
  expect(screen.getByText('Accueil')).toBeOnTheScreen();
});
