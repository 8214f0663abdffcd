import type { Capabilities } from '../ports/device';
import type { Dialogs } from '../ports/dialogs';
import { useApplication } from './ApplicationProvider';

export function useCapabilities(): Capabilities {
  return useApplication().services.device.capabilities;
}

/** Epoch milliseconds at the time of rendering. */
export function useCurrentTime(): number {
  return useApplication().services.device.getCurrentTime();
}

export function useDialogs(): Dialogs {
  return useApplication().services.dialogs;
}
