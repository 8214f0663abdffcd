import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';
import { PHOTO_PERMISSIONS, RESOURCE_KINDS } from '../../../src/ports/photoLibrary';
import type { LibraryData } from './libraryData';
import { scanMediaDirectory } from './scanMediaDirectory';

const TimestampSchema = v.nullable(
  v.pipe(
    v.string(),
    v.check((text) => !Number.isNaN(Date.parse(text)), 'Invalid date: Expected an ISO 8601 timestamp'),
  ),
);
const CountSchema = v.pipe(v.number(), v.minValue(0));

const ResourceSchema = v.object({
  kind: v.picklist(RESOURCE_KINDS),
  fileName: v.string(),
  sourcePath: v.string(),
  isCloudOnly: v.optional(v.boolean()),
  declaredByteSize: v.optional(CountSchema),
});

const AssetSchema = v.object({
  id: v.string(),
  creationDate: TimestampSchema,
  modificationDate: TimestampSchema,
  pixelWidth: CountSchema,
  pixelHeight: CountSchema,
  resources: v.array(ResourceSchema),
  durationMs: v.optional(CountSchema),
  isProcessing: v.optional(v.boolean()),
  thumbnailPath: v.optional(v.string()),
});

const LibraryFileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    permission: v.picklist(PHOTO_PERMISSIONS),
    albums: v.array(v.object({ id: v.string(), title: v.string(), assetIds: v.array(v.string()) })),
    assets: v.array(AssetSchema),
  }),
);

/** Reads `library.json`. Without that file, each subdirectory is an album. */
export async function loadLibraryDirectory(directory: string): Promise<LibraryData> {
  const filePath = path.join(directory, 'library.json');
  if (!existsSync(filePath)) return scanMediaDirectory(directory);

  const result = v.safeParse(LibraryFileSchema, await readFile(filePath, 'utf8'), { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(`${filePath}: ${issue.message} at ${v.getDotPath(issue) ?? 'the top level'}`);
  }
  const inconsistency = findInconsistency(result.output);
  if (inconsistency !== null) throw new Error(`${filePath}: ${inconsistency}`);
  return result.output;
}

function findInconsistency({ albums, assets }: LibraryData): string | null {
  const assetIds = new Set<string>();
  for (const { id, resources } of assets) {
    if (assetIds.has(id)) return `asset id=${id} occurs twice`;
    assetIds.add(id);
    if (new Set(resources.map(({ kind }) => kind)).size < resources.length) {
      return `asset id=${id} has two resources of the same kind`;
    }
  }

  const albumIds = new Set<string>();
  for (const album of albums) {
    if (albumIds.has(album.id)) return `album id=${album.id} occurs twice`;
    albumIds.add(album.id);
    const unknownId = album.assetIds.find((assetId) => !assetIds.has(assetId));
    if (unknownId !== undefined) return `album id=${album.id} lists the unknown asset id=${unknownId}`;
  }
  return null;
}
