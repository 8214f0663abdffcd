import { createEditedPhoto, createPhoto, createPhotos } from '../support/assets';
import { createTestApp, type TestAppOptions } from '../support/testApp';
import { failCalls, listHashedPhotoCalls, recordCalls, stopFailing } from './callRecording';
import { PLATFORMS } from './platforms';

async function createSyncedApp(options: TestAppOptions = {}) {
  const app = await createTestApp({ albums: { Trip: [createPhoto('A'), createPhoto('B')] }, ...options });
  await app.runSync();
  return app;
}

describe.each(['deepCompare', 'driveCheck'] as const)('a run of kind %s', (kind) => {
  test.each(PLATFORMS)('repairs a corrupted file on %s', async (_name, platform) => {
    const app = await createSyncedApp(platform);
    app.files.corruptFile('Trip/A.HEIC');

    expect(await app.runSync({ kind })).toMatchObject({ copiedCount: 1, repairedCount: 1, skippedCount: 1 });
    expect(app.files.readFile('Trip/A.HEIC')).toBe('photo of A');
    expect(await app.application.getBackupStatus()).toMatchObject({ backedUpAssetCount: 2 });
  });

  test('accepts an intact copy of an original that is only in iCloud', async () => {
    const app = await createSyncedApp();
    app.fakes.photoLibrary.setCloudState('A', { isCloudOnly: true });

    expect(await app.runSync({ kind })).toMatchObject({ skippedCount: 2, cloudOnlyCount: 0 });
  });

  test('fails a damaged copy of an original that is only in iCloud', async () => {
    const app = await createSyncedApp();
    app.fakes.photoLibrary.setCloudState('A', { isCloudOnly: true });
    app.files.corruptFile('Trip/A.HEIC');

    expect(await app.runSync({ kind })).toMatchObject({ failedCount: 1 });
  });

  test('repairs from iCloud when downloads are allowed', async () => {
    const app = await createSyncedApp({ settings: { isCloudDownloadAllowed: true } });
    app.fakes.photoLibrary.setCloudState('A', { isCloudOnly: true });
    app.files.corruptFile('Trip/A.HEIC');

    expect(await app.runSync({ kind })).toMatchObject({ repairedCount: 1, failedCount: 0 });
  });

  test('reports, and leaves in place, the damaged copy of a photo that has left the phone', async () => {
    const app = await createSyncedApp();
    app.fakes.photoLibrary.removeAssets(['A']);
    await app.runSync();
    app.files.corruptFile('Trip/A.HEIC');

    const run = await app.runSync({ kind });

    expect((await app.application.getRunReport(run.id))?.failures).toMatchObject([
      { fileName: 'A.HEIC', errorCode: 'fileDamaged' },
    ]);
    expect(app.files.listFiles()).toEqual(['Trip/A.HEIC', 'Trip/B.HEIC']);
  });

  test('does not read finished files again after Stop and Resume', async () => {
    const app = await createSyncedApp({ albums: { Trip: createPhotos(30) } });
    let hashCount = 0;
    app.appProcess.interceptor = (call, proceed) => {
      if (call.methodName === 'hashFile' && (hashCount += 1) === 20) app.application.stopRun();
      return proceed();
    };
    const pausedRun = await app.runSync({ kind });
    const calls = recordCalls(app);

    expect(await app.resumeRun(pausedRun.id)).toMatchObject({ state: 'completed', skippedCount: 30 });
    expect(listHashedPhotoCalls(calls)).toHaveLength(pausedRun.pendingCount);
    expect(pausedRun.pendingCount).toBeLessThan(30);
  });
});

test('a later sync does not forget damage that deep compare could not repair', async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.setCloudState('A', { isCloudOnly: true });
  app.files.corruptFile('Trip/A.HEIC');
  await app.runSync({ kind: 'deepCompare' });

  await app.runSync();

  expect(await app.application.getBackupStatus()).toMatchObject({ backedUpAssetCount: 1 });
});

