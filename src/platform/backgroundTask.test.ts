import type { AppStateStatus, PlatformOSType } from 'react-native';
import type { BackgroundTaskOptions } from 'react-native-background-actions';
import { createEmitter } from '../ports/subscription';
import { createBackgroundTask } from './backgroundTask';

const USER_TASK = { title: 'Backing up', description: 'Checking photos', isUserInitiated: true };

function createSystemCall() {
  return jest.fn(() => Promise.resolve());
}

function createEnvironment(platformOs: PlatformOSType) {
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

async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('screen', () => {
  test('stays on from the start of the task to its stop', async () => {
    const { task, nativeDevice } = createEnvironment('android');

    await task.startTask(USER_TASK);
    await task.stopTask();

    expect(nativeDevice.setKeepScreenOn.mock.calls).toEqual([[true], [false]]);
  });

  test('is released last when the stop does not wait for the start', async () => {
    const { task, nativeDevice } = createEnvironment('android');

    await Promise.all([task.startTask(USER_TASK), task.stopTask()]);

    expect(nativeDevice.setKeepScreenOn).toHaveBeenLastCalledWith(false);
  });
});

describe('foreground service', () => {
  test('has the dataSync type', async () => {
    const { task, backgroundActions } = createEnvironment('android');

    await task.startTask(USER_TASK);

    expect(backgroundActions.start.mock.lastCall?.[1].foregroundServiceType).toEqual(['dataSync']);
  });

  test('stops although another system call fails', async () => {
    const { task, backgroundActions, nativeDevice, moveServiceToForeground } = createEnvironment('android');
    await task.startTask(USER_TASK);
    await moveServiceToForeground();
    nativeDevice.setKeepScreenOn.mockRejectedValue(new Error('no activity'));

    await task.stopTask();

    expect(backgroundActions.stop).toHaveBeenCalledTimes(1);
  });

  test('defers a stop until the service reaches the foreground', async () => {
    const { task, backgroundActions, moveServiceToForeground } = createEnvironment('android');
    await task.startTask(USER_TASK);

    await task.stopTask();
    expect(backgroundActions.stop).not.toHaveBeenCalled();

    await moveServiceToForeground();
    expect(backgroundActions.stop).toHaveBeenCalledTimes(1);
  });

  test('is reused by the next task while it is still starting', async () => {
    const { task, backgroundActions, moveServiceToForeground } = createEnvironment('android');
    await task.startTask(USER_TASK);
    await task.stopTask();

    await task.startTask(USER_TASK);
    await moveServiceToForeground();

    expect(backgroundActions.start).toHaveBeenCalledTimes(1);
    expect(backgroundActions.stop).not.toHaveBeenCalled();
  });

  test('starts again after a start that was rejected', async () => {
    const { task, backgroundActions } = createEnvironment('android');
    backgroundActions.start.mockRejectedValueOnce(new Error('ForegroundServiceStartNotAllowedException'));
    await task.startTask(USER_TASK);
    await task.stopTask();

    await task.startTask(USER_TASK);

    expect(backgroundActions.start).toHaveBeenCalledTimes(2);
  });

  test('starts again after a start that never reached the foreground', async () => {
    const { task, backgroundActions } = createEnvironment('android');
    await task.startTask(USER_TASK);
    await task.stopTask();
    jest.advanceTimersByTime(10_000);

    await task.startTask(USER_TASK);

    expect(backgroundActions.start).toHaveBeenCalledTimes(2);
  });
});

describe('notification', () => {
  test('permission is requested once per launch, without waiting for the answer', async () => {
    const { task, permissionsAndroid } = createEnvironment('android');

    await task.startTask(USER_TASK);
    await task.stopTask();
    await task.startTask(USER_TASK);

    expect(permissionsAndroid.request.mock.calls).toEqual([['android.permission.POST_NOTIFICATIONS']]);
  });

  test('permission is not requested on iOS', async () => {
    const { task, permissionsAndroid } = createEnvironment('ios');

    await task.startTask(USER_TASK);

    expect(permissionsAndroid.request).not.toHaveBeenCalled();
  });

  test('shows a percentage, at most once a second', async () => {
    const { task, backgroundActions, moveServiceToForeground } = createEnvironment('android');
    await task.startTask(USER_TASK);
    await moveServiceToForeground();

    await task.updateProgress({ description: '1 of 4', fraction: 0.25 });
    await task.updateProgress({ description: '2 of 4', fraction: 0.5 });
    jest.advanceTimersByTime(1000);
    await task.updateProgress({ description: '3 of 4', fraction: 0.75 });

    expect(backgroundActions.updateNotification.mock.calls).toEqual([
      [{ taskDesc: '1 of 4', progressBar: { max: 100, value: 25 } }],
      [{ taskDesc: '3 of 4', progressBar: { max: 100, value: 75 } }],
    ]);
  });

  test('is not updated before the service reaches the foreground', async () => {
    const { task, backgroundActions } = createEnvironment('android');
    await task.startTask(USER_TASK);

    await task.updateProgress({ description: '1 of 4', fraction: 0.25 });

    expect(backgroundActions.updateNotification).not.toHaveBeenCalled();
  });
});

describe('continued task', () => {
  test('follows a run that the user started', async () => {
    const { task, nativeDevice } = createEnvironment('ios');

    await task.startTask(USER_TASK);
    await task.updateProgress({ description: '1 of 4', fraction: 0.25 });
    await task.stopTask();

    expect(nativeDevice.startContinuedTask).toHaveBeenCalledWith('Backing up', 'Checking photos');
    expect(nativeDevice.updateContinuedTask).toHaveBeenCalledWith('1 of 4', 0.25);
    expect(nativeDevice.stopContinuedTask).toHaveBeenCalledTimes(1);
  });

  test('is not requested for an automatic run', async () => {
    const { task, nativeDevice } = createEnvironment('ios');

    await task.startTask({ ...USER_TASK, isUserInitiated: false });

    expect(nativeDevice.startContinuedTask).not.toHaveBeenCalled();
  });
});

describe('expiration', () => {
  test.each([
    { isContinuedTaskRunning: false, expectedCallCount: 1 },
    { isContinuedTaskRunning: true, expectedCallCount: 0 },
  ])(
    'of the extension is reported $expectedCallCount times when isContinuedTaskRunning=$isContinuedTaskRunning',
    async ({ isContinuedTaskRunning, expectedCallCount }) => {
      const { task, nativeDevice, extensionExpiration, expirationListener } = createEnvironment('ios');
      nativeDevice.isContinuedTaskRunning.mockResolvedValue(isContinuedTaskRunning);
      await task.startTask(USER_TASK);

      extensionExpiration.emit();
      await flushPromises();

      expect(expirationListener).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  test('of the continued task is reported', async () => {
    const { task, continuedTaskExpiration, expirationListener } = createEnvironment('ios');
    await task.startTask(USER_TASK);

    continuedTaskExpiration.emit();

    expect(expirationListener).toHaveBeenCalledTimes(1);
  });

  test('is not reported after the stop', async () => {
    const { task, continuedTaskExpiration, expirationListener } = createEnvironment('ios');
    await task.startTask(USER_TASK);
    await task.stopTask();

    continuedTaskExpiration.emit();

    expect(expirationListener).not.toHaveBeenCalled();
  });
});

describe('background time', () => {
  test.each([
    { platformOs: 'ios', isContinuedTaskRunning: false, expectedCallCount: 1 },
    { platformOs: 'ios', isContinuedTaskRunning: true, expectedCallCount: 0 },
    { platformOs: 'android', isContinuedTaskRunning: false, expectedCallCount: 0 },
  ] as const)(
    'expires $expectedCallCount times after 20 s on $platformOs when isContinuedTaskRunning=$isContinuedTaskRunning',
    async ({ platformOs, isContinuedTaskRunning, expectedCallCount }) => {
      const { task, appStateChanges, nativeDevice, expirationListener } = createEnvironment(platformOs);
      nativeDevice.isContinuedTaskRunning.mockResolvedValue(isContinuedTaskRunning);
      await task.startTask(USER_TASK);

      appStateChanges.emit('background');
      await jest.advanceTimersByTimeAsync(20_000);

      expect(expirationListener).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  test('does not expire after the app returns to the foreground', async () => {
    const { task, appStateChanges, expirationListener } = createEnvironment('ios');
    await task.startTask(USER_TASK);
    appStateChanges.emit('background');
    await jest.advanceTimersByTimeAsync(19_000);

    appStateChanges.emit('active');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(expirationListener).not.toHaveBeenCalled();
  });

  test('is requested again when the app returns to the foreground during a task', async () => {
    const { task, appStateChanges, backgroundActions, moveServiceToForeground } = createEnvironment('ios');
    await task.startTask(USER_TASK);
    await moveServiceToForeground();

    appStateChanges.emit('active');
    await flushPromises();

    expect(backgroundActions.start).toHaveBeenCalledTimes(2);
  });

  test('is not requested in the foreground without a task', async () => {
    const { appStateChanges, backgroundActions } = createEnvironment('ios');

    appStateChanges.emit('active');
    await flushPromises();

    expect(backgroundActions.start).not.toHaveBeenCalled();
  });
});
