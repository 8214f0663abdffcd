import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { LocationKind } from '../../../src/ports/drive';
import type { FakeDrive } from '../../fakes/drive/fakeDrive';
import type { FakeVolume } from '../../fakes/drive/fakeVolume';

const GB = 1e9;
const BACKUP_DIRECTORY_NAME = 'Photo Backup';

export const FIRST_DRIVE_NAME = 'Travel SSD';
const SECOND_DRIVE_NAME = 'Family Archive';

const SAMPLE_VOLUMES: { name: string; locationKind: LocationKind; totalGb: number; freeGb: number }[] = [
  { name: FIRST_DRIVE_NAME, locationKind: 'external', totalGb: 1000, freeGb: 648 },
  { name: SECOND_DRIVE_NAME, locationKind: 'external', totalGb: 2000, freeGb: 1430 },
  { name: 'On this phone', locationKind: 'internal', totalGb: 128, freeGb: 21 },
  { name: 'Cloud storage', locationKind: 'cloud', totalGb: 50, freeGb: 12 },
];

export interface PreviewVolume {
  volume: FakeVolume;
  /** The directory within the volume that the picker offers. */
  relativePath: string;
  /** False for `--destination-directory`, whose files the preview never corrupts or deletes. */
  isSample: boolean;
}

/** Names identify volumes, so a sample volume gives way to an existing one of its name. */
export function addSampleVolumes(drive: FakeDrive, parentDirectory: string): PreviewVolume[] {
  const existingNames = drive.volumes.map(({ name }) => name);
  return SAMPLE_VOLUMES.filter(({ name }) => !existingNames.includes(name)).map(
    ({ name, locationKind, totalGb, freeGb }) => {
      const directory = path.join(parentDirectory, name);
      mkdirSync(path.join(directory, BACKUP_DIRECTORY_NAME), { recursive: true });
      const volume = drive.addVolume({ directory, name, uuid: name, locationKind });
      volume.totalByteCount = totalGb * GB;
      volume.freeByteCount = freeGb * GB;
      if (name === SECOND_DRIVE_NAME) volume.eject();
      return { volume, relativePath: BACKUP_DIRECTORY_NAME, isSample: true };
    },
  );
}

export function addHostVolume(drive: FakeDrive, directory: string): PreviewVolume {
  const volume = drive.addVolume({ directory, name: path.basename(directory) });
  return { volume, relativePath: '', isSample: false };
}
