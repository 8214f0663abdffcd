import type { AlbumData, AssetData, LibraryData, ResourceData } from '../fakes/library/libraryData';
import { PHOTO_SERIES, type PhotoSeries } from './photoSeries';

const CAPTURE_INTERVAL_MS = 97 * 60_000;
const NEWEST_FILE_NUMBER = 4821;
const FAVORITE_INTERVAL = 11;

/** A part of a 960×720 photo. Successive uses of a photo get different ones, so that a grid has variety. */
interface Crop {
  left: number;
  top: number;
  width: number;
  height: number;
}

const CROPS: Crop[] = [
  { left: 0, top: 0, width: 960, height: 720 },
  { left: 0, top: 120, width: 720, height: 540 },
  { left: 420, top: 0, width: 540, height: 720 },
  { left: 320, top: 150, width: 640, height: 480 },
  { left: 40, top: 0, width: 540, height: 720 },
];

export interface SampleAsset {
  data: AssetData;
  photoName: string;
  crop: Crop;
  isMirrored: boolean;
}

function createId(title: string): string {
  return title.toLowerCase().replaceAll(' ', '-');
}

function listResources(fileStem: string, index: number): ResourceData[] {
  const createResource = (kind: ResourceData['kind'], extension: string): ResourceData => ({
    kind,
    fileName: `${fileStem}.${extension}`,
    sourcePath: `media/${fileStem}.${extension}`,
  });
  if (index % 9 === 2) return [createResource('video', 'MOV')];

  const photo = createResource('photo', 'JPG');
  if (index % 5 === 0) return [photo, createResource('pairedVideo', 'MOV')];
  if (index % 13 === 4) return [photo, createResource('alternatePhoto', 'DNG')];
  if (index % 14 === 7) {
    const sourcePath = `media/${fileStem}-edited.JPG`;
    return [photo, { kind: 'editedPhoto', fileName: 'FullSizeRender.jpg', sourcePath }];
  }
  return [photo];
}

function createAsset(series: PhotoSeries, index: number, fileNumber: number): SampleAsset {
  const photoName = series.photoNames[index % series.photoNames.length];
  const useCount = Math.floor(index / series.photoNames.length);
  const crop = CROPS[useCount % CROPS.length];
  if (photoName === undefined || crop === undefined)
    throw new Error(`fileNumber=${fileNumber}: photoNames is empty`);

  const endTime = series.endDate === null ? null : Date.parse(series.endDate);
  const date = endTime === null ? null : new Date(endTime - index * CAPTURE_INTERVAL_MS).toISOString();
  const resources = listResources(`IMG_${fileNumber}`, index);
  const isVideo = resources.some(({ kind }) => kind === 'video');
  return {
    data: {
      id: `asset-${fileNumber}`,
      creationDate: date,
      modificationDate: date,
      pixelWidth: crop.width,
      pixelHeight: crop.height,
      durationMs: isVideo ? (4 + ((fileNumber * 7) % 50)) * 1000 : 0,
      resources,
    },
    photoName,
    crop,
    isMirrored: useCount % 2 === 1,
  };
}

/** The assets are ordered from newest to oldest, in the library and in each album. */
export function describeSampleLibrary(): { library: LibraryData; sampleAssets: SampleAsset[] } {
  const sampleAssets: SampleAsset[] = [];
  const albums: AlbumData[] = [];
  for (const series of PHOTO_SERIES) {
    const firstFileNumber = NEWEST_FILE_NUMBER - sampleAssets.length;
    const seriesAssets = Array.from({ length: series.assetCount }, (_, index) =>
      createAsset(series, index, firstFileNumber - index),
    );
    sampleAssets.push(...seriesAssets);
    const assetIds = seriesAssets.map(({ data }) => data.id);
    const title = series.albumTitle;
    if (title !== null) albums.push({ id: createId(title), title, assetIds });
  }

  const favoriteIds = albums.flatMap(({ assetIds }) =>
    assetIds.filter((_, index) => index % FAVORITE_INTERVAL === 1),
  );
  albums.push({ id: 'favorites', title: 'Favorites', assetIds: favoriteIds });
  return {
    library: { permission: 'full', albums, assets: sampleAssets.map(({ data }) => data) },
    sampleAssets,
  };
}
