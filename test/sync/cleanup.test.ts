import { createLivePhoto, createPhoto, createPhotos, getAssetIds } from '../support/assets';
import { createTestApp, type TestApp, type TestAppOptions } from '../support/testApp';
import { failCalls } from './callRecording';
import { listFlaggedItems } from './listFlaggedItems';
import { PLATFORMS } from './platforms';

async function createSyncedApp(options: TestAppOptions = {}): Promise<TestApp> {
  const albums = { Trip: [createPhoto('A'), createPhoto('B')] };
  const app = await createTestApp({ albums, settings: { isAutoCleanupEnabled: true }, ...options });
  await app.runSync();
  return app;
}

describe.each(PLATFORMS)('on %s', (_name, platform) => {
  test('a removed photo is flagged and stays on the drive by default', async () => {
    const app = await createSyncedApp({ ...platform, settings: {} });
    app.fakes.photoLibrary.removeFromAlbum('Trip', ['A']);

    await app.runSync();

    expect(await listFlaggedItems(app)).toMatchObject([{ relativePath: 'Trip/A.HEIC', isOnPhone: true }]);
    expect(app.files.listFiles()).toContain('Trip/A.HEIC');
  });

  test('cleanup deletes only the recorded file of two photos with one name', async () => {
    const assets = ['A', 'B'].map((id) => createPhoto(id, { fileName: 'IMG_0001.HEIC' }));
    const app = await createSyncedApp({ ...platform, albums: { Trip: assets } });
    app.fakes.photoLibrary.removeAssets(['B']);

    expect(await app.runSync()).toMatchObject({ deletedCount: 1, flaggedCount: 0, cleanupHoldReason: null });
    expect(Object.values(app.files.readFiles())).toEqual(['photo of A']);
  });

  test('clearing the phone deletes nothing', async () => {
    const assets = createPhotos(100);
    const app = await createSyncedApp({ ...platform, albums: { Trip: assets } });
    app.fakes.photoLibrary.removeAssets(getAssetIds(assets.slice(0, 90)));

    expect(await app.runSync()).toMatchObject({
      deletedCount: 0,
      flaggedCount: 90,
      cleanupHoldReason: 'requiresReview',
    });
  });

  test('limited access flags nothing and claims no complete backup', async () => {
    const app = await createSyncedApp({
      ...platform,
      albums: { Trip: createPhotos(100) },
      selectedAlbumIds: ['Trip', 'ALL'],
    });
    app.fakes.photoLibrary.limitAccess(['IMG_0001', 'IMG_0002']);

    expect(await app.runSync()).toMatchObject({ flaggedCount: 0, deletedCount: 0, isScanComplete: false });
    expect(await app.application.getBackupStatus()).toMatchObject({ isScanComplete: false });
  });

  test('an unmounted SD card flags nothing', async () => {
    const app = await createSyncedApp(platform);
    app.fakes.photoLibrary.unmountVolume(['A']);

    expect(await app.runSync()).toMatchObject({ flaggedCount: 0, deletedCount: 0 });
  });

  test('an empty library flags nothing', async () => {
    const app = await createSyncedApp(platform);
    app.fakes.photoLibrary.removeAssets(['A', 'B']);

    expect(await app.runSync()).toMatchObject({ flaggedCount: 0, deletedCount: 0 });
  });
});

test('cleanup deletes every file of an item and records it as deleted', async () => {
  const app = await createSyncedApp({ albums: { Trip: [createLivePhoto('A'), createPhoto('B')] } });
  app.fakes.photoLibrary.removeFromAlbum('Trip', ['A']);

  await app.runSync();

  expect(app.files.listFiles()).toEqual(['Trip/B.HEIC']);
  expect(
    await app.fakes.sqlDriver.executeSql(`SELECT status FROM exported_items WHERE asset_id = 'A'`, []),
  ).toEqual([{ status: 'deleted' }]);
});

test('25 photos that left the phone are still cleaned up', async () => {
  const assets = createPhotos(30);
  const app = await createSyncedApp({ albums: { Trip: assets } });
  app.fakes.photoLibrary.removeAssets(getAssetIds(assets.slice(0, 25)));

  expect(await app.runSync()).toMatchObject({ deletedCount: 25 });
});

test('25 items still require review after the 26th returns to the phone', async () => {
  const assets = createPhotos(30);
  const app = await createSyncedApp({ albums: { Trip: assets } });
  app.fakes.photoLibrary.removeAssets(getAssetIds(assets.slice(0, 26)));
  await app.runSync();
  app.fakes.photoLibrary.addAssets(assets.slice(0, 1), 'Trip');

  expect(await app.runSync()).toMatchObject({ deletedCount: 0, flaggedCount: 25, copiedCount: 0 });
});

test('a run of one album counts the photos that left the phone from other selected albums', async () => {
  const otherAssets = createPhotos(30);
  const app = await createSyncedApp({
    albums: { Trip: [createPhoto('A'), createPhoto('B')], Home: otherAssets },
  });
  app.fakes.photoLibrary.removeAssets(['A', ...getAssetIds(otherAssets)]);

  expect(await app.runSync({ trigger: 'album', albumId: 'Trip' })).toMatchObject({
    deletedCount: 0,
    flaggedCount: 1,
  });
});

