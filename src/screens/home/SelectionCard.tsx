import { ALL_PHOTOS_ID } from '../../library/allPhotos';
import type { AlbumSummary } from '../../library/types';
import { useRootNavigation } from '../../navigation/routes';
import { useAlbums } from '../../queries/useAlbums';
import { formatBytes, formatQuantity } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Thumbnail } from '../../ui/Thumbnail';

function formatSelection(firstAlbum: AlbumSummary, albumCount: number): string {
  if (albumCount === 1) return firstAlbum.title;
  if (firstAlbum.id !== ALL_PHOTOS_ID) return formatQuantity(albumCount, 'album');
  return `${firstAlbum.title} and ${formatQuantity(albumCount - 1, 'album')}`;
}

/** Before the first sync to a drive: what Sync All will copy. */
export function SelectionCard() {
  const navigation = useRootNavigation();
  const selectedAlbums = useAlbums()?.filter(({ isEnabled }) => isEnabled) ?? [];
  const byteCount = selectedAlbums.reduce((sum, album) => sum + album.estimatedByteCount, 0);
  const [firstAlbum] = selectedAlbums;
  if (firstAlbum === undefined || byteCount === 0) return null;
  return (
    <ListSection title="Selected for backup">
      <ListRow
        title={formatSelection(firstAlbum, selectedAlbums.length)}
        titleVariant="headline"
        titleLineCount={2}
        subtitle={`About ${formatBytes(byteCount)}`}
        leading={<Thumbnail assetId={firstAlbum.coverAssetId} size={48} />}
        onPress={() => {
          navigation.navigate('Tabs', { screen: 'Albums' });
        }}
      />
    </ListSection>
  );
}
