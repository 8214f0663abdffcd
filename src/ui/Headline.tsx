import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { spacing } from './theme';

interface HeadlineProps {
  title: string;
  message: string;
  variant?: 'largeTitle' | 'title';
}

/** The centred title and sentence below an illustration. */
export function Headline({ title, message, variant = 'title' }: HeadlineProps) {
  return (
    <View style={styles.headline}>
      <Text role="heading" variant={variant} align="center">
        {title}
      </Text>
      <Text variant={variant === 'largeTitle' ? 'label' : 'body'} color="secondaryText" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.sm },
});
