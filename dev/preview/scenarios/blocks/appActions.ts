import { rmSync } from 'node:fs';
import type { Settings } from '../../../../src/database/settingsRepository';
import { ALL_PHOTOS_ID, ALL_PHOTOS_TITLE } from '../../../../src/library/allPhotos';
import type { RunKind } from '../../../../src/sync/types';
import * as driver from '../../../applicationDriver';
import type { FakePhone } from '../../server/fakePhone';
import { getAlbumId } from '../../server/libraryChanges';
import { FIRST_DRIVE_NAME } from '../../server/volumes';
import { holdRunAt } from './callActions';
import type { Action } from './scenario';

// These actions run the app on Node, which ends the page's process. Use them only in `arrange`.

function resolveAlbumId(phone: FakePhone, title: string): string {
  return title === ALL_PHOTOS_TITLE ? ALL_PHOTOS_ID : getAlbumId(phone, title);
}

export function updateSettings(changes: Partial<Settings>): Action {
  return async (phone) => (await phone.getNodeApplication()).updateSettings(changes);
}

/** Grants full access, unless an earlier action set the permission, and starts the trial. */
export function completeOnboarding(): Action {
  return async (phone) => {
    const application = await phone.getNodeApplication();
    await phone.fakes.photoLibrary.requestPermission();
    await application.entitlement.getEntitlement();
    await application.updateSettings({ isOnboardingComplete: true });
  };
}

/** Plugs the drive in and makes its backup directory the destination. */
export function chooseDestination(volumeName = FIRST_DRIVE_NAME): Action {
  return async (phone) => {
    const previewVolume = phone.getVolume(volumeName);
    previewVolume.volume.plug();
    phone.fakes.drive.pickerAnswer = previewVolume;
    await driver.chooseDestination(await phone.getNodeApplication());
  };
}

/** Selects exactly these albums. */
export function selectAlbums(titles: string[]): Action {
  return async (phone) => {
    const application = await phone.getNodeApplication();
    await application.refreshStatus();
    const albumIds = titles.map((title) => resolveAlbumId(phone, title));
    await driver.selectAlbums(application, albumIds);
  };
}

export function runSync({ kind = 'sync', albumTitle }: { kind?: RunKind; albumTitle?: string } = {}): Action {
  return async (phone) => {
    const application = await phone.getNodeApplication();
    await application.refreshStatus();
    const albumId = albumTitle === undefined ? null : resolveAlbumId(phone, albumTitle);
    await driver.executeRun(application, { kind, albumId, trigger: albumId === null ? 'manual' : 'album' });
  };
}

/** Leaves a run that an unplug interrupted after `itemCount` items. The drive is plugged in again. */
export function interruptSyncAt(itemCount: number): Action {
  return async (phone) => {
    const application = await phone.getNodeApplication();
    holdRunAt(itemCount)(phone);
    await application.startRun({ kind: 'sync', trigger: 'manual', albumId: null });
    await driver.waitForSnapshot(application, ({ progress }) => progress.processedItemCount >= itemCount);

    const pluggedVolumes = phone.fakes.drive.volumes.filter((volume) => volume.isPlugged);
    for (const volume of pluggedVolumes) volume.unplug();
    phone.faults.clear();
    await driver.waitForRunEnd(application);
    for (const volume of pluggedVolumes) volume.plug();
  };
}

/** Deletes the database. The drives keep their backups. */
export function reinstallApp(): Action {
  return async (phone) => {
    await phone.killProcess();
    for (const suffix of ['', '-wal', '-shm']) {
      rmSync(phone.fakes.sqlDriver.databasePath + suffix, { force: true });
    }
  };
}
