import { AppError, type ErrorCode } from '../../../src/ports/errors';

const ERROR_CODES_BY_ERRNO: Record<string, ErrorCode> = {
  ENOENT: 'notFound',
  ENOTDIR: 'notFound',
  EEXIST: 'alreadyExists',
  ENOTEMPTY: 'alreadyExists',
  ENOSPC: 'driveFull',
  EDQUOT: 'driveFull',
  EFBIG: 'fileTooLarge',
  EROFS: 'notWritable',
  EACCES: 'notWritable',
  EPERM: 'notWritable',
  EINVAL: 'invalidPath',
  EISDIR: 'invalidPath',
  ENAMETOOLONG: 'invalidPath',
  ENODEV: 'driveUnavailable',
  ENXIO: 'driveUnavailable',
  ENOTCONN: 'driveUnavailable',
};

/** Does not use `instanceof Error`, which is false for Node's own errors under Jest. */
export function getErrno(error: unknown): string | null {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : null;
}

export function convertToDriveError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const errorCode = ERROR_CODES_BY_ERRNO[getErrno(error) ?? ''] ?? 'driveIoError';
  return new AppError(errorCode, String(error), { cause: error });
}

export function throwDriveError(error: unknown): never {
  throw convertToDriveError(error);
}
