import { deviceClock } from '../../src/device/clock';
import { deviceHaptics } from '../../src/device/haptics';
import { deviceSystem } from '../../src/device/system';
import type { Services } from '../../src/services/services';
import { standInToast } from '../toast';
import { createShiftedClock } from './clock';
import { openPreviewDatabase } from './database';
import { browserDialogs } from './dialogs';
import { browserFiles } from './files';
import { describeLocale } from './locale';
import { createBrowserNotificationServices } from './notifications';
import { browserPickers } from './pickers';
import type { PreviewOptions } from './previewOptions';

export function createBrowserServices(options: PreviewOptions): Services {
  const clock = options.now === undefined ? deviceClock : createShiftedClock(options.now);
  const locale = describeLocale(options.locale ?? navigator.language);
  return {
    openDatabase: () => openPreviewDatabase(options, clock.getNow()),
    clock,
    toast: standInToast,
    dialogs: browserDialogs,
    pickers: browserPickers,
    files: browserFiles,
    haptics: deviceHaptics,
    locale: { getLocale: () => locale },
    system: {
      ...deviceSystem,
      openSettings: async () => standInToast.showSuccess('On a phone, this opens the system settings'),
      reloadApp: async () => location.reload(),
      // The end-to-end tests wait for this attribute.
      hideSplashScreen: () => document.body.setAttribute('data-started', ''),
    },
    ...createBrowserNotificationServices(options.permission ?? null),
  };
}
