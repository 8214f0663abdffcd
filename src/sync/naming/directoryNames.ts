import { ALL_PHOTOS_ID } from '../../library/allPhotos';
import { getNameKey, sanitizeName } from './sanitizeName';

export const ALL_PHOTOS_DIRECTORY = 'All Photos';
export const REPLACED_FILES_DIRECTORY = 'Replaced Files';
export const UNDATED_SUBDIRECTORY = 'Undated';

// The byte limit leaves room for a counter and for the name of the directory's checksum list.
const TITLE_LIMITS = { maxCharacterCount: 100, maxByteCount: 210 };
const RESERVED_KEYS = [ALL_PHOTOS_DIRECTORY, REPLACED_FILES_DIRECTORY].map(getNameKey);
const COUNTER = / \(\d+\)$/;

export function sanitizeTitle(title: string): string {
  return sanitizeName(title, TITLE_LIMITS);
}

export function isReservedDirectoryName(name: string): boolean {
  return RESERVED_KEYS.includes(getNameKey(name));
}

export function createDirectoryName(title: string, takenNames: string[]): string {
  const takenKeys = new Set([...RESERVED_KEYS, ...takenNames.map(getNameKey)]);
  const baseName = sanitizeTitle(title);
  let name = baseName;
  for (let counter = 2; takenKeys.has(getNameKey(name)); counter += 1) name = `${baseName} (${counter})`;
  return name;
}

export function isDirectoryNameOfTitle(name: string, title: string): boolean {
  return getNameKey(name) === getNameKey(sanitizeTitle(title));
}

/** `Trip` for `Trip (2)`. */
export function removeCounter(name: string): string {
  return name.replace(COUNTER, '');
}

/** `YYYY/MM` in local time for All Photos; empty for an album. */
export function getSubdirectory(albumId: string, creationDate: number | null): string {
  if (albumId !== ALL_PHOTOS_ID) return '';
  const date = new Date(creationDate ?? NaN);
  const year = date.getFullYear();
  if (!(year >= 0 && year <= 9999)) return UNDATED_SUBDIRECTORY;
  return `${String(year).padStart(4, '0')}/${String(date.getMonth() + 1).padStart(2, '0')}`;
}

export function joinPath(...segments: string[]): string {
  return segments.filter((segment) => segment !== '').join('/');
}

export function splitPath(relativePath: string): { directoryPath: string; fileName: string } {
  const separatorIndex = relativePath.lastIndexOf('/');
  return {
    directoryPath: relativePath.slice(0, Math.max(0, separatorIndex)),
    fileName: relativePath.slice(separatorIndex + 1),
  };
}
