import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import type { FlaggedGroup } from '../../library/types';
import { useCapabilities } from '../../queries/useDevice';
import { useFlaggedItem } from '../../queries/useFlagged';
import { Button, IconButton } from '../../ui/Button';
import { getErrorMessage } from '../../ui/errorMessages';
import { Placeholder } from '../../ui/Placeholder';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { useLayout } from '../../ui/useLayout';
import { createItemConfirmation } from './deletionConfirmations';
import type { FlaggedActions } from './useFlaggedActions';

const THUMBNAIL_SIZE = 52;
const COMPACT_THUMBNAIL_SIZE = 40;
export const ITEM_ROW_HEIGHT = THUMBNAIL_SIZE + 2 * 10;

interface FlaggedItemRowProps {
  group: FlaggedGroup;
  index: number;
  actions: FlaggedActions;
}

export function FlaggedItemRow({ group, index, actions }: FlaggedItemRowProps) {
  const item = useFlaggedItem(group.id, index);
  const capabilities = useCapabilities();
  const { isCompact, hasLargeText } = useLayout();
  const thumbnailSize = isCompact ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE;

  if (item === undefined) {
    return (
      <View style={[styles.row, styles.description]}>
        <Placeholder width={thumbnailSize} height={thumbnailSize} radius={radii.cover} />
        <Placeholder width="40%" height={14} />
      </View>
    );
  }

  // When a whole group has left the phone, the colour would single out nothing and only alarm.
  const isHighlighted = !item.isOnPhone && group.offPhoneItemCount < group.itemCount;
  const selection = { scope: 'item', itemId: item.id } as const;
  return (
    <View style={styles.row}>
      <View style={!hasLargeText && styles.line}>
        <View style={[styles.description, !hasLargeText && styles.flexible]}>
          <Thumbnail
            assetId={item.isOnPhone ? item.assetId : null}
            relativePath={item.relativePath}
            size={thumbnailSize}
          />
          <View style={styles.flexible}>
            <Text
              variant={isCompact ? 'captionStrong' : 'bodyStrong'}
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {item.fileName}
            </Text>
            <Text variant="caption" color={isHighlighted ? 'warning' : 'secondaryText'}>
              {item.isOnPhone ? 'Still on your phone' : 'No longer on your phone'}
            </Text>
          </View>
        </View>
        <View style={styles.buttons}>
          <Button
            label="Keep"
            accessibilityLabel={`Keep ${item.fileName}`}
            variant="secondary"
            size="small"
            onPress={() => {
              actions.keepItems(selection);
            }}
          />
          <IconButton
            label={`Delete from drive: ${item.fileName}`}
            icon={Trash}
            color="danger"
            onPress={() => {
              const confirmedCounts = { itemCount: 1, offPhoneItemCount: item.isOnPhone ? 0 : 1 };
              actions.deleteItems({ selection, confirmedCounts }, createItemConfirmation(item));
            }}
          />
        </View>
      </View>
      {item.isDamaged && (
        <Text variant="caption" color="danger" style={styles.error}>
          This copy is damaged or missing on the drive.
        </Text>
      )}
      {item.errorCode !== null && (
        <Text variant="caption" color="danger" style={styles.error}>
          {`Not deleted. ${getErrorMessage(item.errorCode, capabilities)}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingStart: spacing.lg, paddingEnd: spacing.xs, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  description: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end' },
  error: { paddingTop: spacing.sm, paddingEnd: spacing.md },
});
