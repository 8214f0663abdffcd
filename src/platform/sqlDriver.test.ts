import { createNativeError, stubMethod } from '../../test/native/nativeStubs';
import { createSqlDriver } from './sqlDriver';

function setUpDriver() {
  const execute = stubMethod({ rows: [{ value: 1 }], rowsAffected: 0 });
  const openConnection = jest.fn(() => ({ execute }));
  const nativeDevice = { getDatabaseDirectory: stubMethod('/data/Database') };
  return { driver: createSqlDriver({ nativeDevice, openConnection }), nativeDevice, openConnection, execute };
}

test('opens nothing before the first statement', () => {
  expect(setUpDriver().nativeDevice.getDatabaseDirectory).not.toHaveBeenCalled();
});

test('returns the rows of a statement', async () => {
  const { driver, execute } = setUpDriver();

  expect(await driver.executeSql('SELECT ? AS value', [1])).toEqual([{ value: 1 }]);
  expect(execute).toHaveBeenCalledWith('SELECT ? AS value', [1]);
});

test('opens one connection, in the native directory, for overlapping statements', async () => {
  const { driver, openConnection } = setUpDriver();

  await Promise.all([driver.executeSql('SELECT 1', []), driver.executeSql('SELECT 2', [])]);

  expect(openConnection.mock.calls).toEqual([[{ name: 'photo-backup.sqlite', location: '/data/Database' }]]);
});

test('tries again after a failure to open', async () => {
  const { driver, nativeDevice } = setUpDriver();
  nativeDevice.getDatabaseDirectory.mockRejectedValueOnce(createNativeError('unknown', 'no space'));
  await expect(driver.executeSql('SELECT 1', [])).rejects.toThrow('no space');

  expect(await driver.executeSql('SELECT 1', [])).toEqual([{ value: 1 }]);
});
