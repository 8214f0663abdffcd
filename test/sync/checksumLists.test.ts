import { createHash } from 'node:crypto';
import { truncateSync } from 'node:fs';
import { createPhoto } from '../support/assets';
import { createTestApp, type TestApp } from '../support/testApp';
import { failCalls, recordCalls, stopFailing } from './callRecording';

const TRIP_LIST_PATH = '.photo-backup/checksums/album-Trip.sha256';

async function createSyncedApp(): Promise<TestApp> {
  const app = await createTestApp({
    albums: { Trip: [createPhoto('A'), createPhoto('B')], Home: [createPhoto('C')] },
  });
  await app.runSync();
  return app;
}

function readChecksumLines({ files }: TestApp): string[] {
  const listPaths = files.listAllFiles().filter((path) => path.startsWith('.photo-backup/checksums/'));
  return listPaths.flatMap((path) => files.readFile(path).trimEnd().split('\n')).sort();
}

/** What `sha256sum` prints for each file on the drive. */
function computeChecksumLines({ files }: TestApp): string[] {
  return Object.entries(files.readFiles())
    .map(([path, content]) => `${createHash('sha256').update(content).digest('hex')}  ${path}`)
    .sort();
}

test.each<[string, (app: TestApp) => unknown]>([
  ['no change', () => undefined],
  [
    'a new photo',
    (app) => {
      app.fakes.photoLibrary.addAssets([createPhoto('D')], 'Trip');
    },
  ],
  [
    'an album rename',
    (app) => {
      app.fakes.photoLibrary.renameAlbum('Trip', 'Rome');
    },
  ],
  [
    'a replaced file',
    (app) => {
      app.files.writeFile('Trip/A.HEIC', 'retouched');
    },
  ],
  [
    'a deleted list',
    (app) => {
      app.files.deletePath(TRIP_LIST_PATH);
    },
  ],
  [
    'a list with one changed digit',
    (app) => {
      app.files.corruptFile(TRIP_LIST_PATH);
    },
  ],
  [
    'a list over 64 MB',
    (app) => {
      truncateSync(app.files.getPath(TRIP_LIST_PATH), 64_000_001);
    },
  ],
  [
    'a line that leaves the destination',
    (app) => {
      app.files.writeFile(TRIP_LIST_PATH, `${'0'.repeat(64)}  Trip/../../A.HEIC\n`);
    },
  ],
  [
    'the cleanup of a whole album',
    (app) => {
      app.fakes.photoLibrary.removeAssets(['C']);
      return app.application.updateSettings({ isAutoCleanupEnabled: true });
    },
  ],
  [
    'a new phone that lacks a photo and renames its album',
    async (app) => {
      app.fakes.photoLibrary.removeAssets(['A']);
      await app.reinstall();
      await app.runSync();
      app.fakes.photoLibrary.renameAlbum('Trip', 'Rome');
    },
  ],
  [
    'the deletion of Replaced Files on a computer',
    async (app) => {
      app.files.writeFile('Trip/A.HEIC', 'retouched');
      await app.runSync();
      app.files.deletePath('Replaced Files');
    },
  ],
  [
    'the deletion of a flagged copy on a computer',
    async (app) => {
      app.fakes.photoLibrary.removeAssets(['A']);
      await app.runSync();
      app.files.deletePath('Trip/A.HEIC');
    },
  ],
])('the lists name exactly the files on the drive after %s', async (_description, applyChange) => {
  const app = await createSyncedApp();
  await applyChange(app);

  await app.runSync();

  expect(readChecksumLines(app)).toEqual(computeChecksumLines(app));
});

test('a run rewrites only the list of the directory that changed', async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.addAssets([createPhoto('D')], 'Trip');
  const calls = recordCalls(app);

  await app.runSync();

  const writes = calls.filter(({ methodName }) => methodName === 'writeTextFile');
  expect(writes.map(({ parameters }) => parameters[1])).toEqual([TRIP_LIST_PATH]);
});

test('a deletion in Flagged Copies updates the list at once', async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.removeAssets(['A']);
  await app.runSync();

  await app.application.deleteFlaggedItems({ scope: 'all' }, { itemCount: 1, offPhoneItemCount: 1 });

  expect(readChecksumLines(app)).toEqual(computeChecksumLines(app));
});

test("a list that cannot be read keeps the lines of an earlier phone's files", async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.removeAssets(['A']);
  await app.reinstall();
  failCalls(app, 'readTextFile', TRIP_LIST_PATH, 'driveIoError');
  await app.runSync();
  stopFailing(app);

  await app.runSync();

  expect(readChecksumLines(app)).toEqual(computeChecksumLines(app));
});

test("someone else's file whose name differs from ours only by case gets no line", async () => {
  const app = await createSyncedApp();
  const expectedLines = readChecksumLines(app);
  app.files.writeFile('Trip/a.heic', 'photo of A');

  await app.runSync();

  expect(readChecksumLines(app)).toEqual(expectedLines);
});
