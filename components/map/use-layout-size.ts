import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/map/viewport';

/** Tracks a view's size. A hidden screen reports no width, and keeps its last size. */
export function useLayoutSize(estimatedSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: estimatedSize.width, height: estimatedSize.height });

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  return [size, handleLayout];
}
