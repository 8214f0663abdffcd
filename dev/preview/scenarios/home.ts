import {
  addAssets,
  advanceClock,
  buyPro,
  CONNECTED,
  corruptFiles,
  deleteFromPhone,
  emptyLibrary,
  EXPIRED,
  failCalls,
  holdCalls,
  holdRunAt,
  interruptSyncAt,
  makeUnreadable,
  moveToCloud,
  ONBOARDED,
  removeFromAlbum,
  revokeBookmarks,
  runSync,
  selectAlbums,
  setFreeSpace,
  setLegacyReceipt,
  setPermission,
  SYNCED,
  tap,
  unplugDrive,
  waitForText,
  type Action,
  type Scenario,
} from './blocks';

/** A state of Home that needs no step. */
function createScenario(name: string, arrange: Action[], expectedText: string): Scenario {
  return { name: `home-${name}`, arrange, steps: [waitForText(expectedText)] };
}

const disableFileDates: Action = ({ fakes }) => {
  for (const volume of fakes.drive.volumes) volume.canSetFileDates = false;
};

const WITH_FLAGGED_COPIES = [
  ...CONNECTED,
  selectAlbums(['All Photos', 'Dolomites']),
  runSync(),
  removeFromAlbum('Dolomites', 5),
  addAssets(16),
  runSync(),
];

export const homeScenarios: Scenario[] = [
  createScenario('loading', [...SYNCED, holdCalls('photoLibrary.getPermission')], 'Loading backup status'),
  { ...createScenario('no-destination', ONBOARDED, 'keep'), isMain: true },
  createScenario('no-album-selected', [...CONNECTED, selectAlbums([])], 'No albums selected'),
  createScenario('empty-library', [emptyLibrary(), ...CONNECTED], 'No photos on this phone'),
  createScenario(
    'scan-failed',
    [...SYNCED, failCalls('photoLibrary.getLibraryState', 'unknown')],
    "Couldn't check photos",
  ),
  createScenario('first-sync', CONNECTED, 'Sync copies the originals'),
  {
    ...createScenario(
      'pending',
      [...WITH_FLAGGED_COPIES, advanceClock({ days: 2 }), addAssets(284)],
      '284 new to back up',
    ),
    isMain: true,
  },
  createScenario('six-digit-count', [...SYNCED, addAssets(120_000)], '120,000 new to back up'),
  { ...createScenario('backed-up', [...SYNCED, buyPro()], 'Everything is backed up'), isMain: true },
  createScenario(
    'checking',
    [...SYNCED, holdCalls('photoLibrary.getLibraryState')],
    'Checking for new photos',
  ),
  createScenario(
    'some-albums',
    [...CONNECTED, selectAlbums(['Dolomites']), runSync()],
    'Selected albums backed up',
  ),
  {
    name: 'home-run-in-progress',
    arrange: [...CONNECTED, holdRunAt(30)],
    steps: [
      tap('button', 'Sync All'),
      waitForText('30 of'),
      tap('button', 'Hide'),
      waitForText('Show progress'),
    ],
  },
  createScenario('run-to-resume', [...CONNECTED, interruptSyncAt(30)], 'Progress is saved'),
  {
    ...createScenario('failures', [...CONNECTED, makeUnreadable(3), runSync()], '3 not backed up'),
    isMain: true,
  },
  createScenario('in-icloud', [...CONNECTED, moveToCloud(12), runSync()], 'only in iCloud'),
  createScenario(
    'phone-cleared',
    [...SYNCED, deleteFromPhone('Dolomites', 8), runSync()],
    '8 flagged copies',
  ),
  createScenario(
    'damage-found',
    [
      ...SYNCED,
      corruptFiles(2, 'Dolomites'),
      deleteFromPhone('Dolomites', 2),
      runSync({ kind: 'driveCheck' }),
    ],
    'Some copies need a look',
  ),
  createScenario(
    'damage-remains',
    [
      ...SYNCED,
      corruptFiles(2, 'Dolomites'),
      deleteFromPhone('Dolomites', 2),
      runSync({ kind: 'driveCheck' }),
      runSync(),
    ],
    'This phone is backed up',
  ),
  createScenario('drive-not-found', [...SYNCED, addAssets(12), unplugDrive()], 'Not found'),
  createScenario('drive-needs-re-pick', [...SYNCED, revokeBookmarks()], 'Needs re-pick'),
  createScenario('drive-nearly-full', [...SYNCED, addAssets(12), setFreeSpace(800_000_000)], 'nearly full'),
  createScenario('limited', [setPermission('limited'), ...SYNCED], "can't see your other photos"),
  createScenario('denied', [...SYNCED, setPermission('denied')], 'Photo access is off'),
  createScenario(
    'trial-last-day',
    [...SYNCED, addAssets(2), advanceClock({ days: 6, hours: 6 })],
    '2 new to back up',
  ),
  createScenario('trial-ended', [...EXPIRED, addAssets(40)], '40 new to back up'),
  createScenario('unlocked-forever', [...SYNCED, setLegacyReceipt()], 'Everything is backed up'),
  {
    ...createScenario('android', [disableFileDates, ...SYNCED], 'Everything is backed up'),
    platform: 'android',
  },
  {
    ...createScenario(
      'android-no-locations',
      [...CONNECTED, setPermission('redacted')],
      'lose their locations',
    ),
    platform: 'android',
  },
];
