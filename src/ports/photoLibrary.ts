import type { FileDigest } from './drive';
import type { Unsubscribe } from './subscription';

/** `redacted`: Android lets the app read photos, but would zero their GPS tags. */
export const PHOTO_PERMISSIONS = ['undetermined', 'full', 'limited', 'redacted', 'denied'] as const;
export type PhotoPermission = (typeof PHOTO_PERMISSIONS)[number];

export const MEDIA_TYPES = ['photo', 'livePhoto', 'rawPhoto', 'video'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

/** In export order: originals first. */
export const RESOURCE_KINDS = [
  'photo',
  'video',
  'pairedVideo',
  'alternatePhoto',
  'editedPhoto',
  'editedVideo',
  'editedPairedVideo',
  'adjustmentData',
] as const;
export type ResourceKind = (typeof RESOURCE_KINDS)[number];

export interface Album {
  id: string;
  title: string;
}

/** Only properties that are cheap to list. Dates are epoch milliseconds. */
export interface Asset {
  id: string;
  mediaType: MediaType;
  creationDate: number | null;
  modificationDate: number | null;
  pixelWidth: number;
  pixelHeight: number;
  durationMs: number;
  /** Null where the size is not cheap to list (iOS). */
  byteSize: number | null;
  /** Whether `listResources` would return a mutable resource. */
  hasMutableResources: boolean;
}

export interface Resource {
  assetId: string;
  kind: ResourceKind;
  fileName: string;
  /** Exact, or null when unknown (iOS before 27). */
  byteSize: number | null;
  /** Whether the bytes can change: an edited version on iOS, every file on Android. */
  isMutable: boolean;
}

/** No entry occurs twice in one enumeration, and none is missed because another was added or removed. */
export interface Page<Entry> {
  entries: Entry[];
  nextPageKey: string | null;
}

export interface LibraryState {
  /** Equal non-null tokens mean that the library did not change. */
  changeToken: string | null;
  /** False while a volume that holds photos, such as an SD card, is unmounted. */
  isEveryVolumeMounted: boolean;
}

export interface ResourceRequest {
  /** Chosen by the caller; identifies the request in `cancelRequest` and in progress events. */
  requestId: string;
  assetId: string;
  kind: ResourceKind;
  isNetworkAllowed: boolean;
}

export interface RequestProgress {
  requestId: string;
  /** Bytes read so far. */
  byteCount: number;
  /** From 0 to 1 while the system downloads the resource, otherwise null. */
  downloadFraction: number | null;
}

export interface PhotoLibrary {
  getPermission(): Promise<PhotoPermission>;
  requestPermission(): Promise<PhotoPermission>;
  getLibraryState(): Promise<LibraryState>;
  /** Excludes All Photos. Empty under limited access on iOS. */
  listAlbums(): Promise<Album[]>;
  /** Every asset of the library. A null `pageKey` starts an enumeration. */
  listAssets(pageKey: string | null, pageSize: number): Promise<Page<Asset>>;
  /** Rejects with `assetNotFound` when the album no longer exists. */
  listAlbumAssetIds(albumId: string, pageKey: string | null, pageSize: number): Promise<Page<string>>;
  /**
   * Slow on iOS. Returns at most one resource per asset and kind, in any order, and none for an
   * asset that no longer exists or that the camera is still processing.
   */
  listResources(assetIds: string[]): Promise<Resource[]>;
  /**
   * Streams the resource to a new file while hashing it, flushes the file and checks its size.
   * Rejects with `alreadyExists` if the file exists, and with `cloudOnly` before it creates one.
   * After another failure a partly written file can remain; the caller deletes it.
   *
   * Requests can overlap. The implementation reads one resource at a time, in call order, and
   * starts the next read while it flushes the previous file.
   */
  exportResource(request: ResourceRequest, handle: string, relativePath: string): Promise<FileDigest>;
  /** Shares the read queue of `exportResource`. */
  hashResource(request: ResourceRequest): Promise<FileDigest>;
  /** Makes a queued or running request reject with `cancelled`. Ignores an unknown `requestId`. */
  cancelRequest(requestId: string): Promise<void>;
  /** A URI for `Image`, or null when there is no thumbnail. Never uses the network. */
  getThumbnailUri(assetId: string, pixelSize: number): Promise<string | null>;
  /** At most 10 events a second. */
  onRequestProgress(listener: (progress: RequestProgress) => void): Unsubscribe;
  onLibraryChange(listener: () => void): Unsubscribe;
}
