import * as v from 'valibot';
import { ERROR_CODES } from '../ports/errors';
import { listNewestAssetIds } from './albumRepository';
import { findRun, type SyncRun } from './runRepository';
import { selectRows, selectValue, selectValues, SqlBooleanSchema, type SqlExecutor } from './database';

const MAX_REPORT_ENTRY_COUNT = 100;
const PREVIEW_ASSET_COUNT = 3;

const RunFailureSchema = v.object({
  /** Empty for a file that only a checksum list knows. */
  assetId: v.string(),
  albumTitle: v.string(),
  fileName: v.nullable(v.string()),
  byteSize: v.nullable(v.number()),
  errorCode: v.picklist(ERROR_CODES),
});

const ReplacedFileSchema = v.object({
  /** Where the previous file is now, under `Replaced Files/`. */
  relativePath: v.string(),
  /** It differed from its recorded hash: it was damaged, or someone edited it on the drive. */
  wasModified: SqlBooleanSchema,
});

export type RunFailure = v.InferOutput<typeof RunFailureSchema>;
export type ReplacedFile = v.InferOutput<typeof ReplacedFileSchema>;

/** The lists hold at most 100 entries each. */
export interface RunReport {
  run: SyncRun;
  failures: RunFailure[];
  replacedFiles: ReplacedFile[];
  replacedFileCount: number;
  previewAssetIds: string[];
}

export async function getRunReport(executor: SqlExecutor, runId: number): Promise<RunReport | null> {
  const run = await findRun(executor, runId);
  if (run === undefined) return null;

  const failures = await selectRows(
    executor,
    RunFailureSchema,
    `SELECT asset_id AS assetId, coalesce(album_title, '') AS albumTitle, file_name AS fileName,
       file_byte_size AS byteSize, error_code AS errorCode
     FROM run_items LEFT JOIN album_directories ON album_directories.id = album_directory_id
     WHERE run_id = ? AND outcome = 'failed' ORDER BY run_items.id LIMIT ?`,
    [runId, MAX_REPORT_ENTRY_COUNT],
  );
  const replacedFiles = await selectRows(
    executor,
    ReplacedFileSchema,
    `SELECT relative_path AS relativePath, was_modified AS wasModified FROM replaced_files
     WHERE run_id = ? ORDER BY was_modified DESC, rowid LIMIT ?`,
    [runId, MAX_REPORT_ENTRY_COUNT],
  );
  const replacedFileCount = await selectValue(
    executor,
    v.number(),
    'SELECT count(*) AS value FROM replaced_files WHERE run_id = ?',
    [runId],
  );
  return {
    run,
    failures,
    replacedFiles,
    replacedFileCount,
    previewAssetIds: await listPreviewAssetIds(executor, run),
  };
}

/** Copied assets, filled up with the newest assets of the run's album or of the library. */
async function listPreviewAssetIds(executor: SqlExecutor, run: SyncRun): Promise<string[]> {
  const copiedIds = await selectValues(
    executor,
    v.string(),
    `SELECT asset_id AS value FROM run_items JOIN assets ON assets.id = asset_id
     WHERE run_id = ? AND outcome = 'copied' ORDER BY run_items.id LIMIT ?`,
    [run.id, PREVIEW_ASSET_COUNT],
  );
  const newestIds = await listNewestAssetIds(executor, run.albumId ?? 'ALL', PREVIEW_ASSET_COUNT);
  return [...new Set([...copiedIds, ...newestIds])].slice(0, PREVIEW_ASSET_COUNT);
}

export async function insertReplacedFile(
  executor: SqlExecutor,
  runId: number,
  file: ReplacedFile,
): Promise<void> {
  await executor.executeSql('INSERT INTO replaced_files VALUES (?, ?, ?)', [
    runId,
    file.relativePath,
    file.wasModified,
  ]);
}

/** Keeps only the queue rows that the reports of the destination's runs show. */
export async function compactRunItems(executor: SqlExecutor, destinationId: string): Promise<void> {
  await executor.executeSql(
    `DELETE FROM run_items WHERE id IN (
       SELECT id FROM (
         SELECT id, outcome, row_number() OVER (PARTITION BY run_id, outcome ORDER BY id) AS position
         FROM run_items WHERE run_id IN (SELECT id FROM runs WHERE destination_id = ?))
       WHERE position > CASE outcome WHEN 'failed' THEN ? WHEN 'copied' THEN ? ELSE 0 END)`,
    [destinationId, MAX_REPORT_ENTRY_COUNT, PREVIEW_ASSET_COUNT],
  );
}
