import * as driver from '../../dev/applicationDriver';
import { createApplication } from '../../src/application/createApplication';
import type { Application } from '../../src/application/types';
import type { Settings } from '../../src/database/settingsRepository';
import type { Destination } from '../../src/destination/types';
import type { RunRequest, SyncRun, SyncSnapshot } from '../../src/sync/types';
import type { AppProcess } from '../../dev/fakes/appProcess';
import { TestPhone, type TestPhoneOptions } from './testPhone';

export interface TestAppOptions extends TestPhoneOptions {
  /** Default: every album except All Photos. */
  selectedAlbumIds?: string[];
  settings?: Partial<Settings>;
}

/** An app in its trial, with the drive chosen and the albums selected. It has not synced yet. */
export async function createTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const { selectedAlbumIds, settings = {}, ...phoneOptions } = options;
  const app = new TestApp(phoneOptions);
  await app.launch();
  await app.application.updateSettings(settings);
  await app.chooseDestination();
  await app.selectAlbums(selectedAlbumIds);
  return app;
}

/** A `TestPhone` that drives the app through `Application`, without screens or monitoring. */
export class TestApp extends TestPhone {
  private launchedApp: { process: AppProcess; application: Application } | null = null;

  get application(): Application {
    return this.getLaunchedApp().application;
  }

  get appProcess(): AppProcess {
    return this.getLaunchedApp().process;
  }

  /** Kills the running process, if any, and launches the app on the same data. */
  async launch(): Promise<void> {
    await this.killProcess();
    const process = this.startProcess();
    this.launchedApp = { process, application: await createApplication(process.services) };
  }

  /** Launches the app without its data, continues the backup on the drive and selects the albums. */
  async reinstall(albumIds?: string[]): Promise<void> {
    await this.deleteAppData();
    await this.launch();
    await this.chooseDestination();
    await this.selectAlbums(albumIds);
  }

  /** Chooses `fakes.drive.pickerAnswer`, which is the drive added last. */
  chooseDestination(): Promise<Destination> {
    return driver.chooseDestination(this.application);
  }

  /** Scans the library and enables exactly `albumIds`. Default: every album except All Photos. */
  async selectAlbums(albumIds?: string[]): Promise<void> {
    await this.application.refreshStatus();
    const { albums } = this.fakes.photoLibrary.getData();
    await driver.selectAlbums(this.application, albumIds ?? albums.map(({ id }) => id));
  }

  /** Runs to the end, in whatever state. Default: a manual sync of every selected album. */
  runSync(request: Partial<RunRequest> = {}): Promise<SyncRun> {
    return driver.executeRun(this.application, request);
  }

  async resumeRun(runId: number): Promise<SyncRun> {
    await this.application.resumeRun(runId);
    return this.waitForRunEnd();
  }

  /**
   * Starts a sync of single-file items, and resolves when `itemCount` of them are committed and the
   * next one is blocked. The returned function unblocks it; so do Stop and process death.
   */
  async startSyncAndHold(itemCount: number): Promise<() => void> {
    const hold = this.fakes.photoLibrary.reader.holdAfterReads(itemCount);
    await this.application.startRun({ kind: 'sync', trigger: 'manual', albumId: null });
    await hold.reached;
    await this.waitForSnapshot(({ progress }) => progress.processedItemCount >= itemCount);
    return hold.release;
  }

  waitForRunEnd(): Promise<SyncRun> {
    return driver.waitForRunEnd(this.application);
  }

  waitForSnapshot(predicate: (snapshot: SyncSnapshot) => boolean): Promise<SyncSnapshot> {
    return driver.waitForSnapshot(this.application, predicate);
  }

  private getLaunchedApp(): { process: AppProcess; application: Application } {
    if (this.launchedApp === null) throw new Error('the app has not been launched: call launch() first');
    return this.launchedApp;
  }
}
