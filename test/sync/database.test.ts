import { createSqlDriver } from '../../dev/fakes/createFakeServices';
import { openDatabase } from '../../src/database/openDatabase';
import { getSettings, updateSettings } from '../../src/database/settingsRepository';
import { createTemporaryDirectory } from '../support/cleanup';

test('a new database has safe defaults', async () => {
  const database = await openDatabase(createSqlDriver(createTemporaryDirectory()));

  expect(await getSettings(database)).toMatchObject({
    isAutoSyncEnabled: false,
    isAutoCleanupEnabled: false,
    isCloudDownloadAllowed: false,
    shouldExportLivePhotoVideo: true,
    shouldExportEditedVersions: true,
  });
});

test('a transaction that throws is rolled back without a concurrent write', async () => {
  const database = await openDatabase(createSqlDriver(createTemporaryDirectory()));

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await updateSettings(transaction, { isAutoCleanupEnabled: true });
      throw new Error('injected by the test');
    }),
    updateSettings(database, { isAutoSyncEnabled: true }),
  ]);

  expect(await getSettings(database)).toMatchObject({ isAutoCleanupEnabled: false, isAutoSyncEnabled: true });
});

test('a database from a newer release is refused', async () => {
  const sqlDriver = createSqlDriver(createTemporaryDirectory());
  await sqlDriver.executeSql('PRAGMA user_version = 999', []);

  await expect(openDatabase(sqlDriver)).rejects.toMatchObject({ code: 'newerFormat' });
});
