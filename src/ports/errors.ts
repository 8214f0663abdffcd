export const ERROR_CODES = [
  // Drive
  'driveUnavailable', // the volume is not mounted, or the handle is no longer valid
  'bookmarkStale', // the volume is mounted, but the directory or the grant is gone
  'driveIoError',
  'driveFull', // ENOSPC or EDQUOT
  'directoryFull', // ENOSPC with free space left: a FAT32 directory has no free entry
  'fileTooLarge', // EFBIG, or a text file over the caller's limit
  'notWritable',
  'notFound',
  'alreadyExists',
  'invalidPath',
  'sizeMismatch',
  'fileDamaged', // a file is missing or differs from its recorded hash, and has no source
  'fileChanged', // a file differs from its recorded hash, so it was not deleted
  // Destination
  'cloudLocation',
  'libraryLocation',
  'otherInstallation',
  'newerFormat',
  // Photo library
  'permissionDenied',
  'locationPermissionDenied', // Android would zero the GPS tags: ACCESS_MEDIA_LOCATION is missing
  'assetNotFound',
  'sourceUnreadable',
  'cloudOnly',
  'networkUnavailable',
  'phoneStorageFull',
  // Store
  'storeUnavailable',
  'purchaseUnverified',
  'entitlementRequired',
  // General
  'cancelled',
  'runInProgress',
  'selectionChanged', // the flagged copies are no longer those that the user confirmed
  'invalidPayload',
  'databaseError',
  'databaseDamaged',
  'unknown',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** An error that callers classify by `code`. The message is for programmers. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: { cause: unknown }) {
    super(`${code}: ${message}`, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}
