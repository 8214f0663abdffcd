import { createPhoto } from '../support/assets';
import { createTestApp } from '../support/testApp';
import { listFlaggedItems } from './listFlaggedItems';

const ONE_ITEM_ON_PHONE = { itemCount: 1, offPhoneItemCount: 0 };

async function createAppWithFlaggedCopy() {
  const app = await createTestApp({ albums: { Trip: [createPhoto('A'), createPhoto('B')] } });
  await app.runSync();
  app.fakes.photoLibrary.removeFromAlbum('Trip', ['A']);
  await app.runSync();
  return app;
}

test('a flagged copy is unflagged as soon as its photo returns to the album', async () => {
  const app = await createAppWithFlaggedCopy();
  app.fakes.photoLibrary.addToAlbum('Trip', ['A']);

  await app.application.refreshStatus();

  expect(await listFlaggedItems(app)).toEqual([]);
});

test('a flagged copy is never flagged again after Keep, even if its photo returns and leaves again', async () => {
  const app = await createAppWithFlaggedCopy();
  await app.application.keepFlaggedItems({ scope: 'all' });
  await app.application.updateSettings({ isAutoCleanupEnabled: true });
  app.fakes.photoLibrary.addToAlbum('Trip', ['A']);
  await app.runSync();
  app.fakes.photoLibrary.removeFromAlbum('Trip', ['A']);

  expect(await app.runSync()).toMatchObject({ flaggedCount: 0, deletedCount: 0 });
});

test('a flagged copy is deleted on request', async () => {
  const app = await createAppWithFlaggedCopy();

  expect(await app.application.deleteFlaggedItems({ scope: 'all' }, ONE_ITEM_ON_PHONE)).toMatchObject({
    deletedCount: 1,
  });
  expect(app.files.listFiles()).toEqual(['Trip/B.HEIC']);
});

test('a flagged copy stays flagged, with the cause, when its deletion fails', async () => {
  const app = await createAppWithFlaggedCopy();
  app.volume.isReadOnly = true;

  expect(await app.application.deleteFlaggedItems({ scope: 'all' }, ONE_ITEM_ON_PHONE)).toMatchObject({
    failedCount: 1,
  });
  expect(await listFlaggedItems(app)).toMatchObject([{ errorCode: 'notWritable' }]);
});

test('a flagged copy is not deleted when more copies were flagged after the confirmation', async () => {
  const app = await createAppWithFlaggedCopy();
  app.fakes.photoLibrary.removeFromAlbum('Trip', ['B']);
  await app.runSync();

  await expect(app.application.deleteFlaggedItems({ scope: 'all' }, ONE_ITEM_ON_PHONE)).rejects.toMatchObject(
    { code: 'selectionChanged' },
  );
});

test('a flagged copy is not deleted when its photo left the phone after the confirmation', async () => {
  const app = await createAppWithFlaggedCopy();
  app.fakes.photoLibrary.removeAssets(['A']);
  await app.application.refreshStatus();

  await expect(app.application.deleteFlaggedItems({ scope: 'all' }, ONE_ITEM_ON_PHONE)).rejects.toMatchObject(
    { code: 'selectionChanged' },
  );
});

test('a flagged copy stays flagged when the drive is unplugged', async () => {
  const app = await createAppWithFlaggedCopy();
  app.volume.unplug();

  await expect(app.application.deleteFlaggedItems({ scope: 'all' }, ONE_ITEM_ON_PHONE)).rejects.toMatchObject(
    {
      code: 'driveUnavailable',
    },
  );
  expect(await listFlaggedItems(app)).toHaveLength(1);
});

test('a flagged copy cannot be deleted after the trial', async () => {
  const app = await createAppWithFlaggedCopy();
  app.fakes.device.advanceClockByDays(8);

  await expect(app.application.deleteFlaggedItems({ scope: 'all' }, ONE_ITEM_ON_PHONE)).rejects.toMatchObject(
    {
      code: 'entitlementRequired',
    },
  );
});
