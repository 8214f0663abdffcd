import { createPhoto, createPhotos, createVideo } from '../support/assets';
import { createTestApp, type TestAppOptions } from '../support/testApp';
import { recordCalls } from './callRecording';
import { PLATFORMS } from './platforms';

describe.each(PLATFORMS)('on %s', (_name, platform) => {
  async function createApp(options: TestAppOptions) {
    const app = await createTestApp({ ...platform, ...options });
    if (platform.platform === 'android') {
      app.volume.canSetFileDates = false;
      await app.chooseDestination();
    }
    return app;
  }

  test('copies the originals of an album into its directory', async () => {
    const app = await createApp({ albums: { Trip: [createPhoto('IMG_1'), createVideo('IMG_2')] } });

    const run = await app.runSync();

    expect(run).toMatchObject({ state: 'completed', totalItemCount: 2, copiedCount: 2, copiedByteCount: 28 });
    expect(app.files.readFiles()).toEqual({
      'Trip/IMG_1.HEIC': 'photo of IMG_1',
      'Trip/IMG_2.MOV': 'video of IMG_2',
    });
  });

  test('skips everything in a second run', async () => {
    const app = await createApp({ albums: { Trip: createPhotos(3) } });
    await app.runSync();

    expect(await app.runSync()).toMatchObject({ copiedCount: 0, skippedCount: 3 });
  });

  test('sorts All Photos by year and month, with a directory for undated items', async () => {
    const assets = [
      createPhoto('A', { creationDate: '2023-03-15T12:00:00Z' }),
      createPhoto('B', { creationDate: null }),
    ];
    const app = await createApp({ assets, selectedAlbumIds: ['ALL'] });

    await app.runSync();

    expect(app.files.listFiles()).toEqual(['All Photos/2023/03/A.HEIC', 'All Photos/Undated/B.HEIC']);
  });

  test('does not move a file when its capture date changes', async () => {
    const app = await createApp({ assets: [createPhoto('A')], selectedAlbumIds: ['ALL'] });
    await app.runSync();
    app.fakes.photoLibrary.updateAsset('A', { creationDate: '2001-01-15T12:00:00Z' });

    expect(await app.runSync()).toMatchObject({ copiedCount: 0 });
    expect(app.files.listFiles()).toEqual(['All Photos/2024/06/A.HEIC']);
  });

  test('backs up a photo from 1969 once', async () => {
    const assets = [createPhoto('Moon', { creationDate: '1969-07-20T12:00:00Z' })];
    const app = await createApp({ assets, selectedAlbumIds: ['ALL'] });

    expect(await app.runSync()).toMatchObject({ copiedCount: 1, failedCount: 0 });
    expect(await app.runSync()).toMatchObject({ copiedCount: 0 });
    expect(app.files.listFiles()).toEqual(['All Photos/1969/07/Moon.HEIC']);
  });

  test('syncs one album, selected or not, and no other', async () => {
    const albums = { Trip: [createPhoto('A')], Home: [createPhoto('B')] };
    const app = await createApp({ albums, selectedAlbumIds: ['Home'] });

    await app.runSync({ trigger: 'album', albumId: 'Trip' });

    expect(app.files.listFiles()).toEqual(['Trip/A.HEIC']);
  });

  test('copies a file again after it was deleted from the drive', async () => {
    const app = await createApp({ albums: { Trip: [createPhoto('A'), createPhoto('B')] } });
    await app.runSync();
    app.files.deletePath('Trip/A.HEIC');

    expect(await app.runSync()).toMatchObject({ copiedCount: 1, repairedCount: 1, skippedCount: 1 });
    expect(app.files.listFiles()).toEqual(['Trip/A.HEIC', 'Trip/B.HEIC']);
  });

  test('moves a file of the wrong size to Replaced Files and reports it', async () => {
    const app = await createApp({ albums: { Trip: [createPhoto('A')] } });
    await app.runSync();
    app.files.writeFile('Trip/A.HEIC', 'retouched on a computer');

    const run = await app.runSync();

    expect(app.files.readFiles()).toEqual({
      'Replaced Files/Trip/A.HEIC': 'retouched on a computer',
      'Trip/A.HEIC': 'photo of A',
    });
    expect((await app.application.getRunReport(run.id))?.replacedFiles).toEqual([
      { relativePath: 'Replaced Files/Trip/A.HEIC', wasModified: true },
    ]);
  });

  test('numbers the second replaced file of one path', async () => {
    const app = await createApp({ albums: { Trip: [createPhoto('A')] } });
    await app.runSync();
    app.files.writeFile('Trip/A.HEIC', 'first');
    await app.runSync();
    app.files.writeFile('Trip/A.HEIC', 'second');

    await app.runSync();

    expect(app.files.readFile('Replaced Files/Trip/A.HEIC')).toBe('first');
    expect(app.files.readFile('Replaced Files/Trip/A (2).HEIC')).toBe('second');
  });

  test('deletes an empty file instead of keeping it in Replaced Files', async () => {
    const app = await createApp({ albums: { Trip: [createPhoto('A')] } });
    await app.runSync();
    app.files.writeFile('Trip/A.HEIC', '');

    await app.runSync();

    expect(app.files.readFiles()).toEqual({ 'Trip/A.HEIC': 'photo of A' });
  });

  test('deletes its own orphaned partial files and no others', async () => {
    const app = await createApp({ albums: { Trip: [createPhoto('A')] } });
    await app.runSync();
    app.files.writeFile('Trip/B.HEIC.photo-backup.partial', 'ours');
    app.files.writeFile('Trip/notes.partial', 'theirs');

    await app.runSync();

    expect(app.files.listFiles()).toEqual(['Trip/A.HEIC', 'Trip/notes.partial']);
  });

  test('copies nothing when only the modification date changes', async () => {
    const app = await createApp({ albums: { Trip: [createPhoto('A')] } });
    await app.runSync();
    app.fakes.photoLibrary.touchAsset('A');

    expect(await app.runSync()).toMatchObject({ copiedCount: 0, skippedCount: 1 });
  });

  test('leaves a photo that the camera is still processing pending', async () => {
    const app = await createApp({ albums: { Trip: [createPhoto('A', { isProcessing: true })] } });

    expect(await app.runSync()).toMatchObject({ state: 'completed', pendingCount: 1, skippedCount: 0 });
    expect(await app.application.getBackupStatus()).toMatchObject({ pendingAssetCount: 1 });
  });
});

