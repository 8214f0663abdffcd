import * as v from 'valibot';
import { selectRow, SqlBooleanSchema, type SqlExecutor } from './database';

const LibraryScanSchema = v.object({
  hasScanned: SqlBooleanSchema,
  /** The index holds every asset and album of the phone. */
  isComplete: SqlBooleanSchema,
  changeToken: v.nullable(v.string()),
});

export type LibraryScan = v.InferOutput<typeof LibraryScanSchema>;

export function getLibraryScan(executor: SqlExecutor): Promise<LibraryScan> {
  return selectRow(
    executor,
    LibraryScanSchema,
    'SELECT has_scanned AS hasScanned, is_complete AS isComplete, change_token AS changeToken FROM library_scan',
  );
}

export async function saveLibraryScan(executor: SqlExecutor, scan: LibraryScan): Promise<void> {
  await executor.executeSql('UPDATE library_scan SET has_scanned = ?, is_complete = ?, change_token = ?', [
    scan.hasScanned,
    scan.isComplete,
    scan.changeToken,
  ]);
}
