import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { shadows } from '../theme';
import { PhotoStack } from './PhotoStack';

const LIGHT_COLORS = { on: '#4CD08C', off: '#9BA4B3', warning: '#FFB75C' };
export type DriveLight = keyof typeof LIGHT_COLORS;

interface DriveIllustrationProps {
  width: number;
  light: DriveLight;
}

export function DriveIllustration({ width, light }: DriveIllustrationProps) {
  const gradientId = useId();
  const height = width * 0.6;
  return (
    <View aria-hidden style={[styles.drive, { width, height, borderRadius: width * 0.14 }]}>
      <Svg width={width} height={height} viewBox="0 0 150 90">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor="#4A556E" />
            <Stop offset="1" stopColor="#1E2433" />
          </LinearGradient>
        </Defs>
        <Rect width={150} height={90} rx={21} fill={`url(#${gradientId})`} />
        <Rect
          transform="translate(0.5 0.5)"
          width={149}
          height={89}
          rx={20.5}
          fill="none"
          stroke="#FFFFFF"
          strokeOpacity={0.12}
        />
        <Path
          d="M22 25v40M32 25v40M42 25v40"
          stroke="#FFFFFF"
          strokeOpacity={0.18}
          strokeWidth={3}
          strokeLinecap="round"
        />
        {light !== 'off' && <Circle cx={129} cy={70} r={8} fill={LIGHT_COLORS[light]} fillOpacity={0.18} />}
        <Circle cx={129} cy={70} r={4} fill={LIGHT_COLORS[light]} />
      </Svg>
    </View>
  );
}

interface PhotosOnDriveProps {
  assetIds?: string[];
  /** Of the whole illustration, which is about 1.35 times as wide. */
  height: number;
  light: DriveLight;
}

export function PhotosOnDrive({ assetIds, height, light }: PhotosOnDriveProps) {
  return (
    <View style={[styles.composition, { height }]}>
      <PhotoStack assetIds={assetIds} height={height * 0.74} />
      <View style={styles.driveInFront}>
        <DriveIllustration width={height * 0.64} light={light} />
      </View>
    </View>
  );
}

/** A drive with its cable pulled out, 280 by 150 pt. */
export function UnpluggedDrive({ light = 'warning' }: { light?: DriveLight }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.unplugged}>
      <Svg width={122} height={150} viewBox="0 0 122 150">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor="#97A1B3" stopOpacity={0} />
            <Stop offset="0.45" stopColor="#97A1B3" />
          </LinearGradient>
        </Defs>
        <Path d="M0 122C42 122 28 68 70 68" fill="none" stroke={`url(#${gradientId})`} strokeWidth={7} />
        <Rect transform="translate(98 60)" width={20} height={16} rx={5} fill="#B9C0CC" />
        <Rect transform="translate(64 55)" width={40} height={26} rx={8} fill="#4A556E" />
      </Svg>
      <View style={styles.tilted}>
        <DriveIllustration width={144} light={light} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drive: { boxShadow: shadows.illustration },
  composition: { alignSelf: 'stretch', alignItems: 'center' },
  driveInFront: { position: 'absolute', bottom: 0 },
  unplugged: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: 14 },
  tilted: { transform: [{ rotate: '6deg' }] },
});
