import type { Confirmation } from '../../../src/ports/dialogs';
import type { PhotoPermission } from '../../../src/ports/photoLibrary';
import type { Product, ProductId, PurchaseResult } from '../../../src/ports/purchases';
import type { VolumeState } from '../protocol';
import { showSystemDialog, type DialogChoice } from './systemDialog';

const CANCEL_CHOICE = { label: 'Cancel', value: null };

const PERMISSION_CHOICES: DialogChoice<PhotoPermission>[] = [
  { label: 'Limit Access', value: 'limited' },
  { label: 'Allow Full Access', value: 'full' },
  { label: "Don't Allow", value: 'denied' },
];

const PRODUCT_NAMES: Record<ProductId, string> = {
  pro_monthly: 'Pro, monthly',
  pro_yearly: 'Pro, yearly',
  pro_lifetime: 'Pro, lifetime',
};

export async function promptForConfirmation(confirmation: Confirmation): Promise<boolean> {
  const emphasis = confirmation.isDestructive ? 'destructive' : 'primary';
  const isConfirmed = await showSystemDialog({
    layout: 'alert',
    title: confirmation.title,
    message: confirmation.message,
    choices: [
      { label: confirmation.confirmLabel, value: true, emphasis },
      { label: confirmation.cancelLabel, value: false },
    ],
  });
  return isConfirmed ?? false;
}

export function promptForPermission(): Promise<PhotoPermission | null> {
  return showSystemDialog({
    layout: 'alert',
    title: '“Photo Backup” would like full access to your photo library',
    message: 'The app reads your photos and videos to copy them to your drive.',
    choices: PERMISSION_CHOICES,
  });
}

export function showSystemSettings(): Promise<PhotoPermission | null> {
  return showSystemDialog<PhotoPermission | null>({
    layout: 'sheet',
    title: 'System settings',
    message: 'Photo library access',
    choices: [...PERMISSION_CHOICES, CANCEL_CHOICE],
  });
}

export function promptForVolumeName(volumes: VolumeState[]): Promise<string | null> {
  const details = { external: 'USB drive', internal: 'Phone storage', cloud: 'Online', library: 'Photos' };
  const choices = volumes
    .filter((volume) => volume.isPlugged)
    .map(({ name, locationKind }) => ({ label: name, value: name, detail: details[locationKind] }));
  return showSystemDialog<string | null>({
    layout: 'sheet',
    title: 'Choose a folder',
    message: 'Locations',
    choices: [...choices, CANCEL_CHOICE],
  });
}

export async function promptForPurchase(storeName: string, product: Product): Promise<PurchaseResult> {
  const result = await showSystemDialog<PurchaseResult>({
    layout: 'sheet',
    title: storeName,
    message: `${PRODUCT_NAMES[product.id]}: ${product.displayPrice}\nThis is a preview. Nothing is charged.`,
    choices: [
      { label: 'Confirm purchase', value: 'purchased', emphasis: 'primary' },
      { label: 'Ask for approval', value: 'pending' },
      { label: 'Cancel', value: 'cancelled' },
    ],
  });
  return result ?? 'cancelled';
}

export async function promptToEndSubscription(storeName: string): Promise<boolean> {
  const shouldEnd = await showSystemDialog({
    layout: 'sheet',
    title: storeName,
    message: 'Subscriptions',
    choices: [
      { label: 'End subscription now', value: true, emphasis: 'destructive' },
      { label: 'Done', value: false },
    ],
  });
  return shouldEnd ?? false;
}

export async function showNotice(title: string, message: string): Promise<void> {
  await showSystemDialog({ layout: 'alert', title, message, choices: [{ label: 'OK', value: null }] });
}
