import { createLivePhoto, createPhoto, createPhotos, createVideo } from '../support/assets';
import { createTestApp } from '../support/testApp';
import { crashDuringSync, failCalls } from './callRecording';
import { PLATFORMS } from './platforms';

function getStem(relativePath: string): string {
  return relativePath.replace(/\.[^.]+$/, '');
}

describe.each(PLATFORMS)('on %s', (_name, platform) => {
  test('suffixes the second of two names that differ only by case', async () => {
    const assets = [createPhoto('A', { fileName: 'IMG.JPG' }), createPhoto('B', { fileName: 'img.jpg' })];
    const app = await createTestApp({ ...platform, albums: { Trip: assets } });

    await app.runSync();

    expect(app.files.listFiles()).toEqual([
      'Trip/IMG.JPG',
      expect.stringMatching(/^Trip\/img~[0-9a-f]{4}\.jpg$/),
    ]);
  });

  test('keeps one directory when the drive lists its name in NFD', async () => {
    const albums = { Café: [createPhoto('Crème')] };
    const app = await createTestApp({ ...platform, albums, settings: { isAutoCleanupEnabled: true } });
    app.volume.listsNamesInNfd = true;
    await app.runSync();

    expect(await app.runSync()).toMatchObject({ copiedCount: 0, flaggedCount: 0, deletedCount: 0 });
    expect(app.files.listFiles()).toEqual(['Café/Crème.HEIC']);
  });

  test("leaves someone else's files alone through sync, deep compare and cleanup", async () => {
    const albums = { Holiday: [createPhoto('IMG_0001', { content: 'ours!' })] };
    const app = await createTestApp({ ...platform, albums, settings: { isAutoCleanupEnabled: true } });
    app.files.writeFile('Holiday/IMG_0001.HEIC', 'other');
    app.files.writeFile('Holiday/notes.partial', 'notes');
    await app.runSync();
    await app.runSync({ kind: 'deepCompare' });
    expect(app.files.listFiles()).toContainEqual(
      expect.stringMatching(/^Holiday\/IMG_0001~[0-9a-f]{4}\.HEIC$/),
    );

    app.fakes.photoLibrary.removeFromAlbum('Holiday', ['IMG_0001']);
    await app.runSync();

    expect(app.files.readFiles()).toEqual({
      'Holiday/IMG_0001.HEIC': 'other',
      'Holiday/notes.partial': 'notes',
    });
  });

  test('numbers the directories of albums with one title', async () => {
    const app = await createTestApp(platform);
    app.fakes.photoLibrary.addAlbum({ id: 'first', title: 'Trip' }, [createPhoto('A')]);
    app.fakes.photoLibrary.addAlbum({ id: 'second', title: 'trip' }, [createPhoto('B')]);
    await app.selectAlbums();

    await app.runSync();

    expect(app.files.listFiles()).toEqual(['Trip/A.HEIC', 'trip (2)/B.HEIC']);
  });

  test('keeps quotes, SQL and emoji in titles and names as text', async () => {
    const app = await createTestApp({
      ...platform,
      albums: { "'); DROP TABLE albums;-- 🎉": [createPhoto("it's $1")] },
    });

    await app.runSync();

    expect(app.files.listFiles()).toEqual(["'); DROP TABLE albums;-- 🎉/it's $1.HEIC"]);
  });

  test('renames the directory of a renamed album without copying', async () => {
    const app = await createTestApp({ ...platform, albums: { Italy: createPhotos(2) } });
    await app.runSync();
    app.fakes.photoLibrary.renameAlbum('Italy', 'Rome');

    expect(await app.runSync()).toMatchObject({ copiedCount: 0, flaggedCount: 0 });
    expect(app.files.listFiles()).toEqual(['Rome/IMG_0001.HEIC', 'Rome/IMG_0002.HEIC']);
  });
});

test('keeps the directory of a renamed album while the new name is taken', async () => {
  const app = await createTestApp({ albums: { Italy: [createPhoto('A')] } });
  await app.runSync();
  app.files.writeFile('rome/other.jpg', 'other');
  app.fakes.photoLibrary.renameAlbum('Italy', 'Rome');

  expect(await app.runSync()).toMatchObject({ copiedCount: 0 });
  expect(app.files.listFiles()).toEqual(['Italy/A.HEIC', 'rome/other.jpg']);
});

test.each(['before', 'after'] as const)(
  'copies nothing when the process dies %s a directory rename',
  async (moment) => {
    const app = await createTestApp({ albums: { Italy: [createPhoto('A')] } });
    await app.runSync();
    app.fakes.photoLibrary.renameAlbum('Italy', 'Rome');
    await crashDuringSync(app, moment, 'moveFile');

    expect(await app.runSync()).toMatchObject({ copiedCount: 0 });
    expect(app.files.listFiles()).toEqual(['Rome/A.HEIC']);
  },
);

test('keeps the old directory when the drive refuses the rename', async () => {
  const app = await createTestApp({ albums: { Italy: [createPhoto('A')] } });
  await app.runSync();
  app.fakes.photoLibrary.renameAlbum('Italy', 'Rome');
  failCalls(app, 'moveFile', 'Rome', 'driveIoError');

  expect(await app.runSync()).toMatchObject({ state: 'completed', copiedCount: 0 });
  expect(app.files.listFiles()).toEqual(['Italy/A.HEIC']);
});

test('gives a Live Photo a stem that a video of the same name does not have', async () => {
  const assets = [
    createVideo('video', { fileName: 'IMG_4402.MOV' }),
    createLivePhoto('live', { fileName: 'IMG_4402.HEIC' }),
  ];
  const app = await createTestApp({ albums: { Trip: assets } });

  await app.runSync();

  const stemByContent = new Map(
    app.files.listFiles().map((path) => [app.files.readFile(path), getStem(path)]),
  );
  expect(stemByContent.size).toBe(3);
  expect(stemByContent.get('pairedVideo of live')).toBe(stemByContent.get('photo of live'));
  expect(stemByContent.get('video of video')).not.toBe(stemByContent.get('photo of live'));
});

test('reserves the name of a paired video while its export is off', async () => {
  const albums = { Trip: [createLivePhoto('IMG_1')] };
  const app = await createTestApp({ albums, settings: { shouldExportLivePhotoVideo: false } });
  await app.runSync();
  app.fakes.photoLibrary.addAssets([createVideo('video', { fileName: 'IMG_1.MOV' })], 'Trip');
  await app.runSync();
  await app.application.updateSettings({ shouldExportLivePhotoVideo: true });

  await app.runSync();

  expect(app.files.readFile('Trip/IMG_1.MOV')).toBe('pairedVideo of IMG_1');
});

test('adds the videos of 2,000 Live Photos of one name without renaming a still', async () => {
  const assets = Array.from({ length: 2000 }, (_, index) =>
    createLivePhoto(`asset-${index}`, { fileName: 'FullSizeRender.HEIC' }),
  );
  const app = await createTestApp({
    albums: { Trip: assets },
    settings: { shouldExportLivePhotoVideo: false },
  });
  await app.runSync();
  const stillPaths = app.files.listFiles();
  await app.application.updateSettings({ shouldExportLivePhotoVideo: true });

  await app.runSync();

  expect(stillPaths).toHaveLength(2000);
  expect(app.files.listFiles()).toEqual(stillPaths.flatMap((path) => [path, `${getStem(path)}.MOV`]).sort());
}, 180_000);
