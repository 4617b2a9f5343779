import { useCallback, useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';

/**
 * Calls `getValue` after each change of the valtio proxy `state`, and re-renders only when its result differs.
 * `useSnapshot` re-renders whenever an input differs. The result is compared by identity.
 */
export function useProxySelector<Value>(state: object, getValue: () => Value): Value {
  const subscribeToState = useCallback((onChange: () => void) => subscribe(state, onChange), [state]);
  return useSyncExternalStore(subscribeToState, getValue);
}
