import type { Settings } from '../database/settingsRepository';
import type { Destination, DestinationCandidate } from '../destination/types';
import type { EntitlementService } from '../entitlement/entitlementService';
import type {
  AlbumItem,
  AlbumItemQuery,
  AlbumSummary,
  BackupStatus,
  FlaggedGroup,
  FlaggedItem,
  FlaggedSelection,
  ItemDetail,
} from '../library/types';
import type { Services } from '../ports/services';
import type { Unsubscribe } from '../ports/subscription';
import type {
  ConfirmedCounts,
  DeletionResult,
  RunReport,
  RunRequest,
  SyncRun,
  SyncSnapshot,
} from '../sync/types';

/**
 * Everything that screens and the headless command can do. Methods reject with an `AppError`.
 * Those marked "Pro" reject with `entitlementRequired` when the app is locked.
 */
export interface Application {
  services: Services;
  entitlement: EntitlementService;

  /**
   * Refreshes the library index, the drive connection and the entitlement now and on each system
   * event, and starts auto-sync when it is due. Stored status can be read without it.
   */
  startMonitoring: () => Unsubscribe;
  /** Stored data changed: every value read from this object may be outdated. */
  onChange: (listener: () => void) => Unsubscribe;
  /** Checks the drive connection and scans the library. Does nothing during a run. */
  refreshStatus: () => Promise<void>;

  getSettings: () => Promise<Settings>;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;

  getBackupStatus: () => Promise<BackupStatus>;
  /** All Photos first, then the phone's order. */
  listAlbums: () => Promise<AlbumSummary[]>;
  setAlbumSelection: (albumIds: string[], selection: { isEnabled: boolean }) => Promise<void>;
  listAlbumItems: (query: AlbumItemQuery) => Promise<AlbumItem[]>;
  getItemDetail: (albumId: string, assetId: string) => Promise<ItemDetail | null>;

  /** The active destination first. */
  listDestinations: () => Promise<Destination[]>;
  /** Null when the user cancels. Rejects with `cloudLocation`, `libraryLocation` or `newerFormat`. */
  pickDestination: () => Promise<DestinationCandidate | null>;
  /**
   * Runs the write test, writes the marker and makes the directory the active destination. Takes
   * over another installation's backup. Rejects with `notWritable`, `driveFull` or `runInProgress`.
   */
  confirmDestination: (candidate: Pick<DestinationCandidate, 'bookmark'>) => Promise<Destination>;
  /** Gives up the access to a picked directory, unless it has become a destination. */
  releaseCandidate: (candidate: Pick<DestinationCandidate, 'bookmark'>) => Promise<void>;
  switchDestination: (destinationId: string) => Promise<void>;
  /** Deletes the destination's rows and no file. */
  forgetDestination: (destinationId: string) => Promise<void>;
  /** Null when the active destination is not connected or the file has no thumbnail. */
  getDriveThumbnailUri: (relativePath: string, pixelSize: number) => Promise<string | null>;
  openDestinationInFileBrowser: () => Promise<void>;

  /** Pro. Resolves once the run has started; `getSyncSnapshot` reports the rest. */
  startRun: (request: RunRequest) => Promise<void>;
  /** Pro. Continues a paused or interrupted run. */
  resumeRun: (runId: number) => Promise<void>;
  /** In `confirmingSpace`: copies what fits. */
  confirmSpace: () => void;
  stopRun: () => void;
  /** The same object until the next `onSyncChange` event. */
  getSyncSnapshot: () => SyncSnapshot;
  /** Fires on each change of phase, and for progress at most 10 times a second. */
  onSyncChange: (listener: () => void) => Unsubscribe;
  /** The runs of the active destination, newest first. */
  listRuns: () => Promise<SyncRun[]>;
  getRunReport: (runId: number) => Promise<RunReport | null>;

  listFlaggedGroups: () => Promise<FlaggedGroup[]>;
  listFlaggedItems: (groupId: number, offset: number, limit: number) => Promise<FlaggedItem[]>;
  keepFlaggedItems: (selection: FlaggedSelection) => Promise<void>;
  /**
   * Pro. An item that cannot be deleted stays flagged, with its `errorCode` set. Rejects with
   * `selectionChanged` when a scan or a run has changed the selection while the dialog was open.
   */
  deleteFlaggedItems: (selection: FlaggedSelection, confirmed: ConfirmedCounts) => Promise<DeletionResult>;
}
