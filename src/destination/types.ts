export type { Destination, DestinationState } from '../database/destinationRepository';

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
