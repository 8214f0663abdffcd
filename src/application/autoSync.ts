import { listPresentAlbums } from '../database/albumRepository';
import { getActiveDestination } from '../database/destinationRepository';
import { listRuns } from '../database/runRepository';
import { getSettings } from '../database/settingsRepository';
import type { AppContext } from '../destination/connection';

const MIN_AUTO_SYNC_INTERVAL_MS = 60 * 60 * 1000;

/** The entitlement is not checked here: the one gate in `startRun` does that. */
export async function isAutoSyncDue({ database, device, photoLibrary }: AppContext): Promise<boolean> {
  const { isAutoSyncEnabled } = await getSettings(database);
  if (!isAutoSyncEnabled || (await getActiveDestination(database))?.state !== 'connected') return false;

  const permission = await photoLibrary.getPermission();
  const hasSelectedAlbum = (await listPresentAlbums(database)).some((album) => album.isEnabled);
  if (!hasSelectedAlbum || (permission !== 'full' && permission !== 'limited')) return false;

  const [lastRun] = await listRuns(database);
  if (lastRun === undefined) return true;
  // The absolute value keeps a clock that was moved back from suspending backups.
  return (
    Math.abs(device.getCurrentTime() - (lastRun.endedAt ?? lastRun.startedAt)) > MIN_AUTO_SYNC_INTERVAL_MS
  );
}
