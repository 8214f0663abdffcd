import { screen } from '@testing-library/react-native';
import { ALL_PHOTOS_ID } from '../../src/library/allPhotos';
import {
  createOnboardedApp,
  layOutLists,
  openTab,
  pressButton,
  renderApp,
  toggleSwitch,
} from '../screens/renderApp';
import { createLivePhoto, createPhoto, createPhotos, getDefaultContent } from '../support/assets';
import { TestPhone } from '../support/testPhone';

const TRIP_PHOTOS = [
  createPhoto('IMG_1', { creationDate: '2023-03-14T09:26:52.000Z' }),
  createPhoto('IMG_2', { creationDate: '2023-07-01T18:00:00.000Z' }),
  createPhoto('IMG_3', { creationDate: '2024-12-24T20:15:30.000Z' }),
];

async function completeOnboarding(): Promise<void> {
  await pressButton('Continue');
  await pressButton('Set up photo access');
  await pressButton('Get started');
}

async function syncAll(): Promise<void> {
  await pressButton('Sync All');
  await screen.findByRole('button', { name: 'Done' });
}

test('check 1: a fresh install shows onboarding, then Home with Sync All disabled and 7 trial days', async () => {
  const phone = new TestPhone({ permission: 'undetermined', albums: { Trip: TRIP_PHOTOS } });
  phone.volume.eject();
  await renderApp(phone);

  expect(await screen.findByText('Connect a drive')).toBeOnTheScreen();
  await completeOnboarding();

  expect(await screen.findByRole('button', { name: 'Sync All' })).toBeDisabled();
  expect(await screen.findByText('Trial · 7 days left')).toBeOnTheScreen();
});

test('check 2: Sync All writes the originals of an enabled album with their capture dates', async () => {
  const phone = new TestPhone({ permission: 'undetermined', albums: { Trip: TRIP_PHOTOS } });
  await renderApp(phone);
  await completeOnboarding();
  await pressButton('Choose a folder on your drive');
  await pressButton('Choose folder');
  await openTab('Albums');
  await screen.findByText('My albums · 0 of 1 selected');
  layOutLists();
  await toggleSwitch('Back up All Photos');
  await toggleSwitch('Back up Trip');
  await openTab('Home');

  await syncAll();

  expect(phone.files.readFiles()).toEqual({
    'Trip/IMG_1.HEIC': getDefaultContent('IMG_1'),
    'Trip/IMG_2.HEIC': getDefaultContent('IMG_2'),
    'Trip/IMG_3.HEIC': getDefaultContent('IMG_3'),
  });
  expect(
    phone.files.listFiles().map((relativePath) => phone.files.getModificationDate(relativePath)),
  ).toEqual(['2023-03-14T09:26:52.000Z', '2023-07-01T18:00:00.000Z', '2024-12-24T20:15:30.000Z']);
});

// The check's 5 seconds are asserted as the work that would take time: no original is read again.
test('check 3: a second sync copies 0 and skips 3 without reading an original', async () => {
  const app = await createOnboardedApp({ albums: { Trip: TRIP_PHOTOS } });
  await renderApp(app);
  await syncAll();
  await pressButton('Done');

  await syncAll();

  expect(await screen.findByLabelText('Copied: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Skipped: 3')).toBeOnTheScreen();
  expect(app.fakes.photoLibrary.reader.readCount).toBe(3);
});

test('check 4: a Live Photo becomes a HEIC and a MOV with the same stem', async () => {
  const app = await createOnboardedApp({ albums: { Trip: [createLivePhoto('IMG_7')] } });
  await renderApp(app);

  await syncAll();

  expect(app.files.listFiles()).toEqual(['Trip/IMG_7.HEIC', 'Trip/IMG_7.MOV']);
});

test('check 5: All Photos puts items from March 2023 in All Photos/2023/03', async () => {
  const app = await createOnboardedApp({
    assets: [
      createPhoto('IMG_1', { creationDate: '2023-03-10T12:00:00Z' }),
      createPhoto('IMG_2', { creationDate: '2023-03-20T12:00:00Z' }),
    ],
    selectedAlbumIds: [ALL_PHOTOS_ID],
  });
  await renderApp(app);

  await syncAll();

  expect(app.files.listFiles()).toEqual(['All Photos/2023/03/IMG_1.HEIC', 'All Photos/2023/03/IMG_2.HEIC']);
});

test('check 6: after an unplug at 50%, Resume copies the rest with no partial file or duplicate', async () => {
  const photos = createPhotos(200);
  const app = await createOnboardedApp({ albums: { Trip: photos } });
  app.fakes.photoLibrary.reader.runAfterReads(100, () => {
    app.volume.unplug();
  });
  await renderApp(app);
  await pressButton('Sync All');
  expect(await screen.findByText(/Drive disconnected — progress saved\./)).toBeOnTheScreen();
  expect(screen.getByText(/Reconnect and tap Resume\./)).toBeOnTheScreen();

  app.volume.plug();
  await pressButton('Resume');
  await screen.findByRole('button', { name: 'Done' });

  expect(app.files.readFiles()).toEqual(
    Object.fromEntries(photos.map(({ id }) => [`Trip/${id}.HEIC`, getDefaultContent(id)])),
  );
});
