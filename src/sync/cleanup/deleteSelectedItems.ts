import { resolveFlaggedSelection, type FlaggedSelection } from '../../database/flagRepository';
import { withActiveDestination, type AppContext } from '../../destination/connection';
import { AppError } from '../../ports/errors';
import { reconcileAlbumDirectories } from '../albums/renameAlbumDirectories';
import { writeChecksumLists } from '../checksums/writeChecksumLists';
import type { TaskContext } from '../context';
import { RunControl } from '../run/RunControl';
import type { ConfirmedCounts, DeletionResult } from '../types';
import { deleteFlaggedItem } from './deleteFlaggedItem';

/** Deletes the flagged copies that the user confirmed, and nothing if they have changed since. */
export async function deleteSelectedItems(
  context: AppContext,
  selection: FlaggedSelection,
  confirmed: ConfirmedCounts,
): Promise<DeletionResult> {
  const { itemIds, offPhoneItemCount } = await resolveFlaggedSelection(context.database, selection);
  if (itemIds.length !== confirmed.itemCount || offPhoneItemCount !== confirmed.offPhoneItemCount) {
    const found = { itemCount: itemIds.length, offPhoneItemCount };
    throw new AppError(
      'selectionChanged',
      `expected ${JSON.stringify(confirmed)}, found ${JSON.stringify(found)}`,
    );
  }

  return withActiveDestination(context, async (driveContext) => {
    const taskContext = { ...driveContext, control: new RunControl() };
    await reconcileAlbumDirectories(taskContext);
    const result = await deleteItems(taskContext, itemIds);
    // The deletion has succeeded either way. A list that stays stale is rewritten by the next run.
    await writeChecksumLists(taskContext).catch(() => undefined);
    return result;
  });
}

async function deleteItems(context: TaskContext, itemIds: number[]): Promise<DeletionResult> {
  const result: DeletionResult = { deletedCount: 0, failedCount: 0, errorCode: null };
  for (const itemId of itemIds) {
    const outcome = await deleteFlaggedItem(context, itemId);
    if (outcome === 'deleted') result.deletedCount += 1;
    if (typeof outcome === 'object') {
      result.failedCount += 1;
      result.errorCode ??= outcome.errorCode;
    }
  }
  return result;
}
