import { createHash } from 'node:crypto';
import type { AssetData } from '../../dev/fakes/library/libraryData';
import type { AlbumItem } from '../../src/library/types';
import type { DriveFiles } from '../support/driveFiles';
import type { TestApp } from '../support/testApp';

export function isPartialFile(relativePath: string): boolean {
  return relativePath.endsWith('.photo-backup.partial');
}

export function isReplacedFile(relativePath: string): boolean {
  return relativePath.startsWith('Replaced Files/');
}

export function listContents({ resources }: AssetData): string[] {
  return resources.flatMap((resource) => ('content' in resource ? [resource.content] : []));
}

export function listItems(app: TestApp, albumId: string): Promise<AlbumItem[]> {
  return app.application.listAlbumItems({ albumId, filter: 'all', offset: 0, limit: 1000 });
}

/**
 * Does what `cat .photo-backup/checksums/*.sha256 | sha256sum -c` does, and returns the paths
 * that pass and those that are missing or differ.
 */
export function verifyChecksumLists(files: DriveFiles): { passedPaths: string[]; failedPaths: string[] } {
  const allPaths = files.listAllFiles();
  const lines = allPaths
    .filter((relativePath) => /^\.photo-backup\/checksums\/[^/]*\.sha256$/.test(relativePath))
    .flatMap((listPath) => files.readFile(listPath).split('\n'))
    .filter((line) => line !== '');

  const passedPaths: string[] = [];
  const failedPaths: string[] = [];
  for (const line of lines) {
    const [, expectedHash, relativePath = line] = /^([0-9a-f]{64}) [ *](.+)$/.exec(line) ?? [];
    const actualHash = allPaths.includes(relativePath)
      ? createHash('sha256').update(files.readFile(relativePath)).digest('hex')
      : null;
    (actualHash === expectedHash ? passedPaths : failedPaths).push(relativePath);
  }
  return { passedPaths: passedPaths.sort(), failedPaths: failedPaths.sort() };
}
