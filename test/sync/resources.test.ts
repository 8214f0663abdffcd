import {
  createEditedPhoto,
  createLivePhoto,
  createPhoto,
  createPhotos,
  createRawPair,
} from '../support/assets';
import { createTestApp } from '../support/testApp';

test('names the edit and its adjustment data after the original, in any resource order', async () => {
  const asset = createEditedPhoto('IMG_1868');
  const app = await createTestApp({
    albums: { Trip: [{ ...asset, resources: [...asset.resources].reverse() }] },
  });

  await app.runSync();

  expect(app.files.listFiles()).toEqual([
    'Trip/IMG_1868.AAE',
    'Trip/IMG_1868.HEIC',
    'Trip/IMG_1868_edited.jpg',
  ]);
});

test('adds one edited file and leaves the original when a photo is cropped later', async () => {
  const app = await createTestApp({ albums: { Trip: [createPhoto('A')] } });
  await app.runSync();
  app.fakes.photoLibrary.editAsset('A', { content: 'cropped' });

  expect(await app.runSync()).toMatchObject({ copiedCount: 1, copiedByteCount: 7 });
  expect(app.files.readFiles()).toEqual({ 'Trip/A.HEIC': 'photo of A', 'Trip/A_edited.jpg': 'cropped' });
});

test('keeps the earlier edit in Replaced Files when a photo is edited again', async () => {
  const app = await createTestApp({ albums: { Trip: [createPhoto('A')] } });
  app.fakes.photoLibrary.editAsset('A', { content: 'edit 1' });
  await app.runSync();
  app.fakes.photoLibrary.editAsset('A', { content: 'edit 2' });

  await app.runSync();

  expect(app.files.readFile('Trip/A_edited.jpg')).toBe('edit 2');
  expect(app.files.readFile('Replaced Files/Trip/A_edited.jpg')).toBe('edit 1');
});

test('gives a later edit the extension of its own format', async () => {
  const app = await createTestApp({ albums: { Trip: [createEditedPhoto('A')] } });
  await app.runSync();
  app.fakes.photoLibrary.setResource('A', {
    kind: 'editedPhoto',
    fileName: 'FullSizeRender.heic',
    content: 'heic',
  });
  app.fakes.photoLibrary.touchAsset('A');

  await app.runSync();

  expect(app.files.readFile('Trip/A_edited.heic')).toBe('heic');
});

test('leaves a reverted edit on the drive', async () => {
  const app = await createTestApp({
    albums: { Trip: [createEditedPhoto('A')] },
    settings: { isAutoCleanupEnabled: true },
  });
  await app.runSync();
  app.fakes.photoLibrary.revertAsset('A');

  expect(await app.runSync()).toMatchObject({ skippedCount: 1, flaggedCount: 0 });
  expect(app.files.listFiles()).toContain('Trip/A_edited.jpg');
});

test('writes two edited files for two originals that share a stem', async () => {
  const assets = [createPhoto('heic', { fileName: 'I.HEIC' }), createPhoto('jpeg', { fileName: 'I.JPG' })];
  const app = await createTestApp({ albums: { Trip: assets } });
  await app.runSync();
  app.fakes.photoLibrary.editAsset('heic', { content: 'edit of heic' });
  app.fakes.photoLibrary.editAsset('jpeg', { content: 'edit of jpeg' });

  await app.runSync();

  const editedPaths = app.files.listFiles().filter((path) => path.includes('_edited'));
  expect(editedPaths.map((path) => app.files.readFile(path)).sort()).toEqual([
    'edit of heic',
    'edit of jpeg',
  ]);
});

test('exports no edit while edited versions are off', async () => {
  const albums = { Trip: [createEditedPhoto('A')] };
  const app = await createTestApp({ albums, settings: { shouldExportEditedVersions: false } });

  await app.runSync();

  expect(app.files.listFiles()).toEqual(['Trip/A.HEIC']);
});

test('does not count a RAW+JPEG pair as backed up until both files exist', async () => {
  const app = await createTestApp({ albums: { Trip: [createRawPair('A')] } });
  app.fakes.photoLibrary.reader.failNextRead('A', 'alternatePhoto');

  expect(await app.runSync()).toMatchObject({ failedCount: 1, copiedCount: 0 });
  expect(await app.application.getBackupStatus()).toMatchObject({ backedUpAssetCount: 0 });

  expect(await app.runSync()).toMatchObject({ failedCount: 0, copiedCount: 1 });
  expect(app.files.listFiles()).toEqual(['Trip/A.DNG', 'Trip/A.JPG']);
});

test('writes each frame of a burst', async () => {
  const frames = Array.from({ length: 10 }, (_, index) =>
    createPhoto(`frame-${index}`, { fileName: 'IMG_1.JPG' }),
  );
  const app = await createTestApp({ albums: { Trip: frames } });

  await app.runSync();

  expect(new Set(Object.values(app.files.readFiles())).size).toBe(10);
});

describe('originals that are only in iCloud', () => {
  const createCloudPhoto = (id: string) =>
    createPhoto(id, { isCloudOnly: true, creationDate: '2025-01-15T12:00:00Z' });

  test('are counted apart and not downloaded by default', async () => {
    const app = await createTestApp({ albums: { Trip: [createPhoto('local'), createCloudPhoto('cloud')] } });

    expect(await app.runSync()).toMatchObject({ copiedCount: 1, cloudOnlyCount: 1, failedCount: 0 });
    expect(app.files.listFiles()).toEqual(['Trip/local.HEIC']);
  });

  test('are copied under their own name once downloads are allowed', async () => {
    const app = await createTestApp({ albums: { Trip: [createCloudPhoto('cloud')] } });
    await app.runSync();
    await app.application.updateSettings({ isCloudDownloadAllowed: true });

    expect(await app.runSync()).toMatchObject({ copiedCount: 1, cloudOnlyCount: 0 });
    expect(app.files.readFiles()).toEqual({ 'Trip/cloud.HEIC': 'photo of cloud' });
  });

  test('are downloaded only after the local items of every album', async () => {
    const albums = { Cloud: [createCloudPhoto('cloud')], Local: createPhotos(2) };
    const app = await createTestApp({ albums, settings: { isCloudDownloadAllowed: true } });
    let pathsAtDownload: string[] = [];
    app.fakes.photoLibrary.reader.runAfterReads(3, () => void (pathsAtDownload = app.files.listFiles()));

    await app.runSync();

    expect(pathsAtDownload).toEqual(['Local/IMG_0001.HEIC', 'Local/IMG_0002.HEIC']);
  });

  test('stay cloud-only, in a completed run, while the phone is offline', async () => {
    const albums = { Trip: createPhotos(20).map(({ id }) => createCloudPhoto(id)) };
    const app = await createTestApp({ albums, settings: { isCloudDownloadAllowed: true } });
    app.fakes.photoLibrary.reader.isOnline = false;

    expect(await app.runSync()).toMatchObject({ state: 'completed', cloudOnlyCount: 20, wasOffline: true });
  });

  test('stay backed up when they move there after their export', async () => {
    const app = await createTestApp({ albums: { Trip: [createLivePhoto('A')] } });
    await app.runSync();
    app.fakes.photoLibrary.setCloudState('A', { isCloudOnly: true });
    app.fakes.photoLibrary.touchAsset('A');

    expect(await app.runSync()).toMatchObject({ skippedCount: 1, cloudOnlyCount: 0 });
  });
});
