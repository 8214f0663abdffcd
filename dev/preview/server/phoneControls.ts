import type { PhotoPermission } from '../../../src/ports/photoLibrary';
import type { PurchaseResult } from '../../../src/ports/purchases';
import type { StoreAccount, StoreConnection } from '../protocol';
import { corruptFile, findDriveCopies } from './driveChanges';
import type { FakePhone } from './fakePhone';
import { changePermission, listNewestAssets } from './libraryChanges';

export type PhoneControls = ReturnType<typeof createPhoneControls>;

/** What the panel and the system dialogs can do to the fakes. A returned string is for the panel to show. */
export function createPhoneControls(phone: FakePhone) {
  const { photoLibrary, drive, purchases, device, backgroundTask } = phone.fakes;

  /** The user made a change in another app, and comes back. */
  function returnToApp(): void {
    phone.stateChanges.emit();
    device.enterForeground();
  }

  function changeNewestAsset(albumId: string, change: (assetIds: string[]) => void): string {
    const [asset] = listNewestAssets(phone, 1, albumId);
    if (asset === undefined) return 'The album is empty.';
    change([asset.id]);
    return `Removed ${asset.resources[0]?.fileName ?? asset.id}.`;
  }

  return {
    returnToApp,
    expireBackgroundTask(): void {
      backgroundTask.expireTask();
    },
    setClockOffset(offsetMs: number): void {
      device.clockOffsetMs = offsetMs;
      returnToApp();
    },

    plugDrive(name: string): void {
      phone.getVolume(name).volume.plug();
    },
    unplugDrive(name: string): void {
      phone.getVolume(name).volume.unplug();
    },
    setPickerAnswer(volumeName: string | null): void {
      drive.pickerAnswer = volumeName === null ? null : phone.getVolume(volumeName);
    },
    getOpenedDirectory: (): string => drive.openedDirectories.at(-1) ?? '',

    setPermission(permission: PhotoPermission): void {
      changePermission(phone, permission);
      returnToApp();
    },
    removeFromAlbum: (albumId: string): string =>
      changeNewestAsset(albumId, (assetIds) => {
        photoLibrary.removeFromAlbum(albumId, assetIds);
      }),
    deleteFromPhone: (albumId: string): string =>
      changeNewestAsset(albumId, (assetIds) => {
        photoLibrary.removeAssets(assetIds);
      }),
    corruptDriveCopies(albumId: string): string {
      const assets = listNewestAssets(phone, 1, albumId);
      const hostPaths = findDriveCopies(phone, assets);
      if (hostPaths.length === 0) return 'This photo is not on a sample drive yet.';
      hostPaths.forEach(corruptFile);
      return `Corrupted ${assets[0]?.resources[0]?.fileName ?? ''} on the drive.`;
    },

    setStoreAccount(account: StoreAccount): void {
      phone.setStoreAccount(account);
      returnToApp();
    },
    setStoreConnection(connection: StoreConnection): void {
      purchases.connection = connection;
      returnToApp();
    },
    setPurchaseResult(result: PurchaseResult): void {
      purchases.purchaseResult = result;
    },
    activatePurchase(): void {
      purchases.activateProduct('pro_yearly');
    },
    revokePurchase(): void {
      purchases.setStatus({ status: 'inactive' });
    },
  };
}
