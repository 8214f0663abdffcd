import type { FakePlatform } from '../platform';

/** What differs between photo libraries. */
export interface LibraryProfile {
  hasAssetByteSizes: boolean;
  hasResourceByteSizes: boolean;
  hasMutableOriginals: boolean;
  hasAlbumsUnderLimitedAccess: boolean;
  /** An album is a directory, so adding an asset to one moves it out of the other. */
  hasOneAlbumPerAsset: boolean;
  hasChangeToken: boolean;
}

export const LIBRARY_PROFILES: Record<FakePlatform, LibraryProfile> = {
  ios: {
    hasAssetByteSizes: false,
    hasResourceByteSizes: true,
    hasMutableOriginals: false,
    hasAlbumsUnderLimitedAccess: false,
    hasOneAlbumPerAsset: false,
    hasChangeToken: true,
  },
  android: {
    hasAssetByteSizes: true,
    hasResourceByteSizes: true,
    hasMutableOriginals: true,
    hasAlbumsUnderLimitedAccess: true,
    hasOneAlbumPerAsset: true,
    hasChangeToken: true,
  },
};
