// First, because ids are made from crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import App from './src/App';
import { removeSharedFiles } from './src/platform/shareFile';

// An export is left behind if the app was killed while the share sheet was open.
removeSharedFiles();

AppRegistry.registerComponent(name, () => App);
