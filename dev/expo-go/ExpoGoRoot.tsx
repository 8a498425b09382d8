import { Fragment, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { App } from '../../src/App';
import { createDeviceServices } from '../../src/device/createDeviceServices';
import { DeviceHost } from '../../src/device/DeviceHost';
import { keepSplashScreenVisible } from '../../src/device/system';
import type { Services } from '../../src/services/services';
import { ThemeProvider } from '../../src/ui/theme/ThemeProvider';
import { openSampleDatabase } from '../openSampleDatabase';
import { standInToast, ToastView, useToastMessage } from '../toast';

/** On iOS a modal screen covers the root view, and only this overlay is drawn above it. */
const ToastOverlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

keepSplashScreenVisible();

function createExpoGoServices(sampleName: string | undefined): Services {
  const deviceServices = createDeviceServices(standInToast);
  if (sampleName === undefined) {
    return deviceServices;
  }
  return { ...deviceServices, openDatabase: () => openSampleDatabase(sampleName, deviceServices.clock.getNow()) };
}

const services = createExpoGoServices(process.env.EXPO_PUBLIC_SAMPLE);

export function ExpoGoRoot(): ReactElement {
  const toastMessage = useToastMessage();

  return (
    <DeviceHost>
      <App services={services} />
      {toastMessage !== null && (
        <ThemeProvider appearance="system">
          <ToastOverlay>
            <ToastView message={toastMessage} />
          </ToastOverlay>
        </ThemeProvider>
      )}
    </DeviceHost>
  );
}
