import { createEditedPhoto, createLivePhoto, createPhoto, createPhotos } from '../support/assets';
import { createTestApp } from '../support/testApp';
import { failCalls, listHashedPhotoCalls, recordCalls } from './callRecording';
import { PLATFORMS } from './platforms';

const TRIP_LIST_PATH = '.photo-backup/checksums/album-Trip.sha256';

describe.each(PLATFORMS)('on %s', (_name, platform) => {
  async function createSyncedApp() {
    const assets = ['first', 'second'].map((id) => createPhoto(id, { fileName: 'IMG.HEIC' }));
    const app = await createTestApp({
      ...platform,
      albums: { Trip: [...assets, createLivePhoto('live'), createEditedPhoto('edited')] },
      selectedAlbumIds: ['Trip', 'ALL'],
    });
    await app.runSync();
    return app;
  }

  test('a change of every id copies and flags nothing', async () => {
    const app = await createSyncedApp();
    const paths = app.files.listFiles();
    app.fakes.photoLibrary.changeAllIds();

    expect(await app.runSync()).toMatchObject({ copiedCount: 0, skippedCount: 8, flaggedCount: 0 });
    expect(app.files.listFiles()).toEqual(paths);
  });

  test('a new phone copies and flags nothing', async () => {
    const app = await createSyncedApp();
    const paths = app.files.listFiles();
    app.fakes.photoLibrary.changeAllIds();
    await app.reinstall(['Trip-new', 'ALL']);

    expect(await app.runSync()).toMatchObject({ copiedCount: 0, skippedCount: 8, flaggedCount: 0 });
    expect(app.files.listFiles()).toEqual(paths);
  });

  test('a reinstall leaves the files of photos that have left the phone alone', async () => {
    const app = await createSyncedApp();
    const paths = app.files.listFiles();
    app.fakes.photoLibrary.removeAssets(['live']);
    await app.reinstall();
    await app.application.updateSettings({ isAutoCleanupEnabled: true });

    expect(await app.runSync()).toMatchObject({ flaggedCount: 0, deletedCount: 0 });
    expect(app.files.listFiles()).toEqual(paths);
  });

  test('two identical photos never share a file', async () => {
    const twins = ['first', 'second'].map((id) => createPhoto(id, { fileName: 'IMG.HEIC', content: 'same' }));
    const app = await createTestApp({ ...platform, albums: { Trip: twins } });
    app.files.writeFile('Trip/IMG.HEIC', 'same');

    expect(await app.runSync()).toMatchObject({ copiedCount: 1, skippedCount: 1 });
    expect(app.files.listFiles()).toHaveLength(2);
  });
});

test('a new phone links 5,000 items without reading a photo from the drive', async () => {
  const app = await createTestApp({ assets: createPhotos(5000), selectedAlbumIds: ['ALL'] });
  await app.runSync();
  app.fakes.photoLibrary.changeAllIds();
  await app.reinstall(['ALL']);
  const calls = recordCalls(app);

  expect(await app.runSync()).toMatchObject({ copiedCount: 0, skippedCount: 5000 });
  expect(listHashedPhotoCalls(calls)).toEqual([]);
}, 300_000);

test.each([
  ['empty', () => ''],
  ['truncated', (text: string) => text.slice(0, 100)],
  ['not a checksum list', () => '\u0000garbage\n{]\n'],
  ['wrong', (text: string) => text.replace(/^[0-9a-f]{64}/gm, '0'.repeat(64))],
])('a checksum list that is %s still lets every file link', async (_description, damageText) => {
  const app = await createTestApp({ albums: { Trip: createPhotos(3) } });
  await app.runSync();
  app.files.writeFile(TRIP_LIST_PATH, damageText(app.files.readFile(TRIP_LIST_PATH)));
  await app.reinstall();

  expect(await app.runSync()).toMatchObject({ copiedCount: 0, skippedCount: 3 });
});

test('every file links after the metadata directory was deleted', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(3) } });
  await app.runSync();
  app.files.deletePath('.photo-backup');
  await app.chooseDestination();

  expect(await app.runSync()).toMatchObject({ copiedCount: 0, skippedCount: 3 });
});

