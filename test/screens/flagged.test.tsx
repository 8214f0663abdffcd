import { screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../src/ports/errors';
import { createPhoto, createPhotos, getAssetIds } from '../support/assets';
import type { TestApp } from '../support/testApp';
import { openFlaggedCopies } from './flows';
import { createOnboardedApp, pressButton, renderApp } from './renderApp';

const ALL_FILES = ['Home/GONE.HEIC', 'Trip/MOVED.HEIC', 'Trip/STAYS.HEIC'];

/** `MOVED` left the album Trip, and `GONE` left the phone. */
async function createFlaggedApp(): Promise<TestApp> {
  const app = await createOnboardedApp({
    albums: { Trip: [createPhoto('MOVED'), createPhoto('STAYS')], Home: [createPhoto('GONE')] },
  });
  await app.runSync();
  app.fakes.photoLibrary.removeFromAlbum('Trip', ['MOVED']);
  app.fakes.photoLibrary.removeAssets(['GONE']);
  await app.runSync();
  return app;
}

async function showFlaggedCopies(app: TestApp): Promise<void> {
  await renderApp(app);
  await openFlaggedCopies();
}

test('tells copies whose photo is on the phone from those whose photo is not', async () => {
  await showFlaggedCopies(await createFlaggedApp());

  expect(await screen.findByText('Still on your phone')).toBeOnTheScreen();
  expect(await screen.findByText('No longer on your phone')).toBeOnTheScreen();
});

test('marks a copy that a drive check found damaged', async () => {
  const app = await createFlaggedApp();
  app.files.corruptFile('Home/GONE.HEIC');
  await app.runSync({ kind: 'driveCheck' });

  await showFlaggedCopies(app);

  expect(await screen.findByText('This copy is damaged or missing on the drive.')).toBeOnTheScreen();
});

test('Keep clears one flag and leaves the file', async () => {
  const app = await createFlaggedApp();
  await showFlaggedCopies(app);

  await pressButton('Keep MOVED.HEIC');

  expect(await screen.findByRole('button', { name: 'Keep this copy' })).toBeOnTheScreen();
  expect(app.files.listFiles()).toEqual(ALL_FILES);
});

test('Keep all clears every flag, without Pro or the drive', async () => {
  const app = await createFlaggedApp();
  app.fakes.device.advanceClockByDays(8);
  app.volume.eject();
  await showFlaggedCopies(app);

  await pressButton('Keep all 2 copies');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test("deletes a group's files after confirmation", async () => {
  const app = await createFlaggedApp();
  await showFlaggedCopies(app);

  await pressButton('Delete all in Trip');

  expect(await screen.findByText('1 copy deleted from the drive')).toBeOnTheScreen();
  expect(app.files.listFiles()).toEqual(['Home/GONE.HEIC', 'Trip/STAYS.HEIC']);
});

test('warns about an only copy, and cancelling deletes nothing', async () => {
  const app = await createFlaggedApp();
  app.fakes.dialogs.answer = 'cancel';
  await showFlaggedCopies(app);

  await pressButton('Delete from drive: GONE.HEIC');

  await waitFor(() => {
    expect(app.fakes.dialogs.confirmations[0]?.message).toContain('this may be the only copy');
  });
  await pressButton('Keep all 2 copies');
  await screen.findByText('Nothing to review');
  expect(app.files.listFiles()).toEqual(ALL_FILES);
});

test('a failed deletion stays listed with its reason', async () => {
  const app = await createFlaggedApp();
  jest.spyOn(app.fakes.drive, 'deleteFile').mockRejectedValue(new AppError('driveIoError', 'injected'));
  await showFlaggedCopies(app);

  await pressButton('Delete from drive: MOVED.HEIC');

  expect(await screen.findByText(/^Not deleted\. The drive didn't respond/)).toBeOnTheScreen();
});

test('asks for the drive before a deletion', async () => {
  const app = await createFlaggedApp();
  app.volume.eject();
  await showFlaggedCopies(app);
  await screen.findByText("USB DRIVE isn't connected");

  await pressButton('Delete all in Trip');

  expect(await screen.findByText('Connect the drive to delete from it')).toBeOnTheScreen();
});

test('a deletion after the trial opens the Paywall before any confirmation', async () => {
  const app = await createFlaggedApp();
  app.fakes.device.advanceClockByDays(8);
  await showFlaggedCopies(app);

  await pressButton('Delete all in Trip');

  expect(await screen.findByText('Keep backing up with Pro')).toBeOnTheScreen();
  expect(app.fakes.dialogs.confirmations).toEqual([]);
});

test('a group of 300 copies mounts only a screenful of rows', async () => {
  const photos = createPhotos(301);
  const app = await createOnboardedApp({ albums: { Trip: photos } });
  await app.runSync();
  app.fakes.photoLibrary.removeAssets(getAssetIds(photos.slice(1)));
  await app.runSync();

  await showFlaggedCopies(app);

  await waitFor(() => {
    expect(screen.getAllByText('No longer on your phone').length).toBeGreaterThan(5);
  });
  expect(screen.getAllByText('No longer on your phone').length).toBeLessThan(50);
});
