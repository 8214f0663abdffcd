import { useQuery } from '@tanstack/react-query';
import type { Destination } from '../destination/types';
import { useApplication } from './ApplicationProvider';

/** The active destination first. Undefined while loading. */
export function useDestinations(): Destination[] | undefined {
  return useQuery({ queryKey: ['destinations'], queryFn: useApplication().listDestinations }).data;
}

/** Undefined while loading; null before a directory is chosen. */
export function useActiveDestination(): Destination | null | undefined {
  const destinations = useDestinations();
  return destinations && (destinations.find(({ isActive }) => isActive) ?? null);
}
