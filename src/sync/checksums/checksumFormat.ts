import * as v from 'valibot';
import { METADATA_DIRECTORY } from '../../destination/metadataFiles';
import { forEachInSlices } from '../../ports/forEachInSlices';
import { ALL_PHOTOS_DIRECTORY } from '../naming/directoryNames';
import { getNameKey } from '../naming/sanitizeName';

export const CHECKSUM_DIRECTORY = `${METADATA_DIRECTORY}/checksums`;
export const CHECKSUM_LIST_EXTENSION = '.sha256';
export const REPLACED_FILES_LIST_NAME = `replaced-files${CHECKSUM_LIST_EXTENSION}`;

/** Maps paths, relative to the destination, to SHA-256 hashes. */
export type Checksums = Map<string, string>;

const HASH_LENGTH = 64;
const PATH_OFFSET = HASH_LENGTH + 2;
const LineSchema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64} [ *][^\\\p{Cc}]+\r?$/u));

/** Each kind of directory has its own prefix, so that no album title can produce another's name. */
export function getChecksumListName(directoryPath: string): string {
  const [directoryName = '', ...subdirectories] = directoryPath.normalize('NFC').split('/');
  const isAllPhotos = getNameKey(directoryName) === getNameKey(ALL_PHOTOS_DIRECTORY);
  const stem = isAllPhotos ? ['all-photos', ...subdirectories].join('-') : `album-${directoryName}`;
  return `${stem}${CHECKSUM_LIST_EXTENSION}`;
}

/** Skips malformed lines, an unterminated last line and paths that leave the destination. */
export async function parseChecksumList(text: string): Promise<Checksums> {
  const checksums: Checksums = new Map();
  await forEachInSlices(text.split('\n').slice(0, -1), (line) => {
    const relativePath = line.slice(PATH_OFFSET).replace(/\r$/, '');
    if (v.is(LineSchema, line) && isInsideDestination(relativePath)) {
      checksums.set(relativePath, line.slice(0, HASH_LENGTH));
    }
  });
  return checksums;
}

/** Makes a truncated list safe to append to. */
export function removeUnterminatedLine(text: string): string {
  return text.slice(0, text.lastIndexOf('\n') + 1);
}

function isInsideDestination(relativePath: string): boolean {
  return relativePath.split('/').every((segment) => !['', '.', '..'].includes(segment));
}

/** The format of `sha256sum`. Sanitised names hold no character that it would escape. */
export async function formatChecksumList(checksums: Checksums): Promise<string> {
  const lines: string[] = [];
  await forEachInSlices(checksums, ([relativePath, contentHash]) =>
    lines.push(`${contentHash}  ${relativePath}\n`),
  );
  return lines.join('');
}
