import { open, type FileHandle } from 'node:fs/promises';
import exifr from 'exifr';
import * as v from 'valibot';
import type { AssetData } from './libraryData';

export type MediaMetadata = Pick<AssetData, 'creationDate' | 'pixelWidth' | 'pixelHeight' | 'durationMs'>;

const NO_METADATA: MediaMetadata = { creationDate: null, pixelWidth: 0, pixelHeight: 0 };
const QUICKTIME_EPOCH = Date.UTC(1904, 0, 1);
const EXIF_SEARCH_BYTE_COUNT = 1024 * 1024;
const MAX_MOVIE_ATOM_BYTE_SIZE = 64 * 1024 * 1024;

const ExifSchema = v.object({
  DateTimeOriginal: v.optional(v.string(), ''),
  OffsetTimeOriginal: v.optional(v.string(), ''),
  ExifImageWidth: v.optional(v.number(), 0),
  ExifImageHeight: v.optional(v.number(), 0),
});

/** A file without readable metadata is undated; it is still backed up. */
export function readMediaMetadata(absolutePath: string, kind: 'photo' | 'video'): Promise<MediaMetadata> {
  const readMetadata = kind === 'photo' ? readExifMetadata : readQuickTimeMetadata;
  return open(absolutePath, 'r')
    .then((file) => readMetadata(file).finally(() => file.close()))
    .catch(() => NO_METADATA);
}

async function readExifMetadata(file: FileHandle): Promise<MediaMetadata> {
  // Given a path, exifr leaks its file descriptor when it does not know the format.
  const leadingBytes = await readBytes(file, 0, EXIF_SEARCH_BYTE_COUNT);
  const options = { pick: Object.keys(ExifSchema.entries), reviveValues: false };
  const tags = v.parse(ExifSchema, await exifr.parse(leadingBytes, options));
  // Without an offset, the timestamp is parsed as local time.
  const localTimestamp = tags.DateTimeOriginal.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');
  return {
    creationDate: formatDate(Date.parse(localTimestamp + tags.OffsetTimeOriginal.trim())),
    pixelWidth: tags.ExifImageWidth,
    pixelHeight: tags.ExifImageHeight,
  };
}

async function readQuickTimeMetadata(file: FileHandle): Promise<MediaMetadata> {
  const movieAtom = await readMovieAtom(file);
  const headerIndex = movieAtom.indexOf('mvhd');
  if (headerIndex === -1) return NO_METADATA;

  // After the version and flags: creation time, modification time, time scale and duration.
  const header = movieAtom.subarray(headerIndex + 4);
  const isVersion1 = header.readUInt8(0) === 1;
  const creationSeconds = isVersion1 ? Number(header.readBigUInt64BE(4)) : header.readUInt32BE(4);
  const timeScale = header.readUInt32BE(isVersion1 ? 20 : 12);
  const duration = isVersion1 ? Number(header.readBigUInt64BE(24)) : header.readUInt32BE(16);

  // An export rewrites the header's date, whereas Apple's own key keeps the capture date.
  const captureTimestamp =
    /com\.apple\.quicktime\.creationdate[^]*?(\d{4}-\d\d-\d\dT[\d:]{8}(?:Z|[+-]\d\d:?\d\d))/.exec(
      movieAtom.toString('latin1'),
    )?.[1];
  const headerTime = creationSeconds === 0 ? NaN : QUICKTIME_EPOCH + creationSeconds * 1000;
  return {
    ...NO_METADATA,
    creationDate: formatDate(captureTimestamp === undefined ? headerTime : Date.parse(captureTimestamp)),
    durationMs: timeScale === 0 ? 0 : Math.round((duration / timeScale) * 1000),
  };
}

/** The top-level `moov` atom, which can precede or follow the media data. Empty if there is none. */
async function readMovieAtom(file: FileHandle): Promise<Buffer> {
  let position = 0;
  for (;;) {
    const header = await readBytes(file, position, 16);
    if (header.length < 16) return Buffer.alloc(0);
    // A size of 1 means that a 64-bit size follows the type.
    const byteSize =
      header.readUInt32BE(0) === 1 ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE(0);
    if (byteSize < 8) return Buffer.alloc(0);
    if (header.toString('latin1', 4, 8) === 'moov') {
      return readBytes(file, position, Math.min(byteSize, MAX_MOVIE_ATOM_BYTE_SIZE));
    }
    position += byteSize;
  }
}

async function readBytes(file: FileHandle, position: number, byteCount: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(byteCount), 0, byteCount, position);
  return buffer.subarray(0, bytesRead);
}

function formatDate(time: number): string | null {
  return Number.isNaN(time) ? null : new Date(time).toISOString();
}
