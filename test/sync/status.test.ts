import { createEditedPhoto, createLivePhoto, createPhoto, createPhotos } from '../support/assets';
import { createTestApp } from '../support/testApp';

test('an asset in two selected albums counts once, and only when both have it', async () => {
  const app = await createTestApp({
    albums: { Trip: [createPhoto('A')] },
    selectedAlbumIds: ['Trip', 'ALL'],
  });

  await app.runSync({ trigger: 'album', albumId: 'Trip' });

  expect(await app.application.getBackupStatus()).toMatchObject({
    selectedAssetCount: 1,
    pendingAssetCount: 1,
    backedUpAssetCount: 0,
  });
});

test('viewing a photo leaves it backed up', async () => {
  const app = await createTestApp({ albums: { Trip: [createPhoto('A')] } });
  await app.runSync();
  app.fakes.photoLibrary.touchAsset('A');

  await app.application.refreshStatus();

  expect(await app.application.getBackupStatus()).toMatchObject({ backedUpAssetCount: 1 });
});

test('editing a photo makes it pending', async () => {
  const app = await createTestApp({ albums: { Trip: [createPhoto('A')] } });
  await app.runSync();
  app.fakes.photoLibrary.editAsset('A', { content: 'cropped' });

  await app.application.refreshStatus();

  expect(await app.application.getBackupStatus()).toMatchObject({ pendingAssetCount: 1 });
});

test('a photo that gains a paired video is pending', async () => {
  const app = await createTestApp({ albums: { Trip: [createPhoto('A')] } });
  await app.runSync();
  app.fakes.photoLibrary.setResource('A', { kind: 'pairedVideo', fileName: 'A.MOV', content: 'video' });

  await app.application.refreshStatus();

  expect(await app.application.getBackupStatus()).toMatchObject({ pendingAssetCount: 1 });
});

test('turning Live Photo videos on makes only Live Photos pending', async () => {
  const albums = { Trip: [createLivePhoto('A'), createPhoto('B')] };
  const app = await createTestApp({ albums, settings: { shouldExportLivePhotoVideo: false } });
  await app.runSync();

  await app.application.updateSettings({ shouldExportLivePhotoVideo: true });

  expect(await app.application.getBackupStatus()).toMatchObject({
    pendingAssetCount: 1,
    previewAssetIds: ['A'],
  });
});

test('the stored status is readable after a launch, but not current before a scan', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(2) } });
  await app.runSync();
  app.volume.eject();

  await app.launch();

  expect(await app.application.getBackupStatus()).toMatchObject({
    backedUpAssetCount: 2,
    isIndexCurrent: false,
  });
});

test('albums stay browsable after access is denied', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(2) } });
  await app.runSync();
  app.fakes.photoLibrary.setPermission('denied');

  await app.application.refreshStatus();

  expect(await app.application.listAlbums()).toMatchObject([
    { id: 'ALL', directoryName: 'All Photos', itemCount: 2, pendingCount: 2 },
    { id: 'Trip', directoryName: 'Trip', itemCount: 2, backedUpCount: 2 },
  ]);
});

test('a page of an album continues from its items into its flagged copies', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(4) } });
  await app.runSync();
  app.fakes.photoLibrary.removeAssets(['IMG_0004']);
  await app.runSync();

  const items = await app.application.listAlbumItems({ albumId: 'Trip', filter: 'all', offset: 2, limit: 5 });

  expect(items).toMatchObject([
    { assetId: 'IMG_0001', status: 'backedUp', isOnPhone: true },
    { assetId: 'IMG_0004', status: 'flagged', isOnPhone: false, relativePath: 'Trip/IMG_0004.HEIC' },
  ]);
});

test("an item's detail lists its files, the original first", async () => {
  const app = await createTestApp({ albums: { Trip: [createLivePhoto('A')] } });
  await app.runSync();

  expect((await app.application.getItemDetail('Trip', 'A'))?.files).toMatchObject([
    { kind: 'photo', relativePath: 'Trip/A.HEIC' },
    { kind: 'pairedVideo', relativePath: 'Trip/A.MOV' },
  ]);
});

test('turning edited versions on makes an edited photo pending', async () => {
  const albums = { Trip: [createEditedPhoto('A')] };
  const app = await createTestApp({ albums, settings: { shouldExportEditedVersions: false } });
  await app.runSync();

  await app.application.updateSettings({ shouldExportEditedVersions: true });

  expect(await app.application.getBackupStatus()).toMatchObject({ pendingAssetCount: 1 });
});

test('forgetting the only drive makes everything pending', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(2) } });
  const { destinationId } = await app.runSync();

  await app.application.forgetDestination(destinationId);

  expect(await app.application.getBackupStatus()).toMatchObject({ pendingAssetCount: 2 });
});

test('a scan notices a photo that was replaced by another on a later page', async () => {
  const app = await createTestApp({ assets: createPhotos(2500), selectedAlbumIds: ['ALL'] });
  app.fakes.photoLibrary.removeAssets(['IMG_2400']);
  app.fakes.photoLibrary.addAssets([createPhoto('new')]);

  await app.application.refreshStatus();

  expect(await app.application.getItemDetail('ALL', 'IMG_2400')).toBeNull();
  expect(await app.application.getBackupStatus()).toMatchObject({ libraryAssetCount: 2500 });
});

test('an album has its photos again when full access returns', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(3) } });
  await app.runSync();
  app.fakes.photoLibrary.limitAccess(['IMG_0001']);
  await app.application.refreshStatus();
  app.fakes.photoLibrary.setPermission('full');

  await app.application.refreshStatus();

  expect(await app.application.getBackupStatus()).toMatchObject({ backedUpAssetCount: 3 });
});

test('a filter pages through only the items with that status, newest first', async () => {
  const app = await createTestApp({ albums: { Trip: [createPhoto('A')] } });
  await app.runSync();
  app.fakes.photoLibrary.addAssets(createPhotos(3), 'Trip');
  await app.application.refreshStatus();

  const items = await app.application.listAlbumItems({
    albumId: 'Trip',
    filter: 'pending',
    offset: 1,
    limit: 5,
  });

  expect(items.map(({ assetId }) => assetId)).toEqual(['IMG_0002', 'IMG_0001']);
});
