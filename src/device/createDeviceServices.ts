import type { Toast } from '../services/feedback';
import type { Services } from '../services/services';
import { deviceClock } from './clock';
import { openDeviceDatabase } from './database';
import { deviceDialogs } from './dialogs';
import { createDeviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceLocale } from './locale';
import { notificationServices } from './notifications/notificationServices';
import { devicePickers } from './pickers';
import { deviceSystem } from './system';

/** `toast` is a parameter because importing burnt throws in a binary that lacks its native module. */
export function createDeviceServices(toast: Toast): Services {
  return {
    openDatabase: openDeviceDatabase,
    clock: deviceClock,
    toast,
    dialogs: deviceDialogs,
    pickers: devicePickers,
    files: createDeviceFiles(),
    haptics: deviceHaptics,
    locale: deviceLocale,
    system: deviceSystem,
    ...notificationServices,
  };
}
