import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { ALL_PHOTOS_ID } from '../../library/allPhotos';
import type { AlbumSummary } from '../../library/types';
import { useRootNavigation } from '../../navigation/routes';
import { useAllPhotosAlbum } from '../../queries/useAlbums';
import { useActiveDestination } from '../../queries/useDestinations';
import { useCapabilities } from '../../queries/useDevice';
import { useRunActions } from '../../queries/useRunActions';
import { BackedUpCount, isCoveredByAllPhotos } from '../../ui/BackedUpCount';
import { Banner } from '../../ui/Banner';
import { formatDrivePath } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { getLibraryExclusions } from '../../ui/libraryExclusions';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { PermissionBanner } from '../../ui/PermissionNotice';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { FilterChips, getFilteredCount, type ItemFilter } from './FilterChips';

const MAX_LARGE_TITLE_LENGTH = 24;

function ExportPath({ album }: { album: AlbumSummary }) {
  const destination = useActiveDestination();
  const exclusions = getLibraryExclusions(useCapabilities());
  const isAllPhotos = album.id === ALL_PHOTOS_ID;
  const relativePath = isAllPhotos ? `${album.directoryName}/YYYY/MM/` : `${album.directoryName}/`;
  const allPhotos = useAllPhotosAlbum();
  const pendingNote =
    allPhotos && isCoveredByAllPhotos(album, allPhotos)
      ? "Pending means not in this album's own folder."
      : undefined;

  return (
    <ListSection footnote={isAllPhotos ? exclusions : pendingNote}>
      <ListRow
        title="Export path"
        titleVariant="caption"
        titleColor="secondaryText"
        leading={<Icon icon={Folder} />}
      >
        <Text variant="bodyStrong">
          {formatDrivePath(destination ?? { volumeName: 'Your drive', displayPath: '/' }, relativePath)}
        </Text>
      </ListRow>
    </ListSection>
  );
}

function FilterNotice({
  albumId,
  filter,
}: {
  albumId: string;
  filter: Exclude<ItemFilter, 'all' | 'pending'>;
}) {
  const navigation = useRootNavigation();
  const { downloadCloudOriginals } = useRunActions();
  const notices: Record<typeof filter, ComponentProps<typeof Banner>> = {
    failed: { icon: CircleAlert, message: 'Tap an item to see why it failed.' },
    cloudOnly: {
      icon: Cloud,
      message: "These aren't backed up: their originals are only in iCloud.",
      action: {
        label: 'Download originals from iCloud',
        onPress: () => {
          downloadCloudOriginals(albumId);
        },
      },
    },
    flagged: {
      icon: Flag,
      message: 'These left the album. Their copies are still on your drive.',
      action: {
        label: 'Review flagged copies',
        onPress: () => {
          navigation.navigate('Flagged');
        },
      },
    },
  };
  return (
    <View style={styles.inset}>
      <Banner {...notices[filter]} />
    </View>
  );
}

interface AlbumHeaderProps {
  album: AlbumSummary;
  filter: ItemFilter;
  onFilterChange: (filter: ItemFilter) => void;
}

export function AlbumHeader({ album, filter, onFilterChange }: AlbumHeaderProps) {
  const { isWide } = useLayout();
  return (
    <View style={styles.header}>
      <View style={[styles.inset, styles.summary]}>
        <View style={isWide ? styles.wideSummary : styles.summary}>
          <View style={isWide && styles.column}>
            <Text
              role="heading"
              variant={album.title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
              numberOfLines={3}
            >
              {album.title}
            </Text>
            <BackedUpCount album={album} variant="body" />
          </View>
          <View style={isWide && styles.column}>
            <ExportPath album={album} />
          </View>
        </View>
        <PermissionBanner />
      </View>
      {(filter !== 'all' || getFilteredCount(album, 'all') > 0) && (
        <FilterChips counts={album} selectedFilter={filter} onChange={onFilterChange} />
      )}
      {filter !== 'all' && filter !== 'pending' && getFilteredCount(album, filter) > 0 && (
        <FilterNotice albumId={album.id} filter={filter} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  inset: { paddingHorizontal: spacing.lg },
  summary: { gap: spacing.md },
  wideSummary: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
});
