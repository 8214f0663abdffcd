import type { BigIntStats } from 'node:fs';
import { lstat, readdir } from 'node:fs/promises';
import path from 'node:path';
import { getErrno } from './driveErrors';

/**
 * A directory's modification time advances in steps of several milliseconds, so it can miss a
 * file that a test has just written. Directories up to this size are read on every lookup.
 */
const MAX_UNCACHED_ENTRY_COUNT = 32;

interface DirectoryIndex {
  modificationTimeNs: bigint;
  namesByFoldedName: Map<string, string>;
}

export interface NameChange {
  addedPath?: string;
  removedPath?: string;
}

function foldName(name: string): string {
  return name.normalize('NFC').toUpperCase();
}

async function findStats(absolutePath: string): Promise<BigIntStats | null> {
  try {
    return await lstat(absolutePath, { bigint: true });
  } catch (error) {
    if (getErrno(error) === 'ENOENT') return null;
    throw error;
  }
}

/** Looks names up without regard to case or Unicode normalization, on any host file system. */
export class CaseInsensitivePaths {
  private readonly indexes = new Map<string, DirectoryIndex>();

  /** The path of the existing entry that `absolutePath` names, or else the path to create it at. */
  async resolvePath(absolutePath: string): Promise<{ hostPath: string; isExisting: boolean }> {
    if ((await findStats(absolutePath)) !== null) return { hostPath: absolutePath, isExisting: true };

    const parent = await this.resolvePath(path.dirname(absolutePath));
    const name = path.basename(absolutePath);
    const index = parent.isExisting ? await this.getIndex(parent.hostPath) : null;
    const existingName = index?.namesByFoldedName.get(foldName(name));
    return {
      hostPath: path.join(parent.hostPath, existingName ?? name),
      isExisting: existingName !== undefined,
    };
  }

  async countEntries(directory: string): Promise<number> {
    return (await this.getIndex(directory)).namesByFoldedName.size;
  }

  /** Keeps the cached indexes valid after a change, so that a large directory is not read again. */
  async recordChange({ addedPath, removedPath }: NameChange): Promise<void> {
    if (removedPath !== undefined) {
      this.indexes.delete(removedPath);
      await this.updateIndex(removedPath, (names, name) => names.delete(foldName(name)));
    }
    if (addedPath !== undefined) {
      await this.updateIndex(addedPath, (names, name) => names.set(foldName(name), name));
    }
  }

  discardIndex(directory: string): void {
    this.indexes.delete(directory);
  }

  private async updateIndex(
    hostPath: string,
    updateNames: (namesByFoldedName: Map<string, string>, name: string) => void,
  ): Promise<void> {
    const directory = path.dirname(hostPath);
    const index = this.indexes.get(directory);
    if (index === undefined) return;
    updateNames(index.namesByFoldedName, path.basename(hostPath));
    index.modificationTimeNs = (await lstat(directory, { bigint: true })).mtimeNs;
  }

  private async getIndex(directory: string): Promise<DirectoryIndex> {
    const { mtimeNs } = await lstat(directory, { bigint: true });
    const cachedIndex = this.indexes.get(directory);
    if (cachedIndex?.modificationTimeNs === mtimeNs) return cachedIndex;

    const names = await readdir(directory);
    const index = {
      modificationTimeNs: mtimeNs,
      namesByFoldedName: new Map(names.map((name) => [foldName(name), name])),
    };
    if (names.length > MAX_UNCACHED_ENTRY_COUNT) this.indexes.set(directory, index);
    else this.indexes.delete(directory);
    return index;
  }
}
