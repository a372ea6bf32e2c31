import { AppRegistry } from 'react-native';
import { Config } from 'react-native-config';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native';
import { parseSettings } from './src/services/native/settings';

const services = createNativeServices({
  config: parseSettings(Config),
  billing: null,
});

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
