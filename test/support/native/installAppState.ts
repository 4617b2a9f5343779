import { createNanoEvents } from 'nanoevents';
import { AppState, type AppStateStatus } from 'react-native';

/** Makes the app active, with no listeners, and returns a function that changes its state. */
export function installAppState() {
  const emitter = createNanoEvents();
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((eventName, listener) => ({ remove: emitter.on(eventName, listener) }));

  return function setAppState(state: AppStateStatus) {
    AppState.currentState = state;
    emitter.emit('change', state);
  };
}
