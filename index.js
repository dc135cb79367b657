import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import App from './src/App';
import { keepTextOutOfCrashes } from './src/services/app/crashReports';
import { listenForWakes } from './src/services/app/wake';
import { listenForNotices } from './src/services/reminders/background';

keepTextOutOfCrashes();
listenForNotices();
listenForWakes();
AppRegistry.registerComponent(name, () => App);
