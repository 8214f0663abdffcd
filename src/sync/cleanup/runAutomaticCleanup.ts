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
import { deleteFlaggedFiles } from './deleteFlaggedFiles';
import { canTrustAbsence, requireReviewAfterMassRemoval } from './flagRemovedItems';

/** Deletes the flagged copies of `albums` if the setting is on and every guard passes. */
export async function runAutomaticCleanup(context: RunContext, albums: AlbumDirectory[]): Promise<void> {
  const { database, run } = context;
  // Read again, since the user can turn cleanup off during a long run.
  const { isAutoCleanupEnabled } = await getSettings(database);
  if (!isAutoCleanupEnabled || (await countFlaggedItems(database)) === 0) return;

  const holdReason = (await findRunHoldReason(context)) ?? (await deleteEligibleItems(context, albums));
  await setCleanupHoldReason(database, run.id, holdReason);
}

async function findRunHoldReason(context: RunContext): Promise<CleanupHoldReason | null> {
  if (!(await canTrustAbsence(context))) return 'incompleteScan';
  await updateRunCounts(context.database, context.run.id);
  const { failedCount, cloudOnlyCount } = await getRun(context.database, context.run.id);
  if (failedCount > 0) return 'failedItems';
  return cloudOnlyCount > 0 ? 'cloudOnlyItems' : null;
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
    const itemIds = await listCleanupItemIds(database, albumDirectoryIds);
    await deleteFlaggedFiles(context, itemIds, () => incrementDeletedCount(database, run.id));
  }
  return (await countFlaggedItems(database)) > 0 ? 'requiresReview' : null;
}
