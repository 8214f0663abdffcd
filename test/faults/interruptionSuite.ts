import { createPhoto } from '../support/assets';
import { runCleanupTasks } from '../support/cleanup';
import type { TestApp } from '../support/testApp';
import {
  isPartialFile,
  isReplacedFile,
  listContents,
  listItems,
  verifyChecksumLists,
} from './driveInspection';
import { observeFaultPoints, runSyncWithFault, type FaultKind, type FaultPoint } from './faultInjection';
import {
  createScenario,
  FOREIGN_FILES,
  REPLACED_FILES,
  TRACKED_FILES,
  USER_EDIT,
} from './interruptionScenario';

const ALBUM_IDS = ['Trip', 'Italy'];
const SUITE_TIMEOUT_MS = 15 * 60_000;

/** Defines the tests that inject `faultKind` at each fault point of the scenario's sync. */
export function defineInterruptionTests(faultKind: FaultKind): void {
  test.each([
    ['before', 'drive'],
    ['after', 'drive'],
    ['before', 'flush'],
    ['before', 'database'],
    ['after', 'database'],
  ])(
    `the invariants hold after ${faultKind} %s each %s operation`,
    async (timing, target) => {
      const points = (await listFaultPoints()).filter(
        (point) => point.timing === timing && point.target === target,
      );
      expect(points).not.toEqual([]);

      const failures: string[] = [];
      for (const point of points) {
        await verifyRecovery(faultKind, point).catch((error: unknown) => {
          failures.push(`${timing} ${point.name}: ${String(error)}`);
        });
        await runCleanupTasks();
      }
      expect(failures).toEqual([]);
    },
    SUITE_TIMEOUT_MS,
  );
}

async function listFaultPoints(): Promise<FaultPoint[]> {
  const app = await createScenario();
  const points: FaultPoint[] = [];
  observeFaultPoints(app, app.volume, (point) => points.push(point));
  await app.runSync();
  return [...points];
}

async function verifyRecovery(faultKind: FaultKind, { name, timing }: FaultPoint): Promise<void> {
  const app = await createScenario();
  const isFaultPoint = (point: FaultPoint) => point.name === name && point.timing === timing;
  const { wasInjected, unflushedFiles } = await runSyncWithFault(app, app.volume, faultKind, isFaultPoint);
  expect(wasInjected).toBe(true);

  await expectOnlyDurableItemsBackedUp(app, Object.keys(unflushedFiles));
  await expectOnlyRemovedItemFlagged(app);
  await expectNextSyncToFinishTheRest(app);

  const finalRun = await app.runSync();
  expect(finalRun).toMatchObject({ state: 'completed', copiedCount: 0, failedCount: 0, flaggedCount: 0 });
  app.volume.unplug();
  expectFinalFiles(app, Object.keys(unflushedFiles));
}

/** The contents of the files under their final names. */
function listFinishedContents(app: TestApp, excludedPaths: string[] = []): string[] {
  return Object.entries(app.files.readFiles())
    .filter(
      ([filePath]) =>
        !isPartialFile(filePath) && !isReplacedFile(filePath) && !excludedPaths.includes(filePath),
    )
    .map(([, content]) => content);
}

/** Invariant 1, durability. */
async function expectOnlyDurableItemsBackedUp(app: TestApp, unflushedPaths: string[]): Promise<void> {
  const durableContents = listFinishedContents(app, unflushedPaths);
  for (const albumId of ALBUM_IDS) {
    for (const { assetId, status } of await listItems(app, albumId)) {
      // The app cannot know of the user's edit until a run has checked that file.
      const isUnchecked = assetId === 'DAMAGED' && durableContents.includes(USER_EDIT);
      if (status !== 'backedUp' || isUnchecked) continue;
      expect(durableContents).toEqual(
        expect.arrayContaining(listContents(app.fakes.photoLibrary.getAsset(assetId))),
      );
    }
  }
}

/** Invariant 4: neither an interrupted scan nor a failed drive call flags an item. */
async function expectOnlyRemovedItemFlagged(app: TestApp): Promise<void> {
  for (const albumId of ALBUM_IDS) {
    const flaggedItems = (await listItems(app, albumId)).filter(({ status }) => status === 'flagged');
    expect(flaggedItems.filter(({ assetId }) => assetId !== 'REMOVED')).toEqual([]);
  }
}

/** Invariants 5 and 6: one sync copies exactly the unfinished files, although a new item fails. */
async function expectNextSyncToFinishTheRest(app: TestApp): Promise<void> {
  const { photoLibrary } = app.fakes;
  const finishedContents = listFinishedContents(app);
  const unfinishedContents = Object.values(TRACKED_FILES).filter(
    (content) => !finishedContents.includes(content),
  );
  const previousExportCount = photoLibrary.reader.exportCount;
  photoLibrary.addAssets([createPhoto('UNREADABLE', { creationDate: '2025-01-01T00:00:00Z' })], 'Trip');
  photoLibrary.reader.failNextRead('UNREADABLE', 'photo');

  const run = await app.runSync();

  expect(run).toMatchObject({ state: 'completed', failedCount: 1, pendingCount: 0 });
  expect(photoLibrary.reader.exportCount - previousExportCount).toBe(unfinishedContents.length);
  expect(app.files.readFiles()).toMatchObject(TRACKED_FILES);
  expect(app.files.listAllFiles().filter(isPartialFile)).toEqual([]);
  photoLibrary.removeAssets(['UNREADABLE']);
}

/** Invariants 2 and 3: the drive holds the same files as after a sync without a fault. */
function expectFinalFiles(app: TestApp, unflushedPaths: string[]): void {
  // FAT32 empties a file when the drive is removed between its rename and its flush. The app copies
  // a photo again, but it has no source for a previous copy on its way to Replaced Files.
  const replacedFiles = Object.entries(REPLACED_FILES).map(([filePath, content]): [string, string] => [
    filePath,
    unflushedPaths.includes(filePath) ? '' : content,
  ]);
  expect(app.files.readFiles()).toEqual({
    ...TRACKED_FILES,
    ...FOREIGN_FILES,
    ...Object.fromEntries(replacedFiles),
  });
  const { passedPaths, failedPaths } = verifyChecksumLists(app.files);
  expect(passedPaths.filter((filePath) => !isReplacedFile(filePath))).toEqual(Object.keys(TRACKED_FILES));
  expect(
    failedPaths.filter((filePath) => !(isReplacedFile(filePath) && unflushedPaths.includes(filePath))),
  ).toEqual([]);
  expect(app.fakes.drive.openHandleCount).toBe(0);
}
