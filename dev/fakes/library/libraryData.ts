import type { PhotoPermission, ResourceKind } from '../../../src/ports/photoLibrary';

/** A file, relative to the library directory or absolute, or the bytes themselves as text. */
export type ResourceSource = { sourcePath: string } | { content: string };

export type ResourceData = ResourceSource & {
  kind: ResourceKind;
  fileName: string;
  isCloudOnly?: boolean;
  /** Reported in place of the real size. An export fails as that size would, or with `sizeMismatch`. */
  declaredByteSize?: number;
};

/** Dates are ISO 8601 timestamps. */
export interface AssetData {
  id: string;
  creationDate: string | null;
  modificationDate: string | null;
  pixelWidth: number;
  pixelHeight: number;
  resources: ResourceData[];
  durationMs?: number;
  /** The camera has not finished the asset, so it has no resources yet. */
  isProcessing?: boolean;
  /** An image to show in place of the first resource, such as a video's poster frame. */
  thumbnailPath?: string;
}

export interface AlbumData {
  id: string;
  title: string;
  assetIds: string[];
}

/** The content of `library.json`. */
export interface LibraryData {
  permission: PhotoPermission;
  albums: AlbumData[];
  assets: AssetData[];
}