test('deep compare finds a source that changed without a new modification date', async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.setResource('A', { kind: 'photo', fileName: 'A.HEIC', content: 'PHOTO OF A' });

  await app.runSync({ kind: 'deepCompare' });

  expect(app.files.readFile('Trip/A.HEIC')).toBe('PHOTO OF A');
});

test('a damaged reverted edit fails one run and not the next', async () => {
  const app = await createSyncedApp({ albums: { Trip: [createEditedPhoto('A')] } });
  app.fakes.photoLibrary.revertAsset('A');
  app.files.corruptFile('Trip/A_edited.jpg');

  expect(await app.runSync({ kind: 'deepCompare' })).toMatchObject({ failedCount: 1 });
  expect(await app.runSync()).toMatchObject({ failedCount: 0 });
});

test('a drive check covers albums that are no longer selected', async () => {
  const app = await createSyncedApp();
  await app.selectAlbums([]);
  app.files.corruptFile('Trip/A.HEIC');

  expect(await app.runSync({ kind: 'driveCheck' })).toMatchObject({ repairedCount: 1 });
});

test("a drive check verifies an earlier phone's files against the checksum lists", async () => {
  const app = await createSyncedApp();
  await app.reinstall();
  app.files.corruptFile('Trip/A.HEIC');

  expect(await app.runSync({ kind: 'driveCheck' })).toMatchObject({ failedCount: 1, skippedCount: 1 });
});

test('a file that a drive check found damaged is not linked by its checksum line', async () => {
  const app = await createSyncedApp();
  await app.reinstall();
  app.files.corruptFile('Trip/A.HEIC');
  await app.runSync({ kind: 'driveCheck' });

  expect(await app.runSync()).toMatchObject({ copiedCount: 1, skippedCount: 1 });
});

test('a deep compare on a new phone reads the files that it links', async () => {
  const app = await createSyncedApp();
  app.files.corruptFile('Trip/A.HEIC');
  await app.reinstall();

  expect(await app.runSync({ kind: 'deepCompare' })).toMatchObject({ repairedCount: 1, skippedCount: 1 });
  expect(app.files.readFile('Trip/A.HEIC')).toBe('photo of A');
});

test('a later sync copies a changed source that deep compare found but could not copy', async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.setResource('A', { kind: 'photo', fileName: 'A.HEIC', content: 'PHOTO OF A' });
  failCalls(app, 'exportResource', 'Trip/', 'permissionDenied');
  await app.runSync({ kind: 'deepCompare' });
  stopFailing(app);

  await app.runSync();

  expect(app.files.readFile('Trip/A.HEIC')).toBe('PHOTO OF A');
});

test('a sync reports once that the only copy of a photo has the wrong size', async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.removeAssets(['A']);
  await app.runSync();
  app.files.writeFile('Trip/A.HEIC', '');

  expect(await app.runSync()).toMatchObject({ failedCount: 1 });
  expect(await app.runSync()).toMatchObject({ failedCount: 0 });
});

test('the status counts a damaged copy without a source until it is deleted and checked again', async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.removeAssets(['A']);
  app.files.corruptFile('Trip/A.HEIC');
  await app.runSync({ kind: 'driveCheck' });
  await app.runSync();
  expect(await app.application.getBackupStatus()).toMatchObject({ damagedCopyCount: 1 });

  app.files.deletePath('Trip/A.HEIC');
  await app.runSync({ kind: 'driveCheck' });

  expect(await app.application.getBackupStatus()).toMatchObject({ damagedCopyCount: 0, flaggedItemCount: 0 });
});

test("the status counts an earlier phone's damaged file until a drive check finds it intact", async () => {
  const app = await createSyncedApp();
  await app.reinstall();
  app.files.corruptFile('Trip/A.HEIC');
  await app.runSync({ kind: 'driveCheck' });
  expect(await app.application.getBackupStatus()).toMatchObject({ damagedCopyCount: 1 });

  app.files.writeFile('Trip/A.HEIC', 'photo of A');
  await app.runSync({ kind: 'driveCheck' });

  expect(await app.application.getBackupStatus()).toMatchObject({ damagedCopyCount: 0 });
});
