// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from './src/App';
import { createDeviceServices } from './src/device/createDeviceServices';
import { DeviceHost } from './src/device/DeviceHost';
import { keepSplashScreenVisible } from './src/device/system';
import { deviceToast } from './src/device/toast';

const services = createDeviceServices(deviceToast);

function PhoneRoot(): ReactElement {
  return (
    <DeviceHost>
      <App services={services} />
    </DeviceHost>
  );
}

keepSplashScreenVisible();
registerRootComponent(PhoneRoot);
