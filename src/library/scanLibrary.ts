import { replaceAlbumAssets, replaceAlbums } from '../database/albumRepository';
import { deleteUnscannedAssets, isPageUnchanged, savePage, type AssetRow } from '../database/assetRepository';
import type { Database } from '../database/database';
import { unflagReturnedItems } from '../database/flagRepository';
import { getLibraryScan, saveLibraryScan } from '../database/libraryScanRepository';
import { getErrorCode } from '../ports/errors';
import type { Asset, Page, PhotoLibrary, PhotoPermission } from '../ports/photoLibrary';
import { estimateByteSize } from './estimateByteSize';

const PAGE_SIZE = 1000;

export interface ScanContext {
  photoLibrary: PhotoLibrary;
  database: Database;
}

export interface ScanResult {
  permission: PhotoPermission;
  /** The index holds every asset and album of the phone, so that an absent one was removed. */
  isComplete: boolean;
}

/** Called after each page. It can throw to cancel the scan. */
export type ScanListener = (scannedAssetCount: number) => void;

/** Brings the index up to date with what the app can see. Without access, the index stays browsable. */
export async function scanLibrary(context: ScanContext, onProgress?: ScanListener): Promise<ScanResult> {
  const { photoLibrary, database } = context;
  const permission = await photoLibrary.getPermission();
  const previousScan = await getLibraryScan(database);
  const incompleteScan = { ...previousScan, isComplete: false, changeToken: null };
  if (permission === 'denied' || permission === 'undetermined') {
    await saveLibraryScan(database, incompleteScan);
    return { permission, isComplete: false };
  }

  try {
    // The token is read first, so that a change during the scan causes another scan.
    const { changeToken, isEveryVolumeMounted } = await photoLibrary.getLibraryState();
    const scanToken = changeToken === null ? null : `${permission}/${isEveryVolumeMounted}/${changeToken}`;
    if (scanToken !== null && scanToken === previousScan.changeToken) {
      return { permission, isComplete: previousScan.isComplete };
    }

    await saveLibraryScan(database, { ...previousScan, changeToken: null });
    const assetCount = await scanAssets(context, onProgress);
    const hasEveryAlbum = await scanAlbums(context, () => onProgress?.(assetCount));
    await unflagReturnedItems(database);

    const isComplete =
      permission === 'full' && isEveryVolumeMounted && hasEveryAlbum && (await hasFullView(context));
    await saveLibraryScan(database, {
      hasScanned: true,
      isComplete,
      changeToken: isComplete ? scanToken : null,
    });
    return { permission, isComplete };
  } catch (error) {
    await saveLibraryScan(database, incompleteScan);
    throw error;
  }
}

async function hasFullView({ photoLibrary }: ScanContext): Promise<boolean> {
  const { isEveryVolumeMounted } = await photoLibrary.getLibraryState();
  return isEveryVolumeMounted && (await photoLibrary.getPermission()) === 'full';
}

async function scanAssets(
  { photoLibrary, database }: ScanContext,
  onProgress?: ScanListener,
): Promise<number> {
  const scan = { pageCount: 0, assetCount: 0 };
  await forEachPage(
    (pageKey) => photoLibrary.listAssets(pageKey, PAGE_SIZE),
    async (assets) => {
      const page = { pageIndex: scan.pageCount, assetsJson: JSON.stringify(assets) };
      if (!(await isPageUnchanged(database, page)))
        await savePage(database, page, assets.map(createAssetRow));
      scan.pageCount += 1;
      scan.assetCount += assets.length;
      onProgress?.(scan.assetCount);
    },
  );
  await deleteUnscannedAssets(database, scan);
  return scan.assetCount;
}

/** Returns false when an album was deleted during the scan. */
async function scanAlbums({ photoLibrary, database }: ScanContext, onAlbum: () => void): Promise<boolean> {
  const albums = await photoLibrary.listAlbums();
  await replaceAlbums(database, albums);

  let hasEveryAlbum = true;
  for (const album of albums) {
    const assetIds: string[] = [];
    try {
      await forEachPage(
        (pageKey) => photoLibrary.listAlbumAssetIds(album.id, pageKey, PAGE_SIZE),
        (pageAssetIds) => void assetIds.push(...pageAssetIds),
      );
      await replaceAlbumAssets(database, album.id, assetIds);
    } catch (error) {
      if (getErrorCode(error) !== 'assetNotFound') throw error;
      hasEveryAlbum = false;
    }
    onAlbum();
  }
  return hasEveryAlbum;
}

async function forEachPage<Entry>(
  listPage: (pageKey: string | null) => Promise<Page<Entry>>,
  handleEntries: (entries: Entry[]) => Promise<void> | void,
): Promise<void> {
  let pageKey: string | null = null;
  do {
    const page: Page<Entry> = await listPage(pageKey);
    await handleEntries(page.entries);
    pageKey = page.nextPageKey;
  } while (pageKey !== null);
}

function getSourceVersion(asset: Asset): string {
  return [
    asset.modificationDate,
    asset.byteSize,
    asset.creationDate,
    asset.mediaType,
    asset.hasMutableResources,
  ].join('/');
}

function createAssetRow(asset: Asset): AssetRow {
  return {
    id: asset.id,
    sourceVersion: getSourceVersion(asset),
    mediaType: asset.mediaType,
    creationDate: asset.creationDate === null ? null : Math.floor(asset.creationDate),
    durationMs: Math.round(asset.durationMs),
    estimatedByteSize: asset.byteSize ?? estimateByteSize(asset),
    isByteSizeExact: asset.byteSize !== null,
    hasMutableResources: asset.hasMutableResources,
  };
}
