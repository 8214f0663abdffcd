import {
  addAlbum,
  addAssets,
  advanceClock,
  buyPro,
  CONNECTED,
  corruptFiles,
  deleteFromPhone,
  interruptSyncAt,
  makeUnreadable,
  moveToCloud,
  ONBOARDED,
  removeFromAlbum,
  runSync,
  selectAlbums,
  setPermission,
  SYNCED,
  tap,
  updateSettings,
  waitForText,
  type Action,
  type Scenario,
} from './blocks';

const OPEN_HISTORY = [tap('tab', 'Settings'), tap('button', 'Sync history')];
const ALBUMS_SYNCED = [...CONNECTED, selectAlbums(['Dolomites', 'Morocco']), runSync()];
const DEEP_COMPARE = runSync({ kind: 'deepCompare', albumTitle: 'Dolomites' });
const DRIVE_CHECK = runSync({ kind: 'driveCheck' });
const CLEANUP_ON = updateSettings({ isAutoCleanupEnabled: true });

/** A 5.2 GB video, and a drive that cannot hold it. */
const addOversizedVideo: Action = (phone) => {
  const [first] = phone.fakes.photoLibrary.getData().assets;
  const source = first?.resources.find((resource) => 'sourcePath' in resource);
  if (first === undefined || source === undefined) throw new Error('the sample library has no source file');
  const resource = {
    ...source,
    kind: 'video',
    fileName: 'IMG_4790.MOV',
    declaredByteSize: 5_200_000_000,
  } as const;
  phone.fakes.photoLibrary.addAssets([{ ...first, id: 'oversized-video', resources: [resource] }]);
  for (const volume of phone.fakes.drive.volumes) volume.applyFat32Limits();
};

const disconnectNetwork: Action = ({ fakes }) => (fakes.photoLibrary.reader.isOnline = false);

/** Opens the report whose row in Sync History contains `headline`. */
function createReportScenario(name: string, arrange: Action[], headline: string): Scenario {
  return { name, arrange, steps: [...OPEN_HISTORY, tap('button', headline), waitForText('Details')] };
}

export const syncReportScenarios: Scenario[] = [
  {
    name: 'report-all-copied',
    arrange: [...CONNECTED, selectAlbums(['Morocco'])],
    steps: [tap('button', 'Sync All'), waitForText('safe to unplug')],
  },
  createReportScenario('report-nothing-new', [...SYNCED, runSync()], 'Nothing new'),
  {
    ...createReportScenario('report-file-too-large', [addOversizedVideo, ...SYNCED], 'backed up'),
    isMain: true,
  },
  createReportScenario('report-failures', [makeUnreadable(6), ...SYNCED], 'backed up'),
  createReportScenario('report-cloud-only', [moveToCloud(12), ...SYNCED], 'backed up'),
  createReportScenario(
    'report-offline',
    [
      moveToCloud(12),
      disconnectNetwork,
      ...CONNECTED,
      updateSettings({ isCloudDownloadAllowed: true }),
      runSync(),
    ],
    'backed up',
  ),
  createReportScenario('report-limited-access', [setPermission('limited'), ...SYNCED], 'left out'),
  createReportScenario('report-interrupted', [...CONNECTED, interruptSyncAt(30)], 'Drive disconnected'),
  createReportScenario(
    'report-cleanup-deleted',
    [...ALBUMS_SYNCED, CLEANUP_ON, removeFromAlbum('Dolomites', 3), runSync()],
    'Nothing new',
  ),
  createReportScenario(
    'report-cleanup-held',
    [addAlbum('Road trip', 40), ...SYNCED, CLEANUP_ON, deleteFromPhone('Road trip', 40), runSync()],
    'Nothing new',
  ),
  createReportScenario('report-deep-compare-clean', [...ALBUMS_SYNCED, DEEP_COMPARE], 'Every copy matches'),
  createReportScenario(
    'report-deep-compare-repaired',
    [...ALBUMS_SYNCED, corruptFiles(2, 'Dolomites'), DEEP_COMPARE],
    'repaired',
  ),
  createReportScenario('report-drive-check-clean', [...SYNCED, DRIVE_CHECK], 'No damage found'),
  createReportScenario(
    'report-drive-check-unrepairable',
    [...ALBUMS_SYNCED, corruptFiles(3, 'Morocco'), deleteFromPhone('Morocco', 1), DRIVE_CHECK],
    'needs attention',
  ),
  {
    name: 'history-runs',
    isMain: true,
    arrange: [
      ...CONNECTED,
      buyPro(),
      interruptSyncAt(30),
      advanceClock({ hours: 2 }),
      runSync(),
      advanceClock({ days: 9 }),
      DRIVE_CHECK,
      advanceClock({ days: 4, hours: 3 }),
      runSync({ albumTitle: 'Dolomites' }),
      corruptFiles(2, 'Dolomites'),
      DEEP_COMPARE,
      advanceClock({ days: 1, hours: 5 }),
      addAssets(14),
      makeUnreadable(1),
      runSync(),
    ],
    steps: [...OPEN_HISTORY, waitForText('newest first')],
  },
  { name: 'history-empty', arrange: ONBOARDED, steps: [...OPEN_HISTORY, waitForText('No syncs yet')] },
];
