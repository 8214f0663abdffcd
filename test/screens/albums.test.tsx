import { screen, userEvent } from '@testing-library/react-native';
import { ALL_PHOTOS_ID } from '../../src/library/allPhotos';
import type { AppProcess } from '../../dev/fakes/appProcess';
import { createPhoto, createPhotos } from '../support/assets';
import type { TestApp } from '../support/testApp';
import { failStatements } from './interceptors';
import { createOnboardedApp, layOutLists, openTab, pressButton, renderApp, toggleSwitch } from './renderApp';

const ALBUMS = { Crète: createPhotos(3), Dolomites: createPhotos(2, 'PEAK_') };

async function openAlbums(app: TestApp): Promise<AppProcess> {
  const appProcess = await renderApp(app);
  await openTab('Albums');
  await screen.findByText('Year/Month folders');
  layOutLists();
  return appProcess;
}

test('shows how many items of each album are backed up', async () => {
  const app = await createOnboardedApp({ albums: ALBUMS });
  await app.runSync();
  app.fakes.photoLibrary.addAssets([createPhoto('NEW')], 'Crète');

  await openAlbums(app);

  expect(await screen.findByText('3 / 4 backed up')).toBeOnTheScreen();
});

describe('an unselected album', () => {
  test('is backed up in All Photos once that is complete', async () => {
    const app = await createOnboardedApp({ albums: ALBUMS, selectedAlbumIds: [ALL_PHOTOS_ID] });
    await app.runSync();

    await openAlbums(app);

    expect(await screen.findByText('3 backed up in All Photos')).toBeOnTheScreen();
  });

  test('is not called backed up while All Photos has a pending item', async () => {
    const app = await createOnboardedApp({ albums: ALBUMS, selectedAlbumIds: [ALL_PHOTOS_ID] });
    await app.runSync();
    app.fakes.photoLibrary.addAssets([createPhoto('NEW')], 'Crète');

    await openAlbums(app);

    expect(await screen.findByText('4 items · part of All Photos')).toBeOnTheScreen();
  });

  test('shows its own count when All Photos is not selected', async () => {
    await openAlbums(await createOnboardedApp({ albums: ALBUMS, selectedAlbumIds: [] }));

    expect(await screen.findByText('0 / 3 backed up')).toBeOnTheScreen();
  });
});

test('a switch changes what Home counts', async () => {
  await openAlbums(await createOnboardedApp({ albums: ALBUMS }));

  await toggleSwitch('Back up Dolomites');
  await openTab('Home');

  expect(await screen.findByText('3 to back up')).toBeOnTheScreen();
});

test('a failed save is shown and the switch goes back', async () => {
  const appProcess = await openAlbums(await createOnboardedApp({ albums: ALBUMS }));
  appProcess.interceptor = failStatements(/SET is_enabled/);

  await toggleSwitch('Back up Dolomites');

  expect(await screen.findByText(/couldn't read or save its records/)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: 'Back up Dolomites', checked: true })).toBeOnTheScreen();
});

test('Select all selects every album', async () => {
  await openAlbums(await createOnboardedApp({ albums: ALBUMS, selectedAlbumIds: [] }));

  await pressButton('Select all');

  expect(await screen.findByText('My albums · 2 of 2 selected')).toBeOnTheScreen();
});

test('says how much is stored twice when an album and All Photos are selected', async () => {
  const albums = { Trip: [createPhoto('IMG_1', { declaredByteSize: 2_000_000 })] };

  await openAlbums(
    await createOnboardedApp({ platform: 'android', albums, selectedAlbumIds: [ALL_PHOTOS_ID, 'Trip'] }),
  );

  expect(await screen.findByText(/stored twice, which takes about 2 MB more/)).toBeOnTheScreen();
});

test('search keeps only the matching albums', async () => {
  await openAlbums(await createOnboardedApp({ albums: ALBUMS }));

  await userEvent.type(screen.getByLabelText('Search albums'), 'crete');

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
  expect(screen.getAllByRole('switch')).toEqual([screen.getByRole('switch', { name: 'Back up Crète' })]);
});

test('says when no album matches', async () => {
  await openAlbums(await createOnboardedApp({ albums: ALBUMS }));

  await userEvent.type(screen.getByLabelText('Search albums'), 'zoo');

  expect(await screen.findByText('No album name contains "zoo".')).toBeOnTheScreen();
});

test('offers All Photos when the phone has no album', async () => {
  await openAlbums(await createOnboardedApp({ assets: createPhotos(1) }));

  expect(await screen.findByText('No albums yet — All Photos is still available.')).toBeOnTheScreen();
});

test('keeps the stored counts when access is denied', async () => {
  const app = await createOnboardedApp({ albums: ALBUMS });
  await app.runSync();
  app.fakes.photoLibrary.setPermission('denied');

  await openAlbums(app);

  expect(await screen.findByText('3 / 3 backed up')).toBeOnTheScreen();
  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
});
