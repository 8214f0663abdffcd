import { setImmediate } from 'node:timers/promises';
import type { FileDigest } from '../../../src/ports/drive';
import { AppError } from '../../../src/ports/errors';
import type {
  Album,
  Asset,
  LibraryState,
  MediaType,
  Page,
  PhotoLibrary,
  PhotoPermission,
  RequestProgress,
  Resource,
  ResourceRequest,
} from '../../../src/ports/photoLibrary';
import type { Unsubscribe } from '../../../src/ports/subscription';
import { runAsync } from '../deferred';
import type { FakeDrive } from '../drive/fakeDrive';
import type { CreateThumbnailUri } from '../thumbnails';
import { Enumerations } from './enumerations';
import type { AssetData, LibraryData, ResourceData } from './libraryData';
import { isEditKind, LibraryModel } from './libraryModel';
import type { LibraryProfile } from './libraryProfiles';
import { ResourceReader } from './resourceReader';

export interface FakePhotoLibraryOptions {
  data: LibraryData;
  /** Source paths are relative to it. */
  directory: string;
  profile: LibraryProfile;
  drive: FakeDrive;
  createThumbnailUri: CreateThumbnailUri;
}

/** `LibraryModel` has the methods that change the library, and `reader` those that control reads. */
export class FakePhotoLibrary extends LibraryModel implements PhotoLibrary {
  /** What the user answers when the system asks for access. */
  permissionAnswer: PhotoPermission = 'full';
  readonly reader: ResourceReader;

  private readonly assetEnumerations = new Enumerations<AssetData>();
  private readonly assetIdEnumerations = new Enumerations<string>();

  constructor(private readonly options: FakePhotoLibraryOptions) {
    super(options.data, options.profile);
    this.reader = new ResourceReader(options.directory, (request) => this.getReadableResource(request));
  }

  getPermission(): Promise<PhotoPermission> {
    return Promise.resolve(this.permission);
  }

  /** The system asks once. Android also asks for a location permission that is still missing. */
  requestPermission(): Promise<PhotoPermission> {
    if (this.permission === 'undetermined' || this.permission === 'redacted') {
      this.setPermission(this.permissionAnswer);
    }
    return this.getPermission();
  }

  getLibraryState(): Promise<LibraryState> {
    return Promise.resolve({
      changeToken: this.profile.hasChangeToken ? this.changeToken : null,
      isEveryVolumeMounted: this.unmountedAssetIds === null,
    });
  }

  async listAlbums(): Promise<Album[]> {
    await this.beginQuery();
    if (!this.canListAlbums()) return [];
    return [...this.albums.values()].map(({ id, title }) => ({ id, title }));
  }

  async listAssets(pageKey: string | null, pageSize: number): Promise<Page<Asset>> {
    await this.beginQuery();
    const { entries, nextPageKey } = this.assetEnumerations.getPage(pageKey, pageSize, () =>
      [...this.assets.values()].filter(({ id }) => this.findVisibleAsset(id) !== undefined),
    );
    return { entries: entries.map((asset) => this.describeAsset(asset)), nextPageKey };
  }

  async listAlbumAssetIds(albumId: string, pageKey: string | null, pageSize: number): Promise<Page<string>> {
    await this.beginQuery();
    if (!this.canListAlbums()) throw new AppError('assetNotFound', `albumId=${albumId}`);
    const { assetIds } = this.getAlbum(albumId);
    return this.assetIdEnumerations.getPage(pageKey, pageSize, () =>
      [...new Set(assetIds)].filter((assetId) => this.findVisibleAsset(assetId) !== undefined),
    );
  }

  async listResources(assetIds: string[]): Promise<Resource[]> {
    await this.beginQuery();
    return assetIds.flatMap((assetId) =>
      this.listVisibleResources(assetId).map((resource) => ({
        assetId,
        kind: resource.kind,
        fileName: resource.fileName,
        byteSize: this.profile.hasResourceByteSizes ? this.reader.getByteSize(resource) : null,
        isMutable: this.isMutable(resource),
      })),
    );
  }

