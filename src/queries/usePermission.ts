import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PhotoPermission } from '../ports/photoLibrary';
import { useApplication } from './ApplicationProvider';

const PERMISSION_KEY = ['permission'];

/** Undefined while loading. Read again when the user comes back from system settings. */
export function usePermission(): PhotoPermission | undefined {
  const { photoLibrary, device } = useApplication().services;
  const { data, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => photoLibrary.getPermission(),
  });
  useEffect(() => device.onForeground(() => void refetch()), [device, refetch]);
  return data;
}

export function useRequestPermission() {
  const application = useApplication();
  const queryClient = useQueryClient();
  const { mutate: refreshStatus } = useMutation({ mutationFn: application.refreshStatus });
  return useMutation({
    mutationFn: () => application.services.photoLibrary.requestPermission(),
    onSuccess: (permission) => {
      queryClient.setQueryData(PERMISSION_KEY, permission);
      refreshStatus();
    },
  });
}

export function useOpenSystemSettings(): () => void {
  const { device } = useApplication().services;
  return useMutation({ mutationFn: () => device.openSystemSettings() }).mutate;
}

export function canReadPhotos(permission: PhotoPermission): boolean {
  return permission !== 'denied' && permission !== 'undetermined';
}
