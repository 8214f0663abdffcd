import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import type { ItemCounts } from '../library/types';
import { useBackupStatus, useIsStatusConfirmed } from '../queries/useBackupStatus';
import { formatCount } from './format';
import { Icon } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';

interface BackedUpCountProps {
  counts: ItemCounts;
  variant: 'caption' | 'body';
}

/** "812 / 840 backed up", with a check mark only when the album is known to be complete. */
export function BackedUpCount({ counts: { backedUpCount, itemCount }, variant }: BackedUpCountProps) {
  const isComplete = useIsStatusConfirmed() && itemCount > 0 && backedUpCount === itemCount;
  const isUncounted = useBackupStatus()?.hasScanned === false;
  return (
    <View style={styles.row}>
      {isComplete && <Icon icon={CircleCheck} size={variant === 'body' ? 16 : 14} color="success" />}
      <Text variant={variant} color={isComplete ? 'success' : 'secondaryText'}>
        {isUncounted
          ? 'Not counted yet'
          : `${formatCount(backedUpCount)} / ${formatCount(itemCount)} backed up`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
});
