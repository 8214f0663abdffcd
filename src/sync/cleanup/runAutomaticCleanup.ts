import type { AlbumDirectory } from '../../database/albumDirectoryRepository';
import { countFlaggedItems, listCleanupItemIds } from '../../database/flagRepository';
import {
  getRun,
  incrementDeletedCount,
  setCleanupHoldReason,
  updateRunCounts,
} from '../../database/runRepository';
import { getSettings } from '../../database/settingsRepository';
import { scanLibrary } from '../../library/scanLibrary';
import type { RunContext } from '../context';
import type { CleanupHoldReason } from '../types';
import { deleteFlaggedItem } from './deleteFlaggedItem';
import { canTrustAbsence, requireReviewAfterMassRemoval } from './flagRemovedItems';

/** Deletes the flagged copies of `albums` if the setting is on and every guard passes. */
export async function runAutomaticCleanup(context: RunContext, albums: AlbumDirectory[]): Promise<void> {
  const { database, run } = context;
  if (!(await isCleanupEnabled(context)) || (await countFlaggedItems(database)) === 0) return;

  const holdReason = (await findRunHoldReason(context)) ?? (await deleteEligibleItems(context, albums));
  await setCleanupHoldReason(database, run.id, holdReason);
}

/** Read each time, since the user can turn cleanup off during a run. */
async function isCleanupEnabled({ database }: RunContext): Promise<boolean> {
  return (await getSettings(database)).isAutoCleanupEnabled;
}

async function findRunHoldReason(context: RunContext): Promise<CleanupHoldReason | null> {
  if (!(await canTrustAbsence(context))) return 'incompleteScan';
  await updateRunCounts(context.database, context.run.id);
  const { failedCount, cloudOnlyCount, pendingCount } = await getRun(context.database, context.run.id);
  if (failedCount > 0) return 'failedItems';
  if (cloudOnlyCount > 0) return 'cloudOnlyItems';
  // After a change of ids, a flagged copy may be the one that a pending item has yet to link.
  return pendingCount > 0 ? 'pendingItems' : null;
}

async function deleteEligibleItems(
  context: RunContext,
  albums: AlbumDirectory[],
): Promise<CleanupHoldReason | null> {
  const { database, control, run } = context;
  const albumDirectoryIds = albums.map(({ id }) => id);

  if ((await listCleanupItemIds(database, albumDirectoryIds)).length > 0) {
    // The run's own scan can be hours old. Photos may since have returned, or left the phone.
    await scanLibrary(context, () => {
      control.throwIfCancelled();
    });
    if (!(await canTrustAbsence(context))) return 'incompleteScan';
    await requireReviewAfterMassRemoval(database);
    for (const itemId of await listCleanupItemIds(database, albumDirectoryIds)) {
      if (!(await isCleanupEnabled(context))) return null;
      if ((await deleteFlaggedItem(context, itemId)) === 'deleted')
        await incrementDeletedCount(database, run.id);
    }
  }
  return (await countFlaggedItems(database)) > 0 ? 'requiresReview' : null;
}
