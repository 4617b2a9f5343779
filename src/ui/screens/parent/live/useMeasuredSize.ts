import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is null before its first layout, and the `onLayout` handler for that view. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen beneath the top of the stack can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, handleLayout];
}
