import type { SqliteConnection } from '../database/connection';
import type { Clock } from './clock';
import type { Dialogs } from './dialogs';
import type { Haptics, Toast } from './feedback';
import type { Files } from './files';
import type { LocaleProvider } from './locale';
import type { NotificationServices } from './notifications';
import type { Pickers } from './pickers';
import type { System } from './system';

/** Everything that needs a phone. Each entry point passes its own implementations to `<App>`. */
export type Services = NotificationServices & {
  /** Opens the database file. The caller sets pragmas and migrates. */
  openDatabase(): Promise<SqliteConnection>;
  clock: Clock;
  toast: Toast;
  dialogs: Dialogs;
  pickers: Pickers;
  files: Files;
  haptics: Haptics;
  locale: LocaleProvider;
  system: System;
};
