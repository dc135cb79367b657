import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import App from './src/App';
import { listenForNotices } from './src/services/reminders/background';

listenForNotices();
AppRegistry.registerComponent(name, () => App);
