import type { ResourceRequest } from '../../src/ports/photoLibrary';
import { createPhoto, createPhotos } from '../support/assets';
import { TestPhone } from '../support/testPhone';

function createRequest(assetId: string): ResourceRequest {
  return { requestId: `request-${assetId}`, assetId, kind: 'photo', isNetworkAllowed: false };
}

test('an enumeration misses no asset when an earlier one is removed between pages', async () => {
  const { photoLibrary } = new TestPhone({ assets: createPhotos(2) }).fakes;
  const firstPage = await photoLibrary.listAssets(null, 1);

  photoLibrary.removeAssets(['IMG_0001']);

  const secondPage = await photoLibrary.listAssets(firstPage.nextPageKey, 1);
  expect(secondPage).toMatchObject({ entries: [{ id: 'IMG_0002' }], nextPageKey: null });
});

test('limited access on iOS shows only the selection, and no album', async () => {
  const { photoLibrary } = new TestPhone({ albums: { Trip: createPhotos(2) } }).fakes;

  photoLibrary.limitAccess(['IMG_0002']);

  expect(await photoLibrary.listAlbums()).toEqual([]);
  expect(await photoLibrary.listAssets(null, 10)).toMatchObject({ entries: [{ id: 'IMG_0002' }] });
});

test('a change replaces the change token', async () => {
  const { photoLibrary } = new TestPhone({ assets: createPhotos(1) }).fakes;
  const previousState = await photoLibrary.getLibraryState();

  photoLibrary.touchAsset('IMG_0001');

  expect(await photoLibrary.getLibraryState()).not.toEqual(previousState);
});

test('a cloud-only resource is not read unless the network is allowed', async () => {
  const { photoLibrary } = new TestPhone({ assets: [createPhoto('IMG_1', { isCloudOnly: true })] }).fakes;

  await expect(photoLibrary.hashResource(createRequest('IMG_1'))).rejects.toMatchObject({
    code: 'cloudOnly',
  });
});

test('cancelling a held read rejects it and lets the next read proceed', async () => {
  const assets = [createPhoto('IMG_1'), createPhoto('IMG_2', { content: 'abc' })];
  const { photoLibrary } = new TestPhone({ assets }).fakes;
  const hold = photoLibrary.reader.holdAfterReads(0);
  const results = Promise.allSettled(assets.map(({ id }) => photoLibrary.hashResource(createRequest(id))));
  await hold.reached;

  await photoLibrary.cancelRequest('request-IMG_1');

  expect(await results).toMatchObject([{ reason: { code: 'cancelled' } }, { value: { byteSize: 3 } }]);
});
