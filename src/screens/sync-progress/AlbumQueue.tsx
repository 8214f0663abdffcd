import type { AlbumProgress, RunProgress } from '../../sync/types';
import { formatCount, formatQuantity } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';

const VISIBLE_ALBUM_COUNT = 3;

/** A finished album gets no success mark: `processedItemCount` includes failed items. */
function formatAlbumProgress(album: AlbumProgress, currentAlbumId: string | null): string {
  if (album.processedItemCount >= album.itemCount) return 'Finished';
  if (album.processedItemCount === 0 && album.albumId !== currentAlbumId) return 'Waiting';
  return `${formatCount(album.processedItemCount)} of ${formatCount(album.itemCount)}`;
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
          trailing={
            <Text color={album.albumId === currentAlbumId ? 'text' : 'secondaryText'} align="right" isNumeric>
              {formatAlbumProgress(album, currentAlbumId)}
            </Text>
          }
        />
      ))}
    </ListSection>
  );
}
