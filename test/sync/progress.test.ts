import { createPhotos } from '../support/assets';
import { createTestApp } from '../support/testApp';

test('reports items and exact bytes where the library gives sizes', async () => {
  const app = await createTestApp({ platform: 'android', albums: { Trip: createPhotos(4) } });

  await app.startSyncAndHold(2);

  expect(app.application.getSyncSnapshot().progress).toMatchObject({
    processedItemCount: 2,
    itemCount: 4,
    processedByteCount: 34,
    byteCount: 68,
    isByteCountEstimated: false,
    fraction: 0.5,
  });
});

test('corrects an estimated total by the sizes that it has seen', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(20) } });

  await app.startSyncAndHold(10);

  expect(app.application.getSyncSnapshot().progress).toMatchObject({
    byteCount: 340,
    isByteCountEstimated: true,
  });
});

test('a failed item is processed but not backed up', async () => {
  const app = await createTestApp({ albums: { Trip: createPhotos(3) } });
  app.fakes.photoLibrary.reader.failNextRead('IMG_0001', 'photo');

  await app.runSync();

  expect(app.application.getSyncSnapshot().progress.albums).toMatchObject([
    { processedItemCount: 3, backedUpItemCount: 2 },
  ]);
});
