import { View, type DimensionValue } from 'react-native';
import { useColors } from './theme';

interface PlaceholderProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** Takes the space of content that is still loading. */
export function Placeholder({ width = '100%', height, radius = 6 }: PlaceholderProps) {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: useColors().separator }} />;
}
