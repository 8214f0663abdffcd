import { StyleSheet } from 'react-native';
import { useDismissButton } from '../../navigation/useDismissButton';
import { useBackupStatus } from '../../queries/useBackupStatus';
import { useActiveDestination } from '../../queries/useDestinations';
import { useRunActions } from '../../queries/useRunActions';
import type { SyncSnapshot } from '../../sync/types';
import { Button } from '../../ui/Button';
import { formatBytes, formatQuantity } from '../../ui/format';
import { PhotosOnDrive } from '../../ui/illustrations/DriveIllustration';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { StatusHero, useIllustrationHeight } from '../../ui/StatusHero';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';

const TITLE = "This won't all fit";

function SizeRow({ title, size }: { title: string; size: string }) {
  if (useLayout().isCompact) return <ListRow title={size} titleVariant="bodyStrong" subtitle={title} />;
  return (
    <ListRow
      title={title}
      titleVariant="body"
      trailing={
        <Text variant="bodyStrong" align="right">
          {size}
        </Text>
      }
    />
  );
}

export function SpaceWarningView({
  snapshot: { run, progress, missingByteCount },
}: {
  snapshot: SyncSnapshot;
}) {
  const { confirmSpace, stopRun } = useRunActions();
  const freeByteCount = useActiveDestination()?.freeByteCount ?? null;
  const previewAssetIds = useBackupStatus()?.previewAssetIds;
  const height = useIllustrationHeight(200);
  const message = `The drive needs about ${formatBytes(missingByteCount)} more space. Free some up, or copy what fits now.`;
  useDismissButton(null, run?.volumeName);
  useAnnouncement(`${TITLE}. ${message}`);

  const footer = (
    <>
      <Button label="Copy what fits" onPress={confirmSpace} />
      <Button label="Cancel" variant="plain" onPress={stopRun} />
    </>
  );
  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <StatusHero
        illustration={<PhotosOnDrive assetIds={previewAssetIds} height={height} light="warning" />}
        title={TITLE}
        message={message}
      />
      <ListSection footnote="A sync leaves 50 MB free, and deletes nothing to make room.">
        <SizeRow
          title={`${formatQuantity(progress.itemCount - progress.processedItemCount, 'item')} to back up`}
          size={`${progress.isByteCountEstimated ? 'About ' : ''}${formatBytes(progress.byteCount - progress.processedByteCount)}`}
        />
        {freeByteCount !== null && <SizeRow title="Free on the drive" size={formatBytes(freeByteCount)} />}
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
