import { ActivityIndicator } from 'react-native';
import { useColors, type ColorName } from './theme';

/** Decorative: the text beside it says what is in progress. */
export function Spinner({ color = 'secondaryText' }: { color?: ColorName }) {
  return <ActivityIndicator aria-hidden color={useColors()[color]} />;
}
