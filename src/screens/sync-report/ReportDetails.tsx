import Archive from 'lucide-react-native/icons/archive';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import { useRootNavigation } from '../../navigation/routes';
import { useBackupStatus } from '../../queries/useBackupStatus';
import { useCapabilities, useCurrentTime } from '../../queries/useDevice';
import type { CleanupHoldReason, RunReport } from '../../sync/types';
import { formatCount, formatDateTime, formatQuantity } from '../../ui/format';
import { IconTile } from '../../ui/Icon';
import { getLibraryExclusions } from '../../ui/libraryExclusions';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Text } from '../../ui/Text';
import { formatRunName } from './describeRun';

const LISTED_FILE_COUNT = 3;

const CLEANUP_HOLD_MESSAGES: Record<CleanupHoldReason, string> = {
  incompleteScan: "Automatic cleanup waited, because the app couldn't see your whole library.",
  failedItems: "Automatic cleanup waited, because some items couldn't be backed up.",
  cloudOnlyItems: 'Automatic cleanup waited, because some originals are only in iCloud.',
  pendingItems: "Automatic cleanup waited, because some items weren't ready to back up.",
  requiresReview: 'Automatic cleanup left these for you to decide. They may be your only copies.',
};

function ReplacedFilesRow({ report: { replacedFiles, replacedFileCount } }: { report: RunReport }) {
  const listedFiles = replacedFiles.slice(0, LISTED_FILE_COUNT);
  const hasModifiedFile = replacedFiles.some(({ wasModified }) => wasModified);
  return (
    <ListRow
      leading={<IconTile icon={Archive} tone="neutral" />}
      title={`${formatQuantity(replacedFileCount, 'earlier file')} kept in Replaced Files`}
      titleVariant="bodyStrong"
      subtitle={
        hasModifiedFile
          ? 'Files that were damaged or edited on the drive are moved there, never overwritten.'
          : 'When a photo changes, its earlier copy is moved there, never overwritten.'
      }
    >
      {listedFiles.map(({ relativePath }) => (
        <Text key={relativePath} variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {relativePath.slice(relativePath.indexOf('/') + 1)}
        </Text>
      ))}
      {replacedFileCount > listedFiles.length && (
        <Text variant="caption" color="secondaryText">
          {`and ${formatCount(replacedFileCount - listedFiles.length)} more`}
        </Text>
      )}
    </ListRow>
  );
}

/** What else the run did on the drive, and when it ran. */
export function ReportDetails({ report, isLatest }: { report: RunReport; isLatest: boolean }) {
  const { run } = report;
  const navigation = useRootNavigation();
  const exclusions = getLibraryExclusions(useCapabilities());
  const currentTime = useCurrentTime();
  const currentFlaggedCount = useBackupStatus()?.flaggedItemCount ?? run.flaggedCount;
  const flaggedCount = isLatest ? currentFlaggedCount : run.flaggedCount;

  function openFlaggedCopies(): void {
    navigation.navigate('Flagged');
  }

  return (
    <ListSection
      title="Details"
      footnote={
        run.albumId === null ? `A photo in two folders counts as two items. ${exclusions}` : undefined
      }
    >
      {flaggedCount > 0 && (
        <ListRow
          leading={<IconTile icon={Flag} tone="warning" />}
          title={`${formatQuantity(flaggedCount, 'flagged copy', 'flagged copies')}${isLatest ? ' to review' : ''}`}
          titleVariant="bodyStrong"
          subtitle={
            run.cleanupHoldReason === null
              ? 'Copies of photos that left their album.'
              : CLEANUP_HOLD_MESSAGES[run.cleanupHoldReason]
          }
          onPress={isLatest ? openFlaggedCopies : undefined}
        />
      )}
      {run.deletedCount > 0 && (
        <ListRow
          leading={<IconTile icon={Trash} tone="neutral" />}
          title={`${formatQuantity(run.deletedCount, 'copy', 'copies')} deleted from the drive`}
          titleVariant="bodyStrong"
          subtitle="Automatic cleanup deletes copies that left their album."
        />
      )}
      {run.repairedCount > 0 && (
        <ListRow
          leading={<IconTile icon={Wrench} tone="success" />}
          title={`${formatQuantity(run.repairedCount, 'item')} copied again`}
          titleVariant="bodyStrong"
          subtitle="The copy on the drive was missing or didn't match the original."
        />
      )}
      {report.replacedFileCount > 0 && <ReplacedFilesRow report={report} />}
      <ListRow
        leading={<IconTile icon={Calendar} />}
        title={formatRunName(run)}
        titleVariant="bodyStrong"
        titleLineCount={2}
        subtitle={`${formatDateTime(run.endedAt ?? run.startedAt, currentTime)} · ${run.volumeName}`}
      />
    </ListSection>
  );
}
