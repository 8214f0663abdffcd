import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { ALL_PHOTOS_ID } from '../../../src/library/allPhotos';
import { groupMediaFiles, type MediaGroup } from './groupMediaFiles';
import type { AssetData, LibraryData } from './libraryData';
import { readMediaMetadata } from './mediaMetadata';

/**
 * Each subdirectory is an album of the photos and videos below it. Files in `directory` itself are
 * in no album. An album's id is its name, and an asset's id is its path.
 */
export async function scanMediaDirectory(directory: string): Promise<LibraryData> {
  const assets: AssetData[] = [];
  for (const group of groupMediaFiles(listFilesRecursively(directory, ''))) {
    assets.push(await createAsset(directory, group));
  }

  const albums = listEntries(directory, '')
    .filter(({ isDirectory }) => isDirectory)
    .map(({ relativePath: title }) => ({
      id: title === ALL_PHOTOS_ID ? `${title}/` : title,
      title,
      assetIds: assets.map(({ id }) => id).filter((assetId) => assetId.startsWith(`${title}/`)),
    }));
  return { permission: 'full', albums, assets };
}

async function createAsset(directory: string, group: MediaGroup): Promise<AssetData> {
  const [original] = group;
  const modificationTimes = group.map(({ sourcePath }) => statSync(path.join(directory, sourcePath)).mtimeMs);
  const originalPath = path.join(directory, original.sourcePath);
  return {
    id: original.sourcePath,
    modificationDate: new Date(Math.max(...modificationTimes)).toISOString(),
    ...(await readMediaMetadata(originalPath, original.kind === 'video' ? 'video' : 'photo')),
    resources: group.map((file) => ({ ...file, fileName: path.basename(file.sourcePath) })),
  };
}

function listFilesRecursively(directory: string, parentPath: string): string[] {
  return listEntries(directory, parentPath).flatMap(({ relativePath, isDirectory }) =>
    isDirectory ? listFilesRecursively(directory, relativePath) : [relativePath],
  );
}

/** Omits hidden entries, such as `.DS_Store` and `._IMG_1.JPG`, and broken symbolic links. */
function listEntries(
  directory: string,
  parentPath: string,
): { relativePath: string; isDirectory: boolean }[] {
  return readdirSync(path.join(directory, parentPath))
    .filter((name) => !name.startsWith('.'))
    .sort()
    .flatMap((name) => {
      const relativePath = path.posix.join(parentPath, name);
      const stats = statSync(path.join(directory, relativePath), { throwIfNoEntry: false });
      return stats === undefined ? [] : [{ relativePath, isDirectory: stats.isDirectory() }];
    });
}
