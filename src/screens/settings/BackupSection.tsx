import type { Settings } from '../../database/settingsRepository';
import type { Confirmation } from '../../ports/dialogs';
import { useCapabilities, useDialogs } from '../../queries/useDevice';
import { useProGate } from '../../queries/useProGate';
import { useUpdateSettings } from '../../queries/useSettings';
import { ListSection } from '../../ui/ListSection';
import { SwitchRow } from '../../ui/Switch';

const CLEANUP_CONFIRMATION: Confirmation = {
  title: 'Turn on automatic cleanup?',
  message:
    "When you delete or hide a photo on your phone, or take it out of an album, a later sync deletes its copy from the drive, along with copies that are already flagged. This can't be undone. Leave it off if you plan to clear your phone.",
  confirmLabel: 'Turn on',
  cancelLabel: 'Cancel',
  isDestructive: true,
};

export function BackupSection({ settings, isLocked }: { settings: Settings; isLocked: boolean }) {
  const { hasLivePhotos, hasEditedVersions, hasCloudOriginals } = useCapabilities();
  const dialogs = useDialogs();
  const runWithPro = useProGate();
  const { mutate: updateSettings } = useUpdateSettings();

  function changeAutoSync(isAutoSyncEnabled: boolean): void {
    // While unlocked the gate is skipped, so that the switch does not spring back as it waits.
    if (isAutoSyncEnabled && isLocked)
      runWithPro(() => {
        updateSettings({ isAutoSyncEnabled });
      });
    else updateSettings({ isAutoSyncEnabled });
  }

  async function confirmAutoCleanup(): Promise<void> {
    if (await dialogs.showConfirmation(CLEANUP_CONFIRMATION)) updateSettings({ isAutoCleanupEnabled: true });
  }

  function changeAutoCleanup(isAutoCleanupEnabled: boolean): void {
    if (isAutoCleanupEnabled) runWithPro(() => void confirmAutoCleanup());
    else updateSettings({ isAutoCleanupEnabled });
  }

  return (
    <ListSection title="Backup">
      <SwitchRow
        title="Auto-sync"
        subtitle={isLocked ? 'Runs only with Pro' : 'When you open the app, at most hourly'}
        isOn={settings.isAutoSyncEnabled}
        onChange={changeAutoSync}
      />
      {hasLivePhotos && (
        <SwitchRow
          title="Live Photo videos"
          subtitle="Save the motion next to the still"
          isOn={settings.shouldExportLivePhotoVideo}
          onChange={(shouldExportLivePhotoVideo) => {
            updateSettings({ shouldExportLivePhotoVideo });
          }}
        />
      )}
      {hasEditedVersions && (
        <SwitchRow
          title="Edited versions"
          subtitle="Save your edits next to the original"
          isOn={settings.shouldExportEditedVersions}
          onChange={(shouldExportEditedVersions) => {
            updateSettings({ shouldExportEditedVersions });
          }}
        />
      )}
      {hasCloudOriginals && (
        <SwitchRow
          title="Download from iCloud"
          subtitle="Fetch originals that aren't on this phone"
          isOn={settings.isCloudDownloadAllowed}
          onChange={(isCloudDownloadAllowed) => {
            updateSettings({ isCloudDownloadAllowed });
          }}
        />
      )}
      <SwitchRow
        title="Automatic cleanup"
        subtitle="Delete copies that left their album"
        isOn={settings.isAutoCleanupEnabled}
        onChange={changeAutoCleanup}
      />
    </ListSection>
  );
}
