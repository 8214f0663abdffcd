/**
 * `missing`: the drive is not plugged in. `stale`: the user must pick the directory again.
 * `otherInstallation`: the marker names another installation. `newerFormat`: the app is too old.
 */
export const DESTINATION_STATES = [
  'connected',
  'missing',
  'stale',
  'otherInstallation',
  'newerFormat',
] as const;
export type DestinationState = (typeof DESTINATION_STATES)[number];

export interface Destination {
  id: string;
  bookmark: string;
  volumeName: string;
  volumeUuid: string | null;
  displayPath: string;
  state: DestinationState;
  /** Status, flagged copies and runs refer to the active destination. */
  isActive: boolean;
  canSetFileDates: boolean;
  /** As of `lastVerifiedAt`. */
  freeByteCount: number | null;
  totalByteCount: number | null;
  lastVerifiedAt: number;
  /** The end of the last completed sync. */
  lastBackupAt: number | null;
}

/** A directory that the user picked and that has not been written to yet. */
export interface DestinationCandidate {
  bookmark: string;
  volumeName: string;
  displayPath: string;
  /** Ask before using it: it seems to be the phone's own storage. */
  isPhoneStorage: boolean;
  /** Ask before using it: continue that backup, or choose another directory. */
  hasOtherInstallationBackup: boolean;
}
