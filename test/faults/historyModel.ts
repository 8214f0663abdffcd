import type { AlbumData } from '../../dev/fakes/library/libraryData';
import type { FakePlatform } from '../../dev/fakes/platform';
import { ALL_PHOTOS_ID, ALL_PHOTOS_TITLE } from '../../src/library/allPhotos';
import { createLivePhoto, createPhoto, getAssetIds } from '../support/assets';
import { createTestApp, type TestApp } from '../support/testApp';
import type { TestDrive } from '../support/testPhone';
import { isPartialFile, isReplacedFile, listContents } from './driveInspection';
import type { Action } from './historyActions';

/** The app, and what a correct app can be expected to have done. Each file version has unique content. */
export interface History {
  app: TestApp;
  pluggedDrive: TestDrive;
  spareDrive: TestDrive;
  isAutoCleanupEnabled: boolean;
  /** Contents that the user wrote to a drive. The app must never delete them. */
  corruptedContents: Set<string>;
  /** Makes new ids and contents unique. */
  versionCount: number;
}

export async function createHistory(platform: FakePlatform): Promise<History> {
  const app = await createTestApp({
    platform,
    albums: { Trip: [createPhoto('IMG_1'), createPhoto('IMG_2')], Rome: [createPhoto('IMG_3')] },
    settings: { isAutoCleanupEnabled: true },
  });
  const spareDrive = app.addDrive();
  spareDrive.volume.eject();
  const pluggedDrive = { volume: app.volume, files: app.files };
  app.fakes.drive.pickerAnswer = pluggedDrive;
  return {
    app,
    pluggedDrive,
    spareDrive,
    isAutoCleanupEnabled: true,
    corruptedContents: new Set(),
    versionCount: 0,
  };
}

/** Applies any action but a sync. An action without a target, such as an edit in an empty library, does nothing. */
export async function applyChange(history: History, action: Action): Promise<void> {
  const { app } = history;
  const { photoLibrary } = app.fakes;
  const { albums, assets } = photoLibrary.getData();
  const albumId = 'albumIndex' in action ? selectEntry(albums, action.albumIndex)?.id : '';
  const assetId = 'assetIndex' in action ? selectEntry(assets, action.assetIndex)?.id : '';
  if (albumId === undefined || assetId === undefined) return;
  history.versionCount += 1;
  const uniqueName = `version-${history.versionCount}`;

  switch (action.type) {
    case 'addAsset': {
      const createAsset =
        action.isLivePhoto && app.fakes.device.capabilities.hasLivePhotos ? createLivePhoto : createPhoto;
      photoLibrary.addAssets([createAsset(uniqueName, { fileName: action.fileName })], albumId);
      return;
    }
    case 'editAsset':
      photoLibrary.editAsset(assetId, { content: `edit ${uniqueName}` });
      return;
    case 'removeAsset':
      photoLibrary.removeAssets([assetId]);
      return;
    case 'addToAlbum':
      photoLibrary.addToAlbum(albumId, [assetId]);
      return;
    case 'removeFromAlbum':
      photoLibrary.removeFromAlbum(albumId, [assetId]);
      return;
    case 'addAlbum':
      photoLibrary.addAlbum({ id: uniqueName, title: action.title });
      return;
    case 'renameAlbum':
      photoLibrary.renameAlbum(albumId, action.title);
      return;
    case 'setPermission':
      if (action.permission === 'limited') photoLibrary.limitAccess(getAssetIds(assets.slice(0, 1)));
      else photoLibrary.setPermission(action.permission);
      return;
    case 'changeAllIds':
      photoLibrary.changeAllIds(`-${history.versionCount}`);
      return;
    case 'corruptFile':
      corruptFile(history, action);
      return;
    case 'swapDrive':
      return swapDrive(history);
    case 'reinstall':
      return app.reinstall([]);
    case 'toggleCleanup':
      history.isAutoCleanupEnabled = !history.isAutoCleanupEnabled;
  }
}

/** Every album, including All Photos. All of them are selected. */
export function listAlbums({ app }: History): AlbumData[] {
  const { albums, assets } = app.fakes.photoLibrary.getData();
  return [{ id: ALL_PHOTOS_ID, title: ALL_PHOTOS_TITLE, assetIds: getAssetIds(assets) }, ...albums];
}

/** How many copies of each content the albums need, by content. */
export function countRequiredCopies(history: History): Map<string, number> {
  const { photoLibrary } = history.app.fakes;
  const assetIds = listAlbums(history).flatMap((album) => album.assetIds);
  return countOccurrences(assetIds.flatMap((assetId) => listContents(photoLibrary.getAsset(assetId))));
}

export function countOccurrences(values: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

function corruptFile(history: History, action: { fileIndex: number; changesSize: boolean }): void {
  const { files } = history.pluggedDrive;
  const candidatePaths = files.listFiles().filter((path) => !isPartialFile(path) && !isReplacedFile(path));
  const relativePath = selectEntry(candidatePaths, action.fileIndex);
  if (relativePath === undefined) return;

  const byteSize = files.readFile(relativePath).length + Number(action.changesSize);
  const content = `#${history.versionCount}`.padEnd(byteSize, '#');
  files.writeFile(relativePath, content);
  history.corruptedContents.add(content);
}

async function swapDrive(history: History): Promise<void> {
  [history.pluggedDrive, history.spareDrive] = [history.spareDrive, history.pluggedDrive];
  history.spareDrive.volume.eject();
  history.pluggedDrive.volume.plug();
  history.app.fakes.drive.pickerAnswer = history.pluggedDrive;
  await history.app.chooseDestination();
}

function selectEntry<Entry>(entries: Entry[], index: number): Entry | undefined {
  return entries[index % entries.length];
}
