import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import beachPhoto from '../images/beach.jpg';
import dunePhoto from '../images/dune.jpg';
import lakePhoto from '../images/lake.jpg';
import { shadows, useColors } from '../theme';
import { Thumbnail } from '../Thumbnail';

// Back to front. `offset` is in widths of the front photo.
const SLOTS = [
  { assetIndex: 1, samplePhoto: dunePhoto, offset: -0.6, rotation: '-11deg', scale: 0.86 },
  { assetIndex: 2, samplePhoto: beachPhoto, offset: 0.6, rotation: '11deg', scale: 0.86 },
  { assetIndex: 0, samplePhoto: lakePhoto, offset: 0, rotation: '0deg', scale: 1 },
];
const ASPECT_RATIO = 0.82;

interface PhotoStackProps {
  /** Up to three, the front one first. With none, the bundled sample photos are shown. */
  assetIds?: string[];
  /** Of the front photo. The stack is about 1.75 times as wide. */
  height: number;
  /** Centred on the bottom edge, such as an `IconDisc`. */
  badge?: ReactNode;
}

export function PhotoStack({ assetIds = [], height, badge }: PhotoStackProps) {
  const colors = useColors();
  const width = height * ASPECT_RATIO;
  const radius = height * 0.09;
  const frameStyle = { width, height, borderRadius: radius + 4, backgroundColor: colors.onFill };
  const slots = SLOTS.filter(({ assetIndex }) => assetIds.length === 0 || assetIndex < assetIds.length);
  return (
    <View aria-hidden style={[styles.stack, { height: height + (badge ? 20 : 0) }]}>
      {slots.map(({ assetIndex, samplePhoto, offset, rotation, scale }) => {
        const assetId = assetIds[assetIndex];
        const transform = [
          { translateX: offset * width },
          { translateY: Math.abs(offset) * height * 0.08 },
          { rotate: rotation },
          { scale },
        ];
        return (
          <View key={assetIndex} style={[styles.frame, frameStyle, { transform }]}>
            {assetId === undefined ? (
              <Image source={samplePhoto} style={[styles.photo, { borderRadius: radius }]} />
            ) : (
              <Thumbnail assetId={assetId} size={height} radius={radius} style={styles.photo} />
            )}
          </View>
        );
      })}
      {badge && <View style={styles.badge}>{badge}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: 'stretch', alignItems: 'center' },
  frame: { position: 'absolute', top: 0, padding: 4, boxShadow: shadows.illustration },
  photo: { width: '100%', height: '100%' },
  badge: { position: 'absolute', bottom: 0 },
});
