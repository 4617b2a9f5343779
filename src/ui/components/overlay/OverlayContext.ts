import { createContext, type ReactNode } from 'react';

export interface OverlayRegistry {
  setLayer(id: string, content: ReactNode): void;
  removeLayer(id: string): void;
}

export const OverlayContext = createContext<OverlayRegistry | null>(null);
