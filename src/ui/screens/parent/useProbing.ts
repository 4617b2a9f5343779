import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { PresenceService } from '../../../core/parent/discovery/PresenceService';
import { useParentServices } from '../../contexts';

/** Probes the Baby Devices while the calling screen is focused. */
export function useProbing(purpose: Parameters<PresenceService['startProbing']>[0]): void {
  const { presence } = useParentServices();
  useFocusEffect(useCallback(() => presence.startProbing(purpose), [presence, purpose]));
}
