import { installAppState } from '../../test/support/native/installAppState';
import { createAppLifecycle } from './createAppLifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('in state %s, isForeground is %s', (state, expected) => {
  const setAppState = installAppState();

  setAppState(state);

  expect(createAppLifecycle().isForeground()).toBe(expected);
});

test('reports one change when the app passes through inactive to the background', () => {
  const setAppState = installAppState();
  const listener = jest.fn();
  createAppLifecycle().onChange(listener);

  setAppState('inactive');
  setAppState('background');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports no change after unsubscribing', () => {
  const setAppState = installAppState();
  const listener = jest.fn();
  const unsubscribe = createAppLifecycle().onChange(listener);

  unsubscribe();
  setAppState('background');

  expect(listener).not.toHaveBeenCalled();
});
