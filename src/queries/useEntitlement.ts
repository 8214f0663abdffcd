import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Entitlement } from '../entitlement/deriveEntitlement';
import { useApplication } from './ApplicationProvider';

export function useEntitlement(): UseQueryResult<Entitlement> {
  return useQuery({ queryKey: ['entitlement'], queryFn: useApplication().entitlement.getEntitlement });
}

export function useProducts() {
  return useQuery({
    queryKey: ['products'],
    queryFn: useApplication().entitlement.getProducts,
    staleTime: 'static',
    throwOnError: false,
  });
}

// The caller shows the error in place: a toast would be hidden behind the Paywall's modal on iOS.
const WITHOUT_ERROR_TOAST = { onError: undefined };

export function usePurchaseProduct() {
  return useMutation({ mutationFn: useApplication().entitlement.purchaseProduct, ...WITHOUT_ERROR_TOAST });
}

export function useRestorePurchases() {
  return useMutation({ mutationFn: useApplication().entitlement.restorePurchases, ...WITHOUT_ERROR_TOAST });
}

export function useOpenSubscriptionManagement(): () => void {
  const { purchases } = useApplication().services;
  return useMutation({ mutationFn: () => purchases.openSubscriptionManagement() }).mutate;
}
