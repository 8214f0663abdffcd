import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunProgress } from '../../sync/types';
import { Card } from '../../ui/Card';
import { formatByteProgress, formatBytes, formatCount, formatPercent, formatQuantity } from '../../ui/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { spacing, type ColorName } from '../../ui/theme';

function formatItemProgress({ step, processedItemCount, itemCount, scannedAssetCount }: RunProgress): string {
  if (step === 'scanning') return `${formatCount(scannedAssetCount)} found so far`;
  if (itemCount === 0) return 'No new items';
  return `${formatCount(processedItemCount)} of ${formatQuantity(itemCount, 'item')}`;
}

function formatSizeProgress({ processedByteCount, byteCount, isByteCountEstimated }: RunProgress): string {
  if (byteCount === 0) return '';
  if (!isByteCountEstimated) return formatByteProgress(processedByteCount, byteCount);
  return `${formatBytes(processedByteCount)} of about ${formatBytes(Math.max(byteCount, processedByteCount))}`;
}

interface ProgressCardProps {
  progress: RunProgress;
  /** Beside the percentage: the remaining time, or what the run waits for. */
  status: ReactNode;
  color?: ColorName;
}

export function ProgressCard({ progress, status, color }: ProgressCardProps) {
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
        <Text color="secondaryText" isNumeric>
          {formatItemProgress(progress)}
        </Text>
        <Text color="secondaryText" isNumeric>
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
