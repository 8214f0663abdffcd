import { setLastSyncTime, type AlbumDirectory } from '../../database/albumDirectoryRepository';
import { dequeueDownloads, enqueueDownloads, STAGES, type Stage } from '../../database/runQueueRepository';
import { listQueueSummaries } from '../../database/runQueueSummaries';
import { requireDriveConnection } from '../../destination/connection';
import { getErrorCode } from '../../ports/errors';
import { runQuickCompare } from '../albums/quickCompare';
import { checkUntrackedFiles, listUntrackedChecksums } from '../checksums/checkUntrackedFiles';
import { writeChecksumLists } from '../checksums/writeChecksumLists';
import { flagRemovedItems } from '../cleanup/flagRemovedItems';
import { runAutomaticCleanup } from '../cleanup/runAutomaticCleanup';
import type { RunContext } from '../context';
import { ErrorSeries } from '../export/ErrorSeries';
import { processQueue } from '../export/processQueue';
import type { RunProgress } from '../types';

export function executeRun(context: RunContext, albums: AlbumDirectory[]): Promise<void> {
  return context.run.kind === 'driveCheck' ? checkDrive(context, albums) : syncAlbums(context, albums);
}

/** New items come first, so that they are safe before anything slow begins. */
async function syncAlbums(context: RunContext, albums: AlbumDirectory[]): Promise<void> {
  const { database, device, progress, run } = context;
  const step = run.kind === 'sync' ? 'copying' : 'comparing';

  progress.setStep(step);
  await processStage(context, albums, 'export').catch(async (error: unknown) => {
    // A full drive ends every run at this point, and its older files must still be compared.
    if (getErrorCode(error) === 'driveFull') {
      await compareOldFiles(context, albums);
      await writeChecksumLists(context);
    }
    throw error;
  });

  await compareOldFiles(context, albums);
  await reloadQueue(context, step);
  await processStage(context, albums, 'retry');
  await processStage(context, albums, 'check');
  await downloadOriginals(context, albums);

  progress.setStep('finishing');
  await flagRemovedItems(context, albums);
  await runAutomaticCleanup(context, albums);
  await writeChecksumLists(context);
  await requireDriveConnection(context);

  const albumDirectoryIds = albums.map(({ id }) => id);
  await setLastSyncTime(database, albumDirectoryIds, device.getCurrentTime());
}

async function compareOldFiles(context: RunContext, albums: AlbumDirectory[]): Promise<void> {
  context.progress.setStep('checking');
  for (const album of albums) await runQuickCompare(context, album);
}

async function checkDrive(context: RunContext, albums: AlbumDirectory[]): Promise<void> {
  const untrackedChecksums = await listUntrackedChecksums(context);
  context.progress.setUntrackedFileCount(untrackedChecksums.size);
  context.progress.setStep('comparing');
  await processStage(context, albums, 'check');
  await checkUntrackedFiles(context, untrackedChecksums);
  await downloadOriginals(context, albums);

  context.progress.setStep('finishing');
  await writeChecksumLists(context);
  await requireDriveConnection(context);
}

async function processStage(
  context: RunContext,
  albums: AlbumDirectory[],
  stage: Stage,
  { isNetworkAllowed } = { isNetworkAllowed: false },
): Promise<void> {
  const errorSeries = new ErrorSeries(context);
  for (const album of albums) await processQueue(context, { album, stage, isNetworkAllowed, errorSeries });
}

/** Without a connection the remaining originals stay cloud-only, and the run still completes. */
async function downloadOriginals(context: RunContext, albums: AlbumDirectory[]): Promise<void> {
  const { database, run, settings } = context;
  if (!settings.isCloudDownloadAllowed) return;

  await enqueueDownloads(database, run.id);
  await reloadQueue(context, 'downloading');
  try {
    for (const stage of STAGES) await processStage(context, albums, stage, { isNetworkAllowed: true });
  } catch (error) {
    if (getErrorCode(error) !== 'networkUnavailable') throw error;
    await dequeueDownloads(database, run.id);
  }
}

async function reloadQueue(
  { database, progress, run }: RunContext,
  step: RunProgress['step'],
): Promise<void> {
  progress.setQueue(await listQueueSummaries(database, run.id));
  progress.setStep(step);
}
