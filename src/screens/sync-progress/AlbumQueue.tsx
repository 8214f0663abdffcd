import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import type { AlbumProgress, RunProgress } from '../../sync/types';
import { formatCount, formatQuantity } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';

const VISIBLE_ALBUM_COUNT = 3;

function formatAlbumProgress(album: AlbumProgress, isCurrent: boolean): string {
  if (album.processedItemCount === 0 && !isCurrent) return 'Waiting';
  return `${formatCount(album.backedUpItemCount)} of ${formatCount(album.itemCount)}`;
}

function AlbumState({ album, isCurrent }: { album: AlbumProgress; isCurrent: boolean }) {
  if (album.backedUpItemCount === album.itemCount) {
    return (
      <View accessible role="img" aria-label="Finished">
        <Icon icon={CircleCheck} size={20} color="success" />
      </View>
    );
  }
  return (
    <Text color={isCurrent ? 'text' : 'secondaryText'} align="right" isNumeric>
      {formatAlbumProgress(album, isCurrent)}
    </Text>
  );
}

/** The current album between its neighbours. */
export function AlbumQueue({ progress: { albums, currentAlbumId } }: { progress: RunProgress }) {
  if (albums.length === 0) return null;
  const currentIndex = albums.findIndex(({ albumId }) => albumId === currentAlbumId);
  const startIndex = Math.max(0, Math.min(currentIndex - 1, albums.length - VISIBLE_ALBUM_COUNT));
  const laterAlbumCount = albums.length - startIndex - VISIBLE_ALBUM_COUNT;
  return (
    <ListSection
      footnote={laterAlbumCount > 0 ? `Then ${formatQuantity(laterAlbumCount, 'more album')}` : undefined}
    >
      {albums.slice(startIndex, startIndex + VISIBLE_ALBUM_COUNT).map((album) => (
        <ListRow
          key={album.albumId}
          leading={<Thumbnail assetId={album.coverAssetId} size={34} radius={9} />}
          title={album.title}
          titleVariant="bodyStrong"
          titleLineCount={1}
          trailing={<AlbumState album={album} isCurrent={album.albumId === currentAlbumId} />}
        />
      ))}
    </ListSection>
  );
}
