import { createEnvironment, flushPromises, USER_TASK } from '../../test/native/backgroundTaskEnvironment';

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
