import { randomUUID } from 'node:crypto';
import type { PhotoPermission } from '../../../../src/ports/photoLibrary';
import {
  changePermission,
  createNewAssets,
  getAlbumId,
  listNewestAssetIds,
} from '../../server/libraryChanges';
import type { Action } from './scenario';
import { selectAssets } from './selectAssets';

// A `count` selects the newest assets of the album, or of the library when no album is named.

export function setPermission(permission: PhotoPermission): Action {
  return (phone) => {
    changePermission(phone, permission);
  };
}

export function addAssets(count: number, albumTitle?: string): Action {
  return (phone) => {
    const albumId = albumTitle === undefined ? undefined : getAlbumId(phone, albumTitle);
    phone.fakes.photoLibrary.addAssets(createNewAssets(phone, count, albumId), albumId);
  };
}

export function addAlbum(title: string, assetCount: number): Action {
  return (phone) => {
    phone.fakes.photoLibrary.addAlbum({ id: randomUUID(), title }, createNewAssets(phone, assetCount));
  };
}

export function removeFromAlbum(albumTitle: string, count: number): Action {
  return (phone) => {
    const albumId = getAlbumId(phone, albumTitle);
    phone.fakes.photoLibrary.removeFromAlbum(albumId, listNewestAssetIds(phone, count, albumId));
  };
}

export function deleteFromPhone(albumTitle: string, count: number): Action {
  return (phone) => {
    phone.fakes.photoLibrary.removeAssets(listNewestAssetIds(phone, count, getAlbumId(phone, albumTitle)));
  };
}

export function moveToCloud(count: number, albumTitle?: string): Action {
  return (phone) => {
    for (const { id } of selectAssets(phone, count, albumTitle)) {
      phone.fakes.photoLibrary.setCloudState(id, { isCloudOnly: true });
    }
  };
}

/** Reads of the assets fail. Their thumbnails remain. */
export function makeUnreadable(count: number, albumTitle?: string): Action {
  return (phone) => {
    for (const { id, resources } of selectAssets(phone, count, albumTitle)) {
      phone.fakes.photoLibrary.updateAsset(id, {
        thumbnailPath: resources.find((resource) => 'sourcePath' in resource)?.sourcePath,
        resources: resources.map(({ kind, fileName }) => ({ kind, fileName, sourcePath: 'missing' })),
      });
    }
  };
}

/** The assets stay in the library. */
export function removeAlbums(): Action {
  return ({ fakes: { photoLibrary } }) => {
    for (const { id } of photoLibrary.getData().albums) photoLibrary.deleteAlbum(id);
  };
}

export function emptyLibrary(): Action {
  return (phone) => {
    removeAlbums()(phone);
    phone.fakes.photoLibrary.removeAssets(listNewestAssetIds(phone, Infinity));
  };
}

/** As on iOS before 27. */
export function hideByteSizes(): Action {
  return ({ fakes }) => {
    fakes.photoLibrary.profile.hasResourceByteSizes = false;
  };
}
