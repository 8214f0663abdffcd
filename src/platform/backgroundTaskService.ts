import type { BackgroundTaskOptions } from 'react-native-background-actions';
import type { TaskOptions, TaskProgress } from '../ports/backgroundTask';
import { createTaskQueue } from '../ports/taskQueue';

/** Android gives a service about this long to reach the foreground. */
const START_TIMEOUT_MS = 10_000;
const PROGRESS_BAR_MAX = 100;

/** The part of react-native-background-actions that the app uses. */
export interface BackgroundActions {
  start(task: () => Promise<void>, options: BackgroundTaskOptions): Promise<void>;
  updateNotification(options: Partial<BackgroundTaskOptions>): Promise<void>;
  stop(): Promise<void>;
  on(eventName: 'expiration', listener: () => void): unknown;
}

type NotificationText = Pick<TaskOptions, 'title' | 'description'>;

interface BackgroundService {
  startService(text: NotificationText): Promise<void>;
  updateNotification(progress: TaskProgress): Promise<void>;
  stopService(): Promise<void>;
}

/**
 * A `dataSync` foreground service on Android, and a short background extension on iOS.
 *
 * Android crashes an app that stops a service before it reaches the foreground, and the library's
 * `start` resolves earlier than that. The call of the task function is the only signal, so a stop
 * that arrives before it is deferred until then.
 */
export function createBackgroundService(backgroundActions: BackgroundActions): BackgroundService {
  const enqueueTask = createTaskQueue();
  let state: 'stopped' | 'starting' | 'running' = 'stopped';
  let isStopRequested = false;
  let startTimer: ReturnType<typeof setTimeout> | undefined;

  function setState(nextState: typeof state): void {
    clearTimeout(startTimer);
    state = nextState;
  }

  function stopIfRequested(): Promise<void> {
    return enqueueTask(async () => {
      if (!isStopRequested || state !== 'running') return;
      setState('stopped');
      await backgroundActions.stop();
    });
  }

  // Never settles: the library would call `stop` itself, which could end a later run's service.
  function runServiceTask(): Promise<void> {
    setState('running');
    stopIfRequested().catch(() => undefined);
    return new Promise(() => undefined);
  }

  async function startIfStopped(text: NotificationText): Promise<void> {
    if (state !== 'stopped') return;
    setState('starting');
    // A service that is refused the foreground stops itself without calling the task function.
    startTimer = setTimeout(() => {
      setState('stopped');
    }, START_TIMEOUT_MS);
    try {
      await backgroundActions.start(runServiceTask, createServiceOptions(text));
    } catch (error) {
      setState('stopped');
      throw error;
    }
  }

  return {
    startService(text) {
      isStopRequested = false;
      return enqueueTask(() => startIfStopped(text));
    },
    updateNotification({ description, fraction }) {
      return enqueueTask(async () => {
        // Without a service, an update would post a notification that nothing removes.
        if (state !== 'running') return;
        const progressBar = { max: PROGRESS_BAR_MAX, value: Math.floor(fraction * PROGRESS_BAR_MAX) };
        await backgroundActions.updateNotification({ taskDesc: description, progressBar });
      });
    },
    stopService() {
      isStopRequested = true;
      return stopIfRequested();
    },
  };
}

function createServiceOptions({ title, description }: NotificationText): BackgroundTaskOptions {
  return {
    taskName: 'PhotoBackupSync',
    taskTitle: title,
    taskDesc: description,
    taskIcon: { name: 'ic_notification', type: 'drawable' },
    progressBar: { max: PROGRESS_BAR_MAX, value: 0, indeterminate: true },
    foregroundServiceType: ['dataSync'],
  };
}
