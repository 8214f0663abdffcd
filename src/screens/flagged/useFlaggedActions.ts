import type { FlaggedSelection } from '../../library/types';
import type { Confirmation } from '../../ports/dialogs';
import { useActiveDestination } from '../../queries/useDestinations';
import { useCapabilities, useDialogs } from '../../queries/useDevice';
import { useDeleteFlaggedItems, useKeepFlaggedItems, type DeletionRequest } from '../../queries/useFlagged';
import { useProGate } from '../../queries/useProGate';
import type { DeletionResult } from '../../sync/types';
import { getErrorMessage } from '../../ui/errorMessages';
import { formatQuantity } from '../../ui/format';
import { showToast } from '../../ui/toast';

export interface FlaggedActions {
  keepItems: (selection: FlaggedSelection) => void;
  /** Needs a connected drive, Pro and the user's confirmation, in that order. */
  deleteItems: (request: DeletionRequest, confirmation: Confirmation) => void;
}

export function useFlaggedActions(): FlaggedActions & { isKeeping: boolean; isDeleting: boolean } {
  const capabilities = useCapabilities();
  const dialogs = useDialogs();
  const destination = useActiveDestination();
  const runWithPro = useProGate();
  const keeping = useKeepFlaggedItems();
  const deletion = useDeleteFlaggedItems();

  function showDeletionResult({ deletedCount, failedCount, errorCode }: DeletionResult): void {
    if (failedCount === 0) {
      showToast({
        tone: 'success',
        title: `${formatQuantity(deletedCount, 'copy', 'copies')} deleted from the drive`,
      });
      return;
    }
    showToast({
      tone: 'danger',
      title: `${formatQuantity(failedCount, 'copy', 'copies')} couldn't be deleted`,
      message: getErrorMessage(errorCode ?? 'unknown', capabilities),
    });
  }

  async function confirmDeletion(request: DeletionRequest, confirmation: Confirmation): Promise<void> {
    if (await dialogs.showConfirmation(confirmation))
      deletion.mutate(request, { onSuccess: showDeletionResult });
  }

  return {
    keepItems(selection) {
      keeping.mutate(selection, {
        onSuccess: () => {
          showToast({ tone: 'success', title: 'Kept on the drive' });
        },
      });
    },
    deleteItems(request, confirmation) {
      if (destination?.state === 'connected') runWithPro(() => void confirmDeletion(request, confirmation));
      else showToast({ tone: 'warning', title: 'Connect the drive to delete from it' });
    },
    isKeeping: keeping.isPending,
    isDeleting: deletion.isPending,
  };
}
