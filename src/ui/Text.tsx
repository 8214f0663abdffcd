import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors, type ColorName, type TextVariant } from './theme';

// Titles are already large. Scaled further, one word no longer fits a 320 pt line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { largeTitle: 1.4, title: 1.6, tag: 1.3 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** The default is explicit so that a right-to-left album title lines up with the text below it. */
  align?: 'left' | 'center' | 'right';
  /** Uses tabular numerals, for a counter that changes in place. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  isNumeric,
  style,
  ...textProps
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      // Both avoid a last line of one word.
      lineBreakStrategyIOS="push-out"
      textBreakStrategy={align === 'center' ? 'balanced' : 'highQuality'}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        styles.text,
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  numeric: { fontVariant: ['tabular-nums'] },
});
