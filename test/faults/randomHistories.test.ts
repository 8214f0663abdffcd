import { basename } from 'node:path';
import fc from 'fast-check';
import type { FakePlatform } from '../../dev/fakes/platform';
import type { SyncRun } from '../../src/sync/types';
import { runCleanupTasks } from '../support/cleanup';
import {
  isPartialFile,
  isReplacedFile,
  listContents,
  listItems,
  verifyChecksumLists,
} from './driveInspection';
import { runSyncWithFault } from './faultInjection';
import { actionArbitrary, type Action } from './historyActions';
import {
  applyChange,
  countOccurrences,
  countRequiredCopies,
  createHistory,
  listAlbums,
  type History,
} from './historyModel';

const SEED = Number(process.env.HISTORY_SEED ?? 8);
const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 20);
const TEST_TIMEOUT_MS = 15 * 60_000;

test.each<FakePlatform>(['ios', 'android'])(
  'the invariants hold through random histories on %s',
  async (platform) => {
    const historyArbitrary = fc.array(actionArbitrary, { maxLength: 30, size: 'max' });
    const property = fc.asyncProperty(historyArbitrary, (actions) => playHistory(platform, actions));

    await fc.assert(property, {
      seed: SEED,
      numRuns: HISTORY_COUNT,
      plugins: [fc.afterEach(runCleanupTasks), fc.unbiased()],
    });
  },
  TEST_TIMEOUT_MS,
);

async function playHistory(platform: FakePlatform, actions: Action[]): Promise<void> {
  const history = await createHistory(platform);
  await syncAndVerify(history);
  for (const action of actions) {
    if (action.type === 'sync') await syncAndVerify(history);
    else if (action.type === 'interruptSync')
      await expectNoLoss(history, () => interruptSync(history, action));
    else await applyChange(history, action);
  }

  history.app.fakes.photoLibrary.setPermission('full');
  await syncAndVerify(history);
  await expectNoLoss(history, () => history.app.runSync({ kind: 'deepCompare' }).then(() => []));
  // A deep compare repairs the corruption that a sync cannot see.
  await expectCompleteBackup(history, new Set());
  expect(await history.app.runSync()).toMatchObject({ state: 'completed', copiedCount: 0, failedCount: 0 });
}

async function syncAndVerify(history: History): Promise<void> {
  const { app } = history;
  const hasFullAccess = app.fakes.photoLibrary.getData().permission === 'full';
  const { flaggedItemCount } = await app.application.getBackupStatus();

  await expectNoLoss(history, async () => {
    const run = await app.runSync();
    if (hasFullAccess) await expectSuccessfulRun(history, run);
    return [];
  });

  if (hasFullAccess) await expectCompleteBackup(history, history.corruptedContents);
  else
    expect((await app.application.getBackupStatus()).flaggedItemCount).toBeLessThanOrEqual(flaggedItemCount);
}

/** The one accepted failure is the report of a corrupted copy that has left its album. */
async function expectSuccessfulRun(
  { app, pluggedDrive, corruptedContents }: History,
  run: SyncRun,
): Promise<void> {
  expect(run).toMatchObject({ state: 'completed', pendingCount: 0 });
  const corruptedFileNames = Object.entries(pluggedDrive.files.readFiles())
    .filter(([, content]) => corruptedContents.has(content))
    .map(([relativePath]) => basename(relativePath));
  const report = await app.application.getRunReport(run.id);
  const unexpectedFailures = report?.failures.filter(
    ({ errorCode, fileName }) => errorCode !== 'fileDamaged' || !corruptedFileNames.includes(fileName ?? ''),
  );
  expect(unexpectedFailures).toEqual([]);
}

/** Returns the contents that the unplug discarded. */
async function interruptSync(
  history: History,
  action: Extract<Action, { type: 'interruptSync' }>,
): Promise<string[]> {
  let remainingPointCount = action.pointIndex;
  const { unflushedFiles } = await runSyncWithFault(
    history.app,
    history.pluggedDrive.volume,
    action.faultKind,
    ({ target }) => {
      if (target !== 'database') remainingPointCount -= 1;
      return remainingPointCount < 0;
    },
  );
  return action.faultKind === 'unplug' ? Object.values(unflushedFiles) : [];
}

