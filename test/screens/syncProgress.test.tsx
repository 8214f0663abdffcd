import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { AppError } from '../../src/ports/errors';
import { createPhoto, createPhotos } from '../support/assets';
import type { TestAppOptions } from '../support/testApp';
import { createOnboardedApp, pressButton, renderApp } from './renderApp';

const MB = 1_000_000;

/** Leaves Sync Progress on screen, with 4 of 10 photos copied and the fifth blocked. */
async function startHeldSync(options: TestAppOptions = {}) {
  const app = await createOnboardedApp({ albums: { Trip: createPhotos(10) }, ...options });
  const { release } = app.fakes.photoLibrary.reader.holdAfterReads(4);
  await renderApp(app);
  await pressButton('Sync All');
  await screen.findByText('4 of 10 items');
  return { app, release };
}

async function renderNearlyFullDrive() {
  const photos = ['A', 'B', 'C'].map((id) => createPhoto(id, { content: id.repeat(2 * MB) }));
  const app = await createOnboardedApp({ albums: { Trip: photos } });
  app.volume.freeByteCount = 55 * MB;
  await renderApp(app);
  await pressButton('Sync All');
  return app;
}

test('shows the current album and file', async () => {
  await startHeldSync();

  expect(screen.getByRole('heading', { name: 'Trip' })).toBeOnTheScreen();
  expect(screen.getByText(/^IMG_\d+\.HEIC$/)).toBeOnTheScreen();
});

test('announces progress to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await startHeldSync();

  expect(announce).toHaveBeenCalledWith('40% done');
});

test.each([
  { platform: 'ios', expected: 'Keep the app open and the drive plugged in.' },
  { platform: 'android', expected: 'Keep the drive plugged in. You can use other apps.' },
] as const)('says "$expected" on $platform', async ({ platform, expected }) => {
  await startHeldSync({ platform });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('Stop returns to Home, which offers Resume', async () => {
  const { app } = await startHeldSync();

  await pressButton('Stop');

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Backup' })).toBeOnTheScreen();
  expect(app.files.listFiles()).toHaveLength(4);
});

test('a hidden sync continues and ends with a toast', async () => {
  const { app, release } = await startHeldSync();
  await pressButton('Hide');

  release();

  expect(await screen.findByText('Sync complete')).toBeOnTheScreen();
  expect(app.files.listFiles()).toHaveLength(10);
});

test('the toast does not call a sync with a failure complete', async () => {
  const { app, release } = await startHeldSync();
  app.fakes.photoLibrary.reader.failNextRead('IMG_0001', 'photo');
  await pressButton('Hide');

  release();

  expect(await screen.findByText('Sync needs attention')).toBeOnTheScreen();
});

test('the end of the trial does not stop a sync in progress', async () => {
  const { app, release } = await startHeldSync();
  app.fakes.device.advanceClockByDays(8);
  app.fakes.device.enterForeground();

  release();

  expect(await screen.findByRole('heading', { name: '10 items backed up' })).toBeOnTheScreen();
});

test('no toast repeats the result of a sync that was on screen', async () => {
  const { release } = await startHeldSync();

  release();

  await screen.findByRole('heading', { name: '10 items backed up' });
  expect(screen.queryByText('Sync complete')).not.toBeOnTheScreen();
});

test('an unplug during a hidden sync shows a toast', async () => {
  const { app, release } = await startHeldSync();
  await pressButton('Hide');

  app.volume.unplug();
  release();

  expect(await screen.findByText('Drive disconnected')).toBeOnTheScreen();
});

test('plugging in again after an unplug is acknowledged', async () => {
  const { app, release } = await startHeldSync();
  app.volume.unplug();
  release();
  await screen.findByText('Waiting for USB DRIVE');

  app.volume.plug();
  expect(await screen.findByText('Drive reconnected')).toBeOnTheScreen();
});

test('explains a run that the system stopped', async () => {
  const { app } = await startHeldSync();

  app.fakes.backgroundTask.expireTask();

  expect(await screen.findByRole('heading', { name: 'Stopped by your phone' })).toBeOnTheScreen();
});

test('warns before a run that will not fit, and Cancel copies nothing', async () => {
  const app = await renderNearlyFullDrive();
  expect(await screen.findByText(/^The drive needs about .+ more space/)).toBeOnTheScreen();

  await pressButton('Cancel');

  await screen.findByRole('heading', { name: 'Backup' });
  expect(app.files.listFiles()).toEqual([]);
});

test('copying what fits ends with Drive full', async () => {
  const app = await renderNearlyFullDrive();

  await pressButton('Copy what fits');

  expect(await screen.findByRole('heading', { name: 'Drive full' })).toBeOnTheScreen();
  expect(app.files.listFiles()).toHaveLength(2);
});

test('an unexpected failure is logged and can be tried again', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const app = await createOnboardedApp({ albums: { Trip: createPhotos(2) } });
  await app.runSync();
  await renderApp(app);
  await screen.findByText('Everything is backed up');
  jest
    .spyOn(app.fakes.photoLibrary, 'getLibraryState')
    .mockRejectedValueOnce(new AppError('unknown', 'injected'));
  await pressButton('Sync All');
  await screen.findByRole('heading', { name: "Sync didn't finish" });

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Nothing new to back up' })).toBeOnTheScreen();
  expect(warn).toHaveBeenCalledTimes(1);
});
