// `Date` shows the server's time, and runs on. Jest's fake one would stand still, or fall behind on a busy machine.
const realNow = Date.now;
const shiftMs = Number(process.env.TEST_CLOCK_SHIFT_MS);
Date.now = () => realNow() + shiftMs;
globalThis.Date = new Proxy(Date, {
  construct: (RealDate, args) => (args.length > 0 ? new RealDate(...args) : new RealDate(RealDate.now())),
});

// The app's long timers, such as a query cache's expiry, must not keep the test run alive.
const longTimers = [];
const { setTimeout: startTimer } = globalThis;
globalThis.setTimeout = (run, delay, ...args) => {
  const timer = startTimer(run, delay, ...args);
  if (delay > 1000) longTimers.push(timer);
  return timer;
};
afterAll(() => longTimers.forEach(clearTimeout));