test('a failed scan flags nothing', async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.removeAssets(['A']);
  failCalls(app, 'listAlbumAssetIds', 'Trip', 'sourceUnreadable');

  expect(await app.runSync()).toMatchObject({ state: 'failed', flaggedCount: 0, deletedCount: 0 });
});

test('turning an album off flags nothing', async () => {
  const app = await createSyncedApp();
  await app.selectAlbums([]);

  expect(await app.runSync()).toMatchObject({ flaggedCount: 0, deletedCount: 0 });
});

test('the copies of a deleted album require review', async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.deleteAlbum('Trip');

  expect(await app.runSync()).toMatchObject({ flaggedCount: 2, deletedCount: 0 });
});

test('the copies of a deleted album require review when a new album takes its title', async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.deleteAlbum('Trip');
  app.fakes.photoLibrary.addAlbum({ id: 'new', title: 'Trip' }, [createPhoto('C')]);

  expect(await app.runSync()).toMatchObject({ copiedCount: 1, flaggedCount: 2, deletedCount: 0 });
});

test('a linked file that this installation did not write requires review', async () => {
  const app = await createSyncedApp();
  await app.reinstall();
  await app.application.updateSettings({ isAutoCleanupEnabled: true });
  await app.runSync();
  app.fakes.photoLibrary.removeFromAlbum('Trip', ['A']);

  expect(await app.runSync()).toMatchObject({ flaggedCount: 1, deletedCount: 0 });
});

test('cleanup waits while an item fails', async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.removeAssets(['A']);
  app.fakes.photoLibrary.addAssets([createPhoto('C')], 'Trip');
  app.fakes.photoLibrary.reader.failNextRead('C', 'photo');

  expect(await app.runSync()).toMatchObject({ deletedCount: 0, cleanupHoldReason: 'failedItems' });
});

test('the only copy of a photo that moved to iCloud and to another album stays', async () => {
  const app = await createSyncedApp({ albums: { Trip: [createPhoto('A')], Home: [] } });
  app.fakes.photoLibrary.setCloudState('A', { isCloudOnly: true });
  app.fakes.photoLibrary.removeFromAlbum('Trip', ['A']);
  app.fakes.photoLibrary.addToAlbum('Home', ['A']);

  expect(await app.runSync()).toMatchObject({ deletedCount: 0, cleanupHoldReason: 'cloudOnlyItems' });
  expect(app.files.listFiles()).toEqual(['Trip/A.HEIC']);
});

test('a photo that moved to another selected album keeps its copy until it has one there', async () => {
  const app = await createSyncedApp({ albums: { Trip: [createPhoto('A')], Home: [] } });
  app.fakes.photoLibrary.removeFromAlbum('Trip', ['A']);
  app.fakes.photoLibrary.addToAlbum('Home', ['A']);

  expect(await app.runSync({ trigger: 'album', albumId: 'Trip' })).toMatchObject({ deletedCount: 0 });
});

test('a run of one album does not rely on a copy in an album that it has not compared', async () => {
  const app = await createSyncedApp({ albums: { Trip: [createPhoto('A')], Home: [createPhoto('A')] } });
  app.files.deletePath('Home');
  app.fakes.photoLibrary.removeFromAlbum('Trip', ['A']);

  expect(await app.runSync({ trigger: 'album', albumId: 'Trip' })).toMatchObject({ deletedCount: 0 });
});

test('cleanup waits while an item could still link a flagged copy', async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.updateAsset('A', { isProcessing: true });
  app.fakes.photoLibrary.changeAllIds();

  expect(await app.runSync()).toMatchObject({ deletedCount: 0, cleanupHoldReason: 'pendingItems' });
});

test('turning cleanup off stops the deletions that are under way', async () => {
  const assets = createPhotos(5);
  const app = await createSyncedApp({ albums: { Trip: assets } });
  app.fakes.photoLibrary.removeFromAlbum('Trip', getAssetIds(assets));
  app.appProcess.interceptor = async ({ methodName }, proceed) => {
    if (methodName === 'deleteFile') await app.application.updateSettings({ isAutoCleanupEnabled: false });
    return proceed();
  };

  expect(await app.runSync()).toMatchObject({ deletedCount: 1 });
});

test('a stopped run deletes nothing', async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.removeAssets(['A']);
  app.fakes.photoLibrary.addAssets(createPhotos(2), 'Trip');
  await app.startSyncAndHold(1);

  app.application.stopRun();

  expect(await app.waitForRunEnd()).toMatchObject({ state: 'paused', deletedCount: 0 });
});

test('a photo that returns to its album during the run keeps its copy', async () => {
  const app = await createSyncedApp();
  const { photoLibrary } = app.fakes;
  photoLibrary.removeFromAlbum('Trip', ['A']);
  photoLibrary.addAssets([createPhoto('C')], 'Trip');
  photoLibrary.reader.runAfterReads(0, () => {
    photoLibrary.addToAlbum('Trip', ['A']);
  });

  expect(await app.runSync()).toMatchObject({ deletedCount: 0, flaggedCount: 0 });
});

test('cleanup leaves a file whose hash no longer matches', async () => {
  const app = await createSyncedApp();
  app.files.corruptFile('Trip/A.HEIC');
  app.fakes.photoLibrary.removeAssets(['A']);

  expect(await app.runSync()).toMatchObject({ deletedCount: 0 });
  expect(await listFlaggedItems(app)).toMatchObject([{ errorCode: 'fileChanged', requiresReview: true }]);
});
