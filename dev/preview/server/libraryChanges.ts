import { randomUUID } from 'node:crypto';
import type { PhotoPermission } from '../../../src/ports/photoLibrary';
import type { AssetData, LibraryData } from '../../fakes/library/libraryData';
import type { FakePlatform } from '../../fakes/platform';
import { describeSampleLibrary } from '../../sample-library/sampleAssets';
import type { FakePhone } from './fakePhone';

const LIMITED_ASSET_COUNT = 12;
const NEW_ASSET_INTERVAL_MS = 10_000;
const FIRST_NEW_FILE_NUMBER = 5000;
/** A prime above the size of most albums, so that successive new assets show different scenes. */
const SOURCE_STRIDE = 59;

/** On Android an album is a directory, and an asset is one file. */
export function adaptToPlatform(library: LibraryData, platform: FakePlatform): LibraryData {
  if (platform === 'ios') return library;
  return {
    ...library,
    albums: library.albums.filter(({ id }) => id !== 'favorites'),
    assets: library.assets.map((asset) => ({ ...asset, resources: asset.resources.slice(0, 1) })),
  };
}

export function getAlbumId(phone: FakePhone, title: string): string {
  const album = phone.fakes.photoLibrary.getData().albums.find((candidate) => candidate.title === title);
  if (album === undefined) throw new Error(`No album has title=${title}`);
  return album.id;
}

/** Of the whole library unless `albumId` is given. */
export function listNewestAssets(phone: FakePhone, count: number, albumId?: string): AssetData[] {
  const { photoLibrary } = phone.fakes;
  const assets =
    albumId === undefined
      ? photoLibrary.getData().assets
      : photoLibrary.getAlbum(albumId).assetIds.map((assetId) => photoLibrary.getAsset(assetId));
  const getTime = ({ creationDate }: AssetData) => (creationDate === null ? 0 : Date.parse(creationDate));
  return assets.sort((first, second) => getTime(second) - getTime(first)).slice(0, count);
}

export function listNewestAssetIds(phone: FakePhone, count: number, albumId?: string): string[] {
  return listNewestAssets(phone, count, albumId).map(({ id }) => id);
}

export function changePermission(phone: FakePhone, permission: PhotoPermission): void {
  const { photoLibrary } = phone.fakes;
  if (permission === 'limited') photoLibrary.limitAccess(listNewestAssetIds(phone, LIMITED_ASSET_COUNT));
  else photoLibrary.setPermission(permission);
}

/** The sample assets that the phone does not have: those of the album, if it is a sample album. */
function listUnusedSampleAssets(phone: FakePhone, albumId?: string): AssetData[] {
  const { albums, assets } = adaptToPlatform(describeSampleLibrary().library, phone.options.platform);
  const albumAssetIds = albums.find(({ id }) => id === albumId)?.assetIds;
  const usedIds = new Set(phone.fakes.photoLibrary.getData().assets.map(({ id }) => id));
  return assets.filter(({ id }) => !usedIds.has(id) && albumAssetIds?.includes(id) !== false);
}

/** Assets that were captured just now. They share the sample library's files, so any `count` is quick. */
export function createNewAssets(phone: FakePhone, count: number, albumId?: string): AssetData[] {
  const sources = listUnusedSampleAssets(phone, albumId);
  const existingAssetCount = phone.fakes.photoLibrary.getData().assets.length;
  const newestFileNumber = FIRST_NEW_FILE_NUMBER + existingAssetCount + count;
  const currentTime = phone.fakes.device.getCurrentTime();
  const idPrefix = randomUUID().slice(0, 8);

  return Array.from({ length: count }, (_, index) => {
    const source = sources[((existingAssetCount + index) * SOURCE_STRIDE) % sources.length];
    if (source === undefined) throw new Error(`No unused sample asset for albumId=${String(albumId)}`);
    const date = new Date(currentTime - index * NEW_ASSET_INTERVAL_MS).toISOString();
    const resources = source.resources.map((resource) => ({
      ...resource,
      fileName: resource.fileName.replace(/\d+/, String(newestFileNumber - index)),
    }));
    return { ...source, id: `${idPrefix}-${index}`, creationDate: date, modificationDate: date, resources };
  });
}
