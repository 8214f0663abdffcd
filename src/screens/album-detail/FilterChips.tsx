import { Pressable, StyleSheet, View } from 'react-native';
import type { AlbumItemQuery, ItemCounts } from '../../library/types';
import { formatCount } from '../../ui/format';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing, useColors } from '../../ui/theme';
import { STATUS_BADGES } from './itemLabels';

export type ItemFilter = AlbumItemQuery['filter'];

const FILTERS: ItemFilter[] = ['all', 'pending', 'failed', 'cloudOnly', 'flagged'];

export function getFilteredCount(counts: ItemCounts, filter: ItemFilter): number {
  return filter === 'all' ? counts.itemCount + counts.flaggedCount : counts[`${filter}Count`];
}

interface FilterChipsProps {
  counts: ItemCounts;
  selectedFilter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

export function FilterChips({ counts, selectedFilter, onChange }: FilterChipsProps) {
  const colors = useColors();
  const filters = FILTERS.filter(
    (filter) => filter !== 'cloudOnly' || counts.cloudOnlyCount > 0 || filter === selectedFilter,
  );
  return (
    <View role="radiogroup" aria-label="Show" style={styles.chips}>
      {filters.map((filter) => {
        const isSelected = filter === selectedFilter;
        return (
          <Pressable
            key={filter}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              onChange(filter);
            }}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}>
              <Text variant="captionStrong" color={isSelected ? 'background' : 'text'}>
                {filter === 'all'
                  ? 'All'
                  : `${STATUS_BADGES[filter].label} ${formatCount(getFilteredCount(counts, filter))}`}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingHorizontal: spacing.lg },
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
