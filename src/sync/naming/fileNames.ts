import { PARTIAL_FILE_SUFFIX } from '../../destination/metadataFiles';
import type { Resource, ResourceKind } from '../../ports/photoLibrary';
import {
  countUtf8Bytes,
  getNameKey,
  MAX_FINAL_NAME_BYTES,
  replaceForbiddenCharacters,
  sanitizeName,
  truncateToBytes,
} from './sanitizeName';

export type NamedResource = Pick<Resource, 'assetId' | 'kind' | 'fileName'>;
export type IsNameTaken = (fileName: string) => boolean;

const EXTENSION = /\.[^.\s]{1,10}$/u;
const ID_SUFFIXES = /~[0-9a-f]{4,}/gi;
const MIN_ID_SUFFIX_LENGTH = 4;
// Truncation never reaches this far into a stem.
const LINK_KEY_STEM_LENGTH = 40;

const EDITED_KINDS: ResourceKind[] = ['editedPhoto', 'editedVideo', 'editedPairedVideo'];
const FIXED_EXTENSIONS: Partial<Record<ResourceKind, string>> = {
  pairedVideo: '.MOV',
  editedPairedVideo: '.MOV',
  adjustmentData: '.AAE',
};

/** Drops trailing dots and spaces, as FAT drivers do. */
export function splitFileName(fileName: string): { stem: string; extension: string } {
  const name = fileName.replace(/[.\s]+$/, '');
  const extension = EXTENSION.exec(name)?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

export function getExtension(resource: NamedResource): string {
  const extension = FIXED_EXTENSIONS[resource.kind] ?? splitFileName(resource.fileName).extension;
  // A final name must never look like one of our partial files, which a later run deletes.
  const isPartialName = getNameKey(PARTIAL_FILE_SUFFIX).endsWith(getNameKey(extension)) && extension !== '';
  return replaceForbiddenCharacters(isPartialName ? `${extension}_` : extension);
}

/** What follows the stem, such as `_edited.jpg`. */
function getTail(resource: NamedResource): string {
  return `${EDITED_KINDS.includes(resource.kind) ? '_edited' : ''}${getExtension(resource)}`;
}

function createStem(original: NamedResource, reservedByteCount: number): string {
  const maxByteCount = MAX_FINAL_NAME_BYTES - reservedByteCount;
  return sanitizeName(splitFileName(original.fileName).stem, {
    maxCharacterCount: maxByteCount,
    maxByteCount,
  });
}

/** The name that `resource` gets when nothing collides. */
export function getPreferredFileName(original: NamedResource, resource: NamedResource): string {
  const tail = getTail(resource);
  return `${createStem(original, countUtf8Bytes(tail))}${tail}`;
}

/** The original's stem, with the shortest id suffix that frees the name of each of `resources`. */
export function createSharedStem(
  original: NamedResource,
  resources: NamedResource[],
  isTaken: IsNameTaken,
): string {
  const tails = resources.map(getTail);
  const tailByteCount = Math.max(0, ...tails.map(countUtf8Bytes));
  for (let attempt = 0; ; attempt += 1) {
    const suffix = createIdSuffix(original.assetId, attempt);
    const stem = `${createStem(original, suffix.length + tailByteCount)}${suffix}`;
    if (!tails.some((tail) => isTaken(`${stem}${tail}`))) return stem;
  }
}

/** The name of `resource` under `stem`. If that is taken, this file alone gets an id suffix. */
export function createFileName(stem: string, resource: NamedResource, isTaken: IsNameTaken): string {
  const { stem: marker, extension } = splitFileName(getTail(resource));
  for (let attempt = 0; ; attempt += 1) {
    const tail = `${marker}${createIdSuffix(resource.assetId, attempt)}${extension}`;
    const fileName = `${truncateToBytes(stem, MAX_FINAL_NAME_BYTES - countUtf8Bytes(tail))}${tail}`;
    if (!isTaken(fileName)) return fileName;
  }
}

/** `IMG_1 (2).HEIC`, `IMG_1 (3).HEIC` and so on, when `fileName` is taken. */
export function createNumberedFileName(fileName: string, isTaken: IsNameTaken): string {
  const { stem, extension } = splitFileName(fileName);
  let name = fileName;
  for (let counter = 2; isTaken(name); counter += 1) name = `${stem} (${counter})${extension}`;
  return name;
}

/** Equal for a name and each of its suffixed or truncated forms. */
export function getLinkKey(fileName: string): string {
  const { stem, extension } = splitFileName(fileName.normalize('NFC').replace(ID_SUFFIXES, ''));
  return getNameKey(`${stem.slice(0, LINK_KEY_STEM_LENGTH)}${extension}`);
}

/** Empty at attempt 0, then `~a3f9`, then one digit longer at each attempt. */
function createIdSuffix(assetId: string, attempt: number): string {
  if (attempt === 0) return '';
  const digitCount = MIN_ID_SUFFIX_LENGTH + attempt - 1;
  let digits = '';
  while (digits.length < digitCount) digits += hashText(`${digits}${assetId}/suffix`);
  return `~${digits.slice(0, digitCount)}`;
}

/** 32-bit FNV-1a, as 8 hexadecimal digits. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(16).padStart(8, '0');
}
