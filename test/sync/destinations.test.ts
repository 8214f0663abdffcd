import { cpSync } from 'node:fs';
import { createPhoto, createPhotos } from '../support/assets';
import { createTestApp, type TestApp } from '../support/testApp';

const MARKER_PATH = '.photo-backup/destination.json';

async function refreshActiveState({ application }: TestApp) {
  await application.refreshStatus();
  const [destination] = await application.listDestinations();
  return destination?.state;
}

function changeMarker({ files }: TestApp, pattern: RegExp, replacement: string): void {
  files.writeFile(MARKER_PATH, files.readFile(MARKER_PATH).replace(pattern, replacement));
}

test('choosing a directory leaves only the marker in it', async () => {
  const app = await createTestApp();

  expect(app.files.listAllFiles()).toEqual([MARKER_PATH]);
});

test('a read-only directory is refused and the previous destination stays active', async () => {
  const app = await createTestApp({ volume: { name: 'First' } });
  app.addDrive({ name: 'Second' }).volume.isReadOnly = true;

  await expect(app.chooseDestination()).rejects.toMatchObject({ code: 'notWritable' });
  expect(await app.application.listDestinations()).toMatchObject([{ volumeName: 'First', isActive: true }]);
});

test.each([
  ['cloud', 'cloudLocation'],
  ['library', 'libraryLocation'],
] as const)('a location of kind %s is refused before anything is written', async (locationKind, code) => {
  const app = await createTestApp();
  const { files } = app.addDrive({ locationKind });

  await expect(app.chooseDestination()).rejects.toMatchObject({ code });
  expect(files.listAllFiles()).toEqual([]);
});

test('a drive that cannot keep file dates is recorded as such', async () => {
  const app = await createTestApp();
  app.volume.canSetFileDates = false;

  expect(await app.chooseDestination()).toMatchObject({ canSetFileDates: false });
});

test('an unplugged drive is missing', async () => {
  const app = await createTestApp();
  app.volume.unplug();

  expect(await refreshActiveState(app)).toBe('missing');
});

test('picking a stale destination again keeps its status', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(2) } });
  await app.runSync();
  app.volume.invalidateBookmarks();
  expect(await refreshActiveState(app)).toBe('stale');

  await app.chooseDestination();

  expect(await app.application.getBackupStatus()).toMatchObject({ backedUpAssetCount: 2 });
});

test('two drives with one label are each recognised, with their own counts', async () => {
  const app = await createTestApp({ albums: { Trip: [createPhoto('A')] }, volume: { name: 'Untitled' } });
  await app.runSync();
  app.volume.eject();
  const second = app.addDrive({ name: 'Untitled' });
  await app.chooseDestination();
  app.fakes.photoLibrary.addAssets([createPhoto('B')], 'Trip');
  expect(await app.runSync()).toMatchObject({ copiedCount: 2 });

  second.volume.eject();
  app.volume.plug();
  await app.application.refreshStatus();

  expect(await app.application.getBackupStatus()).toMatchObject({
    backedUpAssetCount: 1,
    pendingAssetCount: 1,
  });
});

test('Resume never continues a run on another drive', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(3) } });
  await app.startSyncAndHold(1);
  app.application.stopRun();
  const run = await app.waitForRunEnd();
  app.volume.eject();
  const second = app.addDrive();
  await app.chooseDestination();

  expect(await app.resumeRun(run.id)).toMatchObject({ interruptionReason: 'driveDisconnected' });
  expect(second.files.listFiles()).toEqual([]);
});

test('forgetting a drive deletes no file', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(2) } });
  const { destinationId } = await app.runSync();
  const paths = app.files.listAllFiles();

  await app.application.forgetDestination(destinationId);

  expect(await app.application.listDestinations()).toEqual([]);
  expect(app.files.listAllFiles()).toEqual(paths);
});

test("picking another installation's backup reports it and changes nothing", async () => {
  const app = await createTestApp();
  const markerText = app.files.readFile(MARKER_PATH);
  await app.deleteAppData();
  await app.launch();

  expect(await app.application.pickDestination()).toMatchObject({ hasOtherInstallationBackup: true });
  expect(app.files.readFile(MARKER_PATH)).toBe(markerText);
});

test('a sync refuses a destination that another installation has taken over', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(1) } });
  changeMarker(app, /"installationId": "[^"]+"/, '"installationId": "other"');

  expect(await app.runSync()).toMatchObject({ state: 'failed', errorCode: 'otherInstallation' });
  expect(app.files.listFiles()).toEqual([]);
});

test('taking a destination back discards the rows from before the other installation', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(1) } });
  await app.runSync();
  changeMarker(app, /"installationId": "[^"]+"/, '"installationId": "other"');

  await app.chooseDestination();

  expect(await app.application.getBackupStatus()).toMatchObject({ backedUpAssetCount: 0 });
});

test('a marker of a newer format is left unchanged', async () => {
  const app = await createTestApp();
  app.files.writeFile(MARKER_PATH, '{"formatVersion":2}');

  await expect(app.chooseDestination()).rejects.toMatchObject({ code: 'newerFormat' });
  expect(app.files.readFile(MARKER_PATH)).toBe('{"formatVersion":2}');
});

test('a copy of the backup on another drive has its own status', async () => {
  const app = await createTestApp({ albums: { Trip: [createPhoto('A')] }, volume: { uuid: 'first' } });
  await app.runSync();
  const copy = app.addDrive({ uuid: 'second' });
  cpSync(app.files.directory, copy.files.directory, { recursive: true });
  app.fakes.photoLibrary.addAssets([createPhoto('B')], 'Trip');
  await app.runSync();

  await app.chooseDestination();

  expect(await app.application.getBackupStatus()).toMatchObject({ backedUpAssetCount: 0 });
  expect(await app.runSync()).toMatchObject({ copiedCount: 1, skippedCount: 1 });
});

test('a run in which every item failed is not the last backup', async () => {
  const app = await createTestApp({ albums: { Trip: [createPhoto('A')] } });
  app.fakes.photoLibrary.reader.failNextRead('A', 'photo');

  await app.runSync();

  expect(await app.application.listDestinations()).toMatchObject([{ lastBackupAt: null }]);
});
