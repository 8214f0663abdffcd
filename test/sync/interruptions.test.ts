import { createPhoto, createPhotos, createVideo } from '../support/assets';
import { createTestApp } from '../support/testApp';
import { crashDuringSync, failCalls, stopFailing } from './callRecording';
import { PLATFORMS } from './platforms';

describe.each(PLATFORMS)('on %s', (_name, platform) => {
  test('Stop pauses the run with its finished items counted', async () => {
    const app = await createTestApp({ ...platform, albums: { Trip: createPhotos(10) } });
    await app.startSyncAndHold(4);

    app.application.stopRun();

    expect(await app.waitForRunEnd()).toMatchObject({ state: 'paused', copiedCount: 4, pendingCount: 6 });
    expect(app.files.listFiles()).toHaveLength(4);
  });

  test('Resume after an unplug finishes the same run', async () => {
    const app = await createTestApp({ ...platform, albums: { Trip: createPhotos(10) } });
    const release = await app.startSyncAndHold(5);
    app.volume.unplug();
    release();
    const run = await app.waitForRunEnd();
    expect(run).toMatchObject({
      state: 'interrupted',
      interruptionReason: 'driveDisconnected',
      failedCount: 0,
    });
    app.volume.plug();

    expect(await app.resumeRun(run.id)).toMatchObject({ id: run.id, state: 'completed', copiedCount: 10 });
    expect(app.fakes.photoLibrary.reader.exportCount).toBe(10);
  });

  test('Resume copies an asset from 2015 that was imported meanwhile', async () => {
    const app = await createTestApp({ ...platform, albums: { Trip: createPhotos(4) } });
    await app.startSyncAndHold(2);
    app.application.stopRun();
    const run = await app.waitForRunEnd();
    app.fakes.photoLibrary.addAssets([createPhoto('old', { creationDate: '2015-05-15T12:00:00Z' })], 'Trip');

    await app.resumeRun(run.id);

    expect(app.files.listFiles()).toContain('Trip/old.HEIC');
  });

  test('a file renamed just before the process died is not copied again', async () => {
    const app = await createTestApp({ ...platform, albums: { Trip: [createPhoto('A')] } });
    await crashDuringSync(app, 'after', 'moveFile');

    expect(await app.runSync()).toMatchObject({ copiedCount: 0, skippedCount: 1 });
    expect(app.files.listFiles()).toEqual(['Trip/A.HEIC']);
  });

  test('Resume counts a file renamed just before the process died as copied', async () => {
    const app = await createTestApp({ ...platform, albums: { Trip: [createPhoto('A')] } });
    await crashDuringSync(app, 'after', 'moveFile');
    const [run] = await app.application.listRuns();

    expect(await app.resumeRun(run?.id ?? NaN)).toMatchObject({ copiedCount: 1, skippedCount: 0 });
  });

  test('an unreadable photo fails alone, with its cause', async () => {
    const app = await createTestApp({ ...platform, albums: { Trip: createPhotos(3) } });
    app.fakes.photoLibrary.reader.failNextRead('IMG_0002', 'photo');

    const run = await app.runSync();

    expect(run).toMatchObject({ state: 'completed', copiedCount: 2, failedCount: 1 });
    expect((await app.application.getRunReport(run.id))?.failures).toMatchObject([
      { fileName: 'IMG_0002.HEIC', albumTitle: 'Trip', errorCode: 'sourceUnreadable' },
    ]);
  });

  test('a file of 4 GiB on FAT32 fails alone', async () => {
    const assets = [createPhoto('A'), createVideo('B', { declaredByteSize: 2 ** 32 }), createPhoto('C')];
    const app = await createTestApp({ ...platform, albums: { Trip: assets } });
    app.volume.applyFat32Limits();

    const run = await app.runSync();

    expect(app.files.listFiles()).toEqual(['Trip/A.HEIC', 'Trip/C.HEIC']);
    expect((await app.application.getRunReport(run.id))?.failures).toMatchObject([
      { errorCode: 'fileTooLarge' },
    ]);
  });

  test('the run stops when less than 50 MB would remain', async () => {
    const app = await createTestApp({ ...platform, albums: { Trip: createPhotos(2) } });
    app.volume.freeByteCount = 49_000_000;

    expect(await app.runSync()).toMatchObject({
      state: 'interrupted',
      interruptionReason: 'driveFull',
      pendingCount: 2,
    });
  });
});

test('a write that fills a drive of unknown size stops the run and leaves no partial file', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(2) } });
  app.volume.reportsFreeSpace = false;
  app.volume.freeByteCount = 5;

  expect(await app.runSync()).toMatchObject({ state: 'interrupted', interruptionReason: 'driveFull' });
  expect(app.files.listFiles()).toEqual([]);
});

test('a full FAT32 directory fails its items and not the run', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(1), Home: [createPhoto('B')] } });
  failCalls(app, 'exportResource', 'Trip/', 'driveFull');

  const run = await app.runSync();

  expect(run).toMatchObject({ state: 'completed', copiedCount: 1 });
  expect((await app.application.getRunReport(run.id))?.failures).toMatchObject([
    { errorCode: 'directoryFull' },
  ]);
});

