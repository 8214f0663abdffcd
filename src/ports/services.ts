import type { BackgroundTask } from './backgroundTask';
import type { Device } from './device';
import type { Dialogs } from './dialogs';
import type { Drive } from './drive';
import type { PhotoLibrary } from './photoLibrary';
import type { Purchases } from './purchases';
import type { SqlDriver } from './sqlDriver';

/** Everything outside the app. Each entry point constructs these and passes them in. */
export interface Services {
  photoLibrary: PhotoLibrary;
  drive: Drive;
  purchases: Purchases;
  sqlDriver: SqlDriver;
  backgroundTask: BackgroundTask;
  dialogs: Dialogs;
  device: Device;
}
