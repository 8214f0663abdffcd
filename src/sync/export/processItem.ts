import type { ExportedItem } from '../../database/itemRepository';
import { saveItemResult, type ItemResult, type Stage } from '../../database/runQueueRepository';
import { getErrorCode, type ErrorCode } from '../../ports/errors';
import type { Resource } from '../../ports/photoLibrary';
import type { FileFailure, ItemJob } from './ItemJob';
import { findOriginal, isOmittedEdit, isOmittedPairedVideo } from './resources';
import { checkItem, syncItem } from './syncItem';

const CLOUD_ERROR_CODES: ErrorCode[] = ['cloudOnly', 'networkUnavailable'];

/** Processes one queued item, then commits its row and its outcome in one transaction. */
export async function processItem(
  job: ItemJob,
  stage: Stage,
  listResources: () => Promise<Resource[]>,
): Promise<ItemResult> {
  const { database } = job.context;
  const previousStatus = job.item.status;

  await job.isolateFailure(null, async () => {
    job.resources = await listResources();
    const original = findOriginal(job.resources);
    if (stage === 'check') await checkItem(job);
    else if (original !== undefined) await syncItem(job, original);
  });

  const result = createResult(job, stage);
  Object.assign(
    job.item,
    stage === 'check' ? getCheckedState(job, previousStatus, result) : getSyncedState(job, result),
  );
  await database.runTransaction(async (transaction) => {
    if (result.outcome !== 'notReady') await job.saveItem(transaction);
    await saveItemResult(transaction, job.entry.id, result);
  });
  return result;
}

function createResult(job: ItemJob, stage: Stage): ItemResult {
  const { readByteCount, copiedByteCount, wasRepaired, failures } = job;
  const totals = { readByteCount, copiedByteCount, wasRepaired };
  const isWaiting = (failure: FileFailure) => CLOUD_ERROR_CODES.includes(getFailureCode(job, failure));
  const failure = failures.find((candidate) => !isWaiting(candidate)) ?? failures[0];

  if (failure === undefined) {
    return {
      ...totals,
      outcome: getSuccessOutcome(job, stage),
      errorCode: null,
      fileName: null,
      fileByteSize: null,
    };
  }
  const errorCode = getFailureCode(job, failure);
  if (errorCode === 'unknown')
    console.warn(`assetId=${job.entry.assetId} failed unexpectedly`, failure.error);
  const resource = failure.kind === null ? findOriginal(job.resources) : job.findResource(failure.kind);
  const file = job.findFile(failure.kind);
  return {
    ...totals,
    outcome: isWaiting(failure) ? 'cloudOnly' : 'failed',
    errorCode,
    fileName: file?.fileName ?? resource?.fileName ?? null,
    fileByteSize: resource?.byteSize ?? null,
  };
}

function getSuccessOutcome(job: ItemJob, stage: Stage): ItemResult['outcome'] {
  if (stage !== 'check' && findOriginal(job.resources) === undefined) return 'notReady';
  return job.hasWrittenFile ? 'copied' : 'skipped';
}

/** A comparison reports damage that it cannot repair as a failure, even if iCloud has the original. */
function getFailureCode(job: ItemJob, failure: FileFailure): ErrorCode {
  const { run, settings } = job.context;
  const errorCode = getErrorCode(failure.error);
  const isUnrepairable = errorCode === 'cloudOnly' && !settings.isCloudDownloadAllowed && run.kind !== 'sync';
  return isUnrepairable && job.findFile(failure.kind)?.state === 'damaged' ? 'fileDamaged' : errorCode;
}

function getSyncedState(job: ItemJob, { outcome, errorCode }: ItemResult): Partial<ExportedItem> {
  const { creationDate, mediaType, sourceVersion } = job.entry;
  if (outcome === 'failed' || outcome === 'cloudOnly') return { status: outcome, errorCode, creationDate };
  return {
    status: 'done',
    errorCode: null,
    creationDate,
    mediaType,
    sourceVersion,
    omitsPairedVideo: job.resources.some((resource) => isOmittedPairedVideo(resource, job.context.settings)),
    omitsEdits: job.resources.some((resource) => isOmittedEdit(resource, job.context.settings)),
  };
}

/** A check looks only at stored files, so it can take "done" away but never grant it. */
function getCheckedState(
  job: ItemJob,
  previousStatus: ExportedItem['status'],
  result: ItemResult,
): Partial<ExportedItem> {
  const { outcome, errorCode } = result;
  if (job.item.files.every(({ state }) => state === 'reserved')) return { status: 'deleted' };
  const isOutsideAlbum = previousStatus === 'flagged' || previousStatus === 'retained';
  if (isOutsideAlbum || (outcome !== 'failed' && outcome !== 'cloudOnly')) return { status: previousStatus };
  return { status: outcome, errorCode };
}
