import * as fs from 'node:fs';
import path from 'node:path';

const METADATA_PREFIX = '.photo-backup/';

/** Reads and changes a destination directly, as a computer would. Paths use `/`. */
export class DriveFiles {
  constructor(readonly directory: string) {}

  /** Sorted paths of all files, including partial files, but not those in `.photo-backup/`. */
  listFiles(): string[] {
    return this.listAllFiles().filter((relativePath) => !relativePath.startsWith(METADATA_PREFIX));
  }

  listAllFiles(): string[] {
    return fs
      .readdirSync(this.directory, { recursive: true, encoding: 'utf8' })
      .filter((relativePath) => fs.statSync(this.getPath(relativePath)).isFile())
      .sort();
  }

  /** The content of each file of `listFiles`, by path. */
  readFiles(): Record<string, string> {
    return Object.fromEntries(
      this.listFiles().map((relativePath) => [relativePath, this.readFile(relativePath)]),
    );
  }

  readFile(relativePath: string): string {
    return fs.readFileSync(this.getPath(relativePath), 'utf8');
  }

  /** Creates missing directories, and replaces an existing file. */
  writeFile(relativePath: string, content: string | Buffer): void {
    fs.mkdirSync(path.dirname(this.getPath(relativePath)), { recursive: true });
    fs.writeFileSync(this.getPath(relativePath), content);
  }

  /** Changes the file's first byte and keeps its size. */
  corruptFile(relativePath: string): void {
    const bytes = fs.readFileSync(this.getPath(relativePath));
    bytes.writeUInt8(bytes.readUInt8(0) ^ 1, 0);
    fs.writeFileSync(this.getPath(relativePath), bytes);
  }

  /** Deletes a file, or a directory with its content. */
  deletePath(relativePath: string): void {
    fs.rmSync(this.getPath(relativePath), { recursive: true });
  }

  getModificationDate(relativePath: string): string {
    return fs.statSync(this.getPath(relativePath)).mtime.toISOString();
  }

  getPath(relativePath: string): string {
    return path.join(this.directory, relativePath);
  }
}
