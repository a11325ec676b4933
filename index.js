import 'intl-pluralrules';
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import mediaStore from '@deployment/media-store';
import settings from '@deployment/settings';
import { App } from './App.tsx';
import { name } from './app.json';

AppRegistry.registerComponent(name, () => () => (
  <App settings={settings} mediaStore={mediaStore} />
));
