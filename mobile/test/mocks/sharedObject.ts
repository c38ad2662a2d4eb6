import { EventEmitter } from 'node:events';

/** An Expo shared object: it emits events, and every use after `release()` throws. */
export function createSharedObject(members: object, onRelease = () => {}) {
  const emitter = new EventEmitter();
  let isReleased = false;
  const target = Object.assign(members, {
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    release() {
      isReleased = true;
      onRelease();
    },
  });
  const sharedObject = new Proxy(target, {
    get(_target, name) {
      if (isReleased) {
        throw new Error(`Cannot use ${String(name)} of a shared object that was already released`);
      }
      return target[name];
    },
  });
  return { sharedObject, emit: (eventName, payload) => emitter.emit(eventName, payload) };
}
