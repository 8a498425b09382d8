import { Fragment, useEffect, useMemo, useState, type ReactElement } from 'react';
import { DevSettings, Platform } from 'react-native';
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
  const services = createDeviceServices(standInToast);
  if (sampleName === undefined) {
    return services;
  }
  return { ...services, openDatabase: () => openSampleDatabase(sampleName, services.clock.getNow()) };
}

export function ExpoGoRoot(): ReactElement {
  const [sampleName, setSampleName] = useState(process.env.EXPO_PUBLIC_SAMPLE);
  const services = useMemo(() => createExpoGoServices(sampleName), [sampleName]);
  const toastMessage = useToastMessage();

  useEffect(() => {
    DevSettings.addMenuItem('Show the sample semester', () => setSampleName('semester'));
    DevSettings.addMenuItem('Show the stored data', () => setSampleName(undefined));
  }, []);

  return (
    <DeviceHost>
      <App key={sampleName} services={services} />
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
