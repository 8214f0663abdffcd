import { StyleSheet, View } from 'react-native';
import { formatCount } from './format';
import { Text } from './Text';
import { spacing, type ColorName } from './theme';

export interface Stat {
  label: string;
  count: number;
  color?: ColorName;
}

interface StatRowProps {
  stats: Stat[];
  align?: 'left' | 'center';
}

/** Each figure has the accessible name "Copied: 96". */
export function StatRow({ stats, align = 'center' }: StatRowProps) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, count, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatCount(count)}`}
          style={styles.stat}
        >
          <Text variant="statistic" color={color} align={align} isNumeric>
            {formatCount(count)}
          </Text>
          <Text variant="caption" color="secondaryText" align={align}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stat: { flexGrow: 1, minWidth: '20%' },
});
