import type { Edge } from 'react-native-safe-area-context';

/** The window edge that the alarm panel or the lock panel occupies. */
export type PanelPlacement = 'bottom' | 'right';

export const PANEL_SAFE_EDGES: Record<PanelPlacement, Edge[]> = {
  bottom: ['left', 'bottom', 'right'],
  right: ['top', 'right', 'bottom'],
};
