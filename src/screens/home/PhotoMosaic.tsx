import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../ui/format';
import { PhotosOnDrive } from '../../ui/illustrations/DriveIllustration';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { useLayout } from '../../ui/useLayout';

const GAP = 2;

export function useMosaicHeight(): number {
  const { isWide, isCompact } = useLayout();
  if (isWide) return 256;
  return isCompact ? 120 : 164;
}

/** The first photo fills a column; the others share up to two columns of two. */
function splitIntoColumns(assetIds: string[]): string[][] {
  return [assetIds.slice(0, 1), assetIds.slice(1, 3), assetIds.slice(3, 5)].filter(
    (column) => column.length > 0,
  );
}

interface PhotoMosaicProps {
  assetIds: string[];
  /** How many photos `assetIds` stands for. The rest is shown as "+279" on the last one. */
  totalCount?: number;
}

export function PhotoMosaic({ assetIds, totalCount = 0 }: PhotoMosaicProps) {
  const height = useMosaicHeight();
  if (assetIds.length === 0) {
    return (
      <View style={[styles.illustration, { height }]}>
        <PhotosOnDrive height={height - spacing.xl} light="off" />
      </View>
    );
  }
  const hiddenCount = totalCount - assetIds.length;
  return (
    <View aria-hidden style={[styles.mosaic, { height }]}>
      {splitIntoColumns(assetIds).map((column, columnIndex) => (
        <View key={columnIndex} style={[styles.column, columnIndex === 0 && styles.leadColumn]}>
          {column.map((assetId) => (
            <View key={assetId} style={styles.cell}>
              <Thumbnail
                assetId={assetId}
                size={columnIndex === 0 ? height * 1.2 : height * 0.6}
                radius={0}
                style={styles.photo}
              />
              {hiddenCount > 0 && assetId === assetIds.at(-1) && (
                <View style={[styles.photo, styles.scrim]}>
                  <Text
                    variant={hiddenCount < 10_000 ? 'headline' : 'captionStrong'}
                    color="onFill"
                    maxFontSizeMultiplier={1}
                    isNumeric
                  >
                    +{formatCount(hiddenCount)}
                  </Text>
                </View>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { justifyContent: 'flex-end' },
  mosaic: { flexDirection: 'row', gap: GAP },
  column: { flex: 1, gap: GAP },
  leadColumn: { flex: 2 },
  cell: { flex: 1 },
  photo: { position: 'absolute', width: '100%', height: '100%' },
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: 'rgba(11, 13, 18, 0.6)' },
});
