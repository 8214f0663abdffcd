import type { AssetData, ResourceData } from '../../dev/fakes/library/libraryData';
import type { ResourceKind } from '../../src/ports/photoLibrary';

/** Noon in mid-month, so that the year and month are the same in every time zone. */
const DEFAULT_DATE = '2024-06-15T12:00:00Z';

export interface AssetOptions extends Partial<Omit<AssetData, 'id'>> {
  /** The original's file name. Default: the id and the usual extension. */
  fileName?: string;
  /** The original's bytes. Default: `getDefaultContent(id, kind)`. */
  content?: string;
  declaredByteSize?: number;
  /** Applies to every resource. */
  isCloudOnly?: boolean;
}

export function getDefaultContent(assetId: string, kind: ResourceKind = 'photo'): string {
  return `${kind} of ${assetId}`;
}

/** `createPhoto('IMG_1')` has the id `IMG_1` and the file `IMG_1.HEIC`. */
export function createPhoto(id: string, options: AssetOptions = {}): AssetData {
  return createAsset(id, 'photo', { fileName: `${id}.HEIC`, ...options });
}

export function createVideo(id: string, options: AssetOptions = {}): AssetData {
  return createAsset(id, 'video', { fileName: `${id}.MOV`, durationMs: 12_000, ...options });
}

export function createLivePhoto(id: string, options: AssetOptions = {}): AssetData {
  const fileName = replaceExtension(options.fileName ?? id, 'MOV');
  return addResource(createPhoto(id, options), 'pairedVideo', fileName);
}

export function createRawPair(id: string, options: AssetOptions = {}): AssetData {
  const fileName = replaceExtension(options.fileName ?? id, 'DNG');
  return addResource(createPhoto(id, { fileName: `${id}.JPG`, ...options }), 'alternatePhoto', fileName);
}

/** An original, an edited version and the adjustment data, under the names that iOS gives them. */
export function createEditedPhoto(id: string, options: AssetOptions = {}): AssetData {
  const asset = addResource(createPhoto(id, options), 'editedPhoto', 'FullSizeRender.jpg');
  return addResource(asset, 'adjustmentData', 'Adjustments.plist');
}

/** `IMG_0001` and so on, each a minute newer than the one before. */
export function createPhotos(count: number, prefix = 'IMG_'): AssetData[] {
  return Array.from({ length: count }, (_, index) =>
    createPhoto(prefix + String(index + 1).padStart(4, '0'), {
      creationDate: new Date(Date.parse(DEFAULT_DATE) + index * 60_000).toISOString(),
    }),
  );
}

export function getAssetIds(assets: AssetData[]): string[] {
  return assets.map(({ id }) => id);
}

function createAsset(id: string, kind: ResourceKind, options: AssetOptions): AssetData {
  const { fileName = id, content = getDefaultContent(id, kind), ...otherOptions } = options;
  const { declaredByteSize, isCloudOnly, ...assetFields } = otherOptions;
  return {
    id,
    creationDate: DEFAULT_DATE,
    modificationDate: DEFAULT_DATE,
    pixelWidth: 4032,
    pixelHeight: 3024,
    resources: [{ kind, fileName, content, declaredByteSize, isCloudOnly }],
    ...assetFields,
  };
}

function addResource(asset: AssetData, kind: ResourceKind, fileName: string): AssetData {
  const isCloudOnly = asset.resources[0]?.isCloudOnly;
  const resource: ResourceData = { kind, fileName, content: getDefaultContent(asset.id, kind), isCloudOnly };
  return { ...asset, resources: [...asset.resources, resource] };
}

function replaceExtension(fileName: string, extension: string): string {
  return `${fileName.replace(/\.[^.]*$/, '')}.${extension}`;
}
