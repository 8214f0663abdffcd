import { randomUUID } from 'node:crypto';
import { AppError } from '../../../src/ports/errors';
import type { PhotoPermission, ResourceKind } from '../../../src/ports/photoLibrary';
import { createEmitter, type Unsubscribe } from '../../../src/ports/subscription';
import type { AlbumData, AssetData, LibraryData, ResourceData, ResourceSource } from './libraryData';
import type { LibraryProfile } from './libraryProfiles';

const MODIFICATION_STEP_MS = 60_000;

/** A photo library's content, and the changes that a user makes to it. Each change emits an event. */
export class LibraryModel {
  protected permission: PhotoPermission;
  protected changeToken = randomUUID();
  protected assets: Map<string, AssetData>;
  protected albums: Map<string, AlbumData>;
  /** The selection under limited access; null selects every asset. */
  private limitedAssetIds: Set<string> | null = null;
  protected unmountedAssetIds: Set<string> | null = null;
  private readonly changes = createEmitter();

  constructor(
    data: LibraryData,
    readonly profile: LibraryProfile,
  ) {
    this.permission = data.permission;
    this.assets = new Map(data.assets.map((asset) => [asset.id, asset]));
    this.albums = new Map(data.albums.map((album) => [album.id, album]));
  }

  onLibraryChange(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  /** Everything on the phone, whatever the app is allowed to see. */
  getData(): LibraryData {
    const { permission } = this;
    return { permission, albums: [...this.albums.values()], assets: [...this.assets.values()] };
  }

  getAsset(assetId: string): AssetData {
    const asset = this.assets.get(assetId);
    if (asset === undefined) throw new AppError('assetNotFound', `assetId=${assetId}`);
    return asset;
  }

  getAlbum(albumId: string): AlbumData {
    const album = this.albums.get(albumId);
    if (album === undefined) throw new AppError('assetNotFound', `albumId=${albumId}`);
    return album;
  }

  setPermission(permission: PhotoPermission): void {
    this.permission = permission;
    this.limitedAssetIds = null;
    this.emitChange();
  }

  limitAccess(selectedAssetIds: string[]): void {
    this.permission = 'limited';
    this.limitedAssetIds = new Set(selectedAssetIds);
    this.emitChange();
  }

  /** Unmounts a volume, such as an SD card, and so hides its assets. */
  unmountVolume(assetIds: string[]): void {
    this.unmountedAssetIds = new Set(assetIds);
    this.emitChange();
  }

  mountVolume(): void {
    this.unmountedAssetIds = null;
    this.emitChange();
  }

  /** Adds the assets to the library, and to the album if `albumId` is given. */
  addAssets(assets: AssetData[], albumId?: string): void {
    for (const asset of assets) this.assets.set(asset.id, asset);
    if (albumId !== undefined) {
      const assetIds = assets.map(({ id }) => id);
      this.addToAlbum(albumId, assetIds);
    }
    this.emitChange();
  }

  /** Deletes the assets from the phone, and so from every album. */
  removeAssets(assetIds: string[]): void {
    for (const assetId of assetIds) this.assets.delete(assetId);
    this.removeFromAllAlbums(assetIds);
    this.emitChange();
  }

  updateAsset(assetId: string, changes: Partial<Omit<AssetData, 'id'>>): void {
    this.assets.set(assetId, { ...this.getAsset(assetId), ...changes });
    this.emitChange();
  }

  /** Changes only the modification date, as viewing a photo does. */
  touchAsset(assetId: string): void {
    const previousTime = Date.parse(this.getAsset(assetId).modificationDate ?? '2024-01-01T00:00:00Z');
    this.updateAsset(assetId, {
      modificationDate: new Date(previousTime + MODIFICATION_STEP_MS).toISOString(),
    });
  }

  /** Adds the resource, or replaces the one of its kind. Leaves the modification date unchanged. */
  setResource(assetId: string, resource: ResourceData): void {
    const otherResources = this.getAsset(assetId).resources.filter(({ kind }) => kind !== resource.kind);
    this.updateAsset(assetId, { resources: [...otherResources, resource] });
  }

  /** Edits as the platform does: iOS adds an edited version, and Android overwrites the file. */
  editAsset(assetId: string, source: ResourceSource): void {
    const original = this.getAsset(assetId).resources.find(
      ({ kind }) => kind === 'photo' || kind === 'video',
    );
    if (original === undefined) throw new Error(`assetId=${assetId} has no photo or video resource`);

    if (this.profile.hasMutableOriginals) {
      this.setResource(assetId, { kind: original.kind, fileName: original.fileName, ...source });
    } else if (original.kind === 'video') {
      this.setResource(assetId, { kind: 'editedVideo', fileName: 'FullSizeRender.mov', ...source });
    } else {
      this.setResource(assetId, { kind: 'editedPhoto', fileName: 'FullSizeRender.jpg', ...source });
    }
    this.touchAsset(assetId);
  }

  revertAsset(assetId: string): void {
    const resources = this.getAsset(assetId).resources.filter(({ kind }) => !isEditKind(kind));
    this.updateAsset(assetId, { resources });
    this.touchAsset(assetId);
  }

  /** Moves every resource of the asset to iCloud, or back to the phone. */
  setCloudState(assetId: string, { isCloudOnly }: { isCloudOnly: boolean }): void {
    const resources = this.getAsset(assetId).resources.map((resource) => ({ ...resource, isCloudOnly }));
    this.updateAsset(assetId, { resources });
  }

  /** Adds an album, and those of its assets that are not in the library yet. */
  addAlbum({ id, title }: Omit<AlbumData, 'assetIds'>, assets: AssetData[] = []): void {
    this.albums.set(id, { id, title, assetIds: [] });
    this.addAssets(assets, id);
  }

  renameAlbum(albumId: string, title: string): void {
    this.albums.set(albumId, { ...this.getAlbum(albumId), title });
    this.emitChange();
  }

  /** Its assets stay in the library. */
  deleteAlbum(albumId: string): void {
    this.albums.delete(albumId);
    this.emitChange();
  }

  addToAlbum(albumId: string, assetIds: string[]): void {
    if (this.profile.hasOneAlbumPerAsset) this.removeFromAllAlbums(assetIds);
    const album = this.getAlbum(albumId);
    this.albums.set(albumId, { ...album, assetIds: [...new Set([...album.assetIds, ...assetIds])] });
    this.emitChange();
  }

  removeFromAlbum(albumId: string, assetIds: string[]): void {
    this.albums.set(albumId, omitAssetIds(this.getAlbum(albumId), assetIds));
    this.emitChange();
  }

  /** Appends `suffix` to every asset and album id, as a restore to a new phone changes them. */
  changeAllIds(suffix = '-new'): void {
    const changeId = (id: string) => id + suffix;
    const { assets, albums } = this.getData();
    this.assets = new Map(assets.map((asset) => [changeId(asset.id), { ...asset, id: changeId(asset.id) }]));
    this.albums = new Map(
      albums.map(({ id, title, assetIds }) => [
        changeId(id),
        { id: changeId(id), title, assetIds: assetIds.map(changeId) },
      ]),
    );
    this.limitedAssetIds &&= new Set([...this.limitedAssetIds].map(changeId));
    this.unmountedAssetIds &&= new Set([...this.unmountedAssetIds].map(changeId));
    this.emitChange();
  }

  protected findVisibleAsset(assetId: string): AssetData | undefined {
    const isHidden =
      this.limitedAssetIds?.has(assetId) === false || this.unmountedAssetIds?.has(assetId) === true;
    return isHidden ? undefined : this.assets.get(assetId);
  }

  private removeFromAllAlbums(assetIds: string[]): void {
    for (const album of this.albums.values()) this.albums.set(album.id, omitAssetIds(album, assetIds));
  }

  private emitChange(): void {
    this.changeToken = randomUUID();
    this.changes.emit();
  }
}

export function isEditKind(kind: ResourceKind): boolean {
  return kind.startsWith('edited') || kind === 'adjustmentData';
}

function omitAssetIds(album: AlbumData, assetIds: string[]): AlbumData {
  const omittedIds = new Set(assetIds);
  return { ...album, assetIds: album.assetIds.filter((assetId) => !omittedIds.has(assetId)) };
}