test('a run that will not fit waits with the missing space', async () => {
  const albums = { Trip: [createVideo('A', { declaredByteSize: 900_000_000 })] };
  const app = await createTestApp({ platform: 'android', albums });
  app.volume.freeByteCount = 250_000_000;

  await app.application.startRun({ kind: 'sync', trigger: 'manual', albumId: null });

  const snapshot = await app.waitForSnapshot(({ phase }) => phase !== 'scanning');
  expect(snapshot).toMatchObject({ phase: 'confirmingSpace', missingByteCount: 700_000_000 });
});

test('files that will link need no space', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(20) } });
  await app.runSync();
  await app.reinstall();
  app.volume.freeByteCount = 51_000_000;

  await app.application.startRun({ kind: 'sync', trigger: 'manual', albumId: null });

  expect(await app.waitForSnapshot(({ phase }) => phase !== 'scanning')).toMatchObject({ phase: 'copying' });
});

test('a run that died with its process is interrupted at the next launch', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(5) } });
  await app.startSyncAndHold(2);

  await app.launch();

  expect(await app.application.listRuns()).toMatchObject([
    { state: 'interrupted', interruptionReason: 'system', copiedCount: 2, pendingCount: 3 },
  ]);
});

test('the end of background time interrupts the run and releases its resources', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(5) } });
  await app.startSyncAndHold(2);

  app.fakes.backgroundTask.expireTask();

  expect(await app.waitForRunEnd()).toMatchObject({ state: 'interrupted', interruptionReason: 'system' });
  expect(app.fakes.backgroundTask.isRunning).toBe(false);
  expect(app.fakes.drive.openHandleCount).toBe(0);
});

test('a long series of drive errors interrupts the run', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(50) } });
  app.volume.isReadOnly = true;

  expect(await app.runSync()).toMatchObject({ state: 'interrupted', interruptionReason: 'driveErrors' });
});

test('an unreadable directory fails its own items and no others', async () => {
  const app = await createTestApp({ albums: { Broken: createPhotos(30), Home: [createPhoto('B')] } });
  failCalls(app, 'listDirectory', 'Broken', 'driveIoError');

  expect(await app.runSync()).toMatchObject({ state: 'completed', failedCount: 30, copiedCount: 1 });
});

test('a directory that could not be listed once is not copied again', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(2) } });
  await app.runSync();
  failCalls(app, 'listDirectory', 'Trip', 'driveIoError');
  await app.runSync();
  stopFailing(app);

  expect(await app.runSync()).toMatchObject({ copiedCount: 0, skippedCount: 2 });
});

test('a second run cannot start during the first', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(2) } });
  await app.startSyncAndHold(1);

  await expect(app.runSync()).rejects.toMatchObject({ code: 'runInProgress' });
});

test('no copy is made while Android would redact locations', async () => {
  const app = await createTestApp({ platform: 'android', albums: { Camera: createPhotos(2) } });
  app.fakes.photoLibrary.setPermission('redacted');

  expect(await app.runSync()).toMatchObject({ state: 'failed', errorCode: 'locationPermissionDenied' });
  expect(app.files.listFiles()).toEqual([]);
});

test('a damaged row fails the run by name and changes no file', async () => {
  const app = await createTestApp({ albums: { Trip: [createPhoto('A')] } });
  await app.runSync();
  await app.fakes.sqlDriver.executeSql(`UPDATE exported_items SET status = 'garbage'`, []);

  expect(await app.runSync()).toMatchObject({ state: 'failed', errorCode: 'databaseDamaged' });
  expect(app.files.readFiles()).toEqual({ 'Trip/A.HEIC': 'photo of A' });
});

test('a directory that refuses every write does not block the next album', async () => {
  const app = await createTestApp({ albums: { Broken: createPhotos(50), Home: [createPhoto('B')] } });
  failCalls(app, 'exportResource', 'Broken/', 'notWritable');

  expect(await app.runSync()).toMatchObject({ state: 'completed', failedCount: 50, copiedCount: 1 });
});

test('a large original that is only in iCloud does not count against the free space', async () => {
  const video = createVideo('A', { isCloudOnly: true, declaredByteSize: 3_000_000_000 });
  const app = await createTestApp({ albums: { Trip: [video, ...createPhotos(5)] } });
  app.volume.freeByteCount = 2_000_000_000;

  expect(await app.runSync()).toMatchObject({ state: 'completed', copiedCount: 5, cloudOnlyCount: 1 });
});

test('a full drive does not hide that older files are missing', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(5) } });
  await app.runSync();
  app.files.deletePath('Trip');
  app.fakes.photoLibrary.addAssets([createPhoto('new')], 'Trip');
  app.volume.freeByteCount = 1_000_000;

  expect(await app.runSync()).toMatchObject({ interruptionReason: 'driveFull', skippedCount: 0 });
  expect(await app.application.getBackupStatus()).toMatchObject({ backedUpAssetCount: 0 });
});

test('a partial file that cannot be deleted fails no other item', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(2) } });
  app.files.writeFile('Trip/stuck.photo-backup.partial', 'partial');
  failCalls(app, 'deleteFile', 'stuck', 'driveIoError');

  expect(await app.runSync()).toMatchObject({ copiedCount: 2, failedCount: 0 });
});
