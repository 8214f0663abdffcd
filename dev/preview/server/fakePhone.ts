import path from 'node:path';
import { createApplication } from '../../../src/application/createApplication';
import type { Application } from '../../../src/application/types';
import { createEmitter } from '../../../src/ports/subscription';
import { createTaskQueue } from '../../../src/ports/taskQueue';
import { AppProcess } from '../../fakes/appProcess';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../../fakes/createFakeServices';
import type { FakePlatform } from '../../fakes/platform';
import type { PhoneState, StoreAccount } from '../protocol';
import { PortFaults } from './portFaults';
import { addHostVolume, addSampleVolumes, type PreviewVolume } from './volumes';

const LEGACY_APP_VERSION = '1.4';

interface FakePhoneOptions extends FakeServicesOptions {
  platform: FakePlatform;
  /** The parent of the sample volumes' directories. */
  volumesDirectory: string;
  destinationDirectory?: string;
}

/** One set of fakes, and the one process of the app that runs on them. */
export class FakePhone {
  readonly fakes: FakeServices;
  readonly volumes: PreviewVolume[];
  readonly faults = new PortFaults();
  readonly stateChanges = createEmitter();
  callCount = 0;
  /** Runs on Node while a scenario is arranged, until a page launches the app. */
  nodeApplication: Application | null = null;

  private process: { appProcess: AppProcess; onEnd: () => void } | null = null;
  private readonly enqueueProcessChange = createTaskQueue();

  constructor(readonly options: FakePhoneOptions) {
    this.fakes = createFakeServices(options);
    const { drive, photoLibrary, purchases } = this.fakes;
    const { destinationDirectory } = options;
    this.volumes = [
      ...(destinationDirectory === undefined ? [] : [addHostVolume(drive, destinationDirectory)]),
      ...addSampleVolumes(drive, options.volumesDirectory),
    ];

    const emitStateChange = () => {
      this.stateChanges.emit();
    };
    drive.onConnectionChange(emitStateChange);
    photoLibrary.onLibraryChange(emitStateChange);
    purchases.onStatusChange(emitStateChange);
  }

  getVolume(name: string): PreviewVolume {
    const previewVolume = this.volumes.find(({ volume }) => volume.name === name);
    if (previewVolume === undefined) throw new Error(`No volume has name=${name}`);
    return previewVolume;
  }

  getState(): PhoneState {
    const { device, photoLibrary, purchases } = this.fakes;
    const { permission, albums } = photoLibrary.getData();
    return {
      platform: this.options.platform,
      capabilities: device.capabilities,
      clockOffsetMs: device.clockOffsetMs,
      permission,
      albums: albums.map(({ id, title }) => ({ id, title })),
      volumes: this.volumes.map(({ volume, relativePath }) => ({
        name: volume.name,
        backupDirectory: path.join(volume.directory, relativePath),
        locationKind: volume.locationKind,
        isPlugged: volume.isPlugged,
      })),
      storeAccount: this.getStoreAccount(),
      storeConnection: purchases.connection,
    };
  }

  setStoreAccount(account: StoreAccount): void {
    this.fakes.purchases.restorableProductId = account === 'proElsewhere' ? 'pro_yearly' : null;
    this.fakes.purchases.originalAppVersion = account === 'legacy' ? LEGACY_APP_VERSION : null;
  }

  /** Kills the running process first. `onEnd` is called when the new one is killed. */
  startProcess(onEnd: () => void = () => undefined): Promise<AppProcess> {
    return this.enqueueProcessChange(async () => {
      await this.killRunningProcess();
      const appProcess = new AppProcess(this.fakes);
      appProcess.interceptor = (call, proceed) => {
        this.callCount += 1;
        return this.faults.intercept(call, proceed);
      };
      this.process = { appProcess, onEnd };
      return appProcess;
    });
  }

  /** With `appProcess`, does nothing if another process has replaced it. */
  killProcess(appProcess?: AppProcess): Promise<void> {
    return this.enqueueProcessChange(async () => {
      if (appProcess === undefined || appProcess === this.process?.appProcess)
        await this.killRunningProcess();
    });
  }

  async getNodeApplication(): Promise<Application> {
    this.nodeApplication ??= await createApplication((await this.startProcess()).services);
    return this.nodeApplication;
  }

  private async killRunningProcess(): Promise<void> {
    const { process } = this;
    this.process = null;
    this.nodeApplication = null;
    await process?.appProcess.kill();
    process?.onEnd();
  }

  private getStoreAccount(): StoreAccount {
    if (this.fakes.purchases.originalAppVersion !== null) return 'legacy';
    return this.fakes.purchases.restorableProductId === null ? 'none' : 'proElsewhere';
  }
}
