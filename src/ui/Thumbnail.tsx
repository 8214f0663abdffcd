import ImageIcon from 'lucide-react-native/icons/image';
import { Image, PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useThumbnailUri, type ThumbnailSource } from '../queries/useThumbnailUri';
import { Icon } from './Icon';
import { radii, useColors } from './theme';

// Few distinct sizes, so that screens share the native thumbnail cache.
const PIXEL_SIZE_STEP = 192;

interface ThumbnailProps extends ThumbnailSource {
  /** In points: the side of the square, or the longer side when `style` sets another shape. */
  size: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** The asset's picture, else that of its file on the drive, else a neutral icon. Decorative. */
export function Thumbnail({ assetId, relativePath, size, radius = radii.cover, style }: ThumbnailProps) {
  const colors = useColors();
  const pixelSize = Math.ceil((size * PixelRatio.get()) / PIXEL_SIZE_STEP) * PIXEL_SIZE_STEP;
  const uri = useThumbnailUri({ assetId, relativePath }, pixelSize);
  const shape = { width: size, height: size, borderRadius: radius };
  return (
    <View aria-hidden style={[styles.frame, shape, { backgroundColor: colors.separator }, style]}>
      {typeof uri === 'string' && (
        <Image source={{ uri }} accessibilityIgnoresInvertColors style={StyleSheet.absoluteFill} />
      )}
      {uri === null && <Icon icon={ImageIcon} size={Math.min(size * 0.4, 32)} strokeWidth={1.6} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
