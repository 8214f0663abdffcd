import type { FakeVolume } from '../../../fakes/drive/fakeVolume';
import { corruptFile, findDriveCopies } from '../../server/driveChanges';
import { FIRST_DRIVE_NAME } from '../../server/volumes';
import { selectAssets } from './selectAssets';
import type { Action } from './scenario';

function changeVolume(name: string, change: (volume: FakeVolume) => unknown): Action {
  return (phone) => change(phone.getVolume(name).volume);
}

export function plugDrive(name = FIRST_DRIVE_NAME): Action {
  return changeVolume(name, (volume) => {
    volume.plug();
  });
}

export function unplugDrive(name = FIRST_DRIVE_NAME): Action {
  return changeVolume(name, (volume) => {
    volume.unplug();
  });
}

export function setFreeSpace(byteCount: number): Action {
  return changeVolume(FIRST_DRIVE_NAME, (volume) => (volume.freeByteCount = byteCount));
}

export function makeReadOnly(): Action {
  return changeVolume(FIRST_DRIVE_NAME, (volume) => (volume.isReadOnly = true));
}

/** The user must pick the directory again. */
export function revokeBookmarks(): Action {
  return changeVolume(FIRST_DRIVE_NAME, (volume) => {
    volume.invalidateBookmarks();
  });
}

/** Corrupts every copy of the newest `assetCount` assets of the library, or of one album. */
export function corruptFiles(assetCount: number, albumTitle?: string): Action {
  return (phone) => {
    findDriveCopies(phone, selectAssets(phone, assetCount, albumTitle)).forEach(corruptFile);
  };
}
