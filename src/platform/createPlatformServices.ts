import { open } from '@op-engineering/op-sqlite';
import nativeDevice from 'photo-backup-native/src/NativeDevice';
import nativeDrive from 'photo-backup-native/src/NativeDrive';
import nativePhotoLibrary from 'photo-backup-native/src/NativePhotoLibrary';
import nativePurchases from 'photo-backup-native/src/NativePurchases';
import { Alert, AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import backgroundActions from 'react-native-background-actions';
import { ANDROID_CAPABILITIES, IOS_CAPABILITIES } from '../ports/device';
import type { Services } from '../ports/services';
import { createBackgroundTask } from './backgroundTask';
import { createDevice } from './device';
import { createDialogs } from './dialogs';
import { createDrive } from './drive';
import { createPhotoLibrary } from './photoLibrary';
import { createPurchases } from './purchases';
import { createSqlDriver } from './sqlDriver';

/** The only importer of native modules. Each adapter takes its module as a parameter. */
export function createPlatformServices(): Services {
  return {
    photoLibrary: createPhotoLibrary(nativePhotoLibrary),
    drive: createDrive(nativeDrive),
    purchases: createPurchases(nativePurchases),
    sqlDriver: createSqlDriver({ nativeDevice, openConnection: open }),
    backgroundTask: createBackgroundTask({
      platformOs: Platform.OS,
      appState: AppState,
      backgroundActions,
      nativeDevice,
      permissionsAndroid: PermissionsAndroid,
    }),
    dialogs: createDialogs(Alert),
    device: createDevice({
      nativeDevice,
      capabilities: Platform.OS === 'ios' ? IOS_CAPABILITIES : ANDROID_CAPABILITIES,
      appState: AppState,
      linking: Linking,
    }),
  };
}
