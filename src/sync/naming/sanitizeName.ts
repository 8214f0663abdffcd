import { PARTIAL_FILE_SUFFIX } from '../../destination/metadataFiles';

const MAX_NAME_BYTES = 255;
/** Each file is first written under its name plus the partial suffix. */
export const MAX_FINAL_NAME_BYTES = MAX_NAME_BYTES - PARTIAL_FILE_SUFFIX.length;

const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cs}]/gu;
const WINDOWS_RESERVED_STEM = /^(CON|PRN|AUX|NUL|COM\d|LPT\d)(?=\.|$)/i;

/** Two names with the same key are the same name on at least one supported file system. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').toUpperCase();
}

export function replaceForbiddenCharacters(text: string): string {
  return text.normalize('NFC').replace(FORBIDDEN_CHARACTERS, '_');
}

/** Returns a directory name or file stem that exFAT, FAT32, APFS and Windows all keep unchanged. */
export function sanitizeName(
  text: string,
  limits: { maxCharacterCount: number; maxByteCount: number },
): string {
  const name = replaceForbiddenCharacters(text).trim();
  const truncatedName = truncateToBytes(
    Array.from(name).slice(0, limits.maxCharacterCount).join(''),
    limits.maxByteCount - 1,
  );
  const trimmedName = truncatedName.replace(/[.\s]+$/, '').replace(/^\./, '_');
  // The byte that truncation left free is for this underscore.
  return trimmedName === '' ? 'Untitled' : trimmedName.replace(WINDOWS_RESERVED_STEM, '$1_');
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Never splits a surrogate pair. */
export function truncateToBytes(text: string, maxByteCount: number): string {
  if (countUtf8Bytes(text) <= maxByteCount) return text;
  const characters = Array.from(text).slice(0, maxByteCount);
  while (countUtf8Bytes(characters.join('')) > maxByteCount) characters.pop();
  return characters.join('');
}
