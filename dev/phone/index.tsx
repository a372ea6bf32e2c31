import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { App } from '../../app/App';
import { name as appName } from '../../app/app.json';
import { version } from '../../app/package.json';
import { createNativeServices } from '../../app/src/services/native';
import { createId } from '../../app/src/services/native/createId';
import { createLocalBilling } from '../billing/localBilling';

const services = createNativeServices({
  config: {
    apiUrl: 'http://localhost:5173/api',
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    version,
  },
  billing: createLocalBilling(createAsyncStorage('local-billing'), createId),
});

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
