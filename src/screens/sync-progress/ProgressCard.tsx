import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunProgress } from '../../sync/types';
import { Card } from '../../ui/Card';
import { formatByteProgress, formatBytes, formatCount, formatPercent, formatQuantity } from '../../ui/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { spacing, type ColorName } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';

/** From this count on, the item and size figures share a line only in smaller type. */
const MIN_LONG_COUNT = 1000;

function formatItemProgress({ step, processedItemCount, itemCount, scannedAssetCount }: RunProgress): string {
  if (step === 'scanning') {
    return scannedAssetCount === 0
      ? 'Counting photos and videos'
      : `${formatCount(scannedAssetCount)} found so far`;
  }
  if (itemCount === 0) return 'No new items';
  return `${formatCount(processedItemCount)} of ${formatQuantity(itemCount, 'item')}`;
}

function formatSizeProgress({ processedByteCount, byteCount, isByteCountEstimated }: RunProgress): string {
  if (byteCount === 0) return '';
  if (processedByteCount >= byteCount) return formatBytes(processedByteCount);
  if (!isByteCountEstimated) return formatByteProgress(processedByteCount, byteCount);
  return `${formatBytes(processedByteCount)} of about ${formatBytes(byteCount)}`;
}

interface ProgressCardProps {
  progress: RunProgress;
  /** Beside the percentage: the remaining time, or what the run waits for. */
  status: ReactNode;
  color?: ColorName;
}

export function ProgressCard({ progress, status, color }: ProgressCardProps) {
  const { isCompact } = useLayout();
  const countVariant = isCompact || progress.itemCount >= MIN_LONG_COUNT ? 'caption' : 'body';
  return (
    <Card>
      <View style={styles.row}>
        <Text variant="largeTitle" isNumeric>
          {formatPercent(progress.fraction)}
        </Text>
        {status}
      </View>
      <ProgressBar fraction={progress.fraction} label="Progress" color={color} />
      <View style={styles.row}>
        <Text variant={countVariant} color="secondaryText" isNumeric>
          {formatItemProgress(progress)}
        </Text>
        <Text variant={countVariant} color="secondaryText" isNumeric>
          {formatSizeProgress(progress)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
