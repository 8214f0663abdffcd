import { screen } from '@testing-library/react-native';
import { openAlbum, openFlaggedCopies } from '../screens/flows';
import { createOnboardedApp, openTab, pressButton, renderApp, toggleSwitch } from '../screens/renderApp';
import { createPhoto, getDefaultContent } from '../support/assets';
import type { TestApp } from '../support/testApp';

async function createSyncedApp(): Promise<TestApp> {
  const app = await createOnboardedApp({ albums: { Trip: [createPhoto('IMG_1'), createPhoto('IMG_2')] } });
  await app.runSync();
  return app;
}

test('7: a photo that left its album is flagged, and its file stays on the drive', async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.removeFromAlbum('Trip', ['IMG_2']);
  await renderApp(app);

  await pressButton('Sync All');
  await pressButton('Done');
  await openFlaggedCopies();

  expect(await screen.findByText('IMG_2.HEIC')).toBeOnTheScreen();
  expect(app.files.listFiles()).toEqual(['Trip/IMG_1.HEIC', 'Trip/IMG_2.HEIC']);
});

test('8: with automatic cleanup, the file of a photo that left its album is deleted', async () => {
  const app = await createSyncedApp();
  app.fakes.photoLibrary.removeFromAlbum('Trip', ['IMG_2']);
  await renderApp(app);
  await openTab('Settings');
  await toggleSwitch('Automatic cleanup');
  await screen.findByRole('switch', { name: 'Automatic cleanup', checked: true });

  await openTab('Home');
  await pressButton('Sync All');

  expect(await screen.findByText('1 copy deleted from the drive')).toBeOnTheScreen();
  expect(app.files.listFiles()).toEqual(['Trip/IMG_1.HEIC']);
  const statusQuery = 'SELECT status FROM exported_items WHERE asset_id = ?';
  expect(await app.fakes.sqlDriver.executeSql(statusQuery, ['IMG_2'])).toEqual([{ status: 'deleted' }]);
});

test('9: after the trial, Sync All opens the Paywall and albums stay browsable', async () => {
  const app = await createSyncedApp();
  app.fakes.device.advanceClockByDays(8);
  await renderApp(app);

  await pressButton('Sync All');
  expect(await screen.findByText('Keep backing up with Pro')).toBeOnTheScreen();

  await pressButton('Close');
  await openAlbum('Trip');
  expect(await screen.findByText('2 / 2 backed up')).toBeOnTheScreen();
});

test('10: a buyer of the paid app is unlocked forever and is never offered Pro', async () => {
  const app = await createSyncedApp();
  app.fakes.purchases.originalAppVersion = '1.4';
  app.fakes.device.advanceClockByDays(400);
  await renderApp(app);
  expect(await screen.findByText('Unlocked forever')).toBeOnTheScreen();

  await pressButton('Sync All');
  expect(await screen.findByText('Nothing new to back up')).toBeOnTheScreen();

  await pressButton('Done');
  await openTab('Settings');
  await screen.findByText(/Thank you for buying the app/);
  expect(screen.queryByRole('button', { name: 'Upgrade' })).not.toBeOnTheScreen();
});

test('11: Restore Purchases finds Pro that was bought on another device', async () => {
  const app = await createSyncedApp();
  app.fakes.device.advanceClockByDays(8);
  app.fakes.purchases.restorableProductId = 'pro_yearly';
  await renderApp(app);
  await openTab('Settings');
  await screen.findByText('Free plan');

  await pressButton('Restore Purchases');

  expect(await screen.findByText(/^Yearly plan/)).toBeOnTheScreen();
  await openTab('Home');
  expect(await screen.findByText('Pro')).toBeOnTheScreen();
});

test('12: Deep compare copies a corrupted file again', async () => {
  const app = await createSyncedApp();
  app.files.corruptFile('Trip/IMG_1.HEIC');
  await renderApp(app);
  await openAlbum('Trip');

  await pressButton('Deep compare');

  expect(await screen.findByRole('heading', { name: '1 item repaired' })).toBeOnTheScreen();
  expect(app.files.readFile('Trip/IMG_1.HEIC')).toBe(getDefaultContent('IMG_1'));
});
