import type { BackgroundTask } from '../../../src/ports/backgroundTask';
import type { Device } from '../../../src/ports/device';
import type { Drive } from '../../../src/ports/drive';
import type { PhotoLibrary } from '../../../src/ports/photoLibrary';
import type { Purchases } from '../../../src/ports/purchases';
import type { Services } from '../../../src/ports/services';
import type { SqlDriver } from '../../../src/ports/sqlDriver';
import type { Session } from '../pageSession';
import { createRpc } from '../rpc';
import * as prompts from './systemPrompts';

// Each port forwards its calls to the fake on the server. Where the system would ask the user
// first, the page shows the prompt and gives the fake the answer.

function createPhotoLibrary({ transport, controls, events }: Session): PhotoLibrary {
  const remote = createRpc<PhotoLibrary>(transport, 'photoLibrary');
  return {
    getPermission: remote.getPermission,
    getLibraryState: remote.getLibraryState,
    listAlbums: remote.listAlbums,
    listAssets: remote.listAssets,
    listAlbumAssetIds: remote.listAlbumAssetIds,
    listResources: remote.listResources,
    exportResource: remote.exportResource,
    hashResource: remote.hashResource,
    cancelRequest: remote.cancelRequest,
    getThumbnailUri: remote.getThumbnailUri,
    onRequestProgress: events.requestProgress.subscribe,
    onLibraryChange: events.libraryChange.subscribe,
    async requestPermission() {
      if ((await remote.getPermission()) === 'undetermined') {
        await controls.setPermission((await prompts.promptForPermission()) ?? 'denied');
      }
      return remote.requestPermission();
    },
  };
}

function createDrive({ transport, controls, events, getState }: Session): Drive {
  const remote = createRpc<Drive>(transport, 'drive');
  return {
    resolveBookmark: remote.resolveBookmark,
    releaseHandle: remote.releaseHandle,
    releaseBookmark: remote.releaseBookmark,
    getVolumeInfo: remote.getVolumeInfo,
    getFreeSpace: remote.getFreeSpace,
    listDirectory: remote.listDirectory,
    createDirectory: remote.createDirectory,
    moveFile: remote.moveFile,
    flushFile: remote.flushFile,
    deleteFile: remote.deleteFile,
    setFileDates: remote.setFileDates,
    hashFile: remote.hashFile,
    cancelRequest: remote.cancelRequest,
    readTextFile: remote.readTextFile,
    writeTextFile: remote.writeTextFile,
    getFileThumbnailUri: remote.getFileThumbnailUri,
    onConnectionChange: events.connectionChange.subscribe,
    async pickDirectory() {
      await controls.setPickerAnswer(await prompts.promptForVolumeName(getState().volumes));
      return remote.pickDirectory();
    },
    async openInFileBrowser(handle) {
      await remote.openInFileBrowser(handle);
      const directory = await controls.getOpenedDirectory();
      await prompts.showNotice('Files', `The backup is on this computer, in\n${directory}`);
    },
  };
}

function createPurchases({ transport, controls, events, getState }: Session): Purchases {
  const remote = createRpc<Purchases>(transport, 'purchases');
  const { storeName } = getState().capabilities;
  return {
    getProducts: remote.getProducts,
    restorePurchases: remote.restorePurchases,
    getStatus: remote.getStatus,
    getOriginalAppVersion: remote.getOriginalAppVersion,
    onStatusChange: events.storeStatusChange.subscribe,
    async purchaseProduct(productId) {
      const product = (await remote.getProducts()).find(({ id }) => id === productId);
      if (product !== undefined) {
        await controls.setPurchaseResult(await prompts.promptForPurchase(storeName, product));
      }
      return remote.purchaseProduct(productId);
    },
    async openSubscriptionManagement() {
      await remote.openSubscriptionManagement();
      if (await prompts.promptToEndSubscription(storeName)) await controls.revokePurchase();
    },
  };
}

function createBackgroundTask({ transport, events }: Session): BackgroundTask {
  const { startTask, updateProgress, stopTask } = createRpc<BackgroundTask>(transport, 'backgroundTask');
  return { startTask, updateProgress, stopTask, onExpiration: events.expiration.subscribe };
}

function createDevice({ transport, controls, events, getState }: Session): Device {
  const remote = createRpc<Device>(transport, 'device');
  return {
    capabilities: getState().capabilities,
    getCurrentTime: () => Date.now() + getState().clockOffsetMs,
    generateUuid: remote.generateUuid,
    getAppVersion: remote.getAppVersion,
    onForeground: events.foreground.subscribe,
    async openSystemSettings() {
      await controls.setPermission((await prompts.showSystemSettings()) ?? getState().permission);
    },
  };
}

export function createPreviewServices(session: Session): Services {
  return {
    photoLibrary: createPhotoLibrary(session),
    drive: createDrive(session),
    purchases: createPurchases(session),
    sqlDriver: { executeSql: createRpc<SqlDriver>(session.transport, 'sqlDriver').executeSql },
    backgroundTask: createBackgroundTask(session),
    dialogs: { showConfirmation: prompts.promptForConfirmation },
    device: createDevice(session),
  };
}
