import type { Spec as NativePhotoLibrary } from 'photo-backup-native/src/NativePhotoLibrary';
import * as v from 'valibot';
import { MEDIA_TYPES, PHOTO_PERMISSIONS, RESOURCE_KINDS, type PhotoLibrary } from '../ports/photoLibrary';
import { FileDigestSchema } from './drive';
import { awaitNativeCall, createUnsubscribe, NullableStringSchema, parseNativeResult } from './nativeBridge';

const PermissionSchema = v.picklist(PHOTO_PERMISSIONS);

const LibraryStateSchema = v.object({
  changeToken: v.nullable(v.string()),
  isEveryVolumeMounted: v.boolean(),
});

const AlbumsSchema = v.array(v.object({ id: v.string(), title: v.string() }));

// Runs once per asset of the library, so it checks types and nothing else.
const AssetSchema = v.object({
  id: v.string(),
  mediaType: v.picklist(MEDIA_TYPES),
  creationDate: v.nullable(v.number()),
  modificationDate: v.nullable(v.number()),
  pixelWidth: v.number(),
  pixelHeight: v.number(),
  durationMs: v.number(),
  byteSize: v.nullable(v.number()),
  hasMutableResources: v.boolean(),
});

// A missing `nextPageKey` is an error and not the last page: a short scan would flag photos as removed.
const AssetPageSchema = v.object({ entries: v.array(AssetSchema), nextPageKey: v.nullable(v.string()) });
const AssetIdPageSchema = v.object({ entries: v.array(v.string()), nextPageKey: v.nullable(v.string()) });

const ResourcesSchema = v.array(
  v.object({
    assetId: v.string(),
    kind: v.picklist(RESOURCE_KINDS),
    fileName: v.string(),
    byteSize: v.nullable(v.number()),
    isMutable: v.boolean(),
  }),
);

const RequestProgressSchema = v.object({
  requestId: v.string(),
  byteCount: v.number(),
  downloadFraction: v.nullable(v.number()),
});

export function createPhotoLibrary(nativeLibrary: NativePhotoLibrary): PhotoLibrary {
  return {
    getPermission: () => parseNativeResult(PermissionSchema, nativeLibrary.getPermission()),
    requestPermission: () => parseNativeResult(PermissionSchema, nativeLibrary.requestPermission()),
    getLibraryState: () => parseNativeResult(LibraryStateSchema, nativeLibrary.getLibraryState()),
    listAlbums: () => parseNativeResult(AlbumsSchema, nativeLibrary.listAlbums()),
    listAssets: (pageKey, pageSize) =>
      parseNativeResult(AssetPageSchema, nativeLibrary.listAssets(pageKey, pageSize)),
    listAlbumAssetIds: (albumId, pageKey, pageSize) =>
      parseNativeResult(AssetIdPageSchema, nativeLibrary.listAlbumAssetIds(albumId, pageKey, pageSize)),
    listResources: (assetIds) => parseNativeResult(ResourcesSchema, nativeLibrary.listResources(assetIds)),
    exportResource: ({ requestId, assetId, kind, isNetworkAllowed }, handle, relativePath) =>
      parseNativeResult(
        FileDigestSchema,
        nativeLibrary.exportResource(requestId, assetId, kind, isNetworkAllowed, handle, relativePath),
      ),
    hashResource: ({ requestId, assetId, kind, isNetworkAllowed }) =>
      parseNativeResult(
        FileDigestSchema,
        nativeLibrary.hashResource(requestId, assetId, kind, isNetworkAllowed),
      ),
    cancelRequest: (requestId) => awaitNativeCall(nativeLibrary.cancelRequest(requestId)),
    getThumbnailUri: (assetId, pixelSize) =>
      parseNativeResult(NullableStringSchema, nativeLibrary.getThumbnailUri(assetId, pixelSize)),
    onRequestProgress: (listener) =>
      createUnsubscribe(
        nativeLibrary.onRequestProgress((payload) => {
          // An exception in an event handler ends a release build, and progress is only displayed.
          if (v.is(RequestProgressSchema, payload)) listener(payload);
        }),
      ),
    onLibraryChange: (listener) => createUnsubscribe(nativeLibrary.onLibraryChange(listener)),
  };
}
