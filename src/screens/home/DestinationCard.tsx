import HardDrive from 'lucide-react-native/icons/hard-drive';
import { StyleSheet, View } from 'react-native';
import type { Destination } from '../../destination/types';
import { useRootNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { CardButton } from '../../ui/CardButton';
import { DestinationStatePill } from '../../ui/DestinationStatePill';
import { formatBytes } from '../../ui/format';
import { IconTile } from '../../ui/Icon';
import { UsageBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';

const NEARLY_FULL_FRACTION = 0.03;
const NEARLY_FULL_BYTES = 1_000_000_000;

function isNearlyFull({ freeByteCount, totalByteCount }: Destination): boolean {
  if (freeByteCount === null) return false;
  return freeByteCount < Math.max(NEARLY_FULL_BYTES, (totalByteCount ?? 0) * NEARLY_FULL_FRACTION);
}

function formatFreeSpace({ freeByteCount, totalByteCount }: Destination): string {
  if (freeByteCount === null) return 'Free space unknown';
  const freeSpace = `${formatBytes(freeByteCount)} free`;
  return totalByteCount === null ? freeSpace : `${freeSpace} of ${formatBytes(totalByteCount)}`;
}

interface DestinationCardProps {
  destination: Destination;
  backedUpByteCount: number;
}

function SpaceUsage({ destination, backedUpByteCount }: DestinationCardProps) {
  const { freeByteCount, totalByteCount, state } = destination;
  const otherByteCount = (totalByteCount ?? 0) - (freeByteCount ?? 0) - backedUpByteCount;
  return (
    <View style={styles.usage}>
      {freeByteCount !== null && totalByteCount !== null && (
        <UsageBar
          segments={[
            {
              fraction: backedUpByteCount / totalByteCount,
              color: state === 'connected' ? 'accentFill' : 'secondaryText',
            },
            {
              fraction: otherByteCount / totalByteCount,
              color: isNearlyFull(destination) ? 'warning' : 'otherUsage',
            },
          ]}
        />
      )}
      <View style={styles.wrappingRow}>
        <Text variant="caption" color="secondaryText">
          {backedUpByteCount > 0 ? `${formatBytes(backedUpByteCount)} backed up` : 'Not synced yet'}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatFreeSpace(destination)}
        </Text>
      </View>
    </View>
  );
}

export function DestinationCard({ destination, backedUpByteCount }: DestinationCardProps) {
  const navigation = useRootNavigation();
  const { isCompact } = useLayout();
  const { state, volumeName, displayPath, canSetFileDates } = destination;
  return (
    <Card isFlush>
      <CardButton
        onPress={() => {
          navigation.navigate('ChooseDestination');
        }}
      >
        <View style={styles.wrappingRow}>
          <View style={styles.identity}>
            {!isCompact && <IconTile icon={HardDrive} tone={state === 'connected' ? 'accent' : 'neutral'} />}
            <View style={styles.names}>
              <Text variant="headline" numberOfLines={2}>
                {volumeName}
              </Text>
              <Text variant="caption" color="secondaryText" numberOfLines={2}>
                {displayPath}
              </Text>
            </View>
          </View>
          <DestinationStatePill state={state} />
        </View>
        <SpaceUsage destination={destination} backedUpByteCount={backedUpByteCount} />
        {state === 'missing' && (
          <Text variant="caption" color="secondaryText">
            As it was when last connected.
          </Text>
        )}
        {state === 'connected' && isNearlyFull(destination) && (
          <Text variant="captionStrong" color="warning">
            This drive is nearly full. Free up space on it, or choose another drive.
          </Text>
        )}
        {!canSetFileDates && (
          <Text variant="caption" color="secondaryText">
            Files on this drive show the day they were copied. Capture dates inside the photos are unchanged.
          </Text>
        )}
      </CardButton>
    </Card>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, flexShrink: 1 },
  names: { flexShrink: 1 },
  usage: { gap: spacing.sm, paddingTop: spacing.xs },
});