test('a file links in another month than its capture date gives now', async () => {
  const app = await createTestApp({ assets: [createPhoto('A')], selectedAlbumIds: ['ALL'] });
  await app.runSync();
  app.fakes.photoLibrary.updateAsset('A', { creationDate: '2019-02-15T12:00:00Z' });
  await app.reinstall(['ALL']);

  await app.runSync();

  expect(app.files.listFiles()).toEqual(['All Photos/2024/06/A.HEIC']);
});

test('albums with one title find their own directories, in any order', async () => {
  const app = await createTestApp();
  const { photoLibrary } = app.fakes;
  photoLibrary.addAlbum({ id: 'first', title: 'Trip' }, [createPhoto('A')]);
  photoLibrary.addAlbum({ id: 'second', title: 'Trip' }, [createPhoto('B')]);
  await app.selectAlbums();
  await app.runSync();
  photoLibrary.deleteAlbum('first');
  photoLibrary.addAlbum({ id: 'third', title: 'Trip' }, [createPhoto('A')]);
  await app.reinstall();

  expect(await app.runSync()).toMatchObject({ copiedCount: 0, skippedCount: 2 });
});

test('a paired video stays when ids change while its export is off', async () => {
  const app = await createTestApp({ albums: { Trip: [createLivePhoto('A')] } });
  await app.runSync();
  app.fakes.photoLibrary.changeAllIds();
  await app.application.updateSettings({ isAutoCleanupEnabled: true, shouldExportLivePhotoVideo: false });

  expect(await app.runSync()).toMatchObject({ flaggedCount: 0, deletedCount: 0 });
  expect(app.files.listFiles()).toEqual(['Trip/A.HEIC', 'Trip/A.MOV']);
});

test('an original in iCloud is not linked by its name alone', async () => {
  const app = await createTestApp({ albums: { Trip: [createPhoto('A')] } });
  await app.runSync();
  app.fakes.photoLibrary.setCloudState('A', { isCloudOnly: true });
  await app.reinstall();

  expect(await app.runSync()).toMatchObject({ cloudOnlyCount: 1, skippedCount: 0 });
});

test('an album that is not selected is not flagged after a change of ids', async () => {
  const app = await createTestApp({ albums: { Trip: [createPhoto('A')], Home: [createPhoto('B')] } });
  await app.runSync();
  await app.selectAlbums(['Home']);
  app.fakes.photoLibrary.changeAllIds();

  expect(await app.runSync()).toMatchObject({ skippedCount: 1, flaggedCount: 0 });
});

test('duplicates of one original each take over the row with their own edit', async () => {
  const createTwin = (id: string) => createPhoto(id, { fileName: 'IMG.HEIC', content: 'same' });
  const app = await createTestApp({ albums: { Trip: [createTwin('a'), createTwin('b')] } });
  const { photoLibrary } = app.fakes;
  photoLibrary.editAsset('a', { content: 'edit 1' });
  photoLibrary.editAsset('b', { content: 'edit 2' });
  await app.runSync();
  photoLibrary.removeAssets(['a', 'b']);
  photoLibrary.addAssets([createTwin('c'), createTwin('d')], 'Trip');
  photoLibrary.editAsset('c', { content: 'edit 2' });
  photoLibrary.editAsset('d', { content: 'edit 1' });

  expect(await app.runSync()).toMatchObject({ copiedCount: 0, skippedCount: 2 });
});

test('an unreadable directory with a numbered name does not fail the run', async () => {
  const app = await createTestApp({ albums: { Trip: [createPhoto('A')] } });
  app.files.writeFile('Trip (2)/other.jpg', 'other');
  failCalls(app, 'listDirectory', 'Trip (2)', 'driveIoError');

  expect(await app.runSync()).toMatchObject({ state: 'completed', copiedCount: 1 });
});

test('an album keeps its directory when ids change while an SD card is out', async () => {
  const app = await createTestApp({ platform: 'android', albums: { Trip: createPhotos(2) } });
  await app.runSync();
  app.fakes.photoLibrary.unmountVolume([]);
  app.fakes.photoLibrary.changeAllIds();

  expect(await app.runSync()).toMatchObject({ copiedCount: 0, skippedCount: 2 });
});
