import type { Application } from '../src/application/types';
import type { Destination } from '../src/destination/types';
import type { RunRequest, SyncPhase, SyncRun, SyncSnapshot } from '../src/sync/types';

const END_PHASES: SyncPhase[] = ['completed', 'failed', 'paused', 'interrupted'];

/** Picks the directory that the fake picker answers with, and confirms it. */
export async function chooseDestination(application: Application): Promise<Destination> {
  const candidate = await application.pickDestination();
  if (candidate === null) throw new Error('pickDestination returned null: the picker was cancelled');
  return application.confirmDestination(candidate);
}

/** Enables exactly the albums of `albumIds`, among those of the last scan. */
export async function selectAlbums(application: Application, albumIds: string[]): Promise<void> {
  const otherAlbumIds = (await application.listAlbums())
    .filter(({ id, isEnabled }) => isEnabled && !albumIds.includes(id))
    .map(({ id }) => id);
  await application.setAlbumSelection(otherAlbumIds, { isEnabled: false });
  await application.setAlbumSelection(albumIds, { isEnabled: true });
}

/** Resolves with the current snapshot, or the first later one, that satisfies `predicate`. */
export function waitForSnapshot(
  application: Application,
  predicate: (snapshot: SyncSnapshot) => boolean,
): Promise<SyncSnapshot> {
  return new Promise((resolve) => {
    const unsubscribe = application.onSyncChange(checkSnapshot);
    checkSnapshot();

    function checkSnapshot(): void {
      const snapshot = application.getSyncSnapshot();
      if (!predicate(snapshot)) return;
      unsubscribe();
      resolve(snapshot);
    }
  });
}

/** Waits until the run that has started ends in any state. If space is short, it copies what fits. */
export async function waitForRunEnd(application: Application): Promise<SyncRun> {
  const { phase, run } = await waitForSnapshot(
    application,
    (snapshot) => snapshot.phase === 'confirmingSpace' || END_PHASES.includes(snapshot.phase),
  );
  if (phase === 'confirmingSpace') {
    application.confirmSpace();
    await waitForSnapshot(application, (snapshot) => snapshot.phase !== 'confirmingSpace');
    return waitForRunEnd(application);
  }
  if (run === null) throw new Error(`the run ended in phase=${phase} before its row was created`);
  return run;
}

/** Starts a run, by default a manual sync of every selected album, and waits for its end. */
export async function executeRun(
  application: Application,
  request: Partial<RunRequest> = {},
): Promise<SyncRun> {
  await application.startRun({ kind: 'sync', trigger: 'manual', albumId: null, ...request });
  return waitForRunEnd(application);
}
