import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isPurchased } from '../../entitlement/deriveEntitlement';
import type { RootScreenProps } from '../../navigation/routes';
import type { ProductId } from '../../ports/purchases';
import { useCapabilities } from '../../queries/useDevice';
import { useEntitlement, useProducts } from '../../queries/useEntitlement';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { getErrorMessage } from '../../ui/errorMessages';
import { IconTile } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radii, spacing, useColors } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';
import { createPlanOptions, PLAN_ORDER } from './createPlanOptions';
import { PaywallFooter } from './PaywallFooter';
import { PaywallPitch } from './PaywallPitch';
import { PlanCard, PlanCardPlaceholder } from './PlanCard';

function CloseButton({ onPress }: { onPress: () => void }) {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  return (
    <View style={[styles.close, { top: insets.top + spacing.xs, right: insets.right + spacing.sm }]}>
      <View style={[styles.closeDisc, { backgroundColor: colors.separator }]} />
      <IconButton label="Close" icon={X} onPress={onPress} />
    </View>
  );
}

function StoreErrorCard() {
  const message = getErrorMessage('storeUnavailable', useCapabilities());
  useAnnouncement(message);
  return (
    <Card style={styles.storeError}>
      <IconTile icon={WifiOff} tone="warning" size={56} />
      <Text variant="headline" align="center">
        {message}
      </Text>
      <Text color="secondaryText" align="center">
        Check your internet connection.
      </Text>
    </Card>
  );
}

/** Closes itself once the app is bought, whether by a purchase, a restore or a store event. */
export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>) {
  const { data: entitlement } = useEntitlement();
  const products = useProducts();
  const { hasLargeText } = useLayout();
  const isFocused = useIsFocused();
  const [selectedProductId, setSelectedProductId] = useState<ProductId | null>(null);

  const hasPurchased = entitlement !== undefined && isPurchased(entitlement);
  useEffect(() => {
    if (!hasPurchased || !isFocused) return;
    showToast({ tone: 'success', title: 'Everything is unlocked' });
    navigation.goBack();
  }, [navigation, hasPurchased, isFocused]);

  const options = createPlanOptions(products.data ?? []);
  const selectedOption = options.find(({ productId }) => productId === selectedProductId) ?? options[0];
  const footer = (
    <PaywallFooter
      selectedOption={selectedOption}
      hasPriceError={products.isError}
      onRetry={() => void products.refetch()}
    />
  );
  return (
    <View style={styles.frame}>
      <Screen kind="fullScreen" footer={!hasLargeText && footer} contentStyle={styles.content}>
        <PaywallPitch />
        {entitlement?.status === 'free' && entitlement.isGraceExpired && (
          <Banner
            icon={WifiOff}
            tone="warning"
            title="Already have Pro?"
            message="The store hasn't confirmed it in the last 7 days. Connect to the internet and tap Restore."
          />
        )}
        {products.isError && <StoreErrorCard />}
        {products.isPending && (
          <View style={styles.plans}>
            {PLAN_ORDER.map((productId) => (
              <PlanCardPlaceholder key={productId} />
            ))}
          </View>
        )}
        {products.isSuccess && (
          <View role="radiogroup" aria-label="Plans" style={styles.plans}>
            {options.map((option) => (
              <PlanCard
                key={option.productId}
                option={option}
                isSelected={option === selectedOption}
                onSelect={() => {
                  setSelectedProductId(option.productId);
                }}
              />
            ))}
          </View>
        )}
        <Text variant="caption" color="secondaryText" align="center" style={styles.freeNote}>
          Browsing albums and backup status stays free, and your files are always yours.
        </Text>
        {hasLargeText && footer}
      </Screen>
      <CloseButton
        onPress={() => {
          navigation.goBack();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { justifyContent: 'center' },
  close: { position: 'absolute' },
  closeDisc: { position: 'absolute', top: 6, right: 6, bottom: 6, left: 6, borderRadius: radii.pill },
  storeError: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxl },
  plans: { gap: spacing.sm },
  freeNote: { paddingHorizontal: spacing.lg },
});
