import {
  createFakeServices,
  createSqlDriver,
  type FakeServices,
  type FakeServicesOptions,
} from '../../dev/fakes/createFakeServices';
import type { FakeVolume, VolumeOptions } from '../../dev/fakes/drive/fakeVolume';
import type { AssetData } from '../../dev/fakes/library/libraryData';
import type { PhotoPermission } from '../../src/ports/photoLibrary';
import { AppProcess } from '../../dev/fakes/appProcess';
import { addCleanupTask, createTemporaryDirectory } from './cleanup';
import { DriveFiles } from './driveFiles';

export interface TestPhoneOptions extends Pick<FakeServicesOptions, 'platform' | 'libraryProfile'> {
  /** Assets by album title. An album's id is its title. */
  albums?: Record<string, AssetData[]>;
  /** Assets that are in no album. */
  assets?: AssetData[];
  /** Default: `full`. */
  permission?: PhotoPermission;
  /** The drive that is plugged in. Default: `USB DRIVE`, in a new temporary directory. */
  volume?: Partial<VolumeOptions>;
  /** Default: false. */
  shouldFsync?: boolean;
}

export interface TestDrive {
  volume: FakeVolume;
  files: DriveFiles;
}

/** A phone with a photo library and one drive, in temporary directories. It outlives app processes. */
export class TestPhone {
  /** Tests control the fakes through this object. The app gets `startProcess().services`. */
  readonly fakes: FakeServices;
  readonly volume: FakeVolume;
  readonly files: DriveFiles;
  private process: AppProcess | null = null;

  constructor({ albums = {}, assets = [], permission = 'full', volume, ...options }: TestPhoneOptions = {}) {
    const dataDirectory = createTemporaryDirectory();
    this.fakes = createFakeServices({ dataDirectory, shouldFsync: false, ...options });

    const { photoLibrary } = this.fakes;
    photoLibrary.setPermission(permission);
    photoLibrary.addAssets(assets);
    for (const [title, albumAssets] of Object.entries(albums)) {
      photoLibrary.addAlbum({ id: title, title }, albumAssets);
    }

    const drive = this.addDrive(volume);
    this.volume = drive.volume;
    this.files = drive.files;
  }

  /** Plugs in a drive, which the picker returns from now on. */
  addDrive(options: Partial<VolumeOptions> = {}): TestDrive {
    const directory = options.directory ?? createTemporaryDirectory();
    const volume = this.fakes.drive.addVolume({ ...options, directory });
    this.fakes.drive.pickerAnswer = { volume };
    return { volume, files: new DriveFiles(directory) };
  }

  /** Starts a process on the app's stored data. Await `killProcess` first if one is running. */
  startProcess(): AppProcess {
    if (this.process !== null) throw new Error('startProcess: a process is already running');
    this.process = new AppProcess(this.fakes);
    addCleanupTask(() => this.killProcess());
    return this.process;
  }

  async killProcess(): Promise<void> {
    await this.process?.kill();
    this.process = null;
  }

  /** Deletes the app's stored data, as uninstalling does. */
  async deleteAppData(): Promise<void> {
    await this.killProcess();
    this.fakes.sqlDriver = createSqlDriver(createTemporaryDirectory());
  }
}
