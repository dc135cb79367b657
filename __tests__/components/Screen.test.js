import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Screen } from '@components/ui';

const HOME_BAR = 34;
const KEYBOARD = 300;

const keyboard = event =>
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height: KEYBOARD } }));

const page = (
  <SafeAreaInsetsContext value={{ top: 0, bottom: HOME_BAR }}>
    <Screen />
  </SafeAreaInsetsContext>
);

it('stays above a keyboard that the screen before it left open', () => {
  render(page);
  keyboard('keyboardWillShow');

  render(page);
  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD - HOME_BAR });

  keyboard('keyboardWillHide');
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
