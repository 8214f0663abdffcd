import type { CreateThumbnailUri } from '../../fakes/thumbnails';

/** Paths are absolute. */
export interface PreviewDirectories {
  /** Holds the sample library and the persistent phones. */
  dataDirectory: string;
  libraryDirectory?: string;
  destinationDirectory?: string;
}

/** What the phones of one server share. */
export interface PhoneEnvironment extends PreviewDirectories {
  sampleLibraryDirectory: string;
  /** Deleted when the process exits. */
  temporaryDirectory: string;
  createThumbnailUri: CreateThumbnailUri;
}
