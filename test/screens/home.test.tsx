import { screen } from '@testing-library/react-native';
import { ALL_PHOTOS_ID } from '../../src/library/allPhotos';
import { createPhoto, createPhotos } from '../support/assets';
import { addCleanupTask } from '../support/cleanup';
import type { TestApp, TestAppOptions } from '../support/testApp';
import { holdCalls } from './interceptors';
import { createOnboardedApp, pressButton, renderApp } from './renderApp';

async function createSyncedApp(options: TestAppOptions = {}): Promise<TestApp> {
  const app = await createOnboardedApp({ albums: { Trip: createPhotos(3) }, ...options });
  await app.runSync();
  return app;
}

describe('headline', () => {
  test('says that everything is backed up, and what that leaves out', async () => {
    await renderApp(await createSyncedApp({ settings: { shouldExportLivePhotoVideo: false } }));

    expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
    expect(
      await screen.findByText(
        "Hidden and Shared Albums aren't included. Live Photo videos are switched off.",
      ),
    ).toBeOnTheScreen();
  });

  test('does not say so before this launch has checked the library', async () => {
    const app = await createSyncedApp();
    app.fakes.photoLibrary.addAssets([createPhoto('NEW')], 'Trip');

    await renderApp(app, holdCalls('listAssets'));

    expect(await screen.findByText('Checking for new photos…')).toBeOnTheScreen();
  });

  test('says so when the library cannot be checked', async () => {
    // The application logs a failed background scan.
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    addCleanupTask(() => {
      warnSpy.mockRestore();
    });

    await renderApp(await createSyncedApp(), (call, proceed) =>
      call.methodName === 'getLibraryState' ? Promise.reject(new Error('injected')) : proceed(),
    );

    expect(await screen.findByText("Couldn't check photos")).toBeOnTheScreen();
  });

  test('counts a photo that is taken while Home is open', async () => {
    const app = await createSyncedApp();
    await renderApp(app);
    await screen.findByText('Everything is backed up');

    app.fakes.photoLibrary.addAssets([createPhoto('NEW')], 'Trip');

    expect(await screen.findByText('1 new to back up')).toBeOnTheScreen();
  });

  test('names the photos that are in no selected album', async () => {
    await renderApp(await createSyncedApp({ assets: [createPhoto('LOOSE')] }));

    expect(await screen.findByText('1 more is in no selected album')).toBeOnTheScreen();
  });

  test('leads to Albums when no album is selected', async () => {
    await renderApp(await createOnboardedApp({ albums: { Trip: createPhotos(1) }, selectedAlbumIds: [] }));

    await pressButton('Choose albums');

    expect(await screen.findByLabelText('Search albums')).toBeOnTheScreen();
  });
});

