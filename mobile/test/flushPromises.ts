/** A real timer, which also runs while Jest's timers are fake. */
const { setImmediate } = globalThis;

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
