import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/routes';
import { useCapabilities } from '../../queries/useDevice';
import { usePurchaseProduct, useRestorePurchases } from '../../queries/useEntitlement';
import { Banner } from '../../ui/Banner';
import { Button, TextButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { PlanOption } from './createPlanOptions';
import { getPurchaseNotice, getRestoreNotice } from './storeNotices';

interface PaywallFooterProps {
  /** Undefined while there are no prices. */
  selectedOption: PlanOption | undefined;
  hasPriceError: boolean;
  onRetry: () => void;
}

export function PaywallFooter({ selectedOption, hasPriceError, onRetry }: PaywallFooterProps) {
  const navigation = useRootNavigation();
  const capabilities = useCapabilities();
  const purchase = usePurchaseProduct();
  const restore = useRestorePurchases();
  const notice =
    purchase.submittedAt > restore.submittedAt
      ? getPurchaseNotice(purchase, capabilities)
      : getRestoreNotice(restore, capabilities);
  const isWaitingForStore = purchase.isPending || restore.isPending;
  useAnnouncement(notice?.message ?? null);

  function renderMainButton() {
    if (restore.isPending) return <Button label="Restoring purchases…" isBusy onPress={onRetry} />;
    if (hasPriceError) return <Button label="Try again" onPress={onRetry} />;
    if (selectedOption === undefined)
      return <Button label="Loading prices…" isDisabled isBusy onPress={onRetry} />;
    return (
      <Button
        label={purchase.isPending ? 'Waiting for the store…' : selectedOption.purchaseLabel}
        isBusy={purchase.isPending}
        onPress={() => {
          purchase.mutate(selectedOption.productId);
        }}
      />
    );
  }

  return (
    <>
      {notice && <Banner icon={Info} tone={notice.tone} message={notice.message} />}
      {renderMainButton()}
      <View>
        <Text variant="caption" color="secondaryText" align="center">
          {selectedOption?.billingNote ?? 'Prices come from the store.'}
        </Text>
        <View style={styles.links}>
          <TextButton
            label="Restore"
            variant="body"
            onPress={() => {
              if (!isWaitingForStore) restore.mutate();
            }}
          />
          <TextButton
            label="Terms"
            variant="body"
            onPress={() => {
              navigation.navigate('Help', { topic: 'terms' });
            }}
          />
          <TextButton
            label="Privacy"
            variant="body"
            onPress={() => {
              navigation.navigate('Help', { topic: 'privacy' });
            }}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The links' 44 pt targets overlap the footer's bottom padding.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    marginBottom: -spacing.md,
  },
});
