import type { Capabilities } from '../ports/device';

/** The photos that the phone does not show to apps, and that All Photos therefore leaves out. */
export function getLibraryExclusions({ hasHiddenAlbum }: Capabilities): string {
  return hasHiddenAlbum
    ? "Hidden and Shared Albums aren't included."
    : "Hidden folders, Locked Folder and photos that are only in Google Photos aren't included.";
}
