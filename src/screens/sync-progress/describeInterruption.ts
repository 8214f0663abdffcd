import Check from 'lucide-react-native/icons/check';
import type { Destination } from '../../destination/types';
import type { Capabilities } from '../../ports/device';
import type { SyncRun } from '../../sync/types';
import { getErrorMessage } from '../../ui/errorMessages';
import type { DriveLight } from '../../ui/illustrations/DriveIllustration';
import type { PillProps } from '../../ui/Pill';
import { INTERRUPTION_TITLES, RUN_KIND_NAMES } from '../sync-report/describeRun';

export interface InterruptionDescription {
  title: string;
  message: string;
  pill: PillProps;
  drive: DriveLight | 'unplugged';
}

const CONNECTED_PILL: PillProps = { label: 'Connected', tone: 'success', icon: Check };

/** For an interrupted or failed run. `destination` is the run's own, in its current state. */
export function describeInterruption(
  run: SyncRun,
  destination: Destination | undefined,
  capabilities: Capabilities,
): InterruptionDescription {
  if (run.state === 'failed') {
    return {
      title: `${RUN_KIND_NAMES[run.kind]} didn't finish`,
      message: `${getErrorMessage(run.errorCode ?? 'unknown', capabilities)} The photos on your phone weren't changed.`,
      pill: { label: 'Stopped', tone: 'danger' },
      drive: 'warning',
    };
  }

  switch (run.interruptionReason ?? 'system') {
    case 'driveDisconnected':
      // A connection that was verified before the run ended says nothing about the drive now.
      if (destination?.state === 'connected' && destination.lastVerifiedAt > (run.endedAt ?? 0)) {
        return {
          title: 'Drive reconnected',
          message: 'Tap Resume to continue from where it stopped.',
          pill: CONNECTED_PILL,
          drive: 'on',
        };
      }
      return {
        title: 'Drive disconnected —\nprogress saved.',
        message: 'Reconnect and tap Resume.',
        pill: { label: `Waiting for ${run.volumeName}`, tone: 'warning' },
        drive: 'unplugged',
      };
    case 'driveFull':
      return {
        title: INTERRUPTION_TITLES.driveFull,
        message: `Progress is saved, but the rest isn't backed up. Free up space on ${run.volumeName} and tap Resume, or choose another drive.`,
        pill: { label: 'Out of space', tone: 'warning' },
        drive: 'warning',
      };
    case 'driveErrors':
      return {
        title: INTERRUPTION_TITLES.driveErrors,
        message:
          'Progress is saved. Check the cable, use a powered adapter if the drive needs one, and tap Resume.',
        pill: { label: 'Check the cable', tone: 'warning' },
        drive: 'unplugged',
      };
    case 'system':
      return {
        title: INTERRUPTION_TITLES.system,
        message:
          'Phones limit how long an app can work in the background. Progress is saved: tap Resume and keep the app open.',
        pill: { label: 'Paused', tone: 'neutral' },
        drive: 'off',
      };
  }
}
