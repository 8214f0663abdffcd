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

export interface Device {
  readonly capabilities: Capabilities;
  /** Epoch milliseconds. */
  getCurrentTime(): number;
  generateUuid(): Promise<string>;
  getAppVersion(): Promise<string>;
  openSystemSettings(): Promise<void>;
  onForeground(listener: () => void): Unsubscribe;
}
