import type { SyncRun } from '../../sync/types';
import { getRunHeadline } from './describeRun';

const CLEAN_RUN: SyncRun = {
  id: 1,
  kind: 'sync',
  trigger: 'manual',
  albumId: null,
  albumTitle: null,
  destinationId: 'destination',
  volumeName: 'USB DRIVE',
  state: 'completed',
  interruptionReason: null,
  errorCode: null,
  startedAt: 0,
  endedAt: 1000,
  durationMs: 1000,
  isScanComplete: true,
  totalItemCount: 10,
  copiedCount: 10,
  skippedCount: 0,
  failedCount: 0,
  cloudOnlyCount: 0,
  pendingCount: 0,
  repairedCount: 0,
  flaggedCount: 0,
  deletedCount: 0,
  copiedByteCount: 100,
  cleanupHoldReason: null,
  wasOffline: false,
};

describe.each(['sync', 'deepCompare', 'driveCheck'] as const)('a run of kind %s', (kind) => {
  test('is a success when it completed without a problem', () => {
    expect(getRunHeadline({ ...CLEAN_RUN, kind }).tone).toBe('success');
  });

  test.each<Partial<SyncRun>>([
    { failedCount: 1 },
    { cloudOnlyCount: 1 },
    { pendingCount: 1 },
    { isScanComplete: false },
    { totalItemCount: 0, copiedCount: 0 },
    { state: 'paused' },
    { state: 'interrupted' },
    { state: 'failed' },
  ])('is not a success with %j', (changes) => {
    expect(getRunHeadline({ ...CLEAN_RUN, kind, ...changes }).tone).not.toBe('success');
  });
});

test('counts failed, cloud-only and pending items in the total of a partial backup', () => {
  const { title } = getRunHeadline({ ...CLEAN_RUN, failedCount: 1, cloudOnlyCount: 2, pendingCount: 3 });

  expect(title).toBe('10 of 16 backed up');
});
