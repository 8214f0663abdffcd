import { useMutation, useQuery } from '@tanstack/react-query';
import type { FlaggedGroup, FlaggedItem, FlaggedSelection } from '../library/types';
import type { ConfirmedCounts } from '../sync/types';
import { useApplication } from './ApplicationProvider';

const PAGE_SIZE = 50;

export interface DeletionRequest {
  selection: FlaggedSelection;
  /** What the confirmation told the user. Nothing is deleted if the selection no longer matches. */
  confirmedCounts: ConfirmedCounts;
}

/** Undefined while loading. */
export function useFlaggedGroups(): FlaggedGroup[] | undefined {
  return useQuery({ queryKey: ['flaggedGroups'], queryFn: useApplication().listFlaggedGroups }).data;
}

/** Loads the page that holds `index`. A page is dropped when its last row unmounts. */
export function useFlaggedItem(groupId: number, index: number): FlaggedItem | undefined {
  const application = useApplication();
  const offset = index - (index % PAGE_SIZE);
  const { data: page } = useQuery({
    queryKey: ['flaggedItems', groupId, offset],
    queryFn: () => application.listFlaggedItems(groupId, offset, PAGE_SIZE),
  });
  return page?.[index - offset];
}

export function useKeepFlaggedItems() {
  return useMutation({ mutationFn: useApplication().keepFlaggedItems });
}

export function useDeleteFlaggedItems() {
  const { deleteFlaggedItems } = useApplication();
  return useMutation({
    mutationFn: ({ selection, confirmedCounts }: DeletionRequest) =>
      deleteFlaggedItems(selection, confirmedCounts),
  });
}
