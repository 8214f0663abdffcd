import {
  addAlbum,
  addAssets,
  CONNECTED,
  EXPIRED,
  holdCalls,
  makeUnreadable,
  moveToCloud,
  ONBOARDED,
  removeAlbums,
  removeFromAlbum,
  runSync,
  selectAlbums,
  setPermission,
  SYNCED,
  tap,
  typeText,
  waitForText,
  type Scenario,
} from './blocks';

const OPEN_ALBUMS = tap('tab', 'Albums');
const OPEN_DOLOMITES = [OPEN_ALBUMS, tap('button', 'Dolomites')];

const PARTLY_SYNCED = [
  ...CONNECTED,
  selectAlbums(['All Photos', 'Dolomites', 'Summer in Crete', 'Morocco', 'Northern lights']),
  runSync(),
  addAssets(2, 'Dolomites'),
  addAssets(4, 'Summer in Crete'),
];

/** Dolomites has items of every status. */
const EVERY_STATUS = [
  ...CONNECTED,
  selectAlbums(['Dolomites']),
  runSync(),
  removeFromAlbum('Dolomites', 2),
  addAssets(1, 'Dolomites'),
  moveToCloud(1, 'Dolomites'),
  addAssets(1, 'Dolomites'),
  makeUnreadable(1, 'Dolomites'),
  runSync(),
  addAssets(2, 'Dolomites'),
];

const LONG_TITLE = "Grandma and Grandpa's fiftieth wedding anniversary weekend at the lake, summer 2026";
const UNUSUAL_ALBUMS = [
  removeAlbums(),
  addAlbum(LONG_TITLE, 12),
  addAlbum('Ski trip ⛷️🏔️🎿', 1),
  addAlbum('رحلة الصيف إلى البحر', 24),
  addAlbum('Every scan since 1970', 120_000),
  addAlbum('Empty', 0),
  ...CONNECTED,
];

export const albumScenarios: Scenario[] = [
  {
    name: 'albums-loading',
    arrange: [...ONBOARDED, holdCalls('photoLibrary.getLibraryState')],
    steps: [OPEN_ALBUMS, waitForText('Loading albums')],
  },
  {
    name: 'albums-list',
    isMain: true,
    arrange: PARTLY_SYNCED,
    steps: [OPEN_ALBUMS, waitForText('80 / 86')],
  },
  {
    name: 'albums-in-all-photos',
    arrange: SYNCED,
    steps: [OPEN_ALBUMS, waitForText('22 backed up in All Photos')],
  },
  {
    name: 'albums-search',
    arrange: PARTLY_SYNCED,
    steps: [OPEN_ALBUMS, typeText('Search albums', 'su'), waitForText('2 results')],
  },
  {
    name: 'albums-no-match',
    arrange: CONNECTED,
    steps: [OPEN_ALBUMS, typeText('Search albums', 'Iceland'), waitForText('No albums found')],
  },
  {
    name: 'albums-none',
    arrange: [removeAlbums(), ...CONNECTED],
    steps: [OPEN_ALBUMS, waitForText('No albums yet')],
  },
  {
    name: 'albums-limited',
    arrange: [setPermission('limited'), ...CONNECTED],
    steps: [OPEN_ALBUMS, waitForText('Year/Month folders')],
  },
  {
    name: 'albums-denied',
    arrange: [...SYNCED, setPermission('denied')],
    steps: [OPEN_ALBUMS, waitForText('My albums')],
  },
  {
    name: 'albums-unusual-titles',
    arrange: UNUSUAL_ALBUMS,
    steps: [OPEN_ALBUMS, waitForText('120,000 items')],
  },
  {
    name: 'album-loading',
    arrange: SYNCED,
    steps: [
      OPEN_ALBUMS,
      waitForText('Dolomites'),
      holdCalls('sqlDriver.executeSql'),
      tap('button', 'Dolomites'),
      waitForText('Export path'),
    ],
  },
  {
    name: 'album-grid',
    isMain: true,
    arrange: EVERY_STATUS,
    steps: [...OPEN_DOLOMITES, waitForText(', Failed')],
  },
  { name: 'album-unselected', arrange: SYNCED, steps: [...OPEN_DOLOMITES, waitForText('Pending means')] },
  {
    name: 'album-all-photos',
    isMain: true,
    arrange: PARTLY_SYNCED,
    steps: [OPEN_ALBUMS, tap('button', 'All Photos'), waitForText(', Pending')],
  },
  ...['Pending', 'Failed', 'In iCloud', 'Flagged'].map((label) => ({
    name: `album-filter-${label.toLowerCase().replace(' ', '-')}`,
    arrange: EVERY_STATUS,
    steps: [...OPEN_DOLOMITES, tap('radio', label), waitForText(`, ${label}`)],
  })),
  {
    name: 'album-filter-empty',
    arrange: SYNCED,
    steps: [...OPEN_DOLOMITES, tap('radio', 'Failed'), waitForText('Nothing failed')],
  },
  {
    name: 'album-empty',
    arrange: [removeAlbums(), addAlbum('Recipes', 0), ...CONNECTED],
    steps: [OPEN_ALBUMS, tap('button', 'Recipes'), waitForText('Nothing here yet')],
  },
  {
    name: 'album-long-title',
    arrange: [removeAlbums(), addAlbum(LONG_TITLE, 12), ...ONBOARDED],
    steps: [OPEN_ALBUMS, tap('button', 'Grandma'), waitForText(', Pending')],
  },
  {
    name: 'album-six-digit-count',
    arrange: UNUSUAL_ALBUMS,
    steps: [OPEN_ALBUMS, tap('button', 'Every scan'), waitForText(', Pending')],
  },
  {
    name: 'album-locked',
    arrange: EXPIRED,
    steps: [...OPEN_DOLOMITES, waitForText('deep compare need Pro'), waitForText(', Pending')],
  },
  {
    name: 'album-item',
    isMain: true,
    arrange: SYNCED,
    steps: [
      OPEN_ALBUMS,
      tap('button', 'All Photos'),
      tap('button', 'Live Photo,'),
      waitForText('On your drive'),
    ],
  },
  {
    name: 'album-item-in-all-photos',
    arrange: SYNCED,
    steps: [...OPEN_DOLOMITES, tap('button', 'Live Photo,'), waitForText('On your drive')],
  },
  {
    name: 'album-item-failed',
    arrange: EVERY_STATUS,
    steps: [...OPEN_DOLOMITES, tap('button', ', Failed'), waitForText("couldn't read")],
  },
];
