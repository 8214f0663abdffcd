import { AppError } from '../../../src/ports/errors';

const FAT_FORBIDDEN_CHARACTERS = ':?*"\\<>|';

/** Throws `invalidPath` for a path that could leave its root directory. */
export function splitRelativePath(relativePath: string): string[] {
  if (relativePath === '') return [];
  const names = relativePath.split('/');
  if (names.some((name) => name === '' || name === '.' || name === '..' || name.includes('\0'))) {
    throw new AppError('invalidPath', `relativePath=${relativePath}`);
  }
  return names;
}

/** Throws `invalidPath` for a name that a FAT32 or exFAT driver would refuse or alter. */
export function requireValidName(name: string): void {
  const hasForbiddenCharacter = Array.from(name).some(
    (character) => character < ' ' || FAT_FORBIDDEN_CHARACTERS.includes(character),
  );
  if (hasForbiddenCharacter || /[. ]$/.test(name)) {
    throw new AppError('invalidPath', `name=${JSON.stringify(name)} is not valid on FAT32 and exFAT`);
  }
}
