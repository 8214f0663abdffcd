import { listFlaggedItemIds, type FlaggedSelection } from '../../database/flagRepository';
import { withActiveDestination, type AppContext } from '../../destination/connection';
import { reconcileAlbumDirectories } from '../albums/renameAlbumDirectories';
import { writeChecksumLists } from '../checksums/writeChecksumLists';
import { RunControl } from '../run/RunControl';
import type { DeletionResult } from '../types';
import { deleteFlaggedFiles } from './deleteFlaggedFiles';

/** Deletes the flagged copies that the user confirmed. */
export function deleteSelectedItems(
  context: AppContext,
  selection: FlaggedSelection,
): Promise<DeletionResult> {
  return withActiveDestination(context, async (driveContext) => {
    const taskContext = { ...driveContext, control: new RunControl() };
    await reconcileAlbumDirectories(taskContext);
    const result = await deleteFlaggedFiles(
      taskContext,
      await listFlaggedItemIds(context.database, selection),
    );
    // The deletion has succeeded either way. A list that stays stale is rewritten by the next run.
    await writeChecksumLists(taskContext).catch(() => undefined);
    return result;
  });
}
