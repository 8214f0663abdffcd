import type { PermissionsAndroid, PlatformOSType } from 'react-native';
import type { Spec as NativeDeviceSpec } from '../../modules/photo-backup/src/NativeDevice';
import type { BackgroundTask } from '../ports/backgroundTask';
import { createEmitter } from '../ports/subscription';
import { createTaskQueue } from '../ports/taskQueue';
import { createBackgroundService, type BackgroundActions } from './backgroundTaskService';

/** Android drops a package's notification updates above five a second. */
const MIN_UPDATE_INTERVAL_MS = 1000;

export interface BackgroundTaskDependencies {
  platformOs: PlatformOSType;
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
  const { platformOs, backgroundActions, nativeDevice, permissionsAndroid } = dependencies;
  const service = createBackgroundService(backgroundActions);
  const expiration = createEmitter();
  const enqueueTask = createTaskQueue();
  let isActive = false;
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
    if (isActive) expiration.emit();
  }

  // The library's extension on iOS ends after about 30 seconds; a continued task outlives it.
  async function handleExtensionExpiration(): Promise<void> {
    const isContinuedTaskRunning = await nativeDevice.isContinuedTaskRunning().catch(() => false);
    if (!isContinuedTaskRunning) emitExpiration();
  }

  backgroundActions.on('expiration', () => void handleExtensionExpiration());
  nativeDevice.onContinuedTaskExpiration(emitExpiration);

  return {
    async startTask({ title, description, isUserInitiated }) {
      isActive = true;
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
      if (!isActive || Math.abs(currentTime - lastUpdateTime) < MIN_UPDATE_INTERVAL_MS) return;
      lastUpdateTime = currentTime;
      await callSystem(() => [
        service.updateNotification(progress),
        nativeDevice.updateContinuedTask(progress.description, progress.fraction),
      ]);
    },
    async stopTask() {
      isActive = false;
      await callSystem(() => [
        nativeDevice.setKeepScreenOn(false),
        service.stopService(),
        nativeDevice.stopContinuedTask(),
      ]);
    },
    onExpiration: expiration.subscribe,
  };
}
