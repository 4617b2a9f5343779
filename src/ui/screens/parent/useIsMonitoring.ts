import { useParentServices } from '../../contexts';
import { useProxySelector } from '../../hooks/useProxySelector';

/** Returns true while at least one camera is monitored. */
export function useIsMonitoring(): boolean {
  const { state } = useParentServices().monitoring;
  return useProxySelector(state, () => state.monitors.length > 0);
}
