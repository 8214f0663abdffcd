import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Services } from '../../src/ports/services';
import { FakeDrive } from './drive/fakeDrive';
import { FakeBackgroundTask } from './fakeBackgroundTask';
import { FakeDevice } from './fakeDevice';
import { FakeDialogs } from './fakeDialogs';
import { FakePurchases } from './fakePurchases';
import { FakePhotoLibrary } from './library/fakePhotoLibrary';
import type { LibraryData } from './library/libraryData';
import { LIBRARY_PROFILES, type LibraryProfile } from './library/libraryProfiles';
import { LibsqlDriver } from './libsqlDriver';
import type { FakePlatform } from './platform';
import { createFileUri, type CreateThumbnailUri } from './thumbnails';

export interface FakeServicesOptions {
  /** The app's private storage, created if absent. */
  dataDirectory: string;
  /** Default: `ios`. */
  platform?: FakePlatform;
  /** Default: an empty library with full access. */
  library?: LibraryData;
  /** The library's source paths are relative to it. Default: the working directory. */
  libraryDirectory?: string;
  /** Overrides the platform's profile. `{ hasResourceByteSizes: false }` is iOS before 27. */
  libraryProfile?: Partial<LibraryProfile>;
  /** Default: true. Without fsync, the volumes still track which files were flushed. */
  shouldFsync?: boolean;
  /** Default: a file URL. */
  createThumbnailUri?: CreateThumbnailUri;
}

export interface FakeServices extends Services {
  photoLibrary: FakePhotoLibrary;
  drive: FakeDrive;
  purchases: FakePurchases;
  sqlDriver: LibsqlDriver;
  backgroundTask: FakeBackgroundTask;
  dialogs: FakeDialogs;
  device: FakeDevice;
}

/** The drive starts without a volume: add one with `drive.addVolume({ directory })`. */
export function createFakeServices({
  dataDirectory,
  platform = 'ios',
  library = { permission: 'full', albums: [], assets: [] },
  libraryDirectory = '.',
  libraryProfile,
  shouldFsync = true,
  createThumbnailUri = createFileUri,
}: FakeServicesOptions): FakeServices {
  const device = new FakeDevice(platform);
  const drive = new FakeDrive({ shouldFsync, createThumbnailUri });
  return {
    photoLibrary: new FakePhotoLibrary({
      data: library,
      directory: libraryDirectory,
      profile: { ...LIBRARY_PROFILES[platform], ...libraryProfile },
      drive,
      createThumbnailUri,
    }),
    drive,
    purchases: new FakePurchases(platform, device),
    sqlDriver: createSqlDriver(dataDirectory),
    backgroundTask: new FakeBackgroundTask(),
    dialogs: new FakeDialogs(),
    device,
  };
}

export function createSqlDriver(dataDirectory: string): LibsqlDriver {
  mkdirSync(dataDirectory, { recursive: true });
  return new LibsqlDriver(path.join(dataDirectory, 'photo-backup.sqlite'));
}
