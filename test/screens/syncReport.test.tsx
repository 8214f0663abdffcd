import { screen, waitFor } from '@testing-library/react-native';
import { createPhoto, createPhotos, createVideo, getAssetIds } from '../support/assets';
import type { TestApp } from '../support/testApp';
import { createOnboardedApp, openTab, pressButton, renderApp } from './renderApp';

async function syncAll(app: TestApp): Promise<void> {
  await renderApp(app);
  await pressButton('Sync All');
  await screen.findByRole('heading', { name: 'Details' });
}

async function pressSettingsRow(app: TestApp, name: RegExp): Promise<void> {
  await renderApp(app);
  await openTab('Settings');
  await pressButton(name);
}

function createCloudApp(): Promise<TestApp> {
  return createOnboardedApp({
    albums: { Trip: [createPhoto('LOCAL'), createPhoto('CLOUD', { isCloudOnly: true })] },
  });
}

test('Show in Files opens the destination', async () => {
  const app = await createOnboardedApp({ albums: { Trip: createPhotos(2) } });
  await syncAll(app);

  await pressButton('Show in Files');

  await waitFor(() => {
    expect(app.fakes.drive.openedDirectories).toEqual([app.files.directory]);
  });
});

test('a failure gives its reason, and Try again copies the item', async () => {
  const app = await createOnboardedApp({ albums: { Trip: createPhotos(3) } });
  app.fakes.photoLibrary.reader.failNextRead('IMG_0002', 'photo');
  await syncAll(app);
  expect(screen.getByRole('heading', { name: '2 of 3 backed up' })).toBeOnTheScreen();
  expect(screen.getByText(/Your phone couldn't read this photo/)).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: '1 item backed up' })).toBeOnTheScreen();
});

test('says what skipped means', async () => {
  const app = await createOnboardedApp({ albums: { Trip: createPhotos(2) } });
  await app.runSync();

  await syncAll(app);

  expect(screen.getByText('Skipped items were already on the drive.')).toBeOnTheScreen();
});

test('a file too large for FAT32 leads to formatting help instead of a retry', async () => {
  const app = await createOnboardedApp({
    albums: { Trip: [createVideo('LONG', { declaredByteSize: 2 ** 32 })] },
  });
  app.volume.applyFat32Limits();
  app.volume.freeByteCount = 2 ** 36;
  await syncAll(app);
  expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();

  await pressButton('How to format a drive as exFAT');

  expect(await screen.findByText(/^Formatting erases everything/)).toBeOnTheScreen();
});

test('iCloud originals are downloaded after consent', async () => {
  const app = await createCloudApp();
  await syncAll(app);
  expect(screen.getByText('1 original is only in iCloud')).toBeOnTheScreen();

  await pressButton('Download originals from iCloud');

  await screen.findByRole('heading', { name: '1 item backed up' });
  expect(app.files.listFiles()).toEqual(['Trip/CLOUD.HEIC', 'Trip/LOCAL.HEIC']);
});

test('declining the iCloud consent leaves downloads off', async () => {
  const app = await createCloudApp();
  app.fakes.dialogs.answer = 'cancel';
  await syncAll(app);

  await pressButton('Download originals from iCloud');

  await pressButton('Done');
  await openTab('Settings');
  expect(await screen.findByRole('switch', { name: 'Download from iCloud' })).not.toBeChecked();
  expect(app.fakes.dialogs.confirmations).toMatchObject([{ title: 'Download originals from iCloud?' }]);
});

test('a download without a connection says that the phone was offline', async () => {
  const app = await createCloudApp();
  await app.application.updateSettings({ isCloudDownloadAllowed: true });
  app.fakes.photoLibrary.reader.isOnline = false;

  await syncAll(app);

  expect(screen.getByText(/^Your phone was offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a sync under limited access gets no success headline', async () => {
  const app = await createOnboardedApp({ assets: createPhotos(3), selectedAlbumIds: ['ALL'] });
  app.fakes.photoLibrary.limitAccess(['IMG_0001']);

  await syncAll(app);

  expect(screen.getByRole('heading', { name: 'Some photos may be left out' })).toBeOnTheScreen();
});

test('says why automatic cleanup left the copies of a cleared phone', async () => {
  const photos = createPhotos(30);
  const app = await createOnboardedApp({
    albums: { Trip: photos },
    settings: { isAutoCleanupEnabled: true },
  });
  await app.runSync();
  app.fakes.photoLibrary.removeAssets(getAssetIds(photos.slice(1)));

  await syncAll(app);

  expect(screen.getByText(/^Automatic cleanup left these for you to decide/)).toBeOnTheScreen();
});

test('a drive check lists the damaged file that it replaced', async () => {
  const app = await createOnboardedApp({ albums: { Trip: createPhotos(2) } });
  await app.runSync();
  app.files.corruptFile('Trip/IMG_0001.HEIC');

  await pressSettingsRow(app, /^Check this drive/);

  expect(await screen.findByText('1 earlier file kept in Replaced Files')).toBeOnTheScreen();
  expect(screen.getByText('Trip/IMG_0001.HEIC')).toBeOnTheScreen();
});

test('a drive check reports damage that has no original to repair it', async () => {
  const app = await createOnboardedApp({ albums: { Trip: createPhotos(2) } });
  await app.runSync();
  app.files.corruptFile('Trip/IMG_0001.HEIC');
  app.fakes.photoLibrary.removeAssets(['IMG_0001']);

  await pressSettingsRow(app, /^Check this drive/);

  expect(await screen.findByRole('heading', { name: '1 item needs attention' })).toBeOnTheScreen();
  expect(screen.getByText(/the original isn't on this phone to repair it/)).toBeOnTheScreen();
});

describe('Sync History', () => {
  test('is empty before the first sync', async () => {
    await pressSettingsRow(await createOnboardedApp(), /^Sync history/);

    expect(await screen.findByText('No syncs yet')).toBeOnTheScreen();
  });

  test('says when a sync deleted copies', async () => {
    const app = await createOnboardedApp({
      albums: { Trip: createPhotos(2) },
      settings: { isAutoCleanupEnabled: true },
    });
    await app.runSync();
    app.fakes.photoLibrary.removeFromAlbum('Trip', ['IMG_0001']);
    await app.runSync();

    await pressSettingsRow(app, /^Sync history/);

    expect(await screen.findByText('Cleanup deleted 1 copy')).toBeOnTheScreen();
  });

  test('opens the report of an earlier run, which offers no retry', async () => {
    const app = await createOnboardedApp({ albums: { Trip: createPhotos(3) } });
    app.fakes.photoLibrary.reader.failNextRead('IMG_0002', 'photo');
    await app.runSync();
    await app.runSync();
    await pressSettingsRow(app, /^Sync history/);

    await pressButton(/^2 of 3 backed up/);

    expect(await screen.findByLabelText('Failed: 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
  });
});
