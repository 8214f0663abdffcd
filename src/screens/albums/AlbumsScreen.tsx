import { LegendList } from '@legendapp/list/react-native';
import Images from 'lucide-react-native/icons/images';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ALL_PHOTOS_ID } from '../../library/allPhotos';
import type { AlbumSummary } from '../../library/types';
import { useAlbums, useSetAlbumSelection } from '../../queries/useAlbums';
import { useBackupStatus, useStatusRefresh } from '../../queries/useBackupStatus';
import { usePermission } from '../../queries/usePermission';
import { TextButton } from '../../ui/Button';
import { CardRow } from '../../ui/CardRow';
import { EmptyState } from '../../ui/EmptyState';
import { formatBytes, formatCount, formatQuantity } from '../../ui/format';
import { ListSection, SectionTitle } from '../../ui/ListSection';
import { PermissionBanner } from '../../ui/PermissionNotice';
import { ScreenFrame, ScreenTitle, useContentStyle } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ALBUM_ROW_HEIGHT, AlbumRow, AlbumRowPlaceholder } from './AlbumRow';
import { matchesSearch } from './albumSearch';
import { SearchField } from './SearchField';

function SelectAllButton({ albums }: { albums: AlbumSummary[] }) {
  const setAlbumSelection = useSetAlbumSelection();
  const isEverySelected = albums.every(({ isEnabled }) => isEnabled);
  return (
    <TextButton
      label={isEverySelected ? 'Deselect all' : 'Select all'}
      onPress={() => {
        setAlbumSelection({ albumIds: albums.map(({ id }) => id), isEnabled: !isEverySelected });
      }}
    />
  );
}

/** How albums relate to All Photos while it is selected. */
function getOverlapNote(userAlbums: AlbumSummary[]): string | undefined {
  if (userAlbums.length === 0) return undefined;
  const duplicateByteCount = userAlbums
    .filter(({ isEnabled }) => isEnabled)
    .reduce((sum, album) => sum + album.estimatedByteCount, 0);
  return duplicateByteCount === 0
    ? 'This includes the photos in your albums. Select an album to also give it a folder of its own.'
    : `Photos in the albums you selected are stored twice, which takes about ${formatBytes(duplicateByteCount)} more.`;
}

function AllPhotosSection({
  allPhotos,
  userAlbums,
}: {
  allPhotos: AlbumSummary;
  userAlbums: AlbumSummary[];
}) {
  return (
    <ListSection footnote={allPhotos.isEnabled ? getOverlapNote(userAlbums) : undefined}>
      <AlbumRow album={allPhotos} />
    </ListSection>
  );
}

function NoAlbums() {
  const permission = usePermission();
  const hasScanned = useBackupStatus()?.hasScanned;
  // Without full access the phone may have albums that the app cannot see.
  if (permission === 'limited') {
    return (
      <EmptyState
        icon={Images}
        tone="neutral"
        title="No albums to show"
        message="Your phone may hide albums until the app has full access."
      />
    );
  }
  if (permission !== 'full' && permission !== 'redacted') return null;
  if (!hasScanned) return <AlbumsPlaceholder />;
  return <EmptyState icon={Images} title="No albums yet — All Photos is still available." />;
}

function AlbumsPlaceholder() {
  return (
    <View accessible role="progressbar" aria-label="Loading albums">
      <ListSection>
        {Array.from({ length: 6 }, (_, index) => (
          <AlbumRowPlaceholder key={index} />
        ))}
      </ListSection>
    </View>
  );
}

export function AlbumsScreen() {
  const albums = useAlbums();
  const { isRefreshing, onRefresh } = useStatusRefresh();
  const contentStyle = useContentStyle();
  const [searchText, setSearchText] = useState('');

  const isSearching = searchText.trim() !== '';
  const allPhotos = albums?.find(({ id }) => id === ALL_PHOTOS_ID);
  const userAlbums = albums?.filter(({ id }) => id !== ALL_PHOTOS_ID) ?? [];
  const selectedAlbums = userAlbums.filter(({ isEnabled }) => isEnabled);
  const listedAlbums = isSearching
    ? (albums ?? []).filter(({ title }) => matchesSearch(title, searchText))
    : userAlbums;
  const listTitle = isSearching
    ? formatQuantity(listedAlbums.length, 'result')
    : `My albums · ${formatCount(selectedAlbums.length)} of ${formatCount(userAlbums.length)} selected`;

  useAnnouncement(isSearching ? listTitle : null);

  function renderEmptyList() {
    if (albums === undefined) return <AlbumsPlaceholder />;
    if (!isSearching) return <NoAlbums />;
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No albums found"
        message={`No album name contains "${searchText.trim()}".`}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <ScreenTitle
        title="Albums"
        accessory={listedAlbums.length > 0 && <SelectAllButton albums={listedAlbums} />}
      />
      <SearchField searchText={searchText} onChange={setSearchText} />
      {!isSearching && <PermissionBanner />}
      {!isSearching && allPhotos && <AllPhotosSection allPhotos={allPhotos} userAlbums={userAlbums} />}
      {listedAlbums.length > 0 && <SectionTitle>{listTitle}</SectionTitle>}
    </View>
  );

  return (
    <ScreenFrame kind="tab">
      <LegendList
        data={listedAlbums}
        extraData={listedAlbums.length}
        keyExtractor={({ id }) => id}
        estimatedItemSize={ALBUM_ROW_HEIGHT}
        recycleItems={false}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === listedAlbums.length - 1}>
            <AlbumRow album={item} />
          </CardRow>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyList()}
        contentContainerStyle={contentStyle}
        style={styles.list}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
