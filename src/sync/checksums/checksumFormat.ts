import * as v from 'valibot';
import { METADATA_DIRECTORY } from '../../destination/metadataFiles';
import { ALL_PHOTOS_DIRECTORY } from '../naming/directoryNames';
import { getNameKey } from '../naming/sanitizeName';

export const CHECKSUM_DIRECTORY = `${METADATA_DIRECTORY}/checksums`;
export const CHECKSUM_LIST_EXTENSION = '.sha256';
export const REPLACED_FILES_LIST_NAME = `replaced-files${CHECKSUM_LIST_EXTENSION}`;

/** Maps paths, relative to the destination, to SHA-256 hashes. */
export type Checksums = Map<string, string>;

const HASH_LENGTH = 64;
const PATH_OFFSET = HASH_LENGTH + 2;
const LineSchema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64} [ *][^\\\p{Cc}]+$/u));

/** Each kind of directory has its own prefix, so that no album title can produce another's name. */
export function getChecksumListName(directoryPath: string): string {
  const [directoryName = '', ...subdirectories] = directoryPath.normalize('NFC').split('/');
  const isAllPhotos = getNameKey(directoryName) === getNameKey(ALL_PHOTOS_DIRECTORY);
  const stem = isAllPhotos ? ['all-photos', ...subdirectories].join('-') : `album-${directoryName}`;
  return `${stem}${CHECKSUM_LIST_EXTENSION}`;
}

/** Skips malformed lines, an unterminated last line and paths that leave the destination. */
export function parseChecksumList(text: string): Checksums {
  const checksums: Checksums = new Map();
  for (const line of text.split(/\r?\n/).slice(0, -1)) {
    const relativePath = line.slice(PATH_OFFSET);
    if (v.is(LineSchema, line) && isInsideDestination(relativePath)) {
      checksums.set(relativePath, line.slice(0, HASH_LENGTH));
    }
  }
  return checksums;
}

function isInsideDestination(relativePath: string): boolean {
  return relativePath.split('/').every((segment) => !['', '.', '..'].includes(segment));
}

/** The format of `sha256sum`. Sanitised names hold no character that it would escape. */
export function formatChecksumList(checksums: Checksums): string {
  return [...checksums.keys()]
    .sort()
    .map((relativePath) => `${checksums.get(relativePath) ?? ''}  ${relativePath}\n`)
    .join('');
}
