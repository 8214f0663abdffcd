import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { MIN_TOUCH_SIZE, radii, spacing, typography, useColors } from '../../ui/theme';

interface SearchFieldProps {
  searchText: string;
  onChange: (searchText: string) => void;
}

export function SearchField({ searchText, onChange }: SearchFieldProps) {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.separator }]}>
      <Icon icon={Search} size={18} />
      <TextInput
        role="searchbox"
        aria-label="Search albums"
        placeholder="Search albums"
        placeholderTextColor={colors.secondaryText}
        value={searchText}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {searchText !== '' && (
        <IconButton
          label="Clear search"
          icon={CircleX}
          onPress={() => {
            onChange('');
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radii.cover,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0, fontSize: typography.label.fontSize },
});
