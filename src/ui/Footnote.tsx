import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';

/** A short centred remark below a card or a button. */
export function Footnote({ icon, children }: { icon?: IconComponent; children: string }) {
  return (
    <View style={styles.footnote}>
      {icon && <Icon icon={icon} size={14} />}
      <Text variant="caption" color="secondaryText" align="center">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
});