describe('runs', () => {
  test('shows what is selected before the first sync', async () => {
    const albums = { Trip: [createPhoto('IMG_1')], Work: [createPhoto('IMG_2')] };

    await renderApp(await createOnboardedApp({ albums, selectedAlbumIds: [ALL_PHOTOS_ID, 'Trip'] }));

    expect(await screen.findByText('All Photos and 1 album')).toBeOnTheScreen();
  });

  test('shows the counts of the last sync', async () => {
    await renderApp(await createSyncedApp());

    expect(await screen.findByRole('button', { name: /^Last sync/ })).toHaveTextContent(
      /Today.*3Copied0Skipped0Failed/,
    );
  });

  test('names the album when the last sync covered only one', async () => {
    const app = await createOnboardedApp({ albums: { Trip: createPhotos(3) } });
    await app.runSync({ albumId: 'Trip' });

    await renderApp(app);

    expect(await screen.findByText('Last sync · Trip')).toBeOnTheScreen();
  });

  test('shows a run that was hidden', async () => {
    const app = await createOnboardedApp({ albums: { Trip: createPhotos(3) } });
    app.fakes.photoLibrary.reader.holdAfterReads(1);
    await renderApp(app);
    await pressButton('Sync All');

    await pressButton('Hide');

    expect(await screen.findByText('Backing up…')).toBeOnTheScreen();
    expect(await screen.findByText(/^1 of 3 items/)).toBeOnTheScreen();
  });

  test('resumes a run that ended with the process', async () => {
    const app = await createOnboardedApp({ albums: { Trip: createPhotos(3) } });
    await app.startSyncAndHold(1);
    await renderApp(app);

    await pressButton('Resume');
    await screen.findByRole('button', { name: 'Done' });

    expect(app.files.listFiles()).toHaveLength(3);
  });

  test('leads from a failure to its reason', async () => {
    const app = await createOnboardedApp({ albums: { Trip: [createPhoto('IMG_1')] } });
    app.fakes.photoLibrary.reader.failNextRead('IMG_1', 'photo');
    await app.runSync();
    await renderApp(app);

    await pressButton('See what went wrong');

    expect(await screen.findByText(/couldn't read this photo or video/)).toBeOnTheScreen();
  });

  test('downloads originals that are only in iCloud', async () => {
    const app = await createSyncedApp({ albums: { Trip: [createPhoto('IMG_1', { isCloudOnly: true })] } });
    await renderApp(app);

    await pressButton('Download originals from iCloud');
    await screen.findByRole('button', { name: 'Done' });

    expect(app.files.listFiles()).toEqual(['Trip/IMG_1.HEIC']);
  });

  test('says calmly that flagged copies have left the phone', async () => {
    const app = await createSyncedApp();
    app.fakes.photoLibrary.removeAssets(['IMG_0001', 'IMG_0002']);
    await app.runSync();

    await renderApp(app);

    expect(await screen.findByText('2 flagged copies to review')).toBeOnTheScreen();
    expect(screen.getByText('Off your phone, still on your drive')).toBeOnTheScreen();
  });
});

describe('damage that no sync repairs', () => {
  /** The photo is deleted from the phone, a check finds its copy corrupted, and a sync follows. */
  async function createAppWithDamagedCopy(): Promise<TestApp> {
    const app = await createSyncedApp();
    app.files.corruptFile('Trip/IMG_0001.HEIC');
    app.fakes.photoLibrary.removeAssets(['IMG_0001']);
    await app.runSync({ kind: 'driveCheck' });
    await app.runSync();
    return app;
  }

  test('is still shown after a later sync', async () => {
    await renderApp(await createAppWithDamagedCopy());

    expect(await screen.findByText('This phone is backed up')).toBeOnTheScreen();
    expect(screen.getByText('1 older copy is damaged')).toBeOnTheScreen();
  });

  test('is not described as still on the drive', async () => {
    await renderApp(await createAppWithDamagedCopy());

    await screen.findByText('1 flagged copy to review');

    expect(screen.queryByText('Off your phone, still on your drive')).not.toBeOnTheScreen();
  });

  test('is cleared by a check after the file was deleted on a computer', async () => {
    const app = await createAppWithDamagedCopy();
    app.files.deletePath('Trip/IMG_0001.HEIC');
    await app.runSync({ kind: 'driveCheck' });

    await renderApp(app);

    expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
  });

  test('leads to the report that names the file', async () => {
    await renderApp(await createAppWithDamagedCopy());

    await pressButton('See the report');

    expect(await screen.findByText(/^IMG_0001\.HEIC/)).toBeOnTheScreen();
  });
});

describe('drive', () => {
  test('follows an unplug', async () => {
    const app = await createSyncedApp();
    await renderApp(app);
    await screen.findByText('Everything is backed up');

    app.volume.eject();

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });

  test('asks for the folder again, and claims no backup, when the bookmark is stale', async () => {
    const app = await createSyncedApp();
    app.volume.invalidateBookmarks();

    await renderApp(app);

    expect(await screen.findByRole('button', { name: 'Choose the folder again' })).toBeOnTheScreen();
    expect(screen.getByText("Can't open your backup")).toBeOnTheScreen();
  });

  test('warns when it is nearly full', async () => {
    const app = await createSyncedApp();
    app.volume.freeByteCount = 400_000_000;

    await renderApp(app);

    expect(await screen.findByText(/^This drive is nearly full/)).toBeOnTheScreen();
  });

  test('says when it cannot keep file dates', async () => {
    const app = await createOnboardedApp({ platform: 'android', albums: { Trip: createPhotos(1) } });
    app.volume.canSetFileDates = false;
    await app.chooseDestination();

    await renderApp(app);

    expect(await screen.findByText(/^Files on this drive show the day they were copied/)).toBeOnTheScreen();
  });
});

describe('photo access', () => {
  test('limited access shows a banner and no claim about hidden photos', async () => {
    const app = await createSyncedApp();
    app.fakes.photoLibrary.limitAccess(['IMG_0001']);

    await renderApp(app);

    expect(await screen.findByText(/^Only the selected photos will be backed up/)).toBeOnTheScreen();
    expect(screen.queryByText('Everything is backed up')).not.toBeOnTheScreen();
  });

  test('asks again when Android would remove photo locations', async () => {
    const app = await createSyncedApp({ platform: 'android' });
    app.fakes.photoLibrary.setPermission('redacted');
    await renderApp(app);

    await pressButton('Allow photo locations');

    expect(app.fakes.photoLibrary.getData().permission).toBe('full');
  });

  test('denied access blocks syncing and keeps the status', async () => {
    const app = await createSyncedApp();
    app.fakes.photoLibrary.setPermission('denied');

    await renderApp(app);

    expect(await screen.findByText('Last sync')).toBeOnTheScreen();
    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sync All' })).not.toBeOnTheScreen();
  });
});

test.each([
  [6.5, 'Trial · last day'],
  [8, 'Trial ended'],
])('%d days after install the badge says "%s"', async (dayCount, expectedLabel) => {
  const app = await createSyncedApp();
  app.fakes.device.advanceClockByDays(dayCount);

  await renderApp(app);

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});
