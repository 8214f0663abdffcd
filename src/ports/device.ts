import type { Unsubscribe } from './subscription';

/** What differs between platforms. Screens read these in place of `Platform.OS`. */
export interface Capabilities {
  hasLivePhotos: boolean;
  hasEditedVersions: boolean;
  hasCloudOriginals: boolean;
  /** The library has a Hidden album and Shared Albums, which are not backed up. */
  hasHiddenAlbum: boolean;
  hasDesktopEdition: boolean;
  supportsApfs: boolean;
  /** False when a run needs the app in the foreground. */
  canSyncInBackground: boolean;
  storeName: 'App Store' | 'Google Play';
}

export const IOS_CAPABILITIES: Capabilities = {
  hasLivePhotos: true,
  hasEditedVersions: true,
  hasCloudOriginals: true,
  hasHiddenAlbum: true,
  hasDesktopEdition: true,
  supportsApfs: true,
  // iOS 26 can continue a run in the background, but may refuse or end it at any time.
  canSyncInBackground: false,
  storeName: 'App Store',
};

export const ANDROID_CAPABILITIES: Capabilities = {
  hasLivePhotos: false,
  hasEditedVersions: false,
  hasCloudOriginals: false,
  hasHiddenAlbum: false,
  hasDesktopEdition: false,
  supportsApfs: false,
  canSyncInBackground: true,
  storeName: 'Google Play',
};

export interface Device {
  readonly capabilities: Capabilities;
  /** Epoch milliseconds. */
  getCurrentTime(): number;
  generateUuid(): Promise<string>;
  getAppVersion(): Promise<string>;
  openSystemSettings(): Promise<void>;
  onForeground(listener: () => void): Unsubscribe;
}
