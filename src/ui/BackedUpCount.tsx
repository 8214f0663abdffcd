import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import type { AlbumSummary } from '../library/types';
import { useAllPhotosAlbum } from '../queries/useAlbums';
import { useBackupStatus, useIsStatusConfirmed } from '../queries/useBackupStatus';
import { formatCount, formatQuantity } from './format';
import { Icon } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';

function isFullyBackedUp({ backedUpCount, itemCount }: AlbumSummary): boolean {
  return itemCount > 0 && backedUpCount === itemCount;
}

/** Whether All Photos backs up the album's items in place of a directory of its own. */
export function isCoveredByAllPhotos(album: AlbumSummary, allPhotos: AlbumSummary): boolean {
  return allPhotos.isEnabled && !album.isEnabled && album.itemCount > 0 && !isFullyBackedUp(album);
}

function describeCount(album: AlbumSummary, allPhotos?: AlbumSummary): { label: string; isFull: boolean } {
  const { backedUpCount, itemCount } = album;
  if (allPhotos === undefined || !isCoveredByAllPhotos(album, allPhotos)) {
    const label = `${formatCount(backedUpCount)} / ${formatCount(itemCount)} backed up`;
    return { label, isFull: isFullyBackedUp(album) };
  }
  // A partial count of All Photos does not say which of this album's items are on the drive.
  return isFullyBackedUp(allPhotos)
    ? { label: `${formatCount(itemCount)} backed up in All\u00A0Photos`, isFull: true }
    : { label: `${formatQuantity(itemCount, 'item')} · part of All\u00A0Photos`, isFull: false };
}

interface BackedUpCountProps {
  album: AlbumSummary;
  variant: 'caption' | 'body';
}

/** "812 / 840 backed up", with a check mark only when the album is known to be complete. */
export function BackedUpCount({ album, variant }: BackedUpCountProps) {
  const { label, isFull } = describeCount(album, useAllPhotosAlbum());
  const isComplete = useIsStatusConfirmed() && isFull;
  const isUncounted = useBackupStatus()?.hasScanned === false;
  return (
    <View style={styles.row}>
      {isComplete && <Icon icon={CircleCheck} size={variant === 'body' ? 16 : 14} color="success" />}
      <Text variant={variant} color={isComplete ? 'success' : 'secondaryText'}>
        {isUncounted ? 'Not counted yet' : label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
});
