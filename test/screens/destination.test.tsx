import { screen, waitFor } from '@testing-library/react-native';
import { createPhotos } from '../support/assets';
import { TestApp, type TestAppOptions } from '../support/testApp';
import { holdCalls } from './interceptors';
import { createOnboardedApp, pressButton, renderApp } from './renderApp';

async function createAppWithoutDestination(options: TestAppOptions = {}): Promise<TestApp> {
  const app = new TestApp(options);
  await launchAndCompleteOnboarding(app);
  return app;
}

async function launchAndCompleteOnboarding(app: TestApp): Promise<void> {
  await app.launch();
  await app.application.updateSettings({ isOnboardingComplete: true });
}

async function chooseFirstDestination(): Promise<void> {
  await pressButton('Choose a folder on your drive');
  await pressButton('Choose folder');
}

describe('the first destination', () => {
  test('returns to Home with the drive connected', async () => {
    await renderApp(await createAppWithoutDestination({ volume: { name: 'Travel SSD' } }));

    await chooseFirstDestination();

    expect(await screen.findByRole('button', { name: 'Travel SSD' })).toHaveTextContent(/Connected/);
  });

  test('shows that the folder is being checked', async () => {
    await renderApp(await createAppWithoutDestination(), holdCalls('writeTextFile'));

    await chooseFirstDestination();

    expect(await screen.findByRole('button', { name: 'Checking the folder…' })).toBeBusy();
  });

  test('stays on the guidance when the picker is cancelled', async () => {
    const app = await createAppWithoutDestination();
    app.fakes.drive.pickerAnswer = null;
    await renderApp(app);

    await chooseFirstDestination();

    expect(await screen.findByText(/^No folder was chosen/)).toBeOnTheScreen();
  });

  test.each([
    ['ios', "This folder can't be written to. Use a drive formatted as exFAT, FAT32 or APFS."],
    ['android', "This folder can't be written to. Use a drive formatted as exFAT or FAT32."],
  ] as const)('refuses a read-only drive on %s', async (platform, expectedMessage) => {
    const app = await createAppWithoutDestination({ platform });
    app.volume.isReadOnly = true;
    await renderApp(app);

    await chooseFirstDestination();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('refuses cloud storage', async () => {
    await renderApp(await createAppWithoutDestination({ volume: { locationKind: 'cloud' } }));

    await chooseFirstDestination();

    expect(await screen.findByText(/^That folder is in cloud storage/)).toBeOnTheScreen();
  });

  test("writes nothing to the phone's own storage unless the user confirms", async () => {
    const app = await createAppWithoutDestination({ volume: { locationKind: 'internal' } });
    app.fakes.dialogs.answer = 'cancel';
    await renderApp(app);

    await chooseFirstDestination();
    await screen.findByText(/^No folder was chosen/);

    expect(app.fakes.dialogs.confirmations).toMatchObject([{ title: 'Use a folder on this phone?' }]);
    expect(app.files.listAllFiles()).toEqual([]);
  });

  test.each<[string, (app: TestApp) => void]>([
    [
      'is declined',
      (app) => {
        app.volume.locationKind = 'internal';
        app.fakes.dialogs.answer = 'cancel';
      },
    ],
    [
      'fails the write test',
      (app) => {
        app.volume.isReadOnly = true;
      },
    ],
  ])('releases the bookmark of a folder that %s', async (_outcome, arrange) => {
    const app = await createAppWithoutDestination();
    const releaseBookmark = jest.spyOn(app.fakes.drive, 'releaseBookmark');
    arrange(app);
    await renderApp(app);

    await chooseFirstDestination();
    await screen.findByText(/^(No folder was chosen|This folder can't be written to)/);

    expect(releaseBookmark).toHaveBeenCalledTimes(1);
  });
});

describe("another installation's backup", () => {
  async function createReinstalledApp(): Promise<TestApp> {
    const app = await createOnboardedApp();
    await app.deleteAppData();
    await launchAndCompleteOnboarding(app);
    return app;
  }

  test('is left unchanged until the user answers', async () => {
    const app = await createReinstalledApp();
    const marker = app.files.readFile('.photo-backup/destination.json');
    await renderApp(app);

    await chooseFirstDestination();
    await screen.findByText('A backup is already here');

    expect(app.files.readFile('.photo-backup/destination.json')).toBe(marker);
  });

  test('has its bookmark released when the user chooses another folder', async () => {
    const app = await createReinstalledApp();
    const releaseBookmark = jest.spyOn(app.fakes.drive, 'releaseBookmark');
    await renderApp(app);
    await chooseFirstDestination();
    await screen.findByText('A backup is already here');
    app.fakes.drive.pickerAnswer = null;

    await pressButton('Choose another folder');
    await screen.findByText(/^No folder was chosen/);

    expect(releaseBookmark).toHaveBeenCalledTimes(1);
  });

  test('can be continued', async () => {
    await renderApp(await createReinstalledApp());
    await chooseFirstDestination();

    await pressButton('Continue this backup');

    expect(await screen.findByRole('button', { name: 'USB DRIVE' })).toHaveTextContent(/Connected/);
  });
});

describe('known drives', () => {
  async function openTwoDrives(): Promise<TestApp> {
    const app = await createOnboardedApp({
      albums: { Trip: createPhotos(2) },
      volume: { name: 'Old drive' },
    });
    await app.runSync();
    app.addDrive({ name: 'New drive' });
    await app.chooseDestination();
    await renderApp(app);
    await pressButton(/^New drive/);
    return app;
  }

  test('each has its own last backup date', async () => {
    await openTwoDrives();

    expect(await screen.findByText(/^Last backup: Today/)).toBeOnTheScreen();
    expect(screen.getByText('No finished backup yet')).toBeOnTheScreen();
  });

  test('switching makes the other drive the one in use', async () => {
    await openTwoDrives();

    await pressButton('Use this drive: Old drive');

    expect(await screen.findByRole('button', { name: 'Use this drive: New drive' })).toBeOnTheScreen();
  });

  test('forgetting one deletes no file', async () => {
    const app = await openTwoDrives();

    await pressButton('Forget Old drive');

    await waitFor(() => {
      expect(screen.queryByText('Old drive')).not.toBeOnTheScreen();
    });
    expect(app.files.listFiles()).toEqual(['Trip/IMG_0001.HEIC', 'Trip/IMG_0002.HEIC']);
  });
});

test('picking a stale folder again restores its status', async () => {
  const app = await createOnboardedApp({ albums: { Trip: createPhotos(2) } });
  await app.runSync();
  app.volume.invalidateBookmarks();
  await renderApp(app);
  await pressButton('Choose the folder again');

  await pressButton('Choose folder');

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});
