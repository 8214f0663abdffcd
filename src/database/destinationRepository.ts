import * as v from 'valibot';
import { selectRows, SqlBooleanSchema, type SqlExecutor } from './database';

const DestinationSchema = v.object({
  id: v.string(),
  bookmark: v.string(),
  volumeName: v.string(),
  volumeUuid: v.nullable(v.string()),
  displayPath: v.string(),
  /**
   * `missing`: the drive is not plugged in. `stale`: the user must pick the directory again.
   * `otherInstallation`: the marker names another installation. `newerFormat`: the app is too old.
   */
  state: v.picklist(['connected', 'missing', 'stale', 'otherInstallation', 'newerFormat']),
  /** Status, flagged copies and runs refer to the active destination. */
  isActive: SqlBooleanSchema,
  canSetFileDates: SqlBooleanSchema,
  /** As of `lastVerifiedAt`. */
  freeByteCount: v.nullable(v.number()),
  totalByteCount: v.nullable(v.number()),
  lastVerifiedAt: v.number(),
  /** The end of the last completed sync. */
  lastBackupAt: v.nullable(v.number()),
});

export type Destination = v.InferOutput<typeof DestinationSchema>;
export type DestinationState = Destination['state'];

/** The active destination first. */
export function listDestinations(executor: SqlExecutor): Promise<Destination[]> {
  return selectRows(
    executor,
    DestinationSchema,
    `SELECT id, bookmark, volume_name AS volumeName, volume_uuid AS volumeUuid, display_path AS displayPath,
       state, id IS (SELECT active_destination_id FROM settings) AS isActive,
       can_set_file_dates AS canSetFileDates, free_byte_count AS freeByteCount,
       total_byte_count AS totalByteCount, last_verified_at AS lastVerifiedAt, last_backup_at AS lastBackupAt
     FROM destinations ORDER BY isActive DESC, last_verified_at DESC`,
  );
}

export async function getActiveDestination(executor: SqlExecutor): Promise<Destination | undefined> {
  const destinations = await listDestinations(executor);
  return destinations.find((destination) => destination.isActive);
}

export async function saveDestination(
  executor: SqlExecutor,
  destination: Omit<Destination, 'isActive' | 'lastBackupAt'>,
): Promise<void> {
  await executor.executeSql(
    `INSERT INTO destinations (id, bookmark, volume_name, volume_uuid, display_path, state, can_set_file_dates,
       free_byte_count, total_byte_count, last_verified_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET bookmark = excluded.bookmark, volume_name = excluded.volume_name,
       volume_uuid = excluded.volume_uuid, display_path = excluded.display_path, state = excluded.state,
       can_set_file_dates = excluded.can_set_file_dates, free_byte_count = excluded.free_byte_count,
       total_byte_count = excluded.total_byte_count, last_verified_at = excluded.last_verified_at`,
    [
      destination.id,
      destination.bookmark,
      destination.volumeName,
      destination.volumeUuid,
      destination.displayPath,
      destination.state,
      destination.canSetFileDates,
      destination.freeByteCount,
      destination.totalByteCount,
      destination.lastVerifiedAt,
    ],
  );
}

export async function setActiveDestination(
  executor: SqlExecutor,
  destinationId: string | null,
): Promise<void> {
  await executor.executeSql('UPDATE settings SET active_destination_id = ?', [destinationId]);
}

export async function setLastBackupTime(
  executor: SqlExecutor,
  destinationId: string,
  time: number,
): Promise<void> {
  await executor.executeSql('UPDATE destinations SET last_backup_at = ? WHERE id = ?', [time, destinationId]);
}

/** Also deletes its directories, items and runs. */
export async function deleteDestination(executor: SqlExecutor, destinationId: string): Promise<void> {
  await executor.executeSql('DELETE FROM destinations WHERE id = ?', [destinationId]);
}
