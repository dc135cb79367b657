// What the app imports as react-native: the web version, behaving as an Android phone.
import { useEffect } from 'react';
import * as Web from 'react-native-web';
import { create } from 'zustand';
import { flash } from './flash.js';
import { phone, watchSwitch } from './phone.js';

export * from 'react-native-web';
export { FlatList } from './FlatList.jsx';
export { Image } from './Image.jsx';

export const Platform = {
  OS: 'android',
  Version: 34,
  select: choices => choices.android ?? choices.native ?? choices.default,
};

const appStateOf = inFront => (inFront ? 'active' : 'background');

export const AppState = {
  get currentState() {
    return appStateOf(phone.getState().inFront);
  },
  addEventListener: (type, listener) => ({
    remove: watchSwitch('inFront', inFront => type === 'change' && listener(appStateOf(inFront))),
  }),
};

const leaveFor = async opened => phone.setState({ opened, inFront: false });

export const Linking = {
  openURL: leaveFor,
  openSettings: () => leaveFor('app-settings:'),
  getInitialURL: async () => new URLSearchParams(location.search).get('link'),
  addEventListener: () => ({ remove() {} }),
};

export const Share = {
  async share(content) {
    phone.setState({ shared: content });
    return { action: 'sharedAction' };
  },
};

export const NativeModules = {
  NogoyaDevice: {
    isSecretInClear: async name => flash('clear-text').getItem(name) !== null,
    blockScreenCapture: captureBlocked => phone.setState({ captureBlocked }),
  },
};

export const TurboModuleRegistry = { get: () => ({}) };

export const PermissionsAndroid = {
  PERMISSIONS: { BLUETOOTH_CONNECT: 'android.permission.BLUETOOTH_CONNECT' },
  request: async () => 'granted',
};

export const Vibration = { vibrate() {} };

const backHandlers = new Set();

export const BackHandler = {
  addEventListener(type, handler) {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  },
};

/** Offers Android's Back button to the app's handlers, latest first. True when one took it. */
export const offerBackPress = () => [...backHandlers].reverse().some(handler => handler());

export const useStatusBars = create(() => ({ styles: [] }));

export function StatusBar({ barStyle }) {
  useEffect(() => {
    const entry = { barStyle };
    useStatusBars.setState(({ styles }) => ({ styles: [...styles, entry] }));
    return () =>
      useStatusBars.setState(({ styles }) => ({ styles: styles.filter(other => other !== entry) }));
  }, [barStyle]);
  return null;
}

const useFontScale = () => phone(state => state.fontScale);

export const useWindowDimensions = () => ({
  ...Web.useWindowDimensions(),
  fontScale: useFontScale(),
});

const withFontScale = Base =>
  function Scaled({ style, maxFontSizeMultiplier = Infinity, ...props }) {
    const scale = Math.min(useFontScale(), maxFontSizeMultiplier);
    if (scale === 1) return <Base style={style} {...props} />;
    const { fontSize, lineHeight } = Web.StyleSheet.flatten(style);
    const scaled = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return <Base style={[style, scaled]} {...props} />;
  };

// Android's scroll views take the keyboard's focus, and a browser's must be told to.
export const ScrollView = props => <Web.ScrollView tabIndex={0} {...props} />;

export const Text = withFontScale(Web.Text);
export const TextInput = withFontScale(Web.TextInput);
