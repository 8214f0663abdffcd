import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Exif } from 'sharp';
import type { ResourceData } from '../fakes/library/libraryData';
import { describeSampleLibrary, type SampleAsset } from './sampleAssets';

const PHOTO_DIRECTORY = path.join(__dirname, 'photos');
const PHOTO_FORMAT = { width: 960, height: 720, channels: 3 } as const;

function createExif(asset: SampleAsset, resource: ResourceData): Exif {
  // The description makes the bytes of every file distinct.
  const IFD0 = { ImageDescription: `Sample ${resource.kind} of ${asset.data.id}` };
  const { creationDate } = asset.data;
  if (creationDate === null) return { IFD0 };
  const DateTimeOriginal = creationDate.slice(0, 19).replaceAll('-', ':').replace('T', ' ');
  return { IFD0, IFD2: { DateTimeOriginal, OffsetTimeOriginal: '+00:00' } };
}

/** Every resource is a JPEG, whatever its extension: sharp can encode neither video nor RAW. */
async function writeAssetFiles(directory: string, asset: SampleAsset, pixels: Buffer): Promise<void> {
  for (const resource of asset.data.resources) {
    if (!('sourcePath' in resource)) continue;
    await sharp(pixels, { raw: PHOTO_FORMAT })
      .extract(asset.crop)
      .flop(asset.isMirrored)
      .grayscale(resource.kind === 'editedPhoto')
      .withExif(createExif(asset, resource))
      .jpeg({ quality: 88, optimiseCoding: false })
      .toFile(path.join(directory, resource.sourcePath));
  }
}

/** Writes the media files and `library.json`, unless `directory` already has them. */
export async function ensureSampleLibrary(directory: string): Promise<void> {
  const manifestPath = path.join(directory, 'library.json');
  if (existsSync(manifestPath)) return;

  await mkdir(path.join(directory, 'media'), { recursive: true });
  const { library, sampleAssets } = describeSampleLibrary();
  for (const photoName of new Set(sampleAssets.map((asset) => asset.photoName))) {
    const pixels = await sharp(path.join(PHOTO_DIRECTORY, `${photoName}.jpg`))
      .raw()
      .toBuffer();
    const assets = sampleAssets.filter((asset) => asset.photoName === photoName);
    await Promise.all(assets.map((asset) => writeAssetFiles(directory, asset, pixels)));
  }
  // Written last, so that an interrupted generation starts again.
  await writeFile(manifestPath, JSON.stringify(library, null, 2));
}
