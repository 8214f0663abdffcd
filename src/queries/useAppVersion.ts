import { useQuery } from '@tanstack/react-query';
import { useApplication } from './ApplicationProvider';

/** Undefined while loading. */
export function useAppVersion(): string | undefined {
  const { device } = useApplication().services;
  return useQuery({ queryKey: ['appVersion'], queryFn: () => device.getAppVersion(), staleTime: 'static' })
    .data;
}
