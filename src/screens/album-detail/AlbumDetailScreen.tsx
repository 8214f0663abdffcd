import { LegendList } from '@legendapp/list/react-native';
import Images from 'lucide-react-native/icons/images';
import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { AlbumSummary } from '../../library/types';
import { HeaderItem } from '../../navigation/HeaderItem';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes';
import { useAlbums, useSetAlbumSelection } from '../../queries/useAlbums';
import { useStatusRefresh } from '../../queries/useBackupStatus';
import { EmptyState } from '../../ui/EmptyState';
import { Placeholder } from '../../ui/Placeholder';
import { Screen, ScreenFrame } from '../../ui/Screen';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { AlbumActions } from './AlbumActions';
import { AlbumHeader } from './AlbumHeader';
import { getFilteredCount, type ItemFilter } from './FilterChips';
import { GRID_GAP, GridRow, type Grid } from './GridRow';

const MIN_COLUMN_COUNT = 3;
const MIN_CELL_SIZE = 140;

const EMPTY_FILTER_TEXTS: Record<ItemFilter, { title: string; message: string }> = {
  all: { title: 'Nothing here yet', message: "This album's photos show up here." },
  pending: {
    title: 'Nothing pending',
    message: 'Items waiting for a sync show up here.',
  },
  failed: { title: 'Nothing failed', message: "Items that can't be copied show up here." },
  cloudOnly: {
    title: 'Nothing waiting in iCloud',
    message: 'Originals that a sync found only in iCloud show up here.',
  },
  flagged: { title: 'Nothing flagged', message: 'Copies of photos that have left this album show up here.' },
};

function useGrid(album: AlbumSummary, filter: ItemFilter): Grid {
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const itemCount = getFilteredCount(album, filter);
  return useMemo(() => {
    const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_CELL_SIZE));
    const cellSize = (width - GRID_GAP * (columnCount - 1)) / columnCount;
    return { albumId: album.id, filter, itemCount, columnCount, cellSize };
  }, [album.id, filter, itemCount, width]);
}

function useSelectionSwitch({ id, isEnabled }: AlbumSummary): void {
  const navigation = useRootNavigation();
  const setAlbumSelection = useSetAlbumSelection();
  useLayoutEffect(() => {
    navigation.setOptions({
      // iOS 26 would put the label and the switch in one glass capsule.
      headerRightBackgroundVisible: false,
      headerRight: () => (
        <HeaderItem>
          <Text aria-hidden color="secondaryText" maxFontSizeMultiplier={1.3}>
            Include in Sync All
          </Text>
          <Switch
            label="Include in Sync All"
            isOn={isEnabled}
            onChange={(isOn) => {
              setAlbumSelection({ albumIds: [id], isEnabled: isOn });
            }}
          />
        </HeaderItem>
      ),
    });
    return () => {
      navigation.setOptions({ headerRight: undefined });
    };
  }, [navigation, id, isEnabled, setAlbumSelection]);
}

function AlbumGrid({ album }: { album: AlbumSummary }) {
  const [filter, setFilter] = useState<ItemFilter>('all');
  const { isRefreshing, onRefresh } = useStatusRefresh();
  const grid = useGrid(album, filter);
  const rowCount = Math.ceil(grid.itemCount / grid.columnCount);
  const rowIndices = useMemo(() => Array.from({ length: rowCount }, (_, rowIndex) => rowIndex), [rowCount]);
  useSelectionSwitch(album);
  return (
    <ScreenFrame footer={<AlbumActions album={album} />}>
      <LegendList
        // A rotation changes every row's fixed size, which the list caches.
        key={grid.cellSize}
        data={rowIndices}
        extraData={grid}
        keyExtractor={String}
        getFixedItemSize={() => grid.cellSize + GRID_GAP}
        recycleItems
        renderItem={({ item: rowIndex }) => <GridRow grid={grid} rowIndex={rowIndex} />}
        ListHeaderComponent={<AlbumHeader album={album} filter={filter} onFilterChange={setFilter} />}
        ListEmptyComponent={<EmptyState icon={Images} tone="neutral" {...EMPTY_FILTER_TEXTS[filter]} />}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        style={styles.list}
      />
    </ScreenFrame>
  );
}

export function AlbumDetailScreen({ navigation, route }: RootScreenProps<'AlbumDetail'>) {
  const { albumId } = route.params;
  const albums = useAlbums();
  const album = albums?.find(({ id }) => id === albumId);
  if (album) return <AlbumGrid album={album} />;
  return (
    <Screen>
      {albums === undefined ? (
        <View accessible role="progressbar" aria-label="Loading album" style={styles.placeholder}>
          <Placeholder width="55%" height={32} />
          <Placeholder height={60} radius={radii.card} />
        </View>
      ) : (
        <EmptyState
          icon={Images}
          tone="neutral"
          title="This album is no longer available"
          message="It was deleted from your phone, or the app can no longer see it."
          action={{
            label: 'Back to Albums',
            onPress: () => {
              navigation.goBack();
            },
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  placeholder: { gap: spacing.xl },
});
