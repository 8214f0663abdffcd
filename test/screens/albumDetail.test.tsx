import { screen, userEvent } from '@testing-library/react-native';
import type { PortInterceptor } from '../../dev/fakes/appProcess';
import { ALL_PHOTOS_ID } from '../../src/library/allPhotos';
import { createLivePhoto, createPhoto, createPhotos } from '../support/assets';
import type { TestApp } from '../support/testApp';
import { openAlbum } from './flows';
import { createOnboardedApp, pressButton, renderApp } from './renderApp';

async function renderAlbum(app: TestApp, title: string, interceptor?: PortInterceptor): Promise<void> {
  await renderApp(app, interceptor);
  await openAlbum(title);
}

async function selectFilter(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Trip has one item of each status. */
async function createAppWithEveryStatus(): Promise<TestApp> {
  const photos = ['DONE', 'BROKEN', 'REMOVED'].map((id) => createPhoto(id));
  const app = await createOnboardedApp({
    albums: { Trip: [...photos, createPhoto('CLOUD', { isCloudOnly: true })] },
  });
  const { photoLibrary } = app.fakes;
  photoLibrary.reader.failNextRead('BROKEN', 'photo');
  await app.runSync();
  photoLibrary.removeFromAlbum('Trip', ['REMOVED']);
  photoLibrary.reader.failNextRead('BROKEN', 'photo');
  await app.runSync();
  photoLibrary.addAssets([createPhoto('NEW')], 'Trip');
  await app.application.refreshStatus();
  return app;
}

test.each([
  ['Trip', 'USB DRIVE/Trip_ 2024/'],
  ['All Photos', 'USB DRIVE/All Photos/YYYY/MM/'],
])('previews the export path of %s', async (title, expectedPath) => {
  await renderAlbum(await createOnboardedApp({ albums: { 'Trip: 2024': createPhotos(1) } }), title);

  expect(await screen.findByText(expectedPath)).toBeOnTheScreen();
});

test('labels each cell with its status', async () => {
  await renderAlbum(await createAppWithEveryStatus(), 'Trip');

  for (const status of ['Backed up', 'Pending', 'Failed', 'In iCloud', 'Flagged']) {
    expect(await screen.findByRole('button', { name: `Photo, Jun 15, 2024, ${status}` })).toBeOnTheScreen();
  }
});

test('a filter keeps only the items of its status', async () => {
  await renderAlbum(await createAppWithEveryStatus(), 'Trip');

  await selectFilter('Failed 1');

  expect(await screen.findByRole('button', { name: /^Photo,/ })).toHaveAccessibleName(/Failed$/);
});

test('says when a filter has no item', async () => {
  await renderAlbum(await createOnboardedApp({ albums: { Trip: createPhotos(1) } }), 'Trip');

  await selectFilter('Failed 0');

  expect(await screen.findByText('Nothing failed')).toBeOnTheScreen();
});

test('says when the album is empty', async () => {
  await renderAlbum(await createOnboardedApp({ albums: { Trip: [] } }), 'Trip');

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

test('says when the album is deleted while it is open', async () => {
  const app = await createOnboardedApp({ albums: { Trip: createPhotos(1) } });
  await renderAlbum(app, 'Trip');

  app.fakes.photoLibrary.deleteAlbum('Trip');

  expect(await screen.findByText('This album is no longer available')).toBeOnTheScreen();
});

test('mounts few cells and loads few rows of a large album', async () => {
  const app = await createOnboardedApp({ albums: { Trip: createPhotos(5000) } });
  let maxRowCount = 0;

  await renderAlbum(app, 'Trip', async ({ methodName }, proceed) => {
    const result = await proceed();
    if (methodName === 'executeSql' && Array.isArray(result))
      maxRowCount = Math.max(maxRowCount, result.length);
    return result;
  });

  expect((await screen.findAllByRole('button', { name: /^Photo,/ })).length).toBeLessThan(100);
  expect(maxRowCount).toBeLessThanOrEqual(100);
});

test('Sync this album copies that album alone, even when it is not selected', async () => {
  const app = await createOnboardedApp({
    albums: { Trip: [createPhoto('IMG_1')], Other: [createPhoto('IMG_2')] },
    selectedAlbumIds: ['Other'],
  });
  await renderAlbum(app, 'Trip');

  await pressButton('Sync this album');
  await screen.findByRole('button', { name: 'Done' });

  expect(app.files.listFiles()).toEqual(['Trip/IMG_1.HEIC']);
});

test('stays browsable after the trial, and says what needs Pro', async () => {
  const app = await createOnboardedApp({ albums: { Trip: createPhotos(1) } });
  await app.runSync();
  app.fakes.device.advanceClockByDays(8);

  await renderAlbum(app, 'Trip');

  expect(await screen.findByText('Syncing and deep compare need Pro.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Backed up$/ })).toBeOnTheScreen();
});

describe('item sheet', () => {
  test('lists each file with its directory on the drive', async () => {
    const app = await createOnboardedApp({ albums: { Trip: [createLivePhoto('IMG_1')] } });
    await app.runSync();
    await renderAlbum(app, 'Trip');

    await pressButton(/^Live Photo,/);

    expect(await screen.findByText('IMG_1.HEIC')).toBeOnTheScreen();
    expect(screen.getByText('IMG_1.MOV')).toBeOnTheScreen();
    expect(screen.getByText('USB DRIVE/Trip/')).toBeOnTheScreen();
  });

  test('shows the copy in All Photos of an item that its album has not copied', async () => {
    const app = await createOnboardedApp({
      albums: { Trip: createPhotos(1) },
      selectedAlbumIds: [ALL_PHOTOS_ID],
    });
    await app.runSync();
    await renderAlbum(app, 'Trip');

    await pressButton(/^Photo,.*Pending$/);

    expect(await screen.findByText('Backed up in All Photos')).toBeOnTheScreen();
    expect(screen.getByText('USB DRIVE/All Photos/2024/06/')).toBeOnTheScreen();
  });

  test('says that a flagged copy is damaged', async () => {
    const app = await createOnboardedApp({ albums: { Trip: createPhotos(2) } });
    await app.runSync();
    app.files.corruptFile('Trip/IMG_0001.HEIC');
    app.fakes.photoLibrary.removeAssets(['IMG_0001']);
    await app.runSync();
    await app.runSync({ kind: 'driveCheck' });
    await renderAlbum(app, 'Trip');

    await pressButton(/^Photo,.*Flagged$/);

    expect(await screen.findByText(/its copy on your drive is missing or damaged/)).toBeOnTheScreen();
  });

  test('says why an item failed', async () => {
    await renderAlbum(await createAppWithEveryStatus(), 'Trip');

    await pressButton(/^Photo,.*Failed$/);

    expect(await screen.findByText(/couldn't read this photo or video/)).toBeOnTheScreen();
  });
});
