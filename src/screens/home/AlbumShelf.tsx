import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import type { AlbumSummary } from '../../library/types';
import { useRootNavigation } from '../../navigation/routes';
import { useAlbums } from '../../queries/useAlbums';
import { BackedUpCount } from '../../ui/BackedUpCount';
import { formatQuantity } from '../../ui/format';
import { Text } from '../../ui/Text';
import { PRESSED_OPACITY, radii, spacing } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';

const MAX_ALBUM_COUNT = 12;
const COVER_SIZE = 156;

function AlbumCover({ album }: { album: AlbumSummary }) {
  const navigation = useRootNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => {
        navigation.navigate('AlbumDetail', { albumId: album.id });
      }}
      style={({ pressed }) => [styles.album, pressed && styles.pressed]}
    >
      <Thumbnail assetId={album.coverAssetId} size={COVER_SIZE} radius={radii.button} />
      <View>
        <Text variant="bodyStrong" numberOfLines={1}>
          {album.title}
        </Text>
        {album.isEnabled ? (
          <BackedUpCount album={album} variant="caption" />
        ) : (
          <Text variant="caption" color="secondaryText">
            {formatQuantity(album.itemCount, 'item')}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

/** The first albums, led by the selected ones with their status. Only the wide layout has room for it. */
export function AlbumShelf() {
  const albums = useAlbums()?.filter(({ itemCount }) => itemCount > 0) ?? [];
  if (albums.length === 0) return null;
  const orderedAlbums = [
    ...albums.filter(({ isEnabled }) => isEnabled),
    ...albums.filter(({ isEnabled }) => !isEnabled),
  ];
  return (
    <View style={styles.shelf}>
      <Text role="heading" variant="statistic">
        Your albums
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.albums}>
        {orderedAlbums.slice(0, MAX_ALBUM_COUNT).map((album) => (
          <AlbumCover key={album.id} album={album} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { gap: spacing.md, paddingTop: spacing.md },
  albums: { gap: spacing.md },
  album: { width: COVER_SIZE, gap: spacing.sm },
  pressed: { opacity: PRESSED_OPACITY },
});
