// A phone's list draws further rows on a timer. The web's waits for the browser to be idle, which a
// busy one never is.
const whenIdle = globalThis.requestIdleCallback;
globalThis.requestIdleCallback &&= work => whenIdle(work, { timeout: 1000 });
