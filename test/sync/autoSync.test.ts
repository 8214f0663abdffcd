import { createPhoto } from '../support/assets';
import { addCleanupTask } from '../support/cleanup';
import { createTestApp, type TestApp, type TestAppOptions } from '../support/testApp';

const HOUR_MS = 60 * 60 * 1000;

function createApp(options: TestAppOptions = {}): Promise<TestApp> {
  return createTestApp({
    albums: { Trip: [createPhoto('A')] },
    settings: { isAutoSyncEnabled: true },
    ...options,
  });
}

/** Runs `trigger` and resolves when the app has made no port call for a whole turn of the event loop. */
async function runUntilIdle(app: TestApp, trigger: () => void): Promise<void> {
  let pendingCallCount = 0;
  app.appProcess.interceptor = (_call, proceed) => {
    pendingCallCount += 1;
    return proceed().finally(() => (pendingCallCount -= 1));
  };
  trigger();
  do await new Promise((resolve) => setImmediate(resolve));
  while (pendingCallCount > 0);
}

function startMonitoring(app: TestApp): Promise<void> {
  return runUntilIdle(app, () => {
    addCleanupTask(app.application.startMonitoring());
  });
}

async function listTriggers(app: TestApp): Promise<string[]> {
  return (await app.application.listRuns()).map(({ trigger }) => trigger);
}

test('runs at launch when the drive is connected', async () => {
  const app = await createApp();

  await startMonitoring(app);

  expect(await listTriggers(app)).toEqual(['auto']);
  expect(app.files.listFiles()).toEqual(['Trip/A.HEIC']);
});

test('is off by default', async () => {
  const app = await createApp({ settings: {} });

  await startMonitoring(app);

  expect(await listTriggers(app)).toEqual([]);
});

test('runs when the drive is plugged in while the app is open', async () => {
  const app = await createApp();
  app.volume.eject();
  await startMonitoring(app);

  await runUntilIdle(app, () => {
    app.volume.plug();
  });

  expect(await listTriggers(app)).toEqual(['auto']);
});

test.each([
  [0.9, ['manual']],
  [1.1, ['auto', 'manual']],
])('on foreground %d hours after the last run, the runs are %j', async (hourCount, expectedTriggers) => {
  const app = await createApp();
  await app.runSync();
  await startMonitoring(app);
  app.fakes.device.clockOffsetMs += hourCount * HOUR_MS;

  await runUntilIdle(app, () => {
    app.fakes.device.enterForeground();
  });

  expect(await listTriggers(app)).toEqual(expectedTriggers);
});

test('does not run after the trial', async () => {
  const app = await createApp();
  app.fakes.device.advanceClockByDays(8);

  await startMonitoring(app);

  expect(await listTriggers(app)).toEqual([]);
});

test('does not ask iOS to continue in the background', async () => {
  const app = await createApp();

  await startMonitoring(app);

  expect(app.fakes.backgroundTask.startedTasks).toMatchObject([{ isUserInitiated: false }]);
});

test('a photo taken during a run is pending when the run has ended', async () => {
  const app = await createApp();
  app.fakes.photoLibrary.reader.runAfterReads(0, () => {
    app.fakes.photoLibrary.addAssets([createPhoto('B')], 'Trip');
  });

  await startMonitoring(app);

  expect(await app.application.getBackupStatus()).toMatchObject({
    pendingAssetCount: 1,
    isIndexCurrent: true,
  });
});
