import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { OverlayContext } from './OverlayContext';

/** Renders `children` in the nearest `OverlayHost`, where only the contexts above the host are available. */
export function Portal({ children }: { children: ReactNode }): null {
  const id = useId();
  const registry = useContext(OverlayContext);
  if (!registry) throw new Error('Portal requires an OverlayHost ancestor');

  useLayoutEffect(() => registry.setLayer(id, children), [registry, id, children]);
  useLayoutEffect(() => () => registry.removeLayer(id), [registry, id]);
  return null;
}
