import type { Spec as NativeDrive } from 'photo-backup-native/src/NativeDrive';
import * as v from 'valibot';
import { LOCATION_KINDS, type Drive } from '../ports/drive';
import {
  awaitNativeCall,
  createUnsubscribe,
  NullableStringSchema,
  parseNativeArray,
  parseNativeResult,
} from './nativeBridge';

const ResolvedBookmarkSchema = v.object({ handle: v.string(), refreshedBookmark: v.nullable(v.string()) });

const VolumeInfoSchema = v.object({
  volumeName: v.string(),
  volumeUuid: v.nullable(v.string()),
  displayPath: v.string(),
  locationKind: v.picklist(LOCATION_KINDS),
  totalByteCount: v.nullable(v.number()),
  maxFileByteSize: v.nullable(v.number()),
});

const FreeSpaceSchema = v.nullish(v.number(), null);

const DirectoryEntrySchema = v.object({ name: v.string(), isDirectory: v.boolean(), byteSize: v.number() });

export const FileDigestSchema = v.object({
  byteSize: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  contentHash: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
});

export function createDrive(nativeDrive: NativeDrive): Drive {
  return {
    pickDirectory: () => parseNativeResult(NullableStringSchema, nativeDrive.pickDirectory()),
    resolveBookmark: (bookmark) =>
      parseNativeResult(ResolvedBookmarkSchema, nativeDrive.resolveBookmark(bookmark)),
    releaseHandle: (handle) => awaitNativeCall(nativeDrive.releaseHandle(handle)),
    releaseBookmark: (bookmark) => awaitNativeCall(nativeDrive.releaseBookmark(bookmark)),
    getVolumeInfo: (handle) => parseNativeResult(VolumeInfoSchema, nativeDrive.getVolumeInfo(handle)),
    getFreeSpace: (handle) => parseNativeResult(FreeSpaceSchema, nativeDrive.getFreeSpace(handle)),
    listDirectory: (handle, relativePath) =>
      parseNativeArray(DirectoryEntrySchema, nativeDrive.listDirectory(handle, relativePath)),
    createDirectory: (handle, relativePath) =>
      awaitNativeCall(nativeDrive.createDirectory(handle, relativePath)),
    moveFile: (handle, sourcePath, targetPath) =>
      awaitNativeCall(nativeDrive.moveFile(handle, sourcePath, targetPath)),
    flushFile: (handle, relativePath) => awaitNativeCall(nativeDrive.flushFile(handle, relativePath)),
    deleteFile: (handle, relativePath) => awaitNativeCall(nativeDrive.deleteFile(handle, relativePath)),
    setFileDates: (handle, relativePath, date) =>
      parseNativeResult(v.boolean(), nativeDrive.setFileDates(handle, relativePath, date)),
    hashFile: (requestId, handle, relativePath) =>
      parseNativeResult(FileDigestSchema, nativeDrive.hashFile(requestId, handle, relativePath)),
    cancelRequest: (requestId) => awaitNativeCall(nativeDrive.cancelRequest(requestId)),
    readTextFile: (handle, relativePath, maxByteSize) =>
      parseNativeResult(v.string(), nativeDrive.readTextFile(handle, relativePath, maxByteSize)),
    writeTextFile: (handle, relativePath, text) =>
      awaitNativeCall(nativeDrive.writeTextFile(handle, relativePath, text)),
    getFileThumbnailUri: (handle, relativePath, pixelSize) =>
      parseNativeResult(
        NullableStringSchema,
        nativeDrive.getFileThumbnailUri(handle, relativePath, pixelSize),
      ),
    openInFileBrowser: (handle) => awaitNativeCall(nativeDrive.openInFileBrowser(handle)),
    onConnectionChange: (listener) => createUnsubscribe(nativeDrive.onConnectionChange(listener)),
  };
}
