import {
  addAlbum,
  advanceClock,
  CONNECTED,
  deleteFromPhone,
  failCalls,
  removeFromAlbum,
  runSync,
  selectAlbums,
  SYNCED,
  tap,
  unplugDrive,
  waitForText,
  type Action,
  type Scenario,
} from './blocks';

const LONG_TITLE = "🎉 Grandma's 90th birthday weekend at the lake house";
const RIGHT_TO_LEFT_TITLE = 'رحلة إلى المغرب';

const FLAGGED: Action[] = [
  ...CONNECTED,
  selectAlbums(['Dolomites', 'Morocco']),
  runSync(),
  removeFromAlbum('Dolomites', 2),
  deleteFromPhone('Dolomites', 1),
  removeFromAlbum('Morocco', 1),
  deleteFromPhone('Morocco', 1),
  runSync(),
];
const OPEN_FLAGGED = [tap('tab', 'Settings'), tap('button', 'Flagged copies')];
const LISTED = [...OPEN_FLAGGED, waitForText('No longer on your phone')];
const DELETE_ITEM = [...LISTED, tap('button', 'Delete from drive:'), waitForText("can't be undone")];

export const flaggedScenarios: Scenario[] = [
  { name: 'flagged-groups', isMain: true, arrange: FLAGGED, steps: LISTED },
  { name: 'flagged-empty', arrange: SYNCED, steps: [...OPEN_FLAGGED, waitForText('Nothing to review')] },
  {
    name: 'flagged-cleared-phone',
    arrange: [addAlbum('Road trip', 1200), ...SYNCED, deleteFromPhone('Road trip', 1200), runSync()],
    steps: LISTED,
  },
  {
    name: 'flagged-long-titles',
    arrange: [
      addAlbum(LONG_TITLE, 4),
      addAlbum(RIGHT_TO_LEFT_TITLE, 4),
      ...CONNECTED,
      selectAlbums([LONG_TITLE, RIGHT_TO_LEFT_TITLE]),
      runSync(),
      removeFromAlbum(LONG_TITLE, 2),
      deleteFromPhone(RIGHT_TO_LEFT_TITLE, 2),
      runSync(),
    ],
    steps: LISTED,
  },
  { name: 'flagged-confirm-item', arrange: FLAGGED, steps: DELETE_ITEM },
  {
    name: 'flagged-confirm-group',
    arrange: FLAGGED,
    steps: [...LISTED, tap('button', 'Delete all in Dolomites'), waitForText('only copy')],
  },
  // Copies whose source is gone have no thumbnail without the drive.
  {
    name: 'flagged-drive-not-connected',
    arrange: [...FLAGGED, unplugDrive()],
    steps: [...LISTED, waitForText("isn't connected")],
  },
  {
    name: 'flagged-locked',
    arrange: [...FLAGGED, advanceClock({ days: 8 })],
    steps: [...LISTED, waitForText('needs Pro')],
  },
  {
    name: 'flagged-deletion-failed',
    arrange: [...FLAGGED, failCalls('drive.deleteFile', 'driveIoError')],
    steps: [...DELETE_ITEM, tap('button', 'Delete from drive'), waitForText('Not deleted')],
  },
];
