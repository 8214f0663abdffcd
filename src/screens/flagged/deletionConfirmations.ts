import type { FlaggedGroup, FlaggedItem } from '../../library/types';
import type { Confirmation } from '../../ports/dialogs';
import { formatCount, formatQuantity } from '../../ui/format';

const ONLY_COPY_WARNING = 'It is no longer on your phone, so this may be the only copy.';

function createConfirmation(title: string, consequence: string): Confirmation {
  return {
    title,
    message: `${consequence} Deleting from the drive can't be undone.`,
    confirmLabel: 'Delete from drive',
    cancelLabel: 'Cancel',
    isDestructive: true,
  };
}

export function createItemConfirmation({ fileName, isOnPhone }: FlaggedItem): Confirmation {
  return createConfirmation(
    `Delete ${fileName}?`,
    isOnPhone ? 'It stays in your photo library.' : ONLY_COPY_WARNING,
  );
}

function formatGroupConsequence({ itemCount, offPhoneItemCount }: FlaggedGroup): string {
  if (offPhoneItemCount === 0)
    return itemCount === 1 ? 'It stays in your photo library.' : 'They stay in your photo library.';
  if (itemCount === 1) return ONLY_COPY_WARNING;
  if (offPhoneItemCount === 1) return 'One of them is no longer on your phone, so this may be its only copy.';
  const subject = offPhoneItemCount === itemCount ? 'They' : `${formatCount(offPhoneItemCount)} of them`;
  return `${subject} are no longer on your phone, so these may be the only copies.`;
}

export function createGroupConfirmation(group: FlaggedGroup): Confirmation {
  const copies = formatQuantity(group.itemCount, 'flagged copy', 'flagged copies');
  return createConfirmation(`Delete ${copies} from ${group.albumTitle}?`, formatGroupConsequence(group));
}
