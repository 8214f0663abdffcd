import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { radii, shadows, spacing, tones, useColors, type Tone } from './theme';

const TITLE_DURATION_MS = 3500;
const MESSAGE_DURATION_MS = 6000;
// Above the tab bar or a footer button, so that a toast covers neither them nor the title.
const FOOTER_CLEARANCE = 88;

const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface ToastContent {
  tone: Tone;
  title: string;
  message?: string;
}

/** Also announces the text to screen readers. */
export function showToast(content: ToastContent): void {
  const { title, message } = content;
  Toast.show({
    type: 'themed',
    props: content,
    visibilityTime: message === undefined ? TITLE_DURATION_MS : MESSAGE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message === undefined ? title : `${title}. ${message}`);
}

function ToastCard({ tone, title, message }: ToastContent) {
  const colors = useColors();
  return (
    <View
      role="alert"
      style={[styles.card, { backgroundColor: colors.raisedSurface, borderColor: colors.separator }]}
    >
      <Icon icon={TONE_ICONS[tone]} size={22} color={tones[tone].foreground} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {message !== undefined && (
          <Text variant="caption" color="secondaryText">
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would still find it.
  themed: ({ props, isVisible }: ToastConfigParams<ToastContent>) => (
    <View aria-hidden={!isVisible} style={styles.container}>
      <ToastCard {...props} />
    </View>
  ),
  // The type that the library renders before the first toast.
  success: () => null,
};

/** Mounted once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
      animationConfig={{ type: 'timing', duration: 200 }}
    />
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: 440, marginHorizontal: spacing.lg },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.toast,
  },
  texts: { flexShrink: 1 },
});
