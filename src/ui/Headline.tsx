import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { spacing } from './theme';

interface HeadlineProps {
  title: string;
  message?: string;
  /** Limits each text, so that nothing below moves when it changes. */
  numberOfLines?: number;
  variant?: 'largeTitle' | 'title';
}

/** The centred title and sentence below an illustration. */
export function Headline({ title, message, numberOfLines, variant = 'title' }: HeadlineProps) {
  return (
    <View style={styles.headline}>
      <Text role="heading" variant={variant} align="center" numberOfLines={numberOfLines}>
        {title}
      </Text>
      {message !== undefined && (
        <Text
          variant={variant === 'largeTitle' ? 'label' : 'body'}
          color="secondaryText"
          align="center"
          numberOfLines={numberOfLines}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.sm },
});
