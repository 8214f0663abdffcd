import { createEnvironment, USER_TASK } from '../../test/native/backgroundTaskEnvironment';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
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
