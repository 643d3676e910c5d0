import './src/i18n/plural-rules';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { ReleaseApp } from './src/app/ReleaseApp';

AppRegistry.registerComponent(name, () => ReleaseApp);
