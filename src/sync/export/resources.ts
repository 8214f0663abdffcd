import type { Settings } from '../../database/settingsRepository';
import {
  RESOURCE_KINDS,
  type PhotoLibrary,
  type Resource,
  type ResourceKind,
} from '../../ports/photoLibrary';

const PAIRED_VIDEO_KINDS: ResourceKind[] = ['pairedVideo', 'editedPairedVideo'];
const EDIT_KINDS: ResourceKind[] = ['editedPhoto', 'editedVideo', 'editedPairedVideo', 'adjustmentData'];

/** Each asset's resources are in export order. An asset without resources has no entry. */
export async function listResourcesByAsset(
  photoLibrary: PhotoLibrary,
  assetIds: string[],
): Promise<Map<string, Resource[]>> {
  const resources = assetIds.length === 0 ? [] : await photoLibrary.listResources(assetIds);
  const resourcesByAsset = new Map<string, Resource[]>();
  for (const kind of RESOURCE_KINDS) {
    for (const resource of resources.filter((candidate) => candidate.kind === kind)) {
      resourcesByAsset.set(resource.assetId, [...(resourcesByAsset.get(resource.assetId) ?? []), resource]);
    }
  }
  return resourcesByAsset;
}

/** The resource that gives the asset's files their stem. */
export function findOriginal(resources: Resource[]): Resource | undefined {
  return resources.find(({ kind }) => kind === 'photo' || kind === 'video');
}

export function isEdit(resource: Resource): boolean {
  return EDIT_KINDS.includes(resource.kind);
}

export function isOmittedPairedVideo(resource: Resource, settings: Settings): boolean {
  return PAIRED_VIDEO_KINDS.includes(resource.kind) && !settings.shouldExportLivePhotoVideo;
}

export function isOmittedEdit(resource: Resource, settings: Settings): boolean {
  return isEdit(resource) && !settings.shouldExportEditedVersions;
}

export function isRequired(resource: Resource, settings: Settings): boolean {
  return !isOmittedPairedVideo(resource, settings) && !isOmittedEdit(resource, settings);
}
