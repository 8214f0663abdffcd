import { notifyManager, QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import type { Application } from '../application/types';
import type { Capabilities } from '../ports/device';
import { getErrorCode } from '../ports/errors';
import { getErrorMessage } from '../ui/errorMessages';
import { showToast } from '../ui/toast';

const ApplicationContext = createContext<Application | null>(null);

const pendingNotifications: (() => void)[] = [];

// By default each query result is its own synchronous React commit. A screenful of thumbnails that
// arrive together would exceed React's limit of 50 consecutive commits, so they share one.
notifyManager.setScheduler((notification) => {
  if (pendingNotifications.push(notification) > 1) return;
  setTimeout(() => {
    for (const notify of pendingNotifications.splice(0)) notify();
  }, 0);
});

function createQueryClient(capabilities: Capabilities): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        // Data is local and `onChange` reports every change, so it never expires by age.
        staleTime: Infinity,
        // An unobserved result is dropped, so that a screen never opens on an outdated status.
        gcTime: 0,
        // A failed read reaches the error boundary instead of leaving the previous status on screen.
        throwOnError: true,
      },
      mutations: {
        networkMode: 'always',
        gcTime: Infinity,
        onError: (error) => {
          const message = getErrorMessage(getErrorCode(error), capabilities);
          showToast({ tone: 'danger', title: "That didn't work", message });
        },
      },
    },
  });
}

async function refetchChangeableQueries(queryClient: QueryClient): Promise<void> {
  const filters = { predicate: (query: Query) => !query.isStatic() };
  // invalidateQueries does not restart a query's first fetch, which may have read the old data.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

interface ApplicationProviderProps {
  application: Application;
  children: ReactNode;
}

/** Refetches every query on `application.onChange`, except those with `staleTime: 'static'`. */
export function ApplicationProvider({ application, children }: ApplicationProviderProps) {
  const [queryClient] = useState(() => createQueryClient(application.services.device.capabilities));
  useEffect(
    () => application.onChange(() => void refetchChangeableQueries(queryClient)),
    [application, queryClient],
  );
  return (
    <ApplicationContext value={application}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApplicationContext>
  );
}

export function useApplication(): Application {
  const application = use(ApplicationContext);
  if (application === null) throw new Error('useApplication: no ApplicationProvider above this component');
  return application;
}
