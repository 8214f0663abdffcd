import { StyleSheet, View } from 'react-native';
import { ALL_PHOTOS_ID } from '../../library/allPhotos';
import type { AlbumSummary } from '../../library/types';
import { useRootNavigation } from '../../navigation/routes';
import { useSetAlbumSelection } from '../../queries/useAlbums';
import { BackedUpCount } from '../../ui/BackedUpCount';
import { formatCount } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { Placeholder } from '../../ui/Placeholder';
import { UsageBar } from '../../ui/ProgressBar';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { useLayout } from '../../ui/useLayout';

const COVER_SIZE = 56;
const COMPACT_COVER_SIZE = 44;
export const ALBUM_ROW_HEIGHT = 77;

export function AlbumRow({ album }: { album: AlbumSummary }) {
  const navigation = useRootNavigation();
  const setAlbumSelection = useSetAlbumSelection();
  const { isCompact } = useLayout();
  const { id, title, isEnabled, coverAssetId, itemCount, backedUpCount, failedCount } = album;
  return (
    <ListRow
      title={title}
      titleVariant="headline"
      titleLineCount={2}
      subtitle={id === ALL_PHOTOS_ID ? 'Year/Month folders' : undefined}
      leading={<Thumbnail assetId={coverAssetId} size={isCompact ? COMPACT_COVER_SIZE : COVER_SIZE} />}
      control={
        <Switch
          label={`Back up ${title}`}
          isOn={isEnabled}
          onChange={(isOn) => {
            setAlbumSelection({ albumIds: [id], isEnabled: isOn });
          }}
        />
      }
      onPress={() => {
        navigation.navigate('AlbumDetail', { albumId: id });
      }}
    >
      <View style={styles.counts}>
        <BackedUpCount album={album} variant="caption" />
        {failedCount > 0 && (
          <Text variant="captionStrong" color="danger">
            {formatCount(failedCount)} failed
          </Text>
        )}
      </View>
      {isEnabled && backedUpCount < itemCount && (
        <View style={styles.bar}>
          <UsageBar height={4} segments={[{ fraction: backedUpCount / itemCount, color: 'accentFill' }]} />
        </View>
      )}
    </ListRow>
  );
}

export function AlbumRowPlaceholder() {
  return (
    <View style={styles.placeholder}>
      <Placeholder width={COVER_SIZE} height={COVER_SIZE} radius={radii.cover} />
      <View style={styles.placeholderTexts}>
        <Placeholder width="55%" height={16} />
        <Placeholder width="40%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  bar: { paddingTop: spacing.xs },
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  placeholderTexts: { flex: 1, gap: spacing.sm },
});
