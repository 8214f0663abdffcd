import { setAlbumSelection } from '../database/albumRepository';
import { listDestinations, setActiveDestination } from '../database/destinationRepository';
import { keepFlaggedItems } from '../database/flagRepository';
import { openDatabase } from '../database/openDatabase';
import { getRunReport } from '../database/runReportRepository';
import { listRuns } from '../database/runRepository';
import { ensureInstallationId, getSettings, updateSettings } from '../database/settingsRepository';
import {
  confirmDestination,
  forgetDestination,
  pickDestination,
  releaseUnusedBookmark,
} from '../destination/chooseDestination';
import { withActiveDestination, type AppContext } from '../destination/connection';
import { createEntitlementService } from '../entitlement/entitlementService';
import { getItemDetail, listAlbumItems } from '../library/albumItems';
import { getBackupStatus } from '../library/backupStatus';
import { listFlaggedGroups, listFlaggedItems } from '../library/flaggedItems';
import type { Services } from '../ports/services';
import { createEmitter } from '../ports/subscription';
import { deleteSelectedItems } from '../sync/cleanup/deleteSelectedItems';
import { createThrottle } from '../sync/concurrency';
import { createRunController, type RunController } from '../sync/run/createRunController';
import { interruptUnfinishedRuns } from '../sync/run/finishRun';
import type { RunRequest } from '../sync/types';
import { listAlbums } from './listAlbums';
import { StatusMonitor } from './StatusMonitor';
import type { Application } from './types';

// Each change event makes the screens count the whole library again, on the database that the run needs.
const RUN_CHANGE_INTERVAL_MS = 3000;

export async function createApplication(services: Services): Promise<Application> {
  const { drive, device, purchases } = services;
  const database = await openDatabase(services.sqlDriver);
  const installationId = await ensureInstallationId(database, await device.generateUuid());
  await interruptUnfinishedRuns(database);

  const context: AppContext = { ...services, database, installationId };
  const changes = createEmitter();
  const entitlement = createEntitlementService({ database, purchases, device });
  const runController = createRunController(context);
  const monitor = new StatusMonitor({
    context,
    runController,
    entitlement,
    startAutoSync: () => startRun({ kind: 'sync', trigger: 'auto', albumId: null }),
    notifyChange: changes.emit,
  });
  // The first read starts the trial.
  await entitlement.getEntitlement();
  entitlement.onChange(changes.emit);
  forwardRunChanges(runController, monitor, changes.emit);

  async function startRun(request: RunRequest): Promise<void> {
    await entitlement.requireUnlocked();
    await runController.startRun(request);
  }

  function notifyAfter<Result>(change: Promise<Result>): Promise<Result> {
    return change.finally(changes.emit);
  }

  function changeExclusively<Result>(change: () => Promise<Result>): Promise<Result> {
    return notifyAfter(runController.runExclusively(change));
  }

  return {
    services,
    entitlement,
    startMonitoring: () => monitor.startMonitoring(),
    onChange: changes.subscribe,
    refreshStatus: () => monitor.refreshStatus(),

    getSettings: () => getSettings(database),
    updateSettings: (settings) => notifyAfter(updateSettings(database, settings)),

    async getBackupStatus() {
      // Read first: a scan that ends during the query must not vouch for counts from before it.
      const isIndexCurrent = monitor.isIndexCurrent();
      return { ...(await getBackupStatus(database)), isIndexCurrent, scanErrorCode: monitor.scanErrorCode };
    },
    listAlbums: () => listAlbums(database),
    setAlbumSelection: (albumIds, selection) => notifyAfter(setAlbumSelection(database, albumIds, selection)),
    listAlbumItems: (query) => listAlbumItems(database, query),
    getItemDetail: (albumId, assetId) => getItemDetail(database, albumId, assetId),

    listDestinations: () => listDestinations(database),
    pickDestination: () => pickDestination(context),
    confirmDestination: ({ bookmark }) => changeExclusively(() => confirmDestination(context, bookmark)),
    releaseCandidate: ({ bookmark }) => releaseUnusedBookmark(context, bookmark),
    switchDestination: (destinationId) =>
      changeExclusively(() => setActiveDestination(database, destinationId)),
    forgetDestination: (destinationId) => changeExclusively(() => forgetDestination(context, destinationId)),
    getDriveThumbnailUri: (relativePath, pixelSize) =>
      withActiveDestination(context, ({ handle }) =>
        drive.getFileThumbnailUri(handle, relativePath, pixelSize),
      ).catch(() => null),
    openDestinationInFileBrowser: () =>
      withActiveDestination(context, ({ handle }) => drive.openInFileBrowser(handle)),

    startRun,
    async resumeRun(runId) {
      await entitlement.requireUnlocked();
      await runController.resumeRun(runId);
    },
    confirmSpace: runController.confirmSpace,
    stopRun: runController.stopRun,
    getSyncSnapshot: runController.getSnapshot,
    onSyncChange: runController.onChange,
    listRuns: () => listRuns(database),
    getRunReport: (runId) => getRunReport(database, runId),

    listFlaggedGroups: () => listFlaggedGroups(database),
    listFlaggedItems: (groupId, offset, limit) => listFlaggedItems(database, groupId, offset, limit),
    keepFlaggedItems: (selection) => notifyAfter(keepFlaggedItems(database, selection)),
    async deleteFlaggedItems(selection, confirmed) {
      await entitlement.requireUnlocked();
      return changeExclusively(() => deleteSelectedItems(context, selection, confirmed));
    },
  };
}

function forwardRunChanges(
  runController: RunController,
  monitor: StatusMonitor,
  notifyChange: () => void,
): void {
  const throttle = createThrottle(notifyChange, RUN_CHANGE_INTERVAL_MS);
  runController.onChange(() => {
    if (runController.isRunActive()) {
      throttle.schedule();
      return;
    }
    throttle.cancel();
    notifyChange();
    monitor.handleRunEnd();
  });
}
