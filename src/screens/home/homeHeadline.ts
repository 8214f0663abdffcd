import type { Destination } from '../../destination/types';
import type { BackupStatus } from '../../library/types';
import type { PhotoPermission } from '../../ports/photoLibrary';
import type { SyncRun } from '../../sync/types';
import { formatAssetCount, formatCount, formatQuantity } from '../../ui/format';

export interface HeadlineInput {
  status: BackupStatus;
  destination: Pick<Destination, 'state' | 'volumeName'>;
  permission: PhotoPermission;
  lastRun: Pick<SyncRun, 'kind' | 'state' | 'failedCount'> | null;
}

export interface HomeHeadline {
  /** Only `complete` says that every photo on the phone is safe. */
  kind: 'complete' | 'partial' | 'checking' | 'pending' | 'empty' | 'problem';
  title: string;
  detail: string;
}

function getVerb(count: number): string {
  return count === 1 ? 'is' : 'are';
}

/** The stored counts say nothing about a directory that cannot be opened as ours. */
function getDestinationHeadline({ destination }: HeadlineInput): HomeHeadline | null {
  switch (destination.state) {
    case 'connected':
    case 'missing':
      return null;
    case 'stale':
      return {
        kind: 'problem',
        title: "Can't open your backup",
        detail: `The folder on ${destination.volumeName} was moved or deleted, or the app lost access to it.`,
      };
    case 'otherInstallation':
      return {
        kind: 'problem',
        title: 'Another phone uses this folder',
        detail: 'Continue that backup on this phone, or choose another folder.',
      };
    case 'newerFormat':
      return {
        kind: 'problem',
        title: 'Update the app to continue',
        detail: `A newer version of the app has used the folder on ${destination.volumeName}.`,
      };
  }
}

function getOutstandingHeadline({ status, destination, lastRun }: HeadlineInput): HomeHeadline | null {
  const { backedUpAssetCount, selectedAssetCount, pendingAssetCount, failedAssetCount, cloudOnlyAssetCount } =
    status;
  const outstandingCount = pendingAssetCount + failedAssetCount + cloudOnlyAssetCount;
  if (outstandingCount === 0) return null;

  const count = formatCount(outstandingCount);
  const detail = `${formatCount(backedUpAssetCount)} of ${formatCount(selectedAssetCount)} ${getVerb(backedUpAssetCount)} already on your drive`;
  if (failedAssetCount === outstandingCount)
    return { kind: 'problem', title: `${count} not backed up`, detail };
  if (cloudOnlyAssetCount === outstandingCount) {
    return { kind: 'problem', title: `${count} ${getVerb(outstandingCount)} only in iCloud`, detail };
  }
  const isEveryAssetNew =
    pendingAssetCount === outstandingCount && (lastRun?.state ?? 'completed') === 'completed';
  if (!isEveryAssetNew) return { kind: 'pending', title: `${count} still to back up`, detail };
  if (backedUpAssetCount > 0) return { kind: 'pending', title: `${count} new to back up`, detail };
  return {
    kind: 'pending',
    title: `${count} to back up`,
    detail: `Sync copies the originals to ${destination.volumeName}`,
  };
}

/** A check can find damage to copies whose photos have left the phone, which no asset count includes. */
function getDamageHeadline({ lastRun }: HeadlineInput): HomeHeadline | null {
  if (lastRun === null || lastRun.kind === 'sync' || lastRun.failedCount === 0) return null;
  return {
    kind: 'problem',
    title: 'Some copies need a look',
    detail: `${formatQuantity(lastRun.failedCount, 'copy', 'copies')} failed the last check`,
  };
}

/** Nothing that the app knows of is outstanding; what matters is what it does not know of. */
function getSettledHeadline({ status, destination, permission }: HeadlineInput): HomeHeadline {
  const backedUpAssets = `${formatAssetCount(status.backedUpAssetCount)} on ${destination.volumeName}`;
  const unselectedCount = status.libraryAssetCount - status.selectedAssetCount;
  if (!status.isIndexCurrent) {
    return {
      kind: 'checking',
      title: 'Checking for new photos…',
      detail: `${formatCount(status.backedUpAssetCount)} backed up as of the last check`,
    };
  }
  if (permission === 'limited' || !status.isScanComplete) {
    return {
      kind: 'partial',
      title: `${formatCount(status.backedUpAssetCount)} backed up`,
      detail:
        permission === 'limited'
          ? "The app can't see your other photos"
          : "Some photos couldn't be checked. If a storage card is out, put it back in.",
    };
  }
  if (status.libraryAssetCount === 0) {
    return {
      kind: 'empty',
      title: 'No photos on this phone',
      detail: 'New photos and videos will show up here',
    };
  }
  const unselectedAssets = `${formatCount(unselectedCount)} more ${getVerb(unselectedCount)} in no selected album`;
  if (status.selectedAssetCount === 0) {
    return {
      kind: 'empty',
      title: 'Selected albums are empty',
      detail: 'None of your photos is selected for backup',
    };
  }
  if (unselectedCount > 0)
    return { kind: 'partial', title: 'Selected albums backed up', detail: unselectedAssets };
  // Damage to copies of earlier photos can be permanent. It must not hide that today's photos are safe.
  const title = status.damagedCopyCount > 0 ? 'This phone is backed up' : 'Everything is backed up';
  return { kind: 'complete', title, detail: backedUpAssets };
}

function getScanFailureHeadline({ status }: HeadlineInput): HomeHeadline | null {
  if (status.scanErrorCode === null) return null;
  return {
    kind: 'problem',
    title: "Couldn't check photos",
    detail: 'There may be new ones that are not backed up. Pull down to try again.',
  };
}

function getSetupHeadline({ status }: HeadlineInput): HomeHeadline | null {
  if (!status.hasScanned) {
    return { kind: 'checking', title: 'Counting your photos…', detail: 'A large library can take a minute' };
  }
  if (status.selectedAlbumCount === 0) {
    return {
      kind: 'empty',
      title: 'No albums selected',
      detail: 'Choose All Photos, or the albums to back up',
    };
  }
  return null;
}

/** Answers "are my photos safe?". People delete photos on its word, so it never claims more than is known. */
export function getHomeHeadline(input: HeadlineInput): HomeHeadline {
  return (
    getDestinationHeadline(input) ??
    getScanFailureHeadline(input) ??
    getSetupHeadline(input) ??
    getOutstandingHeadline(input) ??
    getDamageHeadline(input) ??
    getSettledHeadline(input)
  );
}
