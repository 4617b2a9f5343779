import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { layoutStyles } from '../theme/layoutStyles';
import { FadingLayer } from './overlay/FadingLayer';
import { OverlayContext, type OverlayRegistry } from './overlay/OverlayContext';

/**
 * Renders sheets and dialogs above `children` as ordinary views. Unlike native modals, they can stack, and they
 * never cover a later sibling of the host, such as the alarm panel or the toast.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const registry = useMemo<OverlayRegistry>(
    () => ({
      setLayer: (id, content) => setLayers((current) => new Map(current).set(id, content)),
      removeLayer: (id) =>
        setLayers((current) => new Map([...current].filter(([layerId]) => layerId !== id))),
    }),
    [],
  );
  return (
    <OverlayContext value={registry}>
      <GestureHandlerRootView style={styles.host}>
        <View collapsable={false} aria-hidden={layers.size > 0} style={layoutStyles.fill}>
          {children}
        </View>
        {[...layers].map(([id, content], index) => (
          <FadingLayer key={id} aria-hidden={index < layers.size - 1}>
            {content}
          </FadingLayer>
        ))}
      </GestureHandlerRootView>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ host: { flex: 1, overflow: 'hidden' } });
