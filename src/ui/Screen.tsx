import type { ReactNode } from 'react';
import {
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, spacing, useColors } from './theme';
import { useLayout } from './useLayout';

interface ScreenFrameProps {
  /** What already covers a safe area: a `stack` screen has a header above it, a `tab` has tabs below. */
  kind?: 'stack' | 'tab' | 'fullScreen';
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  maxContentWidth?: number;
  children?: ReactNode;
}

/** Background, safe areas and footer, for a screen that brings its own list. */
export function ScreenFrame({
  kind = 'stack',
  footer,
  maxContentWidth = MAX_CONTENT_WIDTH,
  children,
}: ScreenFrameProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const hasSidebar = kind === 'tab' && isWide;
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: kind === 'stack' ? 0 : insets.top,
    paddingLeft: hasSidebar ? 0 : insets.left,
    paddingRight: insets.right,
  };
  // The iOS inset includes a margin. Android's is exactly the height of the navigation bar.
  const footerPadding = Platform.select({
    android: insets.bottom + spacing.lg,
    default: Math.max(insets.bottom, spacing.lg),
  });
  return (
    <View style={[styles.frame, frameStyle]}>
      {children}
      {footer && (
        <ScrollView
          alwaysBounceVertical={false}
          scrollsToTop={false}
          style={styles.footerFrame}
          contentContainerStyle={[styles.footer, { maxWidth: maxContentWidth, paddingBottom: footerPadding }]}
        >
          {footer}
        </ScrollView>
      )}
    </View>
  );
}

/** The margins and maximum width of scrolling content, with its end clear of the home indicator. */
export function useContentStyle(maxWidth = MAX_CONTENT_WIDTH) {
  const insets = useSafeAreaInsets();
  return {
    width: '100%',
    maxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  } as const;
}

interface ScreenTitleProps {
  title: string;
  accessory?: ReactNode;
}

export function ScreenTitle({ title, accessory }: ScreenTitleProps) {
  return (
    <View style={styles.titleRow}>
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

export interface Refresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

interface ScreenProps extends ScreenFrameProps {
  /** A large title at the top of the content. */
  title?: string;
  titleAccessory?: ReactNode;
  refresh?: Refresh;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling screen whose children are 12 pt apart. */
export function Screen({
  kind,
  footer,
  title,
  titleAccessory,
  refresh,
  maxContentWidth,
  contentStyle,
  children,
}: ScreenProps) {
  const baseContentStyle = useContentStyle(maxContentWidth);
  return (
    <ScreenFrame kind={kind} footer={footer} maxContentWidth={maxContentWidth}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          baseContentStyle,
          styles.content,
          Boolean(footer) && styles.contentAboveFooter,
          contentStyle,
        ]}
        refreshControl={
          refresh && <RefreshControl refreshing={refresh.isRefreshing} onRefresh={refresh.onRefresh} />
        }
      >
        {title !== undefined && <ScreenTitle title={title} accessory={titleAccessory} />}
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  contentAboveFooter: { paddingBottom: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  // With large text on a small phone, the footer scrolls instead of covering the content.
  footerFrame: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  footer: {
    width: '100%',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
