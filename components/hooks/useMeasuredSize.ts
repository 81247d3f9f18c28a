import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, starting from `estimatedSize`, and the `onLayout` handler that updates it. */
export function useMeasuredSize(
  estimatedSize: Size = { width: 0, height: 0 },
): [Size, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(estimatedSize.width);
  const [height, setHeight] = useState(estimatedSize.height);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that is covered by another can report an empty layout.
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }, []);
  return [{ width, height }, handleLayout];
}
