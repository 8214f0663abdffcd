import fc from 'fast-check';
import type { BackupStatus } from '../../library/types';
import { getHomeHeadline, type HeadlineInput, type HomeHeadline } from './homeHeadline';

const COMPLETE_STATUS: BackupStatus = {
  hasScanned: true,
  isIndexCurrent: true,
  scanErrorCode: null,
  isScanComplete: true,
  libraryAssetCount: 100,
  selectedAlbumCount: 1,
  selectedAssetCount: 100,
  backedUpAssetCount: 100,
  pendingAssetCount: 0,
  failedAssetCount: 0,
  cloudOnlyAssetCount: 0,
  flaggedItemCount: 0,
  flaggedOffPhoneItemCount: 0,
  damagedCopyCount: 0,
  backedUpByteCount: 1000,
  previewAssetIds: [],
};

function getHeadline(
  statusChanges: Partial<BackupStatus>,
  inputChanges: Partial<HeadlineInput> = {},
): HomeHeadline {
  return getHomeHeadline({
    status: { ...COMPLETE_STATUS, ...statusChanges },
    destination: { state: 'connected', volumeName: 'Travel SSD' },
    permission: 'full',
    lastRun: null,
    ...inputChanges,
  });
}

test('says that everything is backed up, with the count and the drive as evidence', () => {
  expect(getHeadline({})).toEqual({
    kind: 'complete',
    title: 'Everything is backed up',
    detail: '100 photos and videos on Travel SSD',
  });
});

test('keeps the stored answer while the drive is unplugged', () => {
  const headline = getHeadline({}, { destination: { state: 'missing', volumeName: 'Travel SSD' } });

  expect(headline.title).toBe('Everything is backed up');
});

test.each<[string, Partial<BackupStatus>]>([
  ['Counting your photos…', { hasScanned: false }],
  ['Checking for new photos…', { isIndexCurrent: false }],
  ["Couldn't check photos", { isIndexCurrent: false, scanErrorCode: 'unknown' }],
  ['No albums selected', { selectedAlbumCount: 0, selectedAssetCount: 0, backedUpAssetCount: 0 }],
  ['No photos on this phone', { libraryAssetCount: 0, selectedAssetCount: 0, backedUpAssetCount: 0 }],
  ['Selected albums are empty', { selectedAssetCount: 0, backedUpAssetCount: 0 }],
  ['100 to back up', { backedUpAssetCount: 0, pendingAssetCount: 100 }],
  ['4 new to back up', { backedUpAssetCount: 96, pendingAssetCount: 4 }],
  ['4 not backed up', { backedUpAssetCount: 96, failedAssetCount: 4 }],
  ['1 is only in iCloud', { backedUpAssetCount: 99, cloudOnlyAssetCount: 1 }],
  [
    '6 still to back up',
    { backedUpAssetCount: 94, pendingAssetCount: 1, failedAssetCount: 2, cloudOnlyAssetCount: 3 },
  ],
  ['100 backed up', { isScanComplete: false }],
])('says "%s" for %j', (expectedTitle, statusChanges) => {
  expect(getHeadline(statusChanges).title).toBe(expectedTitle);
});

test('does not call the rest of an interrupted sync new', () => {
  const headline = getHeadline(
    { backedUpAssetCount: 40, pendingAssetCount: 60 },
    { lastRun: { kind: 'sync', state: 'interrupted', failedCount: 0 } },
  );

  expect(headline.title).toBe('60 still to back up');
});

test('counts the photos that are in no selected album', () => {
  expect(getHeadline({ libraryAssetCount: 130 })).toEqual({
    kind: 'partial',
    title: 'Selected albums backed up',
    detail: '30 more are in no selected album',
  });
});

test('says that other photos are hidden under limited access', () => {
  const headline = getHeadline({}, { permission: 'limited' });

  expect(headline.detail).toBe("The app can't see your other photos");
});

test('reports damage that a drive check found although no asset is outstanding', () => {
  const headline = getHeadline({}, { lastRun: { kind: 'driveCheck', state: 'completed', failedCount: 2 } });

  expect(headline.title).toBe('Some copies need a look');
});

test('speaks only for the phone while an older copy is damaged', () => {
  expect(getHeadline({ damagedCopyCount: 1 }).title).toBe('This phone is backed up');
});

test('says that everything is backed up only when nothing is outstanding, hidden or unconfirmed', () => {
  const rareCount = fc.constantFrom(0, 0, 0, 0, 1, 7);
  const usuallyTrue = fc.constantFrom(true, true, true, false);
  const situation = fc.record({
    backedUpAssetCount: fc.nat(3),
    pendingAssetCount: rareCount,
    failedAssetCount: rareCount,
    cloudOnlyAssetCount: rareCount,
    unselectedCount: rareCount,
    isIndexCurrent: usuallyTrue,
    isScanComplete: usuallyTrue,
    permission: fc.constantFrom('full', 'limited'),
    state: fc.constantFrom('connected', 'missing', 'stale', 'otherInstallation', 'newerFormat'),
  });

  const property = fc.property(situation, ({ unselectedCount, permission, state, ...status }) => {
    const outstandingCount = status.pendingAssetCount + status.failedAssetCount + status.cloudOnlyAssetCount;
    const selectedAssetCount = status.backedUpAssetCount + outstandingCount;
    const { title } = getHeadline(
      { ...status, selectedAssetCount, libraryAssetCount: selectedAssetCount + unselectedCount },
      { permission, destination: { state, volumeName: 'Travel SSD' } },
    );
    const isEverythingKnown = status.isIndexCurrent && status.isScanComplete && permission === 'full';
    const isBackupOurs = state === 'connected' || state === 'missing';
    const isComplete = status.backedUpAssetCount > 0 && outstandingCount + unselectedCount === 0;

    expect(title === 'Everything is backed up').toBe(isEverythingKnown && isBackupOurs && isComplete);
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
