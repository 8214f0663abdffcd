import type { ExportedFile } from '../../database/itemRepository';
import { insertReplacedFile } from '../../database/runReportRepository';
import { createTaskQueue } from '../../ports/taskQueue';
import { readChecksumText, writeChecksumText } from '../checksums/checksumFiles';
import {
  formatChecksumList,
  removeUnterminatedLine,
  REPLACED_FILES_LIST_NAME,
} from '../checksums/checksumFormat';
import type { RunContext } from '../context';
import { catchIsolatedError, hashDriveFile, isSameContent, listEntries } from '../driveAccess';
import { Listing } from '../Listing';
import { joinPath, REPLACED_FILES_DIRECTORY } from '../naming/directoryNames';
import { createNumberedFileName } from '../naming/fileNames';
import type { OpenDirectory } from './OpenDirectory';

/** Frees the name of a tracked file without destroying it: it may be the user's own edit. */
export class ReplacedFiles {
  // Moves share one checksum list and must not choose the same target name.
  private readonly enqueueMove = createTaskQueue();

  constructor(private readonly context: RunContext) {}

  /** Moves the file to `Replaced Files/<its path>`. Only an empty file is deleted instead. */
  async moveReplacedFile(directory: OpenDirectory, file: ExportedFile): Promise<void> {
    const { drive, handle, database, run } = this.context;
    const entry = directory.listing.findEntry(file.fileName);
    if (entry === undefined) return;
    const sourcePath = directory.getPath(entry.name);
    // A file with unreadable sectors is moved too; it only gets no checksum line.
    const digest = await catchIsolatedError(this.context, hashDriveFile(this.context, sourcePath));

    if (digest?.byteSize === 0) {
      await drive.deleteFile(handle, sourcePath);
    } else {
      const targetDirectoryPath = joinPath(REPLACED_FILES_DIRECTORY, directory.row.relativePath);
      const relativePath = await this.enqueueMove(async () => {
        const targetPath = await this.createTargetPath(targetDirectoryPath, entry.name);
        if (digest !== null) await this.appendChecksum(targetPath, digest.contentHash);
        await drive.moveFile(handle, sourcePath, targetPath);
        return targetPath;
      });
      const wasModified = digest === null || !isSameContent(digest, file);
      await insertReplacedFile(database, run.id, { relativePath, wasModified });
    }
    directory.listing.removeEntry(entry.name);
  }

  private async createTargetPath(directoryPath: string, fileName: string): Promise<string> {
    await this.context.drive.createDirectory(this.context.handle, directoryPath);
    const listing = await Listing.create(await listEntries(this.context, directoryPath));
    return joinPath(
      directoryPath,
      createNumberedFileName(fileName, (name) => listing.hasName(name)),
    );
  }

  /** Precedes the move. After a crash between the two, the end of the next run removes the line. */
  private async appendChecksum(relativePath: string, contentHash: string): Promise<void> {
    const text = await readChecksumText(this.context, REPLACED_FILES_LIST_NAME);
    if (text === null) return;
    const line = await formatChecksumList(new Map([[relativePath, contentHash]]));
    await writeChecksumText(this.context, REPLACED_FILES_LIST_NAME, `${removeUnterminatedLine(text)}${line}`);
  }
}
