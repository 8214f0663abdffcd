import Cloud from 'lucide-react-native/icons/cloud';
import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import { StyleSheet, View } from 'react-native';
import { ALL_PHOTOS_ID } from '../../library/allPhotos';
import type { AlbumSummary } from '../../library/types';
import { useRootNavigation } from '../../navigation/routes';
import { useActiveDestination } from '../../queries/useDestinations';
import { useCapabilities } from '../../queries/useDevice';
import { useRunActions } from '../../queries/useRunActions';
import { BackedUpCount } from '../../ui/BackedUpCount';
import { Banner } from '../../ui/Banner';
import { formatDrivePath } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { PermissionBanner } from '../../ui/PermissionNotice';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { FilterChips, getFilteredCount, type ItemFilter } from './FilterChips';

function ExportPath({ album }: { album: AlbumSummary }) {
  const destination = useActiveDestination();
  const { hasHiddenAlbum } = useCapabilities();
  const isAllPhotos = album.id === ALL_PHOTOS_ID;
  const relativePath = isAllPhotos ? `${album.directoryName}/YYYY/MM/` : `${album.directoryName}/`;
  const exclusions = "The Hidden album and Shared Albums aren't backed up.";
  return (
    <ListSection footnote={isAllPhotos && hasHiddenAlbum ? exclusions : undefined}>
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

function FilterNotice({ albumId, filter }: { albumId: string; filter: ItemFilter }) {
  const navigation = useRootNavigation();
  const { downloadCloudOriginals } = useRunActions();
  if (filter === 'cloudOnly') {
    const downloadOriginals = () => {
      downloadCloudOriginals(albumId);
    };
    return (
      <View style={styles.inset}>
        <Banner
          icon={Cloud}
          message="These aren't backed up: their originals are only in iCloud."
          action={{ label: 'Download originals from iCloud', onPress: downloadOriginals }}
        />
      </View>
    );
  }
  if (filter !== 'flagged') return null;
  const openFlagged = () => {
    navigation.navigate('Flagged');
  };
  return (
    <View style={styles.inset}>
      <Banner
        icon={Flag}
        message="These left the album. Their copies are still on your drive."
        action={{ label: 'Review flagged copies', onPress: openFlagged }}
      />
    </View>
  );
}

interface AlbumHeaderProps {
  album: AlbumSummary;
  filter: ItemFilter;
  onFilterChange: (filter: ItemFilter) => void;
}

export function AlbumHeader({ album, filter, onFilterChange }: AlbumHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={[styles.inset, styles.summary]}>
        <View>
          <Text role="heading" variant="largeTitle" numberOfLines={3}>
            {album.title}
          </Text>
          <BackedUpCount counts={album} variant="body" />
        </View>
        <PermissionBanner />
        <ExportPath album={album} />
      </View>
      {(filter !== 'all' || getFilteredCount(album, 'all') > 0) && (
        <FilterChips counts={album} selectedFilter={filter} onChange={onFilterChange} />
      )}
      {getFilteredCount(album, filter) > 0 && <FilterNotice albumId={album.id} filter={filter} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  inset: { paddingHorizontal: spacing.lg },
  summary: { gap: spacing.md },
});
