import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './src/App';
import { createDeviceServices } from './src/services/deviceServices';

const services = createDeviceServices(Constants.expoConfig.extra.apiUrl);

registerRootComponent(function Root() {
  return <App services={services} />;
});
