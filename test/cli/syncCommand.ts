import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import type { AssetData, LibraryData } from '../../dev/fakes/library/libraryData';
import type { PhotoPermission } from '../../src/ports/photoLibrary';
import { createTemporaryDirectory } from '../support/cleanup';
import { DriveFiles } from '../support/driveFiles';

export interface CommandResult {
  exitCode: number | null;
  /** The last line of standard output, parsed; null when nothing was printed. */
  summary: unknown;
  standardError: string;
}

/** Runs `npm run sync`'s entry point in a child process, on three temporary directories. */
export class SyncCommand {
  readonly library = new DriveFiles(createTemporaryDirectory());
  readonly destination = new DriveFiles(createTemporaryDirectory());
  dataDirectory = path.join(createTemporaryDirectory(), 'data');

  /** Writes `library.json` and a source file for each resource. An album's id is its title. */
  writeLibrary(assetsByAlbumTitle: Record<string, AssetData[]>, permission: PhotoPermission = 'full'): void {
    const entries = Object.entries(assetsByAlbumTitle);
    const library: LibraryData = {
      permission,
      albums: entries.map(([title, assets]) => ({ id: title, title, assetIds: assets.map(({ id }) => id) })),
      assets: entries.flatMap(([, assets]) => assets.map((asset) => this.writeSourceFiles(asset))),
    };
    this.library.writeFile('library.json', JSON.stringify(library));
  }

  start(...options: string[]): { child: ChildProcess; result: Promise<CommandResult> } {
    const child = spawn(process.execPath, [
      ...['--import', 'tsx', 'dev/cli/main.ts'],
      ...['--library-directory', this.library.directory],
      ...['--destination-directory', this.destination.directory],
      ...['--data-directory', this.dataDirectory],
      ...options,
    ]);
    const result = Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]).then(
      ([standardOutput, standardError]): CommandResult => ({
        exitCode: child.exitCode,
        summary: standardOutput === '' ? null : JSON.parse(standardOutput.trimEnd().split('\n').at(-1) ?? ''),
        standardError,
      }),
    );
    return { child, result };
  }

  run(...options: string[]): Promise<CommandResult> {
    return this.start(...options).result;
  }

  private writeSourceFiles(asset: AssetData): AssetData {
    const resources = asset.resources.map((resource) => {
      if (!('content' in resource)) return resource;
      const { content, ...otherFields } = resource;
      const sourcePath = `media/${asset.id}-${resource.kind}`;
      this.library.writeFile(sourcePath, content);
      return { ...otherFields, sourcePath };
    });
    return { ...asset, resources };
  }
}
