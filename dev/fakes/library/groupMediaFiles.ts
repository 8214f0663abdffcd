import path from 'node:path';
import type { ResourceKind } from '../../../src/ports/photoLibrary';

type FileType = 'image' | 'raw' | 'quickTime' | 'otherVideo' | 'adjustments';

const EXTENSIONS: [FileType, string[]][] = [
  ['image', ['heic', 'heif', 'jpg', 'jpeg', 'png', 'gif', 'tif', 'tiff', 'webp', 'avif', 'bmp']],
  ['raw', ['dng', 'cr2', 'cr3', 'nef', 'arw', 'raf', 'orf', 'rw2']],
  ['quickTime', ['mov']],
  ['otherVideo', ['mp4', 'm4v', '3gp', 'webm', 'mkv', 'avi']],
  ['adjustments', ['aae']],
];
const EDITED_SUFFIX = /_edited$/i;

export interface MediaFile {
  kind: ResourceKind;
  sourcePath: string;
}

/** The files of one asset, the original first. */
export type MediaGroup = [MediaFile, ...MediaFile[]];

/**
 * Groups the files that share a directory and a stem into assets. A photo or video that fits no
 * group is an asset of its own; any other file is ignored.
 */
export function groupMediaFiles(sourcePaths: string[]): MediaGroup[] {
  const groups: MediaGroup[] = [];
  const groupsByStem = new Map<string, MediaGroup>();

  for (const { sourcePath, fileType, stem, isEdited } of classifyFiles(sourcePaths)) {
    const group = groupsByStem.get(stem);
    const kind = group === undefined ? null : getCompanionKind(group[0].kind, { fileType, isEdited });
    if (group !== undefined && kind !== null && group.every((file) => file.kind !== kind)) {
      group.push({ kind, sourcePath });
    } else if (fileType !== 'adjustments') {
      const newGroup: MediaGroup = [{ kind: isStill(fileType) ? 'photo' : 'video', sourcePath }];
      groups.push(newGroup);
      if (group === undefined && !isEdited) groupsByStem.set(stem, newGroup);
    }
  }
  return groups;
}

interface ClassifiedFile {
  sourcePath: string;
  fileType: FileType;
  /** The lowercase path without its extension and `_edited`. */
  stem: string;
  isEdited: boolean;
}

/** Orders the files so that each asset's original precedes its other files. */
function classifyFiles(sourcePaths: string[]): ClassifiedFile[] {
  const files = EXTENSIONS.flatMap(([fileType, extensions]) =>
    sourcePaths.flatMap((sourcePath) => {
      const extension = path.extname(sourcePath);
      if (!extensions.includes(extension.slice(1).toLowerCase())) return [];
      const fullStem = sourcePath.slice(0, -extension.length).toLowerCase();
      const stem = fullStem.replace(EDITED_SUFFIX, '');
      return [{ sourcePath, fileType, stem, isEdited: stem !== fullStem }];
    }),
  );
  return files.sort((first, second) => Number(first.isEdited) - Number(second.isEdited));
}

function getCompanionKind(
  originalKind: ResourceKind,
  { fileType, isEdited }: Pick<ClassifiedFile, 'fileType' | 'isEdited'>,
): ResourceKind | null {
  if (fileType === 'adjustments') return 'adjustmentData';
  if (originalKind === 'video') return isEdited && !isStill(fileType) ? 'editedVideo' : null;
  if (fileType === 'quickTime') return isEdited ? 'editedPairedVideo' : 'pairedVideo';
  if (fileType === 'image') return isEdited ? 'editedPhoto' : null;
  return fileType === 'raw' && !isEdited ? 'alternatePhoto' : null;
}

function isStill(fileType: FileType): boolean {
  return fileType === 'image' || fileType === 'raw';
}
