import { TestPhone } from '../support/testPhone';

test.each([
  [2 ** 31 - 1, 'integer'],
  [2 ** 31, 'real'],
  [0.5, 'real'],
  [null, 'null'],
])('binds %s as %s, as op-sqlite does', async (value, type) => {
  const { sqlDriver } = new TestPhone().startProcess().services;

  const rows = await sqlDriver.executeSql('SELECT typeof(?) AS type', [value]);

  expect(rows).toEqual([{ type }]);
});

test('process death discards an open transaction', async () => {
  const phone = new TestPhone();
  const { sqlDriver } = phone.startProcess().services;
  await sqlDriver.executeSql('CREATE TABLE numbers (value INTEGER)', []);
  await sqlDriver.executeSql('BEGIN IMMEDIATE', []);
  await sqlDriver.executeSql('INSERT INTO numbers VALUES (?)', [null]);

  await phone.killProcess();

  const rows = await phone.startProcess().services.sqlDriver.executeSql('SELECT * FROM numbers', []);
  expect(rows).toEqual([]);
});

test('rejects a failing statement that returns rows', async () => {
  const { sqlDriver } = new TestPhone().startProcess().services;
  await sqlDriver.executeSql('CREATE TABLE numbers (value INTEGER NOT NULL)', []);

  const insertion = sqlDriver.executeSql('INSERT INTO numbers VALUES (?) RETURNING value', [null]);

  await expect(insertion).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_NOTNULL' });
});
