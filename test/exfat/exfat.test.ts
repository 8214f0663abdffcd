import { execSync } from 'node:child_process';
import { ExfatImage } from '../../dev/exfatImage';
import { createLivePhoto, createPhoto, createPhotos } from '../support/assets';
import { addCleanupTask, createTemporaryDirectory } from '../support/cleanup';
import { createTestApp, type TestAppOptions } from '../support/testApp';

const MEBIBYTE = 1024 * 1024;

let image: ExfatImage;

function createApp(options: TestAppOptions, imageSizeInMebibytes = 2048) {
  image = new ExfatImage(createTemporaryDirectory(), imageSizeInMebibytes);
  addCleanupTask(() => {
    image.unmount();
  });
  return createTestApp({ ...options, volume: { directory: image.mountDirectory }, shouldFsync: true });
}

/** Every test calls this before it reads the drive. */
function expectCleanVolume(): void {
  expect(image.checkAndRemount()).toMatch(/: clean\./);
}

test('copies an album of three originals with their capture dates', async () => {
  const app = await createApp({ albums: { Trip: createPhotos(3) } });

  await app.runSync();

  expectCleanVolume();
  expect(
    app.files.listFiles().map((filePath) => [filePath, app.files.getModificationDate(filePath)]),
  ).toEqual([
    ['Trip/IMG_0001.HEIC', '2024-06-15T12:00:00.000Z'],
    ['Trip/IMG_0002.HEIC', '2024-06-15T12:01:00.000Z'],
    ['Trip/IMG_0003.HEIC', '2024-06-15T12:02:00.000Z'],
  ]);
});

test('a second sync skips every item', async () => {
  const app = await createApp({ albums: { Trip: createPhotos(3) } });
  await app.runSync();
  expectCleanVolume();

  const run = await app.runSync();

  expect(run).toMatchObject({ state: 'completed', copiedCount: 0, skippedCount: 3 });
});

test('the two files of a Live Photo share a stem', async () => {
  const app = await createApp({ albums: { Trip: [createLivePhoto('IMG_1')] } });

  await app.runSync();

  expectCleanVolume();
  expect(app.files.listFiles()).toEqual(['Trip/IMG_1.HEIC', 'Trip/IMG_1.MOV']);
});

test('All Photos is arranged by year and month', async () => {
  const assets = [createPhoto('IMG_1', { creationDate: '2023-03-15T12:00:00Z' })];
  const app = await createApp({ assets, selectedAlbumIds: ['ALL'] });

  await app.runSync();

  expectCleanVolume();
  expect(app.files.listFiles()).toEqual(['All Photos/2023/03/IMG_1.HEIC']);
});

test('Resume after an unplug at 100 of 200 items copies the rest, without a partial file or a duplicate', async () => {
  const photos = createPhotos(200);
  const app = await createApp({ albums: { Trip: photos } });
  const releaseHold = await app.startSyncAndHold(100);
  app.volume.unplug();
  releaseHold();
  const interruptedRun = await app.waitForRunEnd();
  expect(interruptedRun).toMatchObject({ state: 'interrupted', interruptionReason: 'driveDisconnected' });
  expectCleanVolume();
  app.volume.plug();

  const run = await app.resumeRun(interruptedRun.id);

  expectCleanVolume();
  expect(run).toMatchObject({ state: 'completed', copiedCount: 200 });
  expect(app.files.listFiles()).toEqual(photos.map(({ id }) => `Trip/${id}.HEIC`));
});

test('names that exFAT treats as equal get different files', async () => {
  const albums = {
    Été: [createPhoto('first', { fileName: 'Ж.JPG' }), createPhoto('second', { fileName: 'ж.jpg' })],
    été: [createPhoto('third', { fileName: 'Ж.JPG' })],
  };
  const app = await createApp({ albums });

  await app.runSync();

  expectCleanVolume();
  expect(Object.values(app.files.readFiles()).sort()).toEqual([
    'photo of first',
    'photo of second',
    'photo of third',
  ]);
});

test('sha256sum verifies the backup', async () => {
  const app = await createApp({ albums: { 'Café 🎉': [createLivePhoto('IMG_1')] } });
  await app.runSync();
  expectCleanVolume();

  const output = execSync('cat .photo-backup/checksums/*.sha256 | sha256sum -c', {
    cwd: image.mountDirectory,
    encoding: 'utf8',
  });

  expect(output).toBe('Café 🎉/IMG_1.HEIC: OK\nCafé 🎉/IMG_1.MOV: OK\n');
});

test('a write that fills the disk interrupts the run and leaves only complete files', async () => {
  const content = 'x'.repeat(25 * MEBIBYTE);
  const photos = ['IMG_1', 'IMG_2', 'IMG_3'].map((id) => createPhoto(id, { content }));
  const app = await createApp(
    { albums: { Trip: photos }, libraryProfile: { hasResourceByteSizes: false } },
    64,
  );
  // Without sizes and free space, only ENOSPC can stop the run.
  app.volume.reportsFreeSpace = false;

  const run = await app.runSync();

  expectCleanVolume();
  expect(run).toMatchObject({ state: 'interrupted', interruptionReason: 'driveFull', copiedCount: 2 });
  expect(Object.values(app.files.readFiles()).map(({ length }) => length)).toEqual([
    content.length,
    content.length,
  ]);
});

test('a file that would leave less than 50 MB free is not started', async () => {
  const app = await createApp(
    {
      albums: { Trip: [createPhoto('IMG_1', { content: 'x'.repeat(25 * MEBIBYTE) })] },
    },
    64,
  );

  const run = await app.runSync();

  expectCleanVolume();
  expect(run).toMatchObject({ state: 'interrupted', interruptionReason: 'driveFull', copiedCount: 0 });
  expect(app.files.listFiles()).toEqual([]);
});
