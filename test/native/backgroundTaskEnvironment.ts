import type { AppStateStatus, PlatformOSType } from 'react-native';
import type { BackgroundTaskOptions } from 'react-native-background-actions';
import { createEmitter } from '../../src/ports/subscription';
import { createBackgroundTask } from '../../src/platform/backgroundTask';

export const USER_TASK = { title: 'Backing up', description: 'Checking photos', isUserInitiated: true };

function createSystemCall() {
  return jest.fn(() => Promise.resolve());
}

/** A `BackgroundTask` on stubs of the system. Its tests need fake timers. */
export function createEnvironment(platformOs: PlatformOSType) {
  const extensionExpiration = createEmitter();
  const continuedTaskExpiration = createEmitter();
  const appStateChanges = createEmitter<AppStateStatus>();
  const appState = {
    addEventListener: (_type: 'change', listener: (state: AppStateStatus) => void) =>
      appStateChanges.subscribe(listener),
  };
  const backgroundActions = {
    start: jest.fn<Promise<void>, [() => Promise<void>, BackgroundTaskOptions]>(() => Promise.resolve()),
    updateNotification: createSystemCall(),
    stop: createSystemCall(),
    on: (_eventName: 'expiration', listener: () => void) => extensionExpiration.subscribe(listener),
  };
  const nativeDevice = {
    setKeepScreenOn: createSystemCall(),
    startContinuedTask: createSystemCall(),
    updateContinuedTask: createSystemCall(),
    stopContinuedTask: createSystemCall(),
    isContinuedTaskRunning: jest.fn(() => Promise.resolve(false)),
    onContinuedTaskExpiration: continuedTaskExpiration.subscribe,
  };
  // The user never answers the dialog.
  const permissionsAndroid = { request: jest.fn(() => new Promise<never>(() => undefined)) };
  const task = createBackgroundTask({
    platformOs,
    appState,
    backgroundActions,
    nativeDevice,
    permissionsAndroid,
  });
  const expirationListener = jest.fn();
  task.onExpiration(expirationListener);

  async function moveServiceToForeground(): Promise<void> {
    void backgroundActions.start.mock.lastCall?.[0]();
    await flushPromises();
  }

  return {
    task,
    appStateChanges,
    backgroundActions,
    nativeDevice,
    permissionsAndroid,
    extensionExpiration,
    continuedTaskExpiration,
    expirationListener,
    moveServiceToForeground,
  };
}

export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}
