import { useEffect, useState } from 'react';
import { createApplication } from '../application/createApplication';
import type { Application } from '../application/types';
import { getErrorCode, type ErrorCode } from '../ports/errors';
import type { Services } from '../ports/services';

type LaunchState =
  | { status: 'opening' }
  | { status: 'failed'; errorCode: ErrorCode }
  | { status: 'ready'; application: Application };

// Android can destroy the activity and mount the app again while a run continues in this process.
// A second application would treat that run as crashed.
const applications = new WeakMap<Services, Promise<Application>>();

async function launchApplication(services: Services): Promise<LaunchState> {
  const application = applications.get(services) ?? createApplication(services);
  applications.set(services, application);
  try {
    return { status: 'ready', application: await application };
  } catch (error) {
    applications.delete(services);
    return { status: 'failed', errorCode: getErrorCode(error) };
  }
}

/** Opens the application, and monitors the library, the drive and the store while mounted. */
export function useLaunch(services: Services): { launchState: LaunchState; retryLaunch: () => void } {
  const [launchState, setLaunchState] = useState<LaunchState>({ status: 'opening' });

  useEffect(() => {
    if (launchState.status === 'ready') return launchState.application.startMonitoring();
    if (launchState.status === 'opening') void launchApplication(services).then(setLaunchState);
    return undefined;
  }, [services, launchState]);

  return {
    launchState,
    retryLaunch: () => {
      setLaunchState({ status: 'opening' });
    },
  };
}
