import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Settings } from '../database/settingsRepository';
import { useApplication } from './ApplicationProvider';

const SETTINGS_KEY = ['settings'];

/** Undefined while loading. */
export function useSettings(): Settings | undefined {
  return useQuery({ queryKey: SETTINGS_KEY, queryFn: useApplication().getSettings }).data;
}

/** The change shows at once. If saving fails, it is reverted and a toast says why. */
export function useUpdateSettings() {
  const application = useApplication();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: application.updateSettings,
    onMutate: (changes) => {
      queryClient.setQueryData<Settings>(SETTINGS_KEY, (settings) => settings && { ...settings, ...changes });
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: SETTINGS_KEY }),
  });
}
