import {
  addAlbum,
  addAssets,
  CONNECTED,
  expireBackgroundTask,
  failCalls,
  hideByteSizes,
  holdCalls,
  holdRunAt,
  moveToCloud,
  plugDrive,
  releaseCalls,
  selectAlbums,
  setFreeSpace,
  runSync,
  tap,
  unplugDrive,
  updateSettings,
  waitForText,
  type Action,
  type Scenario,
} from './blocks';

const MB = 1_000_000;
const LONG_TITLE = "🎉 Grandma's 90th birthday weekend at the lake house with the whole family";
const RIGHT_TO_LEFT_TITLE = 'رحلة إلى المغرب';

const THREE_ALBUMS = [...CONNECTED, selectAlbums(['All Photos', 'Dolomites', 'Summer in Crete'])];
const SYNC_ALL = tap('button', 'Sync All');
const COPYING = [SYNC_ALL, waitForText('26 of')];
const DISCONNECTED = [...COPYING, unplugDrive(), releaseCalls(), waitForText('Reconnect and tap Resume.')];

function setDownloadDuration(durationMs: number): Action {
  return ({ fakes }) => (fakes.photoLibrary.reader.downloadDurationMs = durationMs);
}

export const syncProgressScenarios: Scenario[] = [
  {
    name: 'progress-scanning',
    arrange: THREE_ALBUMS,
    steps: [
      waitForText('to back up'),
      holdCalls('photoLibrary.getLibraryState'),
      SYNC_ALL,
      waitForText('Getting ready'),
    ],
  },
  {
    name: 'progress-copying',
    isMain: true,
    arrange: [...THREE_ALBUMS, holdRunAt(26)],
    steps: COPYING,
  },
  {
    name: 'progress-copying-android',
    platform: 'android',
    arrange: [...CONNECTED, holdRunAt(26)],
    steps: COPYING,
  },
  {
    name: 'progress-large-library',
    arrange: [
      addAlbum(LONG_TITLE, 60),
      addAlbum(RIGHT_TO_LEFT_TITLE, 30),
      addAssets(120_000),
      ...CONNECTED,
      selectAlbums(['All Photos', LONG_TITLE, RIGHT_TO_LEFT_TITLE]),
      holdRunAt(26),
    ],
    steps: COPYING,
  },
  {
    name: 'progress-size-unknown',
    arrange: [hideByteSizes(), ...THREE_ALBUMS, holdRunAt(26)],
    steps: [...COPYING, waitForText('of about')],
  },
  {
    name: 'progress-will-not-fit',
    isMain: true,
    arrange: [setFreeSpace(52 * MB), ...THREE_ALBUMS],
    steps: [SYNC_ALL, waitForText("This won't all fit")],
  },
  {
    name: 'progress-downloading',
    arrange: [
      moveToCloud(4, 'Morocco'),
      ...CONNECTED,
      selectAlbums(['Morocco']),
      updateSettings({ isCloudDownloadAllowed: true }),
      setDownloadDuration(20_000),
    ],
    steps: [SYNC_ALL, waitForText('Downloading from iCloud · 25%')],
  },
  {
    name: 'progress-deep-compare',
    arrange: [...CONNECTED, selectAlbums(['Dolomites']), runSync(), holdRunAt(5)],
    steps: [
      tap('tab', 'Albums'),
      tap('button', 'Dolomites'),
      tap('button', 'Deep compare'),
      waitForText('5 of'),
    ],
  },
  {
    name: 'progress-stopping',
    arrange: [...THREE_ALBUMS, holdRunAt(26)],
    steps: [
      ...COPYING,
      holdCalls('photoLibrary.cancelRequest'),
      tap('button', 'Stop'),
      waitForText('Stopping'),
    ],
  },
  {
    name: 'progress-disconnected',
    isMain: true,
    arrange: [...THREE_ALBUMS, holdRunAt(26)],
    steps: DISCONNECTED,
  },
  {
    name: 'progress-reconnected',
    arrange: [...THREE_ALBUMS, holdRunAt(26)],
    steps: [...DISCONNECTED, plugDrive(), waitForText('Drive reconnected')],
  },
  {
    name: 'progress-drive-full',
    arrange: [setFreeSpace(52 * MB), ...THREE_ALBUMS],
    steps: [SYNC_ALL, tap('button', 'Copy what fits'), waitForText('Free up space')],
  },
  {
    name: 'progress-drive-errors',
    arrange: [...CONNECTED, failCalls('photoLibrary.exportResource', 'driveIoError', { afterCallCount: 10 })],
    steps: [
      SYNC_ALL,
      waitForText('IMG_'),
      failCalls('drive.writeTextFile', 'driveIoError'),
      waitForText('Check the cable'),
    ],
  },
  {
    name: 'progress-stopped-by-system',
    arrange: [...THREE_ALBUMS, holdRunAt(26)],
    steps: [...COPYING, expireBackgroundTask(), waitForText('Phones limit')],
  },
  {
    name: 'progress-failed',
    arrange: [...CONNECTED, runSync()],
    steps: [
      waitForText('Everything is backed up'),
      failCalls('photoLibrary.getLibraryState', 'unknown'),
      SYNC_ALL,
      waitForText('Something unexpected'),
    ],
  },
];
