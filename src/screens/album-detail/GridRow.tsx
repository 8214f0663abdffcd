import { Pressable, StyleSheet, View } from 'react-native';
import type { AlbumItem, AlbumItemQuery } from '../../library/types';
import { useRootNavigation } from '../../navigation/routes';
import { useAlbumItems } from '../../queries/useAlbums';
import { formatDate, formatVideoDuration } from '../../ui/format';
import { IconDisc } from '../../ui/Icon';
import { Placeholder } from '../../ui/Placeholder';
import { Text } from '../../ui/Text';
import { PRESSED_OPACITY, tones } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { MEDIA_TYPE_LABELS, STATUS_BADGES } from './itemLabels';

export const GRID_GAP = 2;
const ROWS_PER_PAGE = 20;

function getMediaTag({ mediaType, durationMs }: AlbumItem): string | null {
  return { photo: null, livePhoto: 'LIVE', rawPhoto: 'RAW', video: formatVideoDuration(durationMs) }[
    mediaType
  ];
}

interface GridCellProps {
  albumId: string;
  item: AlbumItem;
  size: number;
}

function GridCell({ albumId, item, size }: GridCellProps) {
  const navigation = useRootNavigation();
  const { assetId, mediaType, creationDate, isOnPhone, relativePath, status } = item;
  const { label, icon, tone } = STATUS_BADGES[status];
  const mediaTag = getMediaTag(item);
  const mediaLabel =
    mediaType === 'video' ? `Video, ${formatVideoDuration(item.durationMs)}` : MEDIA_TYPE_LABELS[mediaType];
  return (
    <Pressable
      role="button"
      aria-label={`${mediaLabel}, ${creationDate === null ? 'no date' : formatDate(creationDate)}, ${label}`}
      onPress={() => {
        navigation.navigate('ItemSheet', { albumId, assetId });
      }}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Thumbnail assetId={isOnPhone ? assetId : null} relativePath={relativePath} size={size} radius={0} />
      {mediaTag !== null && (
        <View aria-hidden style={styles.tag}>
          <Text variant="tag" color="onFill">
            {mediaTag}
          </Text>
        </View>
      )}
      <View style={styles.badge}>
        <IconDisc icon={icon} tone={tone} />
      </View>
    </Pressable>
  );
}

export interface Grid extends Pick<AlbumItemQuery, 'albumId' | 'filter'> {
  itemCount: number;
  columnCount: number;
  cellSize: number;
}

/** Each row reads the page that it lies in, so only the pages of mounted rows are in memory. */
export function GridRow({ grid, rowIndex }: { grid: Grid; rowIndex: number }) {
  const { albumId, filter, itemCount, columnCount, cellSize } = grid;
  const pageSize = ROWS_PER_PAGE * columnCount;
  const firstItemIndex = rowIndex * columnCount;
  const indexInPage = firstItemIndex % pageSize;
  const page = useAlbumItems({ albumId, filter, offset: firstItemIndex - indexInPage, limit: pageSize });
  return (
    <View style={styles.row}>
      {Array.from({ length: Math.min(columnCount, itemCount - firstItemIndex) }, (_, columnIndex) => {
        const item = page?.[indexInPage + columnIndex];
        return item ? (
          <GridCell key={item.assetId} albumId={albumId} item={item} size={cellSize} />
        ) : (
          <Placeholder key={columnIndex} width={cellSize} height={cellSize} radius={0} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GRID_GAP, paddingBottom: GRID_GAP },
  pressed: { opacity: PRESSED_OPACITY },
  tag: {
    position: 'absolute',
    top: 6,
    start: 6,
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: tones.neutral.fill,
  },
  badge: { position: 'absolute', bottom: 6, end: 6 },
});