test('sets the modification date to the capture date', async () => {
  const app = await createTestApp({
    albums: { Trip: [createPhoto('A', { creationDate: '2023-03-04T10:00:00Z' })] },
  });

  await app.runSync();

  expect(app.files.getModificationDate('Trip/A.HEIC')).toBe('2023-03-04T10:00:00.000Z');
});

test('clamps the file date of a photo from before 1980', async () => {
  const app = await createTestApp({
    albums: { Trip: [createPhoto('A', { creationDate: '1969-07-20T12:00:00Z' })] },
  });

  await app.runSync();

  expect(app.files.getModificationDate('Trip/A.HEIC')).toBe('1980-01-02T00:00:00.000Z');
});

test('exports the newest photo first', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(3) } });
  const calls = recordCalls(app);

  await app.runSync();

  const paths = calls
    .filter((call) => call.methodName === 'exportResource')
    .map((call) => call.parameters[2]);
  expect(paths[0]).toBe('Trip/IMG_0003.HEIC.photo-backup.partial');
});

test('makes as many port calls for 200 unchanged items as for 2', async () => {
  async function countCallsOfSecondRun(itemCount: number) {
    const app = await createTestApp({ albums: { Trip: createPhotos(itemCount) } });
    await app.runSync();
    const calls = recordCalls(app);
    await app.runSync();
    return calls.filter((call) => call.portName !== 'backgroundTask').length;
  }

  expect(await countCallsOfSecondRun(200)).toBe(await countCallsOfSecondRun(2));
});

test('keeps the previous version of a file that was edited in place on Android', async () => {
  const app = await createTestApp({ platform: 'android', albums: { Camera: [createPhoto('A')] } });
  await app.runSync();
  app.fakes.photoLibrary.editAsset('A', { content: 'PHOTO OF A' });

  const run = await app.runSync();

  expect(app.files.readFiles()).toEqual({
    'Camera/A.HEIC': 'PHOTO OF A',
    'Replaced Files/Camera/A.HEIC': 'photo of A',
  });
  expect((await app.application.getRunReport(run.id))?.replacedFiles[0]?.wasModified).toBe(false);
});

test('leaves the copy of a deleted photo in place when a new photo reuses its Android path', async () => {
  const app = await createTestApp({
    platform: 'android',
    albums: { Camera: [createPhoto('A')] },
    settings: { isAutoCleanupEnabled: true },
  });
  await app.runSync();
  app.fakes.photoLibrary.addAssets([
    createPhoto('A', { content: 'new', creationDate: '2026-01-15T12:00:00Z' }),
  ]);

  expect(await app.runSync()).toMatchObject({ copiedCount: 1, flaggedCount: 1, deletedCount: 0 });
  expect(app.files.listFiles()).toEqual([
    'Camera/A.HEIC',
    expect.stringMatching(/^Camera\/A~[0-9a-f]{4}\.HEIC$/),
  ]);
  expect(app.files.readFile('Camera/A.HEIC')).toBe('photo of A');
});