function listStoredContents({ pluggedDrive }: History): string[] {
  return Object.entries(pluggedDrive.files.readFiles())
    .filter(([relativePath, content]) => !isPartialFile(relativePath) && content !== '')
    .map(([, content]) => content);
}

/** Runs `executeRun`, and expects that it removed no copy but those that cleanup is allowed to. */
async function expectNoLoss(history: History, executeRun: () => Promise<string[]>): Promise<void> {
  const { app, isAutoCleanupEnabled } = history;
  await app.application.updateSettings({ isAutoCleanupEnabled });
  await app.selectAlbums(listAlbums(history).map(({ id }) => id));
  const previousCounts = countOccurrences(listStoredContents(history));

  const discardedContents = await executeRun();

  const counts = countOccurrences([...listStoredContents(history), ...discardedContents]);
  const requiredCounts = countRequiredCopies(history);
  const canCleanUp = isAutoCleanupEnabled && app.fakes.photoLibrary.getData().permission === 'full';
  const lostContents = [...previousCounts].filter(([content, previousCount]) => {
    const isDeletable = canCleanUp && !history.corruptedContents.has(content);
    const minCount = isDeletable ? Math.min(previousCount, requiredCounts.get(content) ?? 0) : previousCount;
    return (counts.get(content) ?? 0) < minCount;
  });
  expect({ lostContents }).toEqual({ lostContents: [] });
}

/** Every item is backed up in files of its own, which are current, flushed and in a checksum list. */
async function expectCompleteBackup(history: History, toleratedContents: Set<string>): Promise<void> {
  const { app, pluggedDrive, corruptedContents } = history;
  const { photoLibrary } = app.fakes;
  const contentsByPath = pluggedDrive.files.readFiles();
  const trackedPaths: string[] = [];

  for (const album of listAlbums(history)) {
    const items = (await listItems(app, album.id)).filter(({ status }) => status === 'backedUp');
    expect(items.map(({ assetId }) => assetId).sort()).toEqual([...album.assetIds].sort());

    for (const assetId of album.assetIds) {
      const detail = await app.application.getItemDetail(album.id, assetId);
      const paths = detail?.files.map(({ relativePath }) => relativePath) ?? [];
      const contents = paths.map(
        (relativePath) => contentsByPath[relativePath] ?? `${relativePath} is missing`,
      );
      const expectedContents = listContents(photoLibrary.getAsset(assetId));
      expect(contents).toHaveLength(expectedContents.length);
      expect(expectedContents).toEqual(
        expect.arrayContaining(contents.filter((content) => !toleratedContents.has(content))),
      );
      trackedPaths.push(...paths);
    }
  }

  expect(new Set(trackedPaths).size).toBe(trackedPaths.length);
  expect(
    trackedPaths.filter((path) => pluggedDrive.volume.unflushedPaths.has(pluggedDrive.files.getPath(path))),
  ).toEqual([]);
  expect(Object.keys(contentsByPath).filter(isPartialFile)).toEqual([]);
  expect(listDuplicates(contentsByPath)).toEqual([]);

  const isIntact = (relativePath: string) => !corruptedContents.has(contentsByPath[relativePath] ?? '');
  const { passedPaths, failedPaths } = verifyChecksumLists(pluggedDrive.files);
  expect(passedPaths).toEqual(expect.arrayContaining(trackedPaths.filter(isIntact)));
  expect(failedPaths.filter(isIntact)).toEqual([]);
}

/** Contents that occur twice in one album's directory. */
function listDuplicates(contentsByPath: Record<string, string>): string[] {
  const keys = Object.entries(contentsByPath)
    .filter(([relativePath, content]) => !isReplacedFile(relativePath) && content !== '')
    .map(([relativePath, content]) => `${relativePath.slice(0, relativePath.indexOf('/'))}: ${content}`);
  return [...countOccurrences(keys)].filter(([, count]) => count > 1).map(([key]) => key);
}