  exportResource(request: ResourceRequest, handle: string, relativePath: string): Promise<FileDigest> {
    return this.reader.exportResource(request, () => this.options.drive.createFile(handle, relativePath));
  }

  hashResource(request: ResourceRequest): Promise<FileDigest> {
    return this.reader.hashResource(request);
  }

  cancelRequest(requestId: string): Promise<void> {
    this.reader.requests.cancelRequest(requestId);
    return Promise.resolve();
  }

  getThumbnailUri(assetId: string, pixelSize: number): Promise<string | null> {
    return runAsync(() => {
      const asset = this.hasAccess() ? this.findVisibleAsset(assetId) : undefined;
      const resource = asset?.resources.find(({ kind }) => kind === 'photo' || kind === 'video');
      if (asset === undefined || resource === undefined) return null;
      const sourcePath = 'sourcePath' in resource ? resource.sourcePath : resource.fileName;
      const thumbnailPath = this.reader.resolvePath(asset.thumbnailPath ?? sourcePath);
      return this.options.createThumbnailUri(thumbnailPath, pixelSize);
    });
  }

  onRequestProgress(listener: (progress: RequestProgress) => void): Unsubscribe {
    return this.reader.progressEvents.subscribe(listener);
  }

  /** Yields to the event loop, as a call to a native thread does. */
  private async beginQuery(): Promise<void> {
    await setImmediate();
    this.requireAccess();
  }

  private hasAccess(): boolean {
    return this.permission !== 'denied' && this.permission !== 'undetermined';
  }

  private requireAccess(): void {
    if (!this.hasAccess()) throw new AppError('permissionDenied', `permission=${this.permission}`);
  }

  private canListAlbums(): boolean {
    return this.permission !== 'limited' || this.profile.hasAlbumsUnderLimitedAccess;
  }

  private isMutable(resource: ResourceData): boolean {
    return this.profile.hasMutableOriginals || isEditKind(resource.kind);
  }

  private listVisibleResources(assetId: string): ResourceData[] {
    const asset = this.findVisibleAsset(assetId);
    return asset === undefined || asset.isProcessing === true ? [] : asset.resources;
  }

  private getReadableResource({ assetId, kind }: ResourceRequest): ResourceData {
    this.requireAccess();
    if (this.permission === 'redacted') throw new AppError('locationPermissionDenied', `assetId=${assetId}`);
    const resource = this.listVisibleResources(assetId).find((candidate) => candidate.kind === kind);
    if (resource === undefined) throw new AppError('assetNotFound', `assetId=${assetId} kind=${kind}`);
    return resource;
  }

  private describeAsset(asset: AssetData): Asset {
    return {
      id: asset.id,
      mediaType: getMediaType(asset),
      creationDate: parseDate(asset.creationDate),
      modificationDate: parseDate(asset.modificationDate),
      pixelWidth: asset.pixelWidth,
      pixelHeight: asset.pixelHeight,
      durationMs: asset.durationMs ?? 0,
      byteSize: this.profile.hasAssetByteSizes
        ? asset.resources.reduce((sum, resource) => sum + (this.reader.getByteSize(resource) ?? 0), 0)
        : null,
      hasMutableResources: asset.resources.some((resource) => this.isMutable(resource)),
    };
  }
}

function parseDate(timestamp: string | null): number | null {
  return timestamp === null ? null : Date.parse(timestamp);
}

function getMediaType({ resources }: AssetData): MediaType {
  if (resources.some(({ kind }) => kind === 'video')) return 'video';
  if (resources.some(({ kind }) => kind === 'pairedVideo')) return 'livePhoto';
  if (resources.some(({ kind }) => kind === 'alternatePhoto')) return 'rawPhoto';
  return 'photo';
}
