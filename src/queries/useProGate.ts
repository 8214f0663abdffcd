import { useMutation } from '@tanstack/react-query';
import { useRootNavigation } from '../navigation/routes';
import { getErrorCode } from '../ports/errors';
import { useApplication } from './ApplicationProvider';

/**
 * Returns a function that performs `action` if the app is unlocked. Otherwise it opens the Paywall,
 * and performs `action` if the app is unlocked when the calling screen regains focus.
 */
export function useProGate(): (action: () => void) => void {
  const { entitlement } = useApplication();
  const navigation = useRootNavigation();

  function showPaywall(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate('Paywall');
    });
  }

  async function requestUnlock(): Promise<boolean> {
    try {
      await entitlement.requireUnlocked();
      return true;
    } catch (error) {
      if (getErrorCode(error) !== 'entitlementRequired') throw error;
    }
    // After a double tap the first call has opened the Paywall and will perform the action.
    if (!navigation.isFocused()) return false;
    await showPaywall();
    return (await entitlement.getEntitlement()).status !== 'free';
  }

  return useMutation({
    mutationFn: async (action: () => void) => {
      if (await requestUnlock()) action();
    },
  }).mutate;
}
