import * as v from 'valibot';
import { selectRow, selectValue, SqlBooleanSchema, type SqlExecutor } from './database';

const SettingsSchema = v.object({
  isOnboardingComplete: SqlBooleanSchema,
  isAutoSyncEnabled: SqlBooleanSchema,
  isAutoCleanupEnabled: SqlBooleanSchema,
  shouldExportLivePhotoVideo: SqlBooleanSchema,
  shouldExportEditedVersions: SqlBooleanSchema,
  isCloudDownloadAllowed: SqlBooleanSchema,
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export function getSettings(executor: SqlExecutor): Promise<Settings> {
  return selectRow(
    executor,
    SettingsSchema,
    `SELECT is_onboarding_complete AS isOnboardingComplete,
       is_auto_sync_enabled AS isAutoSyncEnabled,
       is_auto_cleanup_enabled AS isAutoCleanupEnabled,
       should_export_live_photo_video AS shouldExportLivePhotoVideo,
       should_export_edited_versions AS shouldExportEditedVersions,
       is_cloud_download_allowed AS isCloudDownloadAllowed
     FROM settings`,
  );
}

export async function updateSettings(executor: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  await executor.executeSql(
    `UPDATE settings SET is_onboarding_complete = coalesce(?, is_onboarding_complete),
       is_auto_sync_enabled = coalesce(?, is_auto_sync_enabled),
       is_auto_cleanup_enabled = coalesce(?, is_auto_cleanup_enabled),
       should_export_live_photo_video = coalesce(?, should_export_live_photo_video),
       should_export_edited_versions = coalesce(?, should_export_edited_versions),
       is_cloud_download_allowed = coalesce(?, is_cloud_download_allowed)`,
    [
      changes.isOnboardingComplete ?? null,
      changes.isAutoSyncEnabled ?? null,
      changes.isAutoCleanupEnabled ?? null,
      changes.shouldExportLivePhotoVideo ?? null,
      changes.shouldExportEditedVersions ?? null,
      changes.isCloudDownloadAllowed ?? null,
    ],
  );
}

/** Stores `newInstallationId` on the first launch, and returns the stored id. */
export function ensureInstallationId(executor: SqlExecutor, newInstallationId: string): Promise<string> {
  return selectValue(
    executor,
    v.string(),
    'UPDATE settings SET installation_id = coalesce(installation_id, ?) RETURNING installation_id AS value',
    [newInstallationId],
  );
}
