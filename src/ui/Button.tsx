import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing, useColors, type ColorName } from './theme';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant | 'disabled', { background: ColorName | null; label: ColorName }> =
  {
    primary: { background: 'accentFill', label: 'onFill' },
    secondary: { background: 'accentTint', label: 'accent' },
    destructive: { background: 'dangerTint', label: 'danger' },
    plain: { background: null, label: 'accent' },
    disabled: { background: 'separator', label: 'secondaryText' },
  };

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  /** `small` is a pill for use inside a row; its touch target is still 44 pt. */
  size?: 'large' | 'small';
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** When `label` alone is ambiguous, as in a list. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { background, label: labelColor } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => {
        onPress();
      }}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, style]}
    >
      <View style={[styles.content, styles[size], background && { backgroundColor: colors[background] }]}>
        {isBusy && <Spinner color={labelColor} />}
        {icon && !isBusy && <Icon icon={icon} size={size === 'large' ? 20 : 16} color={labelColor} />}
        <Text variant={size === 'large' ? 'headline' : 'bodyStrong'} color={labelColor} align="center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface TextButtonProps extends Action {
  variant?: 'label' | 'headline' | 'body' | 'bodyStrong';
  color?: ColorName;
  accessibilityLabel?: string;
}

/** Text with no background or padding, for a header, a section title or a link. */
export function TextButton({
  label,
  onPress,
  variant = 'label',
  color = 'accent',
  accessibilityLabel,
}: TextButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      onPress={() => {
        onPress();
      }}
      style={({ pressed }) => [styles.target, styles.centered, pressed && styles.pressed]}
    >
      <Text style={styles.textLabel} variant={variant} color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends Action {
  icon: IconComponent;
  color?: ColorName;
}

/** `label` is read by screen readers only. */
export function IconButton({ label, onPress, icon, color }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => {
        onPress();
      }}
      style={({ pressed }) => [styles.target, styles.centered, pressed && styles.pressed]}
    >
      <Icon icon={icon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  centered: { alignItems: 'center' },
  // A label that wraps keeps the margin that one line has inside the target.
  textLabel: { marginVertical: 10 },
  pressed: { opacity: PRESSED_OPACITY },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  large: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: { minHeight: 34, paddingHorizontal: 14, paddingVertical: spacing.xs, borderRadius: 17 },
});
