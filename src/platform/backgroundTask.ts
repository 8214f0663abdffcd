import type { Spec as NativeDeviceSpec } from 'photo-backup-native/src/NativeDevice';
import type { AppStateStatus, PermissionsAndroid, PlatformOSType } from 'react-native';
import type { BackgroundTask, TaskOptions } from '../ports/backgroundTask';
import { createEmitter } from '../ports/subscription';
import { createTaskQueue } from '../ports/taskQueue';
import { createBackgroundService, type BackgroundActions } from './backgroundTaskService';

/** Android drops a package's notification updates above five a second. */
const MIN_UPDATE_INTERVAL_MS = 1000;
/** iOS ends the extension after about 30 seconds. The rest is for cancelling and saving the run. */
const BACKGROUND_RUN_TIMEOUT_MS = 20_000;

export interface BackgroundTaskDependencies {
  platformOs: PlatformOSType;
  appState: { addEventListener(type: 'change', listener: (state: AppStateStatus) => void): unknown };
  /** The default export of react-native-background-actions. */
  backgroundActions: BackgroundActions;
  /** Its continued task exists only on iOS 26 and later; elsewhere those methods do nothing. */
  nativeDevice: Pick<
    NativeDeviceSpec,
    | 'setKeepScreenOn'
    | 'startContinuedTask'
    | 'updateContinuedTask'
    | 'stopContinuedTask'
    | 'isContinuedTaskRunning'
  > & { onContinuedTaskExpiration(listener: () => void): unknown };
  permissionsAndroid: Pick<typeof PermissionsAndroid, 'request'>;
}

export function createBackgroundTask(dependencies: BackgroundTaskDependencies): BackgroundTask {
  const { platformOs, appState, backgroundActions, nativeDevice, permissionsAndroid } = dependencies;
  const service = createBackgroundService(backgroundActions);
  const expiration = createEmitter();
  const enqueueTask = createTaskQueue();
  let activeTask: TaskOptions | null = null;
  let backgroundTimer: ReturnType<typeof setTimeout> | undefined;
  let hasRequestedNotifications = false;
  let lastUpdateTime = -Infinity;

  /** Runs after all earlier calls. A refusal of one system call does not skip the others. */
  async function callSystem(startCalls: () => Promise<void>[]): Promise<void> {
    await enqueueTask(() => Promise.allSettled(startCalls()));
  }

  // Once per launch: even a request that shows no dialog pauses and resumes the activity, and
  // each resume can start an automatic sync.
  function requestNotificationPermission(): void {
    if (platformOs !== 'android' || hasRequestedNotifications) return;
    hasRequestedNotifications = true;
    // The service runs without the permission, so the run does not wait for the answer.
    permissionsAndroid.request('android.permission.POST_NOTIFICATIONS').catch(() => undefined);
  }

  function emitExpiration(): void {
    if (activeTask !== null) expiration.emit();
  }

  // The library's extension on iOS ends after about 30 seconds; a continued task outlives it.
  async function handleExtensionExpiration(): Promise<void> {
    const isContinuedTaskRunning = await nativeDevice.isContinuedTaskRunning().catch(() => false);
    if (!isContinuedTaskRunning) emitExpiration();
  }

  // An extension that expired under a continued task would not cover the next time in the background.
  async function renewExtension(): Promise<void> {
    if (activeTask === null) return;
    const task = activeTask;
    await service.stopService();
    await service.startService(task);
  }

  // The library ends its extension as it reports the expiration, so iOS can suspend the app before
  // JavaScript receives that event. The timer ends the run while the extension still lasts.
  function handleIosStateChange(state: AppStateStatus): void {
    clearTimeout(backgroundTimer);
    if (state === 'background') {
      backgroundTimer = setTimeout(() => void handleExtensionExpiration(), BACKGROUND_RUN_TIMEOUT_MS);
    }
    if (state === 'active') void callSystem(() => [renewExtension()]);
  }

  if (platformOs === 'ios') appState.addEventListener('change', handleIosStateChange);
  backgroundActions.on('expiration', () => void handleExtensionExpiration());
  nativeDevice.onContinuedTaskExpiration(emitExpiration);

  return {
    async startTask(task) {
      const { title, description, isUserInitiated } = task;
      activeTask = task;
      lastUpdateTime = -Infinity;
      await callSystem(() => [
        nativeDevice.setKeepScreenOn(true),
        service.startService({ title, description }),
        ...(isUserInitiated ? [nativeDevice.startContinuedTask(title, description)] : []),
      ]);
      requestNotificationPermission();
    },
    async updateProgress(progress) {
      const currentTime = Date.now();
      if (activeTask === null || Math.abs(currentTime - lastUpdateTime) < MIN_UPDATE_INTERVAL_MS) return;
      lastUpdateTime = currentTime;
      await callSystem(() => [
        service.updateNotification(progress),
        nativeDevice.updateContinuedTask(progress.description, progress.fraction),
      ]);
    },
    async stopTask() {
      activeTask = null;
      await callSystem(() => [
        nativeDevice.setKeepScreenOn(false),
        service.stopService(),
        nativeDevice.stopContinuedTask(),
      ]);
    },
    onExpiration: expiration.subscribe,
  };
}
