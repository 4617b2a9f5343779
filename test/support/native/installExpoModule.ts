import { createNanoEvents } from 'nanoevents';

/**
 * Makes `requireNativeModule(name)` return `functions`. The result also sends the module's events.
 * A test imports the file that calls this before it imports the adapter.
 */
export function installExpoModule<Functions extends object>(name: string, functions: Functions) {
  const emitter = createNanoEvents();
  function addListener(eventName: string, listener: () => void) {
    return { remove: emitter.on(eventName, listener) };
  }
  globalThis.expo.modules[name] = { ...functions, addListener };
  return { ...functions, sendEvent: (eventName: string, body?: object) => emitter.emit(eventName, body) };
}
