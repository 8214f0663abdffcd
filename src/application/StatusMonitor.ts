import { getActiveDestination } from '../database/destinationRepository';
import { refreshDestinations, type AppContext } from '../destination/connection';
import type { EntitlementService } from '../entitlement/entitlementService';
import { scanLibrary } from '../library/scanLibrary';
import { getErrorCode, type ErrorCode } from '../ports/errors';
import type { Unsubscribe } from '../ports/subscription';
import type { RunController } from '../sync/run/createRunController';
import { isAutoSyncDue } from './autoSync';

const EXPECTED_ERROR_CODES: ErrorCode[] = ['runInProgress', 'entitlementRequired'];

export interface MonitorOptions {
  context: AppContext;
  runController: RunController;
  entitlement: EntitlementService;
  startAutoSync: () => Promise<void>;
  notifyChange: () => void;
}

/** Keeps the library index, the drive connection and the entitlement current between runs. */
export class StatusMonitor {
  /** Why the last scan failed; null after a successful one. */
  scanErrorCode: ErrorCode | null = null;
  /** Counts the events after which the index may be outdated, beginning with the launch. */
  private libraryEventCount = 1;
  private scannedEventCount = 0;
  private queuedScan?: Promise<void>;
  private isMonitoring = false;

  constructor(private readonly options: MonitorOptions) {}

  /** False until a scan has confirmed the index since the launch or the last library event. */
  isIndexCurrent(): boolean {
    return this.scannedEventCount === this.libraryEventCount;
  }

  async refreshStatus(): Promise<void> {
    try {
      await this.refreshConnection();
      await this.refreshLibrary();
    } catch (error) {
      if (getErrorCode(error) !== 'runInProgress') throw error;
    }
  }

  startMonitoring(): Unsubscribe {
    const { context, entitlement } = this.options;
    const subscriptions = [
      entitlement.startMonitoring(),
      context.device.onForeground(() => {
        this.invalidateIndex();
        this.runInBackground(() => this.handleForeground());
      }),
      context.photoLibrary.onLibraryChange(() => {
        this.invalidateIndex();
        this.runInBackground(() => this.refreshLibrary());
      }),
      context.drive.onConnectionChange(() => {
        this.runInBackground(() => this.handleConnectionChange());
      }),
    ];
    this.isMonitoring = true;
    this.runInBackground(() => this.handleForeground());

    return () => {
      this.isMonitoring = false;
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  /** Scans wait while a run uses the index, so the library events of that time are handled now. */
  handleRunEnd(): void {
    if (this.isMonitoring && !this.isIndexCurrent()) this.runInBackground(() => this.refreshLibrary());
  }

  private async handleForeground(): Promise<void> {
    // The store can be slow, so only auto-sync waits for it.
    const entitlementRefresh = this.options.entitlement.refreshEntitlement();
    await Promise.all([this.refreshStatus(), entitlementRefresh]);
    await this.startAutoSyncIfDue();
  }

  private async handleConnectionChange(): Promise<void> {
    const previous = await getActiveDestination(this.options.context.database);
    await this.refreshConnection();
    const current = await getActiveDestination(this.options.context.database);
    if (previous?.state !== 'connected' || previous.id !== current?.id) await this.startAutoSyncIfDue();
  }

  private async startAutoSyncIfDue(): Promise<void> {
    if (this.isMonitoring && (await isAutoSyncDue(this.options.context))) await this.options.startAutoSync();
  }

  private async refreshConnection(): Promise<void> {
    const { context, runController, notifyChange } = this.options;
    if (await runController.runExclusively(() => refreshDestinations(context))) notifyChange();
  }

  /** A burst of events shares one scan, as long as that scan has not started. */
  private refreshLibrary(): Promise<void> {
    const scan = (this.queuedScan ??= this.options.runController.runExclusively(() => this.scanNow()));
    return scan.finally(() => {
      if (this.queuedScan === scan) this.queuedScan = undefined;
    });
  }

  private async scanNow(): Promise<void> {
    this.queuedScan = undefined;
    const eventCount = this.libraryEventCount;
    try {
      const { permission } = await scanLibrary(this.options.context);
      this.scannedEventCount = permission === 'denied' || permission === 'undetermined' ? 0 : eventCount;
      this.scanErrorCode = null;
    } catch (error) {
      this.scannedEventCount = 0;
      this.scanErrorCode = getErrorCode(error);
      throw error;
    } finally {
      this.options.notifyChange();
    }
  }

  private invalidateIndex(): void {
    const wasCurrent = this.isIndexCurrent();
    this.libraryEventCount += 1;
    if (wasCurrent) this.options.notifyChange();
  }

  /** Nobody awaits these tasks. Their failures reach the user as an unconfirmed status. */
  private runInBackground(task: () => Promise<void>): void {
    task().catch((error: unknown) => {
      const isExpected = !this.isMonitoring || EXPECTED_ERROR_CODES.includes(getErrorCode(error));
      if (!isExpected) console.warn('A background status refresh failed', error);
    });
  }
}
