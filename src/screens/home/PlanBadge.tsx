import { Pressable, StyleSheet } from 'react-native';
import { isPurchased, type Entitlement } from '../../entitlement/deriveEntitlement';
import { useRootNavigation } from '../../navigation/routes';
import { useEntitlement } from '../../queries/useEntitlement';
import { Pill, type PillProps } from '../../ui/Pill';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../../ui/theme';

function getPlanPill(entitlement: Entitlement): PillProps {
  switch (entitlement.status) {
    case 'trial':
      return entitlement.remainingDayCount === 1
        ? { label: 'Trial · last day', tone: 'warning' }
        : { label: `Trial · ${entitlement.remainingDayCount} days left` };
    case 'pro':
      return { label: 'Pro' };
    case 'legacy':
      return { label: 'Unlocked forever' };
    case 'free':
      return { label: entitlement.isGraceExpired ? 'Pro not confirmed' : 'Trial ended', tone: 'warning' };
  }
}

/** Opens the Paywall until something is bought. */
export function PlanBadge() {
  const navigation = useRootNavigation();
  const { data: entitlement } = useEntitlement();
  if (entitlement === undefined) return null;
  const pill = <Pill {...getPlanPill(entitlement)} />;
  if (isPurchased(entitlement)) return pill;
  return (
    <Pressable
      role="button"
      accessibilityHint="Shows the Pro plans"
      onPress={() => {
        navigation.navigate('Paywall');
      }}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      {pill}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
