import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { isPurchased, type Entitlement, type Plan } from '../../entitlement/deriveEntitlement';
import { useRootNavigation } from '../../navigation/routes';
import { useCapabilities } from '../../queries/useDevice';
import { useOpenSubscriptionManagement, useRestorePurchases } from '../../queries/useEntitlement';
import { Button } from '../../ui/Button';
import { formatDate, formatQuantity } from '../../ui/format';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Spinner } from '../../ui/Spinner';
import { tones } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';
import { getRestoreNotice } from '../paywall/storeNotices';

const PLAN_NAMES: Record<Plan, string> = {
  monthly: 'Monthly plan',
  yearly: 'Yearly plan',
  lifetime: 'Lifetime purchase',
};

function describePlan(entitlement: Entitlement): { title: string; subtitle: string } {
  switch (entitlement.status) {
    case 'trial': {
      const { remainingDayCount } = entitlement;
      const subtitle =
        remainingDayCount === 1 ? 'Last day' : `${formatQuantity(remainingDayCount, 'day')} left`;
      return { title: 'Free trial', subtitle };
    }
    case 'pro': {
      const { plan, expiresAt } = entitlement;
      const period = expiresAt === null ? '' : ` · paid until ${formatDate(expiresAt)}`;
      return { title: 'Pro', subtitle: `${PLAN_NAMES[plan]}${period}` };
    }
    case 'legacy':
      return { title: 'Unlocked forever', subtitle: 'Thank you for buying the app before it became free.' };
    case 'free':
      return entitlement.isGraceExpired
        ? { title: 'Pro needs confirming', subtitle: 'Go online and tap Restore Purchases.' }
        : { title: 'Free plan', subtitle: 'Backing up needs Pro' };
  }
}

function RestoreRow() {
  const restore = useRestorePurchases();
  const notice = getRestoreNotice(restore, useCapabilities());
  const subtitle = restore.isPending ? 'Asking the store…' : notice?.message;
  useAnnouncement(subtitle ?? null);
  return (
    <ListRow
      title="Restore Purchases"
      titleColor="accent"
      subtitle={subtitle}
      subtitleColor={tones[notice?.tone ?? 'neutral'].foreground}
      trailing={restore.isPending && <Spinner />}
      onPress={() => {
        if (!restore.isPending) restore.mutate();
      }}
    />
  );
}

export function ProSection({ entitlement }: { entitlement: Entitlement }) {
  const navigation = useRootNavigation();
  const openSubscriptionManagement = useOpenSubscriptionManagement();
  const { hasLargeText } = useLayout();
  const isGraceExpired = entitlement.status === 'free' && entitlement.isGraceExpired;
  const upgradeButton = !isPurchased(entitlement) && !isGraceExpired && (
    <Button
      label="Upgrade"
      size="small"
      onPress={() => {
        navigation.navigate('Paywall');
      }}
    />
  );
  return (
    <ListSection title="Pro">
      <ListRow
        {...describePlan(entitlement)}
        titleVariant="headline"
        leading={<IconTile icon={Sparkles} tone={isPurchased(entitlement) ? 'success' : 'accent'} />}
        control={!hasLargeText && upgradeButton}
      >
        {hasLargeText && <View style={styles.stackedButton}>{upgradeButton}</View>}
      </ListRow>
      {entitlement.status === 'pro' && entitlement.plan !== 'lifetime' && (
        <ListRow title="Manage subscription" onPress={openSubscriptionManagement} />
      )}
      <RestoreRow />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  stackedButton: { alignItems: 'flex-start' },
});
