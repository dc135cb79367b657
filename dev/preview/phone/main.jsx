import './idle.js';
import './radio.js';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { AppRegistry } from 'react-native-web';
import { queryClient } from '@api/queryClient';
import { navigationRef, openScreen } from '@services/navigation/navigator';
import { name } from '../../../app.json';
import '../../../index.js';
import { phone, watchSwitch } from './phone.js';
import { offerBackPress } from './reactNative.jsx';
import SystemLayer from './SystemLayer.jsx';
import { tray } from './tray.js';

function pressBack() {
  if (offerBackPress()) return;
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else phone.setState({ inFront: false });
}

// Real time never jumps, so the app has no reason to look. Any answer gives it the new time.
watchSwitch('clockJumps', () => queryClient.invalidateQueries());

// As on a phone, a tab that is not in front is not drawn.
enableScreens();

Object.assign(window, { phone, tray, pressBack, openScreen });
AppRegistry.runApplication(name, { rootTag: document.getElementById('app') });
createRoot(document.getElementById('system')).render(<SystemLayer />);
