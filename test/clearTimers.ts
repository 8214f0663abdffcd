// A killed `AppProcess` never clears its timers, such as a run's throttles and the store timeout.
// They would keep Jest from exiting, so each test file's timers are cleared after its last test.
const timers: ReturnType<typeof setTimeout>[] = [];

globalThis.setTimeout = new Proxy(setTimeout, {
  apply(startTimer, _thisValue, parameters: Parameters<typeof setTimeout>) {
    const timer = startTimer(...parameters);
    timers.push(timer);
    return timer;
  },
});

afterAll(() => {
  for (const timer of timers) clearTimeout(timer);
});
